import type { Settings } from '../settings/settings';
import { getLocalDayIndex } from '../time/zonedTime';
import { getRecordingTime, type Recording } from './recording';
import type { Tag } from './tag';

export type SortOrder = Pick<Settings, 'sortBy' | 'sortDir'>;

export type GroupHeading =
  { type: 'day'; dayIndex: number } | { type: 'tag'; tag: Tag } | { type: 'untagged' } | { type: 'all' };

export interface RecordingGroup {
  heading: GroupHeading;
  recordings: Recording[];
}

function groupByDay(recordings: readonly Recording[]): RecordingGroup[] {
  const groups: RecordingGroup[] = [];
  let currentDayIndex: number | undefined;
  let currentRecordings: Recording[] = [];
  for (const recording of recordings) {
    const dayIndex = getLocalDayIndex(getRecordingTime(recording));
    if (dayIndex !== currentDayIndex) {
      currentDayIndex = dayIndex;
      currentRecordings = [];
      groups.push({ heading: { type: 'day', dayIndex }, recordings: currentRecordings });
    }
    currentRecordings.push(recording);
  }
  return groups;
}

/** A recording appears under its first tag by name, which is also its first dot. Untagged ones come last. */
function groupByTag(recordings: readonly Recording[], tags: readonly Tag[], isAscending: boolean): RecordingGroup[] {
  const tagGroups = tags.map((tag): RecordingGroup => ({ heading: { type: 'tag', tag }, recordings: [] }));
  const untaggedGroup: RecordingGroup = { heading: { type: 'untagged' }, recordings: [] };
  const indexByTagId = new Map(tags.map((tag, index) => [tag.id, index]));
  for (const recording of recordings) {
    const groupIndex = recording.tagIds.reduce((min, id) => Math.min(min, indexByTagId.get(id) ?? min), tags.length);
    (tagGroups[groupIndex] ?? untaggedGroup).recordings.push(recording);
  }
  return [...(isAscending ? tagGroups : tagGroups.reverse()), untaggedGroup];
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

function getLengthSec({ kind, durationSec }: Recording): number | null {
  return kind === 'photo' ? null : durationSec;
}

function createGroups(recordings: readonly Recording[], tags: readonly Tag[], order: SortOrder): RecordingGroup[] {
  const isAscending = order.sortDir === 'asc';
  switch (order.sortBy) {
    case 'date':
      return groupByDay(isAscending ? [...recordings].reverse() : recordings);
    case 'tag':
      return groupByTag(recordings, tags, isAscending);
    case 'length':
      return [{ heading: { type: 'all' }, recordings: sortByValue(recordings, getLengthSec, isAscending) }];
    case 'loudness':
      return [
        { heading: { type: 'all' }, recordings: sortByValue(recordings, ({ peakLevel }) => peakLevel, isAscending) },
      ];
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
