import isEqual from 'fast-deep-equal';
import type { FileTree } from '../../../ports/files';
import { ensureMarkerFile, listLibraryFiles, openExportDestination } from './exportDirectory';
import { exportRecordings } from './exportRecordings';
import { mergeManifests } from './mergeManifests';
import type { TransferSummary } from './outcome';
import { readLibraryManifest, type LibraryRows } from './readLibraryManifest';
import { readManifests } from './readManifests';
import { removeDeletedTags } from './removeDeletedTags';
import { countChange, createChangeCounts, findChanges, isSessionVisible } from './rowChanges';
import type { Transfer } from './transfer';
import { assertManifestFits, writeManifest } from './writeManifest';

/** Merges the library into the export in `pickedDirectory`, or creates one. It stays valid at every step. */
export async function exportLibrary(
  source: LibraryRows & { files: FileTree },
  pickedDirectory: FileTree,
  transfer: Transfer,
): Promise<TransferSummary> {
  const directory = await openExportDestination(pickedDirectory, transfer.yielder);
  const storedManifests = await readManifests([directory], transfer);
  const { manifest: previousManifest, damagedManifests, rejectedEntries } = storedManifests;
  const libraryManifest = await readLibraryManifest(source, transfer);
  const mergedManifest = removeDeletedTags(
    await mergeManifests(libraryManifest, previousManifest, transfer, previousManifest),
    libraryManifest,
  );
  await assertManifestFits(mergedManifest, transfer);
  for (const id of libraryManifest.damagedHistoryIds) {
    transfer.omissions.push({ reason: 'historyUnreadable', subject: id });
  }

  await ensureMarkerFile(directory);
  const libraryEntries = [...libraryManifest.recordings.keys()].map((id) => mergedManifest.recordings.get(id)!);
  const exportedRecordings = await exportRecordings(
    await listLibraryFiles(source.files, transfer.yielder),
    directory,
    libraryEntries,
    transfer,
  );

  transfer.progress.phase = 'finishing';
  await transfer.yielder.yieldToEventLoop();
  // A recording whose files could not be copied is listed only if the export already had it.
  const recordings = new Map([...mergedManifest.recordings].filter(([id]) => previousManifest.recordings.has(id)));
  for (const { entry } of exportedRecordings) recordings.set(entry.recording.id, entry);

  const tagChanges = await findChanges(previousManifest.tags, mergedManifest.tags, transfer);
  const sessionChanges = await findChanges(
    previousManifest.sessions,
    mergedManifest.sessions,
    transfer,
    isSessionVisible,
  );
  const recordingCounts = createChangeCounts();
  let needsManifest =
    mergedManifest.tags.size < previousManifest.tags.size ||
    [damagedManifests, rejectedEntries, tagChanges.changedRows, sessionChanges.changedRows].some(
      ({ length }) => length > 0,
    );
  for (const [id, entry] of recordings) {
    await transfer.yieldIfDue();
    const previousEntry = previousManifest.recordings.get(id);
    countChange(recordingCounts, previousEntry?.recording, entry.recording);
    needsManifest ||= !isEqual(previousEntry, entry);
  }
  if (needsManifest) await writeManifest(directory, { ...mergedManifest, recordings }, storedManifests, transfer);

  return {
    type: 'completed',
    recordings: recordingCounts,
    sessions: sessionChanges.counts,
    tags: tagChanges.counts,
    repairedCount: exportedRecordings.filter(
      ({ entry, isMediaCopied }) => isMediaCopied && previousManifest.recordings.has(entry.recording.id),
    ).length,
    recoveredCount: 0,
    damagedManifests,
    omissions: rejectedEntries.concat(transfer.omissions),
  };
}
