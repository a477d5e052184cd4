import { flushPromises } from '../fakes/fakeClock';
import {
  createExport,
  getStoredState,
  importIntoEmptyApp,
  listRecordingIds,
  runTransfer,
  storeSmallLibrary,
  type PickedDirectory,
} from './backupHarness';
import { launchTestApp, type TestApp } from './testApp';

describe('an import that is interrupted at any storage call', () => {
  let directory: PickedDirectory;
  let expectedState: ReturnType<typeof getStoredState>;
  const callIndexes: number[] = [];

  function launchTarget() {
    return launchTestApp((phone) => phone.storeRecording({ id: 'own', kind: 'photo' }));
  }

  /** Starts an import, calls `onCall` before each of its storage calls, and resolves when it has ended or stalled. */
  async function startImport(onCall: (callIndex: number, target: TestApp) => void) {
    const target = await launchTarget();
    let callIndex = 0;
    target.phone.interceptStorage(() => onCall(callIndex++, target));
    void runTransfer(target, 'import', directory);
    await flushPromises();
    target.phone.interceptStorage(null);
    return target;
  }

  async function expectRepeatToComplete(target: TestApp, faultIndex: number) {
    await runTransfer(target, 'import', directory);
    expect({ faultIndex, ...getStoredState(target) }).toEqual({ faultIndex, ...expectedState });
    expect(listRecordingIds(target)).toEqual(['audio', 'manual', 'own', 'photo', 'video']);
  }

  function throwIoErrorIf(condition: boolean) {
    if (condition) throw new Error('Simulated I/O error');
  }

  beforeAll(async () => {
    ({ directory } = await createExport());
    expectedState = getStoredState(await startImport((callIndex) => void callIndexes.push(callIndex)));
    expect(callIndexes.length).toBeGreaterThan(20);
  });

  test('by a process kill completes when repeated after a launch', async () => {
    for (const faultIndex of callIndexes) {
      const { phone } = await startImport((index, target) => index === faultIndex && target.phone.killProcess());

      await expectRepeatToComplete({ phone, services: await phone.launchApp() }, faultIndex);
    }
  });

  test('by a cancel completes when repeated', async () => {
    for (const faultIndex of callIndexes) {
      const target = await startImport(
        (index, { services }) => index === faultIndex && services.backup.cancelTransfer(),
      );

      await expectRepeatToComplete(target, faultIndex);
    }
  });

  test('by errors that also defeat its rollback completes when repeated', async () => {
    for (const faultIndex of callIndexes) {
      const target = await startImport((index) => throwIoErrorIf(index >= faultIndex));

      await expectRepeatToComplete(target, faultIndex);
    }
  });

  test('by such errors also completes when repeated after a launch', async () => {
    for (const faultIndex of callIndexes) {
      const { phone } = await startImport((index) => throwIoErrorIf(index >= faultIndex));
      phone.killProcess();

      await expectRepeatToComplete({ phone, services: await phone.launchApp() }, faultIndex);
    }
  });

  test('by one error reports it and leaves exactly the files of its rows', async () => {
    for (const faultIndex of callIndexes) {
      const { phone, services } = await startImport((index) => throwIoErrorIf(index === faultIndex));

      const { recordings } = services.library.store.getState();
      const expectedPaths = recordings
        .flatMap((row) => [row.filePath, row.audioPath, row.thumbnailPath])
        .filter(Boolean);
      expect(services.backup.store.getState()).toMatchObject({ outcome: { type: 'ioError' } });
      expect(phone.files.listPaths()).toEqual(expectedPaths.sort());
    }
  });
});

describe('a second export that is killed at any write', () => {
  function launchLargerLibrary() {
    return launchTestApp(async (phone) => {
      await storeSmallLibrary(phone);
      await phone.storeRecording({ id: 'added' });
    });
  }

  /** One directory for each write of the second export, as a kill just before that write leaves it. */
  async function createInterruptedExports() {
    const directories: PickedDirectory[] = [];
    for (let killIndex = 0; ; killIndex++) {
      const { directory } = await createExport();
      const source = await launchLargerLibrary();
      let writeIndex = 0;
      directory.beforeWrite = () => (writeIndex++ === killIndex ? new Promise(() => {}) : undefined);
      void runTransfer(source, 'export', directory);
      await flushPromises();
      directory.beforeWrite = null;
      if (source.services.backup.store.getState().status === 'finished') return directories;
      directories.push(directory);
    }
  }

  test('leaves the first export importable', async () => {
    expect.hasAssertions();
    for (const directory of await createInterruptedExports()) {
      const { target } = await importIntoEmptyApp(directory);

      expect(listRecordingIds(target)).toEqual(expect.arrayContaining(['manual', 'photo', 'video']));
    }
  });

  test('completes when repeated', async () => {
    expect.hasAssertions();
    for (const directory of await createInterruptedExports()) {
      await runTransfer(await launchLargerLibrary(), 'export', directory);

      const { outcome } = await importIntoEmptyApp(directory);
      expect(outcome).toMatchObject({ recordings: { addedCount: 5 }, omissions: [] });
    }
  });
});
