import { sumBy } from '../sumBy';
import type { BandPowers } from './bands';
import { convertSecToBufferCount } from './bufferCount';
import { pushBounded } from './pushBounded';
import { createRollingQuantile } from './rollingQuantile';
import { computeRiseDb, measureLevelsDb, WEIGHTINGS, type WeightedLevelsDb } from './weightedLevels';

export const WINDOW_BUFFER_COUNT = convertSecToBufferCount(2);
/** Steady noise varies from buffer to buffer by less than this standard deviation. Rumble varies most. */
const MAX_STEADY_DEVIATION_DB: WeightedLevelsDb = { unweighted: 1.3, aWeighted: 0.42 };
/** A melody or a siren can keep its level, but its bands spread further than this from trough to upper power. */
const MAX_STEADY_SPREAD_DB = 4.5;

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
export function createSpectrumWindow(bandCount: number): (powers: BandPowers) => SpectrumStatistics {
  const bands = Array.from({ length: bandCount }, () => createRollingQuantile(WINDOW_BUFFER_COUNT));
  const recentLevelsDb: WeightedLevelsDb[] = [];

  const getQuantiles = (fraction: number): BandPowers => bands.map((band) => band.getQuantile(fraction)!);

  function hasSteadyLevel(): boolean {
    return WEIGHTINGS.every((weighting) => {
      const deviationDb = computeStandardDeviation(recentLevelsDb.map((levelsDb) => levelsDb[weighting]));
      return deviationDb <= MAX_STEADY_DEVIATION_DB[weighting];
    });
  }

  return (powers) => {
    bands.forEach((band, index) => band.addValue(powers[index]!));
    pushBounded(recentLevelsDb, measureLevelsDb(powers), WINDOW_BUFFER_COUNT);
    const troughPowers = getQuantiles(0.1);
    const upperPowers = getQuantiles(0.8);
    const spreadDb = computeRiseDb(measureLevelsDb(upperPowers), measureLevelsDb(troughPowers));
    const isSteady =
      recentLevelsDb.length === WINDOW_BUFFER_COUNT && spreadDb <= MAX_STEADY_SPREAD_DB && hasSteadyLevel();
    return { troughPowers, medianPowers: getQuantiles(0.5), upperPowers, isSteady };
  };
}
