import { Mutex } from 'async-mutex';
import { createStore } from 'zustand/vanilla';
import type { Observable } from '../../ports/observable';
import type { TableDependencies } from '../storage/table';
import { MINUTE_MS } from '../time/units';
import { createHistoryDeletes, createHistoryPuts, createHistoryTextPuts, readHistory } from './levelHistory';
import { getDurationMs } from './period';
import { isEmptyManualSession, sessionTable, type Session } from './session';

interface SessionsState {
  isLoaded: boolean;
  /** Ended sessions, newest first. */
  sessions: readonly Session[];
  /** As of its last `saveSession`. */
  runningSession: Session | null;
  /** The rows with `isEmptyManualSession`, which only export and import read. */
  emptySessions: readonly Session[];
}

export interface SessionWithHistory {
  session: Session;
  history: readonly number[];
}

/** `historyText` has encoded levels. Without it, the stored history stays. */
interface SessionWrite {
  session: Session;
  historyText?: string;
}

export interface SessionService {
  store: Observable<SessionsState>;
  /** Loads the rows, without histories. A session that was still running gets the stop reason `processKilled`. */
  loadSessions(): Promise<{ damagedRowCount: number }>;
  loadHistory(sessionId: string): Promise<number[]>;
  /**
   * Writes an accumulator's row, with the user's edits since the last call, and the history from `firstChangedIndex`
   * on. The row is published even if the write fails, so that the user still learns why the session stopped.
   */
  saveSession(entry: SessionWithHistory, firstChangedIndex: number): Promise<void>;
  /** Like `saveSession`, but leaves `store` unchanged. */
  saveSessionUnpublished(entry: SessionWithHistory, firstChangedIndex: number): Promise<void>;
  /**
   * Adds or replaces sessions in one transaction, then publishes them. Calls run one at a time, so `createWrites` sees
   * the result of every earlier call. Rejects, and changes nothing, if it throws or the write fails.
   */
  commitSessions(createWrites: (state: SessionsState) => readonly SessionWrite[]): Promise<void>;
  /** `commitSessions` for writes that do not depend on the stored rows. */
  addSessions(writes: readonly SessionWrite[]): Promise<void>;
  /** Marks every stop as seen. Never rejects; after a failed write the notice returns at the next launch. */
  acknowledgeStops(): Promise<void>;
  /** Deletes the row and the history. The session's recordings stay. */
  deleteSession(sessionId: string): Promise<void>;
}

/** A shorter session that the user ended counts as a trial run, and gets no notice. */
const MIN_ANNOUNCED_DURATION_MS = 5 * MINUTE_MS;
/** From this duration on, a trial in which the level trigger never fired is announced, with the likely cause. */
const MIN_ANNOUNCED_MISS_DURATION_MS = 20_000;

/** True while Capture should say that the session has ended. */
export function hasUnacknowledgedStop(session: Session): boolean {
  if (session.isStopAcknowledged || session.stopReason === 'continued') return false;
  if (session.stopReason !== 'user') return true;
  // Storage format 1 (`isEstimated`) left every trial unacknowledged.
  const hasLevelTriggerMissed =
    session.trigger.mode === 'level' && session.incidents.length === 0 && !session.isEstimated;
  return getDurationMs(session) >= (hasLevelTriggerMissed ? MIN_ANNOUNCED_MISS_DURATION_MS : MIN_ANNOUNCED_DURATION_MS);
}

/** The running session and the ended ones, newest first. */
export function getAllSessions({ sessions, runningSession }: SessionsState): readonly Session[] {
  return runningSession ? [runningSession, ...sessions] : sessions;
}

/** The measurements of `measuredSession` with the note, incident edits and added incidents of `editedSession`. */
function copySessionEdits(measuredSession: Session, editedSession: Session): Session {
  const incidentsById = new Map(editedSession.incidents.map((incident) => [incident.id, incident]));
  for (const incident of measuredSession.incidents) {
    const { id, endMs, soundCount, noisePeriods, peak } = incident;
    incidentsById.set(id, { ...(incidentsById.get(id) ?? incident), endMs, soundCount, noisePeriods, peak });
  }
  const incidents = [...incidentsById.values()].sort((a, b) => a.startMs - b.startMs);
  const { deletedIncidentIds, note, updatedAtMs } = editedSession;
  return { ...measuredSession, incidents, deletedIncidentIds, note, updatedAtMs };
}

