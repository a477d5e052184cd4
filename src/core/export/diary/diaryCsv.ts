import Papa from 'papaparse';
import { formatUtcOffset } from '../../format/quantities';
import type { Recording } from '../../library/recording';
import { DAY_MS } from '../../time/units';
import { getLocalDayIndex, getWallClockMs, type ZonedTime } from '../../time/zonedTime';
import { splitByWeight } from '../splitByWeight';
import { findCoordinates, getEntryDurationSec, listFileNames, listNotes, type Diary, type DiaryEntry } from './diary';

/** Excel spills a longer cell into the rows below it. */
const MAX_CELL_LENGTH = 32_767;
/** At least the length of one recording's file names with their separators. */
const FILE_NAMES_LENGTH = 60;
/**
 * Papa Parse's default pattern misses a formula that has a line break. This one exempts only a negative number with a
 * decimal comma, which is passed as a string.
 */
const FORMULA_PATTERN = /^(?!-\d+,\d+$)[=+\-@\t\r]/;

const COLUMNS = [
  'No.',
  'Type',
  'Date',
  'Start',
  'UTC offset',
  'End date',
  'End',
  'End UTC offset',
  'Duration (seconds)',
  'Peak level (relative 0-100)',
  'Tags',
  'Notes',
  'Files',
];
const COORDINATE_COLUMNS = ['Latitude', 'Longitude'];

type Cell = string | number | null;

export interface CsvOptions {
  includesCoordinates: boolean;
  languageTag: string;
}

/** `2027-01-08`. */
export function formatIsoDate(dayIndex: number): string {
  return new Date(dayIndex * DAY_MS).toISOString().slice(0, 10);
}

function createTimeCells(time: ZonedTime): Cell[] {
  const timeText = new Date(getWallClockMs(time)).toISOString().slice(11, 19);
  return [formatIsoDate(getLocalDayIndex(time)), timeText, formatUtcOffset(time.utcOffsetMinutes)];
}

/** UTF-8 text with a byte order mark and CRLF line ends. */
export function createDiaryCsv(diary: Diary, { includesCoordinates, languageTag }: CsvOptions): string {
  // Where the decimal separator is a comma, Excel splits a CSV at semicolons.
  const hasDecimalComma = new Intl.NumberFormat(languageTag).format(0.5).includes(',');

  function createNumberCell(value: number | null | undefined, fractionDigitCount: number): Cell {
    if (value === null || value === undefined) return null;
    const rounded = Number(value.toFixed(fractionDigitCount));
    return hasDecimalComma && !Number.isInteger(rounded) ? String(rounded).replace('.', ',') : rounded;
  }

  /** Only an entry's first row has its figures, so that a column's sum stays right. */
  function createRow(entry: DiaryEntry, type: string, recordings: readonly Recording[], isFirstRow: boolean): Cell[] {
    const coordinates = findCoordinates(recordings);
    return [
      entry.reference,
      isFirstRow ? type : 'Continued',
      ...createTimeCells(entry.start),
      ...createTimeCells(entry.end),
      isFirstRow ? createNumberCell(getEntryDurationSec(entry), 1) : null,
      isFirstRow ? createNumberCell(entry.peakLevel, 0) : null,
      entry.tagNames.join(', '),
      listNotes(recordings).join('\n'),
      listFileNames(recordings).join(', '),
      ...(includesCoordinates ? [createNumberCell(coordinates?.lat, 5), createNumberCell(coordinates?.lon, 5)] : []),
    ];
  }

  function createRows(entry: DiaryEntry, type: string): Cell[][] {
    const [firstGroup = [], ...otherGroups] = splitByWeight(
      entry.recordings,
      ({ note }) => Math.max(note.length + 1, FILE_NAMES_LENGTH),
      MAX_CELL_LENGTH,
    );
    return [firstGroup, ...otherGroups].map((recordings, index) => createRow(entry, type, recordings, index === 0));
  }

  const rows = [
    includesCoordinates ? [...COLUMNS, ...COORDINATE_COLUMNS] : COLUMNS,
    ...diary.incidents.flatMap((entry) => createRows(entry, 'Incident')),
    ...diary.otherEntries.flatMap((entry) => createRows(entry, 'Other recording')),
  ];
  const csv = Papa.unparse(rows, { delimiter: hasDecimalComma ? ';' : ',', escapeFormulae: FORMULA_PATTERN });
  return `${Papa.BYTE_ORDER_MARK}${csv}\r\n`;
}
