import type { Recording } from '../library/recording';

export type LabeledFingerprint = Pick<Recording, 'fingerprint' | 'tagIds' | 'refusedTagIds'>;

export interface TrainingSet {
  /** Stored fingerprints, oldest first, so that a new recording seldom changes the prototypes. */
  examples: string[];
  refusals: string[];
  /** True if every example has another tag too. */
  isSecondary: boolean;
  /** The tags that every example has, this one included. */
  commonTagIds: string[];
}

/**
 * Returns the training set of each tag, by tag id. `recordings` is ordered newest first. A secondary tag that spans
 * several other tags, as "For the council" spans "Dog" and "Music", names no sound and is omitted.
 */
export function collectTrainingSets(recordings: readonly LabeledFingerprint[]): Map<string, TrainingSet> {
  const trainingSets = new Map<string, TrainingSet>();
  function getTrainingSet(tagId: string): TrainingSet {
    const trainingSet = trainingSets.get(tagId) ?? { examples: [], refusals: [], isSecondary: true, commonTagIds: [] };
    trainingSets.set(tagId, trainingSet);
    return trainingSet;
  }

  const labeledRecordings = recordings.filter(({ tagIds, refusedTagIds }) => tagIds.length + refusedTagIds.length > 0);
  for (const { fingerprint, tagIds, refusedTagIds } of labeledRecordings.reverse()) {
    if (fingerprint === null) continue;
    for (const tagId of tagIds) {
      const trainingSet = getTrainingSet(tagId);
      const { examples, commonTagIds } = trainingSet;
      trainingSet.commonTagIds = examples.length === 0 ? tagIds : commonTagIds.filter((id) => tagIds.includes(id));
      trainingSet.isSecondary &&= tagIds.length > 1;
      examples.push(fingerprint);
    }
    for (const tagId of refusedTagIds) {
      if (!tagIds.includes(tagId)) getTrainingSet(tagId).refusals.push(fingerprint);
    }
  }
  return new Map(
    [...trainingSets].filter(([, { isSecondary, commonTagIds }]) => !isSecondary || commonTagIds.length > 1),
  );
}
