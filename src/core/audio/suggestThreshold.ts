import { clampLevel } from './level';

const MARGIN_LEVEL = 10;

/** Returns the rounded mean of `backgroundLevels` plus 10, at most 100. Throws if `backgroundLevels` is empty. */
export function suggestThreshold(backgroundLevels: readonly number[]): number {
  if (backgroundLevels.length === 0) throw new RangeError('backgroundLevels must contain at least one level');
  const meanLevel = backgroundLevels.reduce((sum, level) => sum + level) / backgroundLevels.length;
  return clampLevel(Math.round(meanLevel) + MARGIN_LEVEL);
}
