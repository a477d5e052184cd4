import { getMeterThreshold } from '../audio/trigger';
import { sumPerIntervalMs, type ChartAxis } from './chartAxis';
import { HISTORY_INTERVAL_MS } from './levelHistory';
import { getListenedPeriods, type Session } from './session';

/** One interval of an axis. */
export interface LevelChartBar {
  /** The highest in the interval. */
  meterLevel: number;
  isTriggered: boolean;
  /** False if the phone listened for no part of the interval. */
  isHeard: boolean;
}

/** `axis` is on the timeline of `session`, and `history` is its level history. */
export function createLevelBars(session: Session, history: readonly number[], axis: ChartAxis): LevelChartBar[] {
  const threshold = getMeterThreshold(session.trigger);
  const valueCountPerBar = axis.intervalMs / HISTORY_INTERVAL_MS;
  const firstValueIndex = Math.round((axis.startMs - session.startMs) / HISTORY_INTERVAL_MS);
  // History intervals count from the session's start, so the bars are up to half a second off the axis.
  const shiftMs = session.startMs + firstValueIndex * HISTORY_INTERVAL_MS - axis.startMs;
  const historyAxis = { ...axis, startMs: axis.startMs + shiftMs, endMs: axis.endMs + shiftMs };
  const noiseSumsMs = sumPerIntervalMs(
    historyAxis,
    session.incidents.flatMap(({ noisePeriods }) => noisePeriods),
  );

  return sumPerIntervalMs(historyAxis, getListenedPeriods(session)).map((listenedMs, barIndex) => {
    const startIndex = firstValueIndex + barIndex * valueCountPerBar;
    const meterLevel = Math.max(
      0,
      ...history.slice(Math.max(0, startIndex), Math.max(0, startIndex + valueCountPerBar)),
    );
    return { meterLevel, isTriggered: meterLevel >= threshold && noiseSumsMs[barIndex]! > 0, isHeard: listenedMs > 0 };
  });
}
