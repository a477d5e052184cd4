import { screen } from '@testing-library/react-native';
import { COOLDOWN_MS } from '../harness/captureDriver';
import { getHeaderTitle } from '../harness/renderApp';
import {
  captureManually,
  captureSound,
  deleteAndConfirm,
  FIVE_VIDEOS,
  FOUR_VIDEOS,
  getButton,
  openArmedCapture,
  openCapture,
  openLibrary,
  openScreen,
  selectRows,
  type Scenario,
} from './steps';

const FULL_SOUND_QUOTA: Scenario = {
  edition: 'lite',
  settings: { mode: 'audio' },
  recordings: Object.fromEntries(Object.keys(FIVE_VIDEOS).map((timeOfDay) => [timeOfDay, { kind: 'audio' }])),
};

describe('Lite limits', () => {
  test.each(['Arm', 'Record'])('with 5 videos %s is blocked by a notice that opens Upgrade', async (label) => {
    const app = await openScreen({ edition: 'lite', recordings: FIVE_VIDEOS }, label);
    await captureSound(app);

    await app.press('Upgrade');

    expect(getHeaderTitle()).toBe('Upgrade');
    expect(app.phone.camera.captures).toEqual([]);
  });

  test('auto re-arm disarms at the limit and shows "Storage limit reached"', async () => {
    const app = await openArmedCapture({ edition: 'lite', recordings: FOUR_VIDEOS });

    await captureSound(app);
    await app.advanceBy(COOLDOWN_MS);

    expect(screen.getByText('Storage limit reached')).toBeOnTheScreen();
    expect(screen.getByText('Idle')).toBeOnTheScreen();
  });

  test('the notice at the limit offers the report, and not "Arm again"', async () => {
    await openCapture({ edition: 'lite', recordings: FIVE_VIDEOS, sessions: [{ stopReason: 'liteLimit' }] });

    expect(getButton('Report')).toBeOnTheScreen();
    expect(screen.queryByText('Arm again')).toBeNull();
  });

  test('the notice at the limit goes when a video is deleted', async () => {
    const app = await openLibrary({
      edition: 'lite',
      recordings: FIVE_VIDEOS,
      sessions: [{ stopReason: 'liteLimit' }],
    });

    await selectRows(app, '21:01');
    await deleteAndConfirm(app);
    await app.goBack();

    expect(screen.getByText(/4\/5 videos/)).toBeOnTheScreen();
    expect(screen.queryByText('Storage limit reached')).toBeNull();
  });

  test('with 5 sound recordings Record is blocked in Sound mode', async () => {
    await openScreen(FULL_SOUND_QUOTA, 'Record');

    expect(screen.getByText(/Lite keeps up to 5 sound recordings/)).toBeOnTheScreen();
  });

  test('with 5 sound recordings Sound mode does not say that a sound would record', async () => {
    const app = await openCapture(FULL_SOUND_QUOTA);

    await app.makeSound();

    expect(screen.getByText('That would count')).toBeOnTheScreen();
  });

  test('with 5 sound recordings a Sound session says that it only measures', async () => {
    await openArmedCapture(FULL_SOUND_QUOTA);

    expect(screen.getByRole('heading', { name: 'Measuring only' })).toBeOnTheScreen();
    expect(screen.getByText('Lite keeps 5 sound recordings')).toBeOnTheScreen();
    expect(screen.getByText(/5\/5 sounds/)).toBeOnTheScreen();
  });

  test('a second selected item disables Share and nothing else', async () => {
    const app = await openLibrary({ edition: 'lite', recordings: FOUR_VIDEOS });
    await selectRows(app, '21:01');
    expect(getButton('Share')).toBeEnabled();

    await selectRows(app, '21:02');

    expect(getButton('Share')).toBeDisabled();
    for (const label of ['Tag', 'Save to Photos', 'Show on map', 'Delete']) expect(getButton(label)).toBeEnabled();
  });
});

describe('the full edition', () => {
  test('records a sixth video and shows no quota', async () => {
    const app = await openCapture({ edition: 'full', recordings: FIVE_VIDEOS });

    await captureManually(app);

    expect(await app.loadStoredRecordings()).toHaveLength(6);
    expect(screen.queryByText(/\/5 videos/)).toBeNull();
  });
});

describe('Upgrade', () => {
  test('opens from the edition in Settings and links to the store page of the build', async () => {
    const buildConfig = { storeUrl: 'https://store.example/full' };
    const app = await openScreen({ edition: 'lite', buildConfig }, 'Settings', /^Edition, Lite/);

    await app.press('Get the full edition');

    expect(app.phone.device.outputs.getState().openedUrl).toBe(buildConfig.storeUrl);
  });

  test('says what to search for in a build without a store page', async () => {
    await openScreen({ edition: 'lite', buildConfig: { storeUrl: null } }, /^Photo/);

    expect(screen.getByText(/Search for “Sound Trigger”/)).toBeOnTheScreen();
  });

  test('leads to the export that brings recordings along', async () => {
    await openScreen({ edition: 'lite' }, /^Photo/, 'Export my library');

    expect(getButton('Export library')).toBeOnTheScreen();
  });
});
