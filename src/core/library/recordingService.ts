import type { Adapters } from '../../ports/adapters';
import { applyEdit } from '../storage/edits';
import { deleteFiles, getThumbnailPath } from '../storage/paths';
import { runBulkOperation, type BulkResult, type ProgressListener } from './bulkOperation';
import type { LibraryIndex } from './libraryIndex';
import { getMediaPaths, hasNote, MAX_NOTE_LENGTH, type Recording } from './recording';
import { createThumbnailService, type ThumbnailService } from './thumbnailService';

type RecordingChanges = Partial<Pick<Recording, 'isWatched' | 'lat' | 'lon' | 'accuracyM'>>;

export interface RecordingService extends ThumbnailService {
  /** Writes one row. Does nothing if the recording was deleted. */
  updateRecording(id: string, changes: RecordingChanges): Promise<void>;
  /** Like `updateRecording`, and stamps the edit. A `note` of only white space is stored as `''`. */
  setNote(id: string, note: string): Promise<void>;
  /**
   * Replaces the rows by tombstones in one transaction, then deletes the files. Rejects, with every file intact, if that
   * transaction fails. The `failed` recordings have left the library too, and `reconcileLibrary` retries their files.
   */
  deleteRecordings(recordings: readonly Recording[], onProgress: ProgressListener): Promise<BulkResult>;
}

export function createRecordingService({
  clock,
  files,
  thumbnailer,
  library,
  logError,
}: Pick<Adapters, 'clock' | 'files' | 'thumbnailer' | 'logError'> & { library: LibraryIndex }): RecordingService {
  function replaceRow(id: string, createRow: (recording: Recording) => Recording): Promise<void> {
    return library.commitChange(() => ({ updatedRecordings: library.getRecordings([id]).map(createRow) }));
  }

  function deleteRecordingFiles(recording: Recording): Promise<void> {
    return deleteFiles(files, [...getMediaPaths(recording), getThumbnailPath(recording.id)]);
  }

  return {
    ...createThumbnailService({ clock, files, thumbnailer, library, logError }),
    updateRecording: (id, changes) => replaceRow(id, (recording) => ({ ...recording, ...changes })),
    async setNote(id, note) {
      if (note.length > MAX_NOTE_LENGTH) {
        throw new RangeError(`note must have at most ${MAX_NOTE_LENGTH} characters, received ${note.length}`);
      }
      const changes = { note: hasNote({ note }) ? note : '' };
      await replaceRow(id, (recording) => applyEdit(recording, changes, clock.getEpochMs()));
    },
    async deleteRecordings(recordings, onProgress) {
      const ids = recordings.map(({ id }) => id);
      await library.commitChange(() => ({ removedRecordingIds: ids, addedTombstoneIds: ids }));
      const result = await runBulkOperation({ clock, logError }, recordings, deleteRecordingFiles, onProgress);
      await library
        .commitChange(() => ({ removedTombstoneIds: result.succeeded.map(({ id }) => id) }))
        .catch((error: unknown) => logError(`Removing ${result.succeeded.length} tombstones`, error));
      return result;
    },
  };
}
