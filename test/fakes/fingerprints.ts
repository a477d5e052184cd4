import { createRandom } from '../../dev/signalMath';
import { BAND_COUNT } from '../../src/core/audio/bands';
import { encodeFingerprint, ENVELOPE_BAND_COUNT } from '../../src/core/similarity/fingerprint';

/** Returns numbers in (-1, 1). Park-Miller sequences of adjacent small seeds are correlated, so the seed is hashed. */
function createDeviation(seed: number): () => number {
  const getRandom = createRandom(1 + Math.floor(Math.abs(Math.sin(seed)) * 2 ** 30));
  return () => 2 * getRandom() - 1;
}

/**
 * The fingerprint of one occurrence of a synthetic source. Occurrences of one `sourceIndex` match, and other sources do
 * not. `variability` scales the differences between occurrences.
 */
export function createFingerprint(sourceIndex: number, occurrenceIndex = 0, variability = 1): string {
  const getSourceDeviation = createDeviation(sourceIndex + 0.5);
  const getOccurrenceDeviation = createDeviation(1 + sourceIndex + 1000 * occurrenceIndex);
  const createValue = (mean: number, range: number): number =>
    mean + range * (getSourceDeviation() + 0.15 * variability * getOccurrenceDeviation());

  return encodeFingerprint({
    modulation: createValue(-2, 0.8),
    tonality: createValue(-1.3, 0.4),
    envelopeDb: Array.from({ length: ENVELOPE_BAND_COUNT }, () => createValue(-30, 28)),
    maskDb: new Array<number>(ENVELOPE_BAND_COUNT).fill(-63),
    peaksDb: Array.from({ length: BAND_COUNT }, () => createValue(0, 10)),
  });
}
