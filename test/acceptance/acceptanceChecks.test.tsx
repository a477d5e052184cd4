import { screen } from '@testing-library/react-native';
import { TAG_COLORS } from '../../src/core/library/tag';
import { createAppPhone, getHeaderTitle, renderApp } from '../harness/renderApp';
import { readVideoWidthPx } from '../harness/savedMedia';
import { SETTLE_MS } from '../harness/testPhone';
import { AUTOMATIC } from './captureSteps';
import {
  captureManually,
  deleteAndConfirm,
  EMPTY_LIBRARY_TEXT,
  FIVE_VIDEOS,
  GARDEN_TAG,
  getButton,
  listDotColors,
  listRowTimes,
  openArmedCapture,
  openCapture,
  openLibrary,
  ROW_LABEL_PATTERN,
  selectRows,
} from './steps';

test('acceptance check 1: fresh install leads through the intro to Capture and an empty Library', async () => {
  const permissions = { camera: 'requestable', microphone: 'requestable', location: 'requestable' } as const;
  const app = await renderApp(createAppPhone({ isFreshInstall: true, edition: 'lite', permissions }));

  await app.press('Continue');
  await app.press('Continue');
  await app.press('Done');

  expect(getButton('Arm')).toBeEnabled();
  await app.press('Library');
  expect(screen.getByText(EMPTY_LIBRARY_TEXT)).toBeOnTheScreen();
  expect(screen.getByText('0/5 videos')).toBeOnTheScreen();
});

test('acceptance check 2: calibrate suggests the background average plus 10', async () => {
  const app = await openCapture(AUTOMATIC);
  app.phone.acousticScene.setBackgroundLevel(27);

  await app.press(/^Calibrate/);
  await app.advanceBy(5000);
  await app.press('Suggest');

  expect(screen.getByLabelText('Background: 27')).toBeOnTheScreen();
  await app.press('Save');
  expect(screen.getByText('Trigger at 37')).toBeOnTheScreen();
  expect(await app.loadStoredSettings()).toMatchObject({ threshold: 37 });
});

test('acceptance check 3: trigger starts a recording within 0.5 s and stops it at 5 s', async () => {
  const app = await openArmedCapture({ settings: { threshold: 60, lengthSec: 5, countdownSec: 0 } });

  const clap = app.phone.acousticScene.startSound(85, 300);
  await app.advanceBy(500);
  expect(screen.getByText('Recording 00:00')).toBeOnTheScreen();
  await app.advanceBy(5000 + SETTLE_MS);

  const { firstFrameMs, callMs, endMs } = app.phone.camera.captures[0]!;
  expect(firstFrameMs - clap.startMs).toBeLessThanOrEqual(500);
  expect(endMs! - callMs).toBe(5000);
  await app.press('Disarm');
  await app.press('Library');
  expect(listRowTimes()).toEqual(['22:00']);
  expect(await app.loadStoredRecordings()).toMatchObject([{ trigger: 'sound' }]);
});

test('acceptance check 4: below threshold the meter moves and nothing records', async () => {
  const app = await openArmedCapture({ settings: { threshold: 90 } });
  expect(screen.getByText('Level 20')).toBeOnTheScreen();

  await app.makeSound(45, 2000);

  expect(screen.getByText('Level 45')).toBeOnTheScreen();
  expect(screen.getByText(/^Armed/)).toBeOnTheScreen();
  expect(app.phone.camera.captures).toEqual([]);
});

test('acceptance check 5: auto re-arm records a sound that comes 5 s after the first recording', async () => {
  const app = await openArmedCapture({ settings: { autoRearm: true, rearmCooldownSec: 3, lengthSec: 5 } });

  for (const expectedCount of [1, 2]) {
    await app.makeSound(80, 200);
    await app.advanceBy(5000 + 5000);

    expect(screen.getByText(/^Armed/)).toBeOnTheScreen();
    expect(await app.loadStoredRecordings()).toHaveLength(expectedCount);
  }
});

