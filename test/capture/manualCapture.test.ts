import { COOLDOWN_MS, launchArmedApp, launchIdleApp } from '../harness/captureDriver';
import { findSoundTimesSec } from '../harness/savedMedia';
import { SETTLE_MS } from '../harness/testPhone';

describe('from Idle', () => {
  test('saves a video with no pre-roll and no session', async () => {
    const app = await launchIdleApp();

    await app.captureManually();

    expect(app.getRecordings()).toMatchObject([
      { trigger: 'manual', triggerLevel: null, preRollSec: 0, sessionId: null },
    ]);
  });

  test('records sound', async () => {
    const app = await launchIdleApp();
    app.phone.acousticScene.startSound(45, 300, 2000);

    await app.captureManually();

    expect(await findSoundTimesSec(app.phone, app.getRecordings()[0]!, 45)).toHaveLength(3);
  });

  test('returns to Idle without a notice', async () => {
    const app = await launchIdleApp();

    await app.captureManually();

    expect(app.getPhase()).toBe('idle');
    expect(app.getNoticeKinds()).toEqual([]);
  });

  test('runs the countdown but not the start delay', async () => {
    const app = await launchIdleApp({ settings: { countdownSec: 3, startDelayMinutes: 5 } });

    await app.requestStart('record');
    await app.phone.advanceBy(3000 + SETTLE_MS);

    expect(app.phone.beeper.beepCount).toBe(3);
    expect(app.getPhase()).toBe('recording');
  });

  test.each([
    ['preparing', 0],
    ['countdown', 1000],
  ])('Stop cancels it in the phase %s', async (phase, elapsedMs) => {
    const app = await launchIdleApp({ settings: { countdownSec: 3 } });
    await app.requestStart('record');
    await app.phone.advanceBy(elapsedMs);
    expect(app.getPhase()).toBe(phase);

    app.capture.stopCapture();

    expect(app.getPhase()).toBe('idle');
  });
});

describe('while armed', () => {
  test('belongs to the session', async () => {
    const app = await launchArmedApp();
    const { sessionId } = app.capture.store.getState();

    await app.captureManually();

    expect(app.getRecordings()).toMatchObject([{ trigger: 'manual', sessionId, isSilent: false }]);
  });

  test('re-arms, and the next capture counts as sound-triggered', async () => {
    const app = await launchArmedApp();
    await app.captureManually();
    await app.phone.advanceBy(COOLDOWN_MS);

    await app.captureSound();

    expect(app.getRecordings().map(({ trigger }) => trigger)).toEqual(['sound', 'manual']);
  });

  test('does not end a session that does not re-arm', async () => {
    const app = await launchArmedApp({ settings: { autoRearm: false } });

    await app.captureManually();
    await app.phone.advanceBy(COOLDOWN_MS);

    expect(app.getPhase()).toBe('armed');
  });

  test('can start during the cooldown', async () => {
    const app = await launchArmedApp({ settings: { rearmCooldownSec: 60 } });
    await app.captureSound();

    await app.captureManually();

    expect(app.getRecordings()).toHaveLength(2);
  });

  test('has sound when the tap falls in a restart of the microphone', async () => {
    const app = await launchArmedApp();
    app.phone.microphone.stallInput('noBuffers');
    await app.phone.advanceBy(3000);
    expect(app.phone.microphone.isOn()).toBe(false);

    await app.captureManually();

    expect(app.getRecordings()).toMatchObject([{ isSilent: false }]);
  });
});
