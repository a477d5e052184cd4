import type { Recording } from '../library/recording';
import type { Tag } from '../library/tag';
import { maxBy } from '../maxBy';
import { getPeakLoudness, isMeasured, MAX_ADDED_INCIDENT_MS, type Incident } from './incident';
import { createIncidentFinder } from './incidentRecordings';
import { findIncidentType } from './incidentType';
import { getBoundingPeriod, getDistanceMs, getOverlapMs, subtractPeriods, sumDurationsMs, type Period } from './period';
import type { Session } from './session';

/** Everything that is stored. `sessions` and `recordings` are newest first. */
export interface ReportSource {
  sessions: readonly Session[];
  recordings: readonly Recording[];
  tags: readonly Tag[];
}

export interface IncidentReport extends Incident {
  type: Tag | null;
  /** Oldest first. A long recording can belong to several incidents. */
  recordings: Recording[];
  /** The incident's `noisePeriods` or, if the user added it, the parts of it that no other incident counts. */
  countedPeriods: readonly Period[];
  /** The summed length of `countedPeriods`. */
  noiseMs: number;
}

/** Every list is oldest first. Totals and charts read only `incidents`. */
export interface SessionReport {
  session: Session;
  incidents: IncidentReport[];
  excludedIncidents: IncidentReport[];
  /** Recordings of the session that belong to no incident, such as manual ones. */
  otherRecordings: Recording[];
}

/** Time that two incidents share counts for the measured one, else for the one that starts first. */
function hasPrecedence(other: Incident, addedIncident: Incident): boolean {
  if (other.isExcluded) return false;
  if (isMeasured(other)) return true;
  return other.startMs === addedIncident.startMs ? other.id < addedIncident.id : other.startMs < addedIncident.startMs;
}

function getCountedPeriods(incident: Incident, sessions: readonly Session[]): readonly Period[] {
  if (isMeasured(incident)) return incident.noisePeriods;
  const otherPeriods = sessions
    .filter((session) => getDistanceMs(session, incident) <= MAX_ADDED_INCIDENT_MS)
    .flatMap(({ incidents }) => incidents)
    .filter((other) => getOverlapMs(other, incident) > 0 && hasPrecedence(other, incident))
    .flatMap((other) => (isMeasured(other) ? other.noisePeriods : [other]));
  return subtractPeriods(incident, otherPeriods);
}

/** Maps the `sourceRecordingId` of each incident of `sessions` to its session's id. */
export function mapSourceRecordingIds(sessions: readonly Session[]): Map<string, string> {
  const sessionIdsBySourceId = new Map<string, string>();
  for (const { id, incidents } of sessions) {
    for (const { sourceRecordingId } of incidents) {
      if (sourceRecordingId !== null) sessionIdsBySourceId.set(sourceRecordingId, id);
    }
  }
  return sessionIdsBySourceId;
}

/** For each of `sessions`, oldest first: the recordings made in it, and those from which its incidents were added. */
function groupRecordingsBySession(
  sessions: readonly Session[],
  recordings: readonly Recording[],
): Map<string | null, Recording[]> {
  const recordingsBySessionId = new Map<string | null, Recording[]>(sessions.map(({ id }) => [id, []]));
  const sessionIdsBySourceId = mapSourceRecordingIds(sessions);
  const hasSourceRecordings = sessionIdsBySourceId.size > 0;
  for (let index = recordings.length - 1; index >= 0; index--) {
    const recording = recordings[index]!;
    const sourceSessionId = hasSourceRecordings ? sessionIdsBySourceId.get(recording.id) : undefined;
    recordingsBySessionId.get(sourceSessionId ?? recording.sessionId)?.push(recording);
  }
  return recordingsBySessionId;
}

function joinSession(session: Session, sessionRecordings: readonly Recording[], source: ReportSource): SessionReport {
  const findIncidents = createIncidentFinder(session);
  const recordingsByIncident = new Map(session.incidents.map((incident): [Incident, Recording[]] => [incident, []]));
  const otherRecordings: Recording[] = [];
  for (const recording of sessionRecordings) {
    const matches = findIncidents(recording);
    for (const incident of matches) recordingsByIncident.get(incident)!.push(recording);
    if (matches.length === 0) otherRecordings.push(recording);
  }

  const incidents = session.incidents.map((incident): IncidentReport => {
    const recordings = recordingsByIncident.get(incident)!;
    const countedPeriods = getCountedPeriods(incident, source.sessions);
    const type = findIncidentType(incident, recordings, source.tags);
    return { ...incident, type, recordings, countedPeriods, noiseMs: sumDurationsMs(countedPeriods) };
  });
  return {
    session,
    incidents: incidents.filter(({ isExcluded }) => !isExcluded),
    excludedIncidents: incidents.filter(({ isExcluded }) => isExcluded),
    otherRecordings,
  };
}

/** One report for each of `sessions`, in that order. A report does not depend on which other sessions are asked for. */
export function createSessionReports(sessions: readonly Session[], source: ReportSource): SessionReport[] {
  const recordingsBySessionId = groupRecordingsBySession(sessions, source.recordings);
  return sessions.map((session) => joinSession(session, recordingsBySessionId.get(session.id)!, source));
}

export function createSessionReport(session: Session, source: ReportSource): SessionReport {
  return createSessionReports([session], source)[0]!;
}

/** `incidents` and `excludedIncidents` together, oldest first. */
export function listAllIncidents({ incidents, excludedIncidents }: SessionReport): IncidentReport[] {
  return [...incidents, ...excludedIncidents].sort((a, b) => a.startMs - b.startMs);
}

/** The session's period, extended by any added incident that reaches beyond it. */
export function getReportPeriod({ session, incidents }: SessionReport): Period {
  return getBoundingPeriod([session, ...incidents]);
}

/** Considers measured incidents only. */
export function findLoudestIncident(incidents: readonly IncidentReport[]): IncidentReport | undefined {
  return maxBy(incidents.filter(isMeasured), ({ peak }) => getPeakLoudness(peak));
}

/** The incident whose counted noise is nearest to `epochMs`, if that is within `toleranceMs`. */
export function findIncidentAt(
  incidents: readonly IncidentReport[],
  epochMs: number,
  toleranceMs: number,
): IncidentReport | undefined {
  const zeroLengthPeriod = { startMs: epochMs, endMs: epochMs };
  const getNoiseDistanceMs = ({ countedPeriods }: IncidentReport): number =>
    Math.min(...countedPeriods.map((period) => getDistanceMs(period, zeroLengthPeriod)));
  const nearestIncident = maxBy(incidents, (incident) => -getNoiseDistanceMs(incident));
  return nearestIncident && getNoiseDistanceMs(nearestIncident) <= toleranceMs ? nearestIncident : undefined;
}

/** The members of `sessions` whose reports contain one of `recordings`. */
export function findRecordingSessions(recordings: readonly Recording[], sessions: readonly Session[]): Session[] {
  const sessionIds = new Set(recordings.map(({ sessionId }) => sessionId));
  const recordingIds = new Set<string | null>(recordings.map(({ id }) => id));
  return sessions.filter(
    ({ id, incidents }) =>
      sessionIds.has(id) || incidents.some((incident) => recordingIds.has(incident.sourceRecordingId)),
  );
}
