import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { dirname, join } from 'node:path';
import { convertToPcm16, createWavHeader } from '../src/core/media/wav';
import { SAMPLE_RATE_HZ } from '../src/ports/microphone';
import { generateScene } from '../test/fakes/soundScenes';
import { suggestTagsInDirectory } from './suggestTagsInDirectory';

let directory: string;

beforeEach(() => {
  directory = mkdtempSync(join(tmpdir(), 'suggest-tags-'));
  mkdirSync(join(directory, 'tagged'));
  mkdirSync(join(directory, 'untagged'));
});

afterEach(() => rmSync(directory, { recursive: true }));

function writeFile(path: string, content: string | Uint8Array) {
  mkdirSync(dirname(join(directory, path)), { recursive: true });
  writeFileSync(join(directory, path), content);
}

function writeWav(path: string, samples: Float32Array, sampleRateHz = SAMPLE_RATE_HZ) {
  const pcm = convertToPcm16(samples);
  writeFile(path, Buffer.concat([createWavHeader(sampleRateHz, pcm.length), pcm]));
}

test('returns a tag or null for each untagged file', async () => {
  [1, 1.02, 1.04].forEach((speed, index) => writeWav(`tagged/Dog/${index}.wav`, generateScene(['bark'], { speed })));
  writeWav('untagged/bark.WAV', generateScene(['bark'], { speed: 1.03, gain: 0.01 }));
  writeWav('untagged/knock.wav', generateScene(['knock']));
  writeWav('untagged/quiet.wav', generateScene([]));

  expect(await suggestTagsInDirectory(directory)).toEqual({ 'bark.WAV': 'Dog', 'knock.wav': null, 'quiet.wav': null });
});

test('skips hidden files and other file types', async () => {
  for (const path of ['tagged/notes.txt', 'untagged/notes.txt', 'untagged/._0.wav']) writeFile(path, 'text');

  expect(await suggestTagsInDirectory(directory)).toEqual({});
});

test.each(['tagged', 'untagged'])('names a missing %s directory', async (name) => {
  rmSync(join(directory, name), { recursive: true });

  await expect(suggestTagsInDirectory(directory)).rejects.toThrow(`Expected a directory at ${join(directory, name)}`);
});

test('names a file that is not WAV audio', async () => {
  writeFile('untagged/0.wav', 'This is not audio');

  await expect(suggestTagsInDirectory(directory)).rejects.toThrow(
    `Cannot read WAV file ${join(directory, 'untagged/0.wav')}`,
  );
});

test('rejects a sample rate that lacks the upper bands', async () => {
  writeWav('untagged/0.wav', new Float32Array(8000), 8000);

  await expect(suggestTagsInDirectory(directory)).rejects.toThrow('sampleRateHz must be at least 16000, received 8000');
});
