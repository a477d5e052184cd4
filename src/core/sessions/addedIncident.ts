import { clamp } from '../clamp';
import type { Recording } from '../library/recording';
import { SECOND_MS } from '../time/units';
import { createBlankIncident, MAX_ADDED_INCIDENT_MS, type Incident } from './incident';
import { getRecordingPeriod } from './incidentRecordings';
import { getDurationMs, getOverlapMs, type Period } from './period';
import type { RaisedBackground, Session } from './session';

export type AddedPeriodProblem = 'empty' | 'tooLong' | 'future' | 'beforeEpoch';

export function findAddedPeriodProblem(period: Period, nowMs: number): AddedPeriodProblem | null {
  if (!(getDurationMs(period) > 0)) return 'empty';
  if (getDurationMs(period) > MAX_ADDED_INCIDENT_MS) return 'tooLong';
  if (period.startMs < 0) return 'beforeEpoch';
  return period.endMs > nowMs ? 'future' : null;
}

/** `session` is the recording's own, if it has one. The id derives from the recording's, so two phones agree on it. */
export function createRecordingIncident(recording: Recording, session: Session | undefined): Incident {
  const { startMs, endMs } = getRecordingPeriod(recording, session);
  const durationMs = clamp(Math.round(endMs - startMs), SECOND_MS, MAX_ADDED_INCIDENT_MS);
  const { peakLevel, peakAboveBackgroundDb } = recording;
  return {
    ...createBlankIncident(`recording-${recording.id}`, 'recording', { startMs, endMs: startMs + durationMs }),
    sourceRecordingId: recording.id,
    peak: peakLevel === null ? null : { epochMs: startMs, level: peakLevel, aboveBackgroundDb: peakAboveBackgroundDb },
  };
}

export function createBackgroundIncident(sessionId: string, background: RaisedBackground): Incident {
  return {
    ...createBlankIncident(`${sessionId}-background-${background.startMs}`, 'raisedBackground', background),
    peak: { epochMs: background.startMs, level: 0, aboveBackgroundDb: background.riseDb },
  };
}

/** The incident that the user added from `background`. */
export function findBackgroundIncident(session: Session, background: RaisedBackground): Incident | undefined {
  return session.incidents.find(
    (incident) => incident.origin === 'raisedBackground' && getOverlapMs(incident, background) > 0,
  );
}
