import { sumBy } from '../sumBy';
import { clampLevel } from './level';

/** 6 dB. */
const MARGIN_LEVEL = 10;

/** Returns the level that `fraction` of `levels` lie below. `levels` must not be empty. */
export function findLevelQuantile(levels: readonly number[], fraction: number): number {
  return [...levels].sort((a, b) => a - b)[Math.floor(levels.length * fraction)]!;
}

/**
 * Returns the mean of `levels` without distinct sounds, which are the levels more than 10 above the lower quartile.
 * Throws if `levels` is empty.
 */
export function averageBackgroundLevel(levels: readonly number[]): number {
  if (levels.length === 0) throw new RangeError('levels must contain at least one level');
  const maxLevel = findLevelQuantile(levels, 0.25) + MARGIN_LEVEL;
  const backgroundLevels = levels.filter((level) => level <= maxLevel);
  return sumBy(backgroundLevels, (level) => level) / backgroundLevels.length;
}

/** Returns the rounded `averageBackgroundLevel` of `levels` plus 10, at most 100. */
export function suggestThreshold(levels: readonly number[]): number {
  return clampLevel(Math.round(averageBackgroundLevel(levels)) + MARGIN_LEVEL);
}
