import { describeIncident, formatDurationMs, formatPeak } from '../../../format/noiseText';
import { formatUtcOffset } from '../../../format/quantities';
import { describeKindAndLength } from '../../../format/recordingText';
import type { Recording } from '../../../library/recording';
import { isMeasured } from '../../../sessions/incident';
import { getDurationMs } from '../../../sessions/period';
import type { IncidentReport } from '../../../sessions/sessionReport';
import { flatMapWithYields } from '../../../time/flatMapWithYields';
import { splitByWeight } from '../../splitByWeight';
import { listClips, type Diary } from '../diary';
import { formatClipLabels } from '../diaryClip';
import { findCoordinates, listNotes, type DiaryEntry, type IncidentEntry } from '../diaryEntry';
import type { DocumentContext } from './documentContext';
import { getContentWidthPt, SIZES_PT, TEXT_STYLES } from './pageLayout';
import { createTextBlocks, type Block, type Part } from './pagination';
import { PERIOD_COLUMNS } from './periodFormatter';
import { createCellBlock, createColumnsBlock, createTable, type Cell, type Column, type Table } from './table';

const NO_VALUE = '–';
const ROOM_WIDTH_PT = 50;
const EFFECT_WIDTH_PT = 72;
/** A taller `room` or `effect` moves below its row, where it has the table's width. */
const MAX_TEXT_FIELD_HEIGHT_PT = 6 * TEXT_STYLES.cell.linePt;
const FILE_NAMES_PER_ROW = 3;

const REFERENCE_COLUMN: Column = { title: 'No.', widthPt: 30 };
const PEAK_COLUMN: Column = { title: 'Above background', widthPt: 62 };
const INCIDENT_COLUMNS: Column[] = [
  REFERENCE_COLUMN,
  ...PERIOD_COLUMNS,
  { title: 'Noise' },
  PEAK_COLUMN,
  { title: 'Room', widthPt: ROOM_WIDTH_PT },
  { title: 'Effect', widthPt: EFFECT_WIDTH_PT },
  { title: 'Clips', widthPt: 48 },
];
const OTHER_RECORDING_COLUMNS: Column[] = [
  REFERENCE_COLUMN,
  ...PERIOD_COLUMNS,
  { title: 'Recording' },
  PEAK_COLUMN,
  { title: 'Clip', widthPt: 48 },
];

const TRIGGER_TEXTS: Record<Recording['trigger'], string> = {
  manual: 'Started by hand',
  sound: 'Started by a sound',
  unknown: 'Recovered file. Its time may be approximate.',
};

function createDetailBlocks(entry: DiaryEntry, { detailsWidthPt }: Table, context: DocumentContext): Block[] {
  const { start, end, incident, recordings } = entry;
  const tagNames = entry.tags.filter(({ id }) => id !== incident?.type?.id).map(({ name }) => name);
  const coordinates = context.includesCoordinates ? findCoordinates(recordings) : null;
  const imageUri = context.images.urisByReference.get(entry.reference);
  const captions = [
    end.utcOffsetMinutes !== start.utcOffsetMinutes &&
      `The clocks changed: the end time is in ${formatUtcOffset(end.utcOffsetMinutes)}.`,
    tagNames.length > 0 && `Tags: ${tagNames.join(', ')}.`,
    coordinates && `Location: ${coordinates.lat.toFixed(5)}, ${coordinates.lon.toFixed(5)}`,
  ];
  return [
    ...listNotes(recordings).flatMap((note) => createTextBlocks(note, 'note', detailsWidthPt)),
    ...createTextBlocks(captions.filter(Boolean).join(' '), 'caption', detailsWidthPt),
    ...(imageUri ? [{ html: `<img alt="" src="${imageUri}">`, heightPt: SIZES_PT.imageHeight }] : []),
  ];
}

