import { TWO_WEEK_SETUP, type Driver, type Flow } from './driver';

async function openDiary({ pressControls }: Driver): Promise<void> {
  await pressControls('Settings', 'Noise diary');
}

async function openArchive({ pressControls }: Driver): Promise<void> {
  await pressControls('Diary and clips', 'Choose clips');
}

export const DIARY_FLOWS: Flow[] = [
  {
    name: 'diary',
    isMain: true,
    setup: TWO_WEEK_SETUP,
    async runSteps(driver) {
      const { fillField, pressControls, takeScreenshot } = driver;
      await openDiary(driver);
      await takeScreenshot('diary');
      await pressControls('Barking');
      await takeScreenshot('diary-one-type');
      await pressControls(/^Names and addresses/);
      await fillField('Your name', 'Example Tenant');
      await fillField('Your address', 'Flat 2, 14 Test Lane\nOxford OX4 1AB');
      await takeScreenshot('diary-details');
      await pressControls('Done');
      await takeScreenshot('diary-options');
      await openArchive(driver);
      await takeScreenshot('diary-clips');
    },
  },
  {
    name: 'diary-archive-states',
    setup: TWO_WEEK_SETUP,
    async runSteps(driver) {
      const { damageFiles, pressControls, setState, takeScreenshot, waitForText } = driver;
      await pressControls('Library', 'Sessions', / night, /, 'Share noise diary');
      await takeScreenshot('diary-session');
      await setState({ storageFault: 'stalledFiles' });
      await pressControls('CSV', 'Share CSV');
      await takeScreenshot('diary-csv-progress', 'Making the diary…');
      await setState({ storageFault: 'none' });
      await waitForText('Share CSV');
      await openArchive(driver);
      await pressControls('All clips', 'With picture');
      await takeScreenshot('diary-clips-with-picture');
      await setState({ freeSpaceBytes: 10e6 });
      await pressControls('Share ZIP');
      await takeScreenshot('diary-clips-no-space');
      await pressControls('OK');
      await setState({ freeSpaceBytes: 16e9, storageFault: 'stalledFiles' });
      await pressControls('Share ZIP');
      await takeScreenshot('diary-clips-progress');
      await pressControls('Cancel');
      await setState({ storageFault: 'failingWrites' });
      await pressControls('Share ZIP');
      await takeScreenshot('diary-clips-failed');
      await setState({ storageFault: 'none' });
      await damageFiles('delete', 'recordings');
      await pressControls('Try again');
      await takeScreenshot('diary-clips-unreadable', /couldn’t be read/);
    },
  },
  {
    name: 'diary-listening',
    setup: { ...TWO_WEEK_SETUP, settings: { mode: 'audio' } },
    async runSteps(driver) {
      await driver.pressControls('Arm');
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
