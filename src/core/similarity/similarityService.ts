import type { Adapters } from '../../ports/adapters';
import type { Observable } from '../../ports/observable';
import type { LibraryIndex } from '../library/libraryIndex';
import type { Recording } from '../library/recording';
import { applyEdit } from '../storage/edits';
import { createYielder } from '../time/createYielder';
import { rankBySimilarity, type SimilarRecording } from './rankBySimilarity';
import { createSuggestionStore, type Suggestions } from './suggestionStore';

/** Confirming and refusing are one transaction each, and skip a recording or tag that was deleted in the meantime. */
export interface SimilarityService {
  /** For untagged recordings only. It is kept current only while it has a subscriber. */
  suggestions: Observable<Suggestions>;
  /** Adds `tagId` to the recordings. */
  confirmSuggestions(recordingIds: readonly string[], tagId: string): Promise<void>;
  /** Stops suggesting `tagId` for the recordings, and for others that are much more like them than like its examples. */
  refuseSuggestions(recordingIds: readonly string[], tagId: string): Promise<void>;
  /** The other recordings that have a fingerprint, most similar first. Empty if `recordingId` has none. */
  listSimilarRecordings(recordingId: string): Promise<SimilarRecording[]>;
}

export function createSimilarityService({
  library,
  appVisibility,
  clock,
  logError,
}: Pick<Adapters, 'appVisibility' | 'clock' | 'logError'> & { library: LibraryIndex }): SimilarityService {
  function appendTagId(
    field: 'tagIds' | 'refusedTagIds',
    recordingIds: readonly string[],
    tagId: string,
  ): Promise<void> {
    const editRecording = (recording: Recording): Recording =>
      applyEdit<typeof field, Recording>(recording, { [field]: [...recording[field], tagId] }, clock.getEpochMs());

    return library.commitChange(({ tags }) => {
      if (!tags.some(({ id }) => id === tagId)) return {};
      const recordings = library.getRecordings(recordingIds);
      return {
        updatedRecordings: recordings.filter((recording) => !recording[field].includes(tagId)).map(editRecording),
      };
    });
  }

  return {
    suggestions: createSuggestionStore(library.store, { appVisibility, clock, logError }),
    confirmSuggestions: (recordingIds, tagId) => appendTagId('tagIds', recordingIds, tagId),
    refuseSuggestions: (recordingIds, tagId) => appendTagId('refusedTagIds', recordingIds, tagId),
    async listSimilarRecordings(recordingId) {
      const reference = library.getRecording(recordingId);
      return reference ? rankBySimilarity(reference, library.store.getState().recordings, createYielder(clock)) : [];
    },
  };
}
