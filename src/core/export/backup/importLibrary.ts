import type { FileTree } from '../../../ports/files';
import { MIN_FREE_SPACE_BYTES } from '../../capture/limits/freeSpace';
import type { LibraryIndex } from '../../library/libraryIndex';
import { recordingTable, sumSizeBytes } from '../../library/recording';
import { sortNewestFirst } from '../../library/sortRecordings';
import { listTagIds } from '../../library/tag';
import type { SessionService } from '../../sessions/sessionService';
import { openImportSources } from './exportDirectory';
import { importRecordings, splitIntoBatches, type ImportEntry, type RecordingDestination } from './importRecordings';
import { createRecordingEntry, type Manifest } from './manifest';
import { copyEdits, mergeManifests } from './mergeManifests';
import { TransferError, type ChangeCounts, type TransferSummary } from './outcome';
import { readLibraryManifest, type LibraryRows } from './readLibraryManifest';
import { readManifests } from './readManifests';
import { removeDeletedTags } from './removeDeletedTags';
import { findChanges, isSessionVisible } from './rowChanges';
import type { Transfer } from './transfer';
import { createUnlistedEntries } from './unlistedEntries';

export type ImportDestination = RecordingDestination & LibraryRows;

/** The library before the import, the export, and their merge. */
type ImportManifests = Record<'previous' | 'exported' | 'merged', Manifest>;

/** Adds the rows that left `library` with a missing file which `exported` lists, since they can have later edits. */
async function addRowsWithMissingFiles(
  { keyValueStore }: LibraryRows,
  library: Manifest,
  exported: Manifest,
  transfer: Transfer,
): Promise<Manifest> {
  await transfer.yieldIfDue();
  const recordings = new Map(library.recordings);
  for (const row of await recordingTable.listValidDamagedRows(keyValueStore, transfer.yielder)) {
    if (exported.recordings.has(row.id) && !recordings.has(row.id)) recordings.set(row.id, createRecordingEntry(row));
  }
  return { ...library, recordings };
}

/** `entries` are newest first. */
async function assertFreeSpace(
  { files, library, getRemainingCount }: RecordingDestination,
  entries: readonly ImportEntry[],
  rowSizeBytes: number,
): Promise<void> {
  const newRecordings = entries.map(({ recording }) => recording).filter(({ id }) => !library.getRecording(id));
  const recordings = [...new Set(newRecordings.map(({ kind }) => kind))].flatMap((kind) =>
    newRecordings.filter((recording) => recording.kind === kind).slice(0, getRemainingCount(kind)),
  );
  if (recordings.length === 0) return;
  // Android reads a picked file through a temporary copy of it.
  const temporaryBytes = recordings.reduce((max, { sizeBytes }) => Math.max(max, sizeBytes), 0);
  const requiredBytes = sumSizeBytes(recordings) + rowSizeBytes + temporaryBytes + MIN_FREE_SPACE_BYTES;
  const freeBytes = await files.getFreeSpaceBytes();
  if (freeBytes < requiredBytes) throw new TransferError({ type: 'noSpace', requiredBytes, freeBytes });
}

/** A rename can merge two of the library's tags. Their recordings then change in the same transaction. */
async function importTags(
  library: LibraryIndex,
  { previous, exported, merged }: ImportManifests,
  transfer: Transfer,
): Promise<ChangeCounts> {
  const { changedRows, counts } = await findChanges(previous.tags, merged.tags, transfer, (tag) =>
    listTagIds(tag).some((id) => exported.tags.has(id)),
  );
  const removedTagIds = [...previous.tags.keys()].filter((id) => !merged.tags.has(id));
  await library.commitChange(({ recordings }) => ({
    savedTags: changedRows,
    removedTagIds,
    updatedRecordings: recordings
      .filter(({ tagIds, refusedTagIds }) =>
        removedTagIds.some((id) => tagIds.includes(id) || refusedTagIds.includes(id)),
      )
      .map((recording) => copyEdits(recording, merged.recordings.get(recording.id)!.recording)),
  }));
  return counts;
}

async function importSessions(
  sessions: SessionService,
  { previous, exported, merged }: ImportManifests,
  transfer: Transfer,
): Promise<ChangeCounts> {
  const { changedRows, counts } = await findChanges(
    previous.sessions,
    merged.sessions,
    transfer,
    (entry, previousEntry) => exported.sessions.has(entry.session.id) && isSessionVisible(entry, previousEntry),
  );
  for (const batch of splitIntoBatches(changedRows)) {
    await transfer.yieldIfDue();
    await sessions.addSessions(batch.map(({ session, history }) => ({ session, historyText: history })));
  }
  return counts;
}

/** Merges every export in `pickedDirectory` into the library. An interrupted import can be repeated. */
export async function importLibrary(
  destination: ImportDestination,
  pickedDirectory: FileTree,
  transfer: Transfer,
): Promise<TransferSummary> {
  const directories = await openImportSources(pickedDirectory, transfer.yielder);
  if (directories.every(({ manifestFiles }) => manifestFiles.length === 0))
    throw new TransferError({ type: 'manifestMissing' });
  const {
    manifest: exported,
    damagedManifests,
    rejectedEntries,
    sizeBytes,
  } = await readManifests(directories, transfer);
  const [damagedManifest] = damagedManifests;
  const previous = await readLibraryManifest(destination, transfer);
  const primary = await addRowsWithMissingFiles(destination, previous, exported, transfer);
  const merged = removeDeletedTags(await mergeManifests(primary, exported, transfer), previous);
  const listedRows = [...exported.recordings.keys()].map((id) => merged.recordings.get(id)!.recording);
  const entries: ImportEntry[] = (await sortNewestFirst(listedRows, transfer.yielder))
    .map(({ id }) => merged.recordings.get(id)!)
    .concat(await createUnlistedEntries(directories, merged, destination.clock.getEpochMs(), transfer));
  if (damagedManifest && entries.length + exported.sessions.size === 0) {
    throw new TransferError({ type: 'manifestDamaged', ...damagedManifest });
  }
  await assertFreeSpace(destination, entries, sizeBytes);

  const tags = await importTags(destination.library, { previous, exported, merged }, transfer);
  const sessions = await importSessions(destination.sessions, { previous, exported, merged }, transfer);
  const recordingCounts = await importRecordings(destination, directories, entries, transfer);
  const omissions = rejectedEntries.concat(transfer.omissions);
  return { type: 'completed', ...recordingCounts, sessions, tags, damagedManifests, omissions };
}
