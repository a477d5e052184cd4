import type { Driver, Flow } from './driver';

/** Repeats a click until one lies within a single buffer, which is too brief for the level trigger. */
async function makeBriefSound({ page }: Driver): Promise<void> {
  const hint = page.getByText('too brief').filter({ visible: true });
  for (let attemptCount = 0; attemptCount < 5 && (await hint.count()) === 0; attemptCount++) {
    await page.evaluate(() => window.preview.makeSound({ level: 75, durationMs: 20 }));
    await page.waitForTimeout(730);
  }
}

export const CALIBRATE_FLOWS: Flow[] = [
  {
    name: 'calibrate',
    isMain: true,
    setup: {},
    async runSteps(driver) {
      const { page, pressControls, makeSound, setState, takeScreenshot } = driver;
      await pressControls(/^Calibrate/);
      await page.waitForTimeout(3500);
      await makeSound(62);
      await takeScreenshot('calibrate-automatic');
      await pressControls('Fixed level');
      await takeScreenshot('calibrate-fixed');
      await makeBriefSound(driver);
      await takeScreenshot('calibrate-too-brief');
      await pressControls('Suggest');
      await setState({ backgroundLevel: 55 });
      await takeScreenshot('calibrate-under-background', 'without end');
      await pressControls(/back$/);
      await takeScreenshot('calibrate-discard-dialog');
    },
  },
  {
    name: 'fixed-level',
    setup: { settings: { triggerMode: 'level', dimScreen: false } },
    async runSteps(driver) {
      const { pressControls, waitForText, takeScreenshot } = driver;
      await pressControls('Arm');
      await waitForText(/^Armed/);
      await makeBriefSound(driver);
      await takeScreenshot('capture-too-brief');
      await waitForText(/^Armed · 0:[2-5][1-9]/);
      await pressControls('Disarm');
      await takeScreenshot('capture-nothing-caught');
      await pressControls('Report');
      await takeScreenshot('session-short-and-quiet', /^Quiet for/);
      await pressControls(/back$/, 'Library', 'Sessions');
      await takeScreenshot('sessions-short-and-quiet');
    },
  },
  {
    name: 'calibrate-background',
    setup: { state: { backgroundLevel: -10 }, settings: { triggerMode: 'level' } },
    async runSteps({ page, pressControls, setState, takeScreenshot }) {
      await pressControls(/^Calibrate/);
      await takeScreenshot('calibrate-too-quiet', 'too quiet');
      await setState({ backgroundLevel: 15 });
      await page.evaluate(() => window.preview.makeSound({ name: 'bass', level: 40, durationMs: 30_000 }));
      await takeScreenshot('calibrate-uneven', 'too uneven');
    },
  },
];
