import type { Adapters } from '../../../ports/adapters';
import type { FileTree } from '../../../ports/files';
import type { LibraryIndex } from '../../library/libraryIndex';
import { getMediaPaths, needsThumbnail, type Recording } from '../../library/recording';
import type { RecordingService } from '../../library/recordingService';
import { deleteFiles, getFileName, listFilePaths, PENDING_DIRECTORY, RECORDINGS_DIRECTORY } from '../../storage/paths';
import { splitByWeight } from '../splitByWeight';
import { getRecordingPaths, type RecordingEntry } from './manifest';
import { copyRecordingFiles, startCopyingPhase, type FileCopy } from './recordingFiles';
import type { Transfer } from './transfer';

/** A commit takes time in proportion to the whole library, so a fixed number of them keeps an import linear. */
const MAX_BATCH_COUNT = 50;

export type RecordingImportDependencies = Pick<Adapters, 'files' | 'logError'> & {
  library: LibraryIndex;
  recordings: RecordingService;
};

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return splitByWeight(items, () => 1, Math.ceil(items.length / MAX_BATCH_COUNT));
}

function getStagingPath(path: string): string {
  return `${PENDING_DIRECTORY}/${getFileName(path)}.import`;
}

function listCopies({ recording, sizeBytesByPath }: RecordingEntry): FileCopy[] {
  return getRecordingPaths(recording).map((path) => ({
    sourcePath: path,
    destinationPath: getMediaPaths(recording).includes(path) ? getStagingPath(path) : path,
    sizeBytes: sizeBytesByPath[path]!,
  }));
}

/** Removes the library's rows of `entries` whose media file does not exist, as the next launch would. */
export async function removeRowsWithoutFile(
  { files, library }: RecordingImportDependencies,
  entries: readonly RecordingEntry[],
): Promise<void> {
  const rows = entries.flatMap(({ recording }) => library.getRecording(recording.id) ?? []);
  const existingPaths = new Set(await listFilePaths(files, RECORDINGS_DIRECTORY));
  const removedRecordingIds = rows.filter(({ filePath }) => !existingPaths.has(filePath)).map(({ id }) => id);
  await library.commitChange(() => ({ removedRecordingIds }));
}

async function deleteCopiesWithoutRow(
  { files, library }: RecordingImportDependencies,
  entries: readonly RecordingEntry[],
): Promise<void> {
  const copies = entries.filter(({ recording }) => !library.getRecording(recording.id)).flatMap(listCopies);
  const paths = copies.map(({ destinationPath }) => destinationPath);
  await deleteFiles(files, paths);
}

/** Never rejects, because the next launch removes whatever this leaves. */
async function rollBackBatch(
  dependencies: RecordingImportDependencies,
  batch: readonly RecordingEntry[],
): Promise<void> {
  try {
    await removeRowsWithoutFile(dependencies, batch);
    await deleteCopiesWithoutRow(dependencies, batch);
  } catch (error) {
    dependencies.logError('Rolling back an import batch', error);
  }
}

/**
 * Rows are committed before their media moves into place. After a process kill in between, launch removes the rows and
 * the staged files, and a repeat imports them whole. In the other order, launch would give each file a row without its
 * time, note and tags, which a repeat would then skip.
 */
async function importBatch(
  dependencies: RecordingImportDependencies,
  source: FileTree,
  batch: readonly RecordingEntry[],
  transfer: Transfer,
): Promise<Recording[]> {
  const { files, library } = dependencies;
  const addedRecordings: Recording[] = [];
  try {
    for (const entry of batch) {
      const isCopied = await copyRecordingFiles(source, files, entry.recording, listCopies(entry), transfer);
      if (isCopied) addedRecordings.push(entry.recording);
      else await deleteCopiesWithoutRow(dependencies, [entry]);
    }
    await transfer.yieldIfDue();
    await library.commitChange(() => ({ addedRecordings }));
    for (const path of addedRecordings.flatMap(getMediaPaths).reverse())
      await files.moveFile(getStagingPath(path), path);
    return addedRecordings;
  } catch (error) {
    await rollBackBatch(dependencies, batch);
    throw error;
  }
}

/** Adds `entries`, none of which the library has, and resolves with the number added. */
export async function importRecordings(
  dependencies: RecordingImportDependencies,
  source: FileTree,
  entries: readonly RecordingEntry[],
  transfer: Transfer,
): Promise<number> {
  startCopyingPhase(transfer, entries);
  let addedCount = 0;
  for (const batch of splitIntoBatches(entries)) {
    const addedRecordings = await importBatch(dependencies, source, batch, transfer);
    addedCount += addedRecordings.length;
    for (const recording of addedRecordings.filter(needsThumbnail)) {
      await transfer.yieldIfDue();
      await dependencies.recordings.createThumbnail(recording);
    }
  }
  return addedCount;
}
