import { TWO_WEEK_SETUP, type Driver, type Flow } from './driver';

const DOGS_ROW = /^Video, .*Both dogs/;

async function openSearchResult({ pressControls, page }: Driver, searchText: string): Promise<void> {
  await pressControls('Library', 'Search');
  await page.getByPlaceholder(/Search/).fill(searchText);
  await pressControls(new RegExp(`^(Video|Photo|Sound), .*${searchText}`));
}

export const DETAIL_FLOWS: Flow[] = [
  {
    name: 'detail',
    isMain: true,
    setup: TWO_WEEK_SETUP,
    async runSteps({ page, pressControls, takeScreenshot }) {
      await pressControls('Library', /^Video, .*dB/);
      await page
        .getByText(/^0:0[1-9]$/)
        .first()
        .waitFor();
      await takeScreenshot('detail-dark-video');
      for (let count = 0; count < 8; count++) await pressControls('Next recording');
      await takeScreenshot('detail-portrait-video');
      while (!(await page.getByLabel('Louder').isVisible())) await pressControls('Next recording');
      await takeScreenshot('detail-audio-suggestion');
    },
  },
  {
    name: 'detail-video',
    isMain: true,
    setup: { sampleLibrary: 'lite' },
    async runSteps({ page, pressControls, takeScreenshot }) {
      await pressControls('Library', DOGS_ROW);
      await takeScreenshot('detail');
      await pressControls('Pause', 'Playback speed', 'Next frame');
      await takeScreenshot('detail-paused');
      await pressControls('More');
      await takeScreenshot('detail-menu');
      await pressControls('Full screen');
      await takeScreenshot('detail-full-screen');
      await pressControls('Save this frame');
      await takeScreenshot('detail-frame-saved', 'Frame saved');
      await pressControls('Exit full screen', 'Details');
      await page.getByText('Frame saved').waitFor({ state: 'hidden' });
      await takeScreenshot('detail-expanded');
    },
  },
  {
    name: 'detail-audio',
    setup: TWO_WEEK_SETUP,
    async runSteps(driver) {
      const { pressControls, damageFiles, fillField, setState, takeScreenshot } = driver;
      await openSearchResult(driver, 'Snoring');
      await pressControls('Louder', 'More', /^Play all from here/);
      await takeScreenshot('detail-audio-play-all');
      await setState({ freeSpaceBytes: 50_000_000 });
      await pressControls('Next recording');
      await takeScreenshot('detail-louder-no-space');
      await pressControls('OK', 'More', 'Stay on this recording');
      await damageFiles('corrupt', 'recordings');
      await pressControls('Next recording');
      await takeScreenshot('detail-audio-unplayable', 'can’t be played');
      await setState({ storageFault: 'failingWrites' });
      await fillField('Note', 'On my back again');
      await takeScreenshot('detail-note-failed', 'Not saved');
      await pressControls('Next recording');
      await takeScreenshot('detail-note-failed-dialog', 'Your note could not be saved');
    },
  },
  {
    name: 'detail-listening',
    setup: { sampleLibrary: 'lite', settings: { mode: 'audio' } },
    async runSteps({ pressControls, waitForText, takeScreenshot }) {
      await pressControls('Arm');
      await waitForText(/^Armed/);
      await pressControls('Library', DOGS_ROW);
      await takeScreenshot('detail-listening');
      await pressControls('Play');
      await takeScreenshot('detail-listening-paused');
    },
  },
  {
    name: 'detail-photo',
    setup: TWO_WEEK_SETUP,
    async runSteps(driver) {
      const { page, pressControls, damageFiles, takeScreenshot } = driver;
      await openSearchResult(driver, 'gate');
      await takeScreenshot('detail-photo');
      await page.getByRole('img', { name: 'Photo' }).dblclick({ delay: 30 });
      await takeScreenshot('detail-photo-zoomed');
      await pressControls('Save to Photos');
      await takeScreenshot('detail-photo-save-dialog', 'Save without its sound?');
      await pressControls('Cancel', 'Back');
      await damageFiles('corrupt', 'recordings');
      await pressControls(/^Photo, /);
      await takeScreenshot('detail-photo-damaged', 'can’t be shown');
    },
  },
];
