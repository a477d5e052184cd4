import { createIncident } from '../fakes/factories';
import { DEFAULT_START_MS } from '../fakes/fakeClock';
import type { TestPhone } from '../harness/testPhone';
import { createExport, importIntoEmptyApp, storeSmallLibrary } from './backupHarness';
import type { TestApp } from './testApp';

export const INCIDENT_KEY = { sessionId: 'noisy', incidentId: 'barking' };

async function storeLibraryWithIncident(phone: TestPhone) {
  await storeSmallLibrary(phone);
  const startMs = DEFAULT_START_MS - 80_000_000;
  await phone.storeSession({
    id: 'noisy',
    incidents: [createIncident({ id: 'barking', startMs, endMs: startMs + 1 })],
  });
}

/** Two phones with the same library. The second one's clock is a minute ahead, so its edits are the later ones. */
export async function createTwoPhones() {
  const { source, directory } = await createExport(storeLibraryWithIncident);
  const { target } = await importIntoEmptyApp(directory, { startEpochMs: DEFAULT_START_MS + 60_000 });
  return { first: source, second: target, directory };
}

export function getVideo({ services }: TestApp) {
  return services.library.getRecording('video')!;
}
