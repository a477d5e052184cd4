import { createRecording } from '../../../test/fakes/factories';
import { failStorage } from '../../../test/harness/captureDriver';
import { listIds, loadTestLibrary } from '../../../test/harness/testLibrary';

function createDatedRecording(day: number) {
  return createRecording({ id: `day-${day}`, createdAt: `2027-01-0${day}T12:00:00.000Z` });
}

test('added recordings take their position by date', async () => {
  const { library } = await loadTestLibrary([2, 4].map(createDatedRecording));

  await library.commitChange(() => ({ addedRecordings: [3, 1, 5].map(createDatedRecording) }));

  expect(listIds(library.store.getState().recordings)).toEqual(['day-5', 'day-4', 'day-3', 'day-2', 'day-1']);
});

test('tags are ordered by name, whatever their case or accents', async () => {
  const { library } = await loadTestLibrary([], [{ name: 'Zoo' }, { name: 'école' }, { name: 'attic' }]);

  expect(library.store.getState().tags.map(({ name }) => name)).toEqual(['attic', 'école', 'Zoo']);
});

test('memory and storage agree after a mixed change', async () => {
  const { library, loadStoredState } = await loadTestLibrary([1, 2].map(createDatedRecording), [{ id: 'garden' }]);

  await library.commitChange(() => ({
    addedRecordings: [createDatedRecording(3)],
    updatedRecordings: [{ ...createDatedRecording(2), note: 'Fox' }],
    removedRecordingIds: ['day-1'],
    removedTagIds: ['garden'],
  }));

  expect(library.store.getState()).toMatchObject({ recordings: [{ id: 'day-3' }, { note: 'Fox' }], tags: [] });
  expect(await loadStoredState()).toEqual(library.store.getState());
});

test('a failed write rejects and changes nothing', async () => {
  const { library, phone } = await loadTestLibrary([{ id: 'a' }]);
  failStorage(phone, 'writeBatch');

  await expect(library.commitChange(() => ({ removedRecordingIds: ['a'] }))).rejects.toThrow('Injected I/O error');

  expect(library.getRecording('a')).toBeDefined();
  expect(listIds(library.store.getState().recordings)).toEqual(['a']);
});

test('an empty change opens no transaction', async () => {
  const { library, phone } = await loadTestLibrary();

  await library.commitChange(() => ({ updatedRecordings: [] }));

  expect(phone.keyValueStore.statistics.transactionCount).toBe(0);
});

test('an updated row with another createdAt moves to its position', async () => {
  const { library } = await loadTestLibrary([{ id: 'a' }, { id: 'b' }]);

  await library.commitChange(() => ({
    updatedRecordings: [{ ...library.getRecording('a')!, createdAt: '2020-01-01T00:00:00.000Z' }],
  }));

  expect(listIds(library.store.getState().recordings)).toEqual(['b', 'a']);
});
