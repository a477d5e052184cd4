import { useFeedback } from './useFeedback';
import type { Recording } from '../core/library/recording';
import type { Tag } from '../core/library/tag';
import { useServices } from './useServices';

/** Returns a function that adds a tag to `recordings` or removes it, and tells the user if that fails. */
export function useTagging(recordings: readonly Recording[]): (tag: Tag, isApplied: boolean) => void {
  const { tags } = useServices();
  const feedback = useFeedback();
  return (tag, isApplied) => {
    const recordingIds = recordings.map(({ id }) => id);
    feedback.reportFailure(
      tags.setTagApplied(recordingIds, tag.id, isApplied),
      'The tag could not be changed. Try again.',
    );
  };
}
