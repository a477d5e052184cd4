import type { Recording } from '../../library/recording';
import { getSessionNightIndex, type Session } from '../../sessions/session';
import {
  createSessionReports,
  findRecordingSessions,
  mapSourceRecordingIds,
  type IncidentReport,
  type ReportSource,
  type SessionReport,
} from '../../sessions/sessionReport';
import type { DayRange } from '../../time/zonedTime';

export type DiaryScope =
  | { type: 'session'; sessionId: string }
  | { type: 'selection'; recordingIds: readonly string[] }
  /** `range` holds night indexes. */
  | { type: 'dayRange'; range: DayRange };

/** Tag ids, with `null` for no type. An empty list does not limit the diary. */
export type TypeIds = readonly (string | null)[];

/** Both lists are oldest first. */
export interface DiaryContent {
  reports: SessionReport[];
  /** Recordings that are in no session's report. */
  sessionlessRecordings: Recording[];
}

type RecordingPredicate = (recording: Recording) => boolean;

function filterIncidentRecordings(incident: IncidentReport, includesRecording: RecordingPredicate): IncidentReport {
  const { recordings } = incident;
  return recordings.every(includesRecording)
    ? incident
    : { ...incident, recordings: recordings.filter(includesRecording) };
}

/**
 * Adds the incidents that fail `includesIncident` to `excludedIncidents`, so that their night does not count as quiet.
 * A recording that covers an excluded incident is removed from every other incident too, since it contains that
 * incident's sound.
 */
function filterContent(
  content: DiaryContent,
  includesIncident: (incident: IncidentReport) => boolean,
  includesOtherRecording: RecordingPredicate,
  includesIncidentRecording: RecordingPredicate = () => true,
): DiaryContent {
  const reports = content.reports.map((report) => {
    const excludedIncidents = report.excludedIncidents.concat(
      report.incidents.filter((other) => !includesIncident(other)),
    );
    const excludedRecordings = new Set(excludedIncidents.flatMap(({ recordings }) => recordings));
    const includesRecording: RecordingPredicate = (recording) =>
      !excludedRecordings.has(recording) && includesIncidentRecording(recording);
    return {
      session: report.session,
      incidents: report.incidents
        .filter(includesIncident)
        .map((incident) => filterIncidentRecordings(incident, includesRecording)),
      excludedIncidents,
      otherRecordings: report.otherRecordings.filter(includesOtherRecording),
    };
  });
  return { reports, sessionlessRecordings: content.sessionlessRecordings.filter(includesOtherRecording) };
}

/** `sessions` and `recordings` are newest first. Members of `recordings` that belong to any session are ignored. */
function createContent(
  sessions: readonly Session[],
  recordings: readonly Recording[],
  source: ReportSource,
): DiaryContent {
  const sessionIds = new Set<string | null>(source.sessions.map(({ id }) => id));
  const unassignedRecordings = recordings.filter(({ sessionId }) => !sessionIds.has(sessionId));
  const sessionIdsBySourceId = mapSourceRecordingIds(source.sessions);
  return {
    reports: createSessionReports([...sessions].reverse(), source),
    sessionlessRecordings: unassignedRecordings.filter(({ id }) => !sessionIdsBySourceId.has(id)).reverse(),
  };
}

function selectRecordings(recordingIds: readonly string[], source: ReportSource): DiaryContent {
  const selectedIds = new Set(recordingIds);
  const isSelected: RecordingPredicate = ({ id }) => selectedIds.has(id);
  const recordings = source.recordings.filter(isSelected);
  const content = createContent(findRecordingSessions(recordings, source.sessions), recordings, source);
  return filterContent(content, (incident) => incident.recordings.some(isSelected), isSelected, isSelected);
}

function selectNights({ firstDayIndex, lastDayIndex }: DayRange, source: ReportSource): DiaryContent {
  const isInRange = (nightIndex: number): boolean => nightIndex >= firstDayIndex && nightIndex <= lastDayIndex;
  const sessions = source.sessions.filter((session) => isInRange(getSessionNightIndex(session)));
  const recordings = source.recordings.filter(({ nightIndex }) => isInRange(nightIndex));
  return createContent(sessions, recordings, source);
}

export function selectScope(scope: DiaryScope, source: ReportSource): DiaryContent {
  switch (scope.type) {
    case 'session':
      return createContent(
        source.sessions.filter(({ id }) => id === scope.sessionId),
        [],
        source,
      );
    case 'selection':
      return selectRecordings(scope.recordingIds, source);
    case 'dayRange':
      return selectNights(scope.range, source);
  }
}

/** Also removes the recordings of excluded incidents. A recording outside any incident has each of its tags as a type. */
export function selectTypes(content: DiaryContent, typeIds: TypeIds): DiaryContent {
  const isTypeSelected = (typeId: string | null): boolean => typeIds.length === 0 || typeIds.includes(typeId);
  return filterContent(
    content,
    ({ type }) => isTypeSelected(type?.id ?? null),
    ({ tagIds }) => (tagIds.length > 0 ? tagIds.some(isTypeSelected) : isTypeSelected(null)),
  );
}

/** The last night with a session or a recording, or `null` if `source` is empty. */
export function findLatestNightIndex({ sessions: [session], recordings: [recording] }: ReportSource): number | null {
  const nightIndexes = [
    ...(session ? [getSessionNightIndex(session)] : []),
    ...(recording ? [recording.nightIndex] : []),
  ];
  return nightIndexes.length > 0 ? Math.max(...nightIndexes) : null;
}
