import { AudioSample, AudioSampleSource, BufferTarget, Output, WavOutputFormat, type AudioCodec } from 'mediabunny';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createToneBuffer } from '../test/fakes/signals';
import { replayFile } from './replayFile';

const LEVEL_60 = { mode: 'level', threshold: 60 } as const;
const directory = mkdtempSync(join(tmpdir(), 'replay-'));
const path = join(directory, 'input.wav');

afterAll(() => rmSync(directory, { recursive: true }));

function matchTimesSec(timesSec: number[]) {
  return timesSec.map((timeSec) => expect.closeTo(timeSec, 6));
}

function repeatLevel(level: number, bufferCount: number): number[] {
  return new Array(bufferCount).fill(level);
}

/** Writes 100 ms of a tone for each level, after a metadata chunk. */
async function writeWav(
  levels: number[],
  { codec = 'pcm-s16' as AudioCodec, sampleRate = 16_000, numberOfChannels = 1, maxFrameCount = Infinity } = {},
) {
  const frames = levels.flatMap((level) => [...createToneBuffer(level, 440, sampleRate)]).slice(0, maxFrameCount);
  const data = Float32Array.from(frames.flatMap((sample) => new Array(numberOfChannels).fill(sample)));
  const output = new Output({ format: new WavOutputFormat(), target: new BufferTarget() });
  const source = new AudioSampleSource({ codec });
  output.addAudioTrack(source);
  output.setMetadataTags({ title: 'Fixture' });
  await output.start();
  const sample = new AudioSample({ data, format: 'f32', numberOfChannels, sampleRate, timestamp: 0 });
  await source.add(sample);
  sample.close();
  await output.finalize();
  writeFileSync(path, new Uint8Array(output.target.buffer!));
}

test.each([
  { codec: 'pcm-u8', sampleRate: 8000 },
  { codec: 'pcm-s16', sampleRate: 22_050 },
  { codec: 'pcm-s24', sampleRate: 44_100, numberOfChannels: 2 },
  { codec: 'pcm-s32', sampleRate: 48_000 },
  { codec: 'pcm-f32', sampleRate: 96_000 },
] as const)('reports the end of each triggered buffer of %j', async (format) => {
  await writeWav([58, 58, 62, 62, 62, 58], format);

  expect(await replayFile(path, LEVEL_60)).toEqual(matchTimesSec([0.4, 0.5]));
});

test('reports the end of the file for a short last buffer', async () => {
  await writeWav([70, 70], { maxFrameCount: 2400 });

  expect(await replayFile(path, LEVEL_60)).toEqual(matchTimesSec([0.15]));
});

test('suggests a threshold from the first 5 s only', async () => {
  await writeWav([...repeatLevel(30, 50), 39, 39, 41, 41, 90, 90]);

  expect(await replayFile(path, { mode: 'suggestedLevel' })).toEqual(matchTimesSec([5.4, 5.5, 5.6]));
});

test('suggests a threshold from the whole of a file shorter than 5 s', async () => {
  await writeWav([...repeatLevel(30, 8), 70, 70]);

  expect(await replayFile(path, { mode: 'suggestedLevel' })).toEqual(matchTimesSec([1]));
});

test.each([16_000, 48_000])('fires the adaptive trigger at the same times at %d Hz', async (sampleRate) => {
  await writeWav([...repeatLevel(20, 20), 70, 70], { sampleRate });

  expect(await replayFile(path, { mode: 'adaptive', sensitivity: 'medium' })).toEqual(matchTimesSec([2.1, 2.2]));
});

test('rejects a file that is not a WAV file', async () => {
  writeFileSync(path, 'This is a text file.');

  await expect(replayFile(path, LEVEL_60)).rejects.toThrow('unsupported or unrecognizable format');
});

test('rejects a missing file', async () => {
  await expect(replayFile(join(directory, 'missing.wav'), LEVEL_60)).rejects.toThrow('no such file');
});

test('rejects a big-endian file', async () => {
  await writeWav([70, 70]);
  writeFileSync(path, readFileSync(path).fill('RIFX', 0, 4));

  await expect(replayFile(path, LEVEL_60)).rejects.toThrow('Big-endian WAV (RIFX) is not supported');
});
