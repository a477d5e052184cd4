import { useMemo } from 'react';
import { useStore } from 'zustand';
import type { Session } from '../core/sessions/session';
import { createSessionReport, type ReportSource, type SessionReport } from '../core/sessions/sessionReport';
import { getAllSessions } from '../core/sessions/sessionService';
import { useServices } from './useServices';

/** The running session and the ended ones, newest first. */
export function useAllSessions(): readonly Session[] {
  const state = useStore(useServices().sessions.store);
  return useMemo(() => getAllSessions(state), [state]);
}

export function useReportSource(): ReportSource {
  const sessions = useAllSessions();
  const { recordings, tags } = useStore(useServices().library.store);
  return useMemo(() => ({ sessions, recordings, tags }), [sessions, recordings, tags]);
}

/** `undefined` if the session does not exist. */
export function useSessionReport(sessionId: string): SessionReport | undefined {
  const source = useReportSource();
  return useMemo(() => {
    const session = source.sessions.find(({ id }) => id === sessionId);
    return session && createSessionReport(session, source);
  }, [source, sessionId]);
}
