import { MAX_MANIFEST_SIZE_BYTES } from '../../src/core/export/backup/readManifests';
import {
  createExport,
  editManifestText,
  EXPORT_ROOT,
  getStoredState,
  importIntoEmptyApp,
  listRecordingIds,
  MANIFEST_PATH,
  runTransfer,
  truncateFile,
  zeroFile,
  type PickedDirectory,
} from './backupHarness';
import { launchTestApp, type TestApp } from './testApp';

const VIDEO_PATH = 'recordings/video.mp4';
const EXPORTED_VIDEO_PATH = `${EXPORT_ROOT}/${VIDEO_PATH}`;

let directory: PickedDirectory;
let target: TestApp;
let initialState: ReturnType<typeof getStoredState>;

beforeEach(async () => {
  ({ directory } = await createExport());
  target = await launchTestApp((phone) => phone.storeRecording({ id: 'own', durationSec: 5 }));
  initialState = getStoredState(target);
});

async function expectImportFailure(expectedFailure: object) {
  expect(await runTransfer(target, 'import', directory)).toMatchObject(expectedFailure);
  expect(getStoredState(target)).toEqual(initialState);
}

async function expectOnlyVideoOmitted(reason: string, subject: string) {
  expect(await runTransfer(target, 'import', directory)).toMatchObject({ omissions: [{ reason, subject }] });
  expect(listRecordingIds(target)).toEqual(['audio', 'manual', 'own', 'photo']);
  expect(target.phone.files.listPaths().filter((path) => path.includes('video'))).toEqual([]);
  expect(getStoredState(target)).toMatchObject(initialState);
}

describe('refuses a manifest that', () => {
  test('is missing', async () => {
    await directory.deleteFile(MANIFEST_PATH);

    await expectImportFailure({ type: 'manifestMissing' });
  });

  test('is unreadable, in an export without recordings', async () => {
    directory.contents.clear();
    directory.writeFile(MANIFEST_PATH, new Uint8Array());

    await expectImportFailure({ type: 'manifestDamaged', fileName: 'sound-trigger-1.json', cause: 'syntax' });
  });

  test('is from a newer version, whatever its structure', async () => {
    editManifestText(directory, () => '{"format":"sound-trigger-library","version":3}');

    await expectImportFailure({ type: 'manifestNewer', version: 3 });
  });

  test('is over the size limit', async () => {
    directory.writeFile(MANIFEST_PATH, new Uint8Array(MAX_MANIFEST_SIZE_BYTES + 1));

    await expectImportFailure({ type: 'manifestTooLarge', sizeBytes: MAX_MANIFEST_SIZE_BYTES + 1 });
  });
});

describe('leaves out only the recording whose', () => {
  test('file is missing', async () => {
    await directory.deleteFile(EXPORTED_VIDEO_PATH);

    await expectOnlyVideoOmitted('fileMissing', VIDEO_PATH);
  });

  test('file is truncated', async () => {
    truncateFile(directory, EXPORTED_VIDEO_PATH);

    await expectOnlyVideoOmitted('fileTruncated', VIDEO_PATH);
  });

  test('file is larger than the manifest says', async () => {
    directory.writeFile(EXPORTED_VIDEO_PATH, new Uint8Array(1_000_000));

    await expectOnlyVideoOmitted('fileChanged', VIDEO_PATH);
  });

  test.each([
    ['file cannot be read', () => Promise.reject(new Error('I/O error')), 'fileUnreadable'],
    ['file ends before its reported size', async () => Uint8Array.of(1), 'fileTruncated'],
  ])('%s', async (_, readBytes, reason) => {
    const { openReader } = directory;
    directory.openReader = async (path) => ({
      ...(await openReader(path)),
      ...(path === EXPORTED_VIDEO_PATH && { readBytes }),
    });

    await expectOnlyVideoOmitted(reason, VIDEO_PATH);
  });

  test('file has the right size and only zeros', async () => {
    zeroFile(directory, EXPORTED_VIDEO_PATH);

    await expectOnlyVideoOmitted('fileChanged', VIDEO_PATH);
  });
});

