import type { Adapters } from '../../ports/adapters';
import type { LibraryIndex } from '../library/libraryIndex';
import { MAX_NOTE_LENGTH, type Recording } from '../library/recording';
import { maxBy } from '../maxBy';
import { applyEdit } from '../storage/edits';
import { MAX_ID_LENGTH } from '../storage/paths';
import { getDeviceTime } from '../time/zonedTime';
import { createBackgroundIncident, createRecordingIncident, findAddedPeriodProblem } from './addedIncident';
import {
  createBlankIncident,
  isMeasured,
  MAX_INCIDENT_TEXT_LENGTH,
  type Incident,
  type INCIDENT_EDIT_FIELDS,
} from './incident';
import { findIncidentType } from './incidentType';
import { getOverlapMs, type Period } from './period';
import { createManualSession, isEmptyManualSession, type RaisedBackground, type Session } from './session';
import { createSessionReports, findRecordingSessions, listAllIncidents } from './sessionReport';
import { getAllSessions, type SessionService } from './sessionService';

export interface IncidentKey {
  sessionId: string;
  incidentId: string;
}

export type IncidentChanges = Partial<Pick<Incident, (typeof INCIDENT_EDIT_FIELDS)[number]>>;

/**
 * The user's edits of sessions, the running one included. Each method is one transaction, stamps what it changes, and
 * ignores a session or incident that no longer exists. Texts are trimmed.
 */
export interface IncidentService {
  editIncidents(keys: readonly IncidentKey[], changes: IncidentChanges): Promise<void>;
  setSessionNote(sessionId: string, note: string): Promise<void>;
  /**
   * Adds the incident to the session that it overlaps most, or to a new manual session. Rejects a `period` that has an
   * `AddedPeriodProblem`.
   */
  addManualIncident(period: Period): Promise<IncidentKey>;
  /** Like `addManualIncident`, in the recording's own session if it has one. A second call adds nothing. */
  addRecordingIncident(recording: Recording): Promise<IncidentKey>;
  /** A second call adds nothing. */
  addBackgroundIncident(session: Session, background: RaisedBackground): Promise<IncidentKey>;
  /** A manual session that becomes empty leaves `sessions`. A measured incident stays: it can only be excluded. */
  deleteAddedIncident(key: IncidentKey): Promise<void>;
  /**
   * Call it before deleting `recordings`. Stores each incident type that the deletion would change, and resolves with
   * the counted incidents that lose their last recording. Never rejects, so that a full disk cannot block a deletion.
   */
  prepareDeletion(recordings: readonly Recording[]): Promise<IncidentKey[]>;
}

type Dependencies = Pick<Adapters, 'clock' | 'createId' | 'logError'> & {
  sessions: SessionService;
  library: LibraryIndex;
};

function normalizeText(name: string, text: string, maxLength: number): string {
  if (text.length > maxLength) {
    throw new RangeError(`${name} must have at most ${maxLength} characters, received ${text.length}`);
  }
  return text.trim();
}

