import { useStore } from 'zustand';
import type { QuotaCounts } from '../core/edition';
import { useServices } from './useServices';

const PLURAL_NOUNS: Record<keyof QuotaCounts, string> = { video: 'videos', audio: 'sounds' };

/** `3/5 videos` or `3/5 sounds`. `null` in an edition without a limit. */
export function useQuotaText(kind: keyof QuotaCounts): string | null {
  const { quota, editionLimits } = useServices();
  const count = useStore(quota, (counts) => counts[kind]);
  return editionLimits.maxCounts && `${count}/${editionLimits.maxCounts[kind]} ${PLURAL_NOUNS[kind]}`;
}
