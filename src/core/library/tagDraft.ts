import type { Recording } from './recording';

/** Whether all of a selection has a tag, none of it, or some. */
type TagState = boolean | 'mixed';

/** For each tag id, `true` adds the tag and `false` removes it. A tag without an entry stays as it is. */
export type TagChanges = ReadonlyMap<string, boolean>;

export function getTagState(recordings: readonly Recording[], tagId: string): TagState {
  const taggedCount = recordings.filter(({ tagIds }) => tagIds.includes(tagId)).length;
  return taggedCount > 0 && taggedCount < recordings.length ? 'mixed' : taggedCount > 0;
}

/** Advances `tagId` to its next state: all, none, and then `mixed` again if that is its `storedState`. */
export function cycleTagState(changes: TagChanges, tagId: string, storedState: TagState): TagChanges {
  const nextChanges = new Map(changes);
  const change = changes.get(tagId);
  if (change === undefined) nextChanges.set(tagId, storedState !== true);
  else if (change && storedState === 'mixed') nextChanges.set(tagId, false);
  else nextChanges.delete(tagId);
  return nextChanges;
}
