import type { Recording } from '../../library/recording';
import { getTagNameKey, normalizeTagName, type Tag } from '../../library/tag';

export interface TagMerge {
  addedTags: Tag[];
  /** Replaces the incoming tag ids of `recording` with the merged ones, and drops ids that name no incoming tag. */
  remapTags: (recording: Recording) => Recording;
}

/** Matches tags by name. A new tag keeps its id unless a tag with another name has it. */
export function mergeTags(
  existingTags: readonly Tag[],
  incomingTags: readonly Tag[],
  createId: () => string,
): TagMerge {
  const existingIds = new Set(existingTags.map(({ id }) => id));
  const idsByNameKey = new Map(existingTags.map(({ id, name }) => [getTagNameKey(name), id]));
  const mergedIdsByIncomingId = new Map<string, string>();
  const addedTags: Tag[] = [];

  for (const tag of incomingTags) {
    const nameKey = getTagNameKey(tag.name);
    let id = idsByNameKey.get(nameKey);
    if (id === undefined) {
      id = existingIds.has(tag.id) ? createId() : tag.id;
      idsByNameKey.set(nameKey, id);
      addedTags.push({ ...tag, id, name: normalizeTagName(tag.name) });
    }
    mergedIdsByIncomingId.set(tag.id, id);
  }

  return {
    addedTags,
    remapTags: (recording) => ({
      ...recording,
      tagIds: [...new Set(recording.tagIds.flatMap((id) => mergedIdsByIncomingId.get(id) ?? []))],
    }),
  };
}
