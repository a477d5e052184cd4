import type { FileStore } from '../../../ports/files';
import { PENDING_DIRECTORY } from '../../storage/paths';
import { copyFile } from './copyFile';
import type { MediaFiles } from './exportDirectory';
import { assertIntact, measureReplica, needsRepair, type FileReplica } from './fileIntegrity';
import type { RecordingEntry } from './manifest';
import { FileProblemError } from './outcome';
import type { Transfer } from './transfer';

/** Launch deletes it after a process kill. */
const STAGING_PATH = `${PENDING_DIRECTORY}/import.tmp`;

/**
 * Copies the first intact replica among `sources` to `STAGING_PATH`. If there is none, it rejects with the
 * `FileProblemError` of the last.
 */
async function stageFile(
  sources: readonly MediaFiles[],
  files: FileStore,
  entry: RecordingEntry,
  path: string,
  transfer: Transfer,
): Promise<FileReplica> {
  let problem = new FileProblemError('fileMissing', path);
  for (const source of sources.filter(({ storedPaths }) => storedPaths.has(path.toLowerCase()))) {
    try {
      await copyFile(source, path, files, STAGING_PATH, transfer);
      const replica = await measureReplica(files, STAGING_PATH, path);
      await assertIntact(replica, entry, transfer.yielder);
      return replica;
    } catch (error) {
      if (!(error instanceof FileProblemError)) throw error;
      problem = error;
    }
  }
  throw problem;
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
    await files.moveFile(STAGING_PATH, path);
    return true;
  } finally {
    await files.deleteFile(STAGING_PATH);
  }
}
