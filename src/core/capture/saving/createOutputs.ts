import { cutAudio } from '../../media/cutAudio';
import { muxClip } from '../../media/muxClip';
import { probeMedia } from '../../media/probeMedia';
import { UnreadableMediaError } from '../../media/UnreadableMediaError';
import { SECOND_MS } from '../../time/units';
import { getEndOffsetSec, type CaptureInputs, type SaveDependencies, type TimedFile } from './captureInputs';
import { getOutputPath, type PendingCapture } from './pendingCapture';

/** A mux that crashes the app must not do so at every launch. The second attempt allows for a user who closed it. */
const MAX_MUX_RECOVERY_COUNT = 2;
/** A soundtrack may lack this much of the journal at either end and still replace it. */
const MAX_SOUND_LOSS_SEC = 0.5;

/** The files in `PENDING_DIRECTORY` that become recordings. Each is an unchanged input or a new file. */
export interface CaptureOutputs {
  video: TimedFile | null;
  photo: CaptureInputs['photo'];
  /** The capture's sound, unless `video` has all of it. */
  sound: TimedFile | null;
}

function roundToMs(timeSec: number): number {
  return Math.round(timeSec * SECOND_MS) / SECOND_MS;
}

/** Omits a `soundtrack` that is unreadable, and resolves with the unchanged `video` if that cannot be muxed. */
async function muxVideo(
  dependencies: SaveDependencies,
  capture: PendingCapture,
  video: TimedFile,
  soundtrack: TimedFile | null,
): Promise<TimedFile> {
  const { id, draft } = capture;
  const freeSpaceBytes = await dependencies.files.getFreeSpaceBytes();
  // Filling the disk would fail the journal of the running capture too.
  if (freeSpaceBytes < video.sizeBytes) {
    throw new Error(`Muxing ${video.path} needs ${video.sizeBytes} bytes, and freeSpaceBytes is ${freeSpaceBytes}`);
  }
  const clipStartOffsetSec = draft.trigger === 'sound' ? -draft.preRollSec : Math.max(0, video.startOffsetSec);
  // An offset counts from the trigger, and a time of `muxClip` from the start of `soundtrack`.
  const triggerPositionSec = -(soundtrack?.startOffsetSec ?? 0);
  const path = getOutputPath(id, 'mp4');
  try {
    const { clipStartSec } = await muxClip(dependencies, {
      videoPath: video.path,
      audioPath: soundtrack?.path ?? null,
      videoStartSec: triggerPositionSec + video.startOffsetSec,
      clipStartSec: triggerPositionSec + clipStartOffsetSec,
      outputPath: path,
    });
    const clip = await probeMedia(dependencies, path);
    return {
      ...clip,
      path,
      startOffsetSec: clipStartSec - triggerPositionSec,
      durationSec: roundToMs(clip.durationSec),
    };
  } catch (error) {
    if (!(error instanceof UnreadableMediaError)) throw error;
    return error.path === soundtrack?.path ? muxVideo(dependencies, capture, video, null) : video;
  }
}

/** The sound of a capture without a journal. The recorder's file starts minutes before the pre-roll. */
async function cutRecorderFile(
  dependencies: SaveDependencies,
  { id, draft }: PendingCapture,
  file: TimedFile,
): Promise<TimedFile | null> {
  const startOffsetSec = Math.max(file.startOffsetSec, -draft.preRollSec);
  const startSec = startOffsetSec - file.startOffsetSec;
  const path = getOutputPath(id, 'm4a');
  try {
    await cutAudio(dependencies, { audioPath: file.path, startSec, endSec: Infinity, outputPath: path });
    return { ...(await probeMedia(dependencies, path)), path, startOffsetSec };
  } catch (error) {
    if (error instanceof UnreadableMediaError) return null;
    throw error;
  }
}

function isSoundtrackComplete(video: TimedFile | null, { recorderFile, journal }: CaptureInputs): boolean {
  if (!video?.hasAudio || recorderFile === null) return false;
  if (journal === null) return true;
  const leadingLossSec = recorderFile.startOffsetSec - journal.startOffsetSec;
  const trailingLossSec = getEndOffsetSec(journal) - Math.min(getEndOffsetSec(video), getEndOffsetSec(recorderFile));
  return Math.max(leadingLossSec, trailingLossSec) <= MAX_SOUND_LOSS_SEC;
}

/** Changes no input. Rejects on an I/O error. */
export async function createOutputs(
  dependencies: SaveDependencies,
  capture: PendingCapture,
  inputs: CaptureInputs,
): Promise<CaptureOutputs> {
  const { photo, recorderFile, journal } = inputs;
  const video =
    inputs.video && capture.recoveryCount < MAX_MUX_RECOVERY_COUNT
      ? await muxVideo(dependencies, capture, inputs.video, recorderFile)
      : inputs.video;
  if (isSoundtrackComplete(video, inputs)) return { video, photo, sound: null };
  const sound = journal ?? (recorderFile && (await cutRecorderFile(dependencies, capture, recorderFile)));
  return { video, photo, sound };
}
