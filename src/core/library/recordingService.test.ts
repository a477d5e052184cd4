import { failStorage } from '../../../test/harness/captureDriver';
import { listIds, loadTestLibrary } from '../../../test/harness/testLibrary';
import type { TestPhone } from '../../../test/harness/testPhone';

const ignoreProgress = () => {};

describe('updateRecording', () => {
  test('simultaneous changes of different fields both survive', async () => {
    const { recordings, loadStoredState } = await loadTestLibrary([{ id: 'a' }]);

    await Promise.all([recordings.setNote('a', 'Fox'), recordings.updateRecording('a', { isWatched: true })]);

    expect((await loadStoredState()).recordings).toMatchObject([{ note: 'Fox', isWatched: true }]);
  });

  test('a note of 2,000 characters is read back', async () => {
    const { recordings, loadStoredState } = await loadTestLibrary([{ id: 'a' }]);
    const note = 'n'.repeat(2000);

    await recordings.setNote('a', note);

    expect((await loadStoredState()).recordings).toMatchObject([{ note }]);
  });

  test('a note of white space is stored as no note', async () => {
    const { recordings, loadStoredState } = await loadTestLibrary([{ id: 'a', note: 'Fox' }]);

    await recordings.setNote('a', ' \n');

    expect((await loadStoredState()).recordings).toMatchObject([{ note: '' }]);
  });

  test('rejects a longer note', async () => {
    const { recordings } = await loadTestLibrary([{ id: 'a' }]);

    await expect(recordings.setNote('a', 'n'.repeat(2001))).rejects.toThrow('received 2001');
  });
});

describe('deleteRecordings', () => {
  async function loadPhotoAndVideo() {
    const core = await loadTestLibrary([{ id: 'a', kind: 'photo', audioPath: 'recordings/a.wav' }, { id: 'b' }]);
    const deleteAll = () => core.recordings.deleteRecordings(core.library.store.getState().recordings, ignoreProgress);
    return { ...core, deleteAll };
  }

  async function listIdsAfterLaunch(phone: TestPhone) {
    phone.interceptStorage(null);
    return listIds((await phone.launchApp()).library.store.getState().recordings);
  }

  test('leaves no file, row or tombstone', async () => {
    const { phone, deleteAll } = await loadPhotoAndVideo();

    await deleteAll();

    expect(phone.files.listPaths()).toEqual([]);
    expect([...phone.keyValueStore.values.keys()]).toEqual([]);
  });

  test('removes no file if the row write fails', async () => {
    const { phone, deleteAll } = await loadPhotoAndVideo();
    const paths = phone.files.listPaths();
    failStorage(phone, 'writeBatch');

    await expect(deleteAll()).rejects.toThrow('Injected I/O error');

    expect(phone.files.listPaths()).toEqual(paths);
  });

  test.each(['recordings/a.jpg', 'recordings/a.wav', 'thumbs/a.jpg', 'recordings/b.mp4', 'thumbs/b.jpg'])(
    'launch completes a deletion that was killed before %s',
    async (killPath) => {
      const { phone, deleteAll } = await loadPhotoAndVideo();
      phone.interceptStorage((_, path) => void (path === killPath && phone.killProcess()));

      void deleteAll();
      await phone.advanceBy(0);

      expect(phone.files.listPaths()).toContain(killPath);
      expect(await listIdsAfterLaunch(phone)).toEqual([]);
      expect(phone.files.listPaths().filter((path) => /^(recordings|thumbs)/.test(path))).toEqual([]);
    },
  );

  test("reports a photo's sound that cannot be deleted, which launch does not restore", async () => {
    const { phone, deleteAll } = await loadPhotoAndVideo();
    failStorage(phone, 'deleteFile', 'recordings/a.wav');

    const { failed } = await deleteAll();

    expect(listIds(failed)).toEqual(['a']);
    expect(await listIdsAfterLaunch(phone)).toEqual([]);
  });

  test('a tombstone does not delete a recording that was imported again', async () => {
    const { phone, library, deleteAll } = await loadPhotoAndVideo();
    const video = library.getRecording('b')!;
    failStorage(phone, 'deleteFile', 'thumbs/b.jpg');
    await deleteAll();

    await phone.storeRecording(video);

    expect(await listIdsAfterLaunch(phone)).toEqual(['b']);
    expect(phone.files.listPaths()).toContain('recordings/b.mp4');
  });
});
