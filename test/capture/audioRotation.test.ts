import { getGapDurationMs } from '../../src/core/sessions/session';
import { startInterval } from '../../src/core/time/timers';
import { MINUTE_MS } from '../../src/core/time/units';
import {
  CLIP_LENGTH_MS,
  findSoundInRecordings,
  launchArmedApp,
  LEAD_IN_MS,
  listTemporaryPaths,
} from '../harness/captureDriver';
import { findSoundTimesSec } from '../harness/savedMedia';
import { SETTLE_MS } from '../harness/testPhone';

test('after 30 minutes a new temporary audio file replaces the old one', async () => {
  const { phone } = await launchArmedApp();
  const firstPath = phone.microphone.getOutputPath();

  await phone.advanceBy(30 * MINUTE_MS);

  expect(phone.microphone.getOutputPath()).not.toBe(firstPath);
  expect(listTemporaryPaths(phone)).toEqual([phone.microphone.getOutputPath()]);
});

test('clicks postpone the rotation, but not beyond 32 minutes', async () => {
  const { phone } = await launchArmedApp();
  const firstPath = phone.microphone.getOutputPath();
  startInterval(phone.clock, 5000, () => phone.acousticScene.startSound(80, 100));

  await phone.advanceBy(31 * MINUTE_MS);
  expect(phone.microphone.getOutputPath()).toBe(firstPath);

  await phone.advanceBy(MINUTE_MS);
  expect(phone.microphone.getOutputPath()).not.toBe(firstPath);
});

test('a clip that runs across the thirtieth minute keeps its sound', async () => {
  const app = await launchArmedApp({ settings: { lengthSec: 120 } });
  await app.phone.advanceBy(29 * MINUTE_MS);
  await app.phone.makeSound(80);

  app.phone.acousticScene.startSound(95, 300, 110_000);
  await app.phone.advanceBy(121_000);

  expect(await findSoundTimesSec(app.phone, app.getRecordings()[0]!, 95)).toHaveLength(3);
});

describe('when the rotation is due', () => {
  /** The file starts 200 ms after Arm, so the next buffer completes its thirtieth minute. */
  async function launchBeforeRotation() {
    const app = await launchArmedApp();
    await app.phone.advanceBy(30 * MINUTE_MS + 100 - LEAD_IN_MS);
    return app;
  }

  test('a restart that hangs is a gap', async () => {
    const app = await launchBeforeRotation();
    app.phone.microphone.injectFault('stop', 'hang');

    await app.phone.advanceBy(10_000);
    await app.disarmTrigger();

    expect(getGapDurationMs(app.getSessions()[0]!)).toBe(5200);
  });

  test('a sound whose onset is below the threshold is whole, with its pre-roll', async () => {
    const app = await launchBeforeRotation();

    await app.phone.makeSound(45, 200);
    await app.captureSound(80);

    expect(await findSoundInRecordings(app, 80)).toEqual([[1.8, 1.9, 2]]);
  });

  test('a sound whose buffers a busy JS thread delays is whole, with its pre-roll', async () => {
    const app = await launchBeforeRotation();

    app.phone.microphone.delayDelivery(700);
    app.phone.acousticScene.startSound(80, 300, 300);
    await app.phone.advanceBy(CLIP_LENGTH_MS + 2 * SETTLE_MS);

    expect(await findSoundInRecordings(app, 80)).toEqual([[1.8, 1.9, 2]]);
  });
});
