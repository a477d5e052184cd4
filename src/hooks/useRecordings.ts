import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Recording } from '../core/library/recording';
import { useServices } from './useServices';

/** The current rows of `recordingIds`, in that order, without those that have been deleted. */
export function useRecordings(recordingIds: readonly string[]): Recording[] {
  const { library } = useServices();
  return useStore(
    library.store,
    useShallow(() => library.getRecordings(recordingIds)),
  );
}
