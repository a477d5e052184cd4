import { z } from 'zod';
import { sensitivitySchema, type TriggerConfig } from '../audio/trigger';

export interface IntegerRange {
  min: number;
  max: number;
}

export const THRESHOLD_RANGE: IntegerRange = { min: 0, max: 100 };
export const LENGTH_SEC_RANGE: IntegerRange = { min: 5, max: 600 };
export const QUIET_SEC_RANGE: IntegerRange = { min: 3, max: 60 };
export const COOLDOWN_SEC_RANGE: IntegerRange = { min: 0, max: 60 };
export const START_DELAY_MINUTES_RANGE: IntegerRange = { min: 0, max: 60 };
const MINUTE_OF_DAY_RANGE: IntegerRange = { min: 0, max: 24 * 60 - 1 };
export const COUNTDOWN_SEC_OPTIONS = [0, 3, 5, 10] as const;
export const PRE_ROLL_SEC_OPTIONS = [1, 2, 5, 10] as const;

function createIntegerSchema(range: IntegerRange): z.ZodNumber {
  return z.int().min(range.min).max(range.max);
}

/** A missing or invalid field takes its default, so it never resets the others. */
export const settingsSchema = z.object({
  triggerMode: z.enum(['level', 'adaptive']).catch('adaptive'),
  threshold: createIntegerSchema(THRESHOLD_RANGE).catch(60),
  sensitivity: sensitivitySchema.catch('medium'),
  countdownSec: z.literal(COUNTDOWN_SEC_OPTIONS).catch(0),
  countdownBeep: z.boolean().catch(true),
  autoRearm: z.boolean().catch(true),
  rearmCooldownSec: createIntegerSchema(COOLDOWN_SEC_RANGE).catch(3),
  lengthMode: z.enum(['fixed', 'untilQuiet', 'continuous']).catch('fixed'),
  lengthSec: createIntegerSchema(LENGTH_SEC_RANGE).catch(30),
  quietSec: createIntegerSchema(QUIET_SEC_RANGE).catch(10),
  preRollSec: z.literal(PRE_ROLL_SEC_OPTIONS).catch(2),
  preRollVideo: z.boolean().catch(false),
  videoQuality: z.enum(['720p', '1080p']).catch('720p'),
  camera: z.enum(['front', 'rear']).catch('rear'),
  mode: z.enum(['video', 'photo', 'audio']).catch('video'),
  flashSignal: z.boolean().catch(false),
  lightWhileRecording: z.boolean().catch(false),
  saveLocation: z.boolean().catch(true),
  dimScreen: z.boolean().catch(true),
  startDelayMinutes: createIntegerSchema(START_DELAY_MINUTES_RANGE).catch(0),
  hasStopTime: z.boolean().catch(false),
  /** Local time as minutes since midnight. */
  stopMinuteOfDay: createIntegerSchema(MINUTE_OF_DAY_RANGE).catch(7 * 60),
  /** The purpose that was applied last, or `null` before the first. It only labels Capture's chip. */
  purposeId: z.enum(['neighbours', 'sleep', 'pet', 'wildlife', 'impact']).nullable().catch(null),
  appearance: z.enum(['system', 'light', 'dark']).catch('system'),
  introSeen: z.boolean().catch(false),
  sortBy: z.enum(['date', 'length', 'tag', 'loudness']).catch('date'),
  sortDir: z.enum(['asc', 'desc']).catch('desc'),
});

export type Settings = z.infer<typeof settingsSchema>;
export type TriggerSettings = Pick<Settings, 'triggerMode' | 'threshold' | 'sensitivity'>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export function getTriggerConfig({ triggerMode, threshold, sensitivity }: TriggerSettings): TriggerConfig {
  return triggerMode === 'level' ? { mode: 'level', threshold } : { mode: 'adaptive', sensitivity };
}

/** The longest time from a capture's start to its end. `Infinity` for continuous recording. */
export function getMaxLengthSec({ lengthMode, lengthSec }: Pick<Settings, 'lengthMode' | 'lengthSec'>): number {
  return { fixed: lengthSec, untilQuiet: LENGTH_SEC_RANGE.max, continuous: Infinity }[lengthMode];
}
