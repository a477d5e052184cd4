import { flushPromises } from '../fakes/fakeClock';
import { createExport, createPickedDirectory, runTransfer, storeSmallLibrary } from './backupHarness';
import { launchTestApp } from './testApp';

/** Starts an export that stalls at its first write until `resumeExport` is called. */
async function startStalledExport() {
  const app = await launchTestApp(storeSmallLibrary);
  const directory = createPickedDirectory();
  let releaseWrites = () => {};
  const release = new Promise<void>((resolve) => (releaseWrites = resolve));
  directory.beforeWrite = () => release;
  const completion = runTransfer(app, 'export', directory);
  await flushPromises();
  return {
    backup: app.services.backup,
    isKeptAwake: () => app.phone.device.outputs.getState().isKeptAwake,
    resumeExport() {
      releaseWrites();
      return completion;
    },
  };
}

test('keeps the screen on only while a transfer runs', async () => {
  const { isKeptAwake, resumeExport } = await startStalledExport();
  expect(isKeptAwake()).toBe(true);

  await resumeExport();

  expect(isKeptAwake()).toBe(false);
});

test('releases keep-awake at a cancel, without waiting for a stalled write', async () => {
  const { backup, isKeptAwake } = await startStalledExport();

  backup.cancelTransfer();

  expect(isKeptAwake()).toBe(false);
});

test('ignores a second transfer while one runs', async () => {
  const { backup } = await startStalledExport();

  await backup.runTransfer('import');

  expect(backup.store.getState()).toMatchObject({ status: 'running', direction: 'export' });
});

test('keeps no outcome of an abandoned transfer', async () => {
  const { backup, resumeExport } = await startStalledExport();

  backup.abandonTransfer();
  await resumeExport();

  expect(backup.store.getState()).toEqual({ status: 'idle' });
});

test('returns to idle if the user closes the picker', async () => {
  const { services } = await launchTestApp();

  await services.backup.runTransfer('import');

  expect(services.backup.store.getState()).toEqual({ status: 'idle' });
});

test.each(['export', 'import'] as const)('a slow %s yields with its progress for each recording', async (direction) => {
  const { source, directory } = await createExport();
  const app = direction === 'export' ? source : await launchTestApp();
  const countsAtYield = new Set<number>();
  let elapsedMs = 0;
  app.phone.adapters.clock.getMonotonicMs = () => (elapsedMs += 100);
  app.phone.adapters.clock.yieldToEventLoop = async () => {
    const state = app.services.backup.store.getState();
    if (state.status === 'running') countsAtYield.add(state.progress.completedCount);
  };

  await runTransfer(app, direction, direction === 'export' ? createPickedDirectory() : directory);

  expect([...countsAtYield]).toEqual(expect.arrayContaining([0, 1, 2, 3]));
});
