import fc from 'fast-check';
import { createIncident, createRecording, createSession, createTag } from '../../../../test/fakes/factories';
import { describeNoise } from '../../format/noiseText';
import type { Recording } from '../../library/recording';
import type { Incident } from '../../sessions/incident';
import { createNights } from '../../sessions/nights';
import type { ReportSource } from '../../sessions/sessionReport';
import { DAY_MS, HOUR_MS, MINUTE_MS, SECOND_MS } from '../../time/units';
import { createDiary, listClips, type Diary } from './diary';
import { formatClipLabels } from './diaryClip';
import type { TypeIds } from './diaryScope';
import { describeDiarySummary, describeOmissions } from './diaryText';

const FIRST_NIGHT_INDEX = Date.parse('2026-11-02') / DAY_MS;
const TAGS = [createTag({ id: 'dog', name: 'Barking' }), createTag({ id: 'music', name: 'Music' })];

function getStartMs(nightNumber: number) {
  return (FIRST_NIGHT_INDEX + nightNumber) * DAY_MS + 23 * HOUR_MS;
}

/** From 23:00, with a one-minute incident on each whole hour. */
function createNight(nightNumber: number, incidents: Partial<Incident>[]) {
  const startMs = getStartMs(nightNumber);
  return createSession({
    id: `night-${nightNumber}`,
    startMs,
    incidents: incidents.map((overrides, hour) =>
      createIncident({ startMs: startMs + hour * HOUR_MS, endMs: startMs + hour * HOUR_MS + MINUTE_MS, ...overrides }),
    ),
  });
}

/** A recording of night 0, `hour` hours after its start. */
function createClip(id: string, hour: number, overrides: Partial<Recording> = {}) {
  const createdAt = new Date(getStartMs(0) + hour * HOUR_MS).toISOString();
  return createRecording({ id, sessionId: 'night-0', sessionOffsetMs: hour * HOUR_MS, createdAt, ...overrides });
}

function createRange(firstNightNumber: number, lastNightNumber: number) {
  return { firstDayIndex: FIRST_NIGHT_INDEX + firstNightNumber, lastDayIndex: FIRST_NIGHT_INDEX + lastNightNumber };
}

function createRangeDiary(source: Partial<ReportSource>, typeIds: TypeIds = [], range = createRange(0, 13)) {
  return createDiary({ type: 'dayRange', range }, { sessions: [], recordings: [], tags: TAGS, ...source }, typeIds);
}

function listRecordingIds(diary: Diary | null) {
  return diary ? listClips(diary).map(({ recording }) => recording.id) : [];
}

test('numbers incidents from the oldest session on', () => {
  const diary = createRangeDiary({
    sessions: [createNight(1, [{ id: 'c' }]), createNight(0, [{ id: 'a' }, { id: 'b' }])],
  })!;

  expect(diary.incidents.map(({ reference, incident }) => reference + incident.id)).toEqual(['1a', '2b', '3c']);
});

test('has the same nights as the Sessions tab', () => {
  const source = {
    sessions: [createNight(1, [{}]), createNight(0, [{}, { isExcluded: true }])],
    recordings: [createClip('a', 0)],
    tags: TAGS,
  };

  expect(createRangeDiary(source)!.nights).toEqual(createNights(createRange(0, 1), source));
});

test('counts a quiet night, but no date without a session', () => {
  const diary = createRangeDiary({ sessions: [createNight(5, []), createNight(0, [{}, {}])] })!;

  expect(describeDiarySummary(diary)).toBe('Noise on 1 of 2 nights, 2 min in all');
});

test('the diary of one quiet session does not call its night quiet', () => {
  const source = { sessions: [createNight(0, [])], recordings: [], tags: TAGS };

  const diary = createDiary({ type: 'session', sessionId: 'night-0' }, source)!;

  expect(describeDiarySummary(diary)).toBe('No noise in 8 h of listening');
});

test('is null for dates that hold nothing', () => {
  expect(createRangeDiary({ sessions: [createNight(14, [{}])] })).toBeNull();
});

test('a recording that covers two incidents is one clip', () => {
  const recordings = [createClip('short', 1), createClip('long', 0, { durationSec: 4000 })];

  const diary = createRangeDiary({ sessions: [createNight(0, [{}, {}])], recordings })!;

  expect(diary.incidents.map(({ clips }) => formatClipLabels(clips))).toEqual(['1a', '1a, 2a']);
});

test('the 27th clip of an incident has two letters', () => {
  const recordings = Array.from({ length: 27 }, (_, index) => createClip(`clip-${index}`, 0));

  const diary = createRangeDiary({ sessions: [createNight(0, [{}])], recordings })!;

  expect(formatClipLabels(listClips(diary))).toBe('1a–1aa');
});

test('a recording whose session was deleted is another recording, not an incident', () => {
  const diary = createRangeDiary({ recordings: [createClip('a', 0)] });

  expect(diary).toMatchObject({ incidents: [], otherEntries: [{ reference: 'R1' }] });
});

describe('an excluded incident', () => {
  const sessions = [createNight(0, [{}, { isExcluded: true }])];

  test('is counted only as left out', () => {
    const diary = createRangeDiary({ sessions })!;

    expect(diary.totals).toMatchObject({ incidentCount: 1, noiseMs: MINUTE_MS });
    expect(describeOmissions(diary)).toEqual(['1 incident was left out by the author.']);
  });

  test('removes its recordings, also one that it shares with a counted incident', () => {
    const recordings = [
      createClip('excluded', 1),
      createClip('shared', 0, { durationSec: 4000 }),
      createClip('kept', 0),
    ];

    expect(listRecordingIds(createRangeDiary({ sessions, recordings }))).toEqual(['kept']);
  });

  test('removes its recording from a selection', () => {
    const source = { sessions, recordings: [createClip('excluded', 1)], tags: TAGS };

    expect(listRecordingIds(createDiary({ type: 'selection', recordingIds: ['excluded'] }, source))).toEqual([]);
  });
});

