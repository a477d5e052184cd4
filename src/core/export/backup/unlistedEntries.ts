import { createRowFromPaths, groupMediaPathsById } from '../../library/mediaPaths';
import { getExtension, getIdFromPath, getRecordingPath } from '../../storage/paths';
import { readSizeBytes } from '../../storage/fileAccess';
import { flatMapWithYields } from '../../time/flatMapWithYields';
import type { MediaFiles } from './exportDirectory';
import type { ImportEntry } from './importRecordings';
import { createRecordingEntry, type Manifest } from './manifest';
import type { Transfer } from './transfer';

function isRecordingPath(path: string): boolean {
  return path === getRecordingPath(getIdFromPath(path), getExtension(path));
}

/** Entries for the media files of `sources` that neither their manifests nor the library, both in `mergedManifest`, describe. */
export async function createUnlistedEntries(
  sources: readonly MediaFiles[],
  mergedManifest: Manifest,
  nowMs: number,
  transfer: Transfer,
): Promise<ImportEntry[]> {
  const knownIds = new Set([...mergedManifest.recordings.keys()].map((id) => id.toLowerCase()));
  const entries: ImportEntry[] = [];
  for (const { files, storedPaths } of sources) {
    const unlistedPaths = await flatMapWithYields(storedPaths.keys(), transfer.yielder, (path) =>
      knownIds.has(getIdFromPath(path)) ? [] : [path],
    );
    for (const [id, paths] of groupMediaPathsById(unlistedPaths.filter(isRecordingPath))) {
      await transfer.yieldIfDue();
      const row = createRowFromPaths(paths, nowMs);
      // The copy reports a file that cannot be read.
      for (const path of paths) row.sizeBytes += await readSizeBytes(files, storedPaths.get(path)!).catch(() => 0);
      entries.push({ ...createRecordingEntry(row), isUnlisted: true });
      knownIds.add(id);
    }
  }
  return entries;
}
