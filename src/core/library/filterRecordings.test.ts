import { createRecording, createTag } from '../../../test/fakes/factories';
import { listIds } from '../../../test/harness/testLibrary';
import { DAY_MS } from '../time/units';
import { EMPTY_FILTER, filterRecordings, type RecordingFilter } from './filterRecordings';

const TAGS = [createTag({ id: 'garden', name: 'Garden' }), createTag({ id: 'dog', name: 'Собака' })];
const RECORDINGS = [
  createRecording({ id: 'a', note: 'Fox by the café', tagIds: ['garden'], isWatched: true }),
  createRecording({ id: 'b', note: 'Neighbour’s fox (again?)', tagIds: ['dog'] }),
  createRecording({ id: 'c', createdAt: '2027-01-03T02:00:00.000Z' }),
];

function findIds(filter: Partial<RecordingFilter>) {
  return listIds(filterRecordings(RECORDINGS, TAGS, { ...EMPTY_FILTER, ...filter }));
}

test.each([
  ['keeps everything for blank text', '  ', ['a', 'b', 'c']],
  ['ignores case', 'FOX', ['a', 'b']],
  ['ignores accents', 'cafe', ['a']],
  ['ignores the style of quotes', "neighbour's", ['b']],
  ['finds a part of a tag name in any script', 'соб', ['b']],
  ['needs every word, in the note or in a tag', 'garden fox', ['a']],
  ['takes pattern characters literally', '(again?', ['b']],
])('search %s', (_, searchText, expectedIds) => {
  expect(findIds({ searchText })).toEqual(expectedIds);
});

test('any one of several tags matches', () => {
  expect(findIds({ tagIds: ['garden', 'dog'] })).toEqual(['a', 'b']);
});

test('a date includes the hours after its midnight', () => {
  const dayIndex = Date.parse('2027-01-02') / DAY_MS;

  expect(findIds({ dayRange: { firstDayIndex: dayIndex, lastDayIndex: dayIndex } })).toEqual(['c']);
});

test('different filters must all match', () => {
  expect(findIds({ searchText: 'fox', isUnwatchedOnly: true })).toEqual(['b']);
});
