import { resampleLevels } from '../../audio/levelEncoding';
import { getMeterThreshold } from '../../audio/trigger';
import type { Recording } from '../../library/recording';
import { SECOND_MS } from '../../time/units';
import { HISTORY_INTERVAL_MS } from '../../sessions/levelHistory';
import { INCIDENT_SEPARATION_MS, type Incident } from '../../sessions/incident';
import { getDurationMs, type Period } from '../../sessions/period';
import type { Session } from '../../sessions/session';

export interface IncidentReport extends Incident {
  /** Oldest first. Empty if the sound fell in a cooldown, or its recordings were deleted. */
  recordings: Recording[];
}

export interface SessionReport {
  incidents: IncidentReport[];
  /** Recordings of the session that belong to no incident, such as manual ones. Oldest first. */
  otherRecordings: Recording[];
}

export interface ChartBar extends Period {
  meterLevel: number;
  isTriggered: boolean;
  hasGap: boolean;
}

export function doPeriodsOverlap(a: Period, b: Period): boolean {
  return a.startMs <= b.endMs && b.startMs <= a.endMs;
}

/** From the trigger to the end of the file. */
export function getRecordingPeriod(recording: Recording): Period {
  const startMs = Date.parse(recording.createdAt);
  const durationSec = recording.durationSec ?? 0;
  return { startMs, endMs: startMs + Math.max(0, durationSec - recording.preRollSec) * SECOND_MS };
}

/** The members of `periods` (disjoint, in time order) that overlap `period`, by binary search. */
function findOverlappingPeriods<T extends Period>(periods: readonly T[], period: Period): T[] {
  let firstIndex = 0;
  for (let upperBound = periods.length; firstIndex < upperBound;) {
    const middleIndex = Math.floor((firstIndex + upperBound) / 2);
    if (periods[middleIndex]!.endMs < period.startMs) firstIndex = middleIndex + 1;
    else upperBound = middleIndex;
  }
  let endIndex = firstIndex;
  while (endIndex < periods.length && periods[endIndex]!.startMs <= period.endMs) endIndex++;
  return periods.slice(firstIndex, endIndex);
}

/** Groups `recordings` (newest first) by `sessionId`, oldest first within each session. */
export function groupRecordingsBySession(recordings: readonly Recording[]): Map<string, Recording[]> {
  const recordingsBySessionId = new Map<string, Recording[]>();
  for (const recording of [...recordings].reverse()) {
    if (recording.sessionId === null) continue;
    const sessionRecordings = recordingsBySessionId.get(recording.sessionId);
    if (sessionRecordings) sessionRecordings.push(recording);
    else recordingsBySessionId.set(recording.sessionId, [recording]);
  }
  return recordingsBySessionId;
}

/** Assigns `sessionRecordings` (oldest first) to incidents. A long recording belongs to each incident that it covers. */
export function createSessionReport(session: Session, sessionRecordings: readonly Recording[]): SessionReport {
  const incidents = session.incidents.map((incident): IncidentReport => ({ ...incident, recordings: [] }));
  const otherRecordings: Recording[] = [];
  for (const recording of sessionRecordings) {
    const period = getRecordingPeriod(recording);
    let matches = findOverlappingPeriods(incidents, period);
    if (matches.length === 0 && recording.trigger === 'sound') {
      // Recordings follow the wall clock and sessions the monotonic clock, and the two drift apart.
      const toleranceMs = INCIDENT_SEPARATION_MS / 2;
      matches = findOverlappingPeriods(incidents, {
        startMs: period.startMs - toleranceMs,
        endMs: period.startMs + toleranceMs,
      });
    }
    for (const incident of matches) incident.recordings.push(recording);
    if (matches.length === 0) otherRecordings.push(recording);
  }
  return { incidents, otherRecordings };
}

/** Divides the session into at most `maxBarCount` bars, each a whole number of history intervals. */
export function createChartBars(session: Session, history: readonly number[], maxBarCount: number): ChartBar[] {
  const intervalCount = Math.max(history.length, Math.ceil(getDurationMs(session) / HISTORY_INTERVAL_MS));
  const barCount = Math.min(maxBarCount, intervalCount);
  const threshold = getMeterThreshold(session.trigger);

  return Array.from({ length: barCount }, (_, barIndex) => {
    const startIndex = Math.floor((barIndex * intervalCount) / barCount);
    const endIndex = Math.floor(((barIndex + 1) * intervalCount) / barCount);
    const [meterLevel = 0] = resampleLevels(history.slice(startIndex, endIndex), 1);
    const period = {
      startMs: session.startMs + startIndex * HISTORY_INTERVAL_MS,
      endMs: session.startMs + endIndex * HISTORY_INTERVAL_MS,
    };
    return {
      ...period,
      meterLevel,
      isTriggered: meterLevel >= threshold && findOverlappingPeriods(session.incidents, period).length > 0,
      hasGap: findOverlappingPeriods(session.gaps, period).length > 0,
    };
  });
}
