import { shareSheet } from '../../src/adapters/shareSheet';
import { fakeFileSystem } from './libraryFakes/expoFileSystem';
import { fakeShareSheet } from './libraryFakes/shareLibraries';

jest.mock('expo-file-system', () => jest.requireActual('./libraryFakes/expoFileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./libraryFakes/expoFileSystem'));
jest.mock('expo-sharing', () => jest.requireActual('./libraryFakes/shareLibraries'));
jest.mock('react-native-share', () => jest.requireActual('./libraryFakes/shareLibraries'));

const VIDEO = { path: 'recordings/a.mp4', fileName: '2027-01-08 05.42.07.mp4' };
const PHOTO = { path: 'recordings/b.jpg', fileName: '2027-01-08 01.31.00.jpg' };

function ignoreProgress() {}

beforeEach(() => {
  fakeShareSheet.reset();
  fakeFileSystem.reset();
  fakeFileSystem.writeText('file:///app/Documents/recordings/a.mp4', 'video');
  fakeFileSystem.writeText('file:///app/Documents/recordings/b.jpg', 'photo');
});

test('shares one file under its fileName', async () => {
  await shareSheet.shareFiles([VIDEO], ignoreProgress);

  expect(fakeShareSheet.receivedFiles).toEqual({ [VIDEO.fileName]: 'video' });
});

test('shares several files under their fileNames', async () => {
  await shareSheet.shareFiles([VIDEO, PHOTO], ignoreProgress);

  expect(fakeShareSheet.receivedFiles).toEqual({ [VIDEO.fileName]: 'video', [PHOTO.fileName]: 'photo' });
});

test('replaces the copy from an earlier share', async () => {
  await shareSheet.shareFiles([VIDEO], ignoreProgress);

  await shareSheet.shareFiles([{ ...VIDEO, path: PHOTO.path }], ignoreProgress);

  expect(fakeShareSheet.receivedFiles).toEqual({ [VIDEO.fileName]: 'photo' });
});

test('shares a file that is already in the share directory', async () => {
  fakeFileSystem.writeText('file:///app/Caches/share/diary.zip', 'archive');

  await shareSheet.shareFiles([{ path: 'cache/share/diary.zip', fileName: 'diary.zip' }], ignoreProgress);

  expect(fakeShareSheet.receivedFiles).toEqual({ 'diary.zip': 'archive' });
});

test('reports each copy', async () => {
  const copiedCounts: number[] = [];

  await shareSheet.shareFiles([VIDEO, PHOTO], (copiedCount) => copiedCounts.push(copiedCount));

  expect(copiedCounts).toEqual([1, 2]);
});

test('resolves when the user cancels', async () => {
  fakeShareSheet.userCancels = true;

  await expect(shareSheet.shareFiles([VIDEO, PHOTO], ignoreProgress)).resolves.toBeUndefined();
});

test('rejects two files with one fileName', async () => {
  await expect(shareSheet.shareFiles([VIDEO, { ...VIDEO, path: PHOTO.path }], ignoreProgress)).rejects.toThrow(
    'fileName must be unique',
  );
});
