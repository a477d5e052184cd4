import { getRecordingTime, type Recording } from '../../library/recording';
import { getSessionTime, type Session } from '../../sessions/session';
import { getLocalDayIndex, isInDayRange, type DayRange } from '../../time/zonedTime';

export type DiaryScope =
  | { type: 'session'; sessionId: string }
  | { type: 'selection'; recordingIds: readonly string[] }
  | { type: 'dayRange'; range: DayRange };

/** Both lists are newest first. */
export interface DiarySource {
  sessions: readonly Session[];
  recordings: readonly Recording[];
}

export function getSessionDayRange(session: Session): DayRange {
  return {
    firstDayIndex: getLocalDayIndex(getSessionTime(session, session.startMs)),
    lastDayIndex: getLocalDayIndex(getSessionTime(session, session.endMs)),
  };
}

function selectRecordings(recordingIds: readonly string[], source: DiarySource): DiarySource {
  const selectedIds = new Set(recordingIds);
  const recordings = source.recordings.filter(({ id }) => selectedIds.has(id));
  const sessionIds = new Set(recordings.map(({ sessionId }) => sessionId));
  return { recordings, sessions: source.sessions.filter(({ id }) => sessionIds.has(id)) };
}

/** A session that touches `range` is taken whole, so that its figures equal those of its report. */
function selectDayRange(range: DayRange, source: DiarySource): DiarySource {
  const sessions = source.sessions.filter((session) => {
    const { firstDayIndex, lastDayIndex } = getSessionDayRange(session);
    return firstDayIndex <= range.lastDayIndex && lastDayIndex >= range.firstDayIndex;
  });
  const sessionIds = new Set<string | null>(sessions.map(({ id }) => id));
  const recordings = source.recordings.filter(
    (recording) => sessionIds.has(recording.sessionId) || isInDayRange(getRecordingTime(recording), range),
  );
  return { sessions, recordings };
}

export function selectScope(scope: DiaryScope, source: DiarySource): DiarySource {
  switch (scope.type) {
    case 'session':
      return {
        sessions: source.sessions.filter(({ id }) => id === scope.sessionId),
        recordings: source.recordings.filter(({ sessionId }) => sessionId === scope.sessionId),
      };
    case 'selection':
      return selectRecordings(scope.recordingIds, source);
    case 'dayRange':
      return selectDayRange(scope.range, source);
  }
}

/** The last day with a session or a recording, or `null` if `source` is empty. */
export function findLatestDayIndex({ sessions: [session], recordings: [recording] }: DiarySource): number | null {
  const dayIndexes = [
    ...(session ? [getSessionDayRange(session).lastDayIndex] : []),
    ...(recording ? [getLocalDayIndex(getRecordingTime(recording))] : []),
  ];
  return dayIndexes.length > 0 ? Math.max(...dayIndexes) : null;
}
