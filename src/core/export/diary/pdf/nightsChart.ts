import escapeHtml from 'escape-html';
import { describeAbsentNoise, formatDurationMs, formatNoiseTime } from '../../../format/noiseText';
import { formatCount } from '../../../format/quantities';
import { createNightsChart, type NightsChart, type NoiseBar } from '../../../sessions/noiseChart';
import type { NoiseTotals } from '../../../sessions/noiseTotals';
import { splitByWeight } from '../../splitByWeight';
import type { Diary } from '../diary';
import type { DocumentContext } from './documentContext';
import { getContentWidthPt, SIZES_PT, TEXT_STYLES } from './pageLayout';
import { createTextBlocks, joinBlocks, type Block } from './pagination';
import { measureTextEm } from './wrapText';

/** A month fits on the first page. */
const MAX_ROWS_PER_BLOCK = 31;
const MAX_ROWS_HEIGHT_PT = 285;
const MAX_ROW_HEIGHT_PT = 16;
const HEADER_HEIGHT_PT = 12;
const HEADER_BASELINE_PT = 8;
const AXIS_HEIGHT_PT = 15;
const AXIS_BOTTOM_MARGIN_PT = 5;
const LISTENED_WIDTH_PT = 66;
const NOISE_TIME_WIDTH_PT = 92;
const MIN_BAR_PITCH_PT = 4;
const BAR_WIDTH_PT = 2.4;
const QUIET_BAR_HEIGHT_PT = 1.2;
/** One short sound must differ from a quiet interval in a greyscale print. */
const MIN_NOISE_BAR_HEIGHT_PT = 3.5;
const ROW_GAP_PT = 2.5;
/** 22:30, whose label is as wide as any. */
const WIDEST_MINUTE_OF_DAY = 1350;

interface ChartRow {
  dateText: string;
  bars: readonly NoiseBar[];
  /** Shown in place of `bars`. */
  absenceText?: string;
  totals?: NoiseTotals;
}

/** Adds one row for each run of dates without a session. */
function listRows(
  { dayRange, scopeType }: Diary,
  chart: NightsChart,
  { periodFormatter }: DocumentContext,
): ChartRow[] {
  const rows: ChartRow[] = [];
  let nextNightIndex = dayRange.firstDayIndex;

  function addAbsenceRow(endNightIndex: number): void {
    const dateCount = endNightIndex - nextNightIndex;
    // Another scope omits sessions, so their absence means nothing.
    if (dateCount <= 0 || scopeType !== 'dayRange') return;
    const absenceText = dateCount === 1 ? 'Not monitored' : `Not monitored for ${formatCount(dateCount, 'day')}`;
    rows.push({ dateText: periodFormatter.formatDay(nextNightIndex), bars: [], absenceText });
  }

  for (const { night, bars } of chart.rows) {
    addAbsenceRow(night.nightIndex);
    rows.push({ dateText: periodFormatter.formatDay(night.nightIndex), bars, totals: night.totals });
    nextNightIndex = night.nightIndex + 1;
  }
  addAbsenceRow(dayRange.lastDayIndex + 1);
  return rows;
}

function createTextSvg(text: string, className: string, x: number, y: number, anchor = 'start'): string {
  return `<text class="${className}" x="${x.toFixed(1)}" y="${y.toFixed(1)}" text-anchor="${anchor}">${escapeHtml(text)}</text>`;
}

function createTotalsSvg(totals: NoiseTotals, widthPt: number, y: number): string {
  const { incidentCount, listenedMs } = totals;
  const absentNoiseText = listenedMs > 0 ? describeAbsentNoise(totals) : '–';
  return (
    createTextSvg(
      listenedMs > 0 ? formatDurationMs(listenedMs) : '–',
      'caption',
      widthPt - NOISE_TIME_WIDTH_PT,
      y,
      'end',
    ) +
    (incidentCount > 0
      ? createTextSvg(formatNoiseTime(totals), 'label', widthPt, y, 'end')
      : createTextSvg(absentNoiseText, 'caption', widthPt, y, 'end'))
  );
}

function createBarSvg({ state, noiseFraction, isAdded }: NoiseBar, x: number, y: number, maxHeightPt: number): string {
  if (state === 'gap') return '';
  const noiseHeightPt = MIN_NOISE_BAR_HEIGHT_PT + noiseFraction * (maxHeightPt - MIN_NOISE_BAR_HEIGHT_PT);
  const heightPt = state === 'quiet' ? QUIET_BAR_HEIGHT_PT : noiseHeightPt;
  const position = `x="${(x - BAR_WIDTH_PT / 2).toFixed(1)}" y="${(y - heightPt).toFixed(1)}"`;
  return `<rect class="${isAdded ? 'added' : state}" ${position} width="${BAR_WIDTH_PT}" height="${heightPt.toFixed(1)}" rx="1"/>`;
}

