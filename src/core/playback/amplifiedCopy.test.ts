import { WaveFile } from 'wavefile';
import { createMuxDependencies } from '../../../test/fixtures/media/mediaFixtures';
import { writeAmplifiedCopy } from './amplifiedCopy';

/** 20 s, which is more than two chunks. */
const SAMPLE_COUNT = 320_000;

function createWav(amplitude: number, channelCount = 1) {
  const wav = new WaveFile();
  wav.fromScratch(channelCount, 16_000, '16', new Int16Array(SAMPLE_COUNT).fill(amplitude));
  return wav.toBuffer();
}

function prepareCopy(inputBytes = createWav(100)) {
  const dependencies = createMuxDependencies({ 'input.wav': inputBytes });
  const controller = new AbortController();
  const request = { inputPath: 'input.wav', outputPath: 'output.wav', signal: controller.signal };
  return { ...dependencies, controller, writeCopy: () => writeAmplifiedCopy(dependencies, request) };
}

test('writes the amplified samples as a WAV file', async () => {
  const { files, writeCopy } = prepareCopy();

  await writeCopy();

  expect(Buffer.compare(files.readFile('output.wav'), createWav(1600))).toBe(0);
});

test('leaves out bytes beyond the data size in the header', async () => {
  const { files, writeCopy } = prepareCopy(new Uint8Array(Buffer.concat([createWav(100), new Uint8Array(3)])));

  await writeCopy();

  expect(Buffer.compare(files.readFile('output.wav'), createWav(1600))).toBe(0);
});

test('leaves the input unchanged', async () => {
  const { files, writeCopy } = prepareCopy();

  await writeCopy();

  expect(Buffer.compare(files.readFile('input.wav'), createWav(100))).toBe(0);
});

test('does not take the space that recording needs', async () => {
  const { files, writeCopy } = prepareCopy();
  files.disk.freeSpaceBytes = 100_500_000;

  expect(await writeCopy()).toBe('noSpace');
  expect(files.listPaths()).toEqual(['input.wav']);
});

test('an abort leaves no output', async () => {
  const { files, controller, writeCopy } = prepareCopy();

  const completion = writeCopy();
  controller.abort();

  await expect(completion).rejects.toThrow('aborted');
  expect(files.listPaths()).toEqual(['input.wav']);
});

test.each([
  ['stereo', () => createWav(100, 2)],
  ['truncated', () => createWav(100).slice(0, 1000)],
  ['empty', () => new Uint8Array()],
])('rejects a file that is %s', async (_, createBytes) => {
  await expect(prepareCopy(createBytes()).writeCopy()).rejects.toThrow('not a complete 16-bit mono WAV file');
});
