import { A_WEIGHTS, convertPowerToDb, type BandPowers } from './bands';

/** Bass shows in the unweighted level, and a voice above the rumble of traffic in the A-weighted one. */
export const WEIGHTINGS = ['unweighted', 'aWeighted'] as const;

export type WeightedLevelsDb = Record<(typeof WEIGHTINGS)[number], number>;

/** Band powers with their total level, which is computed once. */
export interface Spectrum {
  powers: BandPowers;
  levelsDb: WeightedLevelsDb;
}

export function measureSpectrum(powers: BandPowers): Spectrum {
  const bandCount = powers.length;
  const weights = A_WEIGHTS;
  let sum = 0;
  let aWeightedSum = 0;
  for (let band = 0; band < bandCount; band++) {
    const power = powers[band]!;
    sum += power;
    aWeightedSum += power * weights[band]!;
  }
  return { powers, levelsDb: { unweighted: convertPowerToDb(sum), aWeighted: convertPowerToDb(aWeightedSum) } };
}

/** How far a spectrum lies above `reference`, in the weighting that gives more. At least 0. */
export function computeRiseDb({ levelsDb }: Spectrum, reference: Spectrum): number {
  const { unweighted, aWeighted } = reference.levelsDb;
  return Math.max(0, levelsDb.unweighted - unweighted, levelsDb.aWeighted - aWeighted);
}
