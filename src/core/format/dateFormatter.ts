import type { RegionalSettings } from '../../ports/device';
import { DAY_MS, MINUTE_MS } from '../time/units';
import { getWallClockMs, type DayRange, type ZonedTime } from '../time/zonedTime';

const MAX_DAYS_WITHOUT_YEAR = 182;

/** Formats in the phone's locale, but in the UTC offset of the time itself. Examples are for `en-GB`. */
export interface DateFormatter {
  /** `5:42 am` or `05:42`. */
  formatTime(time: ZonedTime): string;
  formatTimeWithSeconds(time: ZonedTime): string;
  formatMinuteOfDay(minuteOfDay: number): string;
  /** Like `formatMinuteOfDay`, but `5 am` for a whole hour on a 12-hour clock. */
  formatAxisTime(minuteOfDay: number): string;
  /** A single time if both fall in one minute. */
  formatTimeRange(start: ZonedTime, end: ZonedTime): string;
  /** `Friday`. */
  formatWeekday(dayIndex: number): string;
  /** `Fri 8`. */
  formatWeekdayAndDay(dayIndex: number): string;
  /** `Fri, 8 Jan 2027`. */
  formatFullDate(dayIndex: number): string;
  /** `Fri 8 Jan`, with the year if it is more than half a year away. */
  formatDate(dayIndex: number, todayIndex: number): string;
  /** `Today`, `Yesterday`, or as `formatDate`. */
  formatRelativeDate(dayIndex: number, todayIndex: number): string;
  /** `2 Jan – 8 Jan`. With `todayIndex`, each date outside today's year makes both show their year. */
  formatDayRange(range: DayRange, todayIndex?: number): string;
}

function joinRange(startText: string, endText: string): string {
  return startText === endText ? startText : `${startText} – ${endText}`;
}

export function getYear(dayIndex: number): number {
  return new Date(dayIndex * DAY_MS).getUTCFullYear();
}

export function createDateFormatter({ languageTag, uses24HourClock }: RegionalSettings): DateFormatter {
  function createTimeFormat(options: Intl.DateTimeFormatOptions): (time: ZonedTime) => string {
    const format = new Intl.DateTimeFormat(languageTag, {
      timeZone: 'UTC',
      hour: uses24HourClock ? '2-digit' : 'numeric',
      hourCycle: uses24HourClock ? 'h23' : 'h12',
      ...options,
    });
    // A no-break space keeps "am" on the line of its time.
    return (time) => format.format(getWallClockMs(time)).replace(/\s/g, '\u00a0');
  }

  function createDayFormat(options: Intl.DateTimeFormatOptions): (dayIndex: number) => string {
    const format = new Intl.DateTimeFormat(languageTag, { timeZone: 'UTC', ...options });
    return (dayIndex) => format.format(dayIndex * DAY_MS);
  }

  const formatTime = createTimeFormat({ minute: '2-digit' });
  const formatHour = createTimeFormat({});
  const formatShortWeekday = createDayFormat({ weekday: 'short' });
  const formatDayOfMonth = createDayFormat({ day: 'numeric' });
  const formatDayAndMonth = createDayFormat({ day: 'numeric', month: 'short' });
  const formatDayMonthAndYear = createDayFormat({ day: 'numeric', month: 'short', year: 'numeric' });
  const formatShortDate = createDayFormat({ weekday: 'short', day: 'numeric', month: 'short' });
  const formatFullDate = createDayFormat({ weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' });

  function formatDate(dayIndex: number, todayIndex: number): string {
    return Math.abs(todayIndex - dayIndex) <= MAX_DAYS_WITHOUT_YEAR
      ? formatShortDate(dayIndex)
      : formatFullDate(dayIndex);
  }

  return {
    formatTime,
    formatDate,
    formatFullDate,
    formatTimeWithSeconds: createTimeFormat({ minute: '2-digit', second: '2-digit' }),
    formatMinuteOfDay: (minuteOfDay) => formatTime({ epochMs: minuteOfDay * MINUTE_MS, utcOffsetMinutes: 0 }),
    formatAxisTime(minuteOfDay) {
      const format = minuteOfDay % 60 === 0 && !uses24HourClock ? formatHour : formatTime;
      return format({ epochMs: minuteOfDay * MINUTE_MS, utcOffsetMinutes: 0 });
    },
    formatWeekday: createDayFormat({ weekday: 'long' }),
    // A format with both fields gives `8 Fri` in `en-US`.
    formatWeekdayAndDay: (dayIndex) => `${formatShortWeekday(dayIndex)} ${formatDayOfMonth(dayIndex)}`,
    formatTimeRange: (start, end) => joinRange(formatTime(start), formatTime(end)),
    formatDayRange({ firstDayIndex, lastDayIndex }, todayIndex) {
      const hasOtherYear =
        todayIndex !== undefined &&
        [firstDayIndex, lastDayIndex].some((index) => getYear(index) !== getYear(todayIndex));
      const formatDay = hasOtherYear ? formatDayMonthAndYear : formatDayAndMonth;
      return joinRange(formatDay(firstDayIndex), formatDay(lastDayIndex));
    },
    formatRelativeDate(dayIndex, todayIndex) {
      if (dayIndex === todayIndex) return 'Today';
      return dayIndex === todayIndex - 1 ? 'Yesterday' : formatDate(dayIndex, todayIndex);
    },
  };
}
