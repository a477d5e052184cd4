import { fireEvent, screen } from '@testing-library/react-native';
import { waitForDelay } from '../../src/core/time/timers';
import { failStorage } from '../harness/captureDriver';
import { getControl, getHeaderTitle } from '../harness/renderApp';
import {
  BARKING_TAG,
  deleteAndConfirm,
  GARDEN_TAG,
  getButton,
  getRow,
  listDotColors,
  listRowTimes,
  openLibrary,
  openScreen,
  selectRows,
  type Scenario,
} from './steps';

const recordings = { '21:03': { id: 'c', tagIds: ['garden'] }, '21:02': { id: 'b' }, '21:01': { id: 'a' } };

/** Selects the rows of 21:03 and 21:02. */
async function selectTwoRows(scenario: Scenario = {}) {
  const app = await openLibrary({ recordings, tags: [GARDEN_TAG], ...scenario });
  await selectRows(app, '21:03', '21:02');
  return app;
}

describe('selecting', () => {
  test('does not need a long press', async () => {
    const app = await openScreen({ recordings }, 'Library', 'Select');
    expect(getButton('Delete')).toBeDisabled();

    await app.pressElement(getRow('21:02'));

    expect(getRow('21:02')).toBeChecked();
    expect(getHeaderTitle()).toBe('1 selected');
  });

  test('"Select all" leaves out the recordings that a filter hides', async () => {
    const app = await openScreen({ recordings, tags: [GARDEN_TAG] }, 'Library', 'Garden', 'Select', 'Select all');

    await deleteAndConfirm(app);

    expect(await app.loadStoredRecordings()).toMatchObject([{ id: 'a' }, { id: 'b' }]);
  });

  test('a long press gives haptic feedback', async () => {
    const app = await openLibrary({ recordings });

    await selectRows(app, '21:02');

    expect(app.phone.device.outputs.getState().hapticCount).toBe(1);
  });

  test('after Cancel a press opens the recording again', async () => {
    const app = await selectTwoRows();

    await app.press('Cancel');
    await app.pressElement(getRow('21:01'));

    expect(getHeaderTitle()).toBe('Today, 21:01');
  });
});

describe('Tag', () => {
  const GARDEN_DOT = [GARDEN_TAG.color];

  test.each([
    [
      ['Garden', 'Done'],
      [GARDEN_DOT, GARDEN_DOT, []],
    ],
    [
      ['Garden', 'Garden', 'Done'],
      [[], [], []],
    ],
    [
      ['Garden', 'Garden', 'Garden', 'Done'],
      [GARDEN_DOT, [], []],
    ],
    [
      ['Garden', 'Cancel'],
      [GARDEN_DOT, [], []],
    ],
  ])('%j on a "Some" tag leaves the dots %j', async (labels, expectedColors) => {
    const app = await selectTwoRows();
    await app.press('Tag');

    for (const label of labels) await app.press(label);

    expect(['21:03', '21:02', '21:01'].map(listDotColors)).toEqual(expectedColors);
  });

  test('replaces the tag that the list is filtered by', async () => {
    const app = await openLibrary({ recordings, tags: [GARDEN_TAG, BARKING_TAG] });

    for (const label of ['Garden', 'Select', 'Select all', 'Tag', 'Garden', 'Barking', 'Done']) await app.press(label);

    expect((await app.loadStoredRecordings()).map(({ tagIds }) => tagIds)).toEqual([[], [], ['barking']]);
  });

  test('a failed write keeps the draft', async () => {
    const app = await selectTwoRows();
    failStorage(app.phone, 'writeBatch');

    for (const label of ['Tag', 'Garden', 'Done']) await app.press(label);

    expect(getControl('Garden')).toBeChecked();
  });

  test('submitting a new tag twice reports no failure', async () => {
    const app = await selectTwoRows({ tags: [] });
    await app.press('Tag');
    await app.enterText('Name', 'Fox');

    await app.performAction(() => {
      fireEvent(screen.getByLabelText('Name'), 'submitEditing');
      fireEvent.press(getControl('Save tag'));
    });

    expect(app.phone.loggedErrors).toEqual([]);
  });

  test('a new tag applies to the selection', async () => {
    const app = await selectTwoRows({ tags: [] });

    await app.press('Tag');
    await app.enterText('Name', 'Fox');
    await app.press('Save tag');

    expect(getControl('Fox')).toBeChecked();
  });
});

