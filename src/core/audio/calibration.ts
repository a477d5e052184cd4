import { BUFFER_DURATION_MS } from '../../ports/microphone';
import { convertSecToBufferCount } from './bufferCount';
import { isLevelSustained } from './level';
import { createSoundTracker, type Sound } from './soundTracker';
import { averageBackgroundLevel, findLevelQuantile, suggestThreshold } from './suggestThreshold';
import type { TriggerConfig, TriggerReading } from './trigger';

export const CALIBRATION_WINDOW_SEC = 5;
export const CALIBRATION_READING_COUNT = convertSecToBufferCount(CALIBRATION_WINDOW_SEC);
/** A background that spreads wider than this crosses the suggested level by itself. */
const MAX_STEADY_INTERQUARTILE_RANGE = 6;

/** A reading of the trigger that also serves a session, with the sound that its `SoundTracker` assigned. */
export interface TrackedReading extends TriggerReading {
  sound: Sound | null;
}

export interface CalibrationReading extends TriggerReading {
  /** True on the first firing of a sound. */
  wouldRecord: boolean;
}

export interface Calibration {
  /** The last `CALIBRATION_WINDOW_SEC`, oldest first. */
  readings: readonly CalibrationReading[];
  latestSound: Sound | null;
  peakLevel: number;
  peakAboveBackgroundDb: number;
  wouldRecordCount: number;
}

/** A property of the background that makes every fixed `threshold` unreliable. */
type BackgroundProblem = 'belowScale' | 'unsteady';

/** With `belowBackground` the trigger fires without end. With `tooBrief` a sound reached the level and did not fire. */
export type FixedLevelProblem = 'belowBackground' | 'tooBrief' | BackgroundProblem;

export const EMPTY_CALIBRATION: Calibration = {
  readings: [],
  latestSound: null,
  peakLevel: 0,
  peakAboveBackgroundDb: 0,
  wouldRecordCount: 0,
};

export function addCalibrationReading(calibration: Calibration, reading: TrackedReading): Calibration {
  const wouldRecord = reading.sound !== null && reading.sound.startMs !== calibration.latestSound?.startMs;
  return {
    readings: [...calibration.readings, { ...reading, wouldRecord }].slice(-CALIBRATION_READING_COUNT),
    latestSound: reading.sound ?? calibration.latestSound,
    peakLevel: Math.max(calibration.peakLevel, reading.isIgnored ? 0 : reading.level),
    peakAboveBackgroundDb: Math.max(calibration.peakAboveBackgroundDb, reading.aboveBackgroundDb),
    wouldRecordCount: calibration.wouldRecordCount + (wouldRecord ? 1 : 0),
  };
}

/**
 * Drops what the previous trigger decided, and keeps each `level`, which holds for every trigger. The level trigger
 * needs nothing else, so with it the window is marked again for the threshold of `config`.
 */
export function applyTriggerConfig({ readings, peakLevel }: Calibration, config: TriggerConfig): Calibration {
  const soundTracker = createSoundTracker();
  const trackedReadings = readings.map((storedReading, index): TrackedReading => {
    const isTriggered =
      config.mode === 'level' && isLevelSustained(readings[index - 1], storedReading, config.threshold);
    const reading = { ...storedReading, aboveBackgroundDb: 0, isTriggered };
    return { ...reading, sound: soundTracker.addReading(reading, index * BUFFER_DURATION_MS)?.sound ?? null };
  });
  return trackedReadings.reduce(addCalibrationReading, { ...EMPTY_CALIBRATION, peakLevel });
}

function getLevels({ readings }: Calibration): number[] {
  return readings.map(({ level }) => level);
}

/** The rolling average without distinct sounds, or `null` before the first reading. */
export function getBackgroundLevel(calibration: Calibration): number | null {
  return calibration.readings.length === 0 ? null : averageBackgroundLevel(getLevels(calibration));
}

/** `null` before the first reading. */
export function getSuggestedThreshold(calibration: Calibration): number | null {
  return calibration.readings.length === 0 ? null : suggestThreshold(getLevels(calibration));
}

/** True if the level trigger's contiguous `readings` reached `threshold` for one buffer only, and so did not fire. */
export function hasBriefCrossing(readings: readonly TriggerReading[], threshold: number): boolean {
  const isBelow = (reading: TriggerReading | undefined): boolean => reading !== undefined && reading.level < threshold;
  return readings.some(
    ({ level, isIgnored }, index) =>
      !isIgnored && level >= threshold && isBelow(readings[index - 1]) && isBelow(readings[index + 1]),
  );
}

/** Judges a full window by its quartiles, so that a test clap does not count as background. */
function findBackgroundProblem(calibration: Calibration): BackgroundProblem | null {
  if (calibration.readings.length < CALIBRATION_READING_COUNT) return null;
  const getQuantile = (fraction: number): number => findLevelQuantile(getLevels(calibration), fraction);
  if (getQuantile(0.5) === 0) return 'belowScale';
  return getQuantile(0.75) - getQuantile(0.25) > MAX_STEADY_INTERQUARTILE_RANGE ? 'unsteady' : null;
}

/** Returns the most serious problem that the level trigger has with `threshold` over the current readings. */
export function findFixedLevelProblem(calibration: Calibration, threshold: number): FixedLevelProblem | null {
  const backgroundLevel = getBackgroundLevel(calibration);
  if (backgroundLevel !== null && threshold <= Math.round(backgroundLevel)) return 'belowBackground';
  return hasBriefCrossing(calibration.readings, threshold) ? 'tooBrief' : findBackgroundProblem(calibration);
}
