import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Observable } from '../../../ports/observable';
import type { QuotaCounts } from '../../edition';
import type { LibraryIndex } from '../../library/libraryIndex';
import type { SaveQueue } from '../saving/saveQueue';

/**
 * The counts that Lite's limits apply to: saved recordings, and captures that will become one. `getState` reads
 * `library` and `saveQueue` itself, so it is current in each of their listeners, whichever subscribed first.
 */
export function createQuota(library: LibraryIndex, saveQueue: Pick<SaveQueue, 'store'>): Observable<QuotaCounts> {
  let countedLists: unknown[] = [];
  let counts: QuotaCounts = { video: 0, audio: 0 };

  function getCounts(): QuotaCounts {
    const { recordings } = library.store.getState();
    const captures = saveQueue.store.getState();
    if (recordings === countedLists[0] && captures === countedLists[1]) return counts;
    countedLists = [recordings, captures];

    const unsavedRows = captures.flatMap(({ row }) => (library.getRecording(row.id) ? [] : row));
    const nextCounts = { video: 0, audio: 0 };
    for (const { kind } of [...recordings, ...unsavedRows]) {
      if (kind !== 'photo') nextCounts[kind]++;
    }
    if (!shallow(nextCounts, counts)) counts = nextCounts;
    return counts;
  }

  const store = createStore(getCounts);
  library.store.subscribe(() => store.setState(getCounts(), true));
  saveQueue.store.subscribe(() => store.setState(getCounts(), true));
  return { ...store, getState: getCounts };
}
