import { TWO_WEEK_SETUP, type Driver, type Flow } from './driver';

async function openDiary({ pressControl }: Driver): Promise<void> {
  await pressControl('Settings');
  await pressControl('Noise diary');
}

async function openArchive({ pressControl }: Driver): Promise<void> {
  await pressControl('Diary and clips');
  await pressControl('Choose clips');
}

export const DIARY_FLOWS: Flow[] = [
  {
    name: 'diary',
    isMain: true,
    setup: TWO_WEEK_SETUP,
    async runSteps(driver) {
      const { fillField, pressControl, takeScreenshot } = driver;
      await openDiary(driver);
      await takeScreenshot('diary');
      await pressControl('Barking');
      await takeScreenshot('diary-one-type');
      await pressControl(/^Names and addresses/);
      await fillField('Your name', 'Example Tenant');
      await fillField('Your address', 'Flat 2, 14 Test Lane\nOxford OX4 1AB');
      await takeScreenshot('diary-details');
      await pressControl('Done');
      await takeScreenshot('diary-options');
      await openArchive(driver);
      await takeScreenshot('diary-clips');
    },
  },
  {
    name: 'diary-archive-states',
    setup: TWO_WEEK_SETUP,
    async runSteps(driver) {
      const { page, pressControl, setState, takeScreenshot, waitForText } = driver;
      await pressControl('Library');
      await pressControl('Sessions');
      await pressControl(/ night, /);
      await pressControl('Share noise diary');
      await takeScreenshot('diary-session');
      await openArchive(driver);
      await pressControl('All clips');
      await pressControl('With picture');
      await takeScreenshot('diary-clips-with-picture');
      await setState({ freeSpaceBytes: 10e6 });
      await pressControl('Share ZIP');
      await takeScreenshot('diary-clips-no-space');
      await pressControl('OK');
      await setState({ freeSpaceBytes: 16e9, storageFault: 'stalledFiles' });
      await pressControl('Share ZIP');
      await takeScreenshot('diary-clips-progress');
      await pressControl('Cancel');
      await setState({ storageFault: 'failingWrites' });
      await pressControl('Share ZIP');
      await takeScreenshot('diary-clips-failed');
      await setState({ storageFault: 'none' });
      await page.evaluate(async () => {
        const { files } = window.preview;
        for (const fileName of await files.listFileNames('recordings'))
          await files.deleteFile(`recordings/${fileName}`);
      });
      await pressControl('Try again');
      await waitForText(/couldn’t be read/);
      await takeScreenshot('diary-clips-unreadable');
    },
  },
  {
    name: 'diary-listening',
    setup: { ...TWO_WEEK_SETUP, settings: { mode: 'audio' } },
    async runSteps(driver) {
      await driver.pressControl('Arm');
      await driver.waitForText(/^Armed/);
      await openDiary(driver);
      await openArchive(driver);
      await driver.takeScreenshot('diary-clips-listening');
    },
  },
  {
    name: 'diary-lite',
    setup: { sampleLibrary: 'fortnight' },
    async runSteps(driver) {
      const { page, takeScreenshot } = driver;
      await openDiary(driver);
      await page.getByText('In this diary').scrollIntoViewIfNeeded();
      await takeScreenshot('diary-lite');
      await page.getByLabel('To', { exact: true }).fill('2020-01-01');
      await takeScreenshot('diary-no-dates');
    },
  },
];
