import type { Recording } from '../../library/recording';
import { getTagNameKey, listTagIds, TAG_EDIT_FIELDS, type Tag } from '../../library/tag';
import type { Session } from '../../sessions/session';
import { mergeEdits } from '../../storage/edits';

/** Maps each member of a tag's `aliasIds` to its `id`. */
type TagReplacements = ReadonlyMap<string, string>;

/**
 * Merges the members of `tags` that share an id, so that a rename carries over, and then those that share a name,
 * because names are unique. In a tie, the lower index takes precedence. An id of `destinationTags` stays, so that no
 * row there has to change.
 */
export function mergeTags(
  tags: readonly Tag[],
  destinationTags: ReadonlyMap<string, Tag>,
): { tags: Map<string, Tag>; replacements: TagReplacements } {
  function mergePair(primary: Tag, other: Tag): Tag {
    const { id, createdAt } = destinationTags.get(primary.id) ?? destinationTags.get(other.id) ?? primary;
    const aliasIds = [...new Set([primary, other].flatMap(listTagIds))].filter((aliasId) => aliasId !== id).sort();
    return { ...mergeEdits(primary, other, TAG_EDIT_FIELDS), id, aliasIds, createdAt };
  }

  function mergeByKey(unmergedTags: readonly Tag[], listKeys: (tag: Tag) => string[]): Tag[] {
    const tagsByKey = new Map<string, Tag>();
    for (const tag of unmergedTags) {
      const matches = new Set(listKeys(tag).flatMap((key) => tagsByKey.get(key) ?? []));
      const mergedTag = [...matches, tag].reduce(mergePair);
      for (const key of listKeys(mergedTag)) tagsByKey.set(key, mergedTag);
    }
    return [...new Set(tagsByKey.values())];
  }

  const mergedTags = mergeByKey(mergeByKey(tags, listTagIds), ({ name }) => [getTagNameKey(name)]);
  return {
    tags: new Map(mergedTags.map((tag) => [tag.id, tag])),
    replacements: new Map(mergedTags.flatMap(({ id, aliasIds }) => aliasIds.map((aliasId) => [aliasId, id]))),
  };
}

export function replaceRecordingTags(recording: Recording, replacements: TagReplacements): Recording {
  if (replacements.size === 0) return recording;
  const replaceIds = (ids: readonly string[]): string[] => [...new Set(ids.map((id) => replacements.get(id) ?? id))];
  return { ...recording, tagIds: replaceIds(recording.tagIds), refusedTagIds: replaceIds(recording.refusedTagIds) };
}

export function replaceSessionTags(session: Session, replacements: TagReplacements): Session {
  if (replacements.size === 0) return session;
  const replaceId = (id: string | null): string | null => (id === null ? null : (replacements.get(id) ?? id));
  const incidents = session.incidents.map((incident) => ({
    ...incident,
    chosenTagId: replaceId(incident.chosenTagId),
    inheritedTagId: replaceId(incident.inheritedTagId),
  }));
  return { ...session, incidents };
}
