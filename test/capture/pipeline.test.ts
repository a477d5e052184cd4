import { decodeLevels } from '../../src/core/audio/levelEncoding';
import { createNoiseBuffer } from '../fakes/signals';
import {
  CLIP_LENGTH_MS,
  COOLDOWN_MS,
  launchArmedApp,
  launchIdleApp,
  launchRecordingApp,
  measureSyncErrorMs,
} from '../harness/captureDriver';
import { findSoundTimesSec, listOrphanPaths } from '../harness/savedMedia';
import { SETTLE_MS, type TestPhone } from '../harness/testPhone';

const CLAP_LEVEL = 95;

describe('a saved clip', () => {
  test.each([1, 2, 5, 10] as const)('holds the whole sound at the end of a pre-roll of %i s', async (preRollSec) => {
    const app = await launchArmedApp({ settings: { preRollSec } });
    await app.phone.advanceBy(10_000);

    await app.captureSound(80);

    const timesSec = await findSoundTimesSec(app.phone, app.getRecordings()[0]!, 80);
    expect(timesSec).toEqual([preRollSec - 0.2, preRollSec - 0.1, preRollSec]);
  });

  test('holds the sound that fired the adaptive trigger', async () => {
    const app = await launchArmedApp({ settings: { triggerMode: 'adaptive' } });
    await app.phone.advanceBy(5000);

    await app.captureSound(50);

    expect(await findSoundTimesSec(app.phone, app.getRecordings()[0]!, 50)).toHaveLength(3);
  });

  test('has a shorter pre-roll if listening has only just begun', async () => {
    const app = await launchIdleApp();
    await app.requestStart('arm');
    await app.phone.advanceBy(700);

    await app.captureSound();

    expect(app.getRecordings()[0]!.preRollSec).toBeCloseTo(0.6);
  });

  test('has a row with its levels, UTC offset and size', async () => {
    const app = await launchRecordingApp({ startEpochMs: Date.parse('2027-07-01T12:00:00Z') });

    await app.captureSound(CLAP_LEVEL);

    const [recording] = app.getRecordings();
    expect(recording).toMatchObject({
      triggerLevel: 80,
      peakLevel: CLAP_LEVEL,
      thresholdAtCapture: 60,
      utcOffsetMinutes: 60,
      sizeBytes: await app.phone.files.getSizeBytes(recording!.filePath),
    });
  });

  test('does not take its peak level from the previous clip', async () => {
    const app = await launchArmedApp({ settings: { preRollSec: 10, rearmCooldownSec: 0 } });
    await app.captureSound(CLAP_LEVEL);

    await app.captureSound(70);

    expect(app.getRecordings()[0]!.peakLevel).toBe(70);
  });

  test('leaves no temporary file and logs no error', async () => {
    const app = await launchArmedApp();

    await app.captureSound();
    await app.disarmTrigger();

    expect(listOrphanPaths(app.phone, app.getRecordings())).toEqual([]);
    expect(app.phone.loggedErrors).toEqual([]);
  });
});

