import { TWO_WEEK_SETUP, type Flow } from './driver';

const CONTACT_SERVER_URL = '/contact-server';
const SHEET_ROWS = {
  countdown: /^Countdown, /,
  cooldown: /^Wait before re-arming/,
  'before-the-sound': /^Before the sound/,
  camera: /^Default camera/,
  quality: /^Video quality/,
  'start-delay': /^Start delay/,
  'stop-time': /^Stop time/,
  appearance: /^Appearance/,
};

export const SETTINGS_FLOWS: Flow[] = [
  {
    name: 'settings',
    isMain: true,
    setup: { sampleLibrary: 'lite' },
    async runSteps({ page, pressControl, takeScreenshot }) {
      await pressControl('Settings');
      await takeScreenshot('settings');
      await pressControl(/^Length/);
      await takeScreenshot('settings-length-sheet');
      await pressControl('Until quiet');
      await takeScreenshot('settings-until-quiet-sheet');
      await pressControl('Done');
      await page.getByText('Start delay').scrollIntoViewIfNeeded();
      await takeScreenshot('settings-camera');
      await page.getByText(/^Sound Trigger \d/).scrollIntoViewIfNeeded();
      await takeScreenshot('settings-end');
      await pressControl(/^Edition/);
      await takeScreenshot('upgrade');
    },
  },
  {
    name: 'settings-sheets',
    setup: { settings: { hasStopTime: true, stopMinuteOfDay: 7 * 60 } },
    async runSteps({ pressControl, setState, takeScreenshot }) {
      await pressControl('Settings');
      for (const [name, row] of Object.entries(SHEET_ROWS)) {
        await pressControl(row);
        await takeScreenshot(`settings-${name}-sheet`);
        await pressControl('Done');
      }
      await pressControl('Privacy');
      await takeScreenshot('privacy');
      await pressControl(/back$/);
      await pressControl(/^Tags/);
      await takeScreenshot('tags-empty');
      await pressControl(/back$/);
      await setState({ storageFault: 'failingWrites' });
      await pressControl('Flash signal');
      await takeScreenshot('settings-save-failed');
    },
  },
  {
    name: 'tags',
    setup: TWO_WEEK_SETUP,
    async runSteps({ pressControl, fillField, takeScreenshot }) {
      await pressControl('Settings');
      await pressControl(/^Tags/);
      await takeScreenshot('tags');
      await pressControl('New tag');
      await fillField('Name', ' GARDEN ');
      await takeScreenshot('tags-duplicate-name');
      await pressControl('Cancel');
      await pressControl(/^Garden/);
      await takeScreenshot('tags-edit-sheet');
      await pressControl('Delete tag');
      await takeScreenshot('tags-delete-dialog');
    },
  },
  {
    name: 'contact',
    setup: { state: { contactServerUrl: CONTACT_SERVER_URL } },
    async runSteps({ page, pressControl, fillField, waitForText, takeScreenshot }) {
      const requestPattern = `**${CONTACT_SERVER_URL}/**`;
      for (const name of ['Settings', 'Contact developer']) await pressControl(name);
      await takeScreenshot('contact');
      await fillField('Your email', 'not an address');
      await pressControl('Send');
      await takeScreenshot('contact-invalid');
      await fillField('Your email', '');
      await fillField('Message', 'Could the diary cover a whole month?');
      await page.route(requestPattern, async (route) => {
        await takeScreenshot('contact-sending');
        await route.abort();
      });
      await pressControl('Send');
      await waitForText('We can’t tell if it was sent');
      await takeScreenshot('contact-unconfirmed');
      await page.route(requestPattern, (route) =>
        route.fulfill({ contentType: 'text/html', body: 'Sign in to Wi-Fi' }),
      );
      await pressControl('Send');
      await waitForText('Not sent');
      await takeScreenshot('contact-failed');
      await page.route(requestPattern, (route) => route.fulfill({ json: { status: 'sent' } }));
      await pressControl('Send');
      await waitForText('Message sent');
      await takeScreenshot('contact-sent');
    },
  },
  {
    name: 'unexpected-error',
    setup: { sampleLibrary: 'lite' },
    async runSteps({ page, pressControl, waitForText, takeScreenshot }) {
      await page.evaluate(() => Object.assign(window.preview.files, { getUri: undefined }));
      await pressControl(/^(Library|Try again)$/);
      await waitForText('Something went wrong');
      await takeScreenshot('error-unexpected');
    },
  },
];
