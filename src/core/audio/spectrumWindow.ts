import type { BandPowers } from './bands';
import { convertSecToBufferCount } from './bufferCount';
import { pushBounded } from './pushBounded';
import { getQuantileIndex, replaceSortedValue } from './rollingQuantile';
import { measureSpectrum, WEIGHTINGS, type Spectrum, type WeightedLevelsDb } from './weightedLevels';

export const WINDOW_BUFFER_COUNT = convertSecToBufferCount(2);
/** Steady noise varies from buffer to buffer by less than this standard deviation. Rumble varies most. */
const MAX_STEADY_DEVIATION_DB: WeightedLevelsDb = { unweighted: 1.3, aWeighted: 0.42 };

/** Describes the last 2 s, sounds included. */
export interface SpectrumStatistics {
  /** Each band's 10th percentile. */
  trough: Spectrum;
  median: Spectrum;
  /** Each band's 80th percentile. */
  upperPowers: BandPowers;
  isSteady: boolean;
}

function isLevelSteady(spectra: readonly Spectrum[]): boolean {
  const count = spectra.length;
  return WEIGHTINGS.every((weighting) => {
    let sum = 0;
    let sumOfSquares = 0;
    for (const { levelsDb } of spectra) {
      const levelDb = levelsDb[weighting];
      sum += levelDb;
      sumOfSquares += levelDb * levelDb;
    }
    return sumOfSquares / count - (sum / count) ** 2 <= MAX_STEADY_DEVIATION_DB[weighting] ** 2;
  });
}

function replacePowers(
  sortedBands: readonly Float64Array[],
  expiredPowers: BandPowers | undefined,
  powers: BandPowers,
): void {
  const bandCount = sortedBands.length;
  for (let band = 0; band < bandCount; band++) {
    replaceSortedValue(sortedBands[band]!, expiredPowers ? expiredPowers[band]! : Infinity, powers[band]!);
  }
}

function getQuantiles(sortedBands: readonly Float64Array[], count: number, fraction: number): BandPowers {
  const index = getQuantileIndex(count, fraction);
  const bandCount = sortedBands.length;
  const powers = new Float64Array(bandCount);
  for (let band = 0; band < bandCount; band++) powers[band] = sortedBands[band]![index]!;
  return powers;
}

/** Returns a function that takes each buffer of one stream, and describes the window that ends with it. */
export function createSpectrumWindow(bandCount: number): (spectrum: Spectrum, isMusic: boolean) => SpectrumStatistics {
  const spectra: Spectrum[] = [];
  /** For each band, its powers in `spectra` in ascending order, padded with `Infinity`. */
  const sortedBands = Array.from({ length: bandCount }, () => new Float64Array(WINDOW_BUFFER_COUNT).fill(Infinity));
  /**
   * Before the first `isMusic`, it counts from the start of the stream. A window with music is not steady, however even
   * its level.
   */
  let buffersSinceMusic = 0;

  return (spectrum, isMusic) => {
    buffersSinceMusic = isMusic ? 0 : buffersSinceMusic + 1;
    replacePowers(sortedBands, pushBounded(spectra, spectrum, WINDOW_BUFFER_COUNT)?.powers, spectrum.powers);
    return {
      trough: measureSpectrum(getQuantiles(sortedBands, spectra.length, 0.1)),
      median: measureSpectrum(getQuantiles(sortedBands, spectra.length, 0.5)),
      upperPowers: getQuantiles(sortedBands, spectra.length, 0.8),
      isSteady: buffersSinceMusic >= WINDOW_BUFFER_COUNT && isLevelSteady(spectra),
    };
  };
}
