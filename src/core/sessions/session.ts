import { z } from 'zod';
import { triggerConfigSchema } from '../audio/trigger';
import { idSchema } from '../storage/paths';
import { defineTable } from '../storage/table';
import { sumBy } from '../sumBy';
import { MINUTE_MS } from '../time/units';
import { utcOffsetMinutesSchema, type ZonedTime } from '../time/zonedTime';

/** Sounds less than this far apart belong to one incident. */
export const INCIDENT_SEPARATION_MS = 5 * MINUTE_MS;

/** `completed` ends a session after its one capture when automatic re-arming is off. */
const PLANNED_STOP_REASONS = ['user', 'stopTime', 'completed'] as const;
const UNPLANNED_STOP_REASONS = [
  'call',
  'background',
  'storage',
  'battery',
  'liteLimit',
  'saveFailed',
  'microphoneFailed',
  'cameraFailed',
  'appError',
  'processKilled',
] as const;

const stopReasonSchema = z.enum([...PLANNED_STOP_REASONS, ...UNPLANNED_STOP_REASONS]);
export type StopReason = z.infer<typeof stopReasonSchema>;
export type UnplannedStopReason = (typeof UNPLANNED_STOP_REASONS)[number];

const epochMsSchema = z.number().min(0).max(Date.UTC(9999, 0));
const periodSchema = z.object({ startMs: epochMsSchema, endMs: epochMsSchema });
export type Period = z.infer<typeof periodSchema>;

const incidentSchema = periodSchema.extend({ peakLevel: z.number() });
export type Incident = z.infer<typeof incidentSchema>;

/** One armed period. Times are epoch milliseconds. */
export const sessionSchema = z.object({
  id: idSchema,
  /** When listening began, after any countdown or start delay. */
  startMs: epochMsSchema,
  /** While the session runs, the time of its last write. */
  endMs: epochMsSchema,
  /** `null` while the session runs. */
  stopReason: stopReasonSchema.nullable(),
  /** True once the notice of the session's end was dismissed, or superseded by arming or an export. */
  isStopAcknowledged: z.boolean(),
  utcOffsetMinutes: utcOffsetMinutesSchema,
  /** Daylight-saving changes during the session, in time order. */
  utcOffsetChanges: z.array(z.object({ epochMs: epochMsSchema, utcOffsetMinutes: utcOffsetMinutesSchema })),
  trigger: triggerConfigSchema,
  /** Periods in which the microphone delivered no signal. */
  gaps: z.array(periodSchema),
  incidents: z.array(incidentSchema),
  aboveTriggerMs: z.number(),
  loudestMoment: z.object({ epochMs: epochMsSchema, level: z.number() }).nullable(),
  peakMeterLevel: z.number(),
  /** Captures that produced no recording. */
  failedCaptureCount: z.number(),
});

export type Session = z.infer<typeof sessionSchema>;

export const sessionTable = defineTable('session', sessionSchema);

export function isUnplannedStop(reason: StopReason | null): reason is UnplannedStopReason {
  return UNPLANNED_STOP_REASONS.some((unplannedReason) => unplannedReason === reason);
}

/** Pairs `epochMs` with the UTC offset that held at that point of the session. */
export function getSessionTime(session: Session, epochMs: number): ZonedTime {
  const change = session.utcOffsetChanges.filter((offsetChange) => offsetChange.epochMs <= epochMs).pop();
  return { epochMs, utcOffsetMinutes: (change ?? session).utcOffsetMinutes };
}

export function getDurationMs(period: Period): number {
  return period.endMs - period.startMs;
}

export function getGapDurationMs(session: Session): number {
  return sumBy(session.gaps, getDurationMs);
}

export function getListenedMs(session: Session): number {
  return getDurationMs(session) - getGapDurationMs(session);
}
