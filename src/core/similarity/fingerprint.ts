import { BAND_COUNT } from '../audio/bands';
import type { Recording } from '../library/recording';

/** Change it with `BAND_EDGES_HZ`, the frame rate or any feature, so that unlike layouts are never compared. */
const VERSION_PREFIX = '1:';
/** Each value is one character, from `0` for 0 to `o` for 63 steps below 0. */
const ZERO_CHAR_CODE = 48;
const MAX_STEP_COUNT = 63;
const MODULATION_STEP = 0.08;
const TONALITY_STEP = 0.04;
const FINGERPRINT_PATTERN = new RegExp(`^${VERSION_PREFIX}[0-o]{${2 + 2 * BAND_COUNT}}$`);

/** A peak is measured against the mean of this many bands on each side. */
const SMOOTHING_RADIUS = 7;
/** In dB². Keeps the rounding noise of a smooth spectrum from being scaled up to a unit vector. */
const PEAK_REGULARIZER = 10;

/** What a fingerprint stores. No value depends on the sound's volume, and none exceeds 0. */
export interface SoundFeatures {
  /** The natural log of the relative change in amplitude per frame: high for a knock, low for a siren. */
  modulation: number;
  /** The natural log of the contrast between adjacent bands within a frame: high for a cry, low for a hiss. */
  tonality: number;
  /** The sound's level in each band, without the background, relative to the sum of its band amplitudes. */
  levelsDb: readonly number[];
  /** The level below which the background masks each band. A masked band has this level in `levelsDb`. */
  maskLevelsDb: readonly number[];
}

export interface Fingerprint extends SoundFeatures {
  /** The stored form. */
  text: string;
  /** The harmonics and resonances: `levelsDb` minus its moving average, as a vector of at most unit length. */
  peaks: readonly number[];
}

function encodeValue(value: number, step: number): string {
  return String.fromCharCode(ZERO_CHAR_CODE + Math.max(0, Math.min(MAX_STEP_COUNT, Math.round(-value / step))));
}

export function encodeFingerprint({ modulation, tonality, levelsDb, maskLevelsDb }: SoundFeatures): string {
  return [
    VERSION_PREFIX,
    encodeValue(modulation, MODULATION_STEP),
    encodeValue(tonality, TONALITY_STEP),
    ...[...levelsDb, ...maskLevelsDb].map((levelDb) => encodeValue(levelDb, 1)),
  ].join('');
}

function computePeaks(levelsDb: readonly number[], maskLevelsDb: readonly number[]): number[] {
  const lastBand = BAND_COUNT - 1;
  const peaks: number[] = [];
  let sumOfSquares = PEAK_REGULARIZER;
  // Beyond either end of the spectrum, the window repeats the outermost band.
  let windowSumDb = levelsDb[0]! * SMOOTHING_RADIUS;
  for (let band = 0; band < SMOOTHING_RADIUS; band++) windowSumDb += levelsDb[band]!;
  for (let band = 0; band <= lastBand; band++) {
    windowSumDb += levelsDb[band + SMOOTHING_RADIUS < lastBand ? band + SMOOTHING_RADIUS : lastBand]!;
    const levelDb = levelsDb[band]!;
    const peakDb = levelDb > maskLevelsDb[band]! ? levelDb - windowSumDb / (2 * SMOOTHING_RADIUS + 1) : 0;
    peaks[band] = peakDb;
    sumOfSquares += peakDb * peakDb;
    windowSumDb -= levelsDb[band > SMOOTHING_RADIUS ? band - SMOOTHING_RADIUS : 0]!;
  }
  const norm = Math.sqrt(sumOfSquares);
  for (let band = 0; band <= lastBand; band++) peaks[band]! /= norm;
  return peaks;
}

function decodeSteps(text: string, startIndex: number, count: number): number[] {
  const steps: number[] = [];
  for (let index = 0; index < count; index++) steps[index] = ZERO_CHAR_CODE - text.charCodeAt(startIndex + index);
  return steps;
}

function isValidFingerprint(text: string | null): text is string {
  return text !== null && FINGERPRINT_PATTERN.test(text);
}

/** Returns `null` if `text` is `null`, damaged or of another version. */
export function decodeFingerprint(text: string | null): Fingerprint | null {
  if (!isValidFingerprint(text)) return null;
  const scalarSteps = decodeSteps(text, VERSION_PREFIX.length, 2);
  const levelsDb = decodeSteps(text, text.length - 2 * BAND_COUNT, BAND_COUNT);
  const maskLevelsDb = decodeSteps(text, text.length - BAND_COUNT, BAND_COUNT);
  return {
    text,
    modulation: scalarSteps[0]! * MODULATION_STEP,
    tonality: scalarSteps[1]! * TONALITY_STEP,
    levelsDb,
    maskLevelsDb,
    peaks: computePeaks(levelsDb, maskLevelsDb),
  };
}

/** True if `recording` can be compared with others. */
export function hasFingerprint(recording: Pick<Recording, 'fingerprint'>): boolean {
  return isValidFingerprint(recording.fingerprint);
}
