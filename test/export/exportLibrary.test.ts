import { MAX_MANIFEST_SIZE_BYTES } from '../../src/core/export/backup/readManifests';
import {
  copyExportRoot,
  createExport,
  createPickedDirectory,
  editManifestText,
  EXPORT_ROOT,
  getStoredState,
  importIntoEmptyApp,
  MANIFEST_PATH,
  runTransfer,
  storeSmallLibrary,
  type PickedDirectory,
} from './backupHarness';
import { launchTestApp } from './testApp';

function recordWrittenPaths(directory: PickedDirectory) {
  const paths = new Set<string>();
  directory.beforeWrite = (path) => void paths.add(path);
  return paths;
}

describe('a first export', () => {
  test('reports what it wrote', async () => {
    const { outcome } = await createExport();

    expect(outcome).toMatchObject({
      recordings: { addedCount: 4 },
      sessions: { addedCount: 1 },
      tags: { addedCount: 2 },
      omissions: [],
    });
  });

  test('writes the manifest last', async () => {
    const directory = createPickedDirectory();
    const writtenPaths = recordWrittenPaths(directory);

    await runTransfer(await launchTestApp(storeSmallLibrary), 'export', directory);

    expect([...writtenPaths].at(-1)).toBe(MANIFEST_PATH);
  });

  test('leaves the user’s own files unchanged', async () => {
    const directory = createPickedDirectory();
    directory.writeFile('recordings/video.mp4', Uint8Array.of(7));

    await runTransfer(await launchTestApp(storeSmallLibrary), 'export', directory);

    expect(directory.contents.get('recordings/video.mp4')).toEqual(Uint8Array.of(7));
  });

  test('copies a large file without reading more than one chunk at a time', async () => {
    const source = await launchTestApp(storeSmallLibrary);
    const { files } = source.phone;
    const chunkSizeBytes = 2 * 1024 * 1024;
    const media = Buffer.alloc(2.5 * chunkSizeBytes, 'pattern');
    files.writeFile('recordings/video.mp4', media);
    const { openReader } = files;
    files.openReader = async (path) => {
      const reader = await openReader(path);
      return {
        ...reader,
        readBytes: (start, end) => reader.readBytes(start, Math.min(end, start + chunkSizeBytes)),
      };
    };
    const directory = createPickedDirectory();

    await runTransfer(source, 'export', directory);

    expect(media.equals(directory.contents.get(`${EXPORT_ROOT}/recordings/video.mp4`)!)).toBe(true);
  });

  test('names a recording whose file is missing and exports the others', async () => {
    const source = await launchTestApp(storeSmallLibrary);
    await source.phone.files.deleteFile('recordings/video.mp4');

    const outcome = await runTransfer(source, 'export', createPickedDirectory());

    expect(outcome).toMatchObject({
      recordings: { addedCount: 3 },
      omissions: [{ reason: 'fileMissing', subject: 'recordings/video.mp4' }],
    });
  });

  test('keeps a session whose history is damaged', async () => {
    const source = await launchTestApp(storeSmallLibrary);
    source.phone.keyValueStore.values.set('history:night:0000', 'not hexadecimal');

    const outcome = await runTransfer(source, 'export', createPickedDirectory());

    expect(outcome).toMatchObject({
      sessions: { addedCount: 1 },
      omissions: [{ reason: 'historyUnreadable', subject: 'night' }],
    });
  });

  test('fails and leaves no partial file in a full directory', async () => {
    const directory = createPickedDirectory();
    directory.disk.freeSpaceBytes = 0;

    const outcome = await runTransfer(await launchTestApp(storeSmallLibrary), 'export', directory);

    expect(outcome).toEqual({ type: 'ioError' });
    expect(directory.listPaths()).toEqual([]);
  });

  test('refuses a library over the manifest limit before it writes anything', async () => {
    const source = await launchTestApp(storeSmallLibrary);
    source.phone.keyValueStore.values.set('history:night:0000', '0'.repeat(MAX_MANIFEST_SIZE_BYTES));
    const directory = createPickedDirectory();

    expect(await runTransfer(source, 'export', directory)).toEqual({ type: 'libraryTooLarge' });
    expect(directory.listPaths()).toEqual([]);
  });

  test('writes no manifest after a cancel', async () => {
    const source = await launchTestApp(storeSmallLibrary);
    const directory = createPickedDirectory();
    directory.beforeWrite = source.services.backup.cancelTransfer;

    expect(await runTransfer(source, 'export', directory)).toEqual({ type: 'cancelled' });
    expect(directory.contents.has(MANIFEST_PATH)).toBe(false);
  });

  test('continues in place if the user picks the directory of a cancelled one', async () => {
    const source = await launchTestApp(storeSmallLibrary);
    const parent = createPickedDirectory();
    parent.beforeWrite = source.services.backup.cancelTransfer;
    await runTransfer(source, 'export', parent);
    const directory = copyExportRoot(parent);

    await runTransfer(source, 'export', directory);

    expect(directory.contents.has('sound-trigger-1.json')).toBe(true);
  });
});