describe('a limit to types', () => {
  const sessions = [
    createNight(1, [{ chosenTagId: 'music' }]),
    createNight(0, [{ chosenTagId: 'dog' }, { chosenTagId: 'music' }, {}]),
  ];

  test('keeps only the recordings of those types', () => {
    const recordings = [
      createClip('manual-untagged', 5, { trigger: 'manual' }),
      createClip('manual-dog', 4, { trigger: 'manual', tagIds: ['dog'] }),
      createClip('untyped', 2),
      createClip('music', 1),
      createClip('dog', 0),
    ];

    expect(listRecordingIds(createRangeDiary({ sessions, recordings }, ['dog']))).toEqual(['dog', 'manual-dog']);
  });

  test('is stated, with the number of incidents outside it', () => {
    expect(describeOmissions(createRangeDiary({ sessions }, ['dog', null])!)).toEqual([
      'Limited to: Barking, No type.',
      '2 incidents were outside that limit.',
    ]);
  });

  test('does not call a night with other noise quiet', () => {
    const { nights } = createRangeDiary({ sessions }, ['dog'])!;

    expect(nights.map(({ totals }) => describeNoise(totals))).toEqual(['1 min of noise', 'Left out']);
  });
});

test('a selection gives the whole incidents that hold it, without their other recordings', () => {
  const recordings = [createClip('other-incident', 1), createClip('unselected', 0), createClip('selected', 0)];
  const source = { sessions: [createNight(0, [{}, {}])], recordings, tags: TAGS };

  const diary = createDiary({ type: 'selection', recordingIds: ['selected'] }, source)!;

  expect(diary.totals.noiseMs).toBe(MINUTE_MS);
  expect(listRecordingIds(diary)).toEqual(['selected']);
});

describe('adjacent diaries', () => {
  test('split 29 incidents into 15 and 14', () => {
    const sessions = Array.from({ length: 14 }, (_, index) =>
      createNight(index, index === 6 ? [{}, {}, {}] : [{}, {}]),
    ).reverse();

    const diaries = [createRange(0, 6), createRange(7, 13)].map((range) => createRangeDiary({ sessions }, [], range)!);

    expect(diaries.map(({ totals }) => totals.incidentCount)).toEqual([15, 14]);
  });

  const incidentArbitrary = fc.record({
    isExcluded: fc.boolean(),
    chosenTagId: fc.constantFrom('dog', 'music', null),
    origin: fc.constantFrom('trigger' as const, 'manual' as const),
    durationSec: fc.integer({ min: 1, max: 3000 }),
  });
  const sessionArbitrary = fc.record({
    startMinute: fc.nat(5 * 24 * 60),
    utcOffsetMinutes: fc.constantFrom(-480, 0, 330),
    incidents: fc.array(incidentArbitrary, { maxLength: 8 }),
    isDeleted: fc.boolean(),
  });
  /** Sessions at any time of day, each with a recording on every hour. Added incidents overlap the following ones. */
  const sourceArbitrary = fc.array(sessionArbitrary, { maxLength: 8 }).map((plans) => {
    const sessions = plans.map(({ startMinute, utcOffsetMinutes, incidents }) => {
      const startMs = getStartMs(0) + startMinute * MINUTE_MS;
      return createSession({
        startMs,
        utcOffsetMinutes,
        incidents: incidents.map(({ durationSec, ...overrides }, hour) => {
          const durationMs = durationSec * SECOND_MS * (overrides.origin === 'manual' ? 20 : 1);
          return createIncident({
            startMs: startMs + hour * HOUR_MS,
            endMs: startMs + hour * HOUR_MS + durationMs,
            ...overrides,
          });
        }),
      });
    });
    const recordings = sessions.flatMap(({ id, startMs }) =>
      Array.from({ length: 8 }, (_, hour) =>
        createRecording({ sessionId: id, createdAt: new Date(startMs + hour * HOUR_MS).toISOString() }),
      ),
    );
    return { sessions: sessions.filter((_, index) => !plans[index]!.isDeleted), recordings };
  });

  function sumDiaries(diaries: (Diary | null)[]) {
    const sumTotal = (field: 'noiseMs' | 'listenedMs' | 'excludedCount') =>
      diaries.reduce((sum, diary) => sum + (diary?.totals[field] ?? 0), 0);
    return {
      totals: [sumTotal('noiseMs'), sumTotal('listenedMs'), sumTotal('excludedCount')],
      incidentIds: diaries.flatMap((diary) => diary?.incidents.map(({ incident }) => incident.id) ?? []).sort(),
      recordingIds: diaries.flatMap(listRecordingIds).sort(),
    };
  }

  test('add up to the whole, wherever it is split', () => {
    fc.assert(
      fc.property(sourceArbitrary, fc.nat(5), fc.subarray(['dog', 'music', null]), (source, splitNumber, typeIds) => {
        const partRanges = [createRange(-1, splitNumber), createRange(splitNumber + 1, 7)];

        const parts = partRanges.map((range) => createRangeDiary(source, typeIds, range));

        expect(sumDiaries(parts)).toEqual(sumDiaries([createRangeDiary(source, typeIds, createRange(-1, 7))]));
      }),
    );
  });
});
