import { getDurationMs } from '../../src/core/sessions/period';
import type { Settings } from '../../src/core/settings/settings';
import { HOUR_MS, MINUTE_MS } from '../../src/core/time/units';
import { launchArmedApp, LEAD_IN_MS, type CaptureDriver } from '../harness/captureDriver';
import { SETTLE_MS } from '../harness/testPhone';

const STALL_DURATION_MS = 2 * HOUR_MS;

/** Armed at 22:00 on a locked Android phone. After `listeningMs` no buffer arrives, so no timer fires, and it sleeps. */
async function launchStalledApp(settings: Partial<Settings> = {}, listeningMs = LEAD_IN_MS) {
  const app = await launchArmedApp({ platform: 'android', settings: { mode: 'audio', ...settings } });
  app.phone.setVisibility('background');
  await app.phone.advanceBy(listeningMs - LEAD_IN_MS);
  app.phone.microphone.stallInput('noBuffers');
  await app.phone.advanceBy(MINUTE_MS);
  app.phone.clock.sleepFor(STALL_DURATION_MS - MINUTE_MS);
  return app;
}

async function listGaps(app: CaptureDriver) {
  await app.disarmTrigger();
  return app.getSessions()[0]!.gaps.map((gap) => [gap.reason, Math.round(getDurationMs(gap) / MINUTE_MS)]);
}

test('the return to the app restarts the recorder at once', async () => {
  const { phone } = await launchStalledApp();

  phone.setVisibility('foreground');
  await phone.advanceBy(300);

  expect(phone.microphone.isListening()).toBe(true);
});

test("the notification's Pause and Resume restart the recorder", async () => {
  const app = await launchStalledApp();

  app.phone.microphone.pressNotificationButton('pause');
  app.phone.microphone.pressNotificationButton('resume');
  await app.phone.advanceBy(SETTLE_MS);

  expect(app.getPhase()).toBe('armed');
});

test.each<[string, (app: CaptureDriver) => void]>([
  ['the return to the app', ({ phone }) => phone.setVisibility('foreground')],
  ['a change of the input device', ({ phone }) => phone.microphone.changeInputDevice()],
  ["the notification's Stop", ({ phone }) => phone.microphone.pressNotificationButton('stop')],
])('after %s, the session has the whole stall as a gap', async (_name, endStall) => {
  const app = await launchStalledApp();

  endStall(app);
  await app.phone.advanceBy(SETTLE_MS);

  expect(await listGaps(app)).toEqual([['noBuffers', 120]]);
});

test("a stall before the notification's Pause is not logged as the user's pause", async () => {
  const app = await launchStalledApp();

  app.phone.microphone.pressNotificationButton('pause');
  await app.phone.advanceBy(MINUTE_MS);

  expect(await listGaps(app)).toEqual([
    ['noBuffers', 120],
    ['userPause', 1],
  ]);
});

test.each<[string, (app: CaptureDriver) => void]>([
  ['the return to the app', ({ phone }) => phone.setVisibility('foreground')],
  ["the notification's Stop", ({ phone }) => phone.microphone.pressNotificationButton('stop')],
  [
    "the notification's Pause and the return",
    ({ phone }) => {
      phone.microphone.pressNotificationButton('pause');
      phone.setVisibility('foreground');
    },
  ],
])('after %s, a session and its gap end at a stop time within the stall', async (_name, endStall) => {
  const endMs = Date.parse('2027-01-08T23:00:00Z');
  // The session's flush is then the first overdue timer.
  const app = await launchStalledApp({ hasStopTime: true, stopMinuteOfDay: 23 * 60 }, 29_900);

  endStall(app);
  await app.phone.advanceBy(SETTLE_MS);

  expect(app.getSessions()).toMatchObject([{ stopReason: 'stopTime', endMs, gaps: [{ reason: 'noBuffers', endMs }] }]);
});
