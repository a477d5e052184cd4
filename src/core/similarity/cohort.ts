import { clamp } from '../clamp';
import { sumBy } from '../sumBy';
import type { Yielder } from '../time/createYielder';
import { computeDistance, MATCH_DISTANCE } from './distance';
import { decodeFingerprint, type Fingerprint } from './fingerprint';

const MAX_MEMBER_COUNT = 48;
const MAX_CANDIDATE_COUNT = 400;
/** Keeps the most frequent sound of a library from filling the cohort. */
const MAX_MEMBER_COUNT_PER_SOUND = 8;

/** The fraction of the cohort that counts as a fingerprint's neighbors. */
const NEIGHBOR_RATIO = 1 / 3;
/** The mean distance to the neighbors at which the tolerance is 0. */
const NEUTRAL_DISTANCE = 8.3;
/** Added neighbors at `NEUTRAL_DISTANCE`, which weaken the effect of a small cohort. */
const PRIOR_NEIGHBOR_COUNT = 2;
const TOLERANCE_PER_DISTANCE = 0.4;
export const MAX_TOLERANCE = 0.7;

/**
 * Score normalization against a sample of the library. A sound that resembles much of the library must be nearer to an
 * example to match it than a distinctive sound, such as a cry whose pitch varies.
 */
export interface Cohort {
  /** Returns a copy of `fingerprint` with its `tolerance` set. */
  applyTolerance(fingerprint: Fingerprint): Fingerprint;
}

/** Samples the stored fingerprints `texts`, with a preference for the first ones. Damaged ones are skipped. */
export async function selectCohortMembers(texts: readonly string[], yielder: Yielder): Promise<Fingerprint[]> {
  const members: Fingerprint[] = [];
  const stride = Math.ceil(texts.length / MAX_CANDIDATE_COUNT);
  for (let index = 0; index < texts.length && members.length < MAX_MEMBER_COUNT; index += stride) {
    if (yielder.isDue()) await yielder.yieldToEventLoop();
    const candidate = decodeFingerprint(texts[index]!);
    if (!candidate) continue;
    const matches = members.filter((member) => computeDistance(member, candidate, MATCH_DISTANCE) < MATCH_DISTANCE);
    if (matches.length < MAX_MEMBER_COUNT_PER_SOUND) members.push(candidate);
  }
  return members;
}

function computeTolerance(fingerprint: Fingerprint, members: readonly Fingerprint[]): number {
  const distances = members
    .filter(({ text }) => text !== fingerprint.text)
    .map((member) => computeDistance(member, fingerprint))
    .sort((a, b) => a - b);
  const neighborDistances = distances.slice(0, Math.ceil(distances.length * NEIGHBOR_RATIO));
  const excessSum = sumBy(neighborDistances, (distance) => distance - NEUTRAL_DISTANCE);
  const tolerance = (TOLERANCE_PER_DISTANCE * excessSum) / (neighborDistances.length + PRIOR_NEIGHBOR_COUNT);
  return clamp(tolerance, -MAX_TOLERANCE, MAX_TOLERANCE);
}

export function createCohort(members: readonly Fingerprint[]): Cohort {
  const toleranceCache = new Map<string, number>();
  return {
    applyTolerance(fingerprint) {
      const tolerance = toleranceCache.get(fingerprint.text) ?? computeTolerance(fingerprint, members);
      toleranceCache.set(fingerprint.text, tolerance);
      return { ...fingerprint, tolerance };
    },
  };
}
