import { TWO_WEEK_SETUP, type Driver, type Flow } from './driver';

const DOGS_ROW = /^Video, .*Both dogs/;

async function openSearchResult({ pressControl, page }: Driver, searchText: string): Promise<void> {
  await pressControl('Library');
  await pressControl('Search');
  await page.getByPlaceholder(/Search/).fill(searchText);
  await pressControl(new RegExp(`^(Video|Photo|Sound), .*${searchText}`));
}

export const DETAIL_FLOWS: Flow[] = [
  {
    name: 'detail',
    isMain: true,
    setup: TWO_WEEK_SETUP,
    async runSteps({ page, pressControl, takeScreenshot }) {
      await pressControl('Library');
      await pressControl(/^Video, .*dB/);
      await page
        .getByText(/^0:0[1-9]$/)
        .first()
        .waitFor();
      await takeScreenshot('detail-dark-video');
      for (let count = 0; count < 8; count++) await pressControl('Next recording');
      await takeScreenshot('detail-portrait-video');
      while (!(await page.getByLabel('Louder').isVisible())) await pressControl('Next recording');
      await takeScreenshot('detail-audio-suggestion');
    },
  },
  {
    name: 'detail-video',
    isMain: true,
    setup: { sampleLibrary: 'lite' },
    async runSteps({ page, pressControl, takeScreenshot }) {
      await pressControl('Library');
      await pressControl(DOGS_ROW);
      await takeScreenshot('detail');
      await pressControl('Pause');
      await pressControl('Playback speed');
      await pressControl('Next frame');
      await takeScreenshot('detail-paused');
      await pressControl('More');
      await takeScreenshot('detail-menu');
      await pressControl('Full screen');
      await takeScreenshot('detail-full-screen');
      await pressControl('Exit full screen');
      await pressControl('Details');
      await page.getByText('Loudest').waitFor();
      await takeScreenshot('detail-expanded');
    },
  },
  {
    name: 'detail-audio',
    setup: TWO_WEEK_SETUP,
    async runSteps(driver) {
      const { page, pressControl, fillField, setState, waitForText, takeScreenshot } = driver;
      await openSearchResult(driver, 'Snoring');
      await pressControl('Louder');
      await pressControl('More');
      await pressControl(/^Play all from here/);
      await takeScreenshot('detail-audio-play-all');
      await setState({ freeSpaceBytes: 50_000_000 });
      await pressControl('Next recording');
      await takeScreenshot('detail-louder-no-space');
      await pressControl('OK');
      await pressControl('More');
      await pressControl('Stay on this recording');
      await page.evaluate(async () => {
        for (const name of await window.preview.files.listFileNames('recordings')) {
          await window.preview.corruptFile(`recordings/${name}`);
        }
      });
      await pressControl('Next recording');
      await waitForText('can’t be played');
      await takeScreenshot('detail-audio-unplayable');
      await setState({ storageFault: 'failingWrites' });
      await fillField('Note', 'On my back again');
      await waitForText('Not saved');
      await takeScreenshot('detail-note-failed');
    },
  },
  {
    name: 'detail-listening',
    setup: { sampleLibrary: 'lite', settings: { mode: 'audio' } },
    async runSteps({ pressControl, waitForText, takeScreenshot }) {
      await pressControl('Arm');
      await waitForText(/^Armed/);
      await pressControl('Library');
      await pressControl(DOGS_ROW);
      await takeScreenshot('detail-listening');
      await pressControl('Play');
      await takeScreenshot('detail-listening-paused');
    },
  },
  {
    name: 'detail-photo',
    setup: TWO_WEEK_SETUP,
    async runSteps(driver) {
      await openSearchResult(driver, 'gate');
      await driver.takeScreenshot('detail-photo');
      await driver.page.getByRole('img', { name: 'Photo' }).dblclick({ delay: 30 });
      await driver.takeScreenshot('detail-photo-zoomed');
    },
  },
];
