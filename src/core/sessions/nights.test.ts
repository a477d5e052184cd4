import { createIncident, createSession } from '../../../test/fakes/factories';
import { describeNights } from '../format/noiseText';
import { DAY_MS, HOUR_MS } from '../time/units';
import { createNights, getNightHoursNoiseMs, listWeeks } from './nights';
import { getNoiseTotals } from './noiseTotals';
import type { Session } from './session';

const NEW_YEAR_INDEX = Date.parse('2027-01-01') / DAY_MS;

/** Eight hours from `hour` on that day of January, with an hour of noise at each of `noiseOffsetsHours`. */
function createJanuarySession(dayOfMonth: number, hour: number, noiseOffsetsHours: number[] = []) {
  const startMs = (NEW_YEAR_INDEX + dayOfMonth - 1) * DAY_MS + hour * HOUR_MS;
  const incidents = noiseOffsetsHours.map((offsetHours) =>
    createIncident({ startMs: startMs + offsetHours * HOUR_MS, endMs: startMs + (offsetHours + 1) * HOUR_MS }),
  );
  return createSession({ startMs, incidents });
}

/** 20 seconds without an incident, from 22:00. */
function createShortSession(dayOfMonth: number) {
  const session = createJanuarySession(dayOfMonth, 22);
  return { ...session, endMs: session.startMs + 20_000 };
}

function excludeIncidents(session: Session) {
  return { ...session, incidents: session.incidents.map((incident) => ({ ...incident, isExcluded: true })) };
}

function createJanuaryRange(firstDayOfMonth: number, lastDayOfMonth: number) {
  return { firstDayIndex: NEW_YEAR_INDEX + firstDayOfMonth - 1, lastDayIndex: NEW_YEAR_INDEX + lastDayOfMonth - 1 };
}

function createWeek(sessions: Session[], firstDayOfMonth = 1) {
  return createNights(createJanuaryRange(firstDayOfMonth, firstDayOfMonth + 6), { sessions, recordings: [], tags: [] });
}

test('a night has the daytime sessions of its date and those of the following small hours', () => {
  const sessions = [createJanuarySession(2, 6), createJanuarySession(2, 1), createJanuarySession(1, 9)];

  expect(createWeek(sessions).map(({ reports }) => reports.length)).toEqual([2, 1, 0, 0, 0, 0, 0]);
});

test('a session across the midnight between two weeks counts in the first only', () => {
  const sessions = [createJanuarySession(8, 22, [0]), createJanuarySession(7, 22, [0, 4])];

  const weeks = [createWeek(sessions, 1), createWeek(sessions, 8)];

  expect(weeks.map((week) => getNoiseTotals(week.flatMap(({ reports }) => reports)).incidentCount)).toEqual([2, 1]);
});

test.each([
  ['Noise on 1 of 2 nights', [createJanuarySession(3, 22), createJanuarySession(1, 22, [0])]],
  ['Noise on 2 of 2 days', [createJanuarySession(3, 9, [0]), createJanuarySession(1, 9, [0])]],
  ['No noise on 1 night', [createJanuarySession(1, 22)]],
  ['No noise on 2 nights', [createShortSession(3), createJanuarySession(2, 22), createJanuarySession(1, 22)]],
  ['No noise in 40 s of listening', [createShortSession(2), createShortSession(1)]],
  ['Noise on 2 nights', [createShortSession(3), createJanuarySession(2, 22, [0]), createJanuarySession(1, 22, [0])]],
  ['No noise on 1 day', [createShortSession(1), createJanuarySession(1, 9)]],
  ['Noise on 1 of 2 days', [createJanuarySession(3, 9), createJanuarySession(1, 22, [0])]],
  ['No noise counted in 8 h of listening', [excludeIncidents(createJanuarySession(1, 22, [0]))]],
  ['The phone was not listening', []],
])('describes a week as "%s"', (expectedText, sessions) => {
  expect(describeNights(createWeek(sessions))).toBe(expectedText);
});

test('weeks count back from the newest session and skip those without one', () => {
  const sessions = [28, 22, 3].map((dayOfMonth) => createJanuarySession(dayOfMonth, 22));

  expect(listWeeks(sessions)).toEqual([createJanuaryRange(22, 28), createJanuaryRange(1, 7)]);
});

test('the night hours hold only the noise between 23:00 and 07:00', () => {
  const [night] = createWeek([createJanuarySession(1, 22, [0.5, 4])]);

  expect(getNightHoursNoiseMs(night!.reports)).toBe(1.5 * HOUR_MS);
});

describe('time that the sessions of two phones share', () => {
  const [night] = createWeek([createJanuarySession(1, 23, [1.5]), createJanuarySession(1, 22, [2])]);

  test('counts once in the totals', () => {
    expect(night!.totals).toMatchObject({
      noiseMs: 1.5 * HOUR_MS,
      listenedMs: 9 * HOUR_MS,
      typeTotals: [{ noiseMs: 1.5 * HOUR_MS }],
    });
  });

  test('counts once in the night hours', () => {
    expect(getNightHoursNoiseMs(night!.reports)).toBe(1.5 * HOUR_MS);
  });
});
