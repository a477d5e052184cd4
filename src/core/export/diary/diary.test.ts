import { createIncident, createRecording, createSession, createTag } from '../../../../test/fakes/factories';
import type { Recording } from '../../library/recording';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../time/units';
import { createDiary, findCoverRecording, getDiaryTotals } from './diary';
import type { DiaryScope } from './diaryScope';

const START_MS = Date.parse('2027-01-04T22:00:00Z');
const FIRST_DAY_INDEX = Math.floor(START_MS / DAY_MS);
const SESSION_SCOPE: DiaryScope = { type: 'session', sessionId: 'night' };

/** One incident before midnight and one after. */
const session = createSession({
  id: 'night',
  startMs: START_MS,
  incidents: [
    createIncident({ startMs: START_MS + HOUR_MS, endMs: START_MS + HOUR_MS + 2 * MINUTE_MS, peakLevel: 70 }),
    createIncident({ startMs: START_MS + 4 * HOUR_MS, endMs: START_MS + 4 * HOUR_MS + MINUTE_MS, peakLevel: 90 }),
  ],
  gaps: [{ startMs: START_MS + 6 * HOUR_MS, endMs: START_MS + 7 * HOUR_MS }],
});

function createClip(minutesAfterStart: number, overrides: Partial<Recording> = {}) {
  const createdAt = new Date(START_MS + minutesAfterStart * MINUTE_MS).toISOString();
  return createRecording({ createdAt, sessionId: 'night', ...overrides });
}

function createNightDiary(scope: DiaryScope, recordingsOldestFirst: Recording[] = []) {
  const tags = [createTag({ id: 'dog', name: 'Dog' }), createTag({ id: 'music', name: 'Music' })];
  return createDiary(scope, { sessions: [session], recordings: [...recordingsOldestFirst].reverse() }, tags)!;
}

function createDayScope(dayIndex: number): DiaryScope {
  return { type: 'dayRange', range: { firstDayIndex: dayIndex, lastDayIndex: dayIndex } };
}

test('counts incidents that have no recording', () => {
  expect(createNightDiary(SESSION_SCOPE).incidents).toHaveLength(2);
});

test('totals the incidents, and the time listened without gaps', () => {
  const totals = getDiaryTotals(createNightDiary(SESSION_SCOPE));

  expect(totals).toEqual({ incidentDurationSec: 180, listenedSec: 7 * 3600, peakLevel: 90 });
});

test('numbers incidents from the oldest session on', () => {
  const laterSession = createSession({
    startMs: START_MS + DAY_MS,
    incidents: [createIncident({ startMs: START_MS + DAY_MS, endMs: START_MS + DAY_MS, peakLevel: 61 })],
  });

  const diary = createDiary(
    createDayScope(FIRST_DAY_INDEX + 1),
    { sessions: [laterSession, session], recordings: [] },
    [],
  );

  expect(diary?.incidents.map(({ reference, peakLevel }) => `${reference}: ${peakLevel}`)).toEqual([
    '1: 70',
    '2: 90',
    '3: 61',
  ]);
});

test('gives an incident each tag of its recordings once', () => {
  const recordings = [createClip(60, { tagIds: ['music', 'dog'] }), createClip(61, { tagIds: ['dog'] })];

  expect(createNightDiary(SESSION_SCOPE, recordings).incidents[0]?.tagNames).toEqual(['Dog', 'Music']);
});

test('counts a recording that covers two incidents once', () => {
  const diary = createNightDiary(SESSION_SCOPE, [createClip(60, { durationSec: 4 * 3600 })]);

  expect(diary.incidents.map(({ recordings }) => recordings.length)).toEqual([1, 1]);
  expect(diary.recordingCount).toBe(1);
});

test('takes the picture from the loudest recording that has a thumbnail', () => {
  const expected = createClip(61, { peakLevel: 70 });
  const recordings = [
    createClip(60, { peakLevel: 65 }),
    expected,
    createClip(62, { peakLevel: 99, thumbnailPath: null }),
  ];

  expect(findCoverRecording(createNightDiary(SESSION_SCOPE, recordings).incidents[0]!)).toBe(expected);
});

describe('a date range', () => {
  test.each([
    ['starts', FIRST_DAY_INDEX],
    ['ends', FIRST_DAY_INDEX + 1],
  ])('includes the whole of a night that only %s in it', (_, dayIndex) => {
    const recordings = [createClip(60), createClip(240)];

    expect(createNightDiary(createDayScope(dayIndex), recordings)).toEqual(createNightDiary(SESSION_SCOPE, recordings));
  });

  test.each<[string, Partial<Recording>]>([
    ['a manual recording during a session', { trigger: 'manual' }],
    ['a manual recording without a session', { trigger: 'manual', sessionId: null }],
    ['a recording of a deleted session', { sessionId: 'deleted' }],
  ])('lists %s among the other recordings', (_, overrides) => {
    const recording = createClip(10, overrides);

    const diary = createNightDiary(createDayScope(FIRST_DAY_INDEX), [recording]);

    expect(diary.otherEntries).toMatchObject([{ reference: 'R1', recordings: [recording] }]);
  });

  test('uses the date at the place of the recording', () => {
    const recording = createRecording({ createdAt: '2027-01-06T20:00:00.000Z', utcOffsetMinutes: 9 * 60 });

    expect(createNightDiary(createDayScope(FIRST_DAY_INDEX + 3), [recording]).recordingCount).toBe(1);
  });

  test('gives no diary if it holds nothing', () => {
    expect(createNightDiary(createDayScope(FIRST_DAY_INDEX + 2), [createClip(60)])).toBeNull();
  });
});

describe('a selection', () => {
  const recordings = [createClip(60), createClip(240), createClip(240.5, { id: 'selected' })];
  const scope: DiaryScope = { type: 'selection', recordingIds: ['selected'] };

  test('gives the whole incidents that hold its recordings', () => {
    const { startMs, endMs, peak } = session.incidents[1]!;

    expect(createNightDiary(scope, recordings).incidents).toMatchObject([
      { start: { epochMs: startMs }, end: { epochMs: endMs }, peakLevel: peak!.level },
    ]);
  });

  test('leaves out unselected recordings of those incidents', () => {
    expect(createNightDiary(scope, recordings).incidents[0]?.recordings).toMatchObject([{ id: 'selected' }]);
  });
});
