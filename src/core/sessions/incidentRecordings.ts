import type { Recording } from '../library/recording';
import { maxBy } from '../maxBy';
import { SECOND_MS } from '../time/units';
import { INCIDENT_SEPARATION_MS, isMeasured, type Incident } from './incident';
import { getDistanceMs, type Period } from './period';
import type { Session } from './session';

/**
 * The period that the recording's file covers, pre-roll and look-back included. It is on the timeline of `session` if
 * the recording was made in it, and else in epoch time.
 */
export function getRecordingPeriod(recording: Recording, session?: Session): Period {
  const triggerMs =
    session?.id === recording.sessionId && recording.sessionOffsetMs !== null
      ? session.startMs + recording.sessionOffsetMs
      : Date.parse(recording.createdAt);
  const startMs = triggerMs - recording.preRollSec * SECOND_MS;
  return { startMs, endMs: Math.max(triggerMs, startMs + (recording.durationSec ?? 0) * SECOND_MS) };
}

/** The members of `incidents` (disjoint, in time order) within `toleranceMs` of `period`, by binary search. */
function findNearbyIncidents(incidents: readonly Incident[], period: Period, toleranceMs: number): Incident[] {
  let firstIndex = 0;
  for (let upperBound = incidents.length; firstIndex < upperBound;) {
    const middleIndex = Math.floor((firstIndex + upperBound) / 2);
    if (incidents[middleIndex]!.endMs + toleranceMs < period.startMs) firstIndex = middleIndex + 1;
    else upperBound = middleIndex;
  }
  let endIndex = firstIndex;
  while (endIndex < incidents.length && incidents[endIndex]!.startMs - toleranceMs <= period.endMs) endIndex++;
  return incidents.slice(firstIndex, endIndex);
}

/**
 * Returns a function that finds the incidents of `session` to which a recording belongs: each measured incident that it
 * covers, and the one that was added from it. Other added incidents get only the recordings of no measured incident.
 */
export function createIncidentFinder(session: Session): (recording: Recording) => Incident[] {
  const measuredIncidents = session.incidents.filter(isMeasured);
  const addedIncidents = session.incidents.filter((incident) => !isMeasured(incident));

  return (recording) => {
    const period = getRecordingPeriod(recording, session);
    let matches = findNearbyIncidents(measuredIncidents, period, 0);
    if (matches.length === 0 && recording.trigger === 'sound') {
      // A file without sound starts after its trigger, and format 1 offsets carry the wall clock's drift.
      matches = findNearbyIncidents(measuredIncidents, period, INCIDENT_SEPARATION_MS / 2).slice(0, 1);
    }
    if (addedIncidents.length === 0) return matches;
    const isUnassigned = matches.length === 0;
    return matches.concat(
      addedIncidents.filter(
        (incident) =>
          incident.sourceRecordingId === recording.id || (isUnassigned && getDistanceMs(incident, period) === 0),
      ),
    );
  };
}

export function findLoudestRecording(recordings: readonly Recording[]): Recording | undefined {
  return maxBy(recordings, ({ peakAboveBackgroundDb, peakLevel }) => peakAboveBackgroundDb ?? peakLevel ?? 0);
}

/** The first of `recordings` that covers `epochMs`, else the nearest. */
export function findRecordingAt(
  session: Session,
  recordings: readonly Recording[],
  epochMs: number,
): Recording | undefined {
  const zeroLengthPeriod = { startMs: epochMs, endMs: epochMs };
  return maxBy(recordings, (recording) => -getDistanceMs(getRecordingPeriod(recording, session), zeroLengthPeriod));
}
