import { findThumbnailPath, getMediaPaths } from '../../library/recording';
import { assertSizeBytes } from '../../storage/fileAccess';
import { copyFile } from './copyFile';
import type { ExportDirectory, MediaFiles } from './exportDirectory';
import { findReplica, isPlayable, needsRepair, type FileReplica } from './fileIntegrity';
import type { RecordingEntry } from './manifest';
import { FileProblemError, ignoreFileProblem } from './outcome';
import { startCopyingPhase, transferRecording, type Transfer } from './transfer';

interface ExportedRecording {
  /** States the sizes and hashes of the exported files. */
  entry: RecordingEntry;
  isMediaCopied: boolean;
}

interface ExportedFile {
  replica: FileReplica;
  isCopied: boolean;
  isLibraryFileDamaged: boolean;
}

/** Gives `destination` an intact copy of each file of `entries`. A recording that is left out adds an omission. */
export async function exportRecordings(
  libraryFiles: MediaFiles,
  destination: ExportDirectory,
  entries: readonly RecordingEntry[],
  transfer: Transfer,
): Promise<ExportedRecording[]> {
  async function copyToDestination({ path, sizeBytes }: FileReplica): Promise<void> {
    const outputPath = destination.getOutputPath(path);
    await copyFile(libraryFiles, path, destination.files, outputPath, transfer);
    await assertSizeBytes(destination.files, outputPath, sizeBytes);
  }

  async function exportFile(entry: RecordingEntry, path: string): Promise<ExportedFile> {
    const libraryReplica = await findReplica(libraryFiles, path);
    const exportedReplica = await findReplica(destination, path);
    if (!libraryReplica) throw new FileProblemError('fileMissing', path);
    if (exportedReplica && !(await needsRepair(exportedReplica, libraryReplica, entry, transfer.yielder))) {
      const isLibraryFileDamaged = libraryReplica.sha256 !== exportedReplica.sha256;
      return { replica: exportedReplica, isCopied: false, isLibraryFileDamaged };
    }
    await copyToDestination(libraryReplica);
    return { replica: libraryReplica, isCopied: true, isLibraryFileDamaged: false };
  }

  async function exportRecording(entry: RecordingEntry): Promise<ExportedRecording> {
    const { recording } = entry;
    const replicas: FileReplica[] = [];
    let isMediaCopied = false;
    for (const path of getMediaPaths(recording)) {
      const { replica, isCopied, isLibraryFileDamaged } = await exportFile(entry, path);
      if (isLibraryFileDamaged) transfer.omissions.push({ reason: 'libraryFileDamaged', subject: path, recording });
      if (isCopied && !(await isPlayable(replica, transfer.yielder))) {
        transfer.omissions.push({ reason: 'libraryFileUnplayable', subject: path, recording });
      }
      replicas.push(replica);
      isMediaCopied ||= isCopied;
    }
    // An import creates a thumbnail that the export lacks.
    const thumbnailPath = findThumbnailPath(recording);
    const thumbnail = thumbnailPath === null ? null : await exportFile(entry, thumbnailPath).catch(ignoreFileProblem);
    if (thumbnail) replicas.push(thumbnail.replica);

    const sizeBytesByPath = Object.fromEntries(replicas.map(({ path, sizeBytes }) => [path, sizeBytes]));
    const sha256ByPath = Object.fromEntries(replicas.map(({ path, sha256 }) => [path, sha256]));
    return { entry: { recording, sizeBytesByPath, sha256ByPath }, isMediaCopied };
  }

  startCopyingPhase(
    transfer,
    entries.map(({ recording }) => recording),
  );
  const exportedRecordings: ExportedRecording[] = [];
  for (const entry of entries) {
    const exportedRecording = await transferRecording(transfer, entry.recording, () => exportRecording(entry));
    if (exportedRecording) exportedRecordings.push(exportedRecording);
  }
  return exportedRecordings;
}
