import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Observable } from '../../../ports/observable';
import type { QuotaCounts } from '../../edition';
import type { LibraryIndex } from '../../library/libraryIndex';
import type { SaveQueue } from '../saving/saveQueue';

/** The counts that Lite's limits apply to: saved recordings, and captures that will become one. */
export function createQuota(library: LibraryIndex, saveQueue: Pick<SaveQueue, 'store'>): Observable<QuotaCounts> {
  const store = createStore<QuotaCounts>(() => ({ video: 0, audio: 0 }));

  function updateCounts(): void {
    const unsavedRows = saveQueue.store.getState().flatMap(({ row }) => (library.getRecording(row.id) ? [] : row));
    const counts = { video: 0, audio: 0 };
    for (const { kind } of [...library.store.getState().recordings, ...unsavedRows]) {
      if (kind !== 'photo') counts[kind]++;
    }
    if (!shallow(counts, store.getState())) store.setState(counts);
  }

  library.store.subscribe(updateCounts);
  saveQueue.store.subscribe(updateCounts);
  return store;
}
