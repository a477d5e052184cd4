import { screen } from '@testing-library/react-native';
import { waitForDelay } from '../../src/core/time/timers';
import { failStorage } from '../harness/captureDriver';
import { getControl, getHeaderTitle } from '../harness/renderApp';
import {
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
  test('a tag goes from mixed to all to none', async () => {
    const app = await selectTwoRows();
    await app.press('Tag');
    expect(getControl('Garden')).toBePartiallyChecked();

    await app.press('Garden');
    expect(['21:03', '21:02', '21:01'].map(listDotColors)).toEqual([[GARDEN_TAG.color], [GARDEN_TAG.color], []]);
    await app.press('Garden');
    expect(['21:03', '21:02', '21:01'].map(listDotColors)).toEqual([[], [], []]);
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
    expect(screen.getByText('Today, 21:03')).toBeOnTheScreen();
    expect(app.phone.photoLibrary.savedPaths).toEqual(['recordings/b.mp4']);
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

  test('names the recording that failed, and keeps it selected', async () => {
    const app = await selectTwoRows();
    failStorage(app.phone, 'deleteFile', 'recordings/c.mp4');

    await deleteAndConfirm(app);

    expect(screen.getByText('1 recording could not be deleted')).toBeOnTheScreen();
    expect(screen.getByText('Today, 21:03')).toBeOnTheScreen();
    await app.press('OK');
    expect(listRowTimes()).toEqual(['21:03', '21:01']);
    expect(getRow('21:03')).toBeChecked();
  });
});
