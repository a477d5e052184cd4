import { createFingerprint } from '../../../test/fakes/fingerprints';
import { createTagSuggester } from './tagSuggester';
import type { LabeledFingerprint } from './trainingSet';

const DOG = 0;
const DOOR = 1;
const MUSIC = 2;

let occurrenceCount = 0;

function createRow(sourceIndex: number, tagIds: string[] = [], refusedTagIds: string[] = []): LabeledFingerprint {
  return { fingerprint: createFingerprint(sourceIndex, occurrenceCount++), tagIds, refusedTagIds };
}

function createExamples(count: number, sourceIndex: number, ...tagIds: string[]) {
  return Array.from({ length: count }, () => createRow(sourceIndex, tagIds));
}

/** Differs from `DOG` in the peaks of its upper 20 bands, and still matches it. */
function createOtherDog(refusedTagIds: string[] = []): LabeledFingerprint {
  const fingerprint = createRow(DOG).fingerprint!.slice(0, -20) + createRow(MUSIC).fingerprint!.slice(-20);
  return { fingerprint, tagIds: [], refusedTagIds };
}

async function suggestTags(examples: LabeledFingerprint[], queries: LabeledFingerprint[]) {
  const suggester = createTagSuggester();
  await suggester.trainModels([...queries, ...examples], { isDue: () => false, yieldToEventLoop: async () => {} });
  queries.forEach(suggester.matchRecording);
  return queries.map(suggester.getSuggestedTagId);
}

function suggestForEachSource(examples: LabeledFingerprint[]) {
  return suggestTags(examples, [createRow(DOG), createRow(DOOR), createRow(MUSIC)]);
}

test('suggests each tag for its own sound, and none for an unknown sound', async () => {
  const examples = [...createExamples(3, DOG, 'dog'), ...createExamples(3, DOOR, 'door')];

  expect(await suggestForEachSource(examples)).toEqual(['dog', 'door', null]);
});

test('suggests nothing from two examples', async () => {
  expect(await suggestForEachSource(createExamples(2, DOG, 'dog'))).toEqual([null, null, null]);
});

test.each([null, '1:damaged'])('does not count an example whose fingerprint is %s', async (fingerprint) => {
  const examples = [...createExamples(2, DOG, 'dog'), { ...createRow(DOG, ['dog']), fingerprint }];

  expect(await suggestForEachSource(examples)).toEqual([null, null, null]);
});

test.each([null, '1:damaged'])('suggests nothing for a recording whose fingerprint is %s', async (fingerprint) => {
  expect(await suggestTags(createExamples(3, DOG, 'dog'), [{ ...createRow(DOG), fingerprint }])).toEqual([null]);
});

test('suggests nothing for a recording that has a tag', async () => {
  expect(await suggestTags(createExamples(3, DOG, 'dog'), [createRow(DOG, ['loud'])])).toEqual([null]);
});

test.each([1, 10])('suggests nothing from a tag on dissimilar sounds, with %d of each', async (count) => {
  const examples = [DOG, DOOR, MUSIC].flatMap((sourceIndex) => createExamples(count, sourceIndex, 'council'));

  expect(await suggestForEachSource(examples)).toEqual([null, null, null]);
});

test('ignores one example that was tagged by mistake', async () => {
  const examples = [...createExamples(5, DOG, 'dog'), createRow(DOOR, ['dog'])];

  expect(await suggestForEachSource(examples)).toEqual(['dog', null, null]);
});

test('learns a second source of an established tag from three examples', async () => {
  const examples = [...createExamples(3, DOOR, 'neighbour'), ...createExamples(50, DOG, 'neighbour')];

  expect(await suggestForEachSource(examples)).toEqual(['neighbour', 'neighbour', null]);
});

test('learns each source of a tag that has hundreds of examples', async () => {
  const examples = [DOG, DOOR, 3, 4].flatMap((sourceIndex) => createExamples(75, sourceIndex, 'neighbour'));

  expect(await suggestForEachSource(examples)).toEqual(['neighbour', 'neighbour', null]);
});

test('keeps a frequent source when 100 newer dissimilar sounds have the same tag', async () => {
  const dissimilarExamples = Array.from({ length: 100 }, (_, index) => createRow(MUSIC + index, ['noise']));

  expect(await suggestForEachSource([...dissimilarExamples, ...createExamples(30, DOG, 'noise')])).toEqual([
    'noise',
    null,
    null,
  ]);
});

test('prefers the tag of one sound to a mixed tag that includes it', async () => {
  const examples = [
    ...createExamples(30, DOG, 'neighbour', 'dog'),
    ...createExamples(30, DOOR, 'neighbour', 'door'),
    ...createExamples(30, MUSIC, 'neighbour'),
  ];

  expect(await suggestForEachSource(examples)).toEqual(['dog', 'door', 'neighbour']);
});

test('suggests nothing from a tag that spans two other tags, even if it is mostly on one sound', async () => {
  const examples = [...createExamples(5, MUSIC, 'council', 'music'), createRow(DOG, ['council', 'dog'])];

  expect(await suggestTags(examples, [createRow(MUSIC), createRow(MUSIC, [], ['music'])])).toEqual(['music', null]);
});

test('prefers a tag to one that is only on some of its recordings', async () => {
  const councilExamples = createExamples(3, MUSIC, 'council', 'music');
  const query = { ...councilExamples[0]!, tagIds: [] };

  expect(await suggestTags([...councilExamples, createRow(MUSIC, ['music'])], [query])).toEqual(['music']);
});

test('suggests a tag for a whole library of one sound', async () => {
  const suggestions = await suggestTags(createExamples(3, DOG, 'dog'), createExamples(300, DOG));

  expect(new Set(suggestions)).toEqual(new Set(['dog']));
});

describe('a similar source', () => {
  test('gets the suggestion', async () => {
    expect(await suggestTags(createExamples(3, DOG, 'dog'), [createOtherDog()])).toEqual(['dog']);
  });

  test('loses it once one of its recordings is refused, while the tagged source keeps it', async () => {
    const examples = [...createExamples(3, DOG, 'dog'), createOtherDog(['dog'])];

    expect(await suggestTags(examples, [createOtherDog(), createRow(DOG)])).toEqual([null, 'dog']);
  });
});

test('suggests the second best tag after the best was refused', async () => {
  const examples = createExamples(3, DOG, 'barking', 'dog');

  expect(await suggestTags(examples, [createRow(DOG, [], ['barking'])])).toEqual(['dog']);
});
