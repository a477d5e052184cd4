import { Mutex } from 'async-mutex';
import type { Adapters } from '../../ports/adapters';
import { deleteFiles, getThumbnailPath } from '../storage/paths';
import { applyTimeout } from '../time/timers';
import { runBulkOperation, type BulkResult, type ProgressListener } from './bulkOperation';
import type { LibraryIndex } from './libraryIndex';
import { MAX_NOTE_LENGTH, type Recording } from './recording';

const THUMBNAIL_TIMEOUT_MS = 15_000;
/** The flash signal has ended and the exposure has settled by then. */
const THUMBNAIL_DELAY_SEC = 1;

export type RecordingChanges = Partial<
  Pick<Recording, 'note' | 'isWatched' | 'thumbUri' | 'lat' | 'lon' | 'accuracyM'>
>;

export interface RecordingService {
  /** Writes one row. Does nothing if the recording was deleted. */
  updateRecording(id: string, changes: RecordingChanges): Promise<void>;
  deleteRecordings(recordings: readonly Recording[], onProgress: ProgressListener): Promise<BulkResult>;
  /** Never rejects: a recording without a thumbnail is still whole, and the next launch tries again. */
  createThumbnail(recording: Recording): Promise<void>;
}

type Dependencies = Pick<Adapters, 'clock' | 'files' | 'thumbnailer' | 'logError'> & { library: LibraryIndex };

export function createRecordingService(dependencies: Dependencies): RecordingService {
  const { clock, files, thumbnailer, library, logError } = dependencies;
  const thumbnailMutex = new Mutex();

  async function updateRecording(id: string, changes: RecordingChanges): Promise<void> {
    if (changes.note !== undefined && changes.note.length > MAX_NOTE_LENGTH) {
      throw new RangeError(`note must have at most ${MAX_NOTE_LENGTH} characters, received ${changes.note.length}`);
    }
    await library.commitChange(() => {
      const recording = library.getRecording(id);
      return { updatedRecordings: recording ? [{ ...recording, ...changes }] : [] };
    });
  }

  async function deleteRecordingFiles({ id, fileUri, audioUri }: Recording): Promise<void> {
    await files.deleteFile(fileUri);
    // The recording no longer exists. The next launch deletes whatever this leaves.
    await deleteFiles(files, [getThumbnailPath(id), ...(audioUri === null ? [] : [audioUri])]).catch((error: unknown) =>
      logError(`Deleting the thumbnail and sound of ${id}`, error),
    );
  }

  async function writeThumbnail({ id, kind, fileUri, preRollSec, durationSec }: Recording): Promise<void> {
    const thumbUri = getThumbnailPath(id);
    const timeSec = Math.min(preRollSec + THUMBNAIL_DELAY_SEC, (preRollSec + (durationSec ?? 0)) / 2);
    const completion =
      kind === 'video'
        ? thumbnailer.createVideoThumbnail(fileUri, timeSec, thumbUri)
        : thumbnailer.createPhotoThumbnail(fileUri, thumbUri);
    await applyTimeout(clock, 'thumbnailer', THUMBNAIL_TIMEOUT_MS, completion);
    await updateRecording(id, { thumbUri });
    if (!library.getRecording(id)) await files.deleteFile(thumbUri);
  }

  return {
    updateRecording,
    // Files go first: after a process kill in between, launch removes a row without a file but would restore a file
    // without a row.
    async deleteRecordings(recordings, onProgress) {
      const result = await runBulkOperation(dependencies, recordings, deleteRecordingFiles, onProgress);
      await library.commitChange(() => ({ removedRecordingIds: result.succeeded.map(({ id }) => id) }));
      return result;
    },
    createThumbnail: (recording) =>
      thumbnailMutex
        .runExclusive(() => writeThumbnail(recording))
        .catch((error: unknown) => logError(`Creating the thumbnail of ${recording.fileUri}`, error)),
  };
}
