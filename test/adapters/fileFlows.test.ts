// The core's sharing, diary and backup services over the real file, share, Photos, PDF, ZIP and picker adapters.
import { Platform } from 'react-native';
import { directoryPicker } from '../../src/adapters/files/directoryPicker';
import { fileStore } from '../../src/adapters/files/fileStore';
import { pdfRenderer } from '../../src/adapters/pdfRenderer';
import { permissions } from '../../src/adapters/permissions';
import { photoLibrary } from '../../src/adapters/photoLibrary';
import { shareSheet } from '../../src/adapters/shareSheet';
import { zipWriter } from '../../src/adapters/zipWriter';
import type { Recording } from '../../src/core/library/recording';
import { createArchiveFile, createDiaryFile } from '../export/diaryHarness';
import { launchTestApp } from '../export/testApp';
import { fakeFileSystem, DOWNLOADS_TREE_URI, EXTERNAL_STORAGE_TREE_URI, Paths } from './libraryFakes/expoFileSystem';
import { fakePhotoLibrary } from './libraryFakes/expoMediaLibrary';
import { fakePermissions } from './libraryFakes/expoPermission';
import { fakeShareSheet } from './libraryFakes/shareLibraries';
import { isIos } from './platform';

jest.mock('../../src/adapters/files/documentListing', () => jest.requireActual('./libraryFakes/expoFileSystem'));
jest.mock('expo-camera', () => jest.requireActual('./libraryFakes/expoPermission'));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-file-system', () => jest.requireActual('./libraryFakes/expoFileSystem'));
jest.mock('expo-file-system/legacy', () => jest.requireActual('./libraryFakes/expoFileSystem'));
jest.mock('expo-location', () => jest.requireActual('./libraryFakes/expoPermission'));
jest.mock('expo-media-library', () => jest.requireActual('./libraryFakes/expoMediaLibrary'));
jest.mock('expo-notifications', () => jest.requireActual('./libraryFakes/expoNotifications'));
jest.mock('expo-print', () => jest.requireActual('./libraryFakes/expoPrint'));
jest.mock('expo-sharing', () => jest.requireActual('./libraryFakes/shareLibraries'));
jest.mock('react-native-share', () => jest.requireActual('./libraryFakes/shareLibraries'));
jest.mock('react-native-zip-archive', () => jest.requireActual('./libraryFakes/reactNativeZipArchive'));

const ANDROID_10_API_LEVEL = 29;
const IOS_DIRECTORY_URI = 'file:///File%20Provider%20Storage/My%20Backup';
const TWO_VIDEOS = [
  { createdAt: '2027-01-08T05:42:07.250Z', note: 'Barking again' },
  { createdAt: '2027-01-08T01:31:00.000Z', durationSec: 2 },
];

function ignoreProgress() {}

function readMediaText({ filePath }: Recording) {
  return fakeFileSystem.readText(fileStore.getUri(filePath));
}

async function launchApp(storedRecordings: Partial<Recording>[] = TWO_VIDEOS) {
  const app = await launchTestApp(async (phone) => {
    for (const recording of storedRecordings) await phone.storeRecording(recording);
    for (const path of phone.files.listPaths())
      fakeFileSystem.addEntry(fileStore.getUri(path), phone.files.readFile(path));
    Object.assign(phone.adapters, {
      files: fileStore,
      directoryPicker,
      pdfRenderer,
      permissions,
      photoLibrary,
      shareSheet,
      zipWriter,
    });
  });
  expect(app.phone.loggedErrors).toEqual([]);
  return { ...app, recordings: app.services.library.store.getState().recordings };
}

beforeEach(() => {
  for (const fake of [fakeFileSystem, fakePermissions, fakePhotoLibrary, fakeShareSheet]) fake.reset();
  fakeFileSystem.addEntry(IOS_DIRECTORY_URI, null);
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(isIos ? '18.0' : ANDROID_10_API_LEVEL);
});

test('shared recordings arrive under their dates and times', async () => {
  const { services, recordings } = await launchApp();

  await services.sharing.shareRecordings(recordings, ignoreProgress);

  expect(fakeShareSheet.receivedFiles).toEqual({
    '2027-01-08_05-42-07_250.mp4': readMediaText(recordings[0]!),
    '2027-01-08_01-31-00_000.mp4': readMediaText(recordings[1]!),
  });
});

test('a full phone shares only where a copy is a clone', async () => {
  const { services, recordings } = await launchApp();
  fakeFileSystem.freeSpaceBytes = 0;

  expect(await services.sharing.shareRecordings(recordings, ignoreProgress)).toBe(isIos ? 'shared' : 'noSpace');
});

test('Save to Photos asks for its permission and adds each video', async () => {
  const { services, recordings } = await launchApp();

  await services.sharing.saveToPhotos(recordings, ignoreProgress);

  expect(fakePhotoLibrary.assetTexts).toEqual(recordings.map(readMediaText));
});

test('a printed diary reaches the share sheet', async () => {
  const diaryFile = await createDiaryFile(await launchApp(), 'pdf');

  await shareSheet.shareFiles([diaryFile], ignoreProgress);

  expect(fakeShareSheet.receivedFiles).toEqual({ [diaryFile.fileName]: expect.stringContaining('Barking again') });
});

test('a diary and its clips reach the share sheet as one ZIP', async () => {
  const zipFile = await createArchiveFile(await launchApp(), { selection: 'all', isSoundOnly: false });

  await shareSheet.shareFiles([zipFile], ignoreProgress);

  expect(fakeShareSheet.receivedFiles).toEqual({
    'Noise-diary_2027-01-07.zip': expect.stringMatching(/[0-9a-f]{64} {2}R2_2027-01-08_05-42-07_250\.mp4/),
  });
});

test.each(isIos ? [IOS_DIRECTORY_URI] : [EXTERNAL_STORAGE_TREE_URI, DOWNLOADS_TREE_URI])(
  'a fresh install imports the library that was exported to %s',
  async (directoryUri) => {
    fakeFileSystem.pickerResult = directoryUri;
    const { services, recordings } = await launchApp();
    const expectedTexts = recordings.map(readMediaText);
    await services.backup.runTransfer('export');
    Paths.document.delete();
    Paths.document.create({ intermediates: true });
    const { backup, library } = (await launchApp([])).services;

    await backup.runTransfer('import');

    expect(library.store.getState().recordings).toMatchObject(TWO_VIDEOS);
    expect(library.store.getState().recordings.map(readMediaText)).toEqual(expectedTexts);
  },
);
