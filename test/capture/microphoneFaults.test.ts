import { getGapDurationMs } from '../../src/core/sessions/session';
import { MINUTE_MS } from '../../src/core/time/units';
import { CLIP_LENGTH_MS, launchArmedApp, launchIdleApp, launchRecordingApp } from '../harness/captureDriver';
import { findSoundTimesSec } from '../harness/savedMedia';

const WATCHDOG_LIMIT_MS = 5000;

describe.each(['noBuffers', 'zeros'] as const)('a microphone that delivers %s', (stall) => {
  test('listens again within 5 s', async () => {
    const app = await launchArmedApp();
    await app.phone.advanceBy(100);

    app.phone.microphone.stallInput(stall);
    await app.phone.advanceBy(WATCHDOG_LIMIT_MS);
    await app.phone.makeSound();

    expect(app.getPhase()).toBe('recording');
  });

  test('leaves a gap in the session', async () => {
    const app = await launchArmedApp();
    const stallEpochMs = app.phone.clock.getEpochMs();

    app.phone.microphone.stallInput(stall);
    await app.phone.advanceBy(WATCHDOG_LIMIT_MS);
    await app.disarmTrigger();

    expect(app.getSessions()[0]!.gaps).toMatchObject([{ startMs: stallEpochMs, endMs: stallEpochMs + 3300 }]);
  });

  test('ends the session when restarts do not help', async () => {
    const app = await launchArmedApp();

    app.phone.microphone.stallInput(stall, Infinity);
    await app.phone.advanceBy(20_000);

    expect(app.getStopReason()).toBe('microphoneFailed');
    expect(getGapDurationMs(app.getSessions()[0]!)).toBeGreaterThan(10_000);
  });

  test('ends a running clip, which keeps the sound up to then', async () => {
    const app = await launchRecordingApp({ settings: { lengthSec: 60 } });

    app.phone.microphone.stallInput(stall);
    await app.phone.advanceBy(WATCHDOG_LIMIT_MS);

    expect(await findSoundTimesSec(app.phone, app.getRecordings()[0]!, 80)).toEqual([1.8, 1.9]);
    expect(app.getNoticeKinds()).toEqual(['soundLost']);
  });
});

test('stalls that are a minute apart never end the session', async () => {
  const app = await launchArmedApp();

  for (let index = 0; index < 5; index++) {
    app.phone.microphone.stallInput('noBuffers');
    await app.phone.advanceBy(MINUTE_MS);
  }

  expect(app.getPhase()).toBe('armed');
});

test('a room below the scale of the meter is not a stall', async () => {
  const app = await launchArmedApp();

  app.phone.room.setBackgroundLevel(-40);
  await app.phone.advanceBy(2 * WATCHDOG_LIMIT_MS);

  expect(app.audioInput.store.getState().stallCount).toBe(0);
});

test("the adaptive trigger does not fire on the room's noise after a run of zeros", async () => {
  const app = await launchArmedApp({ settings: { triggerMode: 'adaptive' } });

  app.phone.microphone.stallInput('zeros', 2);
  await app.phone.advanceBy(20_000);

  expect(app.phone.camera.captures).toEqual([]);
});

test('a manual recording outlasts a dead microphone, with one notice', async () => {
  const app = await launchIdleApp({ settings: { lengthSec: 30 } });
  app.phone.microphone.stallInput('noBuffers', Infinity);

  await app.requestStart('record');
  await app.phone.advanceBy(31_000);

  expect(app.getRecordings()).toMatchObject([{ isSilent: true, durationSec: expect.closeTo(29.7) }]);
  expect(app.notices.store.getState()).toEqual([{ kind: 'soundLost', count: 1 }]);
});

describe.each(['reject', 'hang'] as const)('with the fault %s', (fault) => {
  test.each(['start', 'stop'] as const)('in one call of %s, the session still listens', async (method) => {
    const app = await launchIdleApp();
    app.phone.microphone.injectFault(method, fault);

    await app.requestStart('arm');
    await app.phone.advanceBy(8000);
    await app.captureSound();

    expect(app.getRecordings()).toMatchObject([{ isSilent: false }]);
  });

  test('in every call of start, the session ends', async () => {
    const app = await launchIdleApp();
    app.phone.microphone.injectFault('start', fault, Infinity);

    await app.requestStart('arm');
    await app.phone.advanceBy(30_000);

    expect(app.getStopReason()).toBe('microphoneFailed');
  });

  test("in the stop that closes a clip's audio, the video is saved as silent", async () => {
    const app = await launchRecordingApp();
    app.phone.microphone.injectFault('stop', fault);

    await app.phone.advanceBy(CLIP_LENGTH_MS + 5000);

    expect(app.getRecordings()).toMatchObject([{ isSilent: true }]);
    expect(app.getNoticeKinds()).toEqual(['soundLost']);
  });
});
