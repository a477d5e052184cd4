export const BAND_COUNT = 48;
const MIN_FREQUENCY_HZ = 35;
const MAX_FREQUENCY_HZ = 7600;
/** The mel scale is linear well below this frequency and logarithmic well above it. */
const MEL_CORNER_HZ = 700;
const MEL_RATIO = (MAX_FREQUENCY_HZ + MEL_CORNER_HZ) / (MIN_FREQUENCY_HZ + MEL_CORNER_HZ);

/** The lower edge of each mel band, followed by the upper edge of the last. */
export const BAND_EDGES_HZ: readonly number[] = Array.from(
  { length: BAND_COUNT + 1 },
  (_, index) => (MIN_FREQUENCY_HZ + MEL_CORNER_HZ) * MEL_RATIO ** (index / BAND_COUNT) - MEL_CORNER_HZ,
);

/** -110 dBFS: above the rounding noise of 16-bit audio in one band, and below the noise of any microphone. */
export const MIN_POWER = 1e-11;

/** The power of each band, from low to high. A power of 1 is 0 dBFS. Hermes fills a new plain array half as fast. */
export type BandPowers = Readonly<Float64Array>;

/** The power gain of the A-weighting curve of IEC 61672 at `frequencyHz`, which is 1 at 1 kHz. */
function computeAWeight(frequencyHz: number): number {
  const computePoleGain = (poleHz: number): number => frequencyHz ** 2 / (frequencyHz ** 2 + poleHz ** 2);
  const highPassGain = computePoleGain(20.6) ** 2 * computePoleGain(107.7) * computePoleGain(737.9);
  return 1.585 * highPassGain * (1 - computePoleGain(12_194)) ** 2;
}

/** The A-weighting power gain of each band. */
export const A_WEIGHTS = BAND_EDGES_HZ.slice(1).map((upperHz, band) =>
  computeAWeight((BAND_EDGES_HZ[band]! + upperHz) / 2),
);

export function convertPowerToDb(power: number): number {
  return 10 * Math.log10(power + MIN_POWER);
}

export function sumPowers(powers: BandPowers): number {
  const bandCount = powers.length;
  let sum = 0;
  for (let band = 0; band < bandCount; band++) sum += powers[band]!;
  return sum;
}

/** Applies `A_WEIGHTS`, which attenuate the low bands. */
export function sumAWeightedPowers(powers: BandPowers): number {
  const bandCount = powers.length;
  const weights = A_WEIGHTS;
  let sum = 0;
  for (let band = 0; band < bandCount; band++) sum += powers[band]! * weights[band]!;
  return sum;
}

/** Returns the mean of each band. `spectra` must not be empty. */
export function averagePowers(spectra: readonly BandPowers[]): BandPowers {
  const count = spectra.length;
  const bandCount = spectra[0]!.length;
  const meanPowers = new Float64Array(bandCount);
  for (let band = 0; band < bandCount; band++) {
    let sum = 0;
    for (let index = 0; index < count; index++) sum += spectra[index]![band]!;
    meanPowers[band] = sum / count;
  }
  return meanPowers;
}