export function createIncidentService({ clock, createId, logError, sessions, library }: Dependencies): IncidentService {
  function findSession(sessionId: string | null): Session | undefined {
    return getAllSessions(sessions.store.getState()).find(({ id }) => id === sessionId);
  }

  function replaceSessions(sessionIds: ReadonlySet<string>, createRow: (session: Session) => Session): Promise<void> {
    return sessions.commitSessions((state) =>
      getAllSessions(state)
        .filter(({ id }) => sessionIds.has(id))
        .map((session) => ({ session: createRow(session) })),
    );
  }

  function replaceIncidents<Key extends IncidentKey>(
    keys: readonly Key[],
    createIncident: (incident: Incident, key: Key) => Incident,
  ): Promise<void> {
    const keysByIncidentId = new Map(keys.map((key) => [key.incidentId, key]));
    return replaceSessions(new Set(keys.map(({ sessionId }) => sessionId)), (session) => ({
      ...session,
      incidents: session.incidents.map((incident) => {
        const key = keysByIncidentId.get(incident.id);
        return key ? createIncident(incident, key) : incident;
      }),
    }));
  }

  /** `id`, with a number if the user deleted an incident that had it. */
  function findUndeletedId(id: string): string {
    const state = sessions.store.getState();
    const deletedIds = [...getAllSessions(state), ...state.emptySessions].flatMap((row) => row.deletedIncidentIds);
    let candidateId = id;
    for (let serialNumber = 2; deletedIds.includes(candidateId); serialNumber++) candidateId = `${id}-${serialNumber}`;
    return candidateId;
  }

  async function addIncident(
    draft: Incident,
    sessionId: string | null,
    utcOffsetMinutes: number,
  ): Promise<IncidentKey> {
    const incident = { ...draft, id: findUndeletedId(draft.id) };
    const hasIncident = (session: Session): boolean => session.incidents.some(({ id }) => id === incident.id);
    await sessions.commitSessions((state) => {
      const allSessions = getAllSessions(state);
      if (allSessions.some(hasIncident)) return [];
      const overlappingSessions = allSessions.filter((session) => getOverlapMs(session, incident) > 0);
      const session =
        findSession(sessionId) ??
        maxBy(overlappingSessions, (candidate) => getOverlapMs(candidate, incident)) ??
        // Two phones that add the same recording agree on the session's id too.
        createManualSession(incident.id.slice(-MAX_ID_LENGTH), incident, utcOffsetMinutes);
      const incidents = [...session.incidents, incident].sort((a, b) => a.startMs - b.startMs);
      return [{ session: { ...session, incidents } }];
    });
    return { sessionId: getAllSessions(sessions.store.getState()).find(hasIncident)!.id, incidentId: incident.id };
  }

  return {
    async editIncidents(keys, changes) {
      const normalizedChanges = { ...changes };
      for (const field of ['room', 'effect'] as const) {
        const text = changes[field];
        if (text !== undefined) normalizedChanges[field] = normalizeText(field, text, MAX_INCIDENT_TEXT_LENGTH);
      }
      await replaceIncidents(keys, (incident) => applyEdit(incident, normalizedChanges, clock.getEpochMs()));
    },
    async setSessionNote(sessionId, text) {
      const note = normalizeText('note', text, MAX_NOTE_LENGTH);
      await replaceSessions(new Set([sessionId]), (session) => applyEdit(session, { note }, clock.getEpochMs()));
    },
    async addManualIncident(period) {
      const problem = findAddedPeriodProblem(period, clock.getEpochMs());
      if (problem) throw new RangeError(`period is invalid (${problem}), received ${JSON.stringify(period)}`);
      const { utcOffsetMinutes } = getDeviceTime(period.startMs);
      return addIncident(createBlankIncident(createId(), 'manual', period), null, utcOffsetMinutes);
    },
    addRecordingIncident(recording) {
      const incident = createRecordingIncident(recording, findSession(recording.sessionId));
      return addIncident(incident, recording.sessionId, recording.utcOffsetMinutes);
    },
    addBackgroundIncident: ({ id, utcOffsetMinutes }, background) =>
      addIncident(createBackgroundIncident(id, background), id, utcOffsetMinutes),
    deleteAddedIncident: ({ sessionId, incidentId }) =>
      replaceSessions(new Set([sessionId]), (session) => {
        const incidents = session.incidents.filter((incident) => incident.id !== incidentId || isMeasured(incident));
        if (incidents.length === session.incidents.length) return session;
        const row = { ...session, incidents, deletedIncidentIds: [...session.deletedIncidentIds, incidentId].sort() };
        return isEmptyManualSession(row) ? applyEdit(row, { note: '' }, clock.getEpochMs()) : row;
      }),
    async prepareDeletion(recordings) {
      const source = { ...library.store.getState(), sessions: getAllSessions(sessions.store.getState()) };
      const deletedIds = new Set(recordings.map(({ id }) => id));
      const changedTypes: (IncidentKey & { tagId: string })[] = [];
      const emptiedKeys: IncidentKey[] = [];
      for (const report of createSessionReports(findRecordingSessions(recordings, source.sessions), source)) {
        for (const incident of listAllIncidents(report)) {
          const remainingRecordings = incident.recordings.filter(({ id }) => !deletedIds.has(id));
          if (remainingRecordings.length === incident.recordings.length) continue;
          const key = { sessionId: report.session.id, incidentId: incident.id };
          if (incident.type && incident.type !== findIncidentType(incident, remainingRecordings, source.tags)) {
            changedTypes.push({ ...key, tagId: incident.type.id });
          }
          if (remainingRecordings.length === 0 && !incident.isExcluded) emptiedKeys.push(key);
        }
      }
      await replaceIncidents(changedTypes, (incident, { tagId }) => ({ ...incident, inheritedTagId: tagId })).catch(
        (error: unknown) => logError(`Storing the types of ${changedTypes.length} incidents`, error),
      );
      return emptiedKeys;
    },
  };
}
