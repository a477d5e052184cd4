import { z } from 'zod';
import { getDeviceUtcOffsetMinutes } from './deviceTimeZone';
import { DAY_MS, MINUTE_MS } from './units';

const MAX_UTC_OFFSET_MINUTES = 18 * 60;

export const utcOffsetMinutesSchema = z.int().min(-MAX_UTC_OFFSET_MINUTES).max(MAX_UTC_OFFSET_MINUTES);

/** An instant, with the UTC offset that the phone had at that instant. */
export interface ZonedTime {
  epochMs: number;
  /** Positive east of Greenwich. */
  utcOffsetMinutes: number;
}

/** An inclusive range of `getLocalDayIndex` values. */
export interface DayRange {
  firstDayIndex: number;
  lastDayIndex: number;
}

/** Pairs `epochMs` with the offset of the phone's current time zone. */
export function getDeviceTime(epochMs: number): ZonedTime {
  return { epochMs, utcOffsetMinutes: getDeviceUtcOffsetMinutes(epochMs) };
}

/** The epoch time whose UTC fields equal the wall-clock reading of `time`. */
export function getWallClockMs(time: ZonedTime): number {
  return time.epochMs + time.utcOffsetMinutes * MINUTE_MS;
}

/**
 * The instants at which a clock with the offsets of `getTime` reads `wallClockMs`, in order: two in the hour that
 * daylight saving repeats. A time that it skips moves forward by the skipped hour.
 */
export function listOccurrencesMs(wallClockMs: number, getTime: (epochMs: number) => ZonedTime): number[] {
  const candidatesMs = [wallClockMs - DAY_MS, wallClockMs + DAY_MS].map(
    (nearbyMs) => wallClockMs - getTime(nearbyMs).utcOffsetMinutes * MINUTE_MS,
  );
  const occurrencesMs = candidatesMs.filter((epochMs) => getWallClockMs(getTime(epochMs)) === wallClockMs);
  return occurrencesMs.length > 0 ? occurrencesMs : candidatesMs.slice(0, 1);
}

/** The local calendar date, as days since 1970-01-01. */
export function getLocalDayIndex(time: ZonedTime): number {
  return Math.floor(getWallClockMs(time) / DAY_MS);
}

/** The whole minutes since midnight of a `getWallClockMs` value. */
export function getMinuteOfDay(wallClockMs: number): number {
  return Math.floor((wallClockMs % DAY_MS) / MINUTE_MS);
}
