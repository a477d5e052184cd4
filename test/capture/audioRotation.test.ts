import { startInterval } from '../../src/core/time/timers';
import { MINUTE_MS } from '../../src/core/time/units';
import { launchArmedApp, listTemporaryPaths } from '../harness/captureDriver';
import { findSoundTimesSec } from '../harness/savedMedia';

test('after 5 minutes a new temporary audio file replaces the old one', async () => {
  const { phone } = await launchArmedApp();
  const firstPath = phone.microphone.getOutputPath();

  await phone.advanceBy(5 * MINUTE_MS);

  expect(phone.microphone.getOutputPath()).not.toBe(firstPath);
  expect(listTemporaryPaths(phone)).toEqual([phone.microphone.getOutputPath()]);
});

test('clicks postpone the rotation, but not beyond 7 minutes', async () => {
  const { phone } = await launchArmedApp();
  const firstPath = phone.microphone.getOutputPath();
  startInterval(phone.clock, 5000, () => phone.acousticScene.startSound(80, 100));

  await phone.advanceBy(6 * MINUTE_MS);
  expect(phone.microphone.getOutputPath()).toBe(firstPath);

  await phone.advanceBy(MINUTE_MS);
  expect(phone.microphone.getOutputPath()).not.toBe(firstPath);
});

test('a clip that runs across the fifth minute keeps its sound', async () => {
  const app = await launchArmedApp({ settings: { lengthSec: 120 } });
  await app.phone.advanceBy(4 * MINUTE_MS);
  await app.phone.makeSound(80);

  app.phone.acousticScene.startSound(95, 300, 110_000);
  await app.phone.advanceBy(121_000);

  expect(await findSoundTimesSec(app.phone, app.getRecordings()[0]!, 95)).toHaveLength(3);
});
