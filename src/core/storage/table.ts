import type { z } from 'zod';
import type { Adapters } from '../../ports/adapters';
import type { KeyValueEntry, KeyValueWrite } from '../../ports/keyValueStore';

/** Small enough that parsing one page does not hold up the level meter. */
const PAGE_ROW_COUNT = 250;
const DAMAGED_KEY_PREFIX = 'damaged:';

export type TableDependencies = Pick<Adapters, 'keyValueStore' | 'clock' | 'logError'>;

/** One JSON value per row, under the key `<name>:<id>`. */
export interface Table<Row extends { id: string }> {
  createPut: (row: Row) => KeyValueWrite;
  createDelete: (id: string) => KeyValueWrite;
  /** Reads every valid row. An invalid value moves to the key `damaged:<key>`. Rejects if the store is unreadable. */
  loadRows(dependencies: TableDependencies): Promise<{ rows: Row[]; damagedRowCount: number }>;
}

function createQuarantineWrites({ key, value }: KeyValueEntry): KeyValueWrite[] {
  return [
    { key: DAMAGED_KEY_PREFIX + key, value },
    { key, value: null },
  ];
}

export function defineTable<Row extends { id: string }>(name: string, schema: z.ZodType<Row>): Table<Row> {
  const prefix = `${name}:`;

  return {
    createPut: (row) => ({ key: prefix + row.id, value: JSON.stringify(row) }),
    createDelete: (id) => ({ key: prefix + id, value: null }),
    async loadRows({ keyValueStore, clock, logError }) {
      const rows: Row[] = [];
      const damagedEntries: KeyValueEntry[] = [];
      let page: KeyValueEntry[] = [];
      do {
        if (page.length > 0) await clock.yieldToEventLoop();
        page = await keyValueStore.listEntries(prefix, page[page.length - 1]?.key ?? '', PAGE_ROW_COUNT);
        for (const entry of page) {
          try {
            rows.push(schema.parse(JSON.parse(entry.value)));
          } catch (error) {
            logError(`Parsing row ${entry.key}`, error);
            damagedEntries.push(entry);
          }
        }
      } while (page.length === PAGE_ROW_COUNT);

      if (damagedEntries.length > 0) {
        await keyValueStore
          .writeBatch(damagedEntries.flatMap(createQuarantineWrites))
          .catch((error: unknown) => logError(`Moving damaged ${name} rows`, error));
      }
      return { rows, damagedRowCount: damagedEntries.length };
    },
  };
}
