import type { Tag } from '../library/tag';
import { maxBy } from '../maxBy';
import { sumBy } from '../sumBy';
import { HOUR_MS } from '../time/units';
import { createChartAxis, createSessionAxis, sumPerIntervalMs, type ChartAxis, type ChartLimits } from './chartAxis';
import { isMeasured } from './incident';
import { convertToClockPeriods, NIGHT_HOURS, type Night } from './nights';
import { getBoundingPeriod, getDurationMs, type Period } from './period';
import type { Session } from './session';
import { getReportPeriod, type SessionReport } from './sessionReport';
import { listUnsharedListenedPeriods, removeSharedNoise } from './sharedTime';

/** On a shorter axis, a session of a few minutes would look like a whole night. */
const MIN_NIGHTS_AXIS_MS = 6 * HOUR_MS;

/** One interval of an axis. */
export interface NoiseBar {
  /** An interval without noise is `quiet` only if the phone listened for at least half of it. */
  state: 'noise' | 'quiet' | 'gap';
  noiseMs: number;
  /** The fraction of the interval that is noise time, from 0 to 1. */
  noiseFraction: number;
  /** The type with the most noise time in the interval. */
  type: Tag | null;
  /** True if the user added most of the interval's noise time. */
  isAdded: boolean;
}

interface SessionChart {
  axis: ChartAxis;
  bars: NoiseBar[];
}

export interface NightsChart {
  /** In the times of `convertToClockPeriods`. */
  axis: ChartAxis;
  rows: { night: Night; bars: NoiseBar[] }[];
}

function createNoiseBars(
  reports: readonly SessionReport[],
  axis: ChartAxis,
  convertToAxisPeriods: (session: Session, period: Period) => Period[],
): NoiseBar[] {
  const listenedPeriods = listUnsharedListenedPeriods(reports).flatMap((periods, index) =>
    periods.flatMap((period) => convertToAxisPeriods(reports[index]!.session, period)),
  );
  const addedPeriods: Period[] = [];
  const noisePeriodsByType = new Map<Tag | null, Period[]>();
  for (const { session, incidents } of removeSharedNoise(reports)) {
    for (const incident of incidents) {
      const periods = incident.countedPeriods.flatMap((period) => convertToAxisPeriods(session, period));
      noisePeriodsByType.set(incident.type, (noisePeriodsByType.get(incident.type) ?? []).concat(periods));
      if (!isMeasured(incident)) addedPeriods.push(...periods);
    }
  }
  const series = [...noisePeriodsByType].map(([type, periods]) => ({ type, sumsMs: sumPerIntervalMs(axis, periods) }));
  const addedSumsMs = sumPerIntervalMs(axis, addedPeriods);

  return sumPerIntervalMs(axis, listenedPeriods).map((listenedMs, index): NoiseBar => {
    const getSumMs = ({ sumsMs }: { sumsMs: number[] }): number => sumsMs[index]!;
    const noiseMs = sumBy(series, getSumMs);
    const stateWithoutNoise = listenedMs >= axis.intervalMs / 2 ? 'quiet' : 'gap';
    return {
      state: noiseMs > 0 ? 'noise' : stateWithoutNoise,
      noiseMs,
      // On a clock axis, the hour that a daylight-saving change repeats can hold twice its length.
      noiseFraction: Math.min(1, noiseMs / axis.intervalMs),
      type: noiseMs > 0 ? maxBy(series, getSumMs)!.type : null,
      isAdded: addedSumsMs[index]! > noiseMs / 2,
    };
  });
}

/** Noise time per interval. `period` can reach past the end of a running session. */
export function createSessionChart(
  report: SessionReport,
  limits: ChartLimits,
  period: Period = getReportPeriod(report),
): SessionChart {
  const axis = createSessionAxis(report.session, period, limits);
  return { axis, bars: createNoiseBars([report], axis, (_session, sessionPeriod) => [sessionPeriod]) };
}

/** Noise time per interval for each of `nights`, on one clock axis that covers all their sessions. */
export function createNightsChart(nights: readonly Night[], limits: ChartLimits): NightsChart {
  const clockPeriods = nights
    .flatMap(({ reports }) => reports)
    .flatMap((report) => convertToClockPeriods(report.session, getReportPeriod(report)));
  const period = clockPeriods.length > 0 ? getBoundingPeriod(clockPeriods) : NIGHT_HOURS;
  const marginMs = Math.max(0, MIN_NIGHTS_AXIS_MS - getDurationMs(period)) / 2;
  const axisPeriod = { startMs: period.startMs - marginMs, endMs: period.endMs + marginMs };
  const axis = createChartAxis(axisPeriod, limits, (clockMs) => clockMs);
  return {
    axis,
    rows: nights.map((night) => ({ night, bars: createNoiseBars(night.reports, axis, convertToClockPeriods) })),
  };
}
