import { createRecording, createTag } from '../../../test/fakes/factories';
import { listIds } from '../../../test/harness/testLibrary';
import { groupRecordings, type SortOrder } from './groupRecordings';
import type { Recording } from './recording';

const TAGS = ['barking', 'garden', 'unused'].map((name) => createTag({ id: name, name }));

function groupIds(rows: Partial<Recording>[], sortBy: SortOrder['sortBy'], sortDir: SortOrder['sortDir']) {
  return groupRecordings(rows.map(createRecording), TAGS, { sortBy, sortDir }).map((group) =>
    listIds(group.recordings),
  );
}

test('date groups change at local midnight', () => {
  const rows = [
    { id: 'a', createdAt: '2026-07-02T08:00:00.000Z', utcOffsetMinutes: 60 },
    { id: 'b', createdAt: '2026-07-01T23:00:00.000Z', utcOffsetMinutes: 60 },
    { id: 'c', createdAt: '2026-07-01T22:59:59.999Z', utcOffsetMinutes: 60 },
  ];

  expect(groupIds(rows, 'date', 'desc')).toEqual([['a', 'b'], ['c']]);
  expect(groupIds(rows, 'date', 'asc')).toEqual([['c'], ['b', 'a']]);
});

test('a recording appears once, under its first tag by name', () => {
  const rows = [
    { id: 'a', tagIds: ['garden'] },
    { id: 'b', tagIds: ['garden', 'barking'] },
  ];

  expect(groupIds(rows, 'tag', 'asc')).toEqual([['b'], ['a']]);
});

test.each(['asc', 'desc'] as const)('recordings without a known tag come last in %s order', (sortDir) => {
  const rows = [{ id: 'a' }, { id: 'b', tagIds: ['deleted'] }, { id: 'c', tagIds: ['garden'] }];

  expect(groupIds(rows, 'tag', sortDir)).toEqual([['c'], ['a', 'b']]);
});

test.each(['asc', 'desc'] as const)('by length in %s order photos come last and ties stay newest first', (sortDir) => {
  const rows: Partial<Recording>[] = [
    { id: 'a', kind: 'photo' },
    { id: 'b', durationSec: 9 },
    { id: 'c', durationSec: 9 },
  ];

  expect(groupIds(rows, 'length', sortDir)).toEqual([['b', 'c', 'a']]);
});

test('loudness sorts numerically', () => {
  const rows = [
    { id: 'a', peakLevel: 9 },
    { id: 'b', peakLevel: 100 },
    { id: 'c', peakLevel: 20 },
  ];

  expect(groupIds(rows, 'loudness', 'desc')).toEqual([['b', 'c', 'a']]);
});

test.each(['date', 'length', 'tag', 'loudness'] as const)('no recordings give no group by %s', (sortBy) => {
  expect(groupIds([], sortBy, 'desc')).toEqual([]);
});
