import type { KeyValueStore } from '../../src/ports/keyValueStore';

export function createMemoryKeyValueStore() {
  const values = new Map<string, string>();
  const statistics = { transactionCount: 0, writtenRowCount: 0 };

  const store: KeyValueStore = {
    getValue: async (key) => values.get(key) ?? null,
    listEntries: async (prefix, afterKey, limit) =>
      [...values.keys()]
        .filter((key) => key.startsWith(prefix) && key > afterKey)
        .sort()
        .slice(0, limit)
        .map((key) => ({ key, value: values.get(key)! })),
    async writeBatch(writes) {
      statistics.transactionCount++;
      statistics.writtenRowCount += writes.length;
      for (const { key, value } of writes) {
        if (value === null) values.delete(key);
        else values.set(key, value);
      }
    },
  };

  return { ...store, values, statistics };
}

export type MemoryKeyValueStore = ReturnType<typeof createMemoryKeyValueStore>;
