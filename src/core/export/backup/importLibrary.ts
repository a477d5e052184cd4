import type { Clock } from '../../../ports/clock';
import type { FileTree } from '../../../ports/files';
import { decodeLevels } from '../../audio/levelEncoding';
import { MIN_FREE_SPACE_BYTES } from '../../capture/limits/freeSpace';
import type { LibraryIndex } from '../../library/libraryIndex';
import { compareNewestFirst, sumSizeBytes } from '../../library/recording';
import type { SessionService, SessionWrite } from '../../sessions/sessionService';
import { combineMediaFiles, openImportSources } from './exportDirectory';
import { importRecordings, splitIntoBatches, type ImportEntry, type RecordingDestination } from './importRecordings';
import type { Manifest } from './manifest';
import { copyEdits, mergeManifests } from './mergeManifests';
import { TransferError, type ChangeCounts, type TransferSummary } from './outcome';
import { readLibraryManifest, type LibraryRows } from './readLibraryManifest';
import { readManifests } from './readManifests';
import { findChanges } from './rowChanges';
import type { Transfer } from './transfer';
import { createUnlistedEntries } from './unlistedEntries';

export type ImportDestination = RecordingDestination & LibraryRows & { clock: Clock };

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
  previous: Manifest,
  merged: Manifest,
  transfer: Transfer,
): Promise<ChangeCounts> {
  const { changedRows, counts } = await findChanges(previous.tags, merged.tags, transfer);
  const removedTagIds = [...previous.tags.keys()].filter((id) => !merged.tags.has(id));
  await library.commitChange(({ recordings }) => ({
    savedTags: changedRows,
    removedTagIds,
    updatedRecordings: recordings
      .filter(({ tagIds }) => removedTagIds.some((id) => tagIds.includes(id)))
      .map((recording) => copyEdits(recording, merged.recordings.get(recording.id)!.recording)),
  }));
  return counts;
}

async function importSessions(
  sessions: SessionService,
  previous: Manifest,
  merged: Manifest,
  transfer: Transfer,
): Promise<ChangeCounts> {
  const { changedRows, counts } = await findChanges(previous.sessions, merged.sessions, transfer);
  for (const batch of splitIntoBatches(changedRows)) {
    const writes: SessionWrite[] = [];
    for (const { session, history } of batch) {
      await transfer.yieldIfDue();
      writes.push({ session, history: decodeLevels(history) });
    }
    await sessions.addSessions(writes);
  }
  return counts;
}

/** Merges every export in `pickedDirectory` into the library. An interrupted import can be repeated. */
export async function importLibrary(
  destination: ImportDestination,
  pickedDirectory: FileTree,
  transfer: Transfer,
): Promise<TransferSummary> {
  const directories = await openImportSources(pickedDirectory);
  if (directories.every(({ manifestFiles }) => manifestFiles.length === 0))
    throw new TransferError({ type: 'manifestMissing' });
  const {
    manifest: exported,
    damagedManifests,
    rejectedEntries,
    sizeBytes,
  } = await readManifests(directories, transfer);
  const [damagedManifest] = damagedManifests;
  const source = combineMediaFiles(pickedDirectory, directories);
  const { manifest: previous } = await readLibraryManifest(destination, transfer);
  const merged = await mergeManifests(previous, exported, transfer);
  const entries: ImportEntry[] = [...exported.recordings.keys()]
    .map((id) => merged.recordings.get(id)!)
    .sort((a, b) => compareNewestFirst(a.recording, b.recording))
    .concat(createUnlistedEntries(source, merged, destination.clock.getEpochMs()));
  if (damagedManifest && entries.length + exported.sessions.size === 0) {
    throw new TransferError({ type: 'manifestDamaged', ...damagedManifest });
  }
  await assertFreeSpace(destination, entries, sizeBytes);

  const tags = await importTags(destination.library, previous, merged, transfer);
  const sessions = await importSessions(destination.sessions, previous, merged, transfer);
  const { counts, repairedCount } = await importRecordings(destination, source, entries, transfer);
  const omissions = rejectedEntries.concat(transfer.omissions);
  return { type: 'completed', recordings: counts, sessions, tags, repairedCount, damagedManifests, omissions };
}
