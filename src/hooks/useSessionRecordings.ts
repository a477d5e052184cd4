import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import type { Recording } from '../core/library/recording';
import { useServices } from './useServices';

/** The recordings of a session, newest first. */
export function useSessionRecordings(sessionId: string): Recording[] {
  return useStore(
    useServices().library.store,
    useShallow((state) => state.recordings.filter((recording) => recording.sessionId === sessionId)),
  );
}
