import { groupBy } from '../groupBy';
import { getIdFromPath, idSchema } from '../storage/paths';
import { createBlankRecording } from './blankRecording';
import { getKindFromPath, type Recording, type RecordingKind } from './recording';

/** Groups the video, photo and audio files among `paths` by the id in their names, and leaves out any other file. */
export function groupMediaPathsById(paths: readonly string[]): Map<string, string[]> {
  const mediaPaths = paths.filter((path) => getKindFromPath(path) && idSchema.safeParse(getIdFromPath(path)).success);
  return groupBy(mediaPaths, getIdFromPath);
}

/**
 * The blank row of one group of `groupMediaPathsById`. An audio file beside a photo is that photo's sound, and otherwise
 * a recording of its own.
 */
export function createRowFromPaths(mediaPaths: readonly string[], epochMs: number): Recording {
  const findPath = (kind: RecordingKind): string | undefined =>
    mediaPaths.find((path) => getKindFromPath(path) === kind);
  const filePath = findPath('video') ?? findPath('photo') ?? mediaPaths[0]!;
  const row = { ...createBlankRecording(getIdFromPath(filePath), getKindFromPath(filePath)!, epochMs), filePath };
  return row.kind === 'photo' ? { ...row, audioPath: findPath('audio') ?? null } : row;
}