describe('recovers a recording from its file, and names the cause, if', () => {
  async function expectVideoRecovered(expectedSummary: object) {
    expect(await runTransfer(target, 'import', directory)).toMatchObject(expectedSummary);
    expect(target.services.library.getRecording('video')).toMatchObject({
      filePath: VIDEO_PATH,
      trigger: 'unknown',
      durationSec: 12,
    });
    expect(getStoredState(target)).toMatchObject(initialState);
  }

  test.each([
    ['is empty', () => '', 'syntax'],
    ['is null', () => 'null', 'structure'],
    ['belongs to another app', () => '{"name":"other","version":9}', 'structure'],
    ['lacks a list', (text: string) => text.replace('"sessions"', '"other"'), 'structure'],
  ])('the manifest %s', async (_, editText, cause) => {
    editManifestText(directory, editText);

    await expectVideoRecovered({ damagedManifests: [{ fileName: 'sound-trigger-1.json', cause }] });
  });

  test('the manifest was saved as Latin-1', async () => {
    directory.writeFile(
      MANIFEST_PATH,
      Buffer.from(Buffer.from(directory.readFile(MANIFEST_PATH)).toString(), 'latin1'),
    );

    await expectVideoRecovered({ damagedManifests: [{ cause: 'encoding' }] });
  });

  test.each([
    [VIDEO_PATH, '../video.mp4', 'pathOutside'],
    [VIDEO_PATH, 'recordings/../../video.mp4', 'pathOutside'],
    [VIDEO_PATH, '..\\video.mp4', 'pathOutside'],
    [VIDEO_PATH, '/video.mp4', 'pathOutside'],
    [VIDEO_PATH, 'file:///video.mp4', 'pathOutside'],
    [VIDEO_PATH, 'recordings/own.mp4', 'pathMismatched'],
    [VIDEO_PATH, 'recordings/video.html', 'pathMismatched'],
    ['thumbs/video.jpg', 'thumbs/own.jpg', 'pathMismatched'],
  ])('its path %s was changed to %s', async (originalPath, path, reason) => {
    editManifestText(directory, (text) => text.replaceAll(`"${originalPath}"`, JSON.stringify(path)));

    await expectVideoRecovered({ omissions: [{ reason, subject: path }] });
  });

  test('its row has an invalid kind', async () => {
    editManifestText(directory, (text) => text.replaceAll('"kind":"video"', '"kind":7'));

    await expectVideoRecovered({ omissions: Array(2).fill({ reason: 'entryInvalid' }) });
  });
});

test('an invalid field of a row costs only that field', async () => {
  editManifestText(directory, (text) => text.replace('"lat":51.7', '"lat":517'));

  const outcome = await runTransfer(target, 'import', directory);

  expect(outcome).toMatchObject({ omissions: [{ reason: 'entryInvalid', subject: 'recordings[3].recording.lat' }] });
  expect(target.services.library.getRecording('video')).toMatchObject({ lat: null, tagIds: ['dog'] });
});

describe('a manifest that is cut short in its last entry', () => {
  beforeEach(() => editManifestText(directory, (text) => text.slice(0, -200)));

  test('still gives the rows before the cut', async () => {
    await runTransfer(target, 'import', directory);

    expect(target.services.library.getRecording('manual')?.trigger).toBe('manual');
    expect(target.services.sessions.store.getState().sessions).toHaveLength(1);
  });

  test('loses no recording when another library is exported over it', async () => {
    await runTransfer(target, 'export', directory);

    const { target: emptyApp } = await importIntoEmptyApp(directory);

    expect(listRecordingIds(emptyApp)).toEqual(['audio', 'manual', 'own', 'photo', 'video']);
  });
});

