import { Mutex } from 'async-mutex';
import type { Adapters } from '../../ports/adapters';
import { applyEdit } from '../storage/edits';
import { deleteFiles, getThumbnailPath } from '../storage/paths';
import { applyTimeout } from '../time/timers';
import { runBulkOperation, type BulkResult, type ProgressListener } from './bulkOperation';
import type { LibraryIndex } from './libraryIndex';
import { getMediaPaths, MAX_NOTE_LENGTH, type CameraRecording, type Recording } from './recording';

const THUMBNAIL_TIMEOUT_MS = 15_000;
/** The flash signal has ended and the exposure has settled by then. */
const THUMBNAIL_DELAY_SEC = 1;

export type RecordingChanges = Partial<
  Pick<CameraRecording, 'isWatched' | 'thumbnailPath' | 'lat' | 'lon' | 'accuracyM'>
>;

export interface RecordingService {
  /** Writes one row. Does nothing if the recording was deleted. */
  updateRecording(id: string, changes: RecordingChanges): Promise<void>;
  /** Like `updateRecording`, and stamps the edit. */
  setNote(id: string, note: string): Promise<void>;
  deleteRecordings(recordings: readonly Recording[], onProgress: ProgressListener): Promise<BulkResult>;
  /** Never rejects: a recording without a thumbnail is still whole, and the next launch tries again. */
  createThumbnail(recording: Recording): Promise<void>;
}

type Dependencies = Pick<Adapters, 'clock' | 'files' | 'thumbnailer' | 'logError'> & { library: LibraryIndex };

export function createRecordingService(dependencies: Dependencies): RecordingService {
  const { clock, files, thumbnailer, library, logError } = dependencies;
  const thumbnailMutex = new Mutex();

  function replaceRow(id: string, createRow: (recording: Recording) => Recording): Promise<void> {
    return library.commitChange(() => {
      const recording = library.getRecording(id);
      return { updatedRecordings: recording ? [createRow(recording)] : [] };
    });
  }

  function updateRecording(id: string, changes: RecordingChanges): Promise<void> {
    return replaceRow(id, (recording) => ({ ...recording, ...changes }));
  }

  async function deleteRecordingFiles(recording: Recording): Promise<void> {
    const { id, filePath } = recording;
    await files.deleteFile(filePath);
    // The recording no longer exists. The next launch deletes whatever this leaves.
    await deleteFiles(files, [getThumbnailPath(id), ...getMediaPaths(recording).slice(1)]).catch((error: unknown) =>
      logError(`Deleting the thumbnail and sound of ${id}`, error),
    );
  }

  async function writeThumbnail({ id, kind, filePath, preRollSec, durationSec }: Recording): Promise<void> {
    if (kind === 'audio') return;
    const thumbnailPath = getThumbnailPath(id);
    const timeSec = Math.min(preRollSec + THUMBNAIL_DELAY_SEC, (preRollSec + (durationSec ?? 0)) / 2);
    const completion =
      kind === 'video'
        ? thumbnailer.createVideoThumbnail(filePath, timeSec, thumbnailPath)
        : thumbnailer.createPhotoThumbnail(filePath, thumbnailPath);
    await applyTimeout(clock, 'thumbnailer', THUMBNAIL_TIMEOUT_MS, completion);
    await updateRecording(id, { thumbnailPath });
    if (!library.getRecording(id)) await files.deleteFile(thumbnailPath);
  }

  return {
    updateRecording,
    async setNote(id, note) {
      if (note.length > MAX_NOTE_LENGTH) {
        throw new RangeError(`note must have at most ${MAX_NOTE_LENGTH} characters, received ${note.length}`);
      }
      await replaceRow(id, (recording) => applyEdit(recording, { note }, clock.getEpochMs()));
    },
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
        .catch((error: unknown) => logError(`Creating the thumbnail of ${recording.filePath}`, error)),
  };
}