test('acceptance check 6: countdown beeps five times, then arms', async () => {
  const app = await openCapture({ settings: { countdownSec: 5, countdownBeep: true } });

  await app.press('Arm');
  await app.advanceBy(500);
  for (const remainingSec of [5, 4, 3, 2, 1]) {
    expect(screen.getByText(`Countdown ${remainingSec}`)).toBeOnTheScreen();
    expect(app.phone.beeper.beepCount).toBe(6 - remainingSec);
    await app.advanceBy(1000);
  }

  expect(screen.getByText(/^Armed/)).toBeOnTheScreen();
  expect(app.phone.beeper.beepCount).toBe(5);
});

test('acceptance check 7: Lite cap blocks Record until a video is deleted', async () => {
  const app = await openCapture({ edition: 'lite', recordings: FIVE_VIDEOS });

  await captureManually(app);
  expect(app.phone.camera.captures).toEqual([]);
  await app.press('Upgrade');
  expect(getHeaderTitle()).toBe('Upgrade');

  await app.goBack();
  await app.press('Library');
  await selectRows(app, '21:01');
  await deleteAndConfirm(app);
  await app.goBack();
  await app.advanceBy(SETTLE_MS);
  await captureManually(app);

  await app.press('Library');
  expect(listRowTimes()).toEqual(['22:00', '21:05', '21:04', '21:03', '21:02']);
});

test('acceptance check 8: photo lock opens Upgrade in Lite', async () => {
  const app = await openCapture({ edition: 'lite' });

  await app.press(/^Photo/);

  expect(getHeaderTitle()).toBe('Upgrade');
});

test('acceptance check 9: tags applied to three recordings show a green dot and sort together', async () => {
  const app = await openLibrary({ tags: [GARDEN_TAG], recordings: FIVE_VIDEOS });

  await selectRows(app, '21:05', '21:03', '21:01');
  for (const label of ['Tag', 'Garden', 'Done', 'Cancel']) await app.press(label);
  for (const label of ['Sort', 'Tag', 'Done']) await app.press(label);

  expect(listRowTimes()).toEqual(['21:05', '21:03', '21:01', '21:04', '21:02']);
  for (const timeOfDay of ['21:05', '21:03', '21:01']) expect(listDotColors(timeOfDay)).toEqual([TAG_COLORS.green]);
});

test('acceptance check 10: location denied still saves, and Detail and Map say so', async () => {
  const app = await openCapture({ permissions: { location: 'denied' } });

  await captureManually(app);

  await app.press('Library');
  await app.press(ROW_LABEL_PATTERN);
  expect(screen.getByText('No location')).toBeOnTheScreen();
  await app.press('Show on map');
  expect(screen.getByText('No location (1)')).toBeOnTheScreen();
});

test('acceptance check 11: group map shows both pins, and one leads to its Detail', async () => {
  const recordings = { '21:02': { lat: -33.87, lon: 151.21 }, '21:01': { lat: -37.81, lon: 144.96 } };
  const app = await openLibrary({ recordings });

  await selectRows(app, '21:02', '21:01');
  await app.press('Show on map');

  const {
    markers,
    initialBounds: { west, south, east, north },
  } = app.phone.views.getMap();
  const visibleMarkers = markers.filter(({ lat, lon }) => south < lat && lat < north && west < lon && lon < east);
  expect(visibleMarkers).toMatchObject(Object.values(recordings));
  await app.pressElement(screen.getAllByLabelText(/^Pin/)[1]!);
  await app.press(/^Today, 21:01/);
  expect(getHeaderTitle()).toBe('Today, 21:01');
});

test('acceptance check 12: flat phone records in the landscape orientation it last had', async () => {
  const app = await openCapture();
  for (const attitude of ['landscapeLeft', 'flat'] as const) {
    await app.performAction(() => app.phone.device.inputs.setState({ attitude }));
    await app.advanceBy(SETTLE_MS);
  }

  await captureManually(app);

  const [recording] = await app.loadStoredRecordings();
  expect(recording!.orientation).toBe('landscapeLeft');
  expect(await readVideoWidthPx(app.phone, recording!.filePath)).toBe(1280);
});
