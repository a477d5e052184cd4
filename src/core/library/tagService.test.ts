import { listIds, loadTestLibrary } from '../../../test/harness/testLibrary';
import { TAG_COLORS } from './tag';

function loadTaggedLibrary() {
  return loadTestLibrary(
    [{ id: 'a', tagIds: ['garden', 'fox'] }, { id: 'b' }],
    [
      { id: 'garden', name: 'Garden' },
      { id: 'fox', name: 'Fox' },
    ],
  );
}

test('of two simultaneous additions of one name only the first is stored', async () => {
  const { tags, loadStoredState } = await loadTestLibrary();

  await Promise.allSettled([tags.addTag('Owl', TAG_COLORS.red), tags.addTag('OWL', TAG_COLORS.blue)]);

  expect((await loadStoredState()).tags).toMatchObject([{ name: 'Owl' }]);
});

test('updateTag rejects the name of another tag', async () => {
  const { tags, library } = await loadTaggedLibrary();
  const [foxTag] = library.store.getState().tags;

  await expect(tags.updateTag(foxTag!, 'garden', foxTag!.color)).rejects.toThrow('name is invalid (duplicate)');
});

test('setTagApplied writes only the rows that change, and ignores unknown ids', async () => {
  const { tags, phone, loadStoredState } = await loadTaggedLibrary();

  await tags.setTagApplied(['a', 'b', 'deleted'], 'garden', true);

  expect(phone.keyValueStore.statistics.writtenRowCount).toBe(1);
  expect((await loadStoredState()).recordings).toMatchObject([{ tagIds: ['garden', 'fox'] }, { tagIds: ['garden'] }]);
});

test('applyTagChanges adds one tag and removes another in one transaction', async () => {
  const { tags, phone, loadStoredState } = await loadTaggedLibrary();

  await tags.applyTagChanges(['a', 'b'], new Map(Object.entries({ garden: false, fox: true })));

  expect((await loadStoredState()).recordings).toMatchObject([{ tagIds: ['fox'] }, { tagIds: ['fox'] }]);
  expect(phone.keyValueStore.statistics.transactionCount).toBe(1);
});

test('deleteTag removes the tag and its uses in one transaction', async () => {
  const { tags, phone, loadStoredState } = await loadTaggedLibrary();

  await tags.deleteTag('garden');

  const state = await loadStoredState();
  expect(listIds(state.tags)).toEqual(['fox']);
  expect(state.recordings).toMatchObject([{ tagIds: ['fox'] }, { tagIds: [] }]);
  expect(phone.keyValueStore.statistics.transactionCount).toBe(1);
});
