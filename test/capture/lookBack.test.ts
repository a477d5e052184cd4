import { MINUTE_MS } from '../../src/core/time/units';
import {
  CLIP_LENGTH_MS,
  COOLDOWN_MS,
  delaySaves,
  findSoundInRecordings,
  launchArmedApp,
  launchIdleApp,
  launchRecordingApp,
  LEAD_IN_MS,
} from '../harness/captureDriver';
import { SETTLE_MS } from '../harness/testPhone';

const CLAP_LEVEL = 90;
/** Below the threshold. */
const SPEECH_LEVEL = 45;
const CYCLE_MS = COOLDOWN_MS + CLIP_LENGTH_MS + SETTLE_MS;

describe.each(['video', 'audio'] as const)('in %s mode', (mode) => {
  test('a sound in the cooldown starts the next capture, which contains it', async () => {
    const app = await launchRecordingApp({ settings: { mode } }, CLIP_LENGTH_MS + 1000);

    await app.phone.makeSound(CLAP_LEVEL);
    await app.phone.advanceBy(CYCLE_MS);

    expect((await findSoundInRecordings(app, CLAP_LEVEL)).map(({ length }) => length)).toEqual([0, 3]);
  });

  test('a sound that Stop cut off starts nothing', async () => {
    const app = await launchRecordingApp({ settings: { mode } });
    app.phone.acousticScene.startSound(CLAP_LEVEL, 2500);
    await app.phone.advanceBy(500);

    app.capture.stopCapture();
    await app.phone.advanceBy(CYCLE_MS);

    expect(app.getRecordings()).toHaveLength(1);
  });

  test('a slow save does not delay the next capture', async () => {
    const app = await launchRecordingApp({ settings: { mode } });
    delaySaves(app.phone, () => 30_000);
    await app.phone.advanceBy(CYCLE_MS);

    await app.phone.makeSound();

    expect(app.saveQueue.store.getState()).toMatchObject([{ status: 'saving' }, { status: 'capturing' }]);
  });

  describe('the pre-roll never reaches', () => {
    const settings = { mode, preRollSec: 10 } as const;

    test('before Arm', async () => {
      const app = await launchIdleApp({ settings });
      await app.phone.makeSound(SPEECH_LEVEL);

      await app.armTrigger();
      await app.captureSound();

      expect(await findSoundInRecordings(app, SPEECH_LEVEL)).toEqual([[]]);
    });

    test('into the start delay', async () => {
      const app = await launchArmedApp({ settings: { ...settings, startDelayMinutes: 1 } });
      await app.phone.makeSound(SPEECH_LEVEL, MINUTE_MS - LEAD_IN_MS);

      await app.phone.advanceBy(SETTLE_MS);
      await app.captureSound();

      expect(await findSoundInRecordings(app, SPEECH_LEVEL)).toEqual([[]]);
    });

    test('into or across a pause', async () => {
      const app = await launchArmedApp({ settings });
      await app.phone.makeSound(SPEECH_LEVEL);
      const resumeListening = app.capture.pauseForPlayback();
      await app.phone.makeSound(SPEECH_LEVEL);

      resumeListening();
      await app.phone.advanceBy(SETTLE_MS);
      await app.captureSound();

      expect(await findSoundInRecordings(app, SPEECH_LEVEL)).toEqual([[]]);
    });
  });
});

test("a sound that the clip's length cut off is whole in the next recording", async () => {
  const app = await launchRecordingApp({ settings: { mode: 'audio' } }, CLIP_LENGTH_MS - 300);

  await app.phone.makeSound(CLAP_LEVEL, 300);
  await app.phone.makeSound(SPEECH_LEVEL, 200);
  await app.phone.advanceBy(CYCLE_MS);

  expect((await findSoundInRecordings(app, CLAP_LEVEL))[1]).toEqual([1.8, 1.9, 2]);
  expect((await findSoundInRecordings(app, SPEECH_LEVEL))[1]).toEqual([2.1, 2.2]);
});

test("a sound that decays below the trigger across the clip's end is whole in the next recording", async () => {
  const app = await launchRecordingApp({ settings: { mode: 'audio' } }, CLIP_LENGTH_MS - 1500);

  await app.phone.makeSound(CLAP_LEVEL, 300);
  await app.phone.makeSound(SPEECH_LEVEL, 1700);
  await app.phone.advanceBy(CYCLE_MS);

  expect((await findSoundInRecordings(app, SPEECH_LEVEL))[1]).toHaveLength(17);
});

test('a sound of 1 s takes one photo', async () => {
  const app = await launchArmedApp({ settings: { mode: 'photo' } });

  await app.phone.makeSound(CLAP_LEVEL, 1000);
  await app.phone.advanceBy(CYCLE_MS);

  expect(app.getRecordings()).toHaveLength(1);
});

test.each([
  [4000, 2],
  [6000, 1],
])('a sound %i ms before the end of a long cooldown gives %i recordings in all', async (offsetMs, expectedCount) => {
  const settings = { mode: 'audio', rearmCooldownSec: 10 } as const;
  const app = await launchRecordingApp({ settings }, CLIP_LENGTH_MS + 10_000 - offsetMs);

  await app.phone.makeSound();
  await app.phone.advanceBy(offsetMs + CYCLE_MS);

  expect(app.getRecordings()).toHaveLength(expectedCount);
});

test("a look-back recording is dated by its sound, and its length counts from the cooldown's end", async () => {
  const app = await launchRecordingApp({ settings: { mode: 'audio' } }, CLIP_LENGTH_MS + 900);

  await app.phone.makeSound(CLAP_LEVEL, 200);
  const createdAt = new Date(app.phone.clock.getEpochMs()).toISOString();
  await app.phone.advanceBy(CYCLE_MS);

  expect(app.getRecordings()[0]).toMatchObject({ createdAt, triggerLevel: CLAP_LEVEL, preRollSec: 2, durationSec: 9 });
});