export function createSessionService(dependencies: TableDependencies): SessionService {
  const { keyValueStore, logError } = dependencies;
  const store = createStore<SessionsState>(() => ({
    isLoaded: false,
    sessions: [],
    runningSession: null,
    emptySessions: [],
  }));
  const mutex = new Mutex();

  function publishSessions(changedSessions: readonly Session[]): void {
    const state = store.getState();
    const rows = [...getAllSessions(state), ...state.emptySessions, ...changedSessions];
    const allSessions = [...new Map(rows.map((row) => [row.id, row])).values()].sort((a, b) => b.startMs - a.startMs);
    store.setState({
      sessions: allSessions.filter((session) => session.stopReason !== null && !isEmptyManualSession(session)),
      emptySessions: allSessions.filter(isEmptyManualSession),
      runningSession: allSessions.find(({ stopReason }) => stopReason === null) ?? null,
    });
  }

  function addUserEdits(session: Session): Session {
    const { runningSession } = store.getState();
    return runningSession?.id === session.id ? copySessionEdits(session, runningSession) : session;
  }

  function writeMeasurements({ session, history }: SessionWithHistory, firstChangedIndex: number): Promise<void> {
    const historyPuts = createHistoryPuts(session.id, history, firstChangedIndex);
    return keyValueStore.writeBatch([sessionTable.createPut(session), ...historyPuts]);
  }

  function writeSessions(writes: readonly SessionWrite[]): Promise<void> {
    return keyValueStore.writeBatch(
      writes.flatMap(({ session, historyText = '' }) => [
        sessionTable.createPut(session),
        ...createHistoryTextPuts(session.id, historyText),
      ]),
    );
  }

  function commitSessions(createWrites: (state: SessionsState) => readonly SessionWrite[]): Promise<void> {
    return mutex.runExclusive(async () => {
      const writes = createWrites(store.getState());
      if (writes.length === 0) return;
      await writeSessions(writes);
      publishSessions(writes.map(({ session }) => session));
    });
  }

  return {
    store,
    commitSessions,
    addSessions: (writes) => commitSessions(() => writes),
    async loadSessions() {
      const { rows, damagedRowCount } = await sessionTable.loadRows(dependencies);
      const endedRows = rows.filter(({ id }) => id !== store.getState().runningSession?.id);
      publishSessions(endedRows.map((session) => ({ ...session, stopReason: session.stopReason ?? 'processKilled' })));
      store.setState({ isLoaded: true });
      return { damagedRowCount };
    },
    loadHistory: (sessionId) => readHistory(keyValueStore, sessionId),
    saveSession: ({ session, history }, firstChangedIndex) =>
      mutex.runExclusive(() => {
        const row = addUserEdits(session);
        publishSessions([row]);
        return writeMeasurements({ session: row, history }, firstChangedIndex);
      }),
    saveSessionUnpublished: ({ session, history }, firstChangedIndex) =>
      mutex.runExclusive(() => writeMeasurements({ session: addUserEdits(session), history }, firstChangedIndex)),
    acknowledgeStops: () =>
      mutex.runExclusive(async () => {
        const unacknowledgedSessions = store.getState().sessions.filter(hasUnacknowledgedStop);
        if (unacknowledgedSessions.length === 0) return;
        const sessions = unacknowledgedSessions.map((session) => ({ ...session, isStopAcknowledged: true }));
        publishSessions(sessions);
        await writeSessions(sessions.map((session) => ({ session }))).catch((error: unknown) =>
          logError('Acknowledging session stops', error),
        );
      }),
    deleteSession: (sessionId) =>
      mutex.runExclusive(async () => {
        const historyDeletes = await createHistoryDeletes(keyValueStore, sessionId);
        await keyValueStore.writeBatch([...sessionTable.createDeletes(sessionId), ...historyDeletes]);
        store.setState(({ sessions, runningSession }) => ({
          sessions: sessions.filter(({ id }) => id !== sessionId),
          runningSession: runningSession?.id === sessionId ? null : runningSession,
        }));
      }),
  };
}
