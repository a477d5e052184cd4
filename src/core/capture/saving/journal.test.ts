import { WaveFile } from 'wavefile';
import { flushPromises } from '../../../../test/fakes/fakeClock';
import { createMemoryFileStore } from '../../../../test/fakes/memoryFileStore';
import { SAMPLE_RATE_HZ } from '../../../ports/microphone';
import { createJournal } from './journal';

function createTestJournal() {
  const files = createMemoryFileStore();
  const journal = createJournal({ files, logError: () => {} }, 'journal.wav');
  const readWav = () => new WaveFile(files.readFile('journal.wav'));

  return {
    ...journal,
    files,
    readWav,
    readSamples: () => [...readWav().getSamples()],
    /** `values` are 16-bit sample values. */
    async appendBuffer(...values: number[]) {
      journal.appendSamples(Float32Array.from(values, (value) => value / 32768));
      await flushPromises();
    },
  };
}

test('is a 16-bit mono WAV file with every buffer before it is closed', async () => {
  const journal = createTestJournal();

  await journal.appendBuffer(1, -2);
  await journal.appendBuffer(3, -4);

  expect(journal.readWav().fmt).toMatchObject({ numChannels: 1, bitsPerSample: 16, sampleRate: SAMPLE_RATE_HZ });
  expect(journal.readSamples()).toEqual([1, -2, 3, -4]);
});

test('rounds each sample, and clamps one beyond full scale', async () => {
  const journal = createTestJournal();

  await journal.appendBuffer(1.4, 1.6, -1.4, -1.6, 32768, 50000, -32768, -50000);

  expect(journal.readSamples()).toEqual([1, 2, -1, -2, 32767, 32767, -32768, -32768]);
});

test('writes the buffer of a failed write with the next one', async () => {
  const journal = createTestJournal();
  await journal.appendBuffer(1);
  journal.files.disk.freeSpaceBytes = 0;
  await journal.appendBuffer(2);
  journal.files.disk.freeSpaceBytes = 1000;

  await journal.appendBuffer(3);

  expect(journal.readSamples()).toEqual([1, 2, 3]);
});

test('can be closed again after a failure, and then has every buffer', async () => {
  const journal = createTestJournal();
  await journal.appendBuffer(1);
  journal.files.disk.freeSpaceBytes = 0;
  await journal.appendBuffer(2);
  await expect(journal.close()).rejects.toThrow('No space left');
  journal.files.disk.freeSpaceBytes = 1000;

  await journal.close();

  expect(journal.readSamples()).toEqual([1, 2]);
});

test.each([
  [false, 99],
  [true, 100],
])('isFull is %s after %d consecutive failed writes', async (expected, writeCount) => {
  const journal = createTestJournal();
  journal.files.disk.freeSpaceBytes = 0;

  for (let index = 0; index < writeCount; index++) await journal.appendBuffer(1);

  expect(journal.isFull()).toBe(expected);
});

test('creates no file without a buffer', async () => {
  const journal = createTestJournal();

  await journal.close();

  expect(journal.files.listPaths()).toEqual([]);
});
