import type { Fingerprint } from './fingerprint';

/** Fingerprints within this distance count as the same sound. Unrelated sounds are about 11 apart. */
export const MATCH_DISTANCE = 6.5;

// Rounded coefficients of a logistic regression on whether two recordings have the same source.
const SPECTRUM_WEIGHT_PER_DB = 0.4;
const PEAK_WEIGHT = 5;
const MODULATION_WEIGHT = 1.7;
const TONALITY_WEIGHT = 2.5;

/** Counts as one more band, so that agreement in only a few unmasked bands is weak evidence. */
const PRIOR_DIFFERENCE_DB = 10;

function computePeakCorrelation(first: readonly number[], second: readonly number[]): number {
  let sum = 0;
  for (let band = first.length - 1; band >= 0; band--) sum += first[band]! * second[band]!;
  return sum;
}

/** The mean level difference after both backgrounds are applied to both sounds, over the bands that remain unmasked. */
function computeSpectrumDifferenceDb(first: Fingerprint, second: Fingerprint): number {
  const { levelsDb: firstLevelsDb, maskLevelsDb: firstMasksDb } = first;
  const { levelsDb: secondLevelsDb, maskLevelsDb: secondMasksDb } = second;
  let sumDb = PRIOR_DIFFERENCE_DB;
  let bandCount = 1;
  // Hermes does not inline Math.max and Math.abs, and this loop dominates the run time.
  for (let band = firstLevelsDb.length - 1; band >= 0; band--) {
    const maskDb = firstMasksDb[band]! > secondMasksDb[band]! ? firstMasksDb[band]! : secondMasksDb[band]!;
    const firstDb = firstLevelsDb[band]!;
    const secondDb = secondLevelsDb[band]!;
    const higherDb = firstDb > secondDb ? firstDb : secondDb;
    if (higherDb <= maskDb) continue;
    const lowerDb = firstDb > secondDb ? secondDb : firstDb;
    sumDb += higherDb - (lowerDb > maskDb ? lowerDb : maskDb);
    bandCount++;
  }
  return sumDb / bandCount;
}

/** How unlike two sounds are, from about 0 up. A result of `limit` or more is only a lower bound. */
export function computeDistance(first: Fingerprint, second: Fingerprint, limit = Infinity): number {
  const partialDistance =
    MODULATION_WEIGHT * Math.abs(first.modulation - second.modulation) +
    TONALITY_WEIGHT * Math.abs(first.tonality - second.tonality) +
    PEAK_WEIGHT * (1 - computePeakCorrelation(first.peaks, second.peaks));
  if (partialDistance >= limit) return partialDistance;
  return partialDistance + SPECTRUM_WEIGHT_PER_DB * computeSpectrumDifferenceDb(first, second);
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
