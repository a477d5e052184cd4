import type { Adapters } from '../../../ports/adapters';
import type { FileTree } from '../../../ports/files';
import { encodeLevels } from '../../audio/levelEncoding';
import type { LibraryIndex } from '../../library/libraryIndex';
import { sumSizeBytes, type Recording } from '../../library/recording';
import type { SessionService } from '../../sessions/sessionService';
import { ensureMarkerFile, openExportDirectory, readIntactManifest, writeManifest } from './exportDirectory';
import type { Manifest, RecordingEntry, SessionEntry } from './manifest';
import { mergeTags } from './mergeTags';
import type { ExportSummary } from './outcome';
import {
  checkRecordingFiles,
  copyRecordingFiles,
  createFileMeasurer,
  startCopyingPhase,
  type FileCopy,
  type MeasureFile,
} from './recordingFiles';
import type { Transfer } from './transfer';

const EMPTY_MANIFEST: Manifest = { tags: [], sessions: [], recordings: [] };

export type ExportDependencies = Pick<Adapters, 'files' | 'createId' | 'logError'> & {
  library: LibraryIndex;
  sessions: SessionService;
};

async function createRecordingEntries(
  files: FileTree,
  recordings: readonly Recording[],
  transfer: Transfer,
): Promise<RecordingEntry[]> {
  const measureFile = await createFileMeasurer(files, transfer);
  const entries: RecordingEntry[] = [];
  for (const recording of recordings) {
    const entry = await checkRecordingFiles(measureFile, recording, {}, transfer);
    if (entry) entries.push(entry);
  }
  return entries;
}

/**
 * Decides which files of `entry` the export lacks. Media never changes, so a file that matches the previous manifest is
 * kept even if the phone's own copy has been damaged since. A listed file that cannot be opened may be intact too, so
 * it adds an omission and gives `null` instead of being overwritten.
 */
async function planCopies(
  { recording, sizeBytesByPath }: RecordingEntry,
  previousEntry: RecordingEntry | undefined,
  measureExportedFile: MeasureFile,
  transfer: Transfer,
): Promise<{ exportedEntry: RecordingEntry; copies: FileCopy[] } | null> {
  const exportedEntry = { recording, sizeBytesByPath: { ...sizeBytesByPath } };
  const copies: FileCopy[] = [];
  for (const [path, sizeBytes] of Object.entries(sizeBytesByPath)) {
    const previousSizeBytes = previousEntry?.sizeBytesByPath[path];
    const measurement = await measureExportedFile(path);
    if (measurement === (previousSizeBytes ?? sizeBytes)) {
      exportedEntry.sizeBytesByPath[path] = measurement;
      transfer.progress.completedBytes += sizeBytes;
    } else if (measurement === 'fileUnreadable' && previousSizeBytes !== undefined) {
      transfer.omissions.push({ reason: measurement, subject: path, recording });
      return null;
    } else {
      copies.push({ sourcePath: path, destinationPath: path, sizeBytes });
    }
  }
  return { exportedEntry, copies };
}

/** Resolves with the entries whose files `destination` holds afterwards. */
async function copyEntries(
  source: FileTree,
  destination: FileTree,
  entries: readonly RecordingEntry[],
  previous: Manifest,
  transfer: Transfer,
): Promise<RecordingEntry[]> {
  const measureExportedFile = await createFileMeasurer(destination, transfer);
  const previousEntriesById = new Map(previous.recordings.map((entry) => [entry.recording.id, entry]));
  const exportedEntries: RecordingEntry[] = [];
  startCopyingPhase(transfer, entries);
  for (const entry of entries) {
    const plan = await planCopies(entry, previousEntriesById.get(entry.recording.id), measureExportedFile, transfer);
    if (!plan) continue;
    const isCopied = await copyRecordingFiles(source, destination, entry.recording, plan.copies, transfer);
    if (isCopied) exportedEntries.push(plan.exportedEntry);
  }
  return exportedEntries;
}

/** An ended session's history never changes, so one that the previous manifest holds is not read again. */
async function createSessionEntries(
  { sessions, logError }: ExportDependencies,
  previous: Manifest,
  transfer: Transfer,
): Promise<SessionEntry[]> {
  const previousHistoriesById = new Map(previous.sessions.map(({ session, history }) => [session.id, history]));
  const entries: SessionEntry[] = [];
  for (const session of sessions.store.getState().sessions) {
    await transfer.yieldIfDue();
    let history = previousHistoriesById.get(session.id) ?? '';
    try {
      if (history === '') history = encodeLevels(await sessions.loadHistory(session.id));
    } catch (error) {
      logError(`Reading the history of session ${session.id}`, error);
      transfer.omissions.push({ reason: 'historyUnreadable', subject: session.id });
    }
    entries.push({ session, history });
  }
  return entries;
}

/** Adds what only `previous` holds, because the export may be the last copy of it. */
function mergeManifests(current: Manifest, previous: Manifest, createId: () => string): Manifest {
  const recordingIds = new Set(current.recordings.map(({ recording }) => recording.id));
  const sessionIds = new Set(current.sessions.map(({ session }) => session.id));
  const retainedEntries = previous.recordings.filter(({ recording }) => !recordingIds.has(recording.id));
  const retainedTagIds = new Set(retainedEntries.flatMap(({ recording }) => recording.tagIds));
  const retainedTags = previous.tags.filter(({ id }) => retainedTagIds.has(id));
  const { addedTags, remapTags } = mergeTags(current.tags, retainedTags, createId);
  return {
    tags: current.tags.concat(addedTags),
    sessions: current.sessions.concat(previous.sessions.filter(({ session }) => !sessionIds.has(session.id))),
    recordings: current.recordings.concat(
      retainedEntries.map((entry) => ({ ...entry, recording: remapTags(entry.recording) })),
    ),
  };
}

/** Creates or extends the export in `pickedDirectory`. An export that is already there stays valid at every step. */
export async function exportLibrary(
  dependencies: ExportDependencies,
  pickedDirectory: FileTree,
  transfer: Transfer,
): Promise<ExportSummary> {
  const { files, library, createId, logError } = dependencies;
  const { recordings, tags } = library.store.getState();
  const directory = await openExportDirectory(pickedDirectory);
  const storedManifest = await readIntactManifest(directory, transfer);
  const previous = storedManifest ?? EMPTY_MANIFEST;

  await ensureMarkerFile(directory);
  const entries = await createRecordingEntries(files, recordings, transfer);
  const exportedEntries = await copyEntries(files, directory.files, entries, previous, transfer);

  transfer.progress.phase = 'finishing';
  const sessions = await createSessionEntries(dependencies, previous, transfer);
  const manifest = mergeManifests({ tags, sessions, recordings: exportedEntries }, previous, createId);
  await writeManifest(directory, manifest, transfer);
  // A manifest with rejected entries has not been replaced completely.
  if (storedManifest?.rejectedEntries.length === 0) {
    const { fileName } = storedManifest;
    await directory.files.deleteFile(fileName).catch((error: unknown) => logError(`Deleting ${fileName}`, error));
  }

  return {
    type: 'exported',
    recordingCount: exportedEntries.length,
    sessionCount: sessions.length,
    sizeBytes: sumSizeBytes(exportedEntries.map(({ recording }) => recording)),
    retainedCount: manifest.recordings.length - exportedEntries.length,
    omissions: transfer.omissions,
  };
}
