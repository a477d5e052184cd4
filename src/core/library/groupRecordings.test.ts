import { createRecording, createTag } from '../../../test/fakes/factories';
import { listIds } from '../../../test/harness/testLibrary';
import { groupRecordings, listDistinctRecordings, type SortOrder } from './groupRecordings';
import type { Recording } from './recording';

const TAGS = ['barking', 'garden', 'unused'].map((name) => createTag({ id: name, name }));

function groupIds(rows: Partial<Recording>[], sortBy: SortOrder['sortBy'], sortDir: SortOrder['sortDir']) {
  return groupRecordings(rows.map(createRecording), TAGS, { sortBy, sortDir }).map((group) =>
    listIds(group.recordings),
  );
}

test('a session is one group across midnight', () => {
  const rows = [
    { id: 'a', sessionId: 'second', nightIndex: 5, createdAt: '2027-01-02T08:00:00.000Z' },
    { id: 'b', sessionId: 'second', nightIndex: 5, createdAt: '2027-01-01T23:00:00.000Z' },
    { id: 'c', sessionId: 'first', nightIndex: 5, createdAt: '2027-01-01T14:00:00.000Z' },
  ];

  expect(groupIds(rows, 'date', 'desc')).toEqual([['a', 'b'], ['c']]);
  expect(groupIds(rows, 'date', 'asc')).toEqual([['c'], ['b', 'a']]);
});

test('overlapping sessions of two phones stay one group each', () => {
  const rows = ['first', 'second', 'first'].map((sessionId, index) => ({ id: `${index}`, sessionId }));

  expect(groupIds(rows, 'date', 'desc')).toEqual([['0', '2'], ['1']]);
});

test('groups of recordings without a session change at 06:00', () => {
  const rows = [
    { id: 'a', createdAt: '2027-01-02T06:00:00.000Z' },
    { id: 'b', createdAt: '2027-01-02T05:59:59.999Z' },
    { id: 'c', createdAt: '2027-01-01T23:00:00.000Z' },
  ];

  expect(groupIds(rows, 'date', 'desc')).toEqual([['a'], ['b', 'c']]);
});

describe('a recording with two tags', () => {
  const rows = [
    { id: 'a', tagIds: ['garden'] },
    { id: 'b', tagIds: ['garden', 'barking'] },
  ];

  test('appears under each', () => {
    expect(groupIds(rows, 'tag', 'asc')).toEqual([['b'], ['a', 'b']]);
  });

  test('counts once', () => {
    const groups = groupRecordings(rows.map(createRecording), TAGS, { sortBy: 'tag', sortDir: 'asc' });

    expect(listIds(listDistinctRecordings(groups))).toEqual(['b', 'a']);
  });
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

test('loudness in dB comes before, and apart from, loudness as a level', () => {
  const rows = [
    { id: 'a', peakLevel: 100 },
    { id: 'b', peakLevel: 0, peakAboveBackgroundDb: 9 },
    { id: 'c', peakLevel: 0, peakAboveBackgroundDb: 20 },
  ];

  expect(groupIds(rows, 'loudness', 'desc')).toEqual([['c', 'b'], ['a']]);
});

test.each(['date', 'length', 'tag', 'loudness'] as const)('no recordings give no group by %s', (sortBy) => {
  expect(groupIds([], sortBy, 'desc')).toEqual([]);
});
