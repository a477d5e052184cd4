import type { Fingerprint } from './fingerprint';

/** Fingerprints within this distance count as the same sound. Unrelated sounds are about 12 apart. */
export const MATCH_DISTANCE = 6.8;

// Rounded coefficients of a logistic regression on whether two recordings have the same source.
const MODULATION_WEIGHT = 1.6;
const TONALITY_WEIGHT = 2;
const ENVELOPE_WEIGHT_PER_DB = 0.4;
const PEAK_NORM_WEIGHT = 1.5;
const PEAK_WEIGHT = 2.6;
/** Negative, because the peaks of a tonal source move with its pitch, while those of a noisy one are resonances. */
const PEAK_WEIGHT_PER_TONALITY = -2;

/** Counts as one more band, so that agreement in only a few unmasked bands is weak evidence. */
const PRIOR_DIFFERENCE_DB = 10;

/** The mean level difference after both backgrounds are applied to both sounds, over the bands that remain unmasked. */
function computeEnvelopeDifferenceDb(first: Fingerprint, second: Fingerprint): number {
  const { envelopeDb: firstEnvelopeDb, maskDb: firstMaskDb } = first;
  const { envelopeDb: secondEnvelopeDb, maskDb: secondMaskDb } = second;
  let sumDb = PRIOR_DIFFERENCE_DB;
  let bandCount = 1;
  // Hermes does not inline Math.max and Math.abs, and this loop runs for every pair of fingerprints.
  for (let band = firstEnvelopeDb.length - 1; band >= 0; band--) {
    const maskDb = firstMaskDb[band]! > secondMaskDb[band]! ? firstMaskDb[band]! : secondMaskDb[band]!;
    const firstDb = firstEnvelopeDb[band]!;
    const secondDb = secondEnvelopeDb[band]!;
    const higherDb = firstDb > secondDb ? firstDb : secondDb;
    if (higherDb <= maskDb) continue;
    const lowerDb = firstDb > secondDb ? secondDb : firstDb;
    sumDb += higherDb - (lowerDb > maskDb ? lowerDb : maskDb);
    bandCount++;
  }
  return sumDb / bandCount;
}

/** From -1 to 1. */
function computePeakCorrelation(first: Fingerprint, second: Fingerprint): number {
  const { peaksDb: firstPeaksDb } = first;
  const { peaksDb: secondPeaksDb } = second;
  let sum = 0;
  for (let band = firstPeaksDb.length - 1; band >= 0; band--) sum += firstPeaksDb[band]! * secondPeaksDb[band]!;
  return sum / (first.peakNormDb * second.peakNormDb);
}

/**
 * The dissimilarity of `first` and `second`. It is positive without tolerances. A result of `limit` or more is only a
 * lower bound.
 */
export function computeDistance(first: Fingerprint, second: Fingerprint, limit = Infinity): number {
  const partialDistance =
    MODULATION_WEIGHT * Math.abs(first.modulation - second.modulation) +
    TONALITY_WEIGHT * Math.abs(first.tonality - second.tonality) +
    ENVELOPE_WEIGHT_PER_DB * computeEnvelopeDifferenceDb(first, second) +
    PEAK_NORM_WEIGHT * Math.abs(first.logPeakNorm - second.logPeakNorm) -
    (first.tolerance + second.tolerance);
  if (partialDistance >= limit) return partialDistance;
  const peakWeight = PEAK_WEIGHT + PEAK_WEIGHT_PER_TONALITY * Math.min(first.tonality, second.tonality);
  return partialDistance + peakWeight * (1 - computePeakCorrelation(first, second));
}

/** Returns the item nearest to `fingerprint`, or `null` if none is nearer than `maxDistance`. */
export function findNearest<Item extends { fingerprint: Fingerprint }>(
  items: readonly Item[],
  fingerprint: Fingerprint,
  maxDistance: number,
): { item: Item; distance: number } | null {
  let nearestItem: Item | null = null;
  let nearestDistance = maxDistance;
  for (const item of items) {
    const distance = computeDistance(item.fingerprint, fingerprint, nearestDistance);
    if (distance >= nearestDistance) continue;
    nearestItem = item;
    nearestDistance = distance;
  }
  return nearestItem && { item: nearestItem, distance: nearestDistance };
}
