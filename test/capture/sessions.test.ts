import { getDurationMs } from '../../src/core/sessions/period';
import { createSessionReport } from '../../src/core/sessions/sessionReport';
import { hasUnacknowledgedStop } from '../../src/core/sessions/sessionService';
import { HOUR_MS, MINUTE_MS } from '../../src/core/time/units';
import {
  failStorage,
  launchArmedApp,
  launchRecordingApp,
  relaunchApp,
  SAVE_RETRIES_MS,
} from '../harness/captureDriver';

test('a session stores its period, trigger and stop reason', async () => {
  const app = await launchArmedApp({ settings: { threshold: 45 } });
  const endMs = app.phone.clock.getEpochMs();
  await app.disarmTrigger();

  const [session] = (await relaunchApp(app.phone)).getSessions();

  expect(session).toMatchObject({
    startMs: endMs - 2700,
    endMs,
    stopReason: 'user',
    trigger: { mode: 'level', threshold: 45 },
  });
});

test('a session with no trigger knows its loudest sound', async () => {
  const app = await launchArmedApp();

  await app.phone.makeSound(52);
  await app.disarmTrigger();

  expect(app.getSessions()).toMatchObject([{ incidents: [], loudestMoment: { level: 52 }, peakMeterLevel: 52 }]);
});

test('sounds during a recording and a cooldown count towards the incident', async () => {
  const app = await launchRecordingApp({ settings: { rearmCooldownSec: 60 } });
  await app.captureSound(85);

  await app.phone.makeSound(95);
  await app.disarmTrigger();

  expect(app.getSessions()).toMatchObject([{ incidents: [{ peak: { level: 95 } }] }]);
});

test('the restart of the recorder after a clip is not a gap', async () => {
  const app = await launchArmedApp();

  await app.captureSound();
  await app.disarmTrigger();

  expect(app.getSessions()).toMatchObject([{ gaps: [] }]);
});

test('a change of the wall clock does not distort the session', async () => {
  const app = await launchArmedApp();

  app.phone.clock.setEpochMs(app.phone.clock.getEpochMs() - HOUR_MS);
  await app.phone.advanceBy(1200);
  await app.disarmTrigger();

  expect(getDurationMs(app.getSessions()[0]!)).toBe(3900);
});

test('a failed flush loses no history', async () => {
  const app = await launchArmedApp();
  failStorage(app.phone, 'writeBatch');
  await app.phone.makeSound(55);
  await app.phone.advanceBy(MINUTE_MS);

  app.phone.interceptStorage(null);
  await app.disarmTrigger();

  expect(await app.sessions.loadHistory(app.getSessions()[0]!.id)).toContain(55);
});

describe('after a process kill', () => {
  test('the session ends less than a minute before the kill, with its history', async () => {
    const { phone } = await launchArmedApp();
    await phone.advanceBy(115_000);
    const killEpochMs = phone.clock.getEpochMs();

    const app = await relaunchApp(phone);

    const session = app.getSessions()[0]!;
    expect(killEpochMs - session.endMs).toBeLessThan(MINUTE_MS);
    expect(await app.sessions.loadHistory(session.id)).toHaveLength(Math.ceil(getDurationMs(session) / 1000));
  });

  test.each([0, 10])('the stop is reported, with a start delay of %i minutes', async (startDelayMinutes) => {
    const { phone } = await launchArmedApp({ settings: { startDelayMinutes } });

    const app = await relaunchApp(phone);

    expect(app.getSessions().filter(hasUnacknowledgedStop)).toMatchObject([{ stopReason: 'processKilled' }]);
  });

  test('a recovered clip has its incident', async () => {
    const { phone } = await launchRecordingApp({ settings: { mode: 'audio' } });

    const app = await relaunchApp(phone);

    const { incidents } = createSessionReport(app.getSessions()[0]!, {
      sessions: [],
      recordings: app.getRecordings(),
      tags: [],
    });
    expect(incidents).toMatchObject([{ recordings: [{ trigger: 'sound' }] }]);
  });

  test('arming again acknowledges the stop permanently', async () => {
    const app = await relaunchApp((await launchArmedApp()).phone);

    await app.armTrigger();
    await app.disarmTrigger();

    expect((await relaunchApp(app.phone)).getSessions().filter(hasUnacknowledgedStop)).toEqual([]);
  });
});

test('a session counts a capture whose save failed on every attempt', async () => {
  const app = await launchArmedApp();
  failStorage(app.phone, 'writeBytes');

  await app.captureSound();
  await app.phone.advanceBy(SAVE_RETRIES_MS);

  expect(app.getSessions()).toMatchObject([{ failedCaptureCount: 1 }]);
});
