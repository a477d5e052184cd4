import { HOUR_MS } from '../../time/units';

function getMinuteOfDay(epochMs: number): number {
  const date = new Date(epochMs);
  return date.getHours() * 60 + date.getMinutes();
}

/**
 * The first time after `nowMs` at which the local clock reads `minuteOfDay`. A time that daylight saving skips moves
 * forward by the skipped hour.
 */
export function getNextStopEpochMs(minuteOfDay: number, nowMs: number): number {
  const now = new Date(nowMs);
  const todayMs = new Date(now.getFullYear(), now.getMonth(), now.getDate(), 0, minuteOfDay).getTime();
  if (todayMs > nowMs) return todayMs;
  // When daylight saving ends, one hour occurs twice, and Date gives only the first occurrence.
  const repeatedMs = todayMs + HOUR_MS;
  if (repeatedMs > nowMs && getMinuteOfDay(repeatedMs) === minuteOfDay) return repeatedMs;
  return new Date(now.getFullYear(), now.getMonth(), now.getDate() + 1, 0, minuteOfDay).getTime();
}
