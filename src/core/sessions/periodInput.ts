import { maxBy } from '../maxBy';
import { DAY_MS, MINUTE_MS } from '../time/units';
import {
  getDeviceTime,
  getLocalDayIndex,
  getMinuteOfDay,
  getWallClockMs,
  listOccurrencesMs,
  type ZonedTime,
} from '../time/zonedTime';
import { getDistanceMs, getOverlapMs, type Period } from './period';
import { getSessionTime, type Session } from './session';

/** A period as the user enters it, in local time. An end before the start is on the next day. */
interface PeriodInput {
  dayIndex: number;
  startMinuteOfDay: number;
  endMinuteOfDay: number;
}

export function createPeriodInput(start: ZonedTime, end: ZonedTime): PeriodInput {
  return {
    dayIndex: getLocalDayIndex(start),
    startMinuteOfDay: getMinuteOfDay(getWallClockMs(start)),
    endMinuteOfDay: getMinuteOfDay(getWallClockMs(end)),
  };
}

function convertToPeriod(input: PeriodInput, getTime: (epochMs: number) => ZonedTime): Period {
  const { dayIndex, startMinuteOfDay, endMinuteOfDay } = input;
  const endDayIndex = endMinuteOfDay < startMinuteOfDay ? dayIndex + 1 : dayIndex;
  return {
    startMs: listOccurrencesMs(dayIndex * DAY_MS + startMinuteOfDay * MINUTE_MS, getTime)[0]!,
    endMs: listOccurrencesMs(endDayIndex * DAY_MS + endMinuteOfDay * MINUTE_MS, getTime)[0]!,
  };
}

/**
 * Without `session`, reads `input` in the phone's time zone. With it, reads `input` in the session's, on `dayIndex` or
 * on the day before or after it, whichever is nearest to the session: 01:00 in a night means after its midnight.
 */
export function resolvePeriodInput(input: PeriodInput, session: Session | undefined): Period {
  if (!session) return convertToPeriod(input, getDeviceTime);
  const candidates = [0, 1, -1].map((dayCount) =>
    convertToPeriod({ ...input, dayIndex: input.dayIndex + dayCount }, (epochMs) => getSessionTime(session, epochMs)),
  );
  return maxBy(candidates, (period) => getOverlapMs(period, session) - getDistanceMs(period, session))!;
}
