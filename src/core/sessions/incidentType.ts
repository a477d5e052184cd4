import type { Recording } from '../library/recording';
import type { Tag } from '../library/tag';
import { maxBy } from '../maxBy';
import type { Incident } from './incident';

/** Of equally frequent tags, the one that `recordings` name first. */
function findMostFrequentTagId(recordings: readonly Recording[], tags: readonly Tag[]): string | undefined {
  const countsByTagId = new Map<string, number>();
  for (const { tagIds } of recordings) {
    for (const tagId of tagIds) countsByTagId.set(tagId, (countsByTagId.get(tagId) ?? 0) + 1);
  }
  const knownTagIds = [...countsByTagId.keys()].filter((tagId) => tags.some(({ id }) => id === tagId));
  return maxBy(knownTagIds, (tagId) => countsByTagId.get(tagId)!);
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
  const findTag = (tagId: string | null | undefined): Tag | undefined => tags.find(({ id }) => id === tagId);
  return (
    findTag(incident.chosenTagId) ??
    findTag(incident.inheritedTagId) ??
    findTag(findMostFrequentTagId(recordings, tags)) ??
    null
  );
}
