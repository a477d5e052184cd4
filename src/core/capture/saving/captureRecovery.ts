import type { Adapters } from '../../../ports/adapters';
import { CAMERA_DIRECTORY } from '../../../ports/camera';
import { createBlankRecording } from '../../library/blankRecording';
import type { LibraryIndex } from '../../library/libraryIndex';
import { compareNewestFirst, getKindFromPath } from '../../library/recording';
import type { NoticeKind, Notices } from '../../notices';
import { deleteFiles, getIdFromPath, listFilePaths, PENDING_DIRECTORY } from '../../storage/paths';
import { identifyCameraFile } from './cameraFiles';
import {
  createPendingCapture,
  findCameraInputPath,
  getCameraInputPath,
  getJournalPath,
  isCapturePath,
  pendingCaptureTable,
  type PendingCapture,
} from './pendingCapture';
import type { SaveOutcome, SaveQueue } from './saveQueue';
import type { SaveSteps } from './saveSteps';

const NOTICE_KIND_BY_STATUS: Record<SaveOutcome['status'], NoticeKind> = {
  saved: 'recordingRecovered',
  empty: 'captureLost',
  failed: 'saveFailed',
};

/** Finishes the captures of earlier processes. Launch calls the methods in this order. */
export interface CaptureRecovery {
  /** Rejects if the database is unreadable. */
  loadCaptures(): Promise<PendingCapture[]>;
  /**
   * Resolves with the captures that have no row, oldest first, and deletes the temporary files that none of them
   * references. Call it after the library has loaded and before a capture starts. Rejects on an I/O error.
   */
  collectInputs(storedCaptures: readonly PendingCapture[]): Promise<PendingCapture[]>;
  /** Queues `captures`, and adds a notice for each outcome. */
  saveCaptures(captures: readonly PendingCapture[]): void;
}

type Dependencies = Pick<Adapters, 'files' | 'keyValueStore' | 'clock' | 'createId' | 'logError'> & {
  library: LibraryIndex;
  notices: Notices;
  saveSteps: SaveSteps;
  saveQueue: SaveQueue;
};

export function createCaptureRecovery(dependencies: Dependencies): CaptureRecovery {
  const { files, keyValueStore, clock, createId, logError, library, notices, saveSteps, saveQueue } = dependencies;

  /** Identifies the camera's file, and moves it to `PENDING_DIRECTORY` unless it is already there. */
  async function recoverCameraFile(storedCapture: PendingCapture): Promise<PendingCapture> {
    const { id, draft, cameraFile } = storedCapture;
    if (findCameraInputPath(await listFilePaths(files, PENDING_DIRECTORY), id) !== undefined) {
      return { ...storedCapture, cameraFile: { status: 'none' } };
    }
    const capture = { ...storedCapture, cameraFile: await identifyCameraFile(files, cameraFile, draft.kind) };
    // The save queue repeats a failed move.
    await saveSteps
      .collectCameraFile(capture)
      .catch((error: unknown) => logError(`Collecting the camera file of ${id}`, error));
    return capture;
  }

  /** A video that none of `captures` references is a pre-roll segment. A photo is always a capture. */
  async function emptyCameraDirectory(captures: readonly PendingCapture[]): Promise<void> {
    for (const path of await listFilePaths(files, CAMERA_DIRECTORY)) {
      if (captures.some(({ cameraFile }) => cameraFile.status === 'named' && cameraFile.path === path)) continue;
      if (getKindFromPath(path) === 'photo') await files.moveFile(path, getCameraInputPath(createId(), path));
      else await files.deleteFile(path);
    }
  }

  /** Creates a capture for each camera input or journal in `paths`, whose stored one is missing or damaged. */
  async function rebuildCaptures(paths: readonly string[]): Promise<PendingCapture[]> {
    const captures: PendingCapture[] = [];
    for (const id of new Set(paths.map(getIdFromPath))) {
      const path = findCameraInputPath(paths, id) ?? getJournalPath(id);
      const kind = getKindFromPath(path);
      if (!kind || !paths.includes(path) || library.getRecording(id)) continue;
      captures.push(createPendingCapture(createBlankRecording(id, kind, await files.getModifiedAtMs(path))));
    }
    return captures;
  }

  async function listUnreferencedPaths(captures: readonly PendingCapture[]): Promise<string[]> {
    const paths = await listFilePaths(files, PENDING_DIRECTORY);
    return paths.filter((path) => !captures.some((capture) => isCapturePath(capture, path)));
  }

  return {
    loadCaptures: async () => (await pendingCaptureTable.loadRows({ keyValueStore, clock, logError })).rows,
    async collectInputs(storedCaptures) {
      const captures: PendingCapture[] = [];
      for (const capture of storedCaptures) {
        if (capture.isCommitted || library.getRecording(capture.id)) await saveSteps.deleteInputs(capture);
        else captures.push(await recoverCameraFile(capture));
      }
      await emptyCameraDirectory(captures);
      captures.push(...(await rebuildCaptures(await listUnreferencedPaths(storedCaptures))));
      await deleteFiles(files, await listUnreferencedPaths(captures));
      return captures.sort((a, b) => compareNewestFirst(b.draft, a.draft));
    },
    saveCaptures(captures) {
      for (const capture of captures) {
        void saveQueue.recoverCapture(capture).then(({ status }) => notices.addNotice(NOTICE_KIND_BY_STATUS[status]));
      }
    },
  };
}
