import { z } from 'zod';
import type { Adapters } from '../../../ports/adapters';
import type { KeyValueStore, KeyValueWrite } from '../../../ports/keyValueStore';
import { readHistoryText } from '../../sessions/levelHistory';
import { createYielder, type Yielder } from '../../time/createYielder';
import { parseJson } from '../parseJson';
import { visitEntries } from '../table';
import { FORMAT_VERSION, migrateRows } from './migrateRows';
import { EMPTY_ROW_SET, TABLE_NAMES } from './migration';

const FORMAT_VERSION_KEY = 'formatVersion';
/** A missing or damaged version counts as 1. Migrations do not change the rows of a later version. */
const storedVersionSchema = z.coerce.number().int().min(1).catch(1);

export const FORMAT_VERSION_WRITE: KeyValueWrite = { key: FORMAT_VERSION_KEY, value: String(FORMAT_VERSION) };

export class NewerFormatError extends Error {
  constructor(storedVersion: number) {
    super(`formatVersion must be at most ${FORMAT_VERSION}, received ${storedVersion}`);
    this.name = 'NewerFormatError';
  }
}

async function createMigrationWrites(
  keyValueStore: KeyValueStore,
  storedVersion: number,
  yielder: Yielder,
): Promise<KeyValueWrite[]> {
  const rows = { ...EMPTY_ROW_SET };
  const keys: string[] = [];
  for (const tableName of TABLE_NAMES) {
    const tableRows: unknown[] = [];
    await visitEntries(keyValueStore, `${tableName}:`, yielder, ({ key, value }) => {
      keys.push(key);
      tableRows.push(parseJson(value));
    });
    rows[tableName] = tableRows;
  }
  const migratedRows = await migrateRows(rows, storedVersion, {
    yielder,
    readHistoryText: (sessionId) => readHistoryText(keyValueStore, sessionId),
  });

  const storedRows = TABLE_NAMES.flatMap((tableName) => rows[tableName]);
  const writes: KeyValueWrite[] = [];
  for (const [index, row] of TABLE_NAMES.flatMap((tableName) => migratedRows[tableName]).entries()) {
    if (row !== storedRows[index]) writes.push({ key: keys[index]!, value: JSON.stringify(row) });
    if (yielder.isDue()) await yielder.yieldToEventLoop();
  }
  return writes;
}

/**
 * Stamps a new database, or converts an older one in one transaction. Rejects with a `NewerFormatError` for one from a
 * later app version, whose rows this version would treat as damaged.
 */
export async function migrateDatabase({
  keyValueStore,
  clock,
}: Pick<Adapters, 'keyValueStore' | 'clock'>): Promise<void> {
  const storedVersion = storedVersionSchema.parse(await keyValueStore.getValue(FORMAT_VERSION_KEY));
  if (storedVersion > FORMAT_VERSION) throw new NewerFormatError(storedVersion);
  if (storedVersion < FORMAT_VERSION) {
    const writes = await createMigrationWrites(keyValueStore, storedVersion, createYielder(clock));
    await keyValueStore.writeBatch([...writes, FORMAT_VERSION_WRITE]);
  }
}
