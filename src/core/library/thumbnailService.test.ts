import { failStorage } from '../../../test/harness/captureDriver';
import { loadTestLibrary } from '../../../test/harness/testLibrary';

const ignoreProgress = () => {};

describe('createThumbnail', () => {
  test.each([
    [4, true],
    [128, false],
  ])('a luma of %d stores isDark %s', async (luma, isDark) => {
    const { recordings, library, phone } = await loadTestLibrary([{ id: 'a', thumbnailPath: null, isDark: null }]);
    phone.thumbnailer.luma = luma;

    await recordings.createThumbnail(library.getRecording('a')!);

    expect(library.getRecording('a')).toMatchObject({ thumbnailPath: 'thumbs/a.jpg', isDark });
  });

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

describe('repairThumbnails', () => {
  test('measures 150 older thumbnails in two transactions', async () => {
    const rows = Array.from({ length: 150 }, () => ({ kind: 'photo' as const, isDark: null }));
    const { recordings, phone, loadStoredState } = await loadTestLibrary(rows);
    phone.thumbnailer.luma = 0;

    await recordings.repairThumbnails();

    expect((await loadStoredState()).recordings).toMatchObject(rows.map(() => ({ isDark: true })));
    expect(phone.keyValueStore.statistics.transactionCount).toBe(2);
  });

  test('an unreadable thumbnail stays unmeasured and does not stop the others', async () => {
    const { recordings, library, phone } = await loadTestLibrary([
      { id: 'a', isDark: null },
      { id: 'b', isDark: null },
    ]);
    failStorage(phone, 'readPixels', 'thumbs/a.jpg');

    await recordings.repairThumbnails();

    expect(library.store.getState().recordings).toMatchObject([{ isDark: null }, { isDark: false }]);
  });
});
