import escapeHtml from 'escape-html';
import { formatDuration, formatUtcOffset } from '../../../format/quantities';
import type { Recording } from '../../../library/recording';
import { sumBy } from '../../../sumBy';
import { getLocalDayIndex } from '../../../time/zonedTime';
import { splitByWeight } from '../../splitByWeight';
import {
  findCoordinates,
  findCoverRecording,
  getEntryDurationSec,
  listFileNames,
  listNotes,
  type DiaryEntry,
} from '../diary';
import type { DocumentContext } from './documentContext';
import { SIZES_PT } from './pageLayout';
import { createTextBlocks, packBlocks, type Block, type Part } from './pagination';

const REFERENCE_COLUMN_WIDTH_PT = 30;
/** An entry's details span these columns, on the lines below its figures. */
const FIGURE_COLUMNS = [
  { title: 'Date', widthPt: 108 },
  { title: 'Start', widthPt: 68 },
  { title: 'End', widthPt: 68 },
  { title: 'Time zone', widthPt: 66 },
  { title: 'Duration', widthPt: 62 },
  { title: 'Peak level', widthPt: 48 },
];
const DETAILS_WIDTH_PT = sumBy(FIGURE_COLUMNS, ({ widthPt }) => widthPt);
const FILE_NAMES_PER_LINE = 4;

const TABLE_HEADER_HTML = [
  `<thead><tr><th style="width:${REFERENCE_COLUMN_WIDTH_PT}pt">No.</th>`,
  ...FIGURE_COLUMNS.map(({ title, widthPt }) => `<th style="width:${widthPt}pt">${title}</th>`),
  '<th class="picture">Picture</th></tr></thead>',
].join('');

const ORIGIN_TEXTS: Record<Recording['trigger'], string> = {
  manual: 'Started by hand.',
  sound: 'Started by a sound.',
  unknown: 'Recovered file. Its time may be approximate.',
};

function listRemarks({ start, end, recordings }: DiaryEntry, context: DocumentContext): string[] {
  const remarks: string[] = [];
  if (getLocalDayIndex(end) !== getLocalDayIndex(start)) {
    remarks.push(`Ended on ${context.formatter.formatFullDate(getLocalDayIndex(end))}.`);
  }
  if (end.utcOffsetMinutes !== start.utcOffsetMinutes) {
    remarks.push(`The clocks changed: the end time is in ${formatUtcOffset(end.utcOffsetMinutes)}.`);
  }
  if (recordings.length === 0) remarks.push('Heard, but there is no recording.');
  const coordinates = context.includesCoordinates ? findCoordinates(recordings) : null;
  if (coordinates) remarks.push(`Location: ${coordinates.lat.toFixed(5)}, ${coordinates.lon.toFixed(5)}`);
  return remarks;
}

function createDetailBlocks({ tagNames, recordings }: DiaryEntry, remarks: readonly string[]): Block[] {
  const tagText = tagNames.length > 0 ? `Tags: ${tagNames.join(', ')}` : '';
  return [
    ...createTextBlocks(tagText, 'secondary', DETAILS_WIDTH_PT),
    ...createTextBlocks(remarks.join(' '), 'secondary', DETAILS_WIDTH_PT),
    ...listNotes(recordings).flatMap((note) => createTextBlocks(note, 'note', DETAILS_WIDTH_PT)),
    ...splitByWeight(listFileNames(recordings), () => 1, FILE_NAMES_PER_LINE).map((fileNames) => ({
      html: `<div class="files">${fileNames.map((name) => `<span>${escapeHtml(name)}</span>`).join(' ')}</div>`,
      heightPt: SIZES_PT.fileLine,
    })),
  ];
}

function listFigures(entry: DiaryEntry, { formatter }: DocumentContext): string[] {
  return [
    formatter.formatFullDate(getLocalDayIndex(entry.start)),
    formatter.formatTimeWithSeconds(entry.start),
    formatter.formatTimeWithSeconds(entry.end),
    formatUtcOffset(entry.start.utcOffsetMinutes),
    formatDuration(getEntryDurationSec(entry)),
    entry.peakLevel === null ? '–' : String(Math.round(entry.peakLevel)),
  ];
}

function createPictureHtml(entry: DiaryEntry, { pictures }: DocumentContext): string {
  const recording = findCoverRecording(entry);
  const uri = recording && pictures.urisByRecordingId.get(recording.id);
  return uri ? `<img alt="" src="${uri}">` : '';
}

function createRow(reference: string, figuresHtml: string, pictureHtml: string, details: Block): Block {
  // Without a minimum height for the details, the picture would stretch the line of figures above them.
  const minDetailsHeightPt = pictureHtml === '' ? 0 : SIZES_PT.pictureHeight - SIZES_PT.line;
  return {
    html: [
      `<tbody><tr class="figures"><td rowspan="2" class="reference">${reference}</td>${figuresHtml}`,
      `<td rowspan="2" class="picture">${pictureHtml}</td></tr>`,
      `<tr><td colspan="${FIGURE_COLUMNS.length}" class="details">`,
      `<div style="min-height:${minDetailsHeightPt}pt">${details.html}</div></td></tr></tbody>`,
    ].join(''),
    heightPt: SIZES_PT.line + Math.max(details.heightPt, minDetailsHeightPt) + 2 * SIZES_PT.rowPadding + SIZES_PT.rule,
  };
}

/** One row, followed by continuation rows if the details are taller than a page. */
function createRows(entry: DiaryEntry, remarks: readonly string[], context: DocumentContext): Block[] {
  const figuresHtml = listFigures(entry, context)
    .map((text) => `<td>${escapeHtml(text)}</td>`)
    .join('');
  return packBlocks(createDetailBlocks(entry, remarks)).map((details, index) =>
    index === 0
      ? createRow(entry.reference, figuresHtml, createPictureHtml(entry, context), details)
      : createRow(entry.reference, `<td colspan="${FIGURE_COLUMNS.length}">Continued</td>`, '', details),
  );
}

export function createIncidentPart(incidents: readonly DiaryEntry[], context: DocumentContext): Part {
  const blocks = incidents.flatMap((entry) => createRows(entry, listRemarks(entry, context), context));
  return { title: 'Incidents', tableHeaderHtml: TABLE_HEADER_HTML, blocks };
}

export function createOtherRecordingPart(entries: readonly DiaryEntry[], context: DocumentContext): Part {
  const blocks = entries.flatMap((entry) => {
    const originTexts = entry.recordings.map(({ trigger }) => ORIGIN_TEXTS[trigger]);
    return createRows(entry, [...originTexts, ...listRemarks(entry, context)], context);
  });
  return { title: 'Other recordings', tableHeaderHtml: TABLE_HEADER_HTML, blocks };
}
