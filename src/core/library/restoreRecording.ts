import { z } from 'zod';
import type { Adapters } from '../../ports/adapters';
import type { FileStore } from '../../ports/files';
import { probeMedia } from '../media/probeMedia';
import { createRowFromPaths } from './mediaPaths';
import {
  getMediaPaths,
  getPlaybackPath,
  RECORDING_EDIT_FIELDS,
  recordingSchema,
  recordingTable,
  type Recording,
} from './recording';

/** The files give these fields, whatever a damaged row says. */
const FILE_FIELDS = new Set(['id', 'kind', 'filePath', 'audioPath', 'thumbnailPath', 'sizeBytes', 'durationSec']);

async function addMediaInfo(files: FileStore, row: Recording): Promise<Recording> {
  const playbackPath = getPlaybackPath(row);
  if (playbackPath === null) return row;
  const { durationSec, hasAudio, video } = await probeMedia(files, playbackPath);
  if (row.kind !== 'video') return { ...row, durationSec };
  const isLandscape = video !== null && video.displayWidthPx > video.displayHeightPx;
  return { ...row, durationSec, isSilent: !hasAudio, orientation: isLandscape ? 'landscapeLeft' : 'portrait' };
}

/** Copies each field of `damagedRow` that is valid by itself, such as the note and the tags. */
function copyValidFields(row: Recording, damagedRow: unknown): Recording {
  const validFields = Object.entries(z.looseObject({}).catch({}).parse(damagedRow)).filter(
    ([field, value]) => !FILE_FIELDS.has(field) && recordingSchema.safeParse({ ...row, [field]: value }).success,
  );
  const mergedRow = recordingSchema.parse({ ...row, ...Object.fromEntries(validFields) });
  // With its edit time, a field that is blank only because it was damaged would win against an export.
  for (const editField of RECORDING_EDIT_FIELDS) {
    if (!validFields.some(([field]) => field === editField)) delete mergedRow.updatedAtMs[editField];
  }
  return mergedRow;
}

/**
 * Creates the row for `mediaPaths`: one or more video, photo or audio files with the same id. An unplayable file gets a
 * row too, so that only the user deletes it.
 */
export async function restoreRecording(
  { files, keyValueStore, logError }: Pick<Adapters, 'files' | 'keyValueStore' | 'logError'>,
  mediaPaths: readonly string[],
): Promise<Recording> {
  const row = createRowFromPaths(mediaPaths, await files.getModifiedAtMs(mediaPaths[0]!));
  for (const path of getMediaPaths(row)) row.sizeBytes += await files.getSizeBytes(path);
  const probedRow = await addMediaInfo(files, row).catch((error: unknown) => {
    logError(`Probing ${row.filePath}`, error);
    return row;
  });
  return copyValidFields(probedRow, await recordingTable.readDamagedRow(keyValueStore, row.id));
}
