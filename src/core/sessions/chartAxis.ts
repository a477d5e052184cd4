import { DAY_MS, MINUTE_MS, SECOND_MS } from '../time/units';
import { getWallClockMs } from '../time/zonedTime';
import { getDurationMs, getOverlapMs, type Period } from './period';
import { getSessionTime, type Session } from './session';

const SECOND_STEPS_MS = [1, 2, 5, 10, 15, 20, 30].map((seconds) => seconds * SECOND_MS);
/** Each step divides an hour or is a whole number of hours, so that bars and ticks start on the clock's whole hours. */
const INTERVALS_MS = [
  ...SECOND_STEPS_MS,
  ...[1, 2, 3, 5, 6, 10, 12, 15, 20, 30, 60, 120, 240].map((minutes) => minutes * MINUTE_MS),
];
const TICK_STEPS_MS = [1, 2, 5, 10, 15, 30, 60, 120, 180, 240, 360, 720].map((minutes) => minutes * MINUTE_MS);

export interface ChartLimits {
  maxBarCount: number;
  maxTickCount: number;
}

export interface ChartTick {
  /** The position on the axis, from 0 to 1. */
  fraction: number;
  minuteOfDay: number;
}

/** A period that is a whole number of intervals long, with one bar for each. */
export interface ChartAxis extends Period {
  intervalMs: number;
  ticks: ChartTick[];
}

/** `getClockMs` converts a time on the axis to one that counts from a local midnight. */
export function createChartAxis(
  period: Period,
  limits: ChartLimits,
  getClockMs: (timeMs: number) => number,
): ChartAxis {
  const clockOffsetMs = getClockMs(period.startMs) - period.startMs;
  const roundDown = (timeMs: number, stepMs: number): number =>
    Math.floor((timeMs + clockOffsetMs) / stepMs) * stepMs - clockOffsetMs;
  const roundUp = (timeMs: number, stepMs: number): number =>
    Math.ceil((timeMs + clockOffsetMs) / stepMs) * stepMs - clockOffsetMs;

  /** The result lasts at least a minute, so that the shortest chart still has a tick. */
  function alignPeriod(stepMs: number): Period {
    const startMs = roundDown(period.startMs, stepMs);
    return { startMs, endMs: roundUp(Math.max(startMs + MINUTE_MS, period.endMs), stepMs) };
  }

  const intervalMs =
    INTERVALS_MS.find((stepMs) => getDurationMs(alignPeriod(stepMs)) / stepMs <= limits.maxBarCount) ?? DAY_MS;
  const axisPeriod = alignPeriod(intervalMs);
  const countTicks = (stepMs: number): number =>
    (roundDown(axisPeriod.endMs, stepMs) - roundUp(axisPeriod.startMs, stepMs)) / stepMs + 1;
  const tickStepMs = TICK_STEPS_MS.find((stepMs) => getDurationMs(axisPeriod) / stepMs < limits.maxTickCount) ?? DAY_MS;
  const ticks = Array.from({ length: countTicks(tickStepMs) }, (_, index) => {
    const timeMs = roundUp(axisPeriod.startMs, tickStepMs) + index * tickStepMs;
    const timeOfDayMs = ((getClockMs(timeMs) % DAY_MS) + DAY_MS) % DAY_MS;
    return { fraction: getAxisFraction(axisPeriod, timeMs), minuteOfDay: timeOfDayMs / MINUTE_MS };
  });
  return { ...axisPeriod, intervalMs, ticks };
}

/** An axis on the timeline of `session`. Its ticks follow a daylight-saving change. */
export function createSessionAxis(session: Session, period: Period, limits: ChartLimits): ChartAxis {
  return createChartAxis(period, limits, (epochMs) => getWallClockMs(getSessionTime(session, epochMs)));
}

export function getAxisFraction(axis: Period, timeMs: number): number {
  return (timeMs - axis.startMs) / getDurationMs(axis);
}

/** For each interval of `axis`, how much of `periods` lies in it. */
export function sumPerIntervalMs(axis: ChartAxis, periods: readonly Period[]): number[] {
  const { startMs, intervalMs } = axis;
  const sumsMs = new Array<number>(Math.round(getDurationMs(axis) / intervalMs)).fill(0);
  for (const period of periods) {
    const firstIndex = Math.max(0, Math.floor((period.startMs - startMs) / intervalMs));
    const endIndex = Math.min(sumsMs.length, Math.ceil((period.endMs - startMs) / intervalMs));
    for (let index = firstIndex; index < endIndex; index++) {
      const intervalStartMs = startMs + index * intervalMs;
      sumsMs[index]! += getOverlapMs(period, { startMs: intervalStartMs, endMs: intervalStartMs + intervalMs });
    }
  }
  return sumsMs;
}
