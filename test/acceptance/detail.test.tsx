import { fireEvent, screen } from '@testing-library/react-native';
import type { Recording } from '../../src/core/library/recording';
import { failStorage } from '../harness/captureDriver';
import { getHeaderTitle, PORTRAIT_WINDOW, type RenderedApp } from '../harness/renderApp';
import {
  deleteAndConfirm,
  EMPTY_LIBRARY_TEXT,
  GARDEN_TAG,
  getButton,
  getRow,
  openLibrary,
  THREE_VIDEOS,
  type Scenario,
} from './steps';

/** Opens the recording of 21:02, whose id is `shown`. */
async function openDetail(overrides: Partial<Recording> = {}, scenario: Scenario = {}) {
  const app = await openLibrary({
    ...scenario,
    recordings: { ...scenario.recordings, '21:02': { id: 'shown', ...overrides } },
  });
  await app.pressElement(getRow('21:02'));
  return app;
}

function blurNote(app: RenderedApp) {
  return app.performAction(() => fireEvent(screen.getByLabelText('Note'), 'blur'));
}

describe('facts and tags', () => {
  test('shows the date, length, trigger level and location', async () => {
    await openDetail({ durationSec: 32, sizeBytes: 16_000_000, lat: -33.87, lon: 151.21 });

    for (const text of [/8 Jan, 21:02:00$/, '0:32 · 16 MB', '72 (set to 60)', '−33.870, 151.210']) {
      expect(screen.getByText(text)).toBeOnTheScreen();
    }
  });

  test('says how far the clip reaches back before its sound', async () => {
    await openDetail({ preRollSec: 5 });

    expect(screen.getByText('Starts 5 s before the sound')).toBeOnTheScreen();
  });

  test('names no threshold for the automatic trigger', async () => {
    await openDetail({ thresholdAtCapture: null, sensitivityAtCapture: 'medium' });

    expect(screen.getByText('72 (automatic)')).toBeOnTheScreen();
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

describe('note', () => {
  test.each<[string, (app: RenderedApp) => Promise<void>]>([
    ['blur', blurNote],
    ['going back without a blur', (app) => app.goBack()],
    ['moving to the next recording without a blur', (app) => app.press('Next recording')],
    ['moving to the previous recording without a blur', (app) => app.press('Previous recording')],
    ['opening the map without a blur', (app) => app.press('Show on map')],
    ['backgrounding without a blur', (app) => app.performAction(() => app.phone.setVisibility('background'))],
  ])('is saved to its own recording on %s', async (_, leaveNote) => {
    const app = await openDetail({}, { recordings: THREE_VIDEOS });
    await app.enterText('Note', 'Fox again');

    await leaveNote(app);

    const annotatedRecordings = (await app.loadStoredRecordings()).filter(({ note }) => note !== '');
    expect(annotatedRecordings).toMatchObject([{ id: 'shown', note: 'Fox again' }]);
  });

  test('one edit writes one row', async () => {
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

describe('playback', () => {
  test.each([
    ['Pause', { isPlaying: false }],
    ['Mute', { isPlaying: true, isMuted: true }],
    ['Show on map', { isPlaying: false }],
  ])('"%s" sets the player to %j', async (label, expectedProps) => {
    const app = await openDetail();

    await app.press(label);

    expect(app.phone.views.getPlayer()).toMatchObject({
      uri: 'file:///documents/recordings/shown.mp4',
      ...expectedProps,
    });
  });

  test('a touch on the scrubber seeks', async () => {
    const app = await openDetail({ durationSec: 40 });
    const nativeEvent = { locationX: PORTRAIT_WINDOW.width / 4, pageX: 50 + PORTRAIT_WINDOW.width / 4 };

    await app.performAction(() => fireEvent(screen.getByRole('adjustable'), 'responderGrant', { nativeEvent }));

    expect(app.phone.views.seekTimesSec).toEqual([10]);
  });

  test('a drag past the scrubber’s end stays at the end, although Android then measures within another view', async () => {
    const app = await openDetail({ durationSec: 40 });
    const scrubber = screen.getByRole('adjustable');

    await app.performAction(() => fireEvent(scrubber, 'responderGrant', { nativeEvent: { locationX: 0, pageX: 50 } }));
    await app.performAction(() =>
      fireEvent(scrubber, 'responderMove', { nativeEvent: { locationX: 5, pageX: 55 + PORTRAIT_WINDOW.width } }),
    );

    expect(app.phone.views.seekTimesSec).toEqual([0, 40]);
  });

  test('a screen reader can adjust the scrubber', async () => {
    const app = await openDetail({ durationSec: 40 });

    await app.adjustSlider('Playback position', 'increment');

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:04 of 0:40' });
  });

  test('Play starts from the beginning after the end', async () => {
    const app = await openDetail();
    await app.performAction(app.phone.views.getPlayer().onEnd);

    await app.press('Play');

    expect(app.phone.views.seekTimesSec).toEqual([0]);
    expect(app.phone.views.getPlayer().isPlaying).toBe(true);
  });

  test('full screen hides the details and keeps the position', async () => {
    const app = await openDetail({ durationSec: 40 });
    await app.performAction(() => app.phone.views.getPlayer().onTimeChange(7));

    await app.press('Full screen');
    expect(screen.queryByLabelText('Note')).toBeNull();
    await app.press('Exit full screen');

    expect(screen.getByLabelText('Note')).toBeOnTheScreen();
    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: '0:07 of 0:40' });
  });

  test('an unplayable video says so and can still be shared', async () => {
    const app = await openDetail();

    await app.performAction(app.phone.views.getPlayer().onError);

    expect(screen.getByText('This video can’t be played')).toBeOnTheScreen();
    expect(getButton('Share')).toBeEnabled();
  });

  test('a sound-triggered photo shows with its sound', async () => {
    const app = await openDetail({ kind: 'photo', audioPath: 'recordings/shown.m4a', durationSec: 4 });

    expect(screen.getByLabelText('Photo')).toBeOnTheScreen();
    expect(app.phone.views.getPlayer().uri).toBe('file:///documents/recordings/shown.m4a');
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
