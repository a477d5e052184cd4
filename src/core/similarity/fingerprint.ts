import { BAND_COUNT } from '../audio/bands';
import { clamp } from '../clamp';
import type { Recording } from '../library/recording';

/** The spectral envelope merges this many adjacent bands into one, so that it does not depend on the pitch. */
export const ENVELOPE_BAND_WIDTH = 4;
export const ENVELOPE_BAND_COUNT = BAND_COUNT / ENVELOPE_BAND_WIDTH;

/**
 * Change it with `BAND_EDGES_HZ`, the frame rate or any feature, so that fingerprints with different layouts are never
 * compared.
 */
const VERSION_PREFIX = '1:';
/** Each value is one of the 64 characters from `0` to `o`. */
const FIRST_CHAR_CODE = 48;
const MAX_STEP_COUNT = 63;
const FINGERPRINT_PATTERN = new RegExp(`^${VERSION_PREFIX}[0-o]{${2 + 2 * ENVELOPE_BAND_COUNT + BAND_COUNT}}$`);

interface Scale {
  min: number;
  step: number;
}

const MODULATION_SCALE: Scale = { min: -5.04, step: 0.08 };
const TONALITY_SCALE: Scale = { min: -2.52, step: 0.04 };
const ENVELOPE_SCALE: Scale = { min: -63, step: 1 };
const PEAK_SCALE: Scale = { min: -28, step: 1 };

/** In dB². Keeps the rounding noise of a smooth spectrum from counting as peaks. */
const PEAK_REGULARIZER = 10;

/** What a fingerprint stores. No value depends on the sound's volume. */
export interface SoundFeatures {
  /** The natural log of the relative change in amplitude per frame: high for a knock, low for a siren. */
  modulation: number;
  /** The natural log of the contrast between adjacent bands within a frame: high for a cry, low for a hiss. */
  tonality: number;
  /** The spectral envelope without the background, relative to the sum of its amplitudes. */
  envelopeDb: readonly number[];
  /** The level below which the background masks each envelope band. A masked band has this level in `envelopeDb`. */
  maskDb: readonly number[];
  /** The harmonics and resonances: each band's level above the mean of the surrounding bands, or 0 if it is masked. */
  peaksDb: readonly number[];
}

export interface Fingerprint extends SoundFeatures {
  /** The stored form. */
  text: string;
  /** The regularized Euclidean norm of `peaksDb`. */
  peakNormDb: number;
  logPeakNorm: number;
  /** Subtracted from every distance to this fingerprint. It is 0 unless a `Cohort` has set it. */
  tolerance: number;
}

function encodeValues(values: readonly number[], { min, step }: Scale): string {
  const stepCounts = values.map((value) => clamp(Math.round((value - min) / step), 0, MAX_STEP_COUNT));
  return String.fromCharCode(...stepCounts.map((stepCount) => FIRST_CHAR_CODE + stepCount));
}

export function encodeFingerprint(features: SoundFeatures): string {
  return (
    VERSION_PREFIX +
    encodeValues([features.modulation], MODULATION_SCALE) +
    encodeValues([features.tonality], TONALITY_SCALE) +
    encodeValues(features.envelopeDb, ENVELOPE_SCALE) +
    encodeValues(features.maskDb, ENVELOPE_SCALE) +
    encodeValues(features.peaksDb, PEAK_SCALE)
  );
}

function isValidFingerprint(text: string | null): text is string {
  return text !== null && FINGERPRINT_PATTERN.test(text);
}

/** Returns a function that decodes the next `count` values of `text`. */
function createValueReader(text: string): (count: number, scale: Scale) => number[] {
  let position = VERSION_PREFIX.length;
  return (count, { min, step }) => {
    const values: number[] = [];
    for (let index = 0; index < count; index++) {
      values[index] = min + step * (text.charCodeAt(position++) - FIRST_CHAR_CODE);
    }
    return values;
  };
}

/** Returns `null` if `text` is `null`, damaged or of another version. */
export function decodeFingerprint(text: string | null): Fingerprint | null {
  if (!isValidFingerprint(text)) return null;
  const readValues = createValueReader(text);
  const modulation = readValues(1, MODULATION_SCALE)[0]!;
  const tonality = readValues(1, TONALITY_SCALE)[0]!;
  const envelopeDb = readValues(ENVELOPE_BAND_COUNT, ENVELOPE_SCALE);
  const maskDb = readValues(ENVELOPE_BAND_COUNT, ENVELOPE_SCALE);
  const peaksDb = readValues(BAND_COUNT, PEAK_SCALE);
  const peakNormDb = Math.sqrt(PEAK_REGULARIZER + Math.hypot(...peaksDb) ** 2);
  const logPeakNorm = Math.log(peakNormDb);
  return { text, modulation, tonality, envelopeDb, maskDb, peaksDb, peakNormDb, logPeakNorm, tolerance: 0 };
}

/** True if `recording` can be compared with others. */
export function hasFingerprint(recording: Pick<Recording, 'fingerprint'>): boolean {
  return isValidFingerprint(recording.fingerprint);
}
