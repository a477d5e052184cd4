import { createRowFromPaths, groupMediaPathsById } from '../../library/mediaPaths';
import { RECORDINGS_DIRECTORY } from '../../storage/paths';
import type { MediaFiles } from './exportDirectory';
import type { ImportEntry } from './importRecordings';
import { createRecordingEntry, type Manifest } from './manifest';

/** Entries for the media files of `source` that neither its manifests nor the library, both in `merged`, describe. */
export function createUnlistedEntries(source: MediaFiles, merged: Manifest, nowMs: number): ImportEntry[] {
  const knownIds = new Set([...merged.recordings.keys()].map((id) => id.toLowerCase()));
  const mediaPaths = [...source.storedPaths.keys()].filter((path) => path.startsWith(`${RECORDINGS_DIRECTORY}/`));
  return [...groupMediaPathsById(mediaPaths)]
    .filter(([id]) => !knownIds.has(id))
    .map(([, paths]) => ({ ...createRecordingEntry(createRowFromPaths(paths, nowMs)), isUnlisted: true }));
}
