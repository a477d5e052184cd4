import { fileStore } from '../../src/adapters/files/fileStore';
import { fakeFileSystem, FileHandle } from './libraryFakes/expoFileSystem';

jest.mock('expo-file-system', () => jest.requireActual('./libraryFakes/expoFileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./libraryFakes/expoFileSystem'));
jest.useFakeTimers();

const CAMERA_PATH = 'cache/Camera/a.mov';
const WRITTEN_AT_MS = 1_799_385_600_000;

beforeEach(() => {
  jest.setSystemTime(WRITTEN_AT_MS);
  fakeFileSystem.reset();
  fakeFileSystem.writeText('file:///app/Caches/Camera/a.mov', 'video');
});

test.each([
  ['recordings/a.mp4', 'file:///app/Documents/recordings/a.mp4'],
  ['cache/share/a.mp4', 'file:///app/Caches/share/a.mp4'],
  ['cached/a.mp4', 'file:///app/Documents/cached/a.mp4'],
])('getUri resolves %s to %s', (path, uri) => {
  expect(fileStore.getUri(path)).toBe(uri);
});

test('listFileNames rejects for a directory that exists but cannot be read', async () => {
  fakeFileSystem.unreadableUris.add('file:///app/Caches/Camera');

  await expect(fileStore.listFileNames('cache/Camera')).rejects.toThrow('could not be read');
});

test('listFileNames rejects when the document directory cannot be read', async () => {
  fakeFileSystem.unreadableUris.add('file:///app/Documents');

  await expect(fileStore.listFileNames('recordings')).rejects.toThrow('could not be read');
});

test("a reader returns a copy, because Hermes does not count the library's buffer", async () => {
  const libraryBytes = Uint8Array.of(1, 2, 3);
  jest.spyOn(FileHandle.prototype, 'readBytes').mockReturnValueOnce(libraryBytes);

  const bytes = await (await fileStore.openReader(CAMERA_PATH)).readBytes(0, 3);
  libraryBytes.fill(0);

  expect([...bytes]).toEqual([1, 2, 3]);
});

test('a writer overwrites bytes at an earlier offset', async () => {
  const writer = await fileStore.openWriter('pending/a.mp4');

  await writer.writeBytes(Buffer.from('0000mdat'), 0);
  await writer.writeBytes(Buffer.from('8'), 3);

  expect(fakeFileSystem.readText('file:///app/Documents/pending/a.mp4')).toBe('0008mdat');
});

test("moveFile creates the destination's directory", async () => {
  await fileStore.moveFile(CAMERA_PATH, 'pending/b.mov');

  expect(fakeFileSystem.listFileUris()).toEqual(['file:///app/Documents/pending/b.mov']);
});

test('moveFile rejects an existing destination and keeps both files', async () => {
  fakeFileSystem.writeText('file:///app/Documents/pending/b.mov', 'other');

  await expect(fileStore.moveFile(CAMERA_PATH, 'pending/b.mov')).rejects.toThrow('already exists');
  expect(fakeFileSystem.listFileUris().map(fakeFileSystem.readText)).toEqual(['video', 'other']);
});

test('getSizeBytes reports the size', async () => {
  expect(await fileStore.getSizeBytes(CAMERA_PATH)).toBe(5);
});

test('getModifiedAtMs reports the last write, also after a move', async () => {
  jest.advanceTimersByTime(60_000);
  await fileStore.moveFile(CAMERA_PATH, 'pending/b.mov');

  expect(await fileStore.getModifiedAtMs('pending/b.mov')).toBe(WRITTEN_AT_MS);
});

test.each(['getSizeBytes', 'getModifiedAtMs'] as const)('%s rejects for a missing file', async (method) => {
  await expect(fileStore[method]('pending/b.mov')).rejects.toThrow('File does not exist: pending/b.mov');
});

test('getFreeSpaceBytes reports the space that the app can use', async () => {
  expect(await fileStore.getFreeSpaceBytes()).toBe(fakeFileSystem.freeSpaceBytes);
});

test('getFreeSpaceBytes reports a change since its first call', async () => {
  await fileStore.getFreeSpaceBytes();

  fakeFileSystem.freeSpaceBytes = 1000;

  expect(await fileStore.getFreeSpaceBytes()).toBe(1000);
});
