import { z } from 'zod';
import type { Adapters } from '../../ports/adapters';
import type { FileStore } from '../../ports/files';
import { probeMedia } from '../media/probeMedia';
import { getIdFromPath } from '../storage/paths';
import { createBlankRecording } from './blankRecording';
import {
  getKindFromPath,
  getMediaPaths,
  getPlaybackPath,
  recordingSchema,
  recordingTable,
  type Recording,
  type RecordingKind,
} from './recording';

/** The files give these fields, whatever a damaged row says. */
const FILE_FIELDS = new Set(['id', 'kind', 'filePath', 'audioPath', 'thumbnailPath', 'sizeBytes', 'durationSec']);

/** An audio file beside a photo is that photo's sound, and otherwise a recording of its own. */
async function createRowFromPaths(files: FileStore, mediaPaths: readonly string[]): Promise<Recording> {
  const findPath = (kind: RecordingKind): string | undefined =>
    mediaPaths.find((path) => getKindFromPath(path) === kind);
  const filePath = findPath('video') ?? findPath('photo') ?? mediaPaths[0]!;
  const modifiedAtMs = await files.getModifiedAtMs(filePath);
  const row = { ...createBlankRecording(getIdFromPath(filePath), getKindFromPath(filePath)!, modifiedAtMs), filePath };
  if (row.kind === 'photo') row.audioPath = findPath('audio') ?? null;
  for (const path of getMediaPaths(row)) row.sizeBytes += await files.getSizeBytes(path);
  return row;
}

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
  let mergedRow = row;
  for (const [field, value] of Object.entries(z.looseObject({}).catch({}).parse(damagedRow))) {
    if (!FILE_FIELDS.has(field))
      mergedRow = recordingSchema.safeParse({ ...mergedRow, [field]: value }).data ?? mergedRow;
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
  const row = await createRowFromPaths(files, mediaPaths);
  const probedRow = await addMediaInfo(files, row).catch((error: unknown) => {
    logError(`Probing ${row.filePath}`, error);
    return row;
  });
  return copyValidFields(probedRow, await recordingTable.readDamagedRow(keyValueStore, row.id));
}
