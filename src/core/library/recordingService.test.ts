import { failStorage } from '../../../test/harness/captureDriver';
import { listIds, loadTestLibrary } from '../../../test/harness/testLibrary';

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

  test('rejects a longer note', async () => {
    const { recordings } = await loadTestLibrary([{ id: 'a' }]);

    await expect(recordings.setNote('a', 'n'.repeat(2001))).rejects.toThrow('received 2001');
  });
});

describe('deleteRecordings', () => {
  test('deletes a photo with its thumbnail and its sound', async () => {
    const { recordings, library, phone } = await loadTestLibrary([
      { id: 'a', kind: 'photo', audioPath: 'recordings/a.m4a' },
    ]);

    await recordings.deleteRecordings(library.store.getState().recordings, ignoreProgress);

    expect(phone.files.listPaths()).toEqual([]);
  });

  test.each([
    ['recordings/a.mp4', ['a']],
    ['thumbs/a.jpg', []],
  ])('a failure on %s reports and keeps the rows %j', async (path, expectedIds) => {
    const { recordings, library, phone, loadStoredState } = await loadTestLibrary([{ id: 'a' }, { id: 'b' }]);
    failStorage(phone, 'deleteFile', path);

    const { failed } = await recordings.deleteRecordings(library.store.getState().recordings, ignoreProgress);

    expect(listIds(failed)).toEqual(expectedIds);
    expect(listIds((await loadStoredState()).recordings)).toEqual(expectedIds);
  });
});

describe('createThumbnail', () => {
  test('a thumbnailer that hangs does not block the next thumbnail', async () => {
    const { recordings, library, phone } = await loadTestLibrary([
      { id: 'a', thumbnailPath: null },
      { id: 'b', thumbnailPath: null },
    ]);
    jest.spyOn(phone.thumbnailer, 'createVideoThumbnail').mockReturnValueOnce(new Promise(() => {}));

    for (const recording of library.store.getState().recordings) void recordings.createThumbnail(recording);
    await phone.advanceBy(15_000);

    expect(library.store.getState().recordings).toMatchObject([
      { thumbnailPath: null },
      { thumbnailPath: 'thumbs/b.jpg' },
    ]);
  });

  test('leaves no file for a recording that was deleted meanwhile', async () => {
    const { recordings, library, phone } = await loadTestLibrary([{ id: 'a', thumbnailPath: null }]);
    const recording = library.getRecording('a')!;
    phone.thumbnailer.createVideoThumbnail = async (_videoPath, _timeSec, outputPath) => {
      await recordings.deleteRecordings([recording], ignoreProgress);
      phone.files.writeFile(outputPath, new Uint8Array(1));
    };

    await recordings.createThumbnail(recording);

    expect(phone.files.listPaths()).toEqual([]);
  });
});
