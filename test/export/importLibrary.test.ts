import type { TestPhone } from '../harness/testPhone';
import {
  copyExportRoot,
  createExport,
  createPickedDirectory,
  EXPORT_ROOT,
  getStoredState,
  importIntoEmptyApp,
  listRecordingIds,
  runTransfer,
  storeSmallLibrary,
} from './backupHarness';
import { createSampleNights } from './sampleNights';
import { storeNights } from './storeNights';
import { launchTestApp } from './testApp';

describe('an import', () => {
  test('into an empty app gives equal rows and identical media bytes', async () => {
    const { source, directory } = await createExport();

    const { target, outcome } = await importIntoEmptyApp(directory);

    expect(outcome).toMatchObject({
      recordings: { addedCount: 4 },
      sessions: { addedCount: 1 },
      tags: { addedCount: 2 },
      omissions: [],
    });
    expect(getStoredState(target)).toEqual(getStoredState(source));
  });

  test('shows its rows without a relaunch', async () => {
    const { source, directory } = await createExport();

    const { target } = await importIntoEmptyApp(directory);

    expect(target.services.library.store.getState()).toEqual(source.services.library.store.getState());
    expect(target.services.sessions.store.getState()).toEqual(source.services.sessions.store.getState());
  });

  test('brings a Lite library into the full edition', async () => {
    const liteApp = await launchTestApp(storeSmallLibrary, { edition: 'lite' });
    const directory = createPickedDirectory();
    await runTransfer(liteApp, 'export', directory);

    const { target } = await importIntoEmptyApp(directory, { edition: 'full' });

    expect(getStoredState(target)).toEqual(getStoredState(liteApp));
  });

  test('does not announce that an imported session has stopped', async () => {
    const liteApp = await launchTestApp(async (phone) => void (await phone.storeSession({ stopReason: 'liteLimit' })));
    const directory = createPickedDirectory();
    await runTransfer(liteApp, 'export', directory);

    const { target } = await importIntoEmptyApp(directory);

    expect(target.services.sessions.store.getState().sessions).toMatchObject([{ isStopAcknowledged: true }]);
  });

  test('changes nothing the second time', async () => {
    const { directory } = await createExport();
    const { target } = await importIntoEmptyApp(directory);
    const expectedState = getStoredState(target);

    const outcome = await runTransfer(target, 'import', directory);

    expect(outcome).toMatchObject({
      recordings: { addedCount: 0, updatedCount: 0, unchangedCount: 4 },
      repairedCount: 0,
    });
    expect(getStoredState(target)).toEqual(expectedState);
  });

  test('ignores the case of directory and file names', async () => {
    const { source, directory } = await createExport();
    for (const path of directory.listPaths()) await directory.moveFile(path, path.toUpperCase());

    const { target } = await importIntoEmptyApp(directory);

    expect(getStoredState(target)).toEqual(getStoredState(source));
  });

  test.each([
    ['one directory', 'sound-trigger-1.json', 'sound-trigger-7.json'],
    ['one directory by a file manager that renames', 'sound-trigger-1.json', 'sound-trigger-1 (2).json'],
    ['neighbouring directories', EXPORT_ROOT, 'Old phone'],
  ])('reads both of two exports that were copied into %s', async (_, originalName, copiedName) => {
    const { directory } = await createExport();
    const other = await createExport((phone) => phone.storeRecording({ id: 'other', note: 'Owl' }));
    for (const [path, bytes] of other.directory.contents)
      directory.writeFile(path.replace(originalName, copiedName), bytes);

    const { target } = await importIntoEmptyApp(directory);

    expect(listRecordingIds(target)).toEqual(['audio', 'manual', 'other', 'photo', 'video']);
    expect(target.services.library.getRecording('other')?.note).toBe('Owl');
  });

  test('accepts the export directory itself as well as its parent', async () => {
    const { source, directory } = await createExport();

    const { target } = await importIntoEmptyApp(copyExportRoot(directory));

    expect(getStoredState(target)).toEqual(getStoredState(source));
  });

  test('keeps multi-byte notes in a manifest of many chunks', async () => {
    const nights = createSampleNights(1, 80);
    for (const recording of nights.recordings) recording.note = '🐕'.repeat(1000);
    const { source, directory } = await createExport((phone) => storeNights(phone, nights));

    const { target } = await importIntoEmptyApp(directory);

    expect(getStoredState(target)).toEqual(getStoredState(source));
  });

  test('of 2,000 recordings takes fewer than 100 transactions', async () => {
    const { directory } = await createExport((phone) => storeNights(phone, createSampleNights(25, 80)));

    const { target } = await importIntoEmptyApp(directory);

    expect(listRecordingIds(target)).toHaveLength(2000);
    expect(target.phone.keyValueStore.statistics.transactionCount).toBeLessThan(100);
  });

  test('changes nothing without enough free space', async () => {
    const { directory } = await createExport();
    const target = await launchTestApp();
    target.phone.files.disk.freeSpaceBytes = 100_000_100;
    const expectedState = getStoredState(target);

    expect(await runTransfer(target, 'import', directory)).toMatchObject({ type: 'noSpace', freeBytes: 100_000_100 });
    expect(getStoredState(target)).toEqual(expectedState);
  });
});

describe('an import into Lite', () => {
  async function storeSevenVideos(phone: TestPhone) {
    for (const day of [1, 2, 3, 4, 5, 6, 7]) {
      await phone.storeRecording({ id: `day-${day}`, createdAt: `2027-01-0${day}T12:00:00.000Z` });
    }
  }

  test('takes the newest videos that fit and reports the others', async () => {
    const { directory } = await createExport(storeSevenVideos);
    const target = await launchTestApp((phone) => phone.storeRecording({ id: 'own' }), { edition: 'lite' });

    const outcome = await runTransfer(target, 'import', directory);

    expect(listRecordingIds(target)).toEqual(['day-4', 'day-5', 'day-6', 'day-7', 'own']);
    expect(outcome).toMatchObject({ omissions: Array(3).fill({ reason: 'liteLimit' }) });
  });

  test('does not count a missing video toward the limit', async () => {
    const { directory } = await createExport(storeSevenVideos);
    await directory.deleteFile(`${EXPORT_ROOT}/recordings/day-7.mp4`);

    const { target } = await importIntoEmptyApp(directory, { edition: 'lite' });

    expect(listRecordingIds(target)).toEqual(['day-2', 'day-3', 'day-4', 'day-5', 'day-6']);
  });

  test('does not count a photo toward the limit', async () => {
    const { directory } = await createExport(async (phone) => {
      await storeSevenVideos(phone);
      await phone.storeRecording({ id: 'photo', kind: 'photo' });
    });

    const { target } = await importIntoEmptyApp(directory, { edition: 'lite' });

    expect(listRecordingIds(target)).toEqual(['day-3', 'day-4', 'day-5', 'day-6', 'day-7', 'photo']);
  });
});

test('an import does not count the sessions and tags that only the library has', async () => {
  const { directory } = await createExport((phone) => phone.storeRecording({ id: 'other' }));

  expect(await runTransfer(await launchTestApp(storeSmallLibrary), 'import', directory)).toMatchObject({
    sessions: { unchangedCount: 0 },
    tags: { unchangedCount: 0 },
  });
});
