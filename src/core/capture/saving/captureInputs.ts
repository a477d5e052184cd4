import type { FileStore } from '../../../ports/files';
import { probeMedia, type DisplaySize, type MediaInfo } from '../../media/probeMedia';
import { readImageSize } from '../../media/readImageSize';
import { UnreadableMediaError } from '../../media/UnreadableMediaError';
import { listFilePaths, PENDING_DIRECTORY } from '../../storage/paths';
import type { Yielder } from '../../time/createYielder';
import { findCameraInputPath, getJournalPath, type PendingCapture } from './pendingCapture';
import { getStartLatencySec, getTriggerPositionSec } from './timing';

/** A playable file on the capture's timeline. */
export interface TimedFile extends MediaInfo {
  path: string;
  /** From the trigger to the start of the file. Negative if the file has a pre-roll. */
  startOffsetSec: number;
}

/** The files of a capture. Each is `null` if it is missing or unplayable. */
export interface CaptureInputs {
  video: (TimedFile & { startLatencySec: number }) | null;
  photo: { path: string; sizeBytes: number; displaySize: DisplaySize | null } | null;
  recorderFile: TimedFile | null;
  journal: TimedFile | null;
}

export interface SaveDependencies {
  files: FileStore;
  yielder: Yielder;
}

export function getEndOffsetSec(file: TimedFile): number {
  return file.startOffsetSec + file.durationSec;
}

async function probeIfPlayable(dependencies: SaveDependencies, path: string): Promise<MediaInfo | null> {
  try {
    return await probeMedia(dependencies, path);
  } catch (error) {
    if (error instanceof UnreadableMediaError) return null;
    throw error;
  }
}

async function readVideo(
  dependencies: SaveDependencies,
  capture: PendingCapture,
  path: string,
): Promise<CaptureInputs['video']> {
  const mediaInfo = await probeIfPlayable(dependencies, path);
  if (!mediaInfo?.video) return null;
  const startLatencySec = capture.video ? getStartLatencySec(capture.video, mediaInfo.durationSec) : 0;
  const startOffsetSec = (capture.video?.startCallOffsetSec ?? 0) + startLatencySec;
  const video = { ...mediaInfo, path, startLatencySec, startOffsetSec };
  // After a process kill, the playable part of a pre-roll segment can end before the clip would begin.
  return getEndOffsetSec(video) > -capture.draft.preRollSec ? video : null;
}

async function readPhoto(files: FileStore, path: string): Promise<CaptureInputs['photo']> {
  const sizeBytes = await files.getSizeBytes(path);
  return sizeBytes > 0 ? { path, sizeBytes, displaySize: await readImageSize(files, path) } : null;
}

/** Probes the files of `capture` in `PENDING_DIRECTORY`. Rejects on an I/O error. */
export async function findCaptureInputs(
  dependencies: SaveDependencies,
  capture: PendingCapture,
): Promise<CaptureInputs> {
  const { files } = dependencies;
  const { id, draft, audio } = capture;
  const paths = await listFilePaths(files, PENDING_DIRECTORY);
  const inputs: CaptureInputs = { video: null, photo: null, recorderFile: null, journal: null };

  const cameraPath = findCameraInputPath(paths, id);
  if (cameraPath !== undefined) {
    if (draft.kind === 'video') inputs.video = await readVideo(dependencies, capture, cameraPath);
    if (draft.kind === 'photo') inputs.photo = await readPhoto(files, cameraPath);
  }
  if (audio && paths.includes(audio.path)) {
    const mediaInfo = await probeIfPlayable(dependencies, audio.path);
    inputs.recorderFile = mediaInfo && {
      ...mediaInfo,
      path: audio.path,
      startOffsetSec: -getTriggerPositionSec(audio, mediaInfo.durationSec),
    };
  }
  if (paths.includes(getJournalPath(id))) {
    const mediaInfo = await probeIfPlayable(dependencies, getJournalPath(id));
    inputs.journal = mediaInfo && { ...mediaInfo, path: getJournalPath(id), startOffsetSec: -draft.preRollSec };
  }
  return inputs;
}
