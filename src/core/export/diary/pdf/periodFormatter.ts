import { getYear, type DateFormatter } from '../../../format/dateFormatter';
import { formatUtcOffset } from '../../../format/quantities';
import { getLocalDayIndex } from '../../../time/zonedTime';
import type { Diary } from '../diary';
import type { ZonedPeriod } from '../diaryEntry';
import type { Cell, Column } from './table';

export const PERIOD_COLUMNS: Column[] = [
  { title: 'Date', widthPt: 78 },
  { title: 'Time', widthPt: 68 },
];

/** Adds years and UTC offsets only where they differ within one diary. */
export interface PeriodFormatter {
  /** `Times are UTC+00:00.` */
  timeZoneText: string;
  formatDay: (dayIndex: number) => string;
  /** The cells of `PERIOD_COLUMNS`. A date other than that of `nightIndex` also names the night, as the chart does. */
  createPeriodCells: (period: ZonedPeriod, nightIndex?: number) => Cell[];
}

function listUtcOffsets({ reports, otherEntries }: Diary): number[] {
  const times = [
    ...reports.flatMap(({ session }) => [session, ...session.utcOffsetChanges]),
    ...otherEntries.flatMap(({ start, end }) => [start, end]),
  ];
  return [...new Set(times.map(({ utcOffsetMinutes }) => utcOffsetMinutes))];
}

function formatUtcOffsets({ start, end }: ZonedPeriod): string {
  return [...new Set([start.utcOffsetMinutes, end.utcOffsetMinutes])].map(formatUtcOffset).join(' to ');
}

export function createPeriodFormatter(diary: Diary, formatter: DateFormatter): PeriodFormatter {
  const utcOffsets = listUtcOffsets(diary);
  const hasOneUtcOffset = utcOffsets.length === 1;
  // The last night ends on the following date.
  const outerDayIndexes = [diary.dayRange.firstDayIndex, diary.dayRange.lastDayIndex + 1];
  const hasOneYear = new Set(outerDayIndexes.map(getYear)).size === 1;

  function formatDay(dayIndex: number): string {
    return hasOneYear ? formatter.formatDate(dayIndex, dayIndex) : formatter.formatFullDate(dayIndex);
  }

  function createDateCell(dayIndex: number, nightIndex = dayIndex): Cell {
    const nightText = nightIndex === dayIndex ? '' : `Night of ${formatter.formatWeekdayAndDay(nightIndex)}`;
    return { cell: formatDay(dayIndex), caption: nightText };
  }

  return {
    timeZoneText: hasOneUtcOffset ? `Times are ${formatUtcOffset(utcOffsets[0]!)}.` : 'Times are local.',
    formatDay,
    createPeriodCells: (period, nightIndex) => [
      createDateCell(getLocalDayIndex(period.start), nightIndex),
      {
        cell: formatter.formatTimeRange(period.start, period.end),
        caption: hasOneUtcOffset ? '' : formatUtcOffsets(period),
      },
    ],
  };
}
