import type { Adapters } from '../../../ports/adapters';
import type { LibraryIndex } from '../../library/libraryIndex';
import {
  getMediaPaths,
  needsThumbnail,
  removePhotoSound,
  type Recording,
  type RecordingKind,
} from '../../library/recording';
import type { RecordingService } from '../../library/recordingService';
import { restoreRecording } from '../../library/restoreRecording';
import { deleteFiles } from '../../storage/paths';
import { splitByWeight } from '../splitByWeight';
import { listLibraryFiles, type MediaFiles } from './exportDirectory';
import { importFile } from './importFile';
import { getRecordingPaths, type RecordingEntry } from './manifest';
import { copyEdits } from './mergeManifests';
import { ignoreFileProblem, type TransferSummary } from './outcome';
import { countChange, createChangeCounts } from './rowChanges';
import { startCopyingPhase, transferRecording, type Transfer } from './transfer';

/** A commit takes time in proportion to the whole library, so a fixed number of them keeps an import linear. */
const MAX_BATCH_COUNT = 50;

export type RecordingDestination = Pick<Adapters, 'files' | 'keyValueStore' | 'logError'> & {
  library: LibraryIndex;
  recordings: RecordingService;
  /** How many more recordings of `kind` the edition allows. */
  getRemainingCount: (kind: RecordingKind) => number;
};

/** `isUnlisted` marks files that no manifest describes. Their row is blank. */
export type ImportEntry = RecordingEntry & { isUnlisted?: boolean };

export function splitIntoBatches<Item>(items: readonly Item[]): Item[][] {
  return splitByWeight(items, () => 1, Math.ceil(items.length / MAX_BATCH_COUNT));
}

/**
 * Stores the rows of `entries`, and the files that the library lacks or has damaged. Files go first: after a process
 * kill, launch gives them blank rows, which the next import completes.
 */
export async function importRecordings(
  destination: RecordingDestination,
  sources: readonly MediaFiles[],
  entries: readonly ImportEntry[],
  transfer: Transfer,
): Promise<Pick<TransferSummary, 'recordings' | 'repairedCount' | 'recoveredCount'>> {
  const { files, library, recordings, getRemainingCount } = destination;
  const libraryFiles = await listLibraryFiles(files, transfer.yielder);
  const counts = createChangeCounts();
  let repairedCount = 0;
  let recoveredCount = 0;

  function existedBeforeImport(path: string): boolean {
    return libraryFiles.storedPaths.has(path.toLowerCase());
  }

  /** Of the `FileProblemError`s, only that of `filePath` rejects. */
  async function importFiles(entry: ImportEntry): Promise<Recording> {
    const importPath = (path: string): Promise<boolean> => importFile(sources, libraryFiles, entry, path, transfer);
    let row = entry.recording;
    let isCopied = await importPath(row.filePath);
    if (row.kind === 'photo' && row.audioPath !== null) {
      const isSoundCopied = await importPath(row.audioPath).catch(ignoreFileProblem);
      isCopied ||= isSoundCopied === true;
      if (isSoundCopied === null && !existedBeforeImport(row.audioPath)) {
        transfer.omissions.push({ reason: 'photoSoundLost', subject: row.audioPath, recording: row });
        row = removePhotoSound(row);
      }
    }
    if (isCopied && library.getRecording(row.id)) repairedCount++;
    if (entry.isUnlisted) {
      recoveredCount++;
      return restoreRecording(destination, getMediaPaths(row), transfer.yielder);
    }
    if (row.kind === 'audio' || row.thumbnailPath === null) return row;

    const isThumbnailCopied = await importPath(row.thumbnailPath).catch(ignoreFileProblem);
    return isThumbnailCopied === null && !existedBeforeImport(row.thumbnailPath)
      ? { ...row, thumbnailPath: null }
      : row;
  }

  async function importBatch(batch: readonly ImportEntry[]): Promise<Recording[]> {
    const addedRecordings: Recording[] = [];
    const updatedRecordings: Recording[] = [];
    for (const entry of batch) {
      const { recording } = entry;
      const existingRow = library.getRecording(recording.id);
      const importedRow = await transferRecording(transfer, recording, async () => {
        const addedCount = addedRecordings.filter(({ kind }) => kind === recording.kind).length;
        if (existingRow || addedCount < getRemainingCount(recording.kind)) return importFiles(entry);
        transfer.omissions.push({ reason: 'liteLimit', subject: recording.filePath });
        return null;
      });
      // `existingRow` gets the merged edits even if the import of its file failed.
      const row = importedRow ?? (existingRow && copyEdits(existingRow, recording));
      if (row && countChange(counts, existingRow, row)) (existingRow ? updatedRecordings : addedRecordings).push(row);
    }
    await library.commitChange(() => ({ addedRecordings, updatedRecordings }));
    return addedRecordings.concat(updatedRecordings);
  }

  /** Never rejects. `reconcileLibrary` creates a row for each media file that remains. */
  async function deleteCopiesWithoutRow(batch: readonly ImportEntry[]): Promise<void> {
    const paths = batch
      .flatMap(({ recording }) => (library.getRecording(recording.id) ? [] : getRecordingPaths(recording)))
      .filter((path) => !existedBeforeImport(path));
    await deleteFiles(files, paths).catch((error: unknown) =>
      transfer.logError('Deleting copies without a row', error),
    );
  }

  startCopyingPhase(
    transfer,
    entries.map(({ recording }) => recording),
  );
  for (const batch of splitIntoBatches(entries)) {
    const changedRows = await importBatch(batch).finally(() => deleteCopiesWithoutRow(batch));
    for (const row of changedRows.filter(needsThumbnail)) {
      await transfer.yieldIfDue();
      await recordings.createThumbnail(row);
    }
  }
  // Rows from export format 1 have no `isDark` yet.
  void recordings.repairThumbnails();
  return { recordings: counts, repairedCount, recoveredCount };
}
