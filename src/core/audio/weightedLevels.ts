import { convertPowerToDb, sumAWeightedPowers, sumPowers, type BandPowers } from './bands';

/** Bass shows in the unweighted level, and a voice above the rumble of traffic in the A-weighted one. */
export const WEIGHTINGS = ['unweighted', 'aWeighted'] as const;

export type WeightedLevelsDb = Record<(typeof WEIGHTINGS)[number], number>;

export function measureLevelsDb(powers: BandPowers): WeightedLevelsDb {
  return { unweighted: convertPowerToDb(sumPowers(powers)), aWeighted: convertPowerToDb(sumAWeightedPowers(powers)) };
}

/** How far `levelsDb` lie above `referenceLevelsDb`, in the weighting that gives more. At least 0. */
export function computeRiseDb(levelsDb: WeightedLevelsDb, referenceLevelsDb: WeightedLevelsDb): number {
  return Math.max(0, ...WEIGHTINGS.map((weighting) => levelsDb[weighting] - referenceLevelsDb[weighting]));
}
