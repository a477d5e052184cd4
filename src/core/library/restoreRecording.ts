import type { Adapters } from '../../ports/adapters';
import type { FileStore } from '../../ports/files';
import { probeMedia } from '../media/probeMedia';
import type { Yielder } from '../time/createYielder';
import { copyValidFields } from './copyValidFields';
import { createRowFromPaths } from './mediaPaths';
import { getMediaPaths, getPlaybackPath, recordingTable, type Recording } from './recording';

/** These fields are derived from the files, and never copied from a damaged row. */
const FILE_FIELDS = ['id', 'kind', 'filePath', 'audioPath', 'thumbnailPath', 'sizeBytes', 'durationSec'];

async function addMediaInfo(files: FileStore, row: Recording, yielder: Yielder): Promise<Recording> {
  const playbackPath = getPlaybackPath(row);
  if (playbackPath === null) return row;
  const { durationSec, hasAudio, video } = await probeMedia({ files, yielder }, playbackPath);
  if (row.kind !== 'video') return { ...row, durationSec };
  const isLandscape = video !== null && video.displayWidthPx > video.displayHeightPx;
  return { ...row, durationSec, isSilent: !hasAudio, orientation: isLandscape ? 'landscapeLeft' : 'portrait' };
}

/**
 * Creates the row for `mediaPaths`: one or more video, photo or audio files with the same id. An unplayable file gets a
 * row too, so that only the user deletes it.
 */
export async function restoreRecording(
  { files, keyValueStore, logError }: Pick<Adapters, 'files' | 'keyValueStore' | 'logError'>,
  mediaPaths: readonly string[],
  yielder: Yielder,
): Promise<Recording> {
  const row = createRowFromPaths(mediaPaths, await files.getModifiedAtMs(mediaPaths[0]!));
  for (const path of getMediaPaths(row)) row.sizeBytes += await files.getSizeBytes(path);
  const probedRow = await addMediaInfo(files, row, yielder).catch((error: unknown) => {
    logError(`Probing ${row.filePath}`, error);
    return row;
  });
  return copyValidFields(probedRow, await recordingTable.readDamagedRow(keyValueStore, row.id), FILE_FIELDS);
}
