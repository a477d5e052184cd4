import { clampLevel, MAX_LEVEL } from './level';
import { ADAPTIVE_METER_THRESHOLD, type Sensitivity } from './trigger';

const THRESHOLDS_DB: Record<Sensitivity, number> = { low: 6, medium: 2, high: 1 };
/** The `aboveBackgroundDb` at the top of the adaptive trigger's meter. */
export const MAX_METER_DB = 50;
const UPPER_LEVEL_RANGE = MAX_LEVEL - ADAPTIVE_METER_THRESHOLD;

/** The adaptive trigger's line: the lowest `aboveBackgroundDb` that fires at `sensitivity`. */
export function getThresholdDb(sensitivity: Sensitivity): number {
  return THRESHOLDS_DB[sensitivity];
}

/** Maps `aboveBackgroundDb` to [0, 100] in two linear segments that meet at the trigger line, at 60. */
export function convertDbToMeterLevel(aboveBackgroundDb: number, sensitivity: Sensitivity): number {
  const thresholdDb = getThresholdDb(sensitivity);
  return clampLevel(
    aboveBackgroundDb < thresholdDb
      ? (ADAPTIVE_METER_THRESHOLD * aboveBackgroundDb) / thresholdDb
      : ADAPTIVE_METER_THRESHOLD +
          (UPPER_LEVEL_RANGE * (aboveBackgroundDb - thresholdDb)) / (MAX_METER_DB - thresholdDb),
  );
}

/** The inverse of `convertDbToMeterLevel`, for a `meterLevel` from 0 to 100. */
export function convertMeterLevelToDb(meterLevel: number, sensitivity: Sensitivity): number {
  const thresholdDb = getThresholdDb(sensitivity);
  return meterLevel < ADAPTIVE_METER_THRESHOLD
    ? (thresholdDb * meterLevel) / ADAPTIVE_METER_THRESHOLD
    : thresholdDb + ((MAX_METER_DB - thresholdDb) * (meterLevel - ADAPTIVE_METER_THRESHOLD)) / UPPER_LEVEL_RANGE;
}
