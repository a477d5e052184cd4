import { createStore } from 'zustand/vanilla';
import type { Observable } from '../../ports/observable';
import type { LibraryIndex } from '../library/libraryIndex';
import { countVideos } from '../library/recording';
import type { SaveQueue } from './saving/saveQueue';

/** The number that the Lite limit applies to: saved videos, and captures that will become one. */
export function createVideoCount(library: LibraryIndex, saveQueue: SaveQueue): Observable<number> {
  const store = createStore(() => 0);

  function updateCount(): void {
    const unsavedCaptures = saveQueue.store.getState().filter(({ row }) => !library.getRecording(row.id));
    store.setState(
      countVideos(library.store.getState().recordings) + countVideos(unsavedCaptures.map(({ row }) => row)),
    );
  }

  library.store.subscribe(updateCount);
  saveQueue.store.subscribe(updateCount);
  return store;
}
