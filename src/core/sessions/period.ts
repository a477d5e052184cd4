import { z } from 'zod';
import { sumBy } from '../sumBy';

const MAX_EPOCH_MS = Date.UTC(9999, 0);

export const epochMsSchema = z.number().min(0).max(MAX_EPOCH_MS);

export const periodSchema = z.object({ startMs: epochMsSchema, endMs: epochMsSchema });
export type Period = z.infer<typeof periodSchema>;

function isEpochMs(value: unknown): boolean {
  return typeof value === 'number' && value >= 0 && value <= MAX_EPOCH_MS;
}

/** Accepts what `z.array(periodSchema)` accepts, but faster: a launch validates every noise period of every session. */
export const periodListSchema = z.custom<Period[]>(
  (value) =>
    Array.isArray(value) &&
    value.every((period: Partial<Period> | null) => isEpochMs(period?.startMs) && isEpochMs(period?.endMs)),
  'Expected an array of objects whose startMs and endMs are epoch times',
);

export function getDurationMs(period: Period): number {
  return period.endMs - period.startMs;
}

export function sumDurationsMs(periods: readonly Period[]): number {
  return sumBy(periods, getDurationMs);
}

/** 0 if `a` and `b` touch or overlap. */
export function getDistanceMs(a: Period, b: Period): number {
  return Math.max(0, a.startMs - b.endMs, b.startMs - a.endMs);
}

export function getOverlapMs(a: Period, b: Period): number {
  return Math.max(0, Math.min(a.endMs, b.endMs) - Math.max(a.startMs, b.startMs));
}

/** The shortest period that contains all of `periods`, which must not be empty. */
export function getBoundingPeriod(periods: readonly Period[]): Period {
  return {
    startMs: Math.min(...periods.map(({ startMs }) => startMs)),
    endMs: Math.max(...periods.map(({ endMs }) => endMs)),
  };
}

/** The parts of `period` that no member of `removedPeriods` covers, in time order. */
export function subtractPeriods(period: Period, removedPeriods: readonly Period[]): Period[] {
  const overlappingPeriods = removedPeriods.filter((removedPeriod) => getOverlapMs(period, removedPeriod) > 0);
  const remainingPeriods: Period[] = [];
  let { startMs } = period;
  for (const removedPeriod of overlappingPeriods.sort((a, b) => a.startMs - b.startMs)) {
    if (removedPeriod.startMs > startMs) remainingPeriods.push({ startMs, endMs: removedPeriod.startMs });
    startMs = Math.max(startMs, removedPeriod.endMs);
  }
  if (startMs < period.endMs) remainingPeriods.push({ startMs, endMs: period.endMs });
  return remainingPeriods;
}
