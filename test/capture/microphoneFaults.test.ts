import { MINUTE_MS } from '../../src/core/time/units';
import {
  CLIP_LENGTH_MS,
  findSoundInRecordings,
  launchArmedApp,
  launchIdleApp,
  launchRecordingApp,
  measureSyncErrorMs,
  NO_SIGNAL_TIMEOUT_MS,
} from '../harness/captureDriver';
import { SETTLE_MS } from '../harness/testPhone';

const WATCHDOG_LIMIT_MS = 5000;

describe('a microphone that delivers no buffers', () => {
  test('leaves a gap until its restart, and the session listens on', async () => {
    const app = await launchArmedApp();
    const startMs = app.phone.clock.getEpochMs();

    app.phone.microphone.stallInput('noBuffers');
    await app.phone.advanceBy(WATCHDOG_LIMIT_MS);
    await app.disarmTrigger();

    expect(app.getSessions()).toMatchObject([
      { stopReason: 'user', gaps: [{ reason: 'noBuffers', startMs, endMs: startMs + 3200 }] },
    ]);
  });

  test('pauses the session for as long as restarts do not help', async () => {
    const app = await launchArmedApp();
    app.phone.microphone.stallInput('noBuffers', Infinity);
    await app.phone.advanceBy(10 * MINUTE_MS);
    expect(app.getState()).toMatchObject({ phase: 'paused', gap: { reason: 'noBuffers' } });

    app.phone.microphone.clearFaults();
    await app.phone.advanceBy(31_000);

    expect(app.getState()).toMatchObject({ phase: 'armed', gap: null });
  });

  test('empties the meter', async () => {
    const app = await launchIdleApp();

    app.phone.microphone.stallInput('noBuffers');
    await app.phone.advanceBy(SETTLE_MS);

    expect(app.capture.recentReadings.getState()).toEqual([]);
  });
});

describe('a microphone that delivers zeros', () => {
  test.each([
    [13_000, null],
    [NO_SIGNAL_TIMEOUT_MS, { reason: 'noSignal' }],
  ])('for %i ms leaves the session armed, with the gap %j', async (durationMs, expectedGap) => {
    const app = await launchArmedApp();

    app.phone.microphone.stallInput('zeros');
    await app.phone.advanceBy(durationMs);

    expect(app.getState()).toMatchObject({ phase: 'armed', gap: expectedGap });
  });

  test.each([13_000, NO_SIGNAL_TIMEOUT_MS])('for %i ms is followed by a clip of the next sound', async (durationMs) => {
    const app = await launchArmedApp({ platform: 'android', settings: { triggerMode: 'adaptive' } });
    app.phone.microphone.beginInterruption();
    await app.phone.advanceBy(durationMs);
    app.phone.microphone.endInterruption();
    await app.phone.advanceBy(SETTLE_MS);

    await app.captureSound(80);

    expect(app.getRecordings()).toMatchObject([{ kind: 'video', triggerLevel: 80, isSilent: false }]);
  });

  test('is not a background below the scale of the meter', async () => {
    const app = await launchArmedApp();

    app.phone.acousticScene.setBackgroundLevel(-40);
    await app.phone.advanceBy(NO_SIGNAL_TIMEOUT_MS);

    expect(app.getState().gap).toBeNull();
  });
});

describe.each([400, 2000, 5000])('a dropout of %i ms in a manual video', (dropoutMs) => {
  async function recordAcrossDropout() {
    const app = await launchIdleApp({ settings: { lengthSec: 20 } });
    await app.requestStart('record');
    await app.phone.advanceBy(2000);
    const soundBefore = await app.phone.makeSound(90);
    app.phone.microphone.startDropout(dropoutMs);
    await app.phone.advanceBy(13_000);
    const soundAfter = await app.phone.makeSound(95);
    await app.disarmTrigger();
    return { app, soundBefore, soundAfter };
  }

  test.each(['soundBefore', 'soundAfter'] as const)('keeps %s in sync', async (name) => {
    const { app, [name]: sound } = await recordAcrossDropout();

    expect(Math.abs(await measureSyncErrorMs(app, sound))).toBeLessThanOrEqual(50);
  });
});

test('an audio recording ends at a dropout and continues in a new one', async () => {
  const app = await launchRecordingApp({ settings: { mode: 'audio' } });

  app.phone.microphone.startDropout(500);
  app.phone.acousticScene.startSound(90, 200, 500);
  await app.phone.advanceBy(CLIP_LENGTH_MS);

  expect(app.getRecordings().map(({ durationSec }) => durationSec)).toEqual([2.5, 4]);
  expect(await findSoundInRecordings(app, 90)).toEqual([[], [0, 0.1]]);
});

test("a sound just after a dropout that ended a photo's sound gets the next photo", async () => {
  const app = await launchRecordingApp({ settings: { mode: 'photo' } }, 0);
  app.phone.microphone.startDropout(400);
  await app.phone.advanceBy(1000);

  await app.captureSound(90);
  await app.phone.advanceBy(SETTLE_MS);

  expect((await findSoundInRecordings(app, 90)).map(({ length }) => length)).toEqual([0, 3]);
});

test('buffers that a busy JS thread delays do not split a clip', async () => {
  const app = await launchRecordingApp({ settings: { mode: 'audio' } });

  app.phone.microphone.delayDelivery(700);
  await app.phone.advanceBy(CLIP_LENGTH_MS);

  expect(app.getRecordings()).toMatchObject([{ durationSec: 7 }]);
});

test('a manual video goes on without sound after the microphone has stalled for good, with a notice', async () => {
  const app = await launchIdleApp({ settings: { lengthSec: 30 } });
  await app.requestStart('record');
  await app.phone.advanceBy(3000);

  app.phone.microphone.stallInput('noBuffers', Infinity);
  await app.phone.advanceBy(30_000);

  expect(app.getRecordings()).toMatchObject([
    { isSilent: true, durationSec: expect.closeTo(23, 0) },
    { isSilent: false },
  ]);
  expect(app.getNoticeKinds()).toEqual(['recordingInterrupted']);
});

describe.each(['reject', 'hang'] as const)('with the fault %s', (fault) => {
  test.each(['start', 'stop'] as const)('in one call of %s, the session still listens', async (method) => {
    const app = await launchIdleApp();
    app.phone.microphone.injectFault(method, fault);

    await app.requestStart('arm');
    await app.phone.advanceBy(10_000);
    await app.captureSound();

    expect(app.getRecordings()).toMatchObject([{ isSilent: false }]);
  });

  test('in every call of start, arming shows a pause', async () => {
    const app = await launchIdleApp();
    app.phone.microphone.injectFault('start', fault, Infinity);

    await app.requestStart('arm');
    await app.phone.advanceBy(30_000);

    expect(app.getState()).toMatchObject({ phase: 'paused', gap: { reason: 'noBuffers' } });
  });

  test("in the stop that closes a video's soundtrack, the sound is kept in an audio recording", async () => {
    const app = await launchRecordingApp();
    app.phone.microphone.injectFault('stop', fault);

    await app.phone.advanceBy(CLIP_LENGTH_MS + 5000);

    expect(app.getRecordings()).toMatchObject([{ kind: 'video', isSilent: true }, { kind: 'audio' }]);
    expect(app.getNoticeKinds()).toEqual(['soundLost']);
  });
});
