import type { FileStore } from '../../../ports/files';
import { getFileName, PENDING_DIRECTORY } from '../../storage/paths';
import { copyFile } from './copyFile';
import type { MediaFiles } from './exportDirectory';
import { assertIntact, measureReplica, needsRepair, type FileReplica } from './fileIntegrity';
import type { RecordingEntry } from './manifest';
import { FileProblemError } from './outcome';
import type { Transfer } from './transfer';

/** Launch deletes it after a process kill. */
function getStagingPath(path: string): string {
  return `${PENDING_DIRECTORY}/import.${getFileName(path)}.tmp`;
}

/**
 * Copies the first intact replica among `sources` to `getStagingPath(path)`. If there is none, it rejects with the
 * `FileProblemError` of the last.
 */
async function stageFile(
  sources: readonly MediaFiles[],
  files: FileStore,
  entry: RecordingEntry,
  path: string,
  transfer: Transfer,
): Promise<FileReplica> {
  let problem: FileProblemError | undefined;
  for (const source of sources.filter(({ storedPaths }) => storedPaths.has(path.toLowerCase()))) {
    try {
      await copyFile(source, path, files, getStagingPath(path), transfer);
      const replica = await measureReplica(files, getStagingPath(path), path);
      await assertIntact(replica, entry, transfer.yielder);
      return replica;
    } catch (error) {
      if (!(error instanceof FileProblemError)) throw error;
      problem = error;
    }
  }
  throw problem ?? new FileProblemError('fileMissing', path);
}

/**
 * Gives the library an intact copy of one file of `entry`, and resolves with true if it had none. Nothing enters the
 * library unverified. Rejects with a `FileProblemError` if the library's file is not known to be intact and none of
 * `sources` has an intact one.
 */
export async function importFile(
  sources: readonly MediaFiles[],
  { files, storedPaths }: MediaFiles<FileStore>,
  entry: RecordingEntry,
  path: string,
  transfer: Transfer,
): Promise<boolean> {
  const libraryReplica = storedPaths.has(path.toLowerCase()) ? await measureReplica(files, path, path) : null;
  if (libraryReplica && libraryReplica.sha256 === entry.sha256ByPath[path]) return false;

  try {
    const stagedReplica = await stageFile(sources, files, entry, path, transfer);
    if (libraryReplica) {
      if (!(await needsRepair(libraryReplica, stagedReplica, entry, transfer.yielder))) return false;
      // After a process kill before the move, `reconcileLibrary` keeps the row for the next import.
      await files.deleteFile(path);
    }
    await files.moveFile(getStagingPath(path), path);
    return true;
  } finally {
    await files.deleteFile(getStagingPath(path));
  }
}
