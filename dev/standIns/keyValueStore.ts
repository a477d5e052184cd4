import { openDB, type DBSchema } from 'idb';
import type { KeyValueEntry, KeyValueStore } from '../../src/ports/keyValueStore';
import type { PreviewStore } from '../previewState';
import { assertIndexReadable, assertWritable, waitForDisk } from './storageFaults';

interface KeyValueSchema extends DBSchema {
  entries: { key: string; value: KeyValueEntry };
}

export async function openKeyValueStore(databaseName: string, store: PreviewStore): Promise<KeyValueStore> {
  const database = await openDB<KeyValueSchema>(databaseName, 1, {
    upgrade: (emptyDatabase) => emptyDatabase.createObjectStore('entries', { keyPath: 'key' }),
    blocking: () => database.close(),
  });

  return {
    async getValue(key) {
      assertIndexReadable(store);
      return (await database.get('entries', key))?.value ?? null;
    },
    async listEntries(prefix, afterKey, limit) {
      assertIndexReadable(store);
      // The first screen needs only the settings.
      if (prefix !== 'settings:') await waitForDisk(store);
      const upperKey = `${prefix}\uffff`;
      const range =
        afterKey < prefix ? IDBKeyRange.bound(prefix, upperKey) : IDBKeyRange.bound(afterKey, upperKey, true);
      return database.getAll('entries', range, limit);
    },
    async writeBatch(writes) {
      assertWritable(store);
      const transaction = database.transaction('entries', 'readwrite');
      const requests = writes.map(({ key, value }) =>
        value === null ? transaction.store.delete(key) : transaction.store.put({ key, value }),
      );
      await Promise.all([...requests, transaction.done]);
    },
  };
}