describe('Share', () => {
  test('sends all files at once, named by date and time', async () => {
    const app = await selectTwoRows();

    await app.press('Share');

    expect(app.phone.shareSheet.shares).toMatchObject([
      [{ fileName: '2027-01-08_21-03-00_000.mp4' }, { fileName: '2027-01-08_21-02-00_000.mp4' }],
    ]);
  });

  test('says when it fails', async () => {
    const app = await selectTwoRows();
    await app.phone.files.deleteFile('recordings/b.mp4');

    await app.press('Share');

    expect(screen.getByText('Sharing did not work. Try again.')).toBeOnTheScreen();
  });
});

describe('Save to Photos', () => {
  test('shows its progress, then its success', async () => {
    const app = await selectTwoRows();
    app.phone.photoLibrary.saveFile = () => waitForDelay(app.phone.clock, 1000);

    await app.press('Save to Photos');

    await app.advanceBy(1000);
    expect(screen.getByRole('progressbar')).toHaveAccessibilityValue({ now: 50 });
    await app.advanceBy(1000);
    expect(screen.getByText('Saved to Photos')).toBeOnTheScreen();
  });

  test('names the recording that failed, and saves the other', async () => {
    const app = await selectTwoRows();
    await app.phone.files.deleteFile('recordings/c.mp4');

    await app.press('Save to Photos');

    expect(screen.getByText('1 recording could not be saved')).toBeOnTheScreen();
    expect(screen.getByText(/^Today, 21:03 Check/)).toBeOnTheScreen();
    expect(app.phone.photoLibrary.savedPaths).toEqual(['recordings/b.mp4']);
  });

  test('a failure removes the confirmation of the save before it', async () => {
    const app = await selectTwoRows();
    await app.press('Save to Photos');
    await app.phone.files.deleteFile('recordings/c.mp4');

    await app.press('Save to Photos');

    expect(screen.queryByText('Saved to Photos')).toBeNull();
  });

  test("says that it leaves out audio and a photo's sound", async () => {
    const photo = { id: 'b', kind: 'photo', audioPath: 'recordings/b.wav' } as const;
    const app = await selectTwoRows({ recordings: { '21:03': { kind: 'audio' }, '21:02': photo } });

    await app.press('Save to Photos');
    expect(screen.getByText(/^Photos leaves out 1 sound recording and the sound of 1 photo\./)).toBeOnTheScreen();
    await app.press('Save');

    expect(app.phone.photoLibrary.savedPaths).toEqual(['recordings/b.jpg']);
  });

  test('permissions: denied Photos access shows a message with a Settings link', async () => {
    const app = await selectTwoRows({ permissions: { photos: 'denied' } });

    await app.press('Save to Photos');
    expect(screen.getByText('Photos access is off')).toBeOnTheScreen();
    await app.press('Open Settings');

    expect(app.phone.device.outputs.getState().systemSettingsOpenCount).toBe(1);
  });
});

describe('Delete', () => {
  test('removes the files, the thumbnails and the rows, and keeps the tags', async () => {
    const app = await selectTwoRows();

    await deleteAndConfirm(app);

    expect(app.phone.files.listPaths()).toEqual(['recordings/a.mp4', 'thumbs/a.jpg']);
    expect(await app.loadStoredRecordings()).toMatchObject([{ id: 'a' }]);
    expect(getControl('Garden')).toBeOnTheScreen();
  });

  test('does nothing without the confirmation', async () => {
    const app = await selectTwoRows();

    await app.press('Delete');
    expect(screen.getByText('Delete 2 recordings?')).toBeOnTheScreen();
    await app.press('Cancel');

    expect(listRowTimes()).toHaveLength(3);
  });

  test('says that nothing was deleted if the row write fails, and keeps the selection', async () => {
    const app = await selectTwoRows();
    failStorage(app.phone, 'writeBatch');

    await deleteAndConfirm(app);

    expect(screen.getByText('Nothing was deleted. Try again.')).toBeOnTheScreen();
    expect(getHeaderTitle()).toBe('2 selected');
  });

  test('says when a file stays behind', async () => {
    const app = await selectTwoRows();
    failStorage(app.phone, 'deleteFile', 'recordings/c.mp4');

    await deleteAndConfirm(app);

    expect(screen.getByText(/^The files of 1 deleted recording could not be removed/)).toBeOnTheScreen();
  });
});
