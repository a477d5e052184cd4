import { z } from 'zod';
import type { Adapters } from '../../../ports/adapters';
import { CAMERA_DIRECTORY } from '../../../ports/camera';
import type { FileStore } from '../../../ports/files';
import { getKindFromPath, type RecordingKind } from '../../library/recording';
import { listFilePaths } from '../../storage/paths';

/** Identifies a capture's file in `CAMERA_DIRECTORY`. The camera reports a path only when it ends without an error. */
export const cameraFileSchema = z.discriminatedUnion('status', [
  /** No file of this capture is known to be there. */
  z.object({ status: z.literal('none') }),
  /** The camera has started. Its file is the one of the capture's kind that is not among `foreignPaths`. */
  z.object({ status: z.literal('started'), foreignPaths: z.array(z.string()) }),
  z.object({ status: z.literal('named'), path: z.string() }),
]);

export type CameraFile = z.infer<typeof cameraFileSchema>;

/** Resolves a `started` file to `named`, or to `none` unless exactly one file fits: another could be a segment. */
export async function identifyCameraFile(files: FileStore, file: CameraFile, kind: RecordingKind): Promise<CameraFile> {
  if (file.status !== 'started') return file;
  const paths = (await listFilePaths(files, CAMERA_DIRECTORY)).filter(
    (path) => getKindFromPath(path) === kind && !file.foreignPaths.includes(path),
  );
  return paths.length === 1 ? { status: 'named', path: paths[0]! } : { status: 'none' };
}

/** Each file leaves `CAMERA_DIRECTORY` through this object before the camera starts the next one. */
export interface CameraFiles {
  /** The files that are still in the directory because their move or deletion failed. */
  listStalePaths(): string[];
  moveCameraFile(path: string, destinationPath: string): Promise<void>;
  /**
   * Deletes a pre-roll segment, or every file that is not stale if the camera reported no `path`. Never rejects; launch
   * deletes a file that remains.
   */
  deleteSegment(path: string | null): Promise<void>;
}

export function createCameraFiles({ files, logError }: Pick<Adapters, 'files' | 'logError'>): CameraFiles {
  const stalePaths = new Set<string>();

  /** `path` stays in `stalePaths` unless `operation`, a move or a deletion, resolves. */
  async function removeFile(path: string, operation: () => Promise<void>): Promise<void> {
    stalePaths.add(path);
    await operation();
    stalePaths.delete(path);
  }

  return {
    listStalePaths: () => [...stalePaths],
    moveCameraFile: (path, destinationPath) => removeFile(path, () => files.moveFile(path, destinationPath)),
    async deleteSegment(path) {
      try {
        const paths = path === null ? await listFilePaths(files, CAMERA_DIRECTORY) : [path];
        for (const segmentPath of paths.filter((candidate) => !stalePaths.has(candidate))) {
          await removeFile(segmentPath, () => files.deleteFile(segmentPath));
        }
      } catch (error) {
        logError(`Deleting the segment in ${path ?? CAMERA_DIRECTORY}`, error);
      }
    },
  };
}
