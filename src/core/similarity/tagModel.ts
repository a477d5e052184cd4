import { clamp } from '../clamp';
import { sumBy } from '../sumBy';
import type { Yielder } from '../time/createYielder';
import type { Cohort } from './cohort';
import { computeDistance, findNearest, MATCH_DISTANCE } from './distance';
import { decodeFingerprint, type Fingerprint } from './fingerprint';
import type { TrainingSet } from './trainingSet';

/** A tag is suggested once this many of its recordings have a fingerprint. */
const MIN_EXAMPLE_COUNT = 3;

/** Up to this count every example is a prototype. Beyond it, a prototype within `PROTOTYPE_RADIUS` represents it. */
const MIN_PROTOTYPE_COUNT = 6;
const MAX_PROTOTYPE_COUNT = 24;
const PROTOTYPE_RADIUS = 5;
/** A tag whose examples exceed this mean distance covers dissimilar sounds. */
const MAX_MEAN_DISTANCE = 10.1;
/** A sound this far from the tag's others may be tagged by mistake, so it needs `MIN_EXAMPLE_COUNT` examples itself. */
const OUTLIER_DISTANCE = 11;
const UNRELATED_DISTANCE = 14;
/** A sound with this many examples is suggested whatever else has the tag. */
const FREQUENT_EXAMPLE_COUNT = 25;
/** A refusal extends to the recordings that are nearer to the refused one than to any example by this much. */
const REFUSAL_MARGIN = 1;

interface Prototype {
  fingerprint: Fingerprint;
  /** The number of recordings that it represents, itself included. */
  recordingCount: number;
}

export interface TagModel {
  /** Empty if the tag suggests nothing. */
  examples: readonly Prototype[];
  refusals: readonly Prototype[];
  /** True if the tag covers dissimilar sounds. */
  isMixed: boolean;
}

/** Reduces `texts` to at most `MAX_PROTOTYPE_COUNT` prototypes by leader clustering. Damaged ones are skipped. */
async function selectPrototypes(texts: readonly string[], cohort: Cohort, yielder: Yielder): Promise<Prototype[]> {
  const prototypes: Prototype[] = [];
  for (const text of texts) {
    if (yielder.isDue()) await yielder.yieldToEventLoop();
    const fingerprint = decodeFingerprint(text);
    if (!fingerprint) continue;
    const nearestPrototype = findNearest(prototypes, fingerprint, PROTOTYPE_RADIUS);
    if (nearestPrototype && prototypes.length >= MIN_PROTOTYPE_COUNT) {
      nearestPrototype.item.recordingCount++;
      continue;
    }
    if (prototypes.length === MAX_PROTOTYPE_COUNT) {
      const counts = prototypes.map(({ recordingCount }) => recordingCount);
      prototypes.splice(counts.indexOf(Math.min(...counts)), 1);
    }
    prototypes.push({ fingerprint, recordingCount: 1 });
  }
  return prototypes.map((prototype) => ({ ...prototype, fingerprint: cohort.applyTolerance(prototype.fingerprint) }));
}

function countRecordings(prototypes: readonly Prototype[]): number {
  return sumBy(prototypes, ({ recordingCount }) => recordingCount);
}

/**
 * Returns the number of examples that match `prototype`, and its mean distance to the tag's other examples.
 * Distances are clamped to [`MATCH_DISTANCE`, `UNRELATED_DISTANCE`], so that neither near copies of one sound nor a
 * single outlier decide the mean.
 */
function measurePrototype(
  prototype: Prototype,
  prototypes: readonly Prototype[],
): Prototype & { meanDistance: number; matchCount: number } {
  // Cancels the term of `prototype` itself.
  let distanceSum = -MATCH_DISTANCE;
  let matchCount = 0;
  for (const other of prototypes) {
    const distance = computeDistance(prototype.fingerprint, other.fingerprint);
    distanceSum += clamp(distance, MATCH_DISTANCE, UNRELATED_DISTANCE) * other.recordingCount;
    if (distance < MATCH_DISTANCE) matchCount += other.recordingCount;
  }
  return { ...prototype, meanDistance: distanceSum / (countRecordings(prototypes) - 1), matchCount };
}

export async function trainTagModel(trainingSet: TrainingSet, cohort: Cohort, yielder: Yielder): Promise<TagModel> {
  const prototypes = await selectPrototypes(trainingSet.examples, cohort, yielder);
  const exampleCount = countRecordings(prototypes);
  if (exampleCount < MIN_EXAMPLE_COUNT) return { examples: [], refusals: [], isMixed: false };

  const candidates = prototypes.map((prototype) => measurePrototype(prototype, prototypes));
  const distanceSum = sumBy(candidates, ({ meanDistance, recordingCount }) => meanDistance * recordingCount);
  const isMixed = distanceSum / exampleCount > MAX_MEAN_DISTANCE;
  return {
    examples: candidates.filter(({ meanDistance, matchCount }) =>
      isMixed
        ? matchCount >= FREQUENT_EXAMPLE_COUNT
        : matchCount >= MIN_EXAMPLE_COUNT || meanDistance <= OUTLIER_DISTANCE,
    ),
    refusals: await selectPrototypes(trainingSet.refusals, cohort, yielder),
    isMixed,
  };
}

/** Returns the distance from `fingerprint` to the nearest example, or `null` if the tag does not apply to it. */
export function matchTagModel(model: TagModel, fingerprint: Fingerprint): number | null {
  const example = findNearest(model.examples, fingerprint, MATCH_DISTANCE);
  if (!example || findNearest(model.refusals, fingerprint, example.distance - REFUSAL_MARGIN)) return null;
  return example.distance;
}

/** Models with equal keys give equal results. */
export function getModelKey({ examples, refusals, isMixed }: TagModel): string {
  const getText = ({ fingerprint }: Prototype): string => fingerprint.text;
  return JSON.stringify([examples.map(getText), refusals.map(getText), isMixed]);
}
