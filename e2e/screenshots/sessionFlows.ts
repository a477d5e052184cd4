import { TWO_WEEK_SETUP, type Driver, type Flow } from './driver';

const BACK_BUTTON = /back$/;

async function openSessions({ pressControls }: Driver): Promise<void> {
  await pressControls('Library', 'Sessions');
}

async function scrollToText({ page }: Driver, text: string): Promise<void> {
  await page.getByText(text, { exact: true }).filter({ visible: true }).first().scrollIntoViewIfNeeded();
}

export const SESSION_FLOWS: Flow[] = [
  {
    name: 'sessions',
    isMain: true,
    setup: TWO_WEEK_SETUP,
    async runSteps(driver) {
      const { pressControls, takeScreenshot } = driver;
      await openSessions(driver);
      await takeScreenshot('sessions');
      await pressControls(/ night, /);
      await takeScreenshot('session-report');
      await scrollToText(driver, 'Not in totals or the diary');
      await takeScreenshot('session-report-incidents');
      await pressControls(/· Barking, /);
      await takeScreenshot('incident');
      await pressControls('Bedroom');
      await scrollToText(driver, 'Other effect');
      await takeScreenshot('incident-fields');
    },
  },
  {
    name: 'session-playback',
    setup: TWO_WEEK_SETUP,
    async runSteps(driver) {
      const { pressControls, takeScreenshot } = driver;
      await openSessions(driver);
      await pressControls(/ night, /, 'Play the loudest moments');
      await takeScreenshot('detail-loudest-moments', 'Loudest moments · 2 of');
      await pressControls('Back', /^Loudest/);
      await takeScreenshot('detail-at-peak');
    },
  },
  {
    name: 'session-states',
    setup: { ...TWO_WEEK_SETUP, settings: { triggerMode: 'level' } },
    async runSteps(driver) {
      const { pressControls, takeScreenshot } = driver;
      await openSessions(driver);
      await pressControls(/Quiet$/);
      await takeScreenshot('session-quiet');
      await pressControls('Share noise diary');
      await takeScreenshot('diary-quiet');
      await pressControls(BACK_BUTTON, 'Use Automatic', 'Delete session');
      await takeScreenshot('session-delete-dialog');
      await pressControls('Cancel', BACK_BUTTON, /Stopped early$/);
      await takeScreenshot('session-stopped-early');
      await pressControls(BACK_BUTTON, /Window open$/);
      await takeScreenshot('session-with-gaps');
      await scrollToText(driver, 'Delete session');
      await takeScreenshot('session-details');
      await pressControls(BACK_BUTTON, 'Earlier week');
      await takeScreenshot('sessions-earlier-week');
      await pressControls(/ daytime, /);
      await takeScreenshot('session-daytime');
      await pressControls(BACK_BUTTON, /, about /);
      await takeScreenshot('session-estimated');
      await pressControls(BACK_BUTTON, /^\w+ \d+, [23] h/);
      await takeScreenshot('sessions-of-one-date');
    },
  },
  {
    name: 'incident-states',
    setup: TWO_WEEK_SETUP,
    async runSteps(driver) {
      const { page, fillField, pressControls, setState, takeScreenshot } = driver;
      await openSessions(driver);
      await pressControls(/Window open$/, /^5:41/, 'Leave out');
      await takeScreenshot('incident-left-out');
      await pressControls(BACK_BUTTON, 'Add');
      await takeScreenshot('incident-from-steady-sound');
      await pressControls('Other effect');
      await fillField('How it affected you', 'Had to close the window');
      await takeScreenshot('incident-effect-sheet');
      await pressControls('Save');
      await page.getByRole('dialog').first().waitFor({ state: 'detached' });
      await pressControls(BACK_BUTTON, 'Add an incident');
      await takeScreenshot('incident-add-sheet');
      await pressControls('Add');
      await takeScreenshot('incident-by-hand');
      await pressControls(BACK_BUTTON);
      await driver.waitForText('Steady sounds');
      await scrollToText(driver, 'of noise');
      await takeScreenshot('session-with-added-incidents');
      await setState({ storageFault: 'unreadableIndex' });
      await pressControls(/· Barking, /);
      await takeScreenshot('incident-chart-failed', 'could not be loaded');
    },
  },
  {
    name: 'session-running',
    setup: { settings: { mode: 'audio', lengthSec: 5 } },
    async runSteps(driver) {
      const { makeSound, pressControls, takeScreenshot, waitForText } = driver;
      await pressControls('Arm');
      await waitForText(/^Armed/);
      await openSessions(driver);
      await takeScreenshot('sessions-starting', 'A session is starting');
      await makeSound(70);
      await takeScreenshot('sessions-running', / of noise/);
      await pressControls(/Listening now$/);
      await takeScreenshot('session-running');
    },
  },
  {
    name: 'sessions-empty',
    setup: {},
    async runSteps(driver) {
      const { page, pressControls, takeScreenshot } = driver;
      await openSessions(driver);
      await takeScreenshot('sessions-empty');
      await pressControls('Add an incident by hand');
      const dateField = page.getByLabel('Date', { exact: true });
      const initialDateText = await dateField.inputValue();
      await dateField.fill('2099-01-01');
      await takeScreenshot('incident-add-error');
      await dateField.fill(initialDateText);
      await pressControls('Add');
      await takeScreenshot('incident-without-session');
      await pressControls('Delete incident');
      await takeScreenshot('incident-delete-dialog');
      await pressControls('Cancel', BACK_BUTTON);
      await takeScreenshot('sessions-by-hand');
      await pressControls(/Added by you$/);
      await takeScreenshot('session-by-hand');
    },
  },
];
