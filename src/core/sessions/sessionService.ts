import { createStore } from 'zustand/vanilla';
import type { Observable } from '../../ports/observable';
import type { TableDependencies } from '../storage/table';
import { MINUTE_MS } from '../time/units';
import { createHistoryDeletes, createHistoryPuts, readHistory } from './levelHistory';
import { getDurationMs } from './period';
import { isUnplannedStop, sessionTable, type Session } from './session';

export interface SessionsState {
  isLoaded: boolean;
  /** Ended sessions, newest first. */
  sessions: readonly Session[];
}

export interface SessionWithHistory {
  session: Session;
  history: readonly number[];
}

export interface SessionService {
  store: Observable<SessionsState>;
  /** Loads the rows, without histories. A session that was still running gets the stop reason `processKilled`. */
  loadSessions(): Promise<{ damagedRowCount: number }>;
  loadHistory(sessionId: string): Promise<number[]>;
  /**
   * Writes the row and the history from `firstChangedIndex` on. An ended session is published even if the write fails,
   * so that the user still learns why it stopped.
   */
  saveSession(entry: SessionWithHistory, firstChangedIndex: number): Promise<void>;
  /** Adds ended sessions in one transaction. */
  addSessions(entries: readonly SessionWithHistory[]): Promise<void>;
  /** Marks every stop as seen. Never rejects; after a failed write the notice returns at the next launch. */
  acknowledgeStops(): Promise<void>;
  /** Deletes the row and the history. The session's recordings stay. */
  deleteSession(sessionId: string): Promise<void>;
}

/** A shorter session that ended as planned was a trial, whose report needs no notice. */
const MIN_ANNOUNCED_DURATION_MS = 5 * MINUTE_MS;

/** True while Capture should say that the session has ended. */
export function hasUnacknowledgedStop(session: Session): boolean {
  if (session.isStopAcknowledged) return false;
  return isUnplannedStop(session.stopReason) || getDurationMs(session) >= MIN_ANNOUNCED_DURATION_MS;
}

export function createSessionService(dependencies: TableDependencies): SessionService {
  const { keyValueStore, logError } = dependencies;
  const store = createStore<SessionsState>(() => ({ isLoaded: false, sessions: [] }));

  function publishSessions(changedSessions: readonly Session[]): void {
    const sessionsById = new Map([...store.getState().sessions, ...changedSessions].map((row) => [row.id, row]));
    store.setState({ sessions: [...sessionsById.values()].sort((a, b) => b.startMs - a.startMs) });
  }

  function writeSessions(entries: readonly SessionWithHistory[], firstChangedIndex: number): Promise<void> {
    return keyValueStore.writeBatch(
      entries.flatMap(({ session, history }) => [
        sessionTable.createPut(session),
        ...createHistoryPuts(session.id, history, firstChangedIndex),
      ]),
    );
  }

  return {
    store,
    async loadSessions() {
      const { rows, damagedRowCount } = await sessionTable.loadRows(dependencies);
      publishSessions(rows.map((session) => ({ ...session, stopReason: session.stopReason ?? 'processKilled' })));
      store.setState({ isLoaded: true });
      return { damagedRowCount };
    },
    loadHistory: (sessionId) => readHistory(keyValueStore, sessionId),
    async saveSession(entry, firstChangedIndex) {
      if (entry.session.stopReason !== null) publishSessions([entry.session]);
      await writeSessions([entry], firstChangedIndex);
    },
    async addSessions(entries) {
      await writeSessions(entries, 0);
      publishSessions(entries.map(({ session }) => session));
    },
    async acknowledgeStops() {
      const unacknowledgedSessions = store.getState().sessions.filter(hasUnacknowledgedStop);
      if (unacknowledgedSessions.length === 0) return;
      const sessions = unacknowledgedSessions.map((session) => ({ ...session, isStopAcknowledged: true }));
      publishSessions(sessions);
      await keyValueStore
        .writeBatch(sessions.map(sessionTable.createPut))
        .catch((error: unknown) => logError('Acknowledging session stops', error));
    },
    async deleteSession(sessionId) {
      const historyDeletes = await createHistoryDeletes(keyValueStore, sessionId);
      await keyValueStore.writeBatch([sessionTable.createDelete(sessionId), ...historyDeletes]);
      store.setState(({ sessions }) => ({ sessions: sessions.filter(({ id }) => id !== sessionId) }));
    },
  };
}
