import { unzipSync, zipSync } from 'fflate';
import { zipWriter } from '../../src/adapters/zipWriter';
import type { TaskOptions } from '../../src/ports/media';
import { fakeFileSystem, File } from './libraryFakes/expoFileSystem';
import { fakeZipArchive } from './libraryFakes/reactNativeZipArchive';

jest.mock('expo-file-system', () => jest.requireActual('./libraryFakes/expoFileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./libraryFakes/expoFileSystem'));
jest.mock('react-native-zip-archive', () => jest.requireActual('./libraryFakes/reactNativeZipArchive'));

const ENTRIES = [
  { path: 'recordings/a.wav', fileName: '1a.wav' },
  { path: 'recordings/b.mp4', fileName: '2a.mp4' },
];
const SOURCE_URIS = ENTRIES.map(({ path }) => `file:///app/Documents/${path}`);
const OUTPUT_URI = 'file:///app/Caches/share/diary.zip';

function writeZip(options: Partial<TaskOptions> = {}) {
  const defaultOptions = { signal: new AbortController().signal, onProgress: () => {} };
  return zipWriter.writeZip(ENTRIES, 'cache/share/diary.zip', { ...defaultOptions, ...options });
}

async function readEntryTexts() {
  const entries = Object.entries(unzipSync(await new File(OUTPUT_URI).bytes()));
  return Object.fromEntries(entries.map(([fileName, bytes]) => [fileName, Buffer.from(bytes).toString()]));
}

beforeEach(() => {
  fakeZipArchive.reset();
  fakeFileSystem.reset();
  fakeFileSystem.writeText(SOURCE_URIS[0]!, 'audio');
  fakeFileSystem.writeText(SOURCE_URIS[1]!, 'video');
});

test('stores each file under its fileName', async () => {
  await writeZip();

  expect(await readEntryTexts()).toEqual({ '1a.wav': 'audio', '2a.mp4': 'video' });
});

test('leaves only the archive', async () => {
  await writeZip();

  expect(fakeFileSystem.listFileUris()).toEqual([...SOURCE_URIS, OUTPUT_URI]);
});

test('reports progress after each entry', async () => {
  const fractions: number[] = [];

  await writeZip({ onProgress: (fraction) => fractions.push(fraction) });

  expect(fractions).toEqual([0.5, 1]);
});

test('includes nothing that a killed process left', async () => {
  fakeFileSystem.writeText('file:///app/Caches/zip/entries/9a.wav', 'stale');
  fakeFileSystem.addEntry('file:///app/Caches/zip/archive.zip', zipSync({ '8a.wav': Uint8Array.of(1) }));

  await writeZip();

  expect(Object.keys(await readEntryTexts())).toEqual(['1a.wav', '2a.mp4']);
});

test.each([0.5, 1])('an abort at progress %d rejects and leaves no file', async (abortFraction) => {
  const controller = new AbortController();
  const onProgress = (fraction: number) => fraction === abortFraction && controller.abort();

  await expect(writeZip({ signal: controller.signal, onProgress })).rejects.toThrow(/cancelled|aborted/);

  expect(fakeFileSystem.listFileUris()).toEqual(SOURCE_URIS);
});

test('a full disk rejects and leaves no file', async () => {
  fakeZipArchive.maxSizeBytes = 8;

  await expect(writeZip()).rejects.toThrow(/No space|found 8/);

  expect(fakeFileSystem.listFileUris()).toEqual(SOURCE_URIS);
});
