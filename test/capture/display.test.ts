import { launchArmedApp, launchIdleApp, LEAD_IN_MS, type CaptureDriver } from '../harness/captureDriver';

const DIM_DELAY_MS = 30_000;

function getDisplay({ phone }: CaptureDriver) {
  return phone.device.outputs.getState();
}

async function launchDimmedApp() {
  const app = await launchArmedApp();
  await app.phone.advanceBy(DIM_DELAY_MS);
  return app;
}

test.each([
  [DIM_DELAY_MS - 1, false],
  [DIM_DELAY_MS, true],
])('after %i ms armed, the screen is dimmed: %s', async (elapsedMs, expected) => {
  const app = await launchArmedApp();

  await app.phone.advanceBy(elapsedMs - LEAD_IN_MS);

  expect(getDisplay(app).isDimmed).toBe(expected);
});

test('the screen stays dimmed through a recording', async () => {
  const app = await launchDimmedApp();

  await app.captureSound();

  expect(getDisplay(app).isDimmed).toBe(true);
});

test('a touch restores the brightness for another 30 s', async () => {
  const app = await launchDimmedApp();

  app.screenDimmer.wakeScreen();
  await app.phone.advanceBy(DIM_DELAY_MS - 1);
  expect(getDisplay(app).isDimmed).toBe(false);

  await app.phone.advanceBy(1);
  expect(getDisplay(app).isDimmed).toBe(true);
});

test('the setting turns dimming off', async () => {
  const app = await launchArmedApp({ settings: { dimScreen: false } });

  await app.phone.advanceBy(DIM_DELAY_MS);

  expect(getDisplay(app)).toMatchObject({ isDimmed: false, isKeptAwake: true });
});

test('a manual recording keeps the screen awake and bright', async () => {
  const app = await launchIdleApp({ settings: { lengthMode: 'continuous' } });

  await app.requestStart('record');
  await app.phone.advanceBy(DIM_DELAY_MS);

  expect(getDisplay(app)).toMatchObject({ isDimmed: false, isKeptAwake: true });
});

test.each<[string, (app: CaptureDriver) => void]>([
  ['Disarm', (app) => app.capture.disarmTrigger()],
  ['leaving Capture', (app) => app.capture.setFocusedScreen(null)],
  ['backgrounding', (app) => app.phone.setVisibility('background')],
])('%s restores the brightness and releases keep-awake at once', async (_name, endSession) => {
  const app = await launchDimmedApp();

  endSession(app);

  expect(getDisplay(app)).toMatchObject({ isDimmed: false, isKeptAwake: false });
});
