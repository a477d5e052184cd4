import { z } from 'zod';

// The rows of storage format 1 and export format 1. This file is frozen, and imports no current schema. It names the
// fields that a migration reads; the others pass through, and the current schema validates the result.

/** Of a field that only later formats have, so that their rows do not pass as format 1. */
const absentSchema = z.never().optional();

export const settingsSchema = z.looseObject({
  values: z.looseObject({
    triggerMode: z.enum(['level', 'adaptive']).catch('level'),
    stopMinuteOfDay: z.number().nullable().catch(null),
    hasStopTime: absentSchema,
  }),
});

export const tagSchema = z.looseObject({ updatedAtMs: absentSchema });

export const recordingSchema = z.looseObject({
  kind: z.enum(['video', 'photo']),
  fileUri: z.string(),
  thumbUri: z.string().nullable(),
  audioUri: z.string().nullable(),
  createdAt: z.iso.datetime(),
  utcOffsetMinutes: z.number(),
  durationSec: z.number().nullable(),
  audioDurationSec: z.number().nullable(),
  sessionId: z.string().nullable(),
});
export type Recording = z.infer<typeof recordingSchema>;

const incidentSchema = z.object({ startMs: z.number(), endMs: z.number(), peakLevel: z.number() });
export type Incident = z.infer<typeof incidentSchema>;

export const sessionSchema = z.looseObject({
  id: z.string(),
  startMs: z.number(),
  utcOffsetMinutes: z.number(),
  /** The adaptive trigger has no `threshold`. */
  trigger: z.looseObject({ threshold: z.number().optional() }),
  gaps: z.array(z.looseObject({})),
  incidents: z.array(incidentSchema),
  loudestMoment: z.looseObject({}).nullable(),
  updatedAtMs: absentSchema,
});
export type Session = z.infer<typeof sessionSchema>;

export const pendingCaptureSchema = z.looseObject({ draft: recordingSchema, isCameraFileCollected: z.boolean() });

/** A history has two hexadecimal digits for each interval: its highest meter level. */
export const HISTORY_INTERVAL_MS = 1000;
export const ADAPTIVE_METER_THRESHOLD = 60;
