import { useStore } from 'zustand';
import { useServices } from './useServices';

/** `3/5 videos`, or `null` in an edition without a limit. */
export function useVideoQuotaText(): string | null {
  const { quota, editionLimits } = useServices();
  const count = useStore(quota, ({ video }) => video);
  return editionLimits.maxCounts === null ? null : `${count}/${editionLimits.maxCounts.video} videos`;
}
