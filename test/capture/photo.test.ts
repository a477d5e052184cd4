import { launchArmedApp, launchIdleApp } from '../harness/captureDriver';
import { findSoundTimesSec } from '../harness/savedMedia';

const settings = { mode: 'photo' } as const;

test('a sound-triggered photo keeps the pre-roll and 2 s of sound', async () => {
  const app = await launchArmedApp({ settings });

  await app.captureSound();

  const [photo] = app.getRecordings();
  expect(photo).toMatchObject({ kind: 'photo', audioPath: `recordings/${photo!.id}.wav`, preRollSec: 2 });
  expect(photo!.durationSec).toBeCloseTo(4);
});

test("the photo's sound file contains the sound", async () => {
  const app = await launchArmedApp({ settings });

  await app.captureSound(80);

  expect(await findSoundTimesSec(app.phone, app.getRecordings()[0]!, 80)).toEqual([1.8, 1.9, 2]);
});

test('a manual photo has no sound file and is not marked silent', async () => {
  const app = await launchIdleApp({ settings });

  await app.captureManually();

  expect(app.getRecordings()).toMatchObject([{ kind: 'photo', audioPath: null, isSilent: false }]);
});

test('Lite records video although the stored mode is photo', async () => {
  const app = await launchArmedApp({ settings, edition: 'lite' });

  await app.captureSound();

  expect(app.getRecordings()).toMatchObject([{ kind: 'video' }]);
});
