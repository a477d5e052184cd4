import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../../ports/adapters';
import type { Observable } from '../../ports/observable';
import type { LibraryState } from '../library/libraryIndex';
import { createYielder } from '../time/createYielder';
import { createTagSuggester } from './tagSuggester';

/** The suggestions for this many of the newest recordings are published before the others are computed. */
const FIRST_BATCH_RECORDING_COUNT = 200;
/** Shorter than a frame, because this work runs while the user scrolls. */
const YIELD_INTERVAL_MS = 12;

/** The id of the suggested tag, by recording id. */
export type Suggestions = ReadonlyMap<string, string>;

/**
 * Follows `libraryStore`, but computes only while it has a subscriber and the app is in the foreground, so a night with
 * the screen locked costs nothing. Without a subscriber its state is stale.
 */
export function createSuggestionStore(
  libraryStore: Observable<LibraryState>,
  { appVisibility, clock, logError }: Pick<Adapters, 'appVisibility' | 'clock' | 'logError'>,
): Observable<Suggestions> {
  const store = createStore<Suggestions>(() => new Map());
  const suggester = createTagSuggester();
  const mutex = new Mutex();
  let subscriberCount = 0;

  function isObserved(): boolean {
    return subscriberCount > 0 && appVisibility.getState() === 'foreground';
  }

  function publishSuggestions({ recordings, tags }: LibraryState): void {
    const tagIds = new Set(tags.map(({ id }) => id));
    const previousSuggestions = store.getState();
    const suggestions = new Map<string, string>();
    let hasChanged = false;
    for (const recording of recordings) {
      const tagId = suggester.getSuggestedTagId(recording);
      if (tagId === null || !tagIds.has(tagId)) continue;
      suggestions.set(recording.id, tagId);
      hasChanged ||= previousSuggestions.get(recording.id) !== tagId;
    }
    if (hasChanged || suggestions.size !== previousSuggestions.size) store.setState(suggestions, true);
  }

  /** Stops if `state` is superseded or no longer observed. The suggester keeps the finished work for the next call. */
  async function computeSuggestions(state: LibraryState): Promise<void> {
    const yielder = createYielder(clock, YIELD_INTERVAL_MS);
    const shouldStop = (): boolean => !isObserved() || libraryStore.getState() !== state;
    const { recordings } = state;
    const batches = [recordings.slice(0, FIRST_BATCH_RECORDING_COUNT), recordings.slice(FIRST_BATCH_RECORDING_COUNT)];

    await yielder.yieldToEventLoop();
    if (shouldStop()) return;
    await suggester.trainModels(recordings, yielder);
    for (const batch of batches) {
      for (const recording of batch) {
        if (yielder.isDue()) await yielder.yieldToEventLoop();
        if (shouldStop()) return;
        suggester.matchRecording(recording);
      }
      await yielder.yieldToEventLoop();
      publishSuggestions(libraryStore.getState());
    }
  }

  function updateSuggestions(): void {
    if (!isObserved()) return;
    const state = libraryStore.getState();
    // A confirmed, refused or deleted suggestion disappears at once.
    publishSuggestions(state);
    mutex.runExclusive(() => computeSuggestions(state)).catch((error) => logError('Computing tag suggestions', error));
  }

  libraryStore.subscribe(updateSuggestions);
  appVisibility.subscribe(updateSuggestions);

  return {
    getState: store.getState,
    getInitialState: store.getInitialState,
    subscribe(listener) {
      const unsubscribe = store.subscribe(listener);
      subscriberCount++;
      if (subscriberCount === 1) updateSuggestions();
      return () => {
        unsubscribe();
        subscriberCount--;
      };
    },
  };
}
