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
