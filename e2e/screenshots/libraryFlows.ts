import { clickControl } from '../support/clickControl';
import { TWO_WEEK_SETUP, type Flow } from './driver';

const VIDEO_ROW = /^Video, /;

export const LIBRARY_FLOWS: Flow[] = [
  {
    name: 'library',
    isMain: true,
    setup: TWO_WEEK_SETUP,
    async runSteps({ page, pressControl, waitForText, takeScreenshot }) {
      await pressControl('Library');
      await waitForText('Unwatched');
      await takeScreenshot('library');
      await page
        .getByRole('heading', { name: /night$/ })
        .first()
        .hover();
      await page.mouse.wheel(0, 1100);
      await takeScreenshot('library-scrolled');
      await page.mouse.wheel(0, -1100);
      await pressControl('Select');
      for (const index of [0, 1]) await clickControl(page.getByRole('checkbox', { name: VIDEO_ROW }).nth(index));
      await takeScreenshot('library-selection');
      await pressControl('Select all');
      await pressControl('Tag');
      await takeScreenshot('library-tag-sheet');
      await pressControl('Done');
      await pressControl('Save to Photos');
      await takeScreenshot('library-save-omissions-dialog');
      await pressControl('Cancel');
      await pressControl('Show on map');
      await pressControl(/^Pin, /);
      await takeScreenshot('map');
    },
  },
  {
    name: 'library-filters',
    setup: TWO_WEEK_SETUP,
    async runSteps({ pressControl, fillField, takeScreenshot }) {
      await pressControl('Library');
      await pressControl('Sort');
      await pressControl('Tag');
      await takeScreenshot('library-sort-sheet');
      await pressControl('Done');
      await takeScreenshot('library-by-tag');
      await pressControl('Sort');
      await pressControl('Loudness');
      await pressControl('Done');
      await takeScreenshot('library-by-loudness');
      await pressControl('Dates');
      await pressControl('Last night');
      await pressControl('Done');
      await takeScreenshot('library-loudest-of-night');
      await pressControl(/^\d+ \w+$|^\w+ \d+$/);
      await takeScreenshot('library-date-sheet');
      await pressControl('Show all dates');
      await pressControl('Search');
      await fillField('Search notes and tags', 'dog');
      await takeScreenshot('library-search');
      await fillField('Search notes and tags', 'trombone');
      await takeScreenshot('library-no-results');
      await pressControl('Unwatched');
      await takeScreenshot('library-no-matches');
    },
  },
  {
    name: 'library-lite',
    setup: { sampleLibrary: 'lite' },
    async runSteps({ page, pressControl, waitForText, setState, takeScreenshot }) {
      await pressControl('Library');
      await takeScreenshot('library-lite');
      await pressControl('Select');
      await pressControl('Select all');
      await pressControl('Save to Photos');
      await waitForText('Saved to Photos');
      await takeScreenshot('library-lite-selection');
      await page.evaluate(() => window.preview.setPermission('photos', 'denied'));
      await pressControl('Save to Photos');
      await takeScreenshot('library-photos-denied-dialog');
      await pressControl('Cancel');
      await pressControl('Delete');
      await takeScreenshot('library-delete-dialog');
      await setState({ storageFault: 'stalledFiles' });
      await pressControl('Delete');
      await takeScreenshot('library-progress');
    },
  },
  {
    name: 'library-leave-out',
    setup: TWO_WEEK_SETUP,
    async runSteps({ page, pressControl, waitForText, takeScreenshot }) {
      for (const name of ['Library', 'Select', /^Select: .* night$/, 'Delete']) await pressControl(name);
      await page.evaluate(() => void Object.assign(window.preview.files, { deleteFile: undefined }));
      await pressControl('Delete');
      await waitForText('could not be removed');
      await takeScreenshot('library-delete-failed-dialog');
      await pressControl('OK');
      await waitForText('Keep counting');
      await takeScreenshot('library-leave-out-dialog');
    },
  },
  {
    name: 'library-empty',
    isMain: true,
    setup: {},
    async runSteps({ pressControl, takeScreenshot }) {
      await pressControl('Library');
      await takeScreenshot('library-empty');
      await pressControl('Sessions');
      await pressControl('Noise diary');
      await takeScreenshot('diary-empty');
    },
  },
  {
    name: 'map-no-location',
    setup: { state: { edition: 'full', currentFix: null }, settings: { mode: 'photo', autoRearm: false } },
    async runSteps({ pressControl, waitForText, makeSound, takeScreenshot }) {
      await pressControl('Arm');
      await waitForText('Armed · 0:02');
      await makeSound(74);
      await waitForText('Idle');
      await pressControl('Library');
      await pressControl(/^Photo, /);
      await pressControl('Show on map');
      await pressControl(/^No location/);
      await takeScreenshot('map-no-location');
    },
  },
  {
    name: 'damaged-files',
    setup: { sampleLibrary: 'lite', state: { isOnline: false } },
    async runSteps({ page, pressControl, waitForText, takeScreenshot }) {
      await waitForText('4/5 videos');
      await page.evaluate(async () => {
        for (const directory of ['recordings', 'thumbs']) {
          for (const name of await window.preview.files.listFileNames(directory))
            await window.preview.corruptFile(`${directory}/${name}`);
        }
      });
      await pressControl('Library');
      await takeScreenshot('library-missing-thumbnails');
      await pressControl(VIDEO_ROW);
      await waitForText('can’t be played');
      await takeScreenshot('detail-unplayable');
    },
  },
  {
    name: 'map-offline',
    setup: TWO_WEEK_SETUP,
    async runSteps({ pressControl, setState, takeScreenshot }) {
      await setState({ isOnline: false });
      for (const name of ['Library', 'Select', 'Select all', 'Show on map']) await pressControl(name);
      await takeScreenshot('map-offline');
      await pressControl(/^Pin, /);
      await takeScreenshot('map-offline-card');
    },
  },
];
