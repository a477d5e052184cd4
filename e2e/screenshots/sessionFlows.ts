import { TWO_WEEK_SETUP, type Driver, type Flow } from './driver';

const BACK_BUTTON = /back$/;

async function openSessions({ pressControl }: Driver): Promise<void> {
  await pressControl('Library');
  await pressControl('Sessions');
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
      const { pressControl, takeScreenshot } = driver;
      await openSessions(driver);
      await takeScreenshot('sessions');
      await pressControl(/ night, /);
      await takeScreenshot('session-report');
      await scrollToText(driver, 'Not in totals or the diary');
      await takeScreenshot('session-report-incidents');
      await pressControl(/· Barking, /);
      await takeScreenshot('incident');
      await pressControl('Bedroom');
      await scrollToText(driver, 'Other effect');
      await takeScreenshot('incident-answers');
    },
  },
  {
    name: 'session-playback',
    setup: TWO_WEEK_SETUP,
    async runSteps(driver) {
      const { pressControl, takeScreenshot, waitForText } = driver;
      await openSessions(driver);
      await pressControl(/ night, /);
      await pressControl('Play the loudest moments');
      await waitForText('Loudest moments · 2 of');
      await takeScreenshot('detail-loudest-moments');
      await pressControl('Back');
      await pressControl(/^Loudest/);
      await takeScreenshot('detail-at-peak');
    },
  },
  {
    name: 'session-states',
    setup: { ...TWO_WEEK_SETUP, settings: { triggerMode: 'level' } },
    async runSteps(driver) {
      const { pressControl, takeScreenshot } = driver;
      await openSessions(driver);
      await pressControl(/Quiet$/);
      await takeScreenshot('session-quiet');
      await pressControl('Use Automatic');
      await pressControl('Delete session');
      await takeScreenshot('session-delete-dialog');
      await pressControl('Cancel');
      await pressControl(BACK_BUTTON);
      await pressControl(/Stopped early$/);
      await takeScreenshot('session-stopped-early');
      await pressControl(BACK_BUTTON);
      await pressControl(/Window open$/);
      await takeScreenshot('session-with-gaps');
      await scrollToText(driver, 'Delete session');
      await takeScreenshot('session-details');
      await pressControl(BACK_BUTTON);
      await pressControl('Earlier week');
      await takeScreenshot('sessions-earlier-week');
      await pressControl(/ daytime, /);
      await takeScreenshot('session-daytime');
      await pressControl(BACK_BUTTON);
      await pressControl(/, about /);
      await takeScreenshot('session-estimated');
      await pressControl(BACK_BUTTON);
      await pressControl(/^\w+ \d+, [23] h/);
      await takeScreenshot('sessions-of-one-date');
    },
  },
  {
    name: 'incident-states',
    setup: TWO_WEEK_SETUP,
    async runSteps(driver) {
      const { page, fillField, pressControl, takeScreenshot } = driver;
      await openSessions(driver);
      await pressControl(/Window open$/);
      await pressControl(/^5:41/);
      await pressControl('Leave out');
      await takeScreenshot('incident-left-out');
      await pressControl(BACK_BUTTON);
      await pressControl('Add');
      await takeScreenshot('incident-from-steady-sound');
      await pressControl('Other effect');
      await fillField('How it affected you', 'Had to close the window');
      await takeScreenshot('incident-effect-sheet');
      await pressControl('Save');
      await page.getByRole('dialog').first().waitFor({ state: 'detached' });
      await pressControl(BACK_BUTTON);
      await pressControl('Add an incident');
      await takeScreenshot('incident-add-sheet');
      await pressControl('Add');
      await takeScreenshot('incident-by-hand');
      await pressControl(BACK_BUTTON);
      await scrollToText(driver, 'of noise');
      await takeScreenshot('session-with-added-incidents');
    },
  },
  {
    name: 'session-running',
    setup: { settings: { mode: 'audio', lengthSec: 5 } },
    async runSteps(driver) {
      const { makeSound, pressControl, takeScreenshot, waitForText } = driver;
      await pressControl('Arm');
      await waitForText(/^Armed/);
      await makeSound(70);
      await openSessions(driver);
      await waitForText(/ of noise/);
      await takeScreenshot('sessions-running');
      await pressControl(/Listening now$/);
      await takeScreenshot('session-running');
    },
  },
  {
    name: 'sessions-empty',
    setup: {},
    async runSteps(driver) {
      const { page, pressControl, takeScreenshot } = driver;
      await openSessions(driver);
      await takeScreenshot('sessions-empty');
      await pressControl('Add an incident by hand');
      const dateField = page.getByLabel('Date', { exact: true });
      const initialDateText = await dateField.inputValue();
      await dateField.fill('2099-01-01');
      await takeScreenshot('incident-add-error');
      await dateField.fill(initialDateText);
      await pressControl('Add');
      await takeScreenshot('incident-without-session');
      await pressControl(BACK_BUTTON);
      await takeScreenshot('sessions-by-hand');
      await pressControl(/Added by you$/);
      await takeScreenshot('session-by-hand');
    },
  },
];
