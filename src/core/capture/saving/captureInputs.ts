import type { FileStore } from '../../../ports/files';
import { probeMedia, type MediaInfo } from '../../media/probeMedia';
import { UnreadableMediaError } from '../../media/UnreadableMediaError';
import { getIdFromPath, listFilePaths, PENDING_DIRECTORY } from '../../storage/paths';
import { isCameraInputPath, type PendingCapture } from './pendingCapture';
import { getStartLatencySec, getTriggerPositionSec } from './timing';

/** The playable files of a capture. */
export interface CaptureInputs {
  cameraPath: string;
  cameraSizeBytes: number;
  /** `null` for a photo. `startOffsetSec` counts from the trigger. */
  video: { durationSec: number; startLatencySec: number; startOffsetSec: number } | null;
  audio: { path: string; triggerSec: number } | null;
}

async function probeIfPlayable(files: FileStore, path: string): Promise<MediaInfo | null> {
  try {
    return await probeMedia(files, path);
  } catch (error) {
    if (error instanceof UnreadableMediaError) return null;
    throw error;
  }
}

/** Resolves with `null` if the camera left nothing playable of the capture. Rejects on an I/O error. */
export async function findCaptureInputs(files: FileStore, capture: PendingCapture): Promise<CaptureInputs | null> {
  const paths = await listFilePaths(files, PENDING_DIRECTORY);
  const cameraPath = paths.find((path) => isCameraInputPath(path) && getIdFromPath(path) === capture.id);
  if (cameraPath === undefined) return null;

  const inputs: CaptureInputs = {
    cameraPath,
    cameraSizeBytes: await files.getSizeBytes(cameraPath),
    video: null,
    audio: null,
  };
  if (inputs.cameraSizeBytes === 0) return null;
  if (capture.draft.kind === 'video') {
    const info = await probeIfPlayable(files, cameraPath);
    if (!info?.video) return null;
    const startLatencySec = capture.video ? getStartLatencySec(capture.video, info.durationSec) : 0;
    const startOffsetSec = (capture.video?.startCallOffsetSec ?? 0) + startLatencySec;
    // After a process kill, the playable part of a pre-roll segment can end before the clip would begin.
    if (startOffsetSec + info.durationSec <= -capture.draft.preRollSec) return null;
    inputs.video = { durationSec: info.durationSec, startLatencySec, startOffsetSec };
  }
  if (capture.audio && paths.includes(capture.audio.path)) {
    const info = await probeIfPlayable(files, capture.audio.path);
    inputs.audio = info && {
      path: capture.audio.path,
      triggerSec: getTriggerPositionSec(capture.audio, info.durationSec),
    };
  }
  return inputs;
}
