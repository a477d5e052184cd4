import { CLIP_LENGTH_MS, launchRecordingApp, relaunchApp } from '../harness/captureDriver';
import { findSoundTimesSec } from '../harness/savedMedia';
import type { TestPhoneOptions } from '../harness/testPhone';

const PRE_ROLL_SEC = 2;

describe.each<[string, TestPhoneOptions, number]>([
  ['an iOS video', { platform: 'ios' }, CLIP_LENGTH_MS],
  ['an Android video', { platform: 'android' }, CLIP_LENGTH_MS],
  ['a photo', { settings: { mode: 'photo' } }, 2000],
  ['an audio recording', { settings: { mode: 'audio' } }, CLIP_LENGTH_MS],
])('%s', (_name, options, lengthMs) => {
  test.each([0, 1000, lengthMs - 100, lengthMs + 100])(
    'keeps its sound up to a kill after %d ms',
    async (elapsedMs) => {
      const { phone } = await launchRecordingApp(options, elapsedMs);

      const recordings = (await relaunchApp(phone)).getRecordings();

      expect(recordings).toMatchObject([{ durationSec: PRE_ROLL_SEC + Math.min(elapsedMs, lengthMs) / 1000 }]);
      expect(await findSoundTimesSec(phone, recordings[0]!, 80)).toEqual([1.8, 1.9]);
    },
  );
});

test('a kill after 25 s keeps an iOS video up to its last fragment, and all of its sound', async () => {
  const { phone } = await launchRecordingApp({ settings: { lengthSec: 60 } }, 25_000);

  expect((await relaunchApp(phone)).getRecordings()).toMatchObject([
    { kind: 'video', durationSec: 20, isSilent: true },
    { kind: 'audio', durationSec: PRE_ROLL_SEC + 25 },
  ]);
});
