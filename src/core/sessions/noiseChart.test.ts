import { createIncident, createSession, createTag } from '../../../test/fakes/factories';
import { sumBy } from '../sumBy';
import { DAY_MS, MINUTE_MS } from '../time/units';
import { createSessionAxis } from './chartAxis';
import { createBlankIncident } from './incident';
import { createLevelBars } from './levelChart';
import { createNights } from './nights';
import { createNightsChart, createSessionChart } from './noiseChart';
import type { Session } from './session';
import { createSessionReport } from './sessionReport';

const MUSIC = createTag({ id: 'music' });
const HOURLY_LIMITS = { maxBarCount: 10, maxTickCount: 5 };

function parsePeriod(startText: string, minuteCount: number) {
  const startMs = Date.parse(startText);
  return { startMs, endMs: startMs + minuteCount * MINUTE_MS };
}

function createChart(overrides: Partial<Session>) {
  const session = createSession({ ...parsePeriod('2027-01-07T22:20Z', 8 * 60), ...overrides });
  const report = createSessionReport(session, { sessions: [session], recordings: [], tags: [MUSIC] });
  return createSessionChart(report, HOURLY_LIMITS);
}

describe('createSessionChart', () => {
  test('ticks lie on whole local hours in a half-hour time zone', () => {
    const { axis } = createChart({ ...parsePeriod('2027-01-07T22:20+05:30', 8 * 60), utcOffsetMinutes: 330 });

    expect(axis.ticks.map(({ minuteOfDay }) => minuteOfDay / 60)).toEqual([22, 0, 2, 4, 6]);
  });

  test('divides noise time among the intervals that it covers', () => {
    const { bars } = createChart({ incidents: [createIncident(parsePeriod('2027-01-07T22:45Z', 45))] });

    expect(bars.slice(0, 3).map(({ noiseFraction }) => noiseFraction)).toEqual([0.25, 0.5, 0]);
  });

  test('a bar has the type with the most noise time in its interval', () => {
    const incidents = [
      createIncident(parsePeriod('2027-01-07T23:00Z', 5)),
      createIncident({ ...parsePeriod('2027-01-07T23:30Z', 20), chosenTagId: 'music' }),
    ];

    expect(createChart({ incidents }).bars[1]!.type).toBe(MUSIC);
  });

  test('leaves out an excluded incident', () => {
    const incidents = [createIncident({ ...parsePeriod('2027-01-07T23:00Z', 5), isExcluded: true })];

    expect(sumBy(createChart({ incidents }).bars, ({ noiseMs }) => noiseMs)).toBe(0);
  });

  test('marks the bars of an added incident', () => {
    const incidents = [
      createIncident(parsePeriod('2027-01-07T22:30Z', 5)),
      createBlankIncident('added', 'manual', parsePeriod('2027-01-07T23:00Z', 5)),
    ];

    expect(
      createChart({ incidents })
        .bars.slice(0, 2)
        .map(({ isAdded }) => isAdded),
    ).toEqual([false, true]);
  });

  test('an interval in a gap is not quiet', () => {
    const { bars } = createChart({ gaps: [{ ...parsePeriod('2027-01-07T23:00Z', 50), reason: 'interruption' }] });

    expect(bars.slice(0, 3).map(({ state }) => state)).toEqual(['quiet', 'gap', 'quiet']);
  });

  test('a session of length 0 has only gap bars', () => {
    const { bars } = createChart(parsePeriod('2027-01-07T22:20Z', 0));

    expect(new Set(bars.map(({ state }) => state))).toEqual(new Set(['gap']));
  });
});

test('noise at one clock time has one position on the nights chart, also after a daylight-saving change', () => {
  const sessions = [
    createSession({
      ...parsePeriod('2027-03-27T23:00Z', 6 * 60),
      utcOffsetChanges: [{ epochMs: Date.parse('2027-03-28T01:00Z'), utcOffsetMinutes: 60 }],
      incidents: [createIncident(parsePeriod('2027-03-28T04:00+01:00', 10))],
    }),
    createSession({
      ...parsePeriod('2027-03-26T23:00Z', 7 * 60),
      incidents: [createIncident(parsePeriod('2027-03-27T04:00Z', 10))],
    }),
  ];
  const firstDayIndex = Date.parse('2027-03-26') / DAY_MS;
  const nights = createNights(
    { firstDayIndex, lastDayIndex: firstDayIndex + 1 },
    { sessions, recordings: [], tags: [] },
  );

  const { rows } = createNightsChart(nights, HOURLY_LIMITS);

  expect(rows.map(({ bars }) => bars.findIndex(({ state }) => state === 'noise'))).toEqual([5, 5]);
});

test('20 minutes that two phones both heard do not make their hour quiet', () => {
  const period = parsePeriod('2027-01-07T22:00Z', 20);
  const nightIndex = Math.floor(period.startMs / DAY_MS);
  const source = { sessions: [createSession(period), createSession(period)], recordings: [], tags: [] };

  const { rows } = createNightsChart(
    createNights({ firstDayIndex: nightIndex, lastDayIndex: nightIndex }, source),
    HOURLY_LIMITS,
  );

  expect(rows[0]!.bars.filter(({ state }) => state === 'quiet')).toEqual([]);
});

describe('createLevelBars', () => {
  const session = createSession({
    startMs: 0,
    endMs: MINUTE_MS,
    incidents: [createIncident({ startMs: 1200, endMs: 1500 })],
    gaps: [{ startMs: 40_000, endMs: MINUTE_MS, reason: 'noBuffers' }],
  });
  const history = Object.assign(new Array<number>(40).fill(20), { 1: 80, 25: 70 });
  const bars = createLevelBars(
    session,
    history,
    createSessionAxis(session, session, { maxBarCount: 3, maxTickCount: 2 }),
  );

  test('keeps the peak of each bar', () => {
    expect(bars.map(({ heightPercent }) => heightPercent)).toEqual([80, 70, 0]);
  });

  test('does not mark a click that never fired', () => {
    expect(bars.map(({ isTriggered }) => isTriggered)).toEqual([true, false, false]);
  });

  test('a bar in a gap has no listened time', () => {
    expect(bars.map(({ hasListenedTime }) => hasListenedTime)).toEqual([true, true, false]);
  });
});
