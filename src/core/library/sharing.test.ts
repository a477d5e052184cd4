import { createRecording } from '../../../test/fakes/factories';
import { loadTestLibrary } from '../../../test/harness/testLibrary';
import { SHARE_DIRECTORY } from '../../ports/media';
import { getSharedFiles, MAX_SHARE_RECORDING_COUNT } from './sharing';

const ignoreProgress = () => {};

test('a shared file is named by the time in its own UTC offset', () => {
  const recording = createRecording({ createdAt: '2027-01-07T18:42:07.250Z', utcOffsetMinutes: 660 });

  expect(getSharedFiles(recording)).toEqual([{ path: recording.filePath, fileName: '2027-01-08_05-42-07_250.mp4' }]);
});

test('a photo is shared with its sound, under the same name', () => {
  const recording = createRecording({
    kind: 'photo',
    audioPath: 'recordings/a.m4a',
    createdAt: '2027-01-08T05:42:07.250Z',
  });

  expect(getSharedFiles(recording)).toMatchObject([
    { fileName: '2027-01-08_05-42-07_250.jpg' },
    { fileName: '2027-01-08_05-42-07_250.m4a' },
  ]);
});

test('an audio recording is shared as a WAV file', () => {
  const recording = createRecording({ kind: 'audio', createdAt: '2027-01-08T05:42:07.250Z' });

  expect(getSharedFiles(recording)).toMatchObject([{ fileName: '2027-01-08_05-42-07_250.wav' }]);
});

test('the copies of a share stay until the next share', async () => {
  const { sharing, library, phone } = await loadTestLibrary([
    { id: 'a' },
    { id: 'b', createdAt: '2027-01-01T10:00:00.000Z' },
  ]);

  for (const id of ['a', 'b']) await sharing.shareRecordings([library.getRecording(id)!], ignoreProgress);

  expect(await phone.files.listFileNames(SHARE_DIRECTORY)).toEqual(['2027-01-01_10-00-00_000.mp4']);
});

test('refuses more recordings than a share sheet carries', async () => {
  const { sharing } = await loadTestLibrary();
  const recordings = Array.from({ length: MAX_SHARE_RECORDING_COUNT + 1 }, () => createRecording());

  expect(await sharing.shareRecordings(recordings, ignoreProgress)).toBe('tooMany');
});

test('refuses when the copies would not fit', async () => {
  const { sharing, library, phone } = await loadTestLibrary([{ sizeBytes: 600 }, { sizeBytes: 600 }]);
  phone.files.disk.freeSpaceBytes = 1000;

  expect(await sharing.shareRecordings(library.store.getState().recordings, ignoreProgress)).toBe('noSpace');
});
