import { convertMeterLevelToDb } from '../audio/meterScale';
import { getMeterThreshold, type TriggerConfig } from '../audio/trigger';
import { sumPerIntervalMs, type ChartAxis } from './chartAxis';
import { HISTORY_INTERVAL_MS } from './levelHistory';
import { getListenedPeriods, type Session } from './session';

/** Under the adaptive trigger a chart's top is its loudest bar, but at least this far above the background. */
const MIN_TOP_DB = 20;

/** One interval of an axis. */
interface LevelChartBar {
  /** Of the interval's loudest second: its level under the level trigger, and linear in dB under the adaptive one. */
  heightPercent: number;
  isTriggered: boolean;
  /** False if the phone listened for no part of the interval. */
  hasListenedTime: boolean;
}

function convertToHeightsPercent(meterLevels: readonly number[], trigger: TriggerConfig): readonly number[] {
  if (trigger.mode === 'level') return meterLevels;
  const levelsDb = meterLevels.map((meterLevel) => convertMeterLevelToDb(meterLevel, trigger.sensitivity));
  const topDb = Math.max(MIN_TOP_DB, ...levelsDb);
  return levelsDb.map((levelDb) => (100 * levelDb) / topDb);
}

/** `axis` is on the timeline of `session`, and `history` is its level history. */
export function createLevelBars(session: Session, history: readonly number[], axis: ChartAxis): LevelChartBar[] {
  const firstValueIndex = Math.round((axis.startMs - session.startMs) / HISTORY_INTERVAL_MS);
  const getValueIndex = (barIndex: number): number =>
    Math.max(0, firstValueIndex + (barIndex * axis.intervalMs) / HISTORY_INTERVAL_MS);
  // History intervals count from the session's start, so the bars are up to half a second off `axis`.
  const shiftMs = session.startMs + firstValueIndex * HISTORY_INTERVAL_MS - axis.startMs;
  const historyAxis = { ...axis, startMs: axis.startMs + shiftMs, endMs: axis.endMs + shiftMs };
  const noisePeriods = session.incidents.flatMap((incident) => incident.noisePeriods);

  const noiseSumsMs = sumPerIntervalMs(historyAxis, noisePeriods);
  const listenedSumsMs = sumPerIntervalMs(historyAxis, getListenedPeriods(session));
  const meterLevels = listenedSumsMs.map((_, index) =>
    Math.max(0, ...history.slice(getValueIndex(index), getValueIndex(index + 1))),
  );
  return convertToHeightsPercent(meterLevels, session.trigger).map((heightPercent, index) => ({
    heightPercent,
    isTriggered: meterLevels[index]! >= getMeterThreshold(session.trigger) && noiseSumsMs[index]! > 0,
    hasListenedTime: listenedSumsMs[index]! > 0,
  }));
}
