import { createServices } from '../../src/core/createServices';
import { createLibraryIndex } from '../../src/core/library/libraryIndex';
import type { Recording } from '../../src/core/library/recording';
import type { Tag } from '../../src/core/library/tag';
import { createTestPhone } from './testPhone';

/** The core with these rows loaded. It has not launched, so nothing has been repaired. */
export async function loadTestLibrary(recordings: Partial<Recording>[] = [], tags: Partial<Tag>[] = []) {
  const phone = createTestPhone();
  for (const recording of recordings) await phone.storeRecording(recording);
  for (const tag of tags) await phone.storeTag(tag);
  const services = createServices(phone.adapters);
  await services.library.loadRows();
  Object.assign(phone.keyValueStore.statistics, { transactionCount: 0, writtenRowCount: 0 });

  return {
    ...services,
    phone,
    /** Loads the rows from the key-value store, as the next launch would. */
    async loadStoredState() {
      const library = createLibraryIndex(phone.adapters);
      await library.loadRows();
      return library.store.getState();
    },
  };
}

export function listIds(rows: readonly { id: string }[]) {
  return rows.map(({ id }) => id);
}
