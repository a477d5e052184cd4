import { createRecording } from '../../../test/fakes/factories';
import { createFingerprint } from '../../../test/fakes/fingerprints';
import { loadTestLibrary } from '../../../test/harness/testLibrary';

const DOG = 0;
const DOOR = 1;

/** Three tagged barks, two untagged barks, a door, and a recording without a fingerprint. */
async function loadLibrary() {
  const services = await loadTestLibrary(
    [
      ...[1, 2, 3].map((index) => ({
        id: `example-${index}`,
        fingerprint: createFingerprint(DOG, index),
        tagIds: ['dog'],
      })),
      { id: 'bark-1', fingerprint: createFingerprint(DOG, 4) },
      { id: 'bark-2', fingerprint: createFingerprint(DOG, 5) },
      { id: 'door', fingerprint: createFingerprint(DOOR) },
      { id: 'old', fingerprint: null },
    ],
    [{ id: 'dog' }],
  );
  const getSuggestions = () => Object.fromEntries(services.similarity.suggestions.getState());
  return {
    ...services,
    getSuggestions,
    async waitForSuggestions() {
      await services.phone.clock.advanceBy(0);
      return getSuggestions();
    },
    addBark: () =>
      services.library.commitChange(() => ({
        addedRecordings: [createRecording({ id: 'bark-3', fingerprint: createFingerprint(DOG, 6) })],
      })),
  };
}

async function observeLibrary() {
  const services = await loadLibrary();
  const unsubscribe = services.similarity.suggestions.subscribe(() => {});
  await services.waitForSuggestions();
  return { ...services, unsubscribe };
}

describe('suggestions', () => {
  test('names the tag for each untagged recording that sounds like its examples', async () => {
    const { getSuggestions } = await observeLibrary();

    expect(getSuggestions()).toEqual({ 'bark-1': 'dog', 'bark-2': 'dog' });
  });

  test('writes nothing until the user answers', async () => {
    const { phone } = await observeLibrary();

    expect(phone.keyValueStore.statistics.transactionCount).toBe(0);
  });

  test('includes a new recording', async () => {
    const { addBark, waitForSuggestions } = await observeLibrary();

    await addBark();

    expect(await waitForSuggestions()).toHaveProperty('bark-3', 'dog');
  });

  test('keeps its state object through an unrelated edit', async () => {
    const { library, similarity, waitForSuggestions } = await observeLibrary();
    const state = similarity.suggestions.getState();

    await library.commitChange(() => ({ updatedRecordings: [{ ...library.getRecording('bark-1')!, note: 'Loud' }] }));
    await waitForSuggestions();

    expect(similarity.suggestions.getState()).toBe(state);
  });

  test('withdraws a tag that has fewer than three examples left', async () => {
    const { library, waitForSuggestions } = await observeLibrary();

    await library.commitChange(() => ({ removedRecordingIds: ['example-1'] }));

    expect(await waitForSuggestions()).toEqual({});
  });

  test('drops a deleted tag at once', async () => {
    const { tags, getSuggestions } = await observeLibrary();

    await tags.deleteTag('dog');

    expect(getSuggestions()).toEqual({});
  });

  test('computes nothing without a subscriber', async () => {
    const { addBark, unsubscribe, waitForSuggestions } = await observeLibrary();

    unsubscribe();
    await addBark();

    expect(await waitForSuggestions()).not.toHaveProperty('bark-3');
  });

  test('defers its work until the app returns to the foreground', async () => {
    const { addBark, phone, waitForSuggestions } = await observeLibrary();

    phone.setVisibility('background');
    await addBark();
    expect(await waitForSuggestions()).not.toHaveProperty('bark-3');

    phone.setVisibility('foreground');
    expect(await waitForSuggestions()).toHaveProperty('bark-3', 'dog');
  });
});

describe.each([
  ['confirmSuggestions', 'tagIds'],
  ['refuseSuggestions', 'refusedTagIds'],
] as const)('%s', (method, field) => {
  test(`stores ${field} with its edit time`, async () => {
    const { similarity, loadStoredState, phone } = await loadLibrary();

    await similarity[method](['bark-1', 'bark-2', 'deleted'], 'dog');

    const { recordings } = await loadStoredState();
    const expected = {
      tagIds: [],
      refusedTagIds: [],
      [field]: ['dog'],
      updatedAtMs: { [field]: phone.clock.getEpochMs() },
    };
    expect(recordings.filter(({ id }) => id.startsWith('bark'))).toMatchObject([expected, expected]);
  });

  test('removes only the answered suggestion', async () => {
    const { similarity, waitForSuggestions } = await observeLibrary();

    await similarity[method](['bark-1'], 'dog');

    expect(await waitForSuggestions()).toEqual({ 'bark-2': 'dog' });
  });

  test('adds the tag id once if it is called twice', async () => {
    const { library, similarity } = await loadLibrary();

    await Promise.all([similarity[method](['bark-1'], 'dog'), similarity[method](['bark-1'], 'dog')]);

    expect(library.getRecording('bark-1')![field]).toEqual(['dog']);
  });

  test('ignores a tag that was deleted', async () => {
    const { library, similarity } = await loadLibrary();

    await similarity[method](['bark-1'], 'deleted');

    expect(library.getRecording('bark-1')![field]).toEqual([]);
  });
});

describe('listSimilarRecordings', () => {
  test('lists the other recordings with a fingerprint, most similar first', async () => {
    const { library, similarity } = await loadLibrary();
    const copy = createRecording({ id: 'copy', fingerprint: library.getRecording('bark-1')!.fingerprint });
    await library.commitChange(() => ({ addedRecordings: [copy] }));

    expect(await similarity.listSimilarRecordings('bark-1')).toEqual([
      { recordingId: 'copy', similarity: 'high' },
      ...new Array(4).fill({ recordingId: expect.stringMatching(/example|bark-2/), similarity: 'high' }),
      { recordingId: 'door', similarity: 'low' },
    ]);
  });

  test.each(['old', 'deleted'])('lists nothing for the %s recording', async (recordingId) => {
    const { similarity } = await loadLibrary();

    expect(await similarity.listSimilarRecordings(recordingId)).toEqual([]);
  });
});
