import { createPermissions, TWO_WEEK_SETUP, type Flow } from './driver';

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
    async runSteps({ page, pressControls, takeScreenshot }) {
      await pressControls('Settings');
      await takeScreenshot('settings');
      await pressControls(/^Length/);
      await takeScreenshot('settings-length-sheet');
      await pressControls('Until quiet');
      await takeScreenshot('settings-until-quiet-sheet');
      await pressControls('Done');
      await page.getByText('Start delay').scrollIntoViewIfNeeded();
      await takeScreenshot('settings-camera');
      await page.getByText(/^Sound Trigger \d/).scrollIntoViewIfNeeded();
      await takeScreenshot('settings-end');
      await pressControls(/^Edition/);
      await takeScreenshot('upgrade');
    },
  },
  {
    name: 'settings-sheets',
    setup: { settings: { hasStopTime: true, stopMinuteOfDay: 7 * 60 } },
    async runSteps({ pressControls, setState, takeScreenshot }) {
      await pressControls('Settings');
      for (const [name, row] of Object.entries(SHEET_ROWS)) {
        await pressControls(row);
        await takeScreenshot(`settings-${name}-sheet`);
        await pressControls('Done');
      }
      await pressControls('Privacy');
      await takeScreenshot('privacy');
      await pressControls(/back$/, /^Tags/);
      await takeScreenshot('tags-empty');
      await pressControls(/back$/);
      await setState({ storageFault: 'failingWrites' });
      await pressControls('Flash signal');
      await takeScreenshot('settings-save-failed');
    },
  },
  {
    name: 'tags',
    setup: TWO_WEEK_SETUP,
    async runSteps({ pressControls, fillField, takeScreenshot }) {
      await pressControls('Settings', /^Tags/);
      await takeScreenshot('tags');
      await pressControls('New tag');
      await fillField('Name', ' GARDEN ');
      await takeScreenshot('tags-duplicate-name');
      await pressControls('Cancel', /^Garden/);
      await takeScreenshot('tags-edit-sheet');
      await pressControls('Delete tag');
      await takeScreenshot('tags-delete-dialog');
    },
  },
  {
    name: 'contact',
    setup: { state: { contactServerUrl: CONTACT_SERVER_URL } },
    async runSteps({ page, pressControls, fillField, takeScreenshot }) {
      const requestPattern = `**${CONTACT_SERVER_URL}/**`;
      await pressControls('Settings', 'Contact developer');
      await takeScreenshot('contact');
      await fillField('Your email', 'not an address');
      await pressControls('Send');
      await takeScreenshot('contact-invalid');
      await fillField('Your email', '');
      await fillField('Message', 'Could the diary cover a whole month?');
      await page.route(requestPattern, async (route) => {
        await takeScreenshot('contact-sending');
        await route.abort();
      });
      await pressControls('Send');
      await takeScreenshot('contact-unconfirmed', 'We can’t tell if it was sent');
      await page.route(requestPattern, (route) =>
        route.fulfill({ contentType: 'text/html', body: 'Sign in to Wi-Fi' }),
      );
      await pressControls('Send');
      await takeScreenshot('contact-failed', 'Not sent');
      for (const [status, expectedText] of [
        [429, 'a lot of messages'],
        [400, 'could not pass it on'],
      ] as const) {
        await page.route(requestPattern, (route) => route.fulfill({ status, json: {} }));
        await pressControls('Send');
        await takeScreenshot(`contact-status-${status}`, expectedText);
      }
      await page.route(requestPattern, (route) => route.fulfill({ json: { status: 'sent' } }));
      await pressControls('Send');
      await takeScreenshot('contact-sent', 'Message sent');
    },
  },
  {
    name: 'unexpected-error',
    setup: { sampleLibrary: 'lite' },
    async runSteps({ page, pressControls, takeScreenshot }) {
      await page.evaluate(() => Object.assign(window.preview.files, { getUri: undefined }));
      await pressControls(/^(Library|Try again)$/);
      await takeScreenshot('error-unexpected', 'Something went wrong');
    },
  },
  {
    name: 'settings-empty',
    setup: {
      state: { edition: 'full', permissions: createPermissions({ location: 'denied', notifications: 'denied' }) },
      settings: { mode: 'audio' },
    },
    async runSteps({ page, pressControls, takeScreenshot }) {
      await pressControls('Settings');
      await page.getByText('Location access is off').scrollIntoViewIfNeeded();
      await takeScreenshot('settings-location-denied');
      await page.getByText('Notifications are off').scrollIntoViewIfNeeded();
      await takeScreenshot('settings-notifications-denied');
      await pressControls(/^Space used/);
      await takeScreenshot('space-empty');
      await pressControls(/back$/, 'Export and import');
      await takeScreenshot('backup-empty');
      await pressControls(/back$/, 'Contact developer');
      await takeScreenshot('contact-without-server');
    },
  },
];
