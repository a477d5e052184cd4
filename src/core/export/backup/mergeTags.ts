import type { Recording } from '../../library/recording';
import { getTagNameKey, TAG_EDIT_FIELDS, type Tag } from '../../library/tag';
import type { Session } from '../../sessions/session';
import { mergeEdits } from '../../storage/edits';

/** Maps the id of each tag that a merge removed to the id of the tag that replaces it. */
type TagReplacements = ReadonlyMap<string, string>;

/**
 * Matches tags by id, so that a rename carries over, and then by name, because names are unique. Of two tags with one
 * name, the one from `primaryTags` stays.
 */
export function mergeTags(
  primaryTags: ReadonlyMap<string, Tag>,
  otherTags: ReadonlyMap<string, Tag>,
): { tags: Map<string, Tag>; replacements: TagReplacements } {
  const tags = new Map(primaryTags);
  for (const [id, otherTag] of otherTags) tags.set(id, mergeEdits(tags.get(id) ?? otherTag, otherTag, TAG_EDIT_FIELDS));

  const idsByNameKey = new Map<string, string>();
  const replacements = new Map<string, string>();
  for (const { id, name } of [...tags.values()]) {
    const keptId = idsByNameKey.get(getTagNameKey(name));
    if (keptId === undefined) {
      idsByNameKey.set(getTagNameKey(name), id);
    } else {
      replacements.set(id, keptId);
      tags.delete(id);
    }
  }
  return { tags, replacements };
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
