import { z } from 'zod';
import { createEditTimesSchema } from '../storage/edits';
import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time/units';
import { epochMsSchema, periodListSchema, periodSchema, type Period } from './period';

/** Sounds at most this far apart belong to one noise period. */
export const NOISE_SEPARATION_MS = 10 * SECOND_MS;
/** Sounds less than this far apart belong to one incident. */
export const INCIDENT_SEPARATION_MS = 5 * MINUTE_MS;
export const MAX_ADDED_INCIDENT_MS = DAY_MS;
export const MAX_INCIDENT_TEXT_LENGTH = 200;
export const INCIDENT_EDIT_FIELDS = ['isExcluded', 'chosenTagId', 'room', 'effect'] as const;

export const peakSchema = z.object({
  epochMs: epochMsSchema,
  level: z.number(),
  /** `null` in an estimated session. */
  aboveBackgroundDb: z.number().nullable(),
});
export type Peak = z.infer<typeof peakSchema>;

export const incidentSchema = periodSchema.extend({
  /** Unique among all sessions. */
  id: z.string().min(1),
  /** `trigger` was measured. The user added the others: by hand, from a manual recording or from a raised background. */
  origin: z.enum(['trigger', 'manual', 'recording', 'raisedBackground']),
  /** The recording from which the user added the incident. `null` unless `origin` is `recording`. */
  sourceRecordingId: z.string().nullable(),
  /** `null` in an estimated session, and in an incident that the user added. */
  soundCount: z.int().min(0).nullable(),
  /** Disjoint, in time order. Empty in an incident that the user added. */
  noisePeriods: periodListSchema,
  peak: peakSchema.nullable(),
  isExcluded: z.boolean(),
  /** The type that the user chose. */
  chosenTagId: z.string().nullable(),
  /** The type that the incident's recordings gave it, stored when deleting some of them would have changed it. */
  inheritedTagId: z.string().nullable(),
  room: z.string().max(MAX_INCIDENT_TEXT_LENGTH),
  effect: z.string().max(MAX_INCIDENT_TEXT_LENGTH),
  updatedAtMs: createEditTimesSchema(INCIDENT_EDIT_FIELDS),
});
export type Incident = z.infer<typeof incidentSchema>;

/** An incident with no measurement and no edit. */
export function createBlankIncident(id: string, origin: Incident['origin'], { startMs, endMs }: Period): Incident {
  return {
    id,
    origin,
    sourceRecordingId: null,
    startMs,
    endMs,
    soundCount: null,
    noisePeriods: [],
    peak: null,
    isExcluded: false,
    chosenTagId: null,
    inheritedTagId: null,
    room: '',
    effect: '',
    updatedAtMs: {},
  };
}

/** False for an incident that the user added. */
export function isMeasured(incident: Incident): boolean {
  return incident.origin === 'trigger';
}

/** The sort key of `peak`: its `aboveBackgroundDb`, else its `level`, else 0. */
export function getPeakLoudness(peak: Peak | null): number {
  return peak?.aboveBackgroundDb ?? peak?.level ?? 0;
}
