import { shallow } from 'zustand/vanilla/shallow';
import type { Yielder } from '../time/createYielder';
import { createCohort, MAX_TOLERANCE, selectCohortMembers, type Cohort } from './cohort';
import { MATCH_DISTANCE } from './distance';
import { decodeFingerprint } from './fingerprint';
import { getModelKey, matchTagModel, trainTagModel, type TagModel } from './tagModel';
import { collectTrainingSets, type LabeledFingerprint, type TrainingSet } from './trainingSet';

/**
 * A new cohort invalidates every result, so it is selected only once the recording count has changed by this fraction.
 */
const COHORT_RENEWAL_RATIO = 0.1;

/** Learns tags from examples. It caches its results, so each call repeats only the work that a change invalidated. */
interface TagSuggester {
  /** Learns from `recordings`, which are ordered newest first. Calls must not overlap. */
  trainModels(recordings: readonly LabeledFingerprint[], yielder: Yielder): Promise<void>;
  /** Compares `recording`, unless it has a tag, with the models that changed since its last comparison. */
  matchRecording(recording: LabeledFingerprint): void;
  /** The best tag from the last `matchRecording` that the user has not refused. A tagged recording has none. */
  getSuggestedTagId(recording: LabeledFingerprint): string | null;
}

interface TrainedTag {
  tagId: string;
  model: TagModel;
  isSecondary: boolean;
}

interface TagMatch {
  tag: TrainedTag;
  distance: number;
}

/**
 * The tolerance of `text` shifts all its distances equally and costs a comparison with the whole `cohort`. Distances
 * therefore assume `MAX_TOLERANCE`, and the true value is computed only if it can change the result.
 */
function findMatches(text: string, tags: readonly TrainedTag[], cohort: Cohort): TagMatch[] {
  const decodedFingerprint = tags.length > 0 ? decodeFingerprint(text) : null;
  if (!decodedFingerprint) return [];
  const fingerprint = { ...decodedFingerprint, tolerance: MAX_TOLERANCE };
  return tags.flatMap((tag) => {
    const distance = matchTagModel(tag.model, fingerprint);
    if (distance === null) return [];
    const requiredTolerance = distance + MAX_TOLERANCE - MATCH_DISTANCE;
    const isMatch =
      requiredTolerance < -MAX_TOLERANCE || requiredTolerance < cohort.applyTolerance(decodedFingerprint).tolerance;
    return isMatch ? { tag, distance } : [];
  });
}

/** A tag for one kind of sound precedes a mixed tag that includes that sound, and a primary tag a secondary one. */
function compareMatches(a: TagMatch, b: TagMatch): number {
  return (
    Number(a.tag.model.isMixed) - Number(b.tag.model.isMixed) ||
    Number(a.tag.isSecondary) - Number(b.tag.isSecondary) ||
    a.distance - b.distance ||
    (a.tag.tagId < b.tag.tagId ? -1 : 1)
  );
}

export function createTagSuggester(): TagSuggester {
  const trainingCache = new Map<string, { trainingSet: TrainingSet; tag: TrainedTag }>();
  const matchCache = new Map<string, { comparedTags: readonly TrainedTag[]; matches: readonly TagMatch[] }>();
  let tags: readonly TrainedTag[] = [];
  let cohort = createCohort([]);
  let cohortRecordingCount = 0;

  async function renewCohort(recordings: readonly LabeledFingerprint[], yielder: Yielder): Promise<void> {
    const texts = recordings.map(({ fingerprint }) => fingerprint).filter((text) => text !== null);
    if (Math.abs(texts.length - cohortRecordingCount) <= COHORT_RENEWAL_RATIO * cohortRecordingCount) return;
    cohort = createCohort(await selectCohortMembers(texts, yielder));
    cohortRecordingCount = texts.length;
    trainingCache.clear();
  }

  /** Returns the previous object if the model is unchanged, which keeps its entries in `matchCache` valid. */
  async function trainTag(tagId: string, trainingSet: TrainingSet, yielder: Yielder): Promise<TrainedTag> {
    const { isSecondary } = trainingSet;
    if (trainingCache.get(tagId)?.tag.isSecondary !== isSecondary) trainingCache.delete(tagId);
    const cacheEntry = trainingCache.get(tagId);
    if (
      cacheEntry &&
      shallow(cacheEntry.trainingSet.examples, trainingSet.examples) &&
      shallow(cacheEntry.trainingSet.refusals, trainingSet.refusals)
    ) {
      return cacheEntry.tag;
    }
    const model = await trainTagModel(trainingSet, cohort, yielder);
    const tag =
      cacheEntry && getModelKey(cacheEntry.tag.model) === getModelKey(model)
        ? cacheEntry.tag
        : { tagId, model, isSecondary };
    trainingCache.set(tagId, { trainingSet, tag });
    return tag;
  }

  return {
    async trainModels(recordings, yielder) {
      await renewCohort(recordings, yielder);
      const nextTags: TrainedTag[] = [];
      for (const [tagId, trainingSet] of collectTrainingSets(recordings)) {
        const tag = await trainTag(tagId, trainingSet, yielder);
        if (tag.model.examples.length > 0) nextTags.push(tag);
      }
      if (!shallow<readonly TrainedTag[]>(tags, nextTags)) tags = nextTags;
    },
    matchRecording({ fingerprint, tagIds }) {
      if (fingerprint === null || tagIds.length > 0) return;
      const cacheEntry = matchCache.get(fingerprint) ?? { comparedTags: [], matches: [] };
      if (cacheEntry.comparedTags === tags) return;
      const validMatches = cacheEntry.matches.filter(({ tag }) => tags.includes(tag));
      const changedTags = tags.filter((tag) => !cacheEntry.comparedTags.includes(tag));
      const matches = validMatches.concat(findMatches(fingerprint, changedTags, cohort)).sort(compareMatches);
      matchCache.set(fingerprint, { comparedTags: tags, matches });
    },
    getSuggestedTagId({ fingerprint, tagIds, refusedTagIds }) {
      if (fingerprint === null || tagIds.length > 0) return null;
      const match = matchCache.get(fingerprint)?.matches.find(({ tag }) => !refusedTagIds.includes(tag.tagId));
      return match?.tag.tagId ?? null;
    },
  };
}
