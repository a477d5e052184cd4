import { createSyntheticAudio, readSyntheticAudioLevels } from '../../../test/fakes/syntheticMedia';
import { createMuxDependencies, parseMedia, readMediaFixture } from '../../../test/fixtures/media/mediaFixtures';
import { cutAudio, type CutAudioRequest } from './cutAudio';
import { UnreadableMediaError } from './UnreadableMediaError';

async function cutFixtureAudio(overrides: Partial<CutAudioRequest>, audio: Uint8Array = readMediaFixture('aac.m4a')) {
  const dependencies = createMuxDependencies({ audio });
  await cutAudio(dependencies, { audioPath: 'audio', startSec: 0, endSec: 1, outputPath: 'cut', ...overrides });
  return dependencies.files.contents.get('cut')!;
}

test('copies the audio between startSec and endSec', async () => {
  const bytes = await cutFixtureAudio(
    { startSec: 0.2, endSec: 0.5 },
    await createSyntheticAudio([10, 20, 30, 90, 40, 50]),
  );

  expect(await readSyntheticAudioLevels(bytes)).toEqual([30, 90, 40]);
});

test('writes AAC of the exact length when the range splits packets', async () => {
  const bytes = await cutFixtureAudio({ startSec: 1, endSec: 3.5 });

  expect(await parseMedia(bytes)).toMatchObject({ container: 'MP4', codecs: ['aac'], durationSec: 2.5 });
});

test('clamps the range to the file', async () => {
  const bytes = await cutFixtureAudio({ startSec: -2, endSec: 60 });

  expect((await parseMedia(bytes)).durationSec).toBeCloseTo(6);
});

test('reports the file as unreadable when the range is after its end', async () => {
  await expect(cutFixtureAudio({ startSec: 6, endSec: 8 })).rejects.toThrow(UnreadableMediaError);
});

test.each([{ outputPath: 'audio' }, { startSec: 2, endSec: 1 }])('rejects the request %p', async (overrides) => {
  await expect(cutFixtureAudio(overrides)).rejects.toThrow(RangeError);
});
