import type { Settings } from '../settings/settings';
import type { Recording } from './recording';
import type { Tag } from './tag';

export type SortOrder = Pick<Settings, 'sortBy' | 'sortDir'>;

/**
 * - `night`: one session, or consecutive recordings of one night without a session.
 * - `levelOnly`: in a sort by loudness, the recordings without `peakAboveBackgroundDb`.
 */
type GroupHeading =
  | { type: 'night'; nightIndex: number; sessionId: string | null }
  | { type: 'tag'; tag: Tag }
  | { type: 'untagged' | 'all' | 'levelOnly' };

export interface RecordingGroup {
  /** Unique among the groups of one list. */
  key: string;
  heading: GroupHeading;
  recordings: Recording[];
}

function groupByNight(recordings: readonly Recording[]): RecordingGroup[] {
  const groupsByKey = new Map<string, RecordingGroup>();
  let previousRecording: Recording | undefined;
  let key = '';
  for (const recording of recordings) {
    const { id, sessionId, nightIndex } = recording;
    if (sessionId !== previousRecording?.sessionId || nightIndex !== previousRecording.nightIndex)
      key = sessionId ?? id;
    const group = groupsByKey.get(key);
    if (group) group.recordings.push(recording);
    else groupsByKey.set(key, { key, heading: { type: 'night', nightIndex, sessionId }, recordings: [recording] });
    previousRecording = recording;
  }
  return [...groupsByKey.values()];
}

function createGroup(type: 'untagged' | 'all' | 'levelOnly', recordings: Recording[]): RecordingGroup {
  return { key: type, heading: { type }, recordings };
}

/** A recording appears under each of its tags. Untagged ones come last. */
function groupByTag(recordings: readonly Recording[], tags: readonly Tag[], isAscending: boolean): RecordingGroup[] {
  const tagGroups = tags.map((tag): RecordingGroup => ({ key: tag.id, heading: { type: 'tag', tag }, recordings: [] }));
  const groupsByTagId = new Map(tagGroups.map((group) => [group.key, group]));
  const untaggedRecordings: Recording[] = [];
  for (const recording of recordings) {
    for (const tagId of recording.tagIds) groupsByTagId.get(tagId)?.recordings.push(recording);
    if (!recording.tagIds.some((tagId) => groupsByTagId.has(tagId))) untaggedRecordings.push(recording);
  }
  return [...(isAscending ? tagGroups : tagGroups.reverse()), createGroup('untagged', untaggedRecordings)];
}

/** Recordings without a value come last in both directions. Equal values keep their order. */
function sortByValue(
  recordings: readonly Recording[],
  getValue: (recording: Recording) => number | null,
  isAscending: boolean,
): Recording[] {
  const sign = isAscending ? 1 : -1;
  const values = recordings.map(getValue).map((value) => (value === null ? Number.MAX_VALUE : sign * value));
  return recordings
    .map((_, index) => index)
    .sort((a, b) => values[a]! - values[b]! || a - b)
    .map((index) => recordings[index]!);
}

/** `peakAboveBackgroundDb` and `peakLevel` are different scales, so each has its own group. */
function groupByLoudness(recordings: readonly Recording[], isAscending: boolean): RecordingGroup[] {
  const recordingsWithDb = recordings.filter((recording) => recording.peakAboveBackgroundDb !== null);
  const recordingsWithoutDb = recordings.filter((recording) => recording.peakAboveBackgroundDb === null);
  const sortedByDb = sortByValue(recordingsWithDb, (recording) => recording.peakAboveBackgroundDb, isAscending);
  const sortedByLevel = sortByValue(recordingsWithoutDb, (recording) => recording.peakLevel, isAscending);
  return [
    createGroup('all', sortedByDb),
    createGroup(recordingsWithDb.length > 0 ? 'levelOnly' : 'all', sortedByLevel),
  ];
}

function getLengthSec({ kind, durationSec }: Recording): number | null {
  return kind === 'photo' ? null : durationSec;
}

function createGroups(recordings: readonly Recording[], tags: readonly Tag[], order: SortOrder): RecordingGroup[] {
  const isAscending = order.sortDir === 'asc';
  switch (order.sortBy) {
    case 'date':
      return groupByNight(isAscending ? [...recordings].reverse() : recordings);
    case 'tag':
      return groupByTag(recordings, tags, isAscending);
    case 'length':
      return [createGroup('all', sortByValue(recordings, getLengthSec, isAscending))];
    case 'loudness':
      return groupByLoudness(recordings, isAscending);
  }
}

/** Sorts `recordings` (newest first) into non-empty groups. `tags` are ordered by name. */
export function groupRecordings(
  recordings: readonly Recording[],
  tags: readonly Tag[],
  order: SortOrder,
): RecordingGroup[] {
  return createGroups(recordings, tags, order).filter((group) => group.recordings.length > 0);
}

/** Each recording of `groups` once, at its first position. */
export function listDistinctRecordings(groups: readonly RecordingGroup[]): Recording[] {
  // On Hermes, `concat` is many times faster than `flatMap`.
  const recordings = new Array<Recording>().concat(...groups.map((group) => group.recordings));
  return groups.some(({ heading }) => heading.type === 'tag') ? [...new Set(recordings)] : recordings;
}

/** One item for each heading and each recording, in list order. An item without `recording` is the heading of `group`. */
export function listGroupItems(groups: readonly RecordingGroup[]): { group: RecordingGroup; recording?: Recording }[] {
  return groups.flatMap((group) => [{ group }, ...group.recordings.map((recording) => ({ group, recording }))]);
}
