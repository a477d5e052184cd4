import { getDurationMs } from '../../src/core/sessions/period';
import { getGapDurationMs } from '../../src/core/sessions/session';
import { createSessionReport } from '../../src/core/sessions/sessionReport';
import { hasUnacknowledgedStop } from '../../src/core/sessions/sessionService';
import { HOUR_MS, MINUTE_MS } from '../../src/core/time/units';
import { BUFFER_DURATION_MS } from '../../src/ports/microphone';
import {
  CLIP_LENGTH_MS,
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

describe("the recorder's restart after a video", () => {
  test('is not a gap if it is short', async () => {
    const app = await launchArmedApp();

    await app.captureSound();
    await app.disarmTrigger();

    expect(app.getSessions()).toMatchObject([{ gaps: [] }]);
  });

  // A call without a fault takes 100 ms. One that hangs times out after 5 s, and a failed start is retried after 3 s.
  test.each([
    ['start', { delayMs: 2000 }, 2300],
    ['start', 'reject', 3250],
    ['start', 'hang', 8350],
    ['stop', { delayMs: 2000 }, 2300],
    ['stop', 'hang', 5300],
  ] as const)('is a gap if %s has the fault %j', async (methodName, fault, expectedDurationMs) => {
    const app = await launchRecordingApp({}, 0);
    // The stop call drops the clip's last buffer.
    const startMs = app.phone.clock.getEpochMs() + CLIP_LENGTH_MS - BUFFER_DURATION_MS;
    app.phone.microphone.injectFault(methodName, fault);

    await app.phone.advanceBy(CLIP_LENGTH_MS + 10_000);
    await app.disarmTrigger();

    expect(app.getSessions()[0]!.gaps).toEqual([{ reason: 'noBuffers', startMs, endMs: startMs + expectedDurationMs }]);
  });

  test('is a gap up to Disarm if it still hangs then', async () => {
    const app = await launchRecordingApp({}, 0);
    app.phone.microphone.injectFault('start', 'hang');

    await app.phone.advanceBy(CLIP_LENGTH_MS + 4000);
    await app.disarmTrigger();

    expect(getGapDurationMs(app.getSessions()[0]!)).toBe(BUFFER_DURATION_MS + 4000);
  });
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

test('a sound in the background is published only on return', async () => {
  const { phone, sessions, captureSound } = await launchArmedApp({ settings: { mode: 'audio' } });
  phone.setVisibility('background');
  await captureSound();
  expect(sessions.store.getState().runningSession).toMatchObject({ incidents: [] });

  phone.setVisibility('foreground');
  await phone.advanceBy(0);

  expect(sessions.store.getState().runningSession).toMatchObject({ incidents: [{ soundCount: 1 }] });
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

  test.each(['foreground', 'background'] as const)(
    'in the %s, the incident has every sound and the peak of the recovered clip',
    async (visibility) => {
      const { phone } = await launchRecordingApp({ settings: { mode: 'audio', lengthSec: 30 } });
      phone.setVisibility(visibility);
      for (const level of [85, 95, 90]) {
        await phone.makeSound(level);
        await phone.advanceBy(3000);
      }

      const app = await relaunchApp(phone);

      expect(app.getRecordings()).toMatchObject([{ peakLevel: 95 }]);
      expect(app.getSessions()).toMatchObject([{ incidents: [{ soundCount: 4, peak: { level: 95 } }] }]);
    },
  );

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
