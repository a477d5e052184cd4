import { createRecording } from '../../../test/fakes/factories';
import { getUsageByKind, listCleanupCandidates } from './storageUsage';

const NOW_MS = Date.parse('2027-01-31T12:00:00.000Z');

test('usage is summed by kind', () => {
  const recordings = [
    createRecording({ sizeBytes: 500 }),
    createRecording({ sizeBytes: 700 }),
    createRecording({ kind: 'audio', sizeBytes: 30 }),
  ];

  expect(getUsageByKind(recordings)).toEqual([
    { kind: 'video', recordingCount: 2, sizeBytes: 1200 },
    { kind: 'audio', recordingCount: 1, sizeBytes: 30 },
    { kind: 'photo', recordingCount: 0, sizeBytes: 0 },
  ]);
});

test.each([
  ['older than 30 days', {}, 1],
  ['exactly 30 days old', { createdAt: '2027-01-01T12:00:00.000Z' }, 0],
  ['with a tag', { tagIds: ['fox'] }, 0],
  ['with a note', { note: 'Fox' }, 0],
  ['with a note of white space', { note: ' ' }, 1],
])('cleanup candidates of a recording %s', (_, overrides, expectedCount) => {
  const recording = createRecording({ createdAt: '2027-01-01T11:59:59.999Z', ...overrides });

  expect(listCleanupCandidates([recording], 30, NOW_MS)).toHaveLength(expectedCount);
});
