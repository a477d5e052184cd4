import type { Adapters } from '../../ports/adapters';
import { applyEdit } from '../storage/edits';
import type { LibraryIndex } from './libraryIndex';
import type { Recording } from './recording';
import { findTagNameProblem, normalizeTagName, type Tag, type TagColor } from './tag';

/** Each method is one transaction. `addTag` and `updateTag` reject a name that has a `TagNameProblem`. */
export interface TagService {
  addTag(name: string, color: TagColor): Promise<Tag>;
  updateTag(tag: Tag, name: string, color: TagColor): Promise<Tag>;
  /** Also removes the tag from every recording. */
  deleteTag(tagId: string): Promise<void>;
  setTagApplied(recordingIds: readonly string[], tagId: string, isApplied: boolean): Promise<void>;
}

/** Returns the new rows of only those recordings that change. */
function applyTag(recordings: readonly Recording[], tagId: string, isApplied: boolean, nowMs: number): Recording[] {
  return recordings
    .filter((recording) => recording.tagIds.includes(tagId) !== isApplied)
    .map((recording) => {
      const tagIds = isApplied ? [...recording.tagIds, tagId] : recording.tagIds.filter((id) => id !== tagId);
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

  return {
    addTag: (name, color) =>
      saveTag({
        id: createId(),
        name: normalizeTagName(name),
        color,
        createdAt: new Date(clock.getEpochMs()).toISOString(),
        updatedAtMs: {},
      }),
    updateTag: (tag, name, color) =>
      saveTag(applyEdit(tag, { name: normalizeTagName(name), color }, clock.getEpochMs())),
    deleteTag: (tagId) =>
      library.commitChange(({ recordings }) => ({
        removedTagIds: [tagId],
        updatedRecordings: applyTag(recordings, tagId, false, clock.getEpochMs()),
      })),
    setTagApplied: (recordingIds, tagId, isApplied) =>
      library.commitChange(() => {
        const recordings = recordingIds.flatMap((id) => library.getRecording(id) ?? []);
        return { updatedRecordings: applyTag(recordings, tagId, isApplied, clock.getEpochMs()) };
      }),
  };
}
