import type { TriggerReading } from '../audio/trigger';
import { MINUTE_MS, SECOND_MS } from '../time/units';
import { getOverlapMs, type Period } from './period';
import type { RaisedBackground } from './session';

const INTERVAL_MS = 10 * SECOND_MS;
/** The baseline and a raised background each need this many intervals without a firing, which is two minutes. */
const MIN_INTERVAL_COUNT = (2 * MINUTE_MS) / INTERVAL_MS;
const MIN_RISE_DB = 6;
/** A raised background lasts until its rise falls below this, so one near `MIN_RISE_DB` is not split. */
const RELEASE_RISE_DB = 4;

interface Interval extends Period {
  /** The value of the interval's last reading. */
  backgroundDb: number;
  hasFiring: boolean;
}

/**
 * Finds the periods in which a steady sound raised the background. The baseline is the session's quietest two minutes,
 * wherever they lie, so a gradual rise and a sound that began before the session are found too.
 */
interface BackgroundLog {
  addReading(reading: Pick<TriggerReading, 'backgroundDb' | 'isTriggered'>, epochMs: number): void;
  /** No result overlaps one of `gaps`. */
  findRaisedBackgrounds(gaps: readonly Period[]): RaisedBackground[];
}

function getSortedLevelsDb(intervals: readonly Interval[]): Float32Array {
  return Float32Array.from(intervals, ({ backgroundDb }) => backgroundDb).sort();
}

/** Splits `intervals` at each of `gaps`, and drops those that overlap one. Both are in time order. */
function splitAtGaps(intervals: readonly Interval[], gaps: readonly Period[]): Interval[][] {
  const segments: Interval[][] = Array.from({ length: gaps.length + 1 }, () => []);
  let gapIndex = 0;
  for (const interval of intervals) {
    while (gapIndex < gaps.length && gaps[gapIndex]!.endMs <= interval.startMs) gapIndex++;
    const nextGap = gaps[gapIndex];
    if (!nextGap || getOverlapMs(nextGap, interval) === 0) segments[gapIndex]!.push(interval);
  }
  return segments;
}

function findRaisedRuns(intervals: readonly Interval[], baselineDb: number): Interval[][] {
  const runs: Interval[][] = [];
  let isRaised = false;
  for (const interval of intervals) {
    const wasRaised: boolean = isRaised;
    isRaised = interval.backgroundDb - baselineDb >= (wasRaised ? RELEASE_RISE_DB : MIN_RISE_DB);
    if (isRaised && !wasRaised) runs.push([]);
    if (isRaised) runs[runs.length - 1]!.push(interval);
  }
  return runs.filter((run) => run.length >= MIN_INTERVAL_COUNT);
}

export function createBackgroundLog(): BackgroundLog {
  const intervals: Interval[] = [];

  return {
    addReading({ backgroundDb, isTriggered }, epochMs) {
      const interval = intervals[intervals.length - 1];
      if (interval && epochMs - interval.startMs < INTERVAL_MS) {
        interval.endMs = epochMs;
        interval.backgroundDb = backgroundDb;
        interval.hasFiring ||= isTriggered;
      } else {
        intervals.push({ startMs: epochMs, endMs: epochMs, backgroundDb, hasFiring: isTriggered });
      }
    },
    findRaisedBackgrounds(gaps) {
      // Continuous music raises `backgroundDb` too, but is noise time. Intervals with a firing neither start nor end a
      // run.
      const segments = splitAtGaps(
        intervals.filter(({ hasFiring }) => !hasFiring),
        gaps,
      );
      const baselineDb = getSortedLevelsDb(segments.flat())[MIN_INTERVAL_COUNT / 2];
      if (baselineDb === undefined) return [];
      return segments
        .flatMap((segment) => findRaisedRuns(segment, baselineDb))
        .map((run) => ({
          startMs: run[0]!.startMs,
          endMs: run[run.length - 1]!.endMs,
          riseDb: Math.round(getSortedLevelsDb(run)[Math.floor(run.length / 2)]! - baselineDb),
        }));
    },
  };
}
