import { groupBy } from '../groupBy';
import type { Recording } from '../library/recording';
import type { Tag } from '../library/tag';
import { maxBy } from '../maxBy';
import type { Incident } from './incident';

function findTag(tags: readonly Tag[], tagId: string | null): Tag | undefined {
  return tagId === null ? undefined : tags.find(({ id }) => id === tagId);
}

/** Of equally frequent tags, the one that `recordings` name first. */
function findMostFrequentTag(recordings: readonly Recording[], tags: readonly Tag[]): Tag | undefined {
  const usedTags = recordings.flatMap(({ tagIds }) => tagIds).flatMap((tagId) => findTag(tags, tagId) ?? []);
  if (usedTags.every((tag) => tag === usedTags[0])) return usedTags[0];
  return maxBy([...groupBy(usedTags, (tag) => tag).values()], ({ length }) => length)![0];
}

/**
 * `chosenTagId`, else `inheritedTagId`, else the most frequent tag of `recordings`. An id that is not in `tags` is
 * skipped.
 */
export function findIncidentType(
  incident: Incident,
  recordings: readonly Recording[],
  tags: readonly Tag[],
): Tag | null {
  return (
    findTag(tags, incident.chosenTagId) ??
    findTag(tags, incident.inheritedTagId) ??
    findMostFrequentTag(recordings, tags) ??
    null
  );
}