describe('timing', () => {
  function addJitter({ microphone }: TestPhone) {
    const delaysMs = [10, 180, 90, 20, 340, 250, 160, 70, 15];
    let index = 0;
    microphone.latencies.getDeliveryMs = () => delaysMs[index++ % delaysMs.length]!;
  }

  test("audio and video agree within 50 ms if the callback misses the first buffers of the recorder's file", async () => {
    const app = await launchIdleApp();
    app.phone.microphone.dropBuffers('callback', 10);
    await app.armTrigger();
    const clap = app.phone.acousticScene.startSound(CLAP_LEVEL, 100, 2000);

    await app.captureSound();

    expect(Math.abs(await measureSyncErrorMs(app, clap))).toBeLessThanOrEqual(50);
  });

  /** `faultOffsetMs` counts from the triggering sound, which the clap follows by 2 s. */
  describe.each<[name: string, faultOffsetMs: number, injectFault: (phone: TestPhone) => void]>([
    ['no fault', 0, () => {}],
    ['a camera that takes 1.2 s to start', -1000, ({ camera }) => (camera.latencies.firstFrameMs = 1200)],
    ['jitter in buffer delivery', -5000, addJitter],
    ['buffers missing from the file before the pre-roll', -5000, ({ microphone }) => microphone.dropBuffers('file', 7)],
    [
      'buffers missing from the callback before the pre-roll',
      -5000,
      ({ microphone }) => microphone.dropBuffers('callback', 7),
    ],
    [
      'buffers missing from the callback in the pre-roll',
      -1000,
      ({ microphone }) => microphone.dropBuffers('callback', 7),
    ],
    [
      'buffers missing from the callback after the trigger',
      500,
      ({ microphone }) => microphone.dropBuffers('callback', 7),
    ],
  ])('with %s', (_name, faultOffsetMs, injectFault) => {
    async function recordClap() {
      const app = await launchArmedApp();
      app.phone.clock.startTimer(5000 + faultOffsetMs, () => injectFault(app.phone));
      app.phone.acousticScene.startSound(80, 300, 5000);
      const clap = app.phone.acousticScene.startSound(CLAP_LEVEL, 100, 7000);
      await app.phone.advanceBy(5000 + CLIP_LENGTH_MS + 2 * SETTLE_MS);
      return { app, clap };
    }

    test('audio and video agree within 50 ms', async () => {
      const { app, clap } = await recordClap();

      expect(Math.abs(await measureSyncErrorMs(app, clap))).toBeLessThanOrEqual(50);
    });

    test('the envelope peaks where the clap plays', async () => {
      const { app } = await recordClap();

      const recording = app.getRecordings().find(({ peakLevel }) => peakLevel === CLAP_LEVEL)!;
      const envelope = decodeLevels(recording.envelope);
      const peakSec = (envelope.indexOf(CLAP_LEVEL) / envelope.length) * recording.durationSec!;
      const [audioSec = NaN] = await findSoundTimesSec(app.phone, recording, CLAP_LEVEL);
      expect(Math.abs(peakSec - audioSec)).toBeLessThan(0.1);
    });
  });

  test('an interrupted clip is in sync through the start latency that the previous clip measured', async () => {
    const app = await launchArmedApp();
    app.phone.camera.latencies.firstFrameMs = 900;
    await app.captureSound();
    await app.phone.advanceBy(COOLDOWN_MS);
    await app.phone.makeSound(80, 2000);
    const clap = await app.phone.makeSound(CLAP_LEVEL);

    app.phone.camera.endRecording();
    await app.phone.advanceBy(2 * SETTLE_MS);

    expect(Math.abs(await measureSyncErrorMs(app, clap))).toBeLessThanOrEqual(50);
  });
});

describe('the triggering buffer', () => {
  test.each(['video', 'photo'] as const)('calls the camera synchronously in %s mode', async (mode) => {
    const { phone } = await launchArmedApp({ settings: { mode, flashSignal: true } });

    phone.microphone.emitBuffer(createNoiseBuffer(80));
    phone.microphone.emitBuffer(createNoiseBuffer(80));

    expect(phone.camera.captures).toHaveLength(1);
  });

  test('calls the camera before any screen is notified', async () => {
    const app = await launchArmedApp();
    const cameraStates: boolean[] = [];
    app.capture.store.subscribe(() => cameraStates.push(app.phone.camera.isRecording()));

    await app.phone.makeSound();

    expect(cameraStates).toEqual([true]);
  });

  test('is never one that was captured before arming and delivered after it', async () => {
    const app = await launchIdleApp({ settings: { countdownSec: 3, countdownBeep: false } });
    await app.requestStart('arm');
    await app.phone.advanceBy(2800);
    app.phone.microphone.delayDelivery(900);

    await app.phone.makeSound();
    expect(app.getPhase()).toBe('countdown');
    await app.phone.advanceBy(SETTLE_MS);

    expect(app.getPhase()).toBe('armed');
  });

  test.each([
    ['stops', 50],
    ['starts again', 150],
  ])('is never one of the previous run that arrives while the recorder %s', async (_name, elapsedMs) => {
    const app = await launchRecordingApp({ settings: { rearmCooldownSec: 0 } }, CLIP_LENGTH_MS + elapsedMs);

    for (let index = 0; index < 3; index++) app.phone.microphone.emitBuffer(createNoiseBuffer(80));

    expect(app.getPhase()).toBe('cooldown');
  });
});
