import { sumBy } from '../sumBy';
import type { BandPowers } from './bands';
import { convertSecToBufferCount } from './bufferCount';
import { pushBounded } from './pushBounded';
import { createRollingQuantile } from './rollingQuantile';
import { measureLevelsDb, WEIGHTINGS, type WeightedLevelsDb } from './weightedLevels';

export const WINDOW_BUFFER_COUNT = convertSecToBufferCount(2);
/** Steady noise varies from buffer to buffer by less than this standard deviation. Rumble varies most. */
const MAX_STEADY_DEVIATION_DB: WeightedLevelsDb = { unweighted: 1.3, aWeighted: 0.42 };

/** Describes the last 2 s, sounds included. */
export interface SpectrumStatistics {
  /** Each band's 10th percentile. */
  troughPowers: BandPowers;
  medianPowers: BandPowers;
  /** Each band's 80th percentile. */
  upperPowers: BandPowers;
  isSteady: boolean;
}

function computeStandardDeviation(values: readonly number[]): number {
  const mean = sumBy(values, (value) => value) / values.length;
  return Math.sqrt(sumBy(values, (value) => (value - mean) * (value - mean)) / values.length);
}

/** Returns a function that takes each buffer of one stream, and describes the window that ends with it. */
export function createSpectrumWindow(bandCount: number): (powers: BandPowers, isMusic: boolean) => SpectrumStatistics {
  const bands = Array.from({ length: bandCount }, () => createRollingQuantile(WINDOW_BUFFER_COUNT));
  const recentLevelsDb: WeightedLevelsDb[] = [];
  /**
   * Before the first `isMusic`, it counts from the start of the stream. A window with music is not steady, however even
   * its level.
   */
  let buffersSinceMusic = 0;

  const getQuantiles = (fraction: number): BandPowers => bands.map((band) => band.getQuantile(fraction)!);

  function hasSteadyLevel(): boolean {
    return WEIGHTINGS.every((weighting) => {
      const deviationDb = computeStandardDeviation(recentLevelsDb.map((levelsDb) => levelsDb[weighting]));
      return deviationDb <= MAX_STEADY_DEVIATION_DB[weighting];
    });
  }

  return (powers, isMusic) => {
    buffersSinceMusic = isMusic ? 0 : buffersSinceMusic + 1;
    bands.forEach((band, index) => band.addValue(powers[index]!));
    pushBounded(recentLevelsDb, measureLevelsDb(powers), WINDOW_BUFFER_COUNT);
    return {
      troughPowers: getQuantiles(0.1),
      medianPowers: getQuantiles(0.5),
      upperPowers: getQuantiles(0.8),
      isSteady: buffersSinceMusic >= WINDOW_BUFFER_COUNT && hasSteadyLevel(),
    };
  };
}
