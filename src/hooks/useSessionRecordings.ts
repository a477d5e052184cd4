import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Recording } from '../core/library/recording';
import { useServices } from './useServices';

/** The recordings of a session, newest first. */
export function useSessionRecordings(sessionId: string): Recording[] {
  const recordings = useStore(useServices().library.store, (state) => state.recordings);
  return useMemo(() => recordings.filter((recording) => recording.sessionId === sessionId), [recordings, sessionId]);
}