function createNoiseCell(incident: IncidentReport): Cell {
  const noiseText = formatDurationMs(incident.noiseMs);
  const isEstimated = isMeasured(incident) && incident.soundCount === null;
  // `describeIncident` states the length, and the noise time of an estimated incident.
  const isNoiseTimeStated = isEstimated || noiseText === formatDurationMs(getDurationMs(incident));
  return {
    label: incident.type?.name ?? '',
    cell: describeIncident(incident),
    caption: isNoiseTimeStated ? '' : `Noise time ${noiseText}`,
  };
}

function createPeakCell({ peak }: DiaryEntry): Cell {
  if (peak?.aboveBackgroundDb === null) return { cell: NO_VALUE, caption: formatPeak(peak) };
  return { cell: peak ? formatPeak(peak) : NO_VALUE };
}

function createClipsCell({ clips }: DiaryEntry): Cell {
  return { cell: formatClipLabels(clips) || NO_VALUE };
}

function layOutTextField(
  title: string,
  value: string,
  widthPt: number,
  table: Table,
): { cell: Cell; details: Block[] } {
  const text = value.trim().replace(/\s+/g, ' ');
  return createCellBlock({ cell: text }, widthPt - SIZES_PT.columnGap).heightPt <= MAX_TEXT_FIELD_HEIGHT_PT
    ? { cell: { cell: text }, details: [] }
    : { cell: { caption: 'See below' }, details: createTextBlocks(`${title}: ${text}`, 'cell', table.detailsWidthPt) };
}

export async function createIncidentPart({ incidents }: Diary, context: DocumentContext): Promise<Part> {
  const table = createTable(INCIDENT_COLUMNS, getContentWidthPt(context.layout));

  function createRows(entry: IncidentEntry): Block[] {
    const room = layOutTextField('Room', entry.incident.room, ROOM_WIDTH_PT, table);
    const effect = layOutTextField('Effect', entry.incident.effect, EFFECT_WIDTH_PT, table);
    const cells = [
      { label: entry.reference },
      ...context.periodFormatter.createPeriodCells(entry, entry.nightIndex),
      createNoiseCell(entry.incident),
      createPeakCell(entry),
      room.cell,
      effect.cell,
      createClipsCell(entry),
    ];
    return table.createRows(cells, [...room.details, ...effect.details, ...createDetailBlocks(entry, table, context)]);
  }

  return {
    title: 'Incidents',
    header: table.header,
    blocks: await flatMapWithYields(incidents, context.yielder, createRows),
  };
}

export async function createOtherRecordingPart({ otherEntries }: Diary, context: DocumentContext): Promise<Part> {
  const table = createTable(OTHER_RECORDING_COLUMNS, getContentWidthPt(context.layout));
  const blocks = await flatMapWithYields(otherEntries, context.yielder, (entry) => {
    const recording = entry.recordings[0]!;
    const cells = [
      { label: entry.reference },
      ...context.periodFormatter.createPeriodCells(entry, entry.nightIndex),
      { cell: describeKindAndLength(recording), caption: TRIGGER_TEXTS[recording.trigger] },
      createPeakCell(entry),
      createClipsCell(entry),
    ];
    return table.createRows(cells, createDetailBlocks(entry, table, context));
  });
  return { title: 'Other recordings', header: table.header, blocks };
}

/** The file names that the labels in the Clips column stand for. */
export async function createClipPart(diary: Diary, { layout, yielder }: DocumentContext): Promise<Part> {
  const { hasAttachedClips } = diary;
  const widthsPt = new Array<number>(FILE_NAMES_PER_ROW).fill(getContentWidthPt(layout) / FILE_NAMES_PER_ROW);
  // The name of an attached file starts with its label.
  const cells = listClips(diary).flatMap(({ label, files }) =>
    files.map(({ fileName }): Cell => ({ fileName: hasAttachedClips ? fileName : `${label}: ${fileName}` })),
  );
  const rows = splitByWeight(cells, () => 1, FILE_NAMES_PER_ROW);
  return {
    title: hasAttachedClips ? 'Attached clips' : 'Clips kept by the author',
    blocks: await flatMapWithYields(rows, yielder, (rowCells) => [createColumnsBlock(rowCells, widthsPt)]),
  };
}
