import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Observable } from '../../../ports/observable';
import type { QuotaCounts } from '../../edition';
import type { LibraryIndex } from '../../library/libraryIndex';
import type { Recording } from '../../library/recording';
import type { SaveQueue } from '../saving/saveQueue';

const ZERO_COUNTS: QuotaCounts = { video: 0, audio: 0 };

function addRowCounts(counts: QuotaCounts, rows: readonly Recording[]): QuotaCounts {
  const totalCounts = { ...counts };
  for (const { kind } of rows) if (kind !== 'photo') totalCounts[kind]++;
  return totalCounts;
}

/**
 * The counts that Lite's limits apply to: saved recordings, and captures that will become one. `getState` reads
 * `library` and `saveQueue` itself, so it is current in each of their listeners, whichever subscribed first.
 */
export function createQuota(library: LibraryIndex, saveQueue: Pick<SaveQueue, 'store'>): Observable<QuotaCounts> {
  let countedRecordings: readonly Recording[] = [];
  let savedCounts = ZERO_COUNTS;
  let counts = ZERO_COUNTS;

  function getCounts(): QuotaCounts {
    const { recordings } = library.store.getState();
    // A capture enters `saveQueue` before its camera call, which must not wait for a scan of `recordings`.
    if (recordings !== countedRecordings) savedCounts = addRowCounts(ZERO_COUNTS, recordings);
    countedRecordings = recordings;

    const unsavedRows = saveQueue.store.getState().flatMap(({ row }) => (library.getRecording(row.id) ? [] : row));
    const nextCounts = addRowCounts(savedCounts, unsavedRows);
    if (!shallow(nextCounts, counts)) counts = nextCounts;
    return counts;
  }

  const store = createStore(getCounts);
  library.store.subscribe(() => store.setState(getCounts(), true));
  saveQueue.store.subscribe(() => store.setState(getCounts(), true));
  return { ...store, getState: getCounts };
}
