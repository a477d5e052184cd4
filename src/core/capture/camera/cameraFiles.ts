import { CAMERA_DIRECTORY } from '../../../ports/camera';
import type { FileStore } from '../../../ports/files';
import { listFilePaths } from '../../storage/paths';

/**
 * The files in the camera's directory that were last written after `epochMs`, oldest first. A rejected or killed
 * recording reports no path, so its file can only be found this way.
 */
export async function listCameraFilesAfter(files: FileStore, epochMs: number): Promise<string[]> {
  const paths = await listFilePaths(files, CAMERA_DIRECTORY);
  const entries = await Promise.all(paths.map(async (path) => ({ path, timeMs: await files.getModifiedAtMs(path) })));
  return entries
    .filter(({ timeMs }) => timeMs > epochMs)
    .sort((a, b) => a.timeMs - b.timeMs)
    .map(({ path }) => path);
}
