import { getDurationMs } from '../../src/core/sessions/period';
import { createSessionReport } from '../../src/core/sessions/sessionReport';
import type { Settings } from '../../src/core/settings/settings';
import { HOUR_MS, MINUTE_MS } from '../../src/core/time/units';
import { launchArmedApp, launchRecordingApp, relaunchApp, type CaptureDriver } from '../harness/captureDriver';
import { SETTLE_MS } from '../harness/testPhone';

/** Armed at 22:00. */
function launchSoundSession(settings: Partial<Settings> = {}) {
  return launchArmedApp({ settings: { mode: 'audio', ...settings } });
}

/** An interruption in which only the wall clock advances. */
async function sleepDuringGap({ phone }: CaptureDriver, durationMs: number) {
  phone.microphone.beginInterruption();
  phone.clock.sleepFor(durationMs);
  phone.microphone.endInterruption();
  await phone.advanceBy(3 * SETTLE_MS);
}

test.each([3, -10])('after the clock is set by %i minutes, each clip is in its own incident', async (minutes) => {
  const app = await launchSoundSession();
  await app.captureSound(70);
  app.phone.clock.setEpochMs(app.phone.clock.getEpochMs() + minutes * MINUTE_MS);
  await app.phone.advanceBy(5 * MINUTE_MS);

  await app.captureSound(90);
  await app.disarmTrigger();

  const sessions = app.getSessions();
  expect(createSessionReport(sessions[0]!, { sessions, recordings: app.getRecordings(), tags: [] })).toMatchObject({
    session: { gaps: [] },
    incidents: [
      { peak: { level: 70 }, recordings: [{ peakLevel: 70, sessionOffsetMs: 3100 }] },
      { peak: { level: 90 }, recordings: [{ peakLevel: 90, sessionOffsetMs: 309_400 }] },
    ],
  });
});

test("setting the clock during the recorder's restart after a video logs no gap", async () => {
  const app = await launchRecordingApp();
  app.capture.stopCapture();

  app.phone.clock.setEpochMs(app.phone.clock.getEpochMs() + 3 * MINUTE_MS);
  await app.phone.advanceBy(SETTLE_MS);
  await app.disarmTrigger();

  expect(app.getSessions()[0]!.gaps).toEqual([]);
});

test('setting the clock between a buffer and a write of the session logs no gap', async () => {
  const app = await launchSoundSession();

  app.phone.clock.setEpochMs(app.phone.clock.getEpochMs() + 3 * MINUTE_MS);
  await app.disarmTrigger();

  expect(app.getSessions()[0]!.gaps).toEqual([]);
});

test('a gap in which the phone slept is measured by the wall clock', async () => {
  const app = await launchSoundSession();

  await sleepDuringGap(app, 2 * HOUR_MS);
  await app.disarmTrigger();

  expect(app.getSessions()[0]!.gaps.map(getDurationMs)).toEqual([2 * HOUR_MS]);
});

test("a recording after a sleep has the wall clock's time and its session's night", async () => {
  const app = await launchSoundSession();
  await app.captureSound();
  await sleepDuringGap(app, 9 * HOUR_MS);

  await app.captureSound();

  const [second, first] = app.getRecordings();
  expect(second).toMatchObject({ createdAt: '2027-01-09T07:00:13.500Z', nightIndex: first!.nightIndex });
});

test('a session that slept through its stop time ends at that time, and records nothing after it', async () => {
  const app = await launchSoundSession({ hasStopTime: true, stopMinuteOfDay: 23 * 60 });
  app.phone.acousticScene.startSound(80, MINUTE_MS);

  await sleepDuringGap(app, 2 * HOUR_MS);

  expect(app.getSessions()).toMatchObject([{ stopReason: 'stopTime', endMs: Date.parse('2027-01-08T23:00:00Z') }]);
  expect(app.getRecordings()).toEqual([]);
});

test('a flush writes every history chunk that changed since the previous one', async () => {
  const app = await launchSoundSession();
  await app.phone.makeSound(55);
  await sleepDuringGap(app, HOUR_MS);
  await app.phone.makeSound(45);
  await app.phone.advanceBy(30_000);

  const { sessions, getSessions } = await relaunchApp(app.phone);

  const history = await sessions.loadHistory(getSessions()[0]!.id);
  expect([history.indexOf(55), history.indexOf(45)]).toEqual([3, 3606]);
});

describe('at noon', () => {
  test('a session of under 12 hours goes on', async () => {
    const app = await launchArmedApp({ startEpochMs: Date.parse('2027-01-08T11:59:50Z') });

    await app.phone.advanceBy(15_000);
    await app.disarmTrigger();

    expect(app.getSessions()).toHaveLength(1);
  });

  test('a longer session continues as a new one, which gets the later recordings', async () => {
    const noonMs = Date.parse('2027-01-09T12:00:00Z');
    const app = await launchSoundSession();
    await sleepDuringGap(app, 14 * HOUR_MS - 15_000);

    await app.phone.advanceBy(15_000);
    await app.captureSound();
    await app.disarmTrigger();

    expect(app.getSessions()).toMatchObject([
      { id: app.getRecordings()[0]!.sessionId, startMs: noonMs, gaps: [], stopReason: 'user' },
      { endMs: noonMs, stopReason: 'continued' },
    ]);
  });
});
