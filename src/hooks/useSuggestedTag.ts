import { useStore } from 'zustand';
import type { Tag } from '../core/library/tag';
import { useServices } from './useServices';

export function useSuggestedTag(recordingId: string): Tag | undefined {
  const { library, similarity } = useServices();
  const tagId = useStore(similarity.suggestions, (suggestions) => suggestions.get(recordingId));
  return useStore(library.store, ({ tags }) => tags.find(({ id }) => id === tagId));
}
