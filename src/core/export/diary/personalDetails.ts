import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Observable } from '../../../ports/observable';
import { defineTable, type TableDependencies } from '../../storage/table';

export const MAX_PERSONAL_DETAIL_LENGTH = 200;

const detailSchema = z.string().max(MAX_PERSONAL_DETAIL_LENGTH).catch('');
const detailsSchema = z.object({
  authorName: detailSchema,
  authorAddress: detailSchema,
  sourceName: detailSchema,
  sourceAddress: detailSchema,
  reference: detailSchema,
});
/** An empty field was not given. */
export type PersonalDetails = z.infer<typeof detailsSchema>;

const ROW_ID = 'user';
const detailsTable = defineTable('personalDetails', z.object({ id: z.literal(ROW_ID), values: detailsSchema }));

/** The names and addresses at the top of a diary's PDF. Nothing else reads them. */
export interface PersonalDetailsService {
  store: Observable<PersonalDetails>;
  loadDetails(): Promise<{ damagedRowCount: number }>;
  /** Takes effect at once. Rejects if the write fails; the change then lasts until the app closes. */
  updateDetails(changes: Partial<PersonalDetails>): Promise<void>;
}

export function createPersonalDetailsService(dependencies: TableDependencies): PersonalDetailsService {
  const store = createStore<PersonalDetails>(() => detailsSchema.parse({}));

  return {
    store,
    async loadDetails() {
      const { rows, damagedRowCount } = await detailsTable.loadRows(dependencies);
      if (rows[0]) store.setState(rows[0].values);
      return { damagedRowCount };
    },
    updateDetails(changes) {
      store.setState(changes);
      return dependencies.keyValueStore.writeBatch([
        // A `damaged:` copy would keep a name that the user has erased.
        ...detailsTable.createDeletes(ROW_ID),
        detailsTable.createPut({ id: ROW_ID, values: store.getState() }),
      ]);
    },
  };
}
