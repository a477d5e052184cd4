import { clamp } from '../clamp';
import { sumBy } from '../sumBy';
import { ENVELOPE_BAND_COUNT, ENVELOPE_BAND_WIDTH, type SoundFeatures } from './fingerprint';
import type { SoundSums } from './soundSums';

/** Averaged over a sound's frames, a band is measurable down to this multiple of its background power. */
const MASK_FACTOR = 0.5;
/** A band that is this far below the whole sound counts as masked, even over digital silence. */
const MIN_LEVEL_DB = -63;
/** A peak is measured against the mean over this many bands on each side. */
const SMOOTHING_RADIUS = 7;

interface MaskedSpectrum {
  levelsDb: number[];
  maskDb: number[];
}

/** Subtracts the background and normalizes the volume. Returns `null` if the background masks every band. */
function computeMaskedSpectrum(powers: readonly number[], backgroundPowers: readonly number[]): MaskedSpectrum | null {
  const bands = backgroundPowers.map((backgroundPower, band) => ({
    power: powers[band]! - backgroundPower,
    maskPower: MASK_FACTOR * backgroundPower,
  }));
  const referencePower = sumBy(bands, ({ power, maskPower }) => (power > maskPower ? Math.sqrt(power) : 0)) ** 2;
  if (referencePower === 0) return null;
  const convertToLevelDb = (power: number): number => Math.max(MIN_LEVEL_DB, 10 * Math.log10(power / referencePower));
  return {
    levelsDb: bands.map(({ power, maskPower }) => convertToLevelDb(Math.max(power, maskPower))),
    maskDb: bands.map(({ maskPower }) => convertToLevelDb(maskPower)),
  };
}

function mergeIntoEnvelopeBands(powers: readonly number[]): number[] {
  return Array.from({ length: ENVELOPE_BAND_COUNT }, (_, index) =>
    sumBy(powers.slice(index * ENVELOPE_BAND_WIDTH, (index + 1) * ENVELOPE_BAND_WIDTH), (power) => power),
  );
}

function computePeaksDb({ levelsDb, maskDb }: MaskedSpectrum): number[] {
  return levelsDb.map((levelDb, band) => {
    if (levelDb <= maskDb[band]!) return 0;
    let sumDb = 0;
    for (let index = band - SMOOTHING_RADIUS; index <= band + SMOOTHING_RADIUS; index++) {
      sumDb += levelsDb[clamp(index, 0, levelsDb.length - 1)]!;
    }
    return levelDb - sumDb / (2 * SMOOTHING_RADIUS + 1);
  });
}

/** Returns `null` if the background masks the sound. */
export function computeFeatures(sums: SoundSums): SoundFeatures | null {
  const { bandPowers, backgroundPowers } = sums;
  const spectrum = computeMaskedSpectrum(bandPowers, backgroundPowers);
  const envelope = computeMaskedSpectrum(mergeIntoEnvelopeBands(bandPowers), mergeIntoEnvelopeBands(backgroundPowers));
  if (!spectrum || !envelope) return null;
  return {
    modulation: Math.log(sums.amplitudeRise / sums.amplitude),
    tonality: Math.log(sums.contrast / sums.energy),
    envelopeDb: envelope.levelsDb,
    maskDb: envelope.maskDb,
    peaksDb: computePeaksDb(spectrum),
  };
}