test.each([
  ['a byte order mark', (text: string) => `\ufeff${text}`],
  ['CRLF line ends', (text: string) => text.replaceAll('\n', '\r\n')],
  ['no line breaks', (text: string) => JSON.stringify(JSON.parse(text))],
  ['one wrapped entry', (text: string) => text.replace('"lat":51.7', '\n"lat":51.7')],
  ['indentation', (text: string) => JSON.stringify(JSON.parse(text), null, 2)],
])('reads a manifest that was saved again with %s', async (_, editText) => {
  editManifestText(directory, editText);

  expect(await runTransfer(target, 'import', directory)).toMatchObject({
    recordings: { addedCount: 4 },
    omissions: [],
  });
});

test('imports a recording that is listed twice once', async () => {
  editManifestText(directory, (text) => text.replace(/^.*"id":"manual".*\n/m, '$&$&'));

  const outcome = await runTransfer(target, 'import', directory);

  expect(outcome).toMatchObject({ omissions: [{ reason: 'idDuplicated', subject: 'manual' }] });
  expect(listRecordingIds(target)).toEqual(['audio', 'manual', 'own', 'photo', 'video']);
});

test('makes a missing thumbnail again', async () => {
  await directory.deleteFile(`${EXPORT_ROOT}/thumbs/video.jpg`);

  expect(await runTransfer(target, 'import', directory)).toMatchObject({ omissions: [] });
  expect(target.services.library.getRecording('video')?.thumbnailPath).toBe('thumbs/video.jpg');
});

test('reads the previous manifest if the newest is damaged, and says so', async () => {
  directory.writeFile(`${EXPORT_ROOT}/sound-trigger-2.json`, new TextEncoder().encode('{"format":'));

  expect(await runTransfer(target, 'import', directory)).toMatchObject({
    recordings: { addedCount: 4 },
    damagedManifests: [{ fileName: 'sound-trigger-2.json' }],
  });
});

describe.each([
  ['is cut short', (text: string) => text.slice(0, -200)],
  ['has an invalid entry', (text: string) => text.replace('"lat":51.7', '"lat":517')],
])('after an export over a manifest that %s', (_, editText) => {
  let source: TestApp;

  beforeEach(async () => {
    ({ source, directory } = await createExport());
    editManifestText(directory, editText);
    for (const note of ['a', 'b', 'c']) {
      await source.services.recordings.setNote('video', note);
      await runTransfer(source, 'export', directory);
    }
  });

  test('an import reports no damage', async () => {
    expect(await runTransfer(target, 'import', directory)).toMatchObject({ damagedManifests: [], omissions: [] });
  });

  test('another export changes nothing, and the damaged manifest stays', async () => {
    const expectedPaths = directory.listPaths();

    await runTransfer(source, 'export', directory);

    expect(directory.listPaths()).toEqual(expectedPaths);
    expect(expectedPaths).toContain(MANIFEST_PATH);
  });
});

test.each(['"version"', '"Café"', '"recordings":['])(
  'an invalid byte in the line with %s costs no note',
  async (text) => {
    const bytes = Buffer.from(directory.readFile(MANIFEST_PATH));
    bytes[bytes.indexOf(text) + 1] = 0xff;
    directory.writeFile(MANIFEST_PATH, bytes);

    await runTransfer(target, 'import', directory);

    expect(target.services.library.getRecording('video')?.note).toBe('Again 🐕\n"loud"');
  },
);

describe('a file that no manifest lists', () => {
  test('is reported as recovered', async () => {
    directory.writeFile(`${EXPORT_ROOT}/recordings/extra.mp4`, directory.readFile(EXPORTED_VIDEO_PATH));

    expect(await runTransfer(target, 'import', directory)).toMatchObject({ recoveredCount: 1 });
  });

  test('counts toward the required space', async () => {
    directory.writeFile(`${EXPORT_ROOT}/recordings/extra.mp4`, new Uint8Array(2_000_000));
    target.phone.files.disk.freeSpaceBytes = 101_000_000;

    await expectImportFailure({ type: 'noSpace' });
  });

  test('is ignored if its name is not an id and an extension', async () => {
    directory.writeFile(`${EXPORT_ROOT}/recordings/extra.copy.mp4`, directory.readFile(EXPORTED_VIDEO_PATH));

    await runTransfer(target, 'import', directory);

    expect(listRecordingIds(target)).not.toContain('extra');
  });
});
