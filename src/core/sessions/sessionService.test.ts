import { createSession } from '../../../test/fakes/factories';
import { createFakeClock } from '../../../test/fakes/fakeClock';
import { createMemoryKeyValueStore } from '../../../test/fakes/memoryKeyValueStore';
import { createSessionService } from './sessionService';

const session = createSession();
const history = Array.from({ length: 8 * 3600 }, (_, index) => index % 101);

async function storeEightHours() {
  const keyValueStore = createMemoryKeyValueStore();
  const sessions = createSessionService({ keyValueStore, clock: createFakeClock(), logError: () => {} });
  await sessions.saveSession({ session, history }, 0);
  return { keyValueStore, sessions };
}

test('8 hours take less than 100 KB', async () => {
  const { keyValueStore } = await storeEightHours();

  expect([...keyValueStore.values].flat().join('').length).toBeLessThan(100_000);
});

test('a history loads as it was saved', async () => {
  const { sessions } = await storeEightHours();

  expect(await sessions.loadHistory(session.id)).toEqual(history);
});

test('a flush writes only the row and the chunk that changed', async () => {
  const { keyValueStore, sessions } = await storeEightHours();
  keyValueStore.statistics.writtenRowCount = 0;

  await sessions.saveSession({ session, history }, history.length - 30);

  expect(keyValueStore.statistics.writtenRowCount).toBe(2);
});

test('deleting a session deletes its history', async () => {
  const { keyValueStore, sessions } = await storeEightHours();

  await sessions.deleteSession(session.id);

  expect(keyValueStore.values.size).toBe(0);
});
