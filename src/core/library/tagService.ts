import type { Adapters } from '../../ports/adapters';
import { applyEdit } from '../storage/edits';
import type { LibraryIndex } from './libraryIndex';
import type { Recording } from './recording';
import { findTagNameProblem, listTagIds, normalizeTagName, selectTags, type Tag, type TagColor } from './tag';
import type { TagChanges } from './tagDraft';

/** Each method is one transaction. `addTag` and `updateTag` reject a name that has a `TagNameProblem`. */
export interface TagService {
  addTag(name: string, color: TagColor): Promise<Tag>;
  updateTag(tag: Tag, name: string, color: TagColor): Promise<Tag>;
  /** Also removes the tag from every recording. */
  deleteTag(tagId: string): Promise<void>;
  applyTagChanges(recordingIds: readonly string[], changes: TagChanges): Promise<void>;
  setTagApplied(recordingIds: readonly string[], tagId: string, isApplied: boolean): Promise<void>;
}

/** Returns the new rows of only those recordings that change. */
function createTaggedRows(recordings: readonly Recording[], changes: TagChanges, nowMs: number): Recording[] {
  const entries = [...changes];
  const addedTagIds = entries.filter(([, isApplied]) => isApplied).map(([tagId]) => tagId);
  return recordings
    .filter((recording) => entries.some(([tagId, isApplied]) => recording.tagIds.includes(tagId) !== isApplied))
    .map((recording) => {
      const tagIds = [...recording.tagIds.filter((tagId) => !changes.has(tagId)), ...addedTagIds];
      return applyEdit(recording, { tagIds }, nowMs);
    });
}

export function createTagService({
  library,
  clock,
  createId,
}: Pick<Adapters, 'clock' | 'createId'> & { library: LibraryIndex }): TagService {
  async function saveTag(tag: Tag): Promise<Tag> {
    await library.commitChange(({ tags }) => {
      const otherTags = tags.filter(({ id }) => id !== tag.id);
      const problem = findTagNameProblem(tag.name, otherTags);
      if (problem) throw new RangeError(`name is invalid (${problem}), received ${JSON.stringify(tag.name)}`);
      return { savedTags: [tag] };
    });
    return tag;
  }

  function applyTagChanges(recordingIds: readonly string[], changes: TagChanges): Promise<void> {
    return library.commitChange(() => ({
      updatedRecordings: createTaggedRows(library.getRecordings(recordingIds), changes, clock.getEpochMs()),
    }));
  }

  return {
    addTag: (name, color) =>
      saveTag({
        id: createId(),
        aliasIds: [],
        name: normalizeTagName(name),
        color,
        createdAt: new Date(clock.getEpochMs()).toISOString(),
        updatedAtMs: {},
      }),
    updateTag: (tag, name, color) =>
      saveTag(applyEdit(tag, { name: normalizeTagName(name), color }, clock.getEpochMs())),
    deleteTag: (tagId) =>
      library.commitChange(({ recordings, tags }) => ({
        removedTagIds: [tagId],
        addedTagTombstoneIds: selectTags(tags, [tagId]).flatMap(listTagIds),
        updatedRecordings: createTaggedRows(recordings, new Map([[tagId, false]]), clock.getEpochMs()),
      })),
    applyTagChanges,
    setTagApplied: (recordingIds, tagId, isApplied) => applyTagChanges(recordingIds, new Map([[tagId, isApplied]])),
  };
}
