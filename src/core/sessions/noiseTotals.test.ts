import { createIncident, createSession, createTag } from '../../../test/fakes/factories';
import { measureSession, repeatSound, type TestSound } from '../../../test/harness/measureSession';
import { describeIncident, describeNoise, formatPeak } from '../format/noiseText';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/units';
import { findAverageNoiseMs, getNoiseTotals } from './noiseTotals';
import type { Session } from './session';
import { createSessionReports } from './sessionReport';

const TAGS = [createTag({ id: 'barking' }), createTag({ id: 'music' })];

function getTotals(session: Session) {
  return getNoiseTotals(createSessionReports([session], { sessions: [session], recordings: [], tags: TAGS }));
}

function measureNight(sounds: TestSound[]) {
  return measureSession({ id: 'night', startMs: 0, endMs: 4 * HOUR_MS }, sounds);
}

function createMinutes(startMinute: number, minuteCount: number) {
  return { startMs: startMinute * MINUTE_MS, endMs: (startMinute + minuteCount) * MINUTE_MS };
}

test.each([
  ['600 barks in 20 minutes', repeatSound(600, 2000, 500), '20 min of noise', 'Almost without a break for 20 min'],
  ['16 barks four minutes apart', repeatSound(16, 4 * MINUTE_MS, 500), '8 s of noise', '16 sounds in 1 h'],
  ['three hours of snoring', repeatSound(2700, 4000, 1200), '3 h of noise', 'Almost without a break for 3 h'],
  ['twelve scattered minutes', repeatSound(6, 30 * MINUTE_MS, 2 * MINUTE_MS), '12 min of noise', '1 sound of 2 min'],
])('reports %s', (_name, sounds, expectedTotalText, expectedIncidentText) => {
  const session = measureNight(sounds);

  expect(describeNoise(getTotals(session))).toBe(expectedTotalText);
  expect(describeIncident(session.incidents[0]!)).toBe(expectedIncidentText);
});

test('a knock below the level scale has a peak in dB', () => {
  const [incident] = measureNight([{ offsetMs: 0, durationMs: 200, level: 0, aboveBackgroundDb: 14 }]).incidents;

  expect(formatPeak(incident!.peak!)).toMatch(/^14\sdB$/);
});

test('an excluded incident is in no total', () => {
  const incidents = [
    createIncident({ ...createMinutes(0, 5), isExcluded: true }),
    createIncident(createMinutes(20, 2)),
  ];

  expect(getTotals(createSession({ startMs: 0, incidents }))).toMatchObject({
    noiseMs: 2 * MINUTE_MS,
    incidentCount: 1,
    excludedCount: 1,
    typeTotals: [{ noiseMs: 2 * MINUTE_MS }],
  });
});

test('totals by type are longest first, and incidents without a type come last', () => {
  const incidents = [
    createIncident(createMinutes(0, 30)),
    createIncident({ ...createMinutes(40, 5), chosenTagId: 'barking' }),
    createIncident({ ...createMinutes(60, 4), chosenTagId: 'music' }),
    createIncident({ ...createMinutes(80, 4), chosenTagId: 'music' }),
  ];

  const { typeTotals } = getTotals(createSession({ startMs: 0, incidents }));

  expect(typeTotals.map(({ type, noiseMs }) => `${type?.id} ${noiseMs / MINUTE_MS}`)).toEqual([
    'music 8',
    'barking 5',
    'undefined 30',
  ]);
});

test.each<[string, Partial<Session>]>([
  ['Quiet', {}],
  ['Quiet for 20\u00a0s', { endMs: 20_000 }],
  ['Quiet for 5\u00a0h', { gaps: [{ startMs: 0, endMs: 3 * HOUR_MS, reason: 'noBuffers' }] }],
  ['Not heard', { gaps: [{ startMs: 0, endMs: 8 * HOUR_MS, reason: 'noSignal' }] }],
  ['Left out', { incidents: [createIncident({ ...createMinutes(0, 5), isExcluded: true })] }],
  ['about 5 min of noise', { isEstimated: true, incidents: [createIncident(createMinutes(0, 5))] }],
])('describes a session as "%s"', (expectedText, overrides) => {
  expect(describeNoise(getTotals(createSession({ startMs: 0, ...overrides })))).toBe(expectedText);
});

test('an estimated incident has no sound count', () => {
  const incident = createIncident({ ...createMinutes(0, 30), soundCount: null, noisePeriods: [createMinutes(0, 12)] });

  expect(describeIncident(incident)).toBe('About 12 min of noise in 30 min');
});

describe('findAverageNoiseMs', () => {
  /** Newest first, with 90, 30, 20 and 10 minutes of noise. */
  const sessions = [90, 30, 20, 10].map((minuteCount, index) => {
    const startMs = (9 - index) * DAY_MS;
    return createSession({
      startMs,
      incidents: [createIncident({ startMs, endMs: startMs + minuteCount * MINUTE_MS })],
    });
  });

  test('averages the earlier sessions', () => {
    expect(findAverageNoiseMs(sessions[0]!, sessions)).toBe(20 * MINUTE_MS);
  });

  test('ignores a short trial', () => {
    const trial = createSession({ startMs: 0, endMs: MINUTE_MS });

    expect(findAverageNoiseMs(sessions[0]!, [...sessions, trial])).toBe(20 * MINUTE_MS);
  });

  test('leaves a daytime session out of the average of a night', () => {
    const daytimeSession = createSession({ startMs: 9 * HOUR_MS, utcOffsetMinutes: 0 });

    expect(findAverageNoiseMs(sessions[0]!, [...sessions, daytimeSession])).toBe(20 * MINUTE_MS);
  });

  test('does not compare a daytime session with nights', () => {
    const daytimeSession = createSession({ startMs: 10 * DAY_MS + 9 * HOUR_MS, utcOffsetMinutes: 0 });

    expect(findAverageNoiseMs(daytimeSession, [daytimeSession, ...sessions])).toBeNull();
  });

  test('returns null with fewer than three earlier sessions', () => {
    expect(findAverageNoiseMs(sessions[1]!, sessions)).toBeNull();
  });
});
