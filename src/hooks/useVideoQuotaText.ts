import { useStore } from 'zustand';
import { useServices } from './useServices';

/** `3/5 videos`, or `null` in an edition without a limit. */
export function useVideoQuotaText(): string | null {
  const { videoCount, editionLimits } = useServices();
  const count = useStore(videoCount);
  return editionLimits.maxVideoCount === null ? null : `${count}/${editionLimits.maxVideoCount} videos`;
}
