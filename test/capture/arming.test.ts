import { isSoundMissing } from '../../src/core/library/recording';
import {
  CLIP_LENGTH_MS,
  COOLDOWN_MS,
  launchArmedApp,
  launchIdleApp,
  launchRecordingApp,
  listTemporaryPaths,
} from '../harness/captureDriver';
import { SETTLE_MS } from '../harness/testPhone';

describe('trigger', () => {
  test('a sound above the threshold starts a recording', async () => {
    const app = await launchArmedApp();

    await app.phone.makeSound(61);

    expect(app.getPhase()).toBe('recording');
  });

  test.each([
    ['a sound below the threshold', 59, 1000],
    ['a click', 95, 100],
  ])('%s starts nothing', async (_name, level, durationMs) => {
    const app = await launchArmedApp();

    await app.phone.makeSound(level, durationMs);
    await app.phone.advanceBy(SETTLE_MS);

    expect(app.getPhase()).toBe('armed');
  });

  test('a sound starts nothing in Idle', async () => {
    const app = await launchIdleApp();

    await app.phone.makeSound();

    expect(app.getPhase()).toBe('idle');
  });

  test('level readings do not change the capture state', async () => {
    const app = await launchArmedApp();
    const state = app.capture.store.getState();

    await app.phone.makeSound(50, 2000);

    expect(app.capture.store.getState()).toBe(state);
  });

  test('two simultaneous taps on Arm start one session', async () => {
    const app = await launchIdleApp();

    await Promise.all([app.requestStart('arm'), app.armTrigger()]);

    expect(await app.phone.keyValueStore.listEntries('session:', '', 10)).toHaveLength(1);
  });
});

describe('countdown', () => {
  test('counts down once a second and then arms', async () => {
    const app = await launchIdleApp({ settings: { countdownSec: 3 } });
    const labels: string[] = [];
    app.capture.store.subscribe(({ phase, countdownRemainingSec }) => labels.push(`${phase} ${countdownRemainingSec}`));

    await app.requestStart('arm');
    await app.phone.advanceBy(3000 + SETTLE_MS);

    expect(labels).toEqual(['preparing 0', 'countdown 3', 'countdown 2', 'countdown 1', 'armed 0']);
  });

  test.each([
    [true, 5],
    [false, 0],
  ])('with countdownBeep %s, 5 s play %i beeps', async (countdownBeep, expectedCount) => {
    const app = await launchArmedApp({ settings: { countdownSec: 5, countdownBeep } });

    await app.phone.advanceBy(5000);

    expect(app.phone.beeper.beepCount).toBe(expectedCount);
  });

  test('the first beep waits for the restart of the microphone, which would cut it off', async () => {
    const app = await launchIdleApp({ settings: { countdownSec: 3 } });
    const { startMs, stopMs } = app.phone.microphone.latencies;

    await app.requestStart('arm');
    await app.phone.advanceBy(stopMs + startMs - 1);

    expect(app.phone.beeper.beepCount).toBe(0);
  });

  test('Disarm stops the beeps', async () => {
    const app = await launchArmedApp({ settings: { countdownSec: 10 } });
    const { beepCount } = app.phone.beeper;

    await app.disarmTrigger();

    expect(app.phone.beeper.beepCount).toBe(beepCount);
  });

  test('a cancelled countdown leaves no session', async () => {
    const app = await launchArmedApp({ settings: { countdownSec: 10 } });

    await app.disarmTrigger();

    expect(await app.phone.keyValueStore.listEntries('session:', '', 10)).toEqual([]);
  });

  test.each(['level', 'adaptive'] as const)('the last beep does not fire the %s trigger', async (triggerMode) => {
    const app = await launchArmedApp({ settings: { countdownSec: 3, triggerMode } });

    await app.phone.advanceBy(3000);

    expect(app.getPhase()).toBe('armed');
  });

  test('the beep of a cancelled manual countdown does not fire the trigger', async () => {
    const app = await launchArmedApp({ settings: { countdownSec: 3 } });
    await app.phone.advanceBy(3000);
    await app.requestStart('record');
    await app.phone.advanceBy(100);

    app.capture.stopCapture();
    await app.phone.advanceBy(SETTLE_MS);

    expect(app.phone.beeper.beepCount).toBe(4);
    expect(app.getPhase()).toBe('armed');
  });
});

describe('re-arming', () => {
  test('a capture returns to Armed through the cooldown, with no countdown', async () => {
    const app = await launchArmedApp({ settings: { countdownSec: 3 } });
    await app.phone.advanceBy(3000);
    const phases: string[] = [];
    app.capture.store.subscribe(({ phase }) => phases.push(phase));

    await app.captureSound();
    await app.phone.advanceBy(COOLDOWN_MS);

    expect(phases).toEqual(['recording', 'cooldown', 'armed']);
  });

  test('a sound after the cooldown makes a second recording', async () => {
    const app = await launchArmedApp();
    await app.captureSound();
    await app.phone.advanceBy(COOLDOWN_MS);

    await app.captureSound();

    expect(app.getRecordings()).toHaveLength(2);
  });

  test('with no cooldown, a lasting sound gives consecutive clips that all have sound', async () => {
    const app = await launchArmedApp({ settings: { rearmCooldownSec: 0 } });

    await app.phone.makeSound(80, 3 * (CLIP_LENGTH_MS + SETTLE_MS));

    expect(app.getRecordings().map(isSoundMissing)).toEqual([false, false, false]);
  });

  test('without automatic re-arming, the session ends after one capture', async () => {
    const app = await launchArmedApp({ settings: { autoRearm: false } });

    await app.captureSound();

    expect(app.getPhase()).toBe('idle');
    expect(app.getStopReason()).toBe('completed');
  });
});

describe('disarming', () => {
  test('during a recording saves the clip', async () => {
    const app = await launchRecordingApp();

    await app.disarmTrigger();

    expect(app.getPhase()).toBe('idle');
    expect(app.getRecordings()).toMatchObject([{ isSilent: false }]);
  });

  test('deletes the audio that no clip needed', async () => {
    const app = await launchArmedApp();

    await app.disarmTrigger();

    expect(listTemporaryPaths(app.phone)).toEqual([]);
  });

  test('after an app error saves the clip and keeps that reason when the screen is removed', async () => {
    const app = await launchRecordingApp();

    app.capture.reportAppError();
    app.capture.setFocusedScreen(null);
    await app.phone.advanceBy(SETTLE_MS);

    expect(app.getStopReason()).toBe('appError');
    expect(app.getRecordings()).toHaveLength(1);
  });

  test('follows from leaving Capture, and saves the clip', async () => {
    const app = await launchRecordingApp();

    app.capture.setFocusedScreen(null);
    await app.phone.advanceBy(SETTLE_MS);

    expect(app.getStopReason()).toBe('user');
    expect(app.getRecordings()).toMatchObject([{ isSilent: false }]);
  });
});
