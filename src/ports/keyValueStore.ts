export interface KeyValueEntry {
  key: string;
  value: string;
}

/** A `value` of `null` deletes the key. */
export interface KeyValueWrite {
  key: string;
  value: string | null;
}

/** Every method rejects if the database cannot be opened, read or written. A later call tries to open it again. */
export interface KeyValueStore {
  getValue(key: string): Promise<string | null>;
  /** Up to `limit` entries whose key starts with `prefix` and is greater than `afterKey`, in key order. */
  listEntries(prefix: string, afterKey: string, limit: number): Promise<KeyValueEntry[]>;
  /** Applies all `writes` in one transaction. Batches commit in call order. */
  writeBatch(writes: readonly KeyValueWrite[]): Promise<void>;
}
