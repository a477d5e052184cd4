import { createStore } from 'zustand/vanilla';
import type { Observable } from '../../ports/observable';
import type { LibraryIndex } from '../library/libraryIndex';
import { countVideos } from '../library/recording';
import type { PendingCaptures } from './saving/pendingCapture';

/** The number that the Lite limit applies to: saved videos, and captures that will become one. */
export function createVideoCount(library: LibraryIndex, pendingCaptures: PendingCaptures): Observable<number> {
  const store = createStore(() => 0);

  function updateCount(): void {
    const unsavedCaptures = pendingCaptures.store.getState().filter(({ id }) => !library.getRecording(id));
    store.setState(
      countVideos(library.store.getState().recordings) + countVideos(unsavedCaptures.map(({ draft }) => draft)),
    );
  }

  library.store.subscribe(updateCount);
  pendingCaptures.store.subscribe(updateCount);
  return store;
}
