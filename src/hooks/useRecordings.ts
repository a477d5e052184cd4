import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Recording } from '../core/library/recording';
import { useServices } from './useServices';

/** The current rows of `recordingIds`, in that order, without those that have been deleted. */
export function useRecordings(recordingIds: readonly string[]): Recording[] {
  const recordings = useStore(useServices().library.store, (state) => state.recordings);
  return useMemo(() => {
    const recordingsById = new Map(recordings.map((recording) => [recording.id, recording]));
    return recordingIds.map((id) => recordingsById.get(id)).filter((recording) => recording !== undefined);
  }, [recordings, recordingIds]);
}
