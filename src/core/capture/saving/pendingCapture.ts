import { z } from 'zod';
import type { Adapters } from '../../../ports/adapters';
import { recordingSchema } from '../../library/recording';
import { getExtension, getIdFromPath, idSchema, PENDING_DIRECTORY } from '../../storage/paths';
import { defineTable } from '../../storage/table';
import { cameraFileSchema } from './cameraFiles';
import { levelTraceSchema } from './levelTrace';
import { audioTimingSchema, videoTimingSchema } from './timing';

/** Everything that a later launch needs to turn a capture's files into a recording. */
const pendingCaptureSchema = z.object({
  id: idSchema,
  /** The row so far, without paths and size. `preRollSec` is the trigger's position in the journal. */
  draft: recordingSchema,
  cameraFile: cameraFileSchema,
  /** `null` until a video's camera call. */
  video: videoTimingSchema.nullable(),
  /** The recorder's AAC file, if a video has claimed one. */
  audio: audioTimingSchema.nullable(),
  levelTrace: levelTraceSchema.nullable(),
  /** How many launches began to save it and ended before the attempt settled. */
  recoveryCount: z.int(),
  /** True if only the deletion of the inputs failed. The user may have deleted the recording since. */
  isCommitted: z.boolean(),
});

export type PendingCapture = z.infer<typeof pendingCaptureSchema>;

export const pendingCaptureTable = defineTable('pendingCapture', pendingCaptureSchema);

export function createPendingCapture(draft: PendingCapture['draft']): PendingCapture {
  const cameraFile = { status: 'none' } as const;
  return {
    id: draft.id,
    draft,
    cameraFile,
    video: null,
    audio: null,
    levelTrace: null,
    recoveryCount: 0,
    isCommitted: false,
  };
}

/** Never rejects: a save uses the `capture` in memory, and launch rebuilds a missing one from its files. */
export function storePendingCapture(
  { keyValueStore, logError }: Pick<Adapters, 'keyValueStore' | 'logError'>,
  capture: PendingCapture,
): Promise<void> {
  return keyValueStore
    .writeBatch([pendingCaptureTable.createPut(capture)])
    .catch((error: unknown) => logError(`Writing pending capture ${capture.id}`, error));
}

/** The id of the audio recording that accompanies a video whose soundtrack is incomplete. */
export function getSeparateAudioId(captureId: string): string {
  return `${captureId}-audio`;
}

export function getJournalPath(id: string): string {
  return `${PENDING_DIRECTORY}/${id}.journal.wav`;
}

/** The path of the camera's file until it is saved. It keeps the extension of `sourcePath`. */
export function getCameraInputPath(id: string, sourcePath: string): string {
  return `${PENDING_DIRECTORY}/${id}.camera.${getExtension(sourcePath)}`;
}

export function findCameraInputPath(pendingPaths: readonly string[], id: string): string | undefined {
  return pendingPaths.find((path) => path === getCameraInputPath(id, path));
}

export function getOutputPath(id: string, extension: 'mp4' | 'm4a'): string {
  return `${PENDING_DIRECTORY}/${id}.output.${extension}`;
}

/** True for each input and output of `capture` in `PENDING_DIRECTORY`. */
export function isCapturePath(capture: PendingCapture, path: string): boolean {
  return getIdFromPath(path) === capture.id || path === capture.audio?.path;
}
