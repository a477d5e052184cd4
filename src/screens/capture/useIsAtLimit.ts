import { useStore } from 'zustand';
import { getRemainingCount } from '../../core/edition';
import type { RecordingKind } from '../../core/library/recording';
import { useServices } from '../../hooks/useServices';

/** True while the edition allows no further recording of `kind`. */
export function useIsAtLimit(kind: RecordingKind): boolean {
  const { quota, editionLimits } = useServices();
  return useStore(quota, (counts) => getRemainingCount(editionLimits, counts, kind) === 0);
}
