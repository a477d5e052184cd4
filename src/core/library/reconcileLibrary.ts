import type { Adapters } from '../../ports/adapters';
import { probeMedia } from '../media/probeMedia';
import {
  deleteFiles,
  getExtension,
  getIdFromPath,
  getRecordingPath,
  idSchema,
  listFilePaths,
  RECORDINGS_DIRECTORY,
  THUMBNAILS_DIRECTORY,
} from '../storage/paths';
import type { LibraryIndex } from './libraryIndex';
import { createBlankRecording, getKindFromPath, type Recording } from './recording';

type Dependencies = Pick<Adapters, 'clock' | 'files' | 'logError'> & { library: LibraryIndex };

/** An unplayable file gets a row too, so that the user decides whether to delete it. */
async function createRowForFile(
  { files, logError }: Dependencies,
  fileUri: string,
  kind: Recording['kind'],
  audioUri: string | null,
): Promise<Recording> {
  const row = {
    ...createBlankRecording(getIdFromPath(fileUri), kind, await files.getModifiedAtMs(fileUri)),
    fileUri,
    audioUri,
    sizeBytes: await files.getSizeBytes(fileUri),
  };
  try {
    if (kind === 'video') {
      const { durationSec, hasAudio, video } = await probeMedia(files, fileUri);
      const isLandscape = video !== null && video.displayWidthPx > video.displayHeightPx;
      return { ...row, durationSec, isSilent: !hasAudio, orientation: isLandscape ? 'landscapeLeft' : 'portrait' };
    }
    if (audioUri !== null) {
      const audio = await probeMedia(files, audioUri);
      return { ...row, audioDurationSec: audio.durationSec, sizeBytes: row.sizeBytes + audio.sizeBytes };
    }
  } catch (error) {
    logError(`Probing ${fileUri}`, error);
  }
  return row;
}

/** Returns the row without its references to a missing thumbnail or sound, or nothing if both exist. */
function removeMissingReferences(recording: Recording, existingPaths: ReadonlySet<string>): Recording[] {
  const isThumbnailMissing = recording.thumbUri !== null && !existingPaths.has(recording.thumbUri);
  const isAudioMissing = recording.audioUri !== null && !existingPaths.has(recording.audioUri);
  if (!isThumbnailMissing && !isAudioMissing) return [];
  return [
    {
      ...recording,
      ...(isThumbnailMissing && { thumbUri: null }),
      ...(isAudioMissing && { audioUri: null, audioDurationSec: null, isSilent: true }),
    },
  ];
}

/**
 * Makes rows and files agree, from one listing per directory: a row without its file is removed, a video or photo
 * without a row gets one, and a thumbnail or sound without a recording is deleted. Files of `pendingIds` are left
 * alone. Rejects, and changes nothing, if a listing fails.
 */
export async function reconcileLibrary(
  dependencies: Dependencies,
  pendingIds: ReadonlySet<string>,
): Promise<{ restoredCount: number; missingCount: number }> {
  const { clock, files, library } = dependencies;
  const mediaPaths = await listFilePaths(files, RECORDINGS_DIRECTORY);
  const thumbnailPaths = await listFilePaths(files, THUMBNAILS_DIRECTORY);
  const existingPaths = new Set(mediaPaths.concat(thumbnailPaths));

  function isOrphan(path: string): boolean {
    const id = getIdFromPath(path);
    return !library.getRecording(id) && !pendingIds.has(id) && idSchema.safeParse(id).success;
  }

  let missingCount = 0;
  await library.commitChange(({ recordings }) => {
    const removedRecordingIds = recordings.filter(({ fileUri }) => !existingPaths.has(fileUri)).map(({ id }) => id);
    missingCount = removedRecordingIds.length;
    const updatedRecordings = recordings.flatMap((recording) => removeMissingReferences(recording, existingPaths));
    return { updatedRecordings, removedRecordingIds };
  });

  await clock.yieldToEventLoop();
  const orphanMediaPaths = mediaPaths.filter(isOrphan);
  const restoredById = new Map<string, Recording>();
  for (const path of orphanMediaPaths) {
    const kind = getKindFromPath(path);
    if (!kind) continue;
    const audioPath = getRecordingPath(getIdFromPath(path), 'm4a');
    const row = await createRowForFile(dependencies, path, kind, existingPaths.has(audioPath) ? audioPath : null);
    restoredById.set(row.id, row);
  }
  await library.commitChange(() => ({ addedRecordings: [...restoredById.values()] }));

  const orphanAudioPaths = orphanMediaPaths.filter((path) => getExtension(path) === 'm4a');
  await deleteFiles(files, orphanAudioPaths.concat(thumbnailPaths).filter(isOrphan));
  return { restoredCount: restoredById.size, missingCount };
}
