import { BUFFER_DURATION_MS } from '../../ports/microphone';
import { sumBy } from '../sumBy';
import { SECOND_MS } from '../time/units';
import { suggestThreshold } from './suggestThreshold';
import type { TriggerReading } from './trigger';

export const CALIBRATION_WINDOW_SEC = 5;
export const CALIBRATION_READING_COUNT = (CALIBRATION_WINDOW_SEC * SECOND_MS) / BUFFER_DURATION_MS;
/** Firings less than one second apart count as one sound. */
const SOUND_SEPARATION_READING_COUNT = 10;
/** A background that spreads wider than this crosses the suggested level by itself. */
const MAX_STEADY_INTERQUARTILE_RANGE = 6;

export interface CalibrationReading extends TriggerReading {
  /** True on the first firing of a sound. */
  wouldRecord: boolean;
}

export interface Calibration {
  /** The last `CALIBRATION_WINDOW_SEC`, oldest first. */
  readings: readonly CalibrationReading[];
  peakLevel: number;
  peakMeterLevel: number;
  wouldRecordCount: number;
}

/** Why a fixed level suits the room badly. */
export type BackgroundProblem = 'belowScale' | 'unsteady';

export const EMPTY_CALIBRATION: Calibration = { readings: [], peakLevel: 0, peakMeterLevel: 0, wouldRecordCount: 0 };

export function addCalibrationReading(calibration: Calibration, reading: TriggerReading): Calibration {
  const recentReadings = calibration.readings.slice(-SOUND_SEPARATION_READING_COUNT);
  const wouldRecord = reading.isTriggered && !recentReadings.some(({ isTriggered }) => isTriggered);
  return {
    readings: [...calibration.readings, { ...reading, wouldRecord }].slice(-CALIBRATION_READING_COUNT),
    peakLevel: Math.max(calibration.peakLevel, reading.level),
    peakMeterLevel: Math.max(calibration.peakMeterLevel, reading.meterLevel),
    wouldRecordCount: calibration.wouldRecordCount + (wouldRecord ? 1 : 0),
  };
}

/** The rolling average, or `null` before the first reading. */
export function getBackgroundLevel({ readings }: Calibration): number | null {
  return readings.length === 0 ? null : sumBy(readings, ({ level }) => level) / readings.length;
}

/** `null` before the first reading. */
export function getSuggestedThreshold({ readings }: Calibration): number | null {
  return readings.length === 0 ? null : suggestThreshold(readings.map(({ level }) => level));
}

/** Judges a full window by its quartiles, so that a test clap does not count as background. */
export function findBackgroundProblem({ readings }: Calibration): BackgroundProblem | null {
  if (readings.length < CALIBRATION_READING_COUNT) return null;
  const levels = readings.map(({ level }) => level).sort((a, b) => a - b);
  const getQuantile = (fraction: number): number => levels[Math.floor(levels.length * fraction)]!;
  if (getQuantile(0.5) === 0) return 'belowScale';
  return getQuantile(0.75) - getQuantile(0.25) > MAX_STEADY_INTERQUARTILE_RANGE ? 'unsteady' : null;
}
