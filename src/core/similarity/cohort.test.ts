import { createFingerprint } from '../../../test/fakes/fingerprints';
import { createCohort, selectCohortMembers } from './cohort';
import { computeDistance } from './distance';
import { decodeFingerprint } from './fingerprint';
import { matchTagModel, trainTagModel } from './tagModel';
import { createTagSuggester } from './tagSuggester';
import { collectTrainingSets } from './trainingSet';

const YIELDER = { isDue: () => false, yieldToEventLoop: async () => {} };
const DOG_TEXTS = Array.from({ length: 300 }, (_, index) => createFingerprint(0, index));

function selectMembers(texts: string[]) {
  return selectCohortMembers(texts, YIELDER);
}

/** How much a library of one dog changes the distance between two occurrences of `sourceIndex`. */
async function measureDistanceChange(sourceIndex: number) {
  const { applyTolerance } = createCohort(await selectMembers(DOG_TEXTS));
  const first = decodeFingerprint(createFingerprint(sourceIndex, 1))!;
  const second = decodeFingerprint(createFingerprint(sourceIndex, 2))!;
  return computeDistance(applyTolerance(first), applyTolerance(second)) - computeDistance(first, second);
}

test('includes a rare sound beside 8 of the most frequent one', async () => {
  const members = await selectMembers([...DOG_TEXTS, createFingerprint(1)]);

  expect(members.map(({ text }) => text)).toEqual([...DOG_TEXTS.slice(0, 8), createFingerprint(1)]);
});

test('adds at most 1.4 to the distance between common sounds', async () => {
  expect(await measureDistanceChange(0)).toBeCloseTo(1.4);
});

test('subtracts at most 1.4 from the distance between distinctive sounds', async () => {
  expect(await measureDistanceChange(1)).toBeCloseTo(-1.4);
});

test('the suggester, which skips most tolerances, matches as if it had applied each', async () => {
  const recordings = Array.from({ length: 300 }, (_, index) => ({
    fingerprint: createFingerprint(0, index, 5),
    tagIds: index < 5 ? ['dog'] : [],
    refusedTagIds: [],
  }));
  const untaggedRecordings = recordings.slice(5);
  const cohort = createCohort(await selectMembers(recordings.map(({ fingerprint }) => fingerprint)));
  const model = await trainTagModel(collectTrainingSets(recordings).get('dog')!, cohort, YIELDER);
  const expectedTagIds = untaggedRecordings.map(({ fingerprint }) =>
    matchTagModel(model, cohort.applyTolerance(decodeFingerprint(fingerprint)!)) === null ? null : 'dog',
  );
  const suggester = createTagSuggester();

  await suggester.trainModels(recordings, YIELDER);
  untaggedRecordings.forEach(suggester.matchRecording);

  expect(new Set(expectedTagIds)).toEqual(new Set(['dog', null]));
  expect(untaggedRecordings.map(suggester.getSuggestedTagId)).toEqual(expectedTagIds);
});
