import { convertDbToLevel } from '../../src/core/audio/level';
import { HOUR_MS } from '../../src/core/time/units';
import { findSoundInRecordings, launchDriver, relaunchApp } from '../harness/captureDriver';
import { createTestPhone } from '../harness/testPhone';

const KNOCK_LEVEL = Math.round(convertDbToLevel(-35));

/** A fresh install whose meter has measured a background of -60 dBFS for 10 s. */
async function launchFreshInstall() {
  const phone = createTestPhone();
  phone.acousticScene.setBackgroundLevel(0);
  const app = await launchDriver(phone);
  await phone.advanceBy(10_000);
  return app;
}

async function recordKnock() {
  const app = await launchFreshInstall();
  await app.armTrigger();
  await app.captureSound(KNOCK_LEVEL);
  await app.disarmTrigger();
  return app;
}

test('a fresh install records a knock at -35 dBFS, 25 dB above the background', async () => {
  const app = await recordKnock();

  expect((await findSoundInRecordings(app, KNOCK_LEVEL)).map(({ length }) => length)).toEqual([3]);
});

test("the knock's row has its peak above the background and a fingerprint", async () => {
  const app = await recordKnock();

  expect(app.getRecordings()).toMatchObject([
    {
      sensitivityAtCapture: 'medium',
      peakAboveBackgroundDb: expect.closeTo(25, -0.8),
      fingerprint: expect.any(String),
    },
  ]);
});

test('a knock that is recovered after a process kill has a fingerprint', async () => {
  const { phone, armTrigger } = await launchFreshInstall();
  await armTrigger();
  await phone.makeSound(KNOCK_LEVEL);
  await phone.advanceBy(2000);

  const app = await relaunchApp(phone);

  expect(app.getRecordings()).toMatchObject([{ fingerprint: expect.any(String) }]);
});

test.each([
  ['keeps the background model', 10_000, 'armed'],
  ['learns the background again before it shows Armed', HOUR_MS, 'preparing'],
])('arming %s after %i ms on another screen', async (_name, absenceMs, expectedPhase) => {
  const app = await launchFreshInstall();
  app.capture.setFocusedScreen(null);
  await app.phone.advanceBy(absenceMs);

  app.capture.setFocusedScreen('capture');
  await app.requestStart('arm');
  await app.phone.advanceBy(700);

  expect(app.getPhase()).toBe(expectedPhase);
});

test("Calibrate's unsaved trigger does not affect a running Sound session", async () => {
  const app = await launchFreshInstall();
  await app.settings.updateSettings({ mode: 'audio' });
  await app.armTrigger();

  app.capture.previewTrigger({ mode: 'level', threshold: 100 });
  await app.phone.makeSound(KNOCK_LEVEL);

  expect(app.getPhase()).toBe('recording');
});
