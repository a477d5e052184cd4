import type { Adapters } from '../../../ports/adapters';
import { CAMERA_DIRECTORY } from '../../../ports/camera';
import type { LibraryIndex } from '../../library/libraryIndex';
import { createBlankRecording } from '../../library/blankRecording';
import { getKindFromPath, type Recording } from '../../library/recording';
import type { Notices } from '../../notices';
import { deleteFiles, getIdFromPath, listFilePaths, PENDING_DIRECTORY } from '../../storage/paths';
import type { CaptureSaver } from './captureSaver';
import { getCameraInputPath, isCameraInputPath, type PendingCapture, type PendingCaptures } from './pendingCapture';

/** A mux that crashes the app must not do so at every launch. One more try allows for a user who closed the app. */
const MAX_MUX_RECOVERY_COUNT = 2;

export type RecoveryDependencies = Pick<Adapters, 'files' | 'createId' | 'logError'> & {
  library: LibraryIndex;
  pendingCaptures: PendingCaptures;
  captureSaver: CaptureSaver;
  notices: Notices;
};

/** Saves with sound if that works, and otherwise without. */
async function retrySave(dependencies: RecoveryDependencies, capture: PendingCapture): Promise<Recording | null> {
  const { captureSaver, pendingCaptures, logError } = dependencies;
  if (capture.recoveryCount < MAX_MUX_RECOVERY_COUNT) {
    await pendingCaptures.putCapture({
      ...capture,
      isCameraFileCollected: true,
      recoveryCount: capture.recoveryCount + 1,
    });
    try {
      return await captureSaver.saveCapture(capture, 'mux');
    } catch (error) {
      logError(`Retrying capture ${capture.id}`, error);
    }
  }
  return captureSaver.saveCapture(capture, 'cameraFile');
}

/** Resolves with `false` if an I/O error leaves the capture pending. */
async function recoverCapture(dependencies: RecoveryDependencies, capture: PendingCapture): Promise<boolean> {
  const { library, captureSaver, notices, logError } = dependencies;
  if (library.getRecording(capture.id)) {
    await captureSaver.discardCapture(capture);
    return true;
  }
  try {
    await captureSaver.rollBackSave(capture);
    await captureSaver.collectCameraFile(capture, null);
    const recording = await retrySave(dependencies, capture);
    if (!recording) await captureSaver.discardCapture(capture);
    notices.addNotice(recording ? 'recordingRecovered' : 'captureLost');
    return true;
  } catch (error) {
    logError(`Recovering capture ${capture.id}`, error);
    notices.addNotice('saveFailed');
    return false;
  }
}

/** Resolves with the captures that remain pending. */
async function recoverCapturesInOrder(
  dependencies: RecoveryDependencies,
  captures: readonly PendingCapture[],
): Promise<PendingCapture[]> {
  const remainingCaptures: PendingCapture[] = [];
  // Oldest first, because each capture takes the oldest camera file that is not older than itself.
  for (const capture of [...captures].sort((a, b) => a.draft.createdAt.localeCompare(b.draft.createdAt))) {
    if (!(await recoverCapture(dependencies, capture))) remainingCaptures.push(capture);
  }
  return remainingCaptures;
}

/** A video that no capture claimed is a pre-roll segment. A photo is always a capture. */
async function emptyCameraDirectory({ files, createId }: RecoveryDependencies): Promise<void> {
  for (const path of await listFilePaths(files, CAMERA_DIRECTORY)) {
    if (getKindFromPath(path) === 'photo') await files.moveFile(path, getCameraInputPath(createId(), path));
    else await files.deleteFile(path);
  }
}

/** Rebuilds the entry of each camera file in the pending directory whose own entry was never written or is damaged. */
async function findUnlistedCaptures(
  { files }: RecoveryDependencies,
  listedCaptures: readonly PendingCapture[],
): Promise<PendingCapture[]> {
  const captures: PendingCapture[] = [];
  for (const path of (await listFilePaths(files, PENDING_DIRECTORY)).filter(isCameraInputPath)) {
    const id = getIdFromPath(path);
    const kind = getKindFromPath(path);
    if (!kind || listedCaptures.some((capture) => capture.id === id)) continue;
    const draft = createBlankRecording(id, kind, await files.getModifiedAtMs(path));
    captures.push({
      id,
      draft,
      video: null,
      audio: null,
      levelTrace: null,
      isCameraFileCollected: true,
      recoveryCount: 0,
    });
  }
  return captures;
}

/**
 * Saves what earlier runs left unfinished, and only then deletes the temporary files that no capture needs. Resolves
 * with the ids of captures that are still pending. The library and the pending captures must be loaded.
 */
export async function recoverCaptures(dependencies: RecoveryDependencies): Promise<Set<string>> {
  const { files, pendingCaptures } = dependencies;
  const remainingCaptures = await recoverCapturesInOrder(dependencies, pendingCaptures.store.getState());
  if (remainingCaptures.length === 0) await emptyCameraDirectory(dependencies);
  remainingCaptures.push(
    ...(await recoverCapturesInOrder(dependencies, await findUnlistedCaptures(dependencies, remainingCaptures))),
  );

  const unusedPaths = (await listFilePaths(files, PENDING_DIRECTORY)).filter(
    (path) => !remainingCaptures.some(({ id, audio }) => id === getIdFromPath(path) || audio?.path === path),
  );
  await deleteFiles(files, unusedPaths);
  return new Set(remainingCaptures.map(({ id }) => id));
}
