import { fireEvent, screen } from '@testing-library/react-native';
import { Dimensions, Modal } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { Pages } from '../../src/screens/detail/SwipePager';
import { createFingerprint } from '../fakes/fingerprints';
import { failStorage } from '../harness/captureDriver';
import { getHeaderTitle, PORTRAIT_WINDOW, type RenderedApp } from '../harness/renderApp';
import { openDetail } from './detailSteps';
import {
  deleteAndConfirm,
  EMPTY_LIBRARY_TEXT,
  GARDEN_TAG,
  getButton,
  getGesture,
  getRow,
  openLibrary,
  THREE_VIDEOS,
} from './steps';

const MAX_NOTE_SAVE_DELAY_MS = 300;

const LANDSCAPE_WINDOW = { ...PORTRAIT_WINDOW, width: 844, height: 390 };

function blurNote(app: RenderedApp) {
  return app.performAction(() => fireEvent(screen.getByLabelText('Note'), 'blur'));
}

describe('metadata and tags', () => {
  test('shows the date, length, trigger level and location', async () => {
    await openDetail({ durationSec: 32, sizeBytes: 16_000_000, lat: -33.87, lon: 151.21 });

    for (const text of [/8 Jan, 21:02:00$/, '0:32 · 16 MB', '72 (set to 60)', '−33.870, 151.210']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test.each([
    [26.6, '27 dB above the background'],
    [null, 'Level 80'],
  ])('with peakAboveBackgroundDb %s, "Loudest" reads "%s"', async (peakAboveBackgroundDb, expectedText) => {
    await openDetail({ kind: 'audio', peakLevel: 80, peakAboveBackgroundDb });

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('says how far the clip reaches back before its sound', async () => {
    await openDetail({ preRollSec: 5 });

    expect(screen.getByText('Starts 5 s before the sound')).toBeOnTheScreen();
  });

  test('shows the sensitivity of the automatic trigger, and no level', async () => {
    await openDetail({ thresholdAtCapture: null, sensitivityAtCapture: 'medium' });

    expect(screen.getByText('Automatic, medium')).toBeOnTheScreen();
  });

  test.each([
    [[], ['garden']],
    [['garden'], []],
  ])('a tag chip changes the tags from %j to %j', async (tagIds, expectedTagIds) => {
    const app = await openDetail({ tagIds }, { tags: [GARDEN_TAG] });

    await app.press('Garden');

    expect(await app.loadStoredRecordings()).toMatchObject([{ tagIds: expectedTagIds }]);
  });
});

describe('suggestion', () => {
  test.each([
    ['Tag as Garden', { tagIds: ['garden'], refusedTagIds: [] }],
    ['Not Garden', { tagIds: [], refusedTagIds: ['garden'] }],
  ])('"%s" stores %j and removes the card', async (label, expectedFields) => {
    const examples = [1, 2, 3].map((index) => [
      `20:0${index}`,
      { tagIds: ['garden'], fingerprint: createFingerprint(0, index) },
    ]);
    const app = await openDetail(
      { fingerprint: createFingerprint(0, 0) },
      { tags: [GARDEN_TAG], recordings: Object.fromEntries(examples) },
    );

    await app.press(label);

    expect(await app.loadStoredRecordings()).toContainEqual(
      expect.objectContaining({ id: 'shown', ...expectedFields }),
    );
    expect(screen.queryByText('Sounds like Garden')).toBeNull();
  });
});

describe('note', () => {
  test.each<[string, (app: RenderedApp) => Promise<void>]>([
    ['blur', blurNote],
    ['going back without a blur', (app) => app.goBack()],
    ['moving to the next recording without a blur', (app) => app.press('Next recording')],
    ['backgrounding without a blur', (app) => app.performAction(() => app.phone.setVisibility('background'))],
  ])('is saved to its own recording on %s', async (_, finishEditing) => {
    const app = await openDetail({}, { recordings: THREE_VIDEOS });
    await app.enterText('Note', 'Fox again');

    await finishEditing(app);

    const annotatedRecordings = (await app.loadStoredRecordings()).filter(({ note }) => note !== '');
    expect(annotatedRecordings).toMatchObject([{ id: 'shown', note: 'Fox again' }]);
  });

  test('survives a process kill during typing', async () => {
    const app = await openDetail();
    for (const text of ['Fox', 'Fox again']) {
      await app.enterText('Note', text);
      await app.advanceBy(MAX_NOTE_SAVE_DELAY_MS / 2);
    }

    await app.restartApp();

    expect(await app.loadStoredRecordings()).toMatchObject([{ note: 'Fox again' }]);
  });

  test('keeps a trailing space in the field while it is stored', async () => {
    const app = await openDetail();

    await app.enterText('Note', 'Fox ');
    await app.advanceBy(MAX_NOTE_SAVE_DELAY_MS);

    expect(screen.getByLabelText('Note')).toHaveProp('value', 'Fox ');
  });

  test('a failed save during typing shows beside the field', async () => {
    const app = await openDetail();
    failStorage(app.phone, 'writeBatch');

    await app.enterText('Note', 'Fox');
    await app.advanceBy(MAX_NOTE_SAVE_DELAY_MS);

    expect(screen.getByText(/^Not saved/)).toBeOnTheScreen();
  });

  test('quick keystrokes write one row', async () => {
    const app = await openDetail({}, { recordings: THREE_VIDEOS });
    const { statistics } = app.phone.keyValueStore;
    const previousRowCount = statistics.writtenRowCount;

    for (const text of ['F', 'Fo', 'Fox']) await app.enterText('Note', text);
    await blurNote(app);
    await app.goBack();

    expect(statistics.writtenRowCount - previousRowCount).toBe(1);
  });

  test('a failed save can be repeated, also after leaving the screen', async () => {
    const app = await openDetail();
    await app.enterText('Note', 'Fox again');
    failStorage(app.phone, 'writeBatch');
    await app.goBack();
    expect(screen.getByText('Your note could not be saved')).toBeOnTheScreen();

    app.phone.interceptStorage(null);
    await app.press('Try again');

    expect(await app.loadStoredRecordings()).toMatchObject([{ note: 'Fox again' }]);
  });

  test('shows its limit of 2,000 characters when it comes near', async () => {
    await openDetail({ note: 'a'.repeat(1990) });

    expect(screen.getByLabelText('Note')).toHaveProp('maxLength', 2000);
    expect(screen.getByText('1,990 of 2,000 characters')).toBeOnTheScreen();
  });
});

describe('previous and next', () => {
  test('follow the order of the list and stop at its ends', async () => {
    const recordings = { '21:03': { durationSec: 10 }, '21:01': { durationSec: 20 } };
    const app = await openDetail({ durationSec: 30 }, { recordings, settings: { sortBy: 'length', sortDir: 'desc' } });
    expect(getButton('Previous recording')).toBeDisabled();

    for (const expectedTitle of ['Today, 21:01', 'Today, 21:03']) {
      await app.press('Next recording');
      expect(getHeaderTitle()).toBe(expectedTitle);
    }

    expect(getButton('Next recording')).toBeDisabled();
  });

  test.each([
    [-200, 'Today, 21:01'],
    [200, 'Today, 21:03'],
    [-40, 'Today, 21:02'],
  ])('a swipe by %d pt shows "%s"', async (translationX, expectedTitle) => {
    const app = await openDetail({}, { recordings: THREE_VIDEOS });
    const gesture = getGesture(screen.UNSAFE_getByType(Pages));

    await app.performAction(() => fireGestureHandler(gesture, [{ state: State.END, translationX, velocityX: 0 }]));

    expect(getHeaderTitle()).toBe(expectedTitle);
  });

  test('keep to the "Unwatched" list as it was when Detail opened', async () => {
    const app = await openLibrary({ recordings: { ...THREE_VIDEOS, '21:02': { isWatched: true } } });
    await app.press('Unwatched');
    await app.pressElement(getRow('21:03'));

    await app.press('Next recording');
    expect(getHeaderTitle()).toBe('Today, 21:01');
    await app.press('Previous recording');
    expect(getHeaderTitle()).toBe('Today, 21:03');
  });
});

describe('actions', () => {
  test('Share names the file by date and time, also in Lite', async () => {
    const app = await openDetail({}, { edition: 'lite' });

    await app.press('Share');

    expect(app.phone.shareSheet.shares).toMatchObject([
      [{ path: 'recordings/shown.mp4', fileName: '2027-01-08_21-02-00_000.mp4' }],
    ]);
  });

  test('"Save to Photos" asks for access, then saves', async () => {
    const app = await openDetail({}, { permissions: { photos: 'requestable' } });

    await app.press('Save to Photos');

    expect(app.phone.photoLibrary.savedPaths).toEqual(['recordings/shown.mp4']);
  });

  test('Delete moves on to the next recording', async () => {
    const app = await openDetail({}, { recordings: THREE_VIDEOS });

    await deleteAndConfirm(app);

    expect(getHeaderTitle()).toBe('Today, 21:01');
  });

  test('deleting the only recording returns to Library, and its unsaved note does not bring it back', async () => {
    const app = await openDetail();
    await app.enterText('Note', 'Fox again');

    await deleteAndConfirm(app);

    expect(screen.getByText(EMPTY_LIBRARY_TEXT)).toBeOnTheScreen();
    expect(await app.loadStoredRecordings()).toEqual([]);
  });
});

test('a rotation leaves "New tag" open over the details sheet of landscape', async () => {
  const app = await openDetail();
  await app.performAction(() => Dimensions.set({ window: LANDSCAPE_WINDOW }));
  await app.press('Details');
  await app.press('New tag');

  await app.performAction(() => Dimensions.set({ window: PORTRAIT_WINDOW }));

  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(2);
});

test('a rotation to landscape keeps the name typed into "New tag"', async () => {
  const app = await openDetail();
  await app.press('New tag');
  await app.enterText('Name', 'Drums');

  await app.performAction(() => Dimensions.set({ window: LANDSCAPE_WINDOW }));

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Drums');
});
