import { flushPromises } from '../fakes/fakeClock';
import {
  createExport,
  createPickedDirectory,
  EXPORT_ROOT,
  getStoredState,
  importIntoEmptyApp,
  runTransfer,
  truncateFile,
  zeroFile,
} from './backupHarness';

function flipLastByte(files: Parameters<typeof zeroFile>[0], path: string) {
  const bytes = files.readFile(path).slice();
  bytes[bytes.length - 1]! ^= 0xff;
  files.writeFile(path, bytes);
}

describe.each([
  ['a truncated video', 'recordings/video.mp4', truncateFile],
  ['a zeroed video', 'recordings/video.mp4', zeroFile],
  ['a zeroed photo', 'recordings/photo.jpg', zeroFile],
  ['a playable sound with one changed byte', 'recordings/audio.wav', flipLastByte],
])('%s', (_, path, damageFile) => {
  test('in the export is repaired by an export', async () => {
    const { source, directory } = await createExport();
    damageFile(directory, `${EXPORT_ROOT}/${path}`);

    expect(await runTransfer(source, 'export', directory)).toMatchObject({ repairedCount: 1, omissions: [] });
    expect(getStoredState((await importIntoEmptyApp(directory)).target)).toEqual(getStoredState(source));
  });

  test('in the library is repaired by an import', async () => {
    const { source, directory } = await createExport();
    const expectedState = getStoredState(source);
    damageFile(source.phone.files, path);

    expect(await runTransfer(source, 'import', directory)).toMatchObject({ repairedCount: 1, omissions: [] });
    expect(getStoredState(source)).toEqual(expectedState);
  });

  test('in the library is reported by an export, which keeps its own copy', async () => {
    const { source, directory } = await createExport();
    const expectedState = getStoredState(source);
    damageFile(source.phone.files, path);

    const outcome = await runTransfer(source, 'export', directory);

    expect(outcome).toMatchObject({ omissions: [{ reason: 'libraryFileDamaged', subject: path }] });
    expect(getStoredState((await importIntoEmptyApp(directory)).target)).toEqual(expectedState);
  });
});

test('a file that was damaged before its first export does not replace an intact one', async () => {
  const { source, directory } = await createExport();
  const { target } = await importIntoEmptyApp(directory);
  const expectedState = getStoredState(target);
  const damagedDirectory = createPickedDirectory();
  zeroFile(source.phone.files, 'recordings/video.mp4');
  await runTransfer(source, 'export', damagedDirectory);

  await runTransfer(target, 'import', damagedDirectory);

  expect(getStoredState(target)).toEqual(expectedState);
});

test('a file that was damaged before its first export is reported', async () => {
  const { outcome } = await createExport(async (phone) => {
    const { filePath } = await phone.storeRecording({ id: 'video' });
    zeroFile(phone.files, filePath);
  });

  expect(outcome).toMatchObject({ omissions: [{ reason: 'libraryFileUnplayable', subject: 'recordings/video.mp4' }] });
});

test('an import gives a photo its lost sound back', async () => {
  const { source, directory } = await createExport();
  const { phone } = source;
  const expectedState = getStoredState(source);
  await phone.files.deleteFile('recordings/photo.m4a');
  phone.killProcess();

  await runTransfer({ phone, services: await phone.launchApp() }, 'import', directory);

  expect(getStoredState(source)).toEqual(expectedState);
});

test('an import takes a later note although the exported file is missing', async () => {
  const { source, directory } = await createExport();
  const { target } = await importIntoEmptyApp(directory);
  await source.services.recordings.setNote('video', 'Owl');
  await runTransfer(source, 'export', directory);
  await directory.deleteFile(`${EXPORT_ROOT}/recordings/video.mp4`);

  await runTransfer(target, 'import', directory);

  expect(target.services.library.getRecording('video')?.note).toBe('Owl');
});

test('a kill between the two steps of a repair loses no edit', async () => {
  const { source, directory } = await createExport();
  const { phone } = source;
  await source.services.recordings.setNote('video', 'Only on this phone');
  zeroFile(phone.files, 'recordings/video.mp4');
  phone.interceptStorage((methodName) => void (methodName === 'moveFile' && phone.killProcess()));
  void runTransfer(source, 'import', directory);
  await flushPromises();
  phone.interceptStorage(null);
  const services = await phone.launchApp();

  await runTransfer({ phone, services }, 'import', directory);

  expect(services.library.getRecording('video')?.note).toBe('Only on this phone');
});

test.each([EXPORT_ROOT, 'Copy'])('of two exports, the other one gives a file that is damaged in %s', async (root) => {
  const { source, directory } = await createExport();
  for (const [path, bytes] of [...directory.contents]) directory.writeFile(path.replace(EXPORT_ROOT, 'Copy'), bytes);
  zeroFile(directory, `${root}/recordings/video.mp4`);

  const { target } = await importIntoEmptyApp(directory);

  expect(getStoredState(target)).toEqual(getStoredState(source));
});

test('a photo whose sound is damaged in the export is imported without it', async () => {
  const { directory } = await createExport();
  zeroFile(directory, `${EXPORT_ROOT}/recordings/photo.m4a`);

  const { target, outcome } = await importIntoEmptyApp(directory);

  expect(outcome).toMatchObject({ omissions: [{ reason: 'photoSoundLost', subject: 'recordings/photo.m4a' }] });
  expect(target.services.library.getRecording('photo')).toMatchObject({ audioPath: null, isSilent: true });
});

test('a thumbnail that the export lacks does not count as an update at each import', async () => {
  const { source, directory } = await createExport();
  await directory.deleteFile(`${EXPORT_ROOT}/thumbs/video.jpg`);
  flipLastByte(source.phone.files, 'thumbs/video.jpg');

  expect(await runTransfer(source, 'import', directory)).toMatchObject({ recordings: { updatedCount: 0 } });
});
