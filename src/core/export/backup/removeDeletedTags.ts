import { listTagIds, type Tag } from '../../library/tag';
import { sumBy } from '../../sumBy';
import type { Manifest } from './manifest';
import type { LibraryManifest } from './readLibraryManifest';

/** The number of recordings and incidents that have one of `tagIds`. */
function countReferences({ recordings, sessions }: Manifest, tagIds: readonly (string | null)[]): number {
  const isTagId = (id: string | null): boolean => tagIds.includes(id);
  const recordingCount = [...recordings.values()].filter(({ recording }) => recording.tagIds.some(isTagId)).length;
  const incidentCount = sumBy(
    [...sessions.values()],
    ({ session }) => session.incidents.filter((row) => isTagId(row.chosenTagId) || isTagId(row.inheritedTagId)).length,
  );
  return recordingCount + incidentCount;
}

/**
 * Returns `merged` without the tags that the user deleted from `library`. Such a tag stays if the export contributes a
 * recording or an incident that has it, so that those rows remain whole.
 */
export function removeDeletedTags(merged: Manifest, library: LibraryManifest): Manifest {
  function isDeleted(tag: Tag): boolean {
    const tagIds = listTagIds(tag);
    return (
      tagIds.some((id) => library.deletedTagIds.has(id)) &&
      !tagIds.some((id) => library.tags.has(id)) &&
      countReferences(merged, tagIds) <= countReferences(library, tagIds)
    );
  }

  return { ...merged, tags: new Map([...merged.tags].filter(([, tag]) => !isDeleted(tag))) };
}