describe('an export into a directory that holds one', () => {
  test('writes nothing if nothing has changed', async () => {
    const { source, directory } = await createExport();
    const writtenPaths = recordWrittenPaths(directory);

    await runTransfer(source, 'export', directory);

    expect([...writtenPaths]).toEqual([]);
  });

  test('keeps the previous manifest with a replaced note, and deletes the one before it', async () => {
    const { source, directory } = await createExport();

    for (const note of ['Second note', 'Third note']) {
      await source.services.recordings.setNote('video', note);
      await runTransfer(source, 'export', directory);
    }

    const manifestPaths = directory.listPaths().filter((path) => path.endsWith('.json'));
    expect(manifestPaths).toEqual([2, 3].map((generation) => `${EXPORT_ROOT}/sound-trigger-${generation}.json`));
    expect(new TextDecoder().decode(directory.readFile(manifestPaths[0]!))).toContain('Second note');
  });

  test('carries later edits', async () => {
    const { source, directory } = await createExport();
    await source.services.recordings.setNote('video', 'Edited');

    await runTransfer(source, 'export', directory);

    const { target } = await importIntoEmptyApp(directory);
    expect(getStoredState(target)).toEqual(getStoredState(source));
  });

  test('keeps a recording, its tag and its session after the phone has deleted them', async () => {
    const { source, directory } = await createExport();
    const expectedState = getStoredState(source);
    const { recordings, library, tags, sessions } = source.services;
    await recordings.deleteRecordings([library.getRecording('video')!], () => {});
    await tags.deleteTag('dog');
    await sessions.deleteSession('night');

    expect(await runTransfer(source, 'export', directory)).toMatchObject({ recordings: { unchangedCount: 4 } });

    expect(getStoredState((await importIntoEmptyApp(directory)).target)).toEqual(expectedState);
  });

  test('does not overwrite a listed file that it cannot open', async () => {
    const { source, directory } = await createExport();
    const videoPath = `${EXPORT_ROOT}/recordings/video.mp4`;
    const { openReader } = directory;
    directory.openReader = (path) => (path === videoPath ? Promise.reject(new Error('I/O error')) : openReader(path));
    const writtenPaths = recordWrittenPaths(directory);

    const outcome = await runTransfer(source, 'export', directory);

    expect(outcome).toMatchObject({ omissions: [{ reason: 'fileUnreadable' }] });
    expect(writtenPaths).not.toContain(videoPath);
  });

  test.each([
    ['is cut short', (text: string) => text.slice(0, -9)],
    ['has an invalid entry', (text: string) => text.replace('"kind":"photo"', '"kind":7')],
  ])('keeps a previous manifest that %s', async (_, editText) => {
    const { source, directory } = await createExport();
    editManifestText(directory, editText);

    expect(await runTransfer(source, 'export', directory)).toMatchObject({ type: 'completed' });
    expect(directory.contents.has(MANIFEST_PATH)).toBe(true);
  });

  test('does not touch an export of a newer version', async () => {
    const { source, directory } = await createExport();
    editManifestText(directory, (text) => text.replace('"version":2', '"version":3'));
    const writtenPaths = recordWrittenPaths(directory);

    expect(await runTransfer(source, 'export', directory)).toEqual({ type: 'manifestNewer', version: 3 });
    expect([...writtenPaths]).toEqual([]);
  });
});
