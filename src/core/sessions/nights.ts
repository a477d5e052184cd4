import { sumBy } from '../sumBy';
import { DAY_MS, HOUR_MS } from '../time/units';
import { getWallClockMs, type DayRange } from '../time/zonedTime';
import { getNoiseTotals, isQuiet, type NoiseTotals } from './noiseTotals';
import { getDurationMs, getOverlapMs, type Period } from './period';
import { getSessionNightIndex, getSessionTime, type Session } from './session';
import { createSessionReports, type ReportSource, type SessionReport } from './sessionReport';
import { removeSharedNoise } from './sharedTime';

const WEEK_NIGHT_COUNT = 7;

/** The hours that councils treat as night-time, as a clock period. */
export const NIGHT_HOURS: Period = { startMs: 23 * HOUR_MS, endMs: DAY_MS + 7 * HOUR_MS };

export interface Night {
  nightIndex: number;
  /** Oldest first. Empty if the night has no session. */
  reports: SessionReport[];
  totals: NoiseTotals;
}

/** One entry for each night of `range`, oldest first. A session belongs to exactly one night, with all its incidents. */
export function createNights(range: DayRange, source: ReportSource): Night[] {
  const { firstDayIndex, lastDayIndex } = range;
  const reportsByNight = Array.from({ length: lastDayIndex - firstDayIndex + 1 }, (): SessionReport[] => []);
  const findNightReports = (session: Session): SessionReport[] | undefined =>
    reportsByNight[getSessionNightIndex(session) - firstDayIndex];
  const sessions = source.sessions.filter(findNightReports).reverse();
  for (const report of createSessionReports(sessions, source)) findNightReports(report.session)!.push(report);
  return reportsByNight.map((reports, index) => ({
    nightIndex: firstDayIndex + index,
    reports,
    totals: getNoiseTotals(reports),
  }));
}

/** True if the phone listened in `night` and counted no incident, but heard too little of it for `isQuiet`. */
export function isInconclusive({ totals }: Night): boolean {
  return totals.listenedMs > 0 && totals.incidentCount === 0 && !isQuiet(totals);
}

/** The runs of seven nights, counted back from the newest session's night, that have a session. Newest first. */
export function listWeeks(sessions: readonly Session[]): DayRange[] {
  const nightIndexes = sessions.map(getSessionNightIndex);
  const lastNightIndex = Math.max(...nightIndexes);
  const weekIndexes = new Set(nightIndexes.map((index) => Math.floor((lastNightIndex - index) / WEEK_NIGHT_COUNT)));
  return [...weekIndexes]
    .sort((a, b) => a - b)
    .map((weekIndex) => lastNightIndex - weekIndex * WEEK_NIGHT_COUNT)
    .map((lastDayIndex) => ({ firstDayIndex: lastDayIndex - WEEK_NIGHT_COUNT + 1, lastDayIndex }));
}

/**
 * Converts `period` to clock periods, whose times are what a wall clock showed, counted from the midnight that begins
 * the date of the session's night. A daylight-saving change splits it.
 */
export function convertToClockPeriods(session: Session, period: Period): Period[] {
  const change = session.utcOffsetChanges.find(({ epochMs }) => period.startMs < epochMs && epochMs < period.endMs);
  if (change) {
    return [
      ...convertToClockPeriods(session, { startMs: period.startMs, endMs: change.epochMs }),
      ...convertToClockPeriods(session, { startMs: change.epochMs, endMs: period.endMs }),
    ];
  }
  const startMs = getWallClockMs(getSessionTime(session, period.startMs)) - getSessionNightIndex(session) * DAY_MS;
  return [{ startMs, endMs: startMs + getDurationMs(period) }];
}

/** The part of the noise time of `reports` that lies in the `NIGHT_HOURS` of any date. */
export function getNightHoursNoiseMs(reports: readonly SessionReport[]): number {
  const nightPeriods = [-2, -1, 0, 1, 2].map((dayCount) => ({
    startMs: NIGHT_HOURS.startMs + dayCount * DAY_MS,
    endMs: NIGHT_HOURS.endMs + dayCount * DAY_MS,
  }));
  const clockPeriods = removeSharedNoise(reports).flatMap(({ session, incidents }) =>
    incidents
      .flatMap(({ countedPeriods }) => countedPeriods)
      .flatMap((period) => convertToClockPeriods(session, period)),
  );
  return sumBy(clockPeriods, (period) => sumBy(nightPeriods, (nightPeriod) => getOverlapMs(period, nightPeriod)));
}