function describeBars({ axis, rows }: NightsChart): string {
  const hasAddedBars = rows.some(({ bars }) => bars.some(({ isAdded }) => isAdded));
  return [
    `Bars: noise in each ${formatDurationMs(axis.intervalMs)}${hasAddedBars ? ', hollow if added by the author' : ''}.`,
    'Dots: listening, no noise counted. Blank: not listening.',
  ].join(' ');
}

/** Every date of `diary` on one clock axis, in blocks of up to a month. Empty if it has no session. */
export function createNightsBlocks(diary: Diary, context: DocumentContext): Block[] {
  if (diary.nights.length === 0) return [];
  const { formatter, layout, periodFormatter } = context;
  const measureTextPt = (text: string): number => measureTextEm(text) * TEXT_STYLES.cell.fontPt + SIZES_PT.columnGap;
  const widthPt = getContentWidthPt(layout);
  const rowDayIndexes = [
    diary.dayRange.firstDayIndex,
    ...diary.nights.flatMap(({ nightIndex }) => [nightIndex, nightIndex + 1]),
  ];
  const plotLeftPt = Math.max(...rowDayIndexes.map(periodFormatter.formatDay).map(measureTextPt));
  const plotWidthPt = widthPt - plotLeftPt - LISTENED_WIDTH_PT - NOISE_TIME_WIDTH_PT;
  const chart = createNightsChart(diary.nights, {
    maxBarCount: Math.floor(plotWidthPt / MIN_BAR_PITCH_PT),
    maxTickCount: Math.floor(plotWidthPt / measureTextPt(formatter.formatAxisTime(WIDEST_MINUTE_OF_DAY))),
  });
  const rows = listRows(diary, chart, context);
  const rowHeightPt = Math.min(MAX_ROW_HEIGHT_PT, MAX_ROWS_HEIGHT_PT / Math.min(rows.length, MAX_ROWS_PER_BLOCK));
  const getPlotX = (fraction: number): number => plotLeftPt + fraction * plotWidthPt;

  function createRowSvg({ dateText, bars, absenceText, totals }: ChartRow, rowIndex: number): string {
    const y = HEADER_HEIGHT_PT + (rowIndex + 1) * rowHeightPt - ROW_GAP_PT;
    return [
      createTextSvg(dateText, 'cell', 0, y),
      ...bars.map((bar, index) =>
        createBarSvg(bar, getPlotX((index + 0.5) / bars.length), y, rowHeightPt - ROW_GAP_PT),
      ),
      absenceText ? createTextSvg(absenceText, 'caption', plotLeftPt, y) : '',
      totals ? createTotalsSvg(totals, widthPt, y) : '',
    ].join('');
  }

  return splitByWeight(rows, () => 1, MAX_ROWS_PER_BLOCK).map((blockRows, blockIndex) => {
    const heightPt = Math.ceil(HEADER_HEIGHT_PT + blockRows.length * rowHeightPt + AXIS_HEIGHT_PT);
    const svg = [
      `<svg viewBox="0 0 ${widthPt} ${heightPt}" style="height:${heightPt}pt">`,
      createTextSvg('Starting on', 'columnTitle', 0, HEADER_BASELINE_PT),
      createTextSvg('Listened', 'columnTitle', widthPt - NOISE_TIME_WIDTH_PT, HEADER_BASELINE_PT, 'end'),
      createTextSvg('Noise time', 'columnTitle', widthPt, HEADER_BASELINE_PT, 'end'),
      ...blockRows.map(createRowSvg),
      ...chart.axis.ticks.map(({ fraction, minuteOfDay }) =>
        createTextSvg(
          formatter.formatAxisTime(minuteOfDay),
          'caption',
          getPlotX(fraction),
          heightPt - AXIS_BOTTOM_MARGIN_PT,
          'middle',
        ),
      ),
      '</svg>',
    ].join('');
    const continuationText = blockIndex === 0 && rows.length > blockRows.length ? ' Later dates follow the table.' : '';
    return joinBlocks([
      { html: svg, heightPt },
      ...createTextBlocks(describeBars(chart) + continuationText, 'caption', widthPt),
    ]);
  });
}
