import type { Adapters } from '../../ports/adapters';
import { SHARE_DIRECTORY, type SharedFile } from '../../ports/media';
import type { PermissionService } from '../permissionService';
import { deleteFiles, getExtension, listFilePaths } from '../storage/paths';
import { getWallClockMs } from '../time/zonedTime';
import { runBulkOperation, type BulkResult, type ProgressListener } from './bulkOperation';
import { getMediaPaths, getRecordingTime, sumSizeBytes, type CameraRecording, type Recording } from './recording';

/** Android passes the file list through a 1 MB transaction buffer, and few receiving apps accept more. */
export const MAX_SHARE_RECORDING_COUNT = 100;

type ShareResult = 'shared' | 'tooMany' | 'noSpace';

export interface SharingService {
  shareRecordings(recordings: readonly Recording[], onProgress: ProgressListener): Promise<ShareResult>;
  /** The photo library takes no audio, so a photo is saved without its `audioPath`. */
  saveToPhotos(
    recordings: readonly CameraRecording[],
    onProgress: ProgressListener,
  ): Promise<BulkResult | 'permissionDenied'>;
  /** Deletes the share sheet's copies. A receiving app may still read them after the sheet closes. Never rejects. */
  deleteSharedCopies(): Promise<void>;
}

/**
 * The files of a recording under names such as `2027-01-08_05-42-07_250.mp4`, in its local time. The milliseconds keep
 * names unique without reference to other recordings, so a diary and a later share always agree.
 */
export function getSharedFiles(recording: Recording): SharedFile[] {
  const text = new Date(getWallClockMs(getRecordingTime(recording))).toISOString();
  const timeText = `${text.slice(11, 13)}-${text.slice(14, 16)}-${text.slice(17, 19)}`;
  const baseName = `${text.slice(0, 10)}_${timeText}_${text.slice(20, 23)}`;
  return getMediaPaths(recording).map((path) => ({ path, fileName: `${baseName}.${getExtension(path)}` }));
}

type Dependencies = Pick<Adapters, 'clock' | 'files' | 'shareSheet' | 'photoLibrary' | 'logError'> & {
  permissionService: PermissionService;
};

export function createSharingService(dependencies: Dependencies): SharingService {
  const { files, shareSheet, photoLibrary, permissionService, logError } = dependencies;

  async function deleteSharedCopies(): Promise<void> {
    try {
      await deleteFiles(files, await listFilePaths(files, SHARE_DIRECTORY));
    } catch (error) {
      logError(`Emptying ${SHARE_DIRECTORY}`, error);
    }
  }

  return {
    deleteSharedCopies,
    async shareRecordings(recordings, onProgress) {
      if (recordings.length > MAX_SHARE_RECORDING_COUNT) return 'tooMany';
      await deleteSharedCopies();
      if (shareSheet.needsSpaceForCopies && sumSizeBytes(recordings) > (await files.getFreeSpaceBytes()))
        return 'noSpace';
      const sharedFiles = recordings.flatMap(getSharedFiles);
      await shareSheet.shareFiles(sharedFiles, (copiedCount) =>
        onProgress(Math.floor((copiedCount * recordings.length) / sharedFiles.length)),
      );
      return 'shared';
    },
    async saveToPhotos(recordings, onProgress) {
      if ((await permissionService.requestPermission('photos')) !== 'granted') return 'permissionDenied';
      return runBulkOperation(dependencies, recordings, ({ filePath }) => photoLibrary.saveFile(filePath), onProgress);
    },
  };
}
