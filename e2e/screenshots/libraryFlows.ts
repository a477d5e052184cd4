import { clickControl } from '../support/clickControl';
import { reloadApp } from '../support/openApp';
import { TWO_WEEK_SETUP, type Flow } from './driver';

const VIDEO_ROW = /^Video, /;

export const LIBRARY_FLOWS: Flow[] = [
  {
    name: 'library',
    isMain: true,
    setup: TWO_WEEK_SETUP,
    async runSteps({ page, pressControls, takeScreenshot }) {
      await pressControls('Library');
      await takeScreenshot('library', 'Unwatched');
      await page
        .getByRole('heading', { name: /night$/ })
        .first()
        .hover();
      await page.mouse.wheel(0, 1100);
      await takeScreenshot('library-scrolled');
      await page.mouse.wheel(0, -1100);
      await pressControls('Select');
      for (const index of [0, 1]) await clickControl(page.getByRole('checkbox', { name: VIDEO_ROW }).nth(index));
      await takeScreenshot('library-selection');
      await pressControls('Select all', 'Tag');
      await takeScreenshot('library-tag-sheet');
      await pressControls('Done', 'Save to Photos');
      await takeScreenshot('library-save-omissions-dialog');
      await pressControls('Cancel', 'Show on map', /^Pin, /);
      await takeScreenshot('map');
    },
  },
  {
    name: 'library-filters',
    setup: TWO_WEEK_SETUP,
    async runSteps({ page, pressControls, fillField, takeScreenshot }) {
      await pressControls('Library', 'Sort', 'Tag');
      await takeScreenshot('library-sort-sheet');
      await pressControls('Done');
      await takeScreenshot('library-by-tag');
      await pressControls('Sort', 'Loudness', 'Done');
      await takeScreenshot('library-by-loudness');
      await pressControls('Dates', 'Last night', 'Done');
      await takeScreenshot('library-loudest-of-night');
      await pressControls(/^\d+ \w+$|^\w+ \d+$/);
      await takeScreenshot('library-date-sheet');
      await pressControls('Show all dates', 'Search');
      await fillField('Search notes and tags', 'dog');
      await takeScreenshot('library-search');
      await fillField('Search notes and tags', 'trombone');
      await takeScreenshot('library-no-results');
      await pressControls('Unwatched');
      await takeScreenshot('library-no-matches');
      await pressControls('Show all recordings', 'Close search', 'Dates');
      await page.getByLabel('To', { exact: true }).fill('2020-01-01');
      await pressControls('Done');
      await takeScreenshot('library-no-dates', 'Nothing on these dates');
    },
  },
  {
    name: 'library-lite',
    setup: { sampleLibrary: 'lite' },
    async runSteps({ page, pressControls, setState, takeScreenshot }) {
      await pressControls('Library');
      await takeScreenshot('library-lite');
      await pressControls('Select', 'Select all', 'Save to Photos');
      await takeScreenshot('library-lite-selection', 'Saved to Photos');
      await setState({ storageFault: 'failingWrites' });
      await pressControls('Save to Photos');
      await takeScreenshot('library-save-failures-dialog', 'could not be saved');
      await pressControls('OK');
      await setState({ storageFault: 'none' });
      await page.evaluate(() => window.preview.setPermission('photos', 'denied'));
      await pressControls('Save to Photos');
      await takeScreenshot('library-photos-denied-dialog');
      await pressControls('Cancel', 'Delete');
      await takeScreenshot('library-delete-dialog');
      await setState({ storageFault: 'stalledFiles' });
      await pressControls('Delete');
      await takeScreenshot('library-progress');
    },
  },
  {
    name: 'library-leave-out',
    setup: TWO_WEEK_SETUP,
    async runSteps({ page, pressControls, takeScreenshot }) {
      await pressControls('Library', 'Select', /^Select: .* night$/, 'Delete');
      await page.evaluate(() => void Object.assign(window.preview.files, { deleteFile: undefined }));
      await pressControls('Delete');
      await takeScreenshot('library-delete-failed-dialog', 'could not be removed');
      await pressControls('OK');
      await takeScreenshot('library-leave-out-dialog', 'Keep counting');
    },
  },
  {
    name: 'library-empty',
    isMain: true,
    setup: {},
    async runSteps({ pressControls, takeScreenshot }) {
      await pressControls('Library');
      await takeScreenshot('library-empty');
      await pressControls('Sessions', 'Noise diary');
      await takeScreenshot('diary-empty');
    },
  },
  {
    name: 'map-no-location',
    setup: { state: { edition: 'full', currentFix: null }, settings: { mode: 'photo', autoRearm: false } },
    async runSteps({ pressControls, waitForText, makeSound, takeScreenshot }) {
      await pressControls('Arm');
      await waitForText('Armed · 0:02');
      await makeSound(74);
      await waitForText('Idle');
      await pressControls('Library', /^Photo, /, 'Show on map', /^No location/);
      await takeScreenshot('map-no-location');
    },
  },
  {
    name: 'damaged-files',
    setup: { sampleLibrary: 'lite', state: { isOnline: false } },
    async runSteps({ pressControls, waitForText, damageFiles, takeScreenshot }) {
      await waitForText('4/5 videos');
      for (const directory of ['recordings', 'thumbs']) await damageFiles('corrupt', directory);
      await pressControls('Library');
      await takeScreenshot('library-missing-thumbnails');
      await pressControls(VIDEO_ROW);
      await takeScreenshot('detail-unplayable', 'can’t be played');
    },
  },
  {
    name: 'map-offline',
    setup: TWO_WEEK_SETUP,
    async runSteps({ pressControls, setState, takeScreenshot }) {
      await setState({ isOnline: false });
      await pressControls('Library', 'Select', 'Select all', 'Show on map');
      await takeScreenshot('map-offline');
      await pressControls(/^Pin, /);
      await takeScreenshot('map-offline-card');
    },
  },
  {
    name: 'library-loading',
    setup: { state: { storageFault: 'stalledFiles' } },
    async runSteps({ pressControls, takeScreenshot }) {
      await pressControls('Arm');
      await takeScreenshot('capture-arm-during-launch');
      await pressControls('Library');
      await takeScreenshot('library-loading', 'Opening your library');
    },
  },
  {
    name: 'library-large',
    setup: { state: { edition: 'full' }, sampleLibrary: 'large' },
    async runSteps({ page, pressControls, setState, takeScreenshot }) {
      // Without its session, each recording is an entry of the diary.
      await page.evaluate(async () => {
        const { keyValueStore } = window.preview;
        const entries = await keyValueStore.listEntries('session:', '', 1000);
        await keyValueStore.writeBatch(entries.map(({ key }) => ({ key, value: null })));
      });
      await reloadApp(page);
      await pressControls('Library', 'Select', /^Select: /);
      await setState({ freeSpaceBytes: 1e6 });
      await pressControls('Share');
      await takeScreenshot('library-share-no-space-dialog', 'Not enough space');
      await pressControls('OK', 'Select all', 'Share');
      await takeScreenshot('library-share-too-many-dialog', 'Too many');
      await pressControls('OK', 'Noise diary');
      await takeScreenshot('diary-too-long', 'Too long for one PDF');
    },
  },
];
