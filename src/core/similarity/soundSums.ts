import { BAND_COUNT, MIN_POWER, type BandPowers } from '../audio/bands';
import type { TriggerReading } from '../audio/trigger';

/** In a single frame, steady noise reaches this multiple of its background power by chance. */
const OVERSUBTRACTION_FACTOR = 3;

/**
 * Running sums over the frames of a sound, of constant size. A frame's amplitude is the sum of its band amplitudes above
 * the background.
 */
export interface SoundSums {
  amplitude: number;
  /** Of the squared amplitudes. */
  energy: number;
  /** Of the increases in amplitude from one frame to the next. */
  amplitudeRise: number;
  /** Of the contrast between adjacent bands (0 to 1), weighted by the frame's squared amplitude. */
  contrast: number;
  /** Weighted by the frame's amplitude, like `backgroundPowers`. */
  bandPowers: number[];
  backgroundPowers: number[];
  /** Not a sum: the amplitude of the last frame. */
  lastAmplitude: number;
}

export function createSoundSums(): SoundSums {
  return {
    amplitude: 0,
    energy: 0,
    amplitudeRise: 0,
    contrast: 0,
    bandPowers: new Array<number>(BAND_COUNT).fill(0),
    backgroundPowers: new Array<number>(BAND_COUNT).fill(0),
    lastAmplitude: 0,
  };
}

/** From 0, if the amplitude of `band` equals the mean of the adjacent bands, to 1. */
function computeContrast(powers: BandPowers, band: number): number {
  const amplitude = Math.sqrt(powers[band]!);
  const lowerPower = powers[band === 0 ? 1 : band - 1]!;
  const upperPower = powers[band === BAND_COUNT - 1 ? band - 1 : band + 1]!;
  const adjacentAmplitude = (Math.sqrt(lowerPower) + Math.sqrt(upperPower)) / 2;
  return Math.abs(amplitude - adjacentAmplitude) / (amplitude + adjacentAmplitude);
}

function addFrame(sums: SoundSums, powers: BandPowers, backgroundPowers: BandPowers): void {
  let amplitude = 0;
  let contrast = 0;
  for (let band = 0; band < BAND_COUNT; band++) {
    const excessPower = powers[band]! - OVERSUBTRACTION_FACTOR * backgroundPowers[band]!;
    if (excessPower <= 0) continue;
    const bandAmplitude = Math.sqrt(excessPower);
    amplitude += bandAmplitude;
    contrast += bandAmplitude * computeContrast(powers, band);
  }
  for (let band = 0; band < BAND_COUNT; band++) {
    sums.bandPowers[band]! += amplitude * powers[band]!;
    sums.backgroundPowers[band]! += amplitude * backgroundPowers[band]!;
  }
  sums.amplitude += amplitude;
  sums.energy += amplitude * amplitude;
  sums.amplitudeRise += Math.max(0, amplitude - sums.lastAmplitude);
  sums.contrast += amplitude * contrast;
  sums.lastAmplitude = amplitude;
}

export function addReadingToSums(sums: SoundSums, reading: TriggerReading): void {
  const backgroundPowers = reading.backgroundBandPowers.map((power) => power + MIN_POWER);
  for (const powers of reading.frameBandPowers) addFrame(sums, powers, backgroundPowers);
}

export function mergeSums(first: SoundSums, second: SoundSums): SoundSums {
  return {
    amplitude: first.amplitude + second.amplitude,
    energy: first.energy + second.energy,
    amplitudeRise: first.amplitudeRise + second.amplitudeRise,
    contrast: first.contrast + second.contrast,
    bandPowers: first.bandPowers.map((power, band) => power + second.bandPowers[band]!),
    backgroundPowers: first.backgroundPowers.map((power, band) => power + second.backgroundPowers[band]!),
    lastAmplitude: second.lastAmplitude,
  };
}
