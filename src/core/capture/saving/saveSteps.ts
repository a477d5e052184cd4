import type { Adapters } from '../../../ports/adapters';
import { CAMERA_DIRECTORY } from '../../../ports/camera';
import type { LibraryIndex } from '../../library/libraryIndex';
import { getKindFromPath, type Recording } from '../../library/recording';
import {
  deleteFiles,
  getExtension,
  getIdFromPath,
  listFilePaths,
  PENDING_DIRECTORY,
  RECORDINGS_DIRECTORY,
} from '../../storage/paths';
import { createYielder } from '../../time/createYielder';
import type { CameraFiles } from './cameraFiles';
import { findCaptureInputs } from './captureInputs';
import { createOutputs } from './createOutputs';
import { createRows, getDestinationPath } from './createRows';
import {
  findCameraInputPath,
  getCameraInputPath,
  getJournalPath,
  getOutputPath,
  getSeparateAudioId,
  isCapturePath,
  pendingCaptureTable,
  storePendingCapture,
  type PendingCapture,
} from './pendingCapture';
import { DEFAULT_START_LATENCY_SEC } from './timing';

/** The steps from a capture's inputs to its rows. After a process kill or a rejection, each can be repeated. */
export interface SaveSteps {
  /** The camera's start latency, as the last saved video measured it. */
  getStartLatencySec(): number;
  /** Moves the camera's file to `PENDING_DIRECTORY` if `capture` names it and it is still in the cache. */
  collectCameraFile(capture: PendingCapture): Promise<void>;
  /** Muxes, probes, moves and commits. Resolves with no row if no input is playable. Rolls back before it rejects. */
  commitCapture(capture: PendingCapture): Promise<Recording[]>;
  /** Undoes an unfinished `commitCapture`: the inputs are in `PENDING_DIRECTORY` again, and no output remains. */
  rollBackCapture(capture: PendingCapture): Promise<void>;
  /** Deletes the inputs, then the stored `capture`. Never rejects: the next launch repeats it. */
  deleteInputs(capture: PendingCapture): Promise<void>;
}

type Dependencies = Pick<Adapters, 'files' | 'keyValueStore' | 'clock' | 'logError'> & {
  library: LibraryIndex;
  cameraFiles: CameraFiles;
};

export function createSaveSteps({
  files,
  keyValueStore,
  clock,
  logError,
  library,
  cameraFiles,
}: Dependencies): SaveSteps {
  let startLatencySec = DEFAULT_START_LATENCY_SEC;

  async function createRecordings(capture: PendingCapture): Promise<Recording[]> {
    const yielder = createYielder(clock);
    const inputs = await findCaptureInputs({ files, yielder }, capture);
    if (capture.video && inputs.video) startLatencySec = inputs.video.startLatencySec;
    const rows = createRows(capture, await createOutputs({ files, yielder }, capture, inputs));
    for (const { row, sourcePaths } of rows) {
      for (const path of sourcePaths) await files.moveFile(path, getDestinationPath(row.id, path));
    }
    const addedRecordings = rows.map(({ row }) => row);
    await library.commitChange(() => ({ addedRecordings }));
    return addedRecordings;
  }

  async function rollBackCapture({ id, draft }: PendingCapture): Promise<void> {
    await deleteFiles(files, [getOutputPath(id, 'mp4'), getOutputPath(id, 'm4a')]);
    const cameraInputPath = findCameraInputPath(await listFilePaths(files, PENDING_DIRECTORY), id);
    const recordingIds = [id, getSeparateAudioId(id)];
    for (const path of await listFilePaths(files, RECORDINGS_DIRECTORY)) {
      if (!recordingIds.includes(getIdFromPath(path))) continue;
      // A photo, a video that was not muxed and the journal were moved, not copied, so they must move back.
      const isCameraInput = cameraInputPath === undefined && getKindFromPath(path) === draft.kind;
      if (getExtension(path) === 'wav') await files.moveFile(path, getJournalPath(id));
      else if (isCameraInput) await files.moveFile(path, getCameraInputPath(id, path));
      else await files.deleteFile(path);
    }
  }

  return {
    rollBackCapture,
    getStartLatencySec: () => startLatencySec,
    async collectCameraFile({ id, cameraFile }) {
      if (cameraFile.status !== 'named') return;
      const isInCache = (await listFilePaths(files, CAMERA_DIRECTORY)).includes(cameraFile.path);
      if (isInCache) await cameraFiles.moveCameraFile(cameraFile.path, getCameraInputPath(id, cameraFile.path));
    },
    async commitCapture(capture) {
      try {
        return await createRecordings(capture);
      } catch (error) {
        await rollBackCapture(capture).catch((rollBackError: unknown) =>
          logError(`Rolling back capture ${capture.id}`, rollBackError),
        );
        throw error;
      }
    },
    async deleteInputs(capture) {
      try {
        const paths = (await listFilePaths(files, PENDING_DIRECTORY)).filter((path) => isCapturePath(capture, path));
        await deleteFiles(files, paths);
        await keyValueStore.writeBatch(pendingCaptureTable.createDeletes(capture.id));
      } catch (error) {
        logError(`Deleting the inputs of capture ${capture.id}`, error);
        await storePendingCapture({ keyValueStore, logError }, { ...capture, isCommitted: true });
      }
    },
  };
}
