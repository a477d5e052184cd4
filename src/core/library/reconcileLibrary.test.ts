import { failStorage } from '../../../test/harness/captureDriver';
import { listIds, loadTestLibrary } from '../../../test/harness/testLibrary';
import { reconcileLibrary } from './reconcileLibrary';

const PHOTO_WITH_SOUND = { id: 'a', kind: 'photo', audioPath: 'recordings/a.m4a', durationSec: 4 } as const;

type TestLibrary = Awaited<ReturnType<typeof loadTestLibrary>>;

async function reconcileRows({ adapters, library, loadStoredState }: TestLibrary, pendingIds: string[] = []) {
  await reconcileLibrary({ ...adapters, library }, new Set(pendingIds));
  return (await loadStoredState()).recordings;
}

test('the sound of a photo whose file is missing becomes an audio recording', async () => {
  const core = await loadTestLibrary([PHOTO_WITH_SOUND]);
  await core.phone.files.deleteFile('recordings/a.jpg');

  expect(await reconcileRows(core)).toMatchObject([{ kind: 'audio', filePath: 'recordings/a.m4a', durationSec: 4 }]);
});

test('the sound of a photo whose file is missing keeps its note, date and session', async () => {
  const fields = { note: 'Owl', createdAt: '2026-12-01T02:00:00.000Z', sessionId: 'night' };
  const core = await loadTestLibrary([{ ...PHOTO_WITH_SOUND, ...fields }]);
  await core.phone.files.deleteFile('recordings/a.jpg');

  expect(await reconcileRows(core)).toMatchObject([fields]);
});

test('a row with one invalid field keeps its note and tags', async () => {
  const edits = { note: 'Owl', tagIds: ['garden'], updatedAtMs: { note: 5 } };
  const core = await loadTestLibrary([{ id: 'a', peakLevel: 500, ...edits }]);

  expect(await reconcileRows(core)).toMatchObject([{ id: 'a', peakLevel: null, ...edits }]);
});

test('a row without its file is removed, with its thumbnail', async () => {
  const core = await loadTestLibrary([{ id: 'a' }, { id: 'b' }]);
  await core.phone.files.deleteFile('recordings/a.mp4');

  expect(listIds(await reconcileRows(core))).toEqual(['b']);
  expect(core.phone.files.listPaths()).toEqual(['recordings/b.mp4', 'thumbs/b.jpg']);
});

test('a row without any of its files is removed', async () => {
  const core = await loadTestLibrary([PHOTO_WITH_SOUND]);
  core.phone.files.contents.clear();

  expect(await reconcileRows(core)).toEqual([]);
});

test.each([
  ['thumbs/a.jpg', { thumbnailPath: null, audioPath: 'recordings/a.m4a' }],
  ['recordings/a.m4a', { thumbnailPath: 'thumbs/a.jpg', audioPath: null, isSilent: true }],
])('a missing %s costs only its reference', async (path, expectedRow) => {
  const core = await loadTestLibrary([PHOTO_WITH_SOUND]);
  await core.phone.files.deleteFile(path);

  expect(await reconcileRows(core)).toMatchObject([expectedRow]);
});

test.each([
  { id: 'a', kind: 'video', durationSec: 7, orientation: 'landscapeLeft' },
  { id: 'a', kind: 'photo', audioPath: 'recordings/a.m4a' },
  { id: 'a', kind: 'audio', durationSec: 3 },
] as const)('a $kind without a row gets one from its files', async (row) => {
  const core = await loadTestLibrary([row]);
  const { sizeBytes } = core.library.getRecording('a')!;
  await core.library.commitChange(() => ({ removedRecordingIds: ['a'] }));

  expect(await reconcileRows(core)).toMatchObject([{ ...row, sizeBytes, trigger: 'unknown' }]);
});

test('an unplayable video without a row is kept for the user to judge', async () => {
  const core = await loadTestLibrary();
  core.phone.files.writeFile('recordings/a.mp4', new Uint8Array(10));

  expect(await reconcileRows(core)).toMatchObject([{ id: 'a', durationSec: null }]);
});

test('files of a pending capture and unknown files are left alone', async () => {
  const core = await loadTestLibrary();
  const paths = ['recordings/.nomedia', 'recordings/notes.txt', 'recordings/pending.jpg', 'recordings/pending.m4a'];
  for (const path of paths) core.phone.files.writeFile(path, new Uint8Array(10));

  expect(await reconcileRows(core, ['pending'])).toEqual([]);
  expect(core.phone.files.listPaths()).toEqual(paths);
});

test.each(['recordings', 'thumbs'])('a failed listing of %s changes no row', async (directory) => {
  const core = await loadTestLibrary([{ id: 'a' }]);
  failStorage(core.phone, 'listFileNames', directory);

  await expect(reconcileRows(core)).rejects.toThrow('Injected I/O error');

  expect(core.phone.keyValueStore.statistics.writtenRowCount).toBe(0);
});

test('a consistent library costs one listing per directory and one query', async () => {
  const { adapters, library, phone } = await loadTestLibrary([PHOTO_WITH_SOUND, { id: 'b' }]);
  const calls: string[] = [];
  phone.interceptStorage((methodName, path) => void calls.push(`${methodName} ${path}`));

  await reconcileLibrary({ ...adapters, library }, new Set());

  expect(calls).toEqual(['listFileNames recordings', 'listFileNames thumbs', 'listEntries tombstone:']);
});
