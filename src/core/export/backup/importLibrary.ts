import type { Adapters } from '../../../ports/adapters';
import type { FileStore, FileTree } from '../../../ports/files';
import type { Observable } from '../../../ports/observable';
import { decodeLevels } from '../../audio/levelEncoding';
import { MIN_FREE_SPACE_BYTES } from '../../capture/limits/freeSpace';
import { getRemainingVideoCount, type EditionLimits } from '../../edition';
import { compareNewestFirst } from '../../library/recording';
import type { SessionService, SessionWithHistory } from '../../sessions/sessionService';
import { sumBy } from '../../sumBy';
import { openExportDirectory, readManifest } from './exportDirectory';
import {
  importRecordings,
  removeRowsWithoutFile,
  splitIntoBatches,
  type RecordingImportDependencies,
} from './importRecordings';
import { getEntrySizeBytes, type RecordingEntry, type SessionEntry } from './manifest';
import { mergeTags } from './mergeTags';
import { TransferError, type ImportSummary } from './outcome';
import { checkRecordingFiles, createFileMeasurer } from './recordingFiles';
import type { Transfer } from './transfer';

export type ImportDependencies = RecordingImportDependencies &
  Pick<Adapters, 'createId'> & {
    sessions: SessionService;
    editionLimits: EditionLimits;
    videoCount: Observable<number>;
  };

/** The entries whose files are intact and that fit the edition, newest first. Each other one adds an omission. */
async function selectImportableEntries(
  { editionLimits, videoCount }: ImportDependencies,
  source: FileTree,
  entries: readonly RecordingEntry[],
  transfer: Transfer,
): Promise<RecordingEntry[]> {
  const measureFile = await createFileMeasurer(source, transfer);
  const newestFirst = [...entries].sort((a, b) => compareNewestFirst(a.recording, b.recording));
  const importableEntries: RecordingEntry[] = [];
  let remainingVideoCount = getRemainingVideoCount(editionLimits, videoCount.getState());

  for (const { recording, sizeBytesByPath } of newestFirst) {
    const isVideo = recording.kind === 'video';
    if (isVideo && remainingVideoCount === 0) {
      transfer.omissions.push({ reason: 'liteLimit', subject: recording.filePath });
      continue;
    }
    const entry = await checkRecordingFiles(measureFile, recording, sizeBytesByPath, transfer);
    if (!entry) continue;
    importableEntries.push(entry);
    if (isVideo) remainingVideoCount--;
  }
  return importableEntries;
}

async function assertFreeSpace(
  files: FileStore,
  entries: readonly RecordingEntry[],
  rowSizeBytes: number,
): Promise<void> {
  // Android reads a picked file through a temporary copy of it.
  const temporaryBytes = entries.reduce((max, entry) => Math.max(max, getEntrySizeBytes(entry)), 0);
  const requiredBytes = sumBy(entries, getEntrySizeBytes) + rowSizeBytes + temporaryBytes + MIN_FREE_SPACE_BYTES;
  const freeBytes = await files.getFreeSpaceBytes();
  if (freeBytes < requiredBytes) throw new TransferError({ type: 'noSpace', requiredBytes, freeBytes });
}

async function importSessions(
  sessions: SessionService,
  entries: readonly SessionEntry[],
  transfer: Transfer,
): Promise<void> {
  for (const batch of splitIntoBatches(entries)) {
    const decodedEntries: SessionWithHistory[] = [];
    for (const { session, history } of batch) {
      await transfer.yieldIfDue();
      decodedEntries.push({ session, history: decodeLevels(history) });
    }
    await sessions.addSessions(decodedEntries);
  }
}

/** Adds what the library lacks and never changes what it has, so an interrupted import can be repeated. */
export async function importLibrary(
  dependencies: ImportDependencies,
  pickedDirectory: FileTree,
  transfer: Transfer,
): Promise<ImportSummary> {
  const { files, library, sessions, createId } = dependencies;
  const directory = await openExportDirectory(pickedDirectory);
  const manifest = await readManifest(directory, transfer);
  if (!manifest) throw new TransferError({ type: 'manifestMissing' });

  await removeRowsWithoutFile(dependencies, manifest.recordings);
  const sessionIds = new Set(sessions.store.getState().sessions.map(({ id }) => id));
  const newSessions = manifest.sessions.filter(({ session }) => !sessionIds.has(session.id));
  const newEntries = manifest.recordings.filter(({ recording }) => !library.getRecording(recording.id));
  const entries = await selectImportableEntries(dependencies, directory.files, newEntries, transfer);
  if (entries.length + newSessions.length > 0) await assertFreeSpace(files, entries, manifest.sizeBytes);

  await transfer.yieldIfDue();
  const { addedTags, remapTags } = mergeTags(library.store.getState().tags, manifest.tags, createId);
  await library.commitChange(() => ({ savedTags: addedTags }));
  await importSessions(sessions, newSessions, transfer);
  const remappedEntries = entries.map((entry) => ({ ...entry, recording: remapTags(entry.recording) }));
  const recordingCount = await importRecordings(dependencies, directory.files, remappedEntries, transfer);

  return {
    type: 'imported',
    recordingCount,
    sessionCount: newSessions.length,
    tagCount: addedTags.length,
    existingCount: manifest.recordings.length - newEntries.length,
    isManifestOutdated: manifest.isOutdated,
    omissions: manifest.rejectedEntries.concat(transfer.omissions),
  };
}
