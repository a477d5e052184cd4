import { decodeLevels } from '../../audio/levelEncoding';
import * as format1 from './format1';

const NOISE_SEPARATION_MS = 10_000;

interface IncidentEstimate {
  noisePeriods: { startMs: number; endMs: number }[];
  peakMs: number;
}

/**
 * Format 1 stored no sounds, so each history interval of `incident` that reaches the trigger's threshold counts as one.
 * Without such an interval, as with a lost history, the first one counts.
 */
export function estimateIncident(
  session: format1.Session,
  incident: format1.Incident,
  historyText: string,
): IncidentEstimate {
  const threshold = session.trigger.threshold ?? format1.ADAPTIVE_METER_THRESHOLD;
  const firstIndex = Math.floor((incident.startMs - session.startMs) / format1.HISTORY_INTERVAL_MS);
  const lastIndex = Math.floor((incident.endMs - session.startMs) / format1.HISTORY_INTERVAL_MS);
  const levels = decodeLevels(historyText.slice(2 * firstIndex, 2 * (lastIndex + 1)));
  const noisePeriods: IncidentEstimate['noisePeriods'] = [];
  let peakIndex = 0;

  function getIntervalStartMs(index: number): number {
    const startMs = session.startMs + (firstIndex + index) * format1.HISTORY_INTERVAL_MS;
    return Math.min(incident.endMs, Math.max(incident.startMs, startMs));
  }

  function addInterval(index: number): void {
    const [startMs, endMs] = [getIntervalStartMs(index), getIntervalStartMs(index + 1)];
    const lastPeriod = noisePeriods[noisePeriods.length - 1];
    if (lastPeriod && startMs - lastPeriod.endMs <= NOISE_SEPARATION_MS) lastPeriod.endMs = endMs;
    else noisePeriods.push({ startMs, endMs });
  }

  levels.forEach((level, index) => {
    if (level >= threshold) addInterval(index);
    if (level > levels[peakIndex]!) peakIndex = index;
  });
  if (noisePeriods.length === 0) addInterval(0);
  return { noisePeriods, peakMs: getIntervalStartMs(peakIndex) };
}
