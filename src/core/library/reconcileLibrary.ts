import type { Adapters } from '../../ports/adapters';
import {
  deleteFiles,
  getIdFromPath,
  idSchema,
  listFilePaths,
  RECORDINGS_DIRECTORY,
  THUMBNAILS_DIRECTORY,
} from '../storage/paths';
import { createYielder } from '../time/createYielder';
import type { LibraryIndex } from './libraryIndex';
import { groupMediaPathsById } from './mediaPaths';
import { removePhotoSound, type Recording } from './recording';
import { restoreRecording } from './restoreRecording';
import { tombstoneTable } from './tombstone';

type Dependencies = Pick<Adapters, 'clock' | 'files' | 'keyValueStore' | 'logError'> & { library: LibraryIndex };

/** Returns the row without its references to a missing thumbnail or sound, or nothing if both exist. */
function removeMissingReferences(recording: Recording, existingPaths: ReadonlySet<string>): Recording[] {
  if (recording.kind === 'audio') return [];
  const isMissing = (path: string | null): boolean => path !== null && !existingPaths.has(path);
  let row = recording;
  if (isMissing(row.thumbnailPath)) row = { ...row, thumbnailPath: null };
  if (row.kind === 'photo' && isMissing(row.audioPath)) row = removePhotoSound(row);
  return row === recording ? [] : [row];
}

/**
 * Makes rows and files agree, from one listing per directory: a row without its file is removed, a video, photo or
 * audio file without a row gets one unless it has a tombstone, and a thumbnail without a recording is deleted. Files of
 * `pendingIds` are skipped. Rejects, and changes nothing, if a listing fails.
 */
export async function reconcileLibrary(
  dependencies: Dependencies,
  pendingIds: ReadonlySet<string>,
): Promise<{ restoredCount: number; missingCount: number }> {
  const { clock, files, library, logError } = dependencies;
  await clock.yieldToEventLoop();
  const mediaPaths = await listFilePaths(files, RECORDINGS_DIRECTORY);
  const thumbnailPaths = await listFilePaths(files, THUMBNAILS_DIRECTORY);
  const existingPaths = new Set(mediaPaths.concat(thumbnailPaths));

  function isOrphan(path: string): boolean {
    const id = getIdFromPath(path);
    return !library.getRecording(id) && !pendingIds.has(id) && idSchema.safeParse(id).success;
  }

  await clock.yieldToEventLoop();
  let missingCount = 0;
  await library.commitChange(({ recordings }) => {
    const damagedRecordings = recordings.filter(({ filePath }) => !existingPaths.has(filePath));
    missingCount = damagedRecordings.length;
    const updatedRecordings = recordings.flatMap((recording) => removeMissingReferences(recording, existingPaths));
    return { updatedRecordings, damagedRecordings, removedRecordingIds: damagedRecordings.map(({ id }) => id) };
  });

  const yielder = createYielder(clock);
  await yielder.yieldToEventLoop();
  const orphanPathsById = groupMediaPathsById(mediaPaths.filter(isOrphan));
  const tombstoneIds = new Set((await tombstoneTable.loadRows(dependencies)).rows.map(({ id }) => id));
  const addedRecordings: Recording[] = [];
  const deletedPaths: string[] = [];
  for (const [id, paths] of orphanPathsById) {
    if (tombstoneIds.has(id)) deletedPaths.push(...paths);
    else addedRecordings.push(await restoreRecording(dependencies, paths, yielder));
  }
  await library.commitChange(() => ({ addedRecordings }));

  try {
    await deleteFiles(files, [...deletedPaths, ...thumbnailPaths.filter(isOrphan)]);
    await library.commitChange(() => ({ removedTombstoneIds: [...tombstoneIds] }));
  } catch (error) {
    logError('Deleting the files of deleted recordings', error);
  }
  return { restoredCount: addedRecordings.length, missingCount };
}
