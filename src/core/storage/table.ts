import { z } from 'zod';
import type { Adapters } from '../../ports/adapters';
import type { KeyValueEntry, KeyValueStore, KeyValueWrite } from '../../ports/keyValueStore';
import { createYielder, type Yielder } from '../time/createYielder';
import { flatMapWithYields } from '../time/flatMapWithYields';
import { parseJson } from './parseJson';

const PAGE_ROW_COUNT = 250;
/** With fewer rows, compiling a table's schema takes longer than it saves. */
const MIN_COMPILED_ROW_COUNT = 100;
const DAMAGED_KEY_PREFIX = 'damaged:';

export type TableDependencies = Pick<Adapters, 'keyValueStore' | 'clock' | 'logError'>;

/** One JSON value per row, under the key `<name>:<id>`. */
export interface Table<Row extends { id: string }> {
  createPut: (row: Row) => KeyValueWrite;
  /** Deletes the row and its `damaged:` copy, which can hold the same private data. */
  createDeletes: (id: string) => KeyValueWrite[];
  /** Keeps `row` under `damaged:<key>`. */
  createDamagedPut: (row: Row) => KeyValueWrite;
  /** Reads every valid row. An invalid value moves to the key `damaged:<key>`. Rejects if the store is unreadable. */
  loadRows(dependencies: TableDependencies): Promise<{ rows: Row[]; damagedRowCount: number }>;
  /** Resolves with the parsed `damaged:` value of `id`. `undefined` if there is none or it is not JSON. */
  readDamagedRow(keyValueStore: KeyValueStore, id: string): Promise<unknown>;
  /** Resolves with the `damaged:` values that are valid rows. */
  listValidDamagedRows(keyValueStore: KeyValueStore, yielder: Yielder): Promise<Row[]>;
}

async function visitPages(
  keyValueStore: KeyValueStore,
  prefix: string,
  visitPage: (page: KeyValueEntry[]) => Promise<void>,
): Promise<void> {
  let page: KeyValueEntry[] = [];
  do {
    page = await keyValueStore.listEntries(prefix, page[page.length - 1]?.key ?? '', PAGE_ROW_COUNT);
    await visitPage(page);
  } while (page.length === PAGE_ROW_COUNT);
}

/** Calls `visitEntry` for each entry whose key starts with `prefix`, in key order. */
export function visitEntries(
  keyValueStore: KeyValueStore,
  prefix: string,
  yielder: Yielder,
  visitEntry: (entry: KeyValueEntry) => void,
): Promise<void> {
  return visitPages(keyValueStore, prefix, async (page) => {
    for (const entry of page) {
      visitEntry(entry);
      if (yielder.isDue()) await yielder.yieldToEventLoop();
    }
  });
}

/** On Hermes, a compiled schema validates several times faster, but each option of a union takes 15 ms to compile. */
async function compileSchema<Row>(schema: z.ZodType<Row>, yielder: Yielder): Promise<z.ZodType<Row>> {
  if (!(schema instanceof z.ZodDiscriminatedUnion)) return z.compile(schema);
  const options = await flatMapWithYields(schema.options, yielder, (option) => [z.compile(option)]);
  return schema.clone({ ...schema.def, options }) as z.ZodType<Row>;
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
    createDeletes: (id) => [prefix + id, DAMAGED_KEY_PREFIX + prefix + id].map((key) => ({ key, value: null })),
    createDamagedPut: (row) => ({ key: DAMAGED_KEY_PREFIX + prefix + row.id, value: JSON.stringify(row) }),
    async loadRows({ keyValueStore, clock, logError }) {
      const yielder = createYielder(clock);
      const rows: Row[] = [];
      const damagedEntries: KeyValueEntry[] = [];
      let rowSchema: z.ZodType<Row> | undefined;
      await visitPages(keyValueStore, prefix, async (page) => {
        rowSchema ??= page.length < MIN_COMPILED_ROW_COUNT ? schema : await compileSchema(schema, yielder);
        for (const entry of page) {
          try {
            rows.push(rowSchema.parse(JSON.parse(entry.value)));
          } catch (error) {
            logError(`Parsing row ${entry.key}`, error);
            damagedEntries.push(entry);
          }
          if (yielder.isDue()) await yielder.yieldToEventLoop();
        }
      });

      if (damagedEntries.length > 0) {
        await keyValueStore
          .writeBatch(damagedEntries.flatMap(createQuarantineWrites))
          .catch((error: unknown) => logError(`Moving damaged ${name} rows`, error));
      }
      return { rows, damagedRowCount: damagedEntries.length };
    },
    async readDamagedRow(keyValueStore, id) {
      return parseJson((await keyValueStore.getValue(DAMAGED_KEY_PREFIX + prefix + id)) ?? '');
    },
    async listValidDamagedRows(keyValueStore, yielder) {
      const values: unknown[] = [];
      await visitEntries(keyValueStore, DAMAGED_KEY_PREFIX + prefix, yielder, ({ value }) =>
        values.push(parseJson(value)),
      );
      return values.flatMap((value) => schema.safeParse(value).data ?? []);
    },
  };
}
