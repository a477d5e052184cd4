import { getNoiseTotals } from '../../src/core/sessions/noiseTotals';
import { createSessionReports } from '../../src/core/sessions/sessionReport';
import { HOUR_MS } from '../../src/core/time/units';
import { DEFAULT_START_MS } from '../fakes/fakeClock';
import { importIntoEmptyApp, runTransfer } from './backupHarness';
import type { TestApp } from './testApp';
import { createTwoPhones } from './twoPhones';

const MANUAL_RECORDING_MS = 3000;

function getAddedNoiseMs({ services }: TestApp) {
  const source = { ...services.library.store.getState(), ...services.sessions.store.getState() };
  return getNoiseTotals(createSessionReports(source.sessions, source)).addedNoiseMs;
}

function addRecordingIncident({ services }: TestApp) {
  return services.incidents.addRecordingIncident(services.library.getRecording('manual')!);
}

describe.each([
  ['in a session', DEFAULT_START_MS - 20 * HOUR_MS],
  ['outside every session', DEFAULT_START_MS - 2 * HOUR_MS],
])('an incident %s that was added, exported and deleted', (_, startMs) => {
  async function deleteExportedIncident() {
    const { first, directory } = await createTwoPhones();
    const key = await first.services.incidents.addManualIncident({ startMs, endMs: startMs + HOUR_MS });
    await runTransfer(first, 'export', directory);
    await first.services.incidents.deleteAddedIncident(key);
    return { first, directory };
  }

  test('does not count again after an import', async () => {
    const { first, directory } = await deleteExportedIncident();

    await runTransfer(first, 'import', directory);

    expect(getAddedNoiseMs(first)).toBe(0);
  });

  test('reaches no new phone after another export', async () => {
    const { first, directory } = await deleteExportedIncident();
    await runTransfer(first, 'export', directory);

    const { target, outcome } = await importIntoEmptyApp(directory);

    expect(getAddedNoiseMs(target)).toBe(0);
    expect(outcome).toMatchObject({ sessions: { addedCount: 2 } });
  });
});

test('an incident that was deleted and added again survives an import', async () => {
  const { first, directory } = await createTwoPhones();
  await first.services.incidents.deleteAddedIncident(await addRecordingIncident(first));
  await runTransfer(first, 'export', directory);
  await addRecordingIncident(first);

  await runTransfer(first, 'import', directory);

  expect(getAddedNoiseMs(first)).toBe(MANUAL_RECORDING_MS);
});

test('a recording that two phones each added as an incident counts once', async () => {
  const { first, second, directory } = await createTwoPhones();
  // Test phones create the same sequence of ids.
  second.phone.adapters.createId();
  await addRecordingIncident(first);
  await addRecordingIncident(second);
  await runTransfer(second, 'export', directory);

  await runTransfer(first, 'import', directory);

  expect(getAddedNoiseMs(first)).toBe(MANUAL_RECORDING_MS);
});
