import type { Incident } from '../../src/core/sessions/incident';
import type { Gap, Restriction, Session } from '../../src/core/sessions/session';
import type { Coordinates } from '../../src/ports/location';
import type { Subject } from './clipTemplates';

/** Local `HH:MM`. In a session it means the first such time from the session's start on. */
export type ClockTime = `${string}:${string}`;

export interface PlannedPeriod {
  startTime: ClockTime;
  minuteCount: number;
}

export interface IncidentPlan extends PlannedPeriod {
  subject: Subject;
  /** The recordings are evenly spaced over the incident. */
  recordingCount: number;
  /** Of the first recording. */
  note?: string;
  edits?: Partial<Pick<Incident, 'isExcluded' | 'room' | 'effect'>>;
}

export interface SessionPlan {
  /** 0 is the date on which the latest night began. */
  daysAgo: number;
  startTime: ClockTime;
  endTime: ClockTime;
  coordinates: Coordinates | null;
  /** In time order. */
  incidents: readonly IncidentPlan[];
  /** Overlaps no incident. */
  gap?: PlannedPeriod & Pick<Gap, 'reason'>;
  restriction?: PlannedPeriod & Pick<Restriction, 'reason'>;
  steadySound?: PlannedPeriod & { riseDb: number };
  /** Made seven hours before the session. */
  hasManualRecording?: boolean;
  overrides?: Partial<Pick<Session, 'trigger' | 'stopReason' | 'note' | 'isEstimated'>>;
}
