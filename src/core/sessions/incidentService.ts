import type { Adapters } from '../../ports/adapters';
import type { LibraryIndex } from '../library/libraryIndex';
import { MAX_NOTE_LENGTH, type Recording } from '../library/recording';
import { maxBy } from '../maxBy';
import { applyEdit } from '../storage/edits';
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
import { createManualSession, type RaisedBackground, type Session } from './session';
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
  /** Also deletes a manual session that becomes empty. A measured incident stays: it can only be excluded. */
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

  async function addIncident(
    incident: Incident,
    sessionId: string | null,
    utcOffsetMinutes: number,
  ): Promise<IncidentKey> {
    const hasIncident = (session: Session): boolean => session.incidents.some(({ id }) => id === incident.id);
    await sessions.commitSessions((state) => {
      const allSessions = getAllSessions(state);
      if (allSessions.some(hasIncident)) return [];
      const overlappingSessions = allSessions.filter((session) => getOverlapMs(session, incident) > 0);
      const session =
        findSession(sessionId) ??
        maxBy(overlappingSessions, (candidate) => getOverlapMs(candidate, incident)) ??
        createManualSession(createId(), incident, utcOffsetMinutes);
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
    async deleteAddedIncident({ sessionId, incidentId }) {
      const isKept = (incident: Incident): boolean => incident.id !== incidentId || isMeasured(incident);
      const session = findSession(sessionId);
      if (session?.isManual && !session.incidents.some(isKept)) return sessions.deleteSession(sessionId);
      await replaceSessions(new Set([sessionId]), (row) => ({ ...row, incidents: row.incidents.filter(isKept) }));
    },
    async prepareDeletion(recordings) {
      const source = { ...library.store.getState(), sessions: getAllSessions(sessions.store.getState()) };
      const deletedIds = new Set(recordings.map(({ id }) => id));
      const changedTypes: (IncidentKey & { tagId: string })[] = [];
      const emptiedKeys: IncidentKey[] = [];
      for (const report of createSessionReports(findRecordingSessions(recordings, source.sessions), source)) {
        for (const incident of listAllIncidents(report)) {
          const keptRecordings = incident.recordings.filter(({ id }) => !deletedIds.has(id));
          if (keptRecordings.length === incident.recordings.length) continue;
          const key = { sessionId: report.session.id, incidentId: incident.id };
          if (incident.type && incident.type !== findIncidentType(incident, keptRecordings, source.tags)) {
            changedTypes.push({ ...key, tagId: incident.type.id });
          }
          if (keptRecordings.length === 0 && !incident.isExcluded) emptiedKeys.push(key);
        }
      }
      await replaceIncidents(changedTypes, (incident, { tagId }) => ({ ...incident, inheritedTagId: tagId })).catch(
        (error: unknown) => logError(`Storing the types of ${changedTypes.length} incidents`, error),
      );
      return emptiedKeys;
    },
  };
}
