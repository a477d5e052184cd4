import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import type { Observable } from '../../../ports/observable';
import { recordingSchema } from '../../library/recording';
import { getExtension, getIdFromPath, idSchema, PENDING_DIRECTORY } from '../../storage/paths';
import { defineTable, type TableDependencies } from '../../storage/table';
import { levelTraceSchema } from './levelTrace';
import { audioTimingSchema, videoTimingSchema } from './timing';

/** Everything that a later launch needs to turn a capture's files into a recording. */
const pendingCaptureSchema = z.object({
  id: idSchema,
  /** The row so far. Its `preRollSec` is the requested value, and its file fields are blank. */
  draft: recordingSchema,
  video: videoTimingSchema.nullable(),
  audio: audioTimingSchema.nullable(),
  levelTrace: levelTraceSchema.nullable(),
  /** Once true, no file in the camera's directory belongs to this capture. */
  isCameraFileCollected: z.boolean(),
  /** How many launches have begun to save it. */
  recoveryCount: z.int(),
});

export type PendingCapture = z.infer<typeof pendingCaptureSchema>;

const pendingCaptureTable = defineTable('pendingCapture', pendingCaptureSchema);

/** Where the camera's file waits for its save. It keeps the extension of `sourcePath`. */
export function getCameraInputPath(id: string, sourcePath: string): string {
  return `${PENDING_DIRECTORY}/${id}.camera.${getExtension(sourcePath)}`;
}

export function isCameraInputPath(path: string): boolean {
  return path === getCameraInputPath(getIdFromPath(path), path);
}

export function getOutputPath(id: string): string {
  return `${PENDING_DIRECTORY}/${id}.output`;
}

/** Captures that have started but have no row yet. */
export interface PendingCaptures {
  store: Observable<readonly PendingCapture[]>;
  loadCaptures(): Promise<void>;
  /** Never rejects: the save goes ahead without an entry, and reports its own failure. */
  putCapture(capture: PendingCapture): Promise<void>;
  removeCapture(id: string): Promise<void>;
}

export function createPendingCaptures(dependencies: TableDependencies): PendingCaptures {
  const { keyValueStore, logError } = dependencies;
  const store = createStore<readonly PendingCapture[]>(() => []);

  function getOtherCaptures(id: string): PendingCapture[] {
    return store.getState().filter((capture) => capture.id !== id);
  }

  return {
    store,
    async loadCaptures() {
      store.setState((await pendingCaptureTable.loadRows(dependencies)).rows, true);
    },
    async putCapture(capture) {
      store.setState([...getOtherCaptures(capture.id), capture], true);
      await keyValueStore
        .writeBatch([pendingCaptureTable.createPut(capture)])
        .catch((error: unknown) => logError(`Writing pending capture ${capture.id}`, error));
    },
    async removeCapture(id) {
      store.setState(getOtherCaptures(id), true);
      await keyValueStore.writeBatch([pendingCaptureTable.createDelete(id)]);
    },
  };
}
