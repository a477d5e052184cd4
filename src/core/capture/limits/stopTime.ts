import { DAY_MS, MINUTE_MS } from '../../time/units';
import { getDeviceTime, getLocalDayIndex, getWallClockMs } from '../../time/zonedTime';

/** The instants at which the local clock reads `wallClockMs`, in order: two in the hour that daylight saving repeats. */
function listOccurrencesMs(wallClockMs: number): number[] {
  const candidatesMs = [wallClockMs - DAY_MS, wallClockMs + DAY_MS].map(
    (nearbyMs) => wallClockMs - getDeviceTime(nearbyMs).utcOffsetMinutes * MINUTE_MS,
  );
  const occurrencesMs = candidatesMs.filter((epochMs) => getWallClockMs(getDeviceTime(epochMs)) === wallClockMs);
  return occurrencesMs.length > 0 ? occurrencesMs : candidatesMs.slice(0, 1);
}

/**
 * The first time after `nowMs` at which the local clock reads `minuteOfDay`. A time that daylight saving skips moves
 * forward by the skipped hour.
 */
export function getNextStopEpochMs(minuteOfDay: number, nowMs: number): number {
  const todayWallClockMs = getLocalDayIndex(getDeviceTime(nowMs)) * DAY_MS + minuteOfDay * MINUTE_MS;
  return [todayWallClockMs, todayWallClockMs + DAY_MS].flatMap(listOccurrencesMs).find((epochMs) => epochMs > nowMs)!;
}
