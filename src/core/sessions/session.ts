import { z } from 'zod';
import { triggerConfigSchema, type TriggerConfig } from '../audio/trigger';
import { MAX_NOTE_LENGTH } from '../library/recording';
import { createEditTimesSchema } from '../storage/edits';
import { idSchema } from '../storage/paths';
import { defineTable } from '../storage/table';
import { OFFSET_CHANGE_STEP_MS } from '../time/deviceTimeZone';
import { getNightIndex } from '../time/night';
import { getDeviceTime, utcOffsetMinutesSchema, type ZonedTime } from '../time/zonedTime';
import { incidentSchema, peakSchema } from './incident';
import { epochMsSchema, periodSchema, subtractPeriods, sumDurationsMs, type Period } from './period';

export const SESSION_EDIT_FIELDS = ['note'] as const;

/**
 * `completed` ends a session after its one capture when automatic re-arming is off. `continued` ends a long session at
 * noon, when listening goes on in a new one.
 */
const PLANNED_STOP_REASONS = ['user', 'stopTime', 'completed', 'continued'] as const;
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

/**
 * A period without input.
 * - `interruption`: the system gave the microphone to an alarm, a call or another app.
 * - `playback`: the user played a recording.
 * - `userPause`: the user pressed Pause in Android's notification.
 * - `noBuffers`: the recorder delivered nothing.
 * - `noSignal`: the input was constant.
 * - `unknown`: storage format 1 stored no reason.
 */
const gapSchema = periodSchema.extend({
  reason: z.enum(['interruption', 'playback', 'userPause', 'noBuffers', 'noSignal', 'unknown']),
});
export type Gap = z.infer<typeof gapSchema>;

/** A period that was measured, but recorded without the camera (`cameraFailed`) or not at all. */
const restrictionSchema = periodSchema.extend({ reason: z.enum(['cameraFailed', 'storage', 'liteLimit']) });
export type Restriction = z.infer<typeof restrictionSchema>;

/** A period in which a steady sound held the background `riseDb` above the session's baseline. */
const raisedBackgroundSchema = periodSchema.extend({ riseDb: z.number() });
export type RaisedBackground = z.infer<typeof raisedBackgroundSchema>;

/**
 * One armed period. Every time is on the session's timeline: `startMs`, an epoch time, plus the monotonic time since
 * then. A change of the wall clock therefore affects no field.
 */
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
  gaps: z.array(gapSchema),
  restrictions: z.array(restrictionSchema),
  raisedBackgrounds: z.array(raisedBackgroundSchema),
  /** Ordered by `startMs`. */
  incidents: z.array(incidentSchema),
  /** Added incidents that the user deleted, in sort order. A merge with an older export does not bring them back. */
  deletedIncidentIds: z.array(z.string()),
  /** True if the noise periods were estimated from the level history, which is all that storage format 1 kept. */
  isEstimated: z.boolean(),
  /** True if the trigger was never armed: the session only holds an incident that the user added outside any other. */
  isManual: z.boolean(),
  /** By `level` under the level trigger and by `aboveBackgroundDb` under the adaptive one, whether or not it fired. */
  loudestMoment: peakSchema.nullable(),
  peakMeterLevel: z.number(),
  /** Captures that produced no recording. */
  failedCaptureCount: z.number(),
  note: z.string().max(MAX_NOTE_LENGTH),
  updatedAtMs: createEditTimesSchema(SESSION_EDIT_FIELDS),
});

export type Session = z.infer<typeof sessionSchema>;

export const sessionTable = defineTable('session', sessionSchema);

/** A running session of length 0. */
export function createBlankSession(id: string, trigger: TriggerConfig, startTime: ZonedTime): Session {
  return {
    id,
    startMs: startTime.epochMs,
    endMs: startTime.epochMs,
    stopReason: null,
    isStopAcknowledged: false,
    utcOffsetMinutes: startTime.utcOffsetMinutes,
    utcOffsetChanges: [],
    trigger,
    gaps: [],
    restrictions: [],
    raisedBackgrounds: [],
    incidents: [],
    deletedIncidentIds: [],
    isEstimated: false,
    isManual: false,
    loudestMoment: null,
    peakMeterLevel: 0,
    failedCaptureCount: 0,
    note: '',
    updatedAtMs: {},
  };
}

/** The daylight-saving change of the phone's zone within `period`, if that zone has `utcOffsetMinutes` at its start. */
function listDeviceOffsetChanges({ startMs, endMs }: Period, utcOffsetMinutes: number): ZonedTime[] {
  if (getDeviceTime(startMs).utcOffsetMinutes !== utcOffsetMinutes) return [];
  const firstMs = Math.ceil(startMs / OFFSET_CHANGE_STEP_MS) * OFFSET_CHANGE_STEP_MS;
  for (let epochMs = firstMs; epochMs <= endMs; epochMs += OFFSET_CHANGE_STEP_MS) {
    const time = getDeviceTime(epochMs);
    if (time.utcOffsetMinutes !== utcOffsetMinutes) return [time];
  }
  return [];
}

/** An ended session with `isManual`, whose `trigger` means nothing. */
export function createManualSession(id: string, { startMs, endMs }: Period, utcOffsetMinutes: number): Session {
  const session = createBlankSession(
    id,
    { mode: 'adaptive', sensitivity: 'medium' },
    { epochMs: startMs, utcOffsetMinutes },
  );
  const utcOffsetChanges = listDeviceOffsetChanges({ startMs, endMs }, utcOffsetMinutes);
  return { ...session, endMs, utcOffsetChanges, stopReason: 'user', isStopAcknowledged: true, isManual: true };
}

/** Such a row remains only for its `deletedIncidentIds`. */
export function isEmptyManualSession({ isManual, incidents }: Session): boolean {
  return isManual && incidents.length === 0;
}

export function isUnplannedStop(reason: StopReason | null): reason is UnplannedStopReason {
  return UNPLANNED_STOP_REASONS.some((unplannedReason) => unplannedReason === reason);
}

/** Pairs `epochMs` with the UTC offset that held at that point of the session. */
export function getSessionTime(session: Session, epochMs: number): ZonedTime {
  const change = session.utcOffsetChanges.filter((offsetChange) => offsetChange.epochMs <= epochMs).pop();
  return { epochMs, utcOffsetMinutes: (change ?? session).utcOffsetMinutes };
}

export function getSessionNightIndex({ startMs, utcOffsetMinutes }: Session): number {
  return getNightIndex({ epochMs: startMs, utcOffsetMinutes });
}

export function getGapDurationMs(session: Session): number {
  return sumDurationsMs(session.gaps);
}

/** The periods in which the trigger received sound. Only these can be called quiet. */
export function getListenedPeriods(session: Session): Period[] {
  return session.isManual ? [] : subtractPeriods(session, session.gaps);
}

export function getListenedMs(session: Session): number {
  return sumDurationsMs(getListenedPeriods(session));
}
