import { migrateToFormat2 } from './migrateToFormat2';
import type { Migration, MigrationContext, RowSet } from './migration';

/** The migration at index `n` reads format version `n + 1`. */
const MIGRATIONS: readonly Migration[] = [migrateToFormat2];

/** Of the database and of an export's manifest. */
export const FORMAT_VERSION = MIGRATIONS.length + 1;

/** Converts `rows` of the format `sourceVersion`, from 1 to `FORMAT_VERSION`, to `FORMAT_VERSION`. */
export async function migrateRows(rows: RowSet, sourceVersion: number, context: MigrationContext): Promise<RowSet> {
  let migratedRows = rows;
  for (const migration of MIGRATIONS.slice(sourceVersion - 1)) migratedRows = await migration(migratedRows, context);
  return migratedRows;
}
