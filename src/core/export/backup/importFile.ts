import type { FileStore } from '../../../ports/files';
import { PENDING_DIRECTORY } from '../../storage/paths';
import { copyFile } from './copyFile';
import type { MediaFiles } from './exportDirectory';
import { assertIntact, measureReplica, needsRepair } from './fileIntegrity';
import type { RecordingEntry } from './manifest';
import type { Transfer } from './transfer';

/** Launch deletes it after a process kill. */
const STAGING_PATH = `${PENDING_DIRECTORY}/import.tmp`;

/**
 * Gives the library an intact copy of one file of `entry`, and resolves with true if it had none. Nothing enters the
 * library unverified. Rejects with a `FileProblemError` if the library's file is not known to be intact and the
 * export's file is missing or damaged.
 */
export async function importFile(
  source: MediaFiles,
  { files, storedPaths }: MediaFiles<FileStore>,
  entry: RecordingEntry,
  path: string,
  transfer: Transfer,
): Promise<boolean> {
  const libraryReplica = storedPaths.has(path.toLowerCase()) ? await measureReplica(files, path, path) : null;
  if (libraryReplica && libraryReplica.sha256 === entry.sha256ByPath[path]) return false;

  await copyFile(source, path, files, STAGING_PATH, transfer);
  try {
    const stagedReplica = await measureReplica(files, STAGING_PATH, path);
    await assertIntact(stagedReplica, entry);
    if (libraryReplica) {
      if (!(await needsRepair(libraryReplica, stagedReplica, entry))) return false;
      await files.deleteFile(path);
    }
    await files.moveFile(STAGING_PATH, path);
    return true;
  } finally {
    await files.deleteFile(STAGING_PATH);
  }
}
