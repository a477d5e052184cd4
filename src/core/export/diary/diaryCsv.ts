import Papa from 'papaparse';
import { ADDED_ORIGIN_TEXTS } from '../../format/noiseText';
import { formatUtcOffset } from '../../format/quantities';
import type { Recording } from '../../library/recording';
import type { Incident } from '../../sessions/incident';
import type { Yielder } from '../../time/createYielder';
import { flatMapWithYields } from '../../time/flatMapWithYields';
import { DAY_MS, SECOND_MS } from '../../time/units';
import { getLocalDayIndex, getWallClockMs, type ZonedTime } from '../../time/zonedTime';
import { splitByWeight } from '../splitByWeight';
import { listEntries, type Diary } from './diary';
import { listFileNames } from './diaryClip';
import { findCoordinates, getEntryDurationMs, listNotes, type DiaryEntry } from './diaryEntry';

/** Excel spills a longer cell into the rows below it. */
const MAX_CELL_LENGTH = 32_767;
/** At least the length of one recording's file names with their separators. */
const FILE_NAMES_LENGTH = 80;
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
/** These come last, so that a spreadsheet which refers to the others by position keeps working. */
const INCIDENT_COLUMNS = [
  'Night',
  'Noise type',
  'Origin',
  'Noise time (seconds)',
  'Sounds',
  'Peak above background (uncalibrated dB)',
  'Room',
  'Effect',
];

type Cell = string | number | null;

interface CsvOptions {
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

function describeOrigin({ origin, soundCount }: Incident): string {
  if (origin !== 'trigger') return ADDED_ORIGIN_TEXTS[origin];
  return soundCount === null ? 'Estimated' : 'Measured';
}

/** UTF-8 text with a byte order mark and CRLF line ends. */
export async function createDiaryCsv(
  diary: Diary,
  { includesCoordinates, languageTag }: CsvOptions,
  yielder: Yielder,
): Promise<string> {
  // Where the decimal separator is a comma, Excel splits a CSV at semicolons.
  const hasDecimalComma = new Intl.NumberFormat(languageTag).format(0.5).includes(',');

  function createNumberCell(value: number | null | undefined, fractionDigitCount: number): Cell {
    if (value === null || value === undefined) return null;
    const roundedValue = Number(value.toFixed(fractionDigitCount));
    return hasDecimalComma && !Number.isInteger(roundedValue) ? String(roundedValue).replace('.', ',') : roundedValue;
  }

  /** Only an entry's first row has its measurements, so that a column's sum stays right. */
  function createRow(entry: DiaryEntry, recordings: readonly Recording[], isFirstRow: boolean): Cell[] {
    const { incident, peak } = entry;
    const coordinates = findCoordinates(recordings);
    const typeText = incident ? 'Incident' : 'Other recording';
    const createMeasurementCell = isFirstRow ? createNumberCell : () => null;
    return [
      entry.reference,
      isFirstRow ? typeText : 'Continued',
      ...createTimeCells(entry.start),
      ...createTimeCells(entry.end),
      createMeasurementCell(getEntryDurationMs(entry) / SECOND_MS, 1),
      // An incident from a raised background has only its rise in dB.
      createMeasurementCell(incident?.origin === 'raisedBackground' ? null : peak?.level, 0),
      entry.tags.map(({ name }) => name).join(', '),
      listNotes(recordings).join('\n'),
      listFileNames(entry.clips.filter(({ recording }) => recordings.includes(recording))).join(', '),
      ...(includesCoordinates ? [createNumberCell(coordinates?.lat, 5), createNumberCell(coordinates?.lon, 5)] : []),
      formatIsoDate(entry.nightIndex),
      incident?.type?.name ?? null,
      incident && describeOrigin(incident),
      createMeasurementCell(incident && incident.noiseMs / SECOND_MS, 1),
      createMeasurementCell(incident?.soundCount, 0),
      createMeasurementCell(peak?.aboveBackgroundDb, 0),
      incident?.room.trim() ?? null,
      incident?.effect.trim() ?? null,
    ];
  }

  function createRows(entry: DiaryEntry): Cell[][] {
    const [firstGroup = [], ...otherGroups] = splitByWeight(
      entry.recordings,
      ({ note }) => Math.max(note.length + 1, FILE_NAMES_LENGTH),
      MAX_CELL_LENGTH,
    );
    return [firstGroup, ...otherGroups].map((recordings, index) => createRow(entry, recordings, index === 0));
  }

  function formatRows(rows: Cell[][]): string {
    return `${Papa.unparse(rows, { delimiter: hasDecimalComma ? ';' : ',', escapeFormulae: FORMULA_PATTERN })}\r\n`;
  }

  const headerText = formatRows([
    [...COLUMNS, ...(includesCoordinates ? COORDINATE_COLUMNS : []), ...INCIDENT_COLUMNS],
  ]);
  const entryTexts = await flatMapWithYields(listEntries(diary), yielder, (entry) => [formatRows(createRows(entry))]);
  return Papa.BYTE_ORDER_MARK + headerText + entryTexts.join('');
}
