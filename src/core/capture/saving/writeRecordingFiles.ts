import type { Adapters } from '../../../ports/adapters';
import type { Recording } from '../../library/recording';
import { cutAudio } from '../../media/cutAudio';
import { muxClip } from '../../media/muxClip';
import { probeMedia } from '../../media/probeMedia';
import { UnreadableMediaError } from '../../media/UnreadableMediaError';
import { getExtension, getRecordingPath } from '../../storage/paths';
import type { CaptureInputs } from './captureInputs';
import { createEnvelope } from './levelTrace';
import { getOutputPath, type PendingCapture } from './pendingCapture';

/** A sound-triggered photo keeps the pre-roll and this much sound after the trigger. */
export const PHOTO_SOUND_SEC = 2;

type Dependencies = Pick<Adapters, 'files' | 'clock'>;

function createVideoRow(capture: PendingCapture, startOffsetSec: number, durationSec: number): Recording {
  return {
    ...capture.draft,
    durationSec,
    preRollSec: Math.min(durationSec, Math.max(0, -startOffsetSec)),
    envelope: createEnvelope(capture.levelTrace, -startOffsetSec, durationSec),
  };
}

/** Moves the camera's file into the library unchanged. It needs no free space. */
export async function moveCameraFile(
  { files }: Dependencies,
  capture: PendingCapture,
  inputs: CaptureInputs,
): Promise<Recording> {
  const { cameraPath, cameraSizeBytes, video } = inputs;
  const filePath = getRecordingPath(capture.id, getExtension(cameraPath));
  await files.moveFile(cameraPath, filePath);
  const row = video ? createVideoRow(capture, video.startOffsetSec, video.durationSec) : capture.draft;
  if (row.kind === 'audio') return row;
  return { ...row, filePath, sizeBytes: cameraSizeBytes, isSilent: video !== null || row.trigger === 'sound' };
}

async function writePhoto(
  dependencies: Dependencies,
  capture: PendingCapture,
  inputs: CaptureInputs,
): Promise<Recording> {
  if (inputs.audio === null) return moveCameraFile(dependencies, capture, inputs);
  const { path: inputPath, triggerSec } = inputs.audio;
  const preRollSec = Math.min(capture.draft.preRollSec, triggerSec);
  const outputPath = getOutputPath(capture.id);
  const audioPath = getRecordingPath(capture.id, 'm4a');

  await cutAudio(dependencies, {
    audioPath: inputPath,
    startSec: triggerSec - preRollSec,
    endSec: triggerSec + PHOTO_SOUND_SEC,
    outputPath,
  });
  const { durationSec, sizeBytes } = await probeMedia(dependencies.files, outputPath);
  await dependencies.files.moveFile(outputPath, audioPath);
  const row = await moveCameraFile(dependencies, capture, inputs);
  if (row.kind !== 'photo') return row;
  return {
    ...row,
    audioPath,
    preRollSec,
    durationSec,
    sizeBytes: row.sizeBytes + sizeBytes,
    envelope: createEnvelope(capture.levelTrace, preRollSec, durationSec),
    isSilent: false,
  };
}

async function writeVideo(
  dependencies: Dependencies,
  capture: PendingCapture,
  inputs: CaptureInputs,
): Promise<Recording> {
  const { draft } = capture;
  const triggerSec = inputs.audio?.triggerSec ?? 0;
  const videoStartSec = triggerSec + (inputs.video?.startOffsetSec ?? 0);
  const outputPath = getOutputPath(capture.id);
  const filePath = getRecordingPath(capture.id, 'mp4');

  const { clipStartSec } = await muxClip(dependencies, {
    videoPath: inputs.cameraPath,
    audioPath: inputs.audio?.path ?? null,
    videoStartSec,
    clipStartSec: draft.trigger === 'sound' ? triggerSec - draft.preRollSec : Math.max(triggerSec, videoStartSec),
    outputPath,
  });
  const { durationSec, sizeBytes, hasAudio } = await probeMedia(dependencies.files, outputPath);
  await dependencies.files.moveFile(outputPath, filePath);
  return {
    ...createVideoRow(capture, clipStartSec - triggerSec, durationSec),
    filePath,
    sizeBytes,
    ...(draft.kind !== 'audio' && { isSilent: !hasAudio }),
  };
}

/** Writes the capture's files, with its sound if that is readable, into the library's directory. Returns their row. */
export async function writeRecordingFiles(
  dependencies: Dependencies,
  capture: PendingCapture,
  inputs: CaptureInputs,
): Promise<Recording> {
  const writeFiles = inputs.video ? writeVideo : writePhoto;
  try {
    return await writeFiles(dependencies, capture, inputs);
  } catch (error) {
    if (!(error instanceof UnreadableMediaError && error.path === inputs.audio?.path)) throw error;
    return writeFiles(dependencies, capture, { ...inputs, audio: null });
  }
}
