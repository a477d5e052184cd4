import { createMemoryKeyValueStore } from '../../../test/fakes/memoryKeyValueStore';
import { ensureFormatVersion, FORMAT_VERSION, NewerFormatError } from './formatVersion';

test('stamps a new store once', async () => {
  const store = createMemoryKeyValueStore();

  await ensureFormatVersion(store);
  await ensureFormatVersion(store);

  expect(store.values.get('formatVersion')).toBe(String(FORMAT_VERSION));
  expect(store.statistics.transactionCount).toBe(1);
});

test('rejects a store from a later version', async () => {
  const store = createMemoryKeyValueStore();
  store.values.set('formatVersion', String(FORMAT_VERSION + 1));

  await expect(ensureFormatVersion(store)).rejects.toThrow(NewerFormatError);
});
