// Models expo-sqlite 57 on real SQLite: one connection, on which asynchronous calls interleave.
import initSqlJs from 'sql.js/dist/sql-wasm-inline.js';

export const fakeSqlite = {
  /** Every `openDatabaseAsync` rejects with this error. */
  openError: null as Error | null,
};

export async function openDatabaseAsync() {
  if (fakeSqlite.openError) throw fakeSqlite.openError;
  const connection = new (await initSqlJs()).Database();

  async function execAsync(sql: string) {
    connection.exec(sql);
  }

  async function getAllAsync(sql: string, parameters: unknown) {
    const rows: unknown[] = [];
    connection.each(sql, parameters, (row: unknown) => rows.push(row));
    return rows;
  }

  return {
    execAsync,
    getAllAsync,
    getFirstAsync: async (sql: string, parameters: unknown) => (await getAllAsync(sql, parameters))[0] ?? null,
    runAsync: getAllAsync,
    closeAsync: async () => connection.close(),
    async withTransactionAsync(runTask: () => Promise<void>) {
      try {
        await execAsync('BEGIN');
        await runTask();
        await execAsync('COMMIT');
      } catch (error) {
        await execAsync('ROLLBACK');
        throw error;
      }
    },
  };
}
