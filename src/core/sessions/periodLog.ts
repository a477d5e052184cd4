import type { Period } from './period';

/** Logs disjoint periods in time order, each with a reason. Adjacent periods with one reason are joined. */
interface PeriodLog<Reason> {
  isOpen(): boolean;
  /**
   * Ends the open period at `epochMs` and, unless `reason` is `null`, opens the next. An `epochMs` before that of the
   * previous call counts as equal to it.
   */
  setReason(reason: Reason | null, epochMs: number): void;
  /** The open period is included, up to `endMs`. */
  getPeriods(endMs: number): (Period & { reason: Reason })[];
}

export function createPeriodLog<Reason>(startMs: number): PeriodLog<Reason> {
  let closedPeriods: (Period & { reason: Reason })[] = [];
  let openReason: Reason | null = null;
  let changedAtMs = startMs;

  function getPeriods(endMs: number): (Period & { reason: Reason })[] {
    if (openReason === null || endMs <= changedAtMs) return closedPeriods;
    const lastPeriod = closedPeriods[closedPeriods.length - 1];
    return lastPeriod?.reason === openReason && lastPeriod.endMs === changedAtMs
      ? [...closedPeriods.slice(0, -1), { ...lastPeriod, endMs }]
      : [...closedPeriods, { startMs: changedAtMs, endMs, reason: openReason }];
  }

  return {
    getPeriods,
    isOpen: () => openReason !== null,
    setReason(reason, epochMs) {
      if (reason === openReason) return;
      closedPeriods = getPeriods(epochMs);
      openReason = reason;
      changedAtMs = Math.max(changedAtMs, epochMs);
    },
  };
}
