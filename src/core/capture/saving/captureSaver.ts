import type { Adapters } from '../../../ports/adapters';
import type { LibraryIndex } from '../../library/libraryIndex';
import { getKindFromPath, type Recording } from '../../library/recording';
import {
  deleteFiles,
  getIdFromPath,
  listFilePaths,
  PENDING_DIRECTORY,
  RECORDINGS_DIRECTORY,
} from '../../storage/paths';
import { listCameraFilesAfter } from '../camera/cameraFiles';
import { findCaptureInputs } from './captureInputs';
import {
  getCameraInputPath,
  getOutputPath,
  isCameraInputPath,
  type PendingCapture,
  type PendingCaptures,
} from './pendingCapture';
import { DEFAULT_START_LATENCY_SEC } from './timing';
import { moveCameraFile, writeRecordingFiles } from './writeRecordingFiles';

/** Some Android versions round modification times down to whole seconds. */
const TIMESTAMP_RESOLUTION_MS = 1000;

/** `mux` adds the sound. `cameraFile` is the last resort: the camera's own silent file becomes the recording. */
export type SaveMethod = 'mux' | 'cameraFile';

/** The steps from a capture's temporary files to a row. After a process kill, each can be repeated. */
export interface CaptureSaver {
  /** The camera's start latency, as the last saved clip measured it. */
  getStartLatencySec(): number;
  /** Moves the camera's file out of the cache, which the system may empty. With `null` it searches for the file. */
  collectCameraFile(capture: PendingCapture, cameraPath: string | null): Promise<void>;
  /** Undoes an unfinished save: the inputs are in the pending directory again, and no output remains. */
  rollBackSave(capture: PendingCapture): Promise<void>;
  /**
   * Commits the row, then discards the capture. Resolves with `null` if the camera left nothing playable. A rejection
   * keeps the inputs and the entry for the next launch.
   */
  saveCapture(capture: PendingCapture, method: SaveMethod): Promise<Recording | null>;
  /** Deletes the inputs, then the entry. Never rejects; the next launch deletes what is left. */
  discardCapture(capture: PendingCapture): Promise<void>;
}

type Dependencies = Pick<Adapters, 'files' | 'clock' | 'logError'> & {
  library: LibraryIndex;
  pendingCaptures: PendingCaptures;
};

export function createCaptureSaver(dependencies: Dependencies): CaptureSaver {
  const { files, library, pendingCaptures, logError } = dependencies;
  let startLatencySec = DEFAULT_START_LATENCY_SEC;

  async function listCaptureFiles({ id }: PendingCapture, directory: string): Promise<string[]> {
    return (await listFilePaths(files, directory)).filter((path) => getIdFromPath(path) === id);
  }

  async function hasCameraInput(capture: PendingCapture): Promise<boolean> {
    return (await listCaptureFiles(capture, PENDING_DIRECTORY)).some(isCameraInputPath);
  }

  async function findCameraFile(capture: PendingCapture): Promise<string | undefined> {
    if (capture.isCameraFileCollected || (await hasCameraInput(capture))) return undefined;
    const paths = await listCameraFilesAfter(files, Date.parse(capture.draft.createdAt) - TIMESTAMP_RESOLUTION_MS);
    return paths.find((path) => getKindFromPath(path) === capture.draft.kind);
  }

  async function rollBackSave(capture: PendingCapture): Promise<void> {
    await files.deleteFile(getOutputPath(capture.id));
    const isCameraInputPending = await hasCameraInput(capture);
    for (const path of await listCaptureFiles(capture, RECORDINGS_DIRECTORY)) {
      const isOnlyCopy = !isCameraInputPending && getKindFromPath(path) === capture.draft.kind;
      if (isOnlyCopy) await files.moveFile(path, getCameraInputPath(capture.id, path));
      else await files.deleteFile(path);
    }
  }

  async function discardCapture(capture: PendingCapture): Promise<void> {
    try {
      await deleteFiles(files, await listCaptureFiles(capture, PENDING_DIRECTORY));
      if (capture.audio) await files.deleteFile(capture.audio.path);
      await pendingCaptures.removeCapture(capture.id);
    } catch (error) {
      logError(`Discarding capture ${capture.id}`, error);
    }
  }

  return {
    rollBackSave,
    discardCapture,
    getStartLatencySec: () => startLatencySec,
    async collectCameraFile(capture, cameraPath) {
      const sourcePath = cameraPath ?? (await findCameraFile(capture));
      if (sourcePath !== undefined) await files.moveFile(sourcePath, getCameraInputPath(capture.id, sourcePath));
    },
    async saveCapture(capture, method) {
      const inputs = await findCaptureInputs(files, capture);
      if (inputs === null) return null;
      if (capture.video && inputs.video) startLatencySec = inputs.video.startLatencySec;
      try {
        const writeFiles = method === 'mux' ? writeRecordingFiles : moveCameraFile;
        const recording = await writeFiles(dependencies, capture, inputs);
        await library.commitChange(() => ({ addedRecordings: [recording] }));
        await discardCapture(capture);
        return recording;
      } catch (error) {
        await rollBackSave(capture).catch((rollBackError: unknown) =>
          logError(`Rolling back capture ${capture.id}`, rollBackError),
        );
        throw error;
      }
    },
  };
}
