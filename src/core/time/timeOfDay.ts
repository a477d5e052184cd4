import { DAY_MS, MINUTE_MS } from './units';
import { getDeviceTime, getLocalDayIndex, listOccurrencesMs } from './zonedTime';

/**
 * The first time after `nowMs` at which the local clock reads `minuteOfDay`. A time that daylight saving skips moves
 * forward by the skipped hour.
 */
export function getNextTimeOfDayMs(minuteOfDay: number, nowMs: number): number {
  const todayWallClockMs = getLocalDayIndex(getDeviceTime(nowMs)) * DAY_MS + minuteOfDay * MINUTE_MS;
  return [todayWallClockMs, todayWallClockMs + DAY_MS]
    .flatMap((wallClockMs) => listOccurrencesMs(wallClockMs, getDeviceTime))
    .find((epochMs) => epochMs > nowMs)!;
}
