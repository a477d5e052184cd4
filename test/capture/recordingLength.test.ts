import { MINUTE_MS } from '../../src/core/time/units';
import { launchArmedApp, launchIdleApp, launchRecordingApp } from '../harness/captureDriver';
import { SETTLE_MS } from '../harness/testPhone';

test('a fixed length counts from the trigger, and the pre-roll adds to it', async () => {
  const app = await launchArmedApp({ settings: { lengthSec: 5, preRollSec: 2 } });

  await app.captureSound();

  expect(app.getRecordings()[0]!.durationSec).toBeCloseTo(7);
});

test('a second sound does not extend a fixed length', async () => {
  const app = await launchRecordingApp();

  await app.captureSound();

  expect(app.getRecordings()[0]!.durationSec).toBeCloseTo(7);
});

test('a continuous recording runs past 600 s until Stop', async () => {
  const app = await launchRecordingApp({ settings: { lengthMode: 'continuous' } }, 11 * MINUTE_MS);

  app.capture.stopCapture();
  await app.phone.advanceBy(SETTLE_MS);

  expect(app.getRecordings()[0]!.durationSec).toBeCloseTo(662);
});

test('Stop ends the clip but not the session', async () => {
  const app = await launchRecordingApp();

  app.capture.stopCapture();
  await app.phone.advanceBy(SETTLE_MS);

  expect(app.getPhase()).toBe('cooldown');
});

test.each(['ios', 'android'] as const)('Stop before the first frame still saves a clip on %s', async (platform) => {
  const app = await launchRecordingApp({ platform }, 0);

  app.capture.stopCapture();
  await app.phone.advanceBy(2 * SETTLE_MS);

  expect(app.getRecordings()).toHaveLength(1);
});

describe('until quiet', () => {
  const settings = { lengthMode: 'untilQuiet', quietSec: 10 } as const;

  test.each(['level', 'adaptive'] as const)(
    'ends 10 s after the last sound with the %s trigger',
    async (triggerMode) => {
      const app = await launchArmedApp({ settings: { ...settings, triggerMode } });
      await app.phone.advanceBy(5000);
      await app.phone.makeSound();
      await app.phone.advanceBy(8000);

      const lastSound = await app.phone.makeSound();
      await app.phone.advanceBy(15_000);

      const quietMs = app.phone.camera.captures[0]!.endMs! - lastSound.endMs;
      expect(quietMs).toBeGreaterThanOrEqual(9800);
      expect(quietMs).toBeLessThanOrEqual(10_500);
    },
  );

  test('ends at 600 s if the sound lasts', async () => {
    const app = await launchArmedApp({ settings });

    await app.phone.makeSound(80, 602_000);

    expect(app.getRecordings()[0]!.durationSec).toBeCloseTo(602);
  });
});

test('without a microphone, Until quiet does not end a video after the quiet period', async () => {
  const app = await launchIdleApp({ settings: { lengthMode: 'untilQuiet' }, permissions: { microphone: 'denied' } });

  await app.requestStart('record');
  await app.phone.advanceBy(MINUTE_MS);

  expect(app.getPhase()).toBe('recording');
});
