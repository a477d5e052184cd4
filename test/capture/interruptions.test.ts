import { MINUTE_MS } from '../../src/core/time/units';
import {
  findSoundInRecordings,
  launchArmedApp,
  launchIdleApp,
  launchRecordingApp,
  relaunchApp,
} from '../harness/captureDriver';
import { SETTLE_MS } from '../harness/testPhone';

const INTERRUPTION_RETRY_DELAY_MS = 2 * MINUTE_MS;

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  test('backgrounding ends the session, and returning does not re-arm', async () => {
    const app = await launchArmedApp({ platform });

    app.phone.setVisibility('background');
    await app.phone.advanceBy(SETTLE_MS);
    app.phone.setVisibility('foreground');
    await app.phone.advanceBy(SETTLE_MS);

    expect(app.getPhase()).toBe('idle');
    expect(app.getStopReason()).toBe('background');
  });

  test('backgrounding during a recording turns the microphone off', async () => {
    const app = await launchRecordingApp({ platform });

    app.phone.setVisibility('background');
    await app.phone.advanceBy(SETTLE_MS);

    expect(app.phone.microphone.isOn()).toBe(false);
  });

  test('a clip survives backgrounding and a kill there, with its sound, levels and location', async () => {
    const { phone } = await launchRecordingApp({ platform });
    await phone.makeSound(95);
    phone.setVisibility('background');
    await phone.advanceBy(SETTLE_MS);

    const app = await relaunchApp(phone);

    expect(app.getRecordings()).toMatchObject([{ isSilent: false, peakLevel: 95, lat: expect.any(Number) }]);
  });
});

describe('on iOS', () => {
  test('an interruption of 1 s is a gap, after which the session records again', async () => {
    const app = await launchArmedApp();
    const startMs = app.phone.clock.getEpochMs();

    app.phone.microphone.beginInterruption();
    await app.phone.advanceBy(1000);
    app.phone.microphone.endInterruption();
    await app.phone.advanceBy(SETTLE_MS);
    await app.captureSound();
    await app.disarmTrigger();

    expect(app.getSessions()[0]!.gaps).toEqual([{ reason: 'interruption', startMs, endMs: startMs + 1000 }]);
    expect(app.getRecordings()).toMatchObject([{ kind: 'video', isSilent: false }]);
  });

  test('an interruption saves the running clip, and pauses with its cause and time', async () => {
    const app = await launchRecordingApp();
    const startMs = app.phone.clock.getMonotonicMs();

    app.phone.microphone.beginInterruption();
    await app.phone.advanceBy(SETTLE_MS);

    expect(app.getRecordings()).toMatchObject([{ isSilent: false }]);
    expect(app.getState()).toMatchObject({ phase: 'paused', gap: { reason: 'interruption', startMs } });
  });

  test('an answered call ends the session', async () => {
    const app = await launchArmedApp();

    app.phone.microphone.beginInterruption();
    app.phone.setVisibility('background');
    await app.phone.advanceBy(0);

    expect(app.getStopReason()).toBe('call');
  });

  test('neither the end of a clip, Disarm nor Arm cuts off a ringing alarm', async () => {
    const app = await launchRecordingApp();

    app.phone.microphone.beginInterruption();
    await app.disarmTrigger();
    await app.armTrigger();
    await app.phone.advanceBy(MINUTE_MS);

    expect(app.phone.microphone.getActivationCountDuringInterruption()).toBe(0);
  });

  test('a session resumes by itself after an interruption whose end was never reported', async () => {
    const app = await launchArmedApp();

    app.phone.microphone.beginInterruption();
    app.phone.microphone.endInterruption({ isReported: false });
    await app.phone.advanceBy(INTERRUPTION_RETRY_DELAY_MS + SETTLE_MS);

    expect(app.getPhase()).toBe('armed');
  });

  test('the meter resumes when a call ends', async () => {
    const { phone } = await launchIdleApp();
    phone.microphone.beginInterruption();
    await phone.advanceBy(MINUTE_MS);

    phone.microphone.endInterruption();
    await phone.advanceBy(SETTLE_MS);

    expect(phone.microphone.isListening()).toBe(true);
  });

  test('arming works after a call whose end was never reported', async () => {
    const app = await launchIdleApp();
    app.phone.microphone.beginInterruption();
    await app.phone.advanceBy(MINUTE_MS);
    app.phone.microphone.endInterruption({ isReported: false });

    await app.armTrigger();
    await app.captureSound();

    expect(app.getRecordings()).toHaveLength(1);
  });

  test('a camera that finishes its file only after a long stay in the background does not time out', async () => {
    const app = await launchRecordingApp();
    app.phone.camera.injectFault('stopRecording', { delayMs: MINUTE_MS + 500 });

    app.phone.setVisibility('background');
    await app.phone.advanceBy(MINUTE_MS);
    app.phone.setVisibility('foreground');
    await app.phone.advanceBy(SETTLE_MS);

    expect(app.getRecordings()).toMatchObject([{ isSilent: false, durationSec: expect.closeTo(4) }]);
  });
});

describe('on Android', () => {
  const platform = 'android';

  test('a call is logged as a gap without a signal, and the session listens on', async () => {
    const app = await launchArmedApp({ platform });
    const startMs = app.phone.clock.getEpochMs();

    app.phone.microphone.beginInterruption();
    await app.phone.advanceBy(40_000);
    app.phone.microphone.endInterruption();
    await app.phone.advanceBy(SETTLE_MS);
    await app.disarmTrigger();

    expect(app.getSessions()).toMatchObject([
      { stopReason: 'user', gaps: [{ reason: 'noSignal', startMs, endMs: startMs + 40_000 }] },
    ]);
  });

  test.each([400, 2000])('a clip of %i ms is saved in the background, where no timer fires', async (elapsedMs) => {
    const app = await launchRecordingApp({ platform }, elapsedMs);

    app.phone.setVisibility('background');
    await app.phone.advanceBy(SETTLE_MS);

    expect(app.getRecordings()).toMatchObject([{ isSilent: false }]);
  });

  test('the flash signal ends in the background, where its timer does not fire', async () => {
    const app = await launchRecordingApp({ platform, settings: { flashSignal: true } }, 400);

    app.phone.setVisibility('background');
    await app.phone.advanceBy(0);

    expect(app.phone.camera.isTorchOn()).toBe(false);
  });

  test('backgrounding before the first frame keeps the sound, and says so', async () => {
    const app = await launchRecordingApp({ platform }, 0);

    app.phone.setVisibility('background');
    await app.phone.advanceBy(SETTLE_MS);

    expect(app.getRecordings()).toMatchObject([{ kind: 'audio' }]);
    expect(app.getNoticeKinds()).toEqual(['savedAsAudio']);
  });
});

test.each([{}, { autoRearm: false }, { rearmCooldownSec: 60 }])(
  'under Until quiet with %j, a sound that outlasts an interruption is recorded from its end',
  async (settings) => {
    const app = await launchRecordingApp({ settings: { mode: 'audio', lengthMode: 'untilQuiet', ...settings } });
    app.phone.microphone.beginInterruption();
    await app.phone.advanceBy(15_000);

    app.phone.microphone.endInterruption();
    await app.phone.makeSound(90, 8000);
    await app.disarmTrigger();

    expect((await findSoundInRecordings(app, 90))[1]).toHaveLength(80);
  },
);
