import { Mutex } from 'async-mutex';
import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { KeyValueEntry, KeyValueStore } from '../ports/keyValueStore';

const DATABASE_NAME = 'library.db';
const SET_UP_SQL = `
  PRAGMA journal_mode = WAL;
  CREATE TABLE IF NOT EXISTS entries (key TEXT PRIMARY KEY NOT NULL, value TEXT NOT NULL);`;
// One range of the key index, whatever the page. U+10FFFF sorts after every other character.
const LIST_SQL = `
  SELECT key, value FROM entries
  WHERE key >= max($prefix, $afterKey) AND key != $afterKey AND key < $prefix || char(0x10FFFF)
  ORDER BY key LIMIT $limit`;

export function createKeyValueStore(): KeyValueStore {
  // expo-sqlite runs every query on one connection, where overlapping transactions roll each other back and a read
  // would see uncommitted rows.
  const mutex = new Mutex();
  let connection: SQLiteDatabase | null = null;

  function runOnDatabase<T>(runQueries: (database: SQLiteDatabase) => Promise<T>): Promise<T> {
    return mutex.runExclusive(async () => {
      connection ??= await openDatabase();
      return runQueries(connection);
    });
  }

  return {
    getValue: (key) =>
      runOnDatabase(async (database) => {
        const row = await database.getFirstAsync<{ value: string }>('SELECT value FROM entries WHERE key = ?', [key]);
        return row?.value ?? null;
      }),
    listEntries: (prefix, afterKey, limit) =>
      runOnDatabase((database) =>
        database.getAllAsync<KeyValueEntry>(LIST_SQL, { $prefix: prefix, $afterKey: afterKey, $limit: limit }),
      ),
    writeBatch: (writes) =>
      runOnDatabase((database) =>
        database.withTransactionAsync(async () => {
          for (const { key, value } of writes) {
            if (value === null) await database.runAsync('DELETE FROM entries WHERE key = ?', [key]);
            else await database.runAsync('INSERT OR REPLACE INTO entries (key, value) VALUES (?, ?)', [key, value]);
          }
        }),
      ),
  };
}

async function openDatabase(): Promise<SQLiteDatabase> {
  const database = await openDatabaseAsync(DATABASE_NAME);
  try {
    await database.execAsync(SET_UP_SQL);
    return database;
  } catch (error) {
    // expo-sqlite caches an open connection, and would return it to the next attempt.
    await database.closeAsync();
    throw error;
  }
}
