import escapeHtml from 'escape-html';
import { MAX_LEVEL } from '../../../audio/level';
import { getMeterThreshold } from '../../../audio/trigger';
import type { DateFormatter } from '../../../format/dateFormatter';
import { formatAxisTime } from '../../../format/sessionText';
import type { Session } from '../../../sessions/session';
import type { ChartBar } from '../diarySessionReport';
import { SIZES_PT } from './pageLayout';

export const MAX_CHART_BAR_COUNT = 160;
const BAR_WIDTH_FRACTION = 0.65;
const MIN_BAR_HEIGHT_PT = 0.5;
const PLOT_TOP_PT = 4;
const BASELINE_PT = SIZES_PT.chart - 16;
const LABEL_BASELINE_PT = SIZES_PT.chart - 5;
const TICK_INTERVAL_COUNT = 4;

function getLevelY(level: number): string {
  const heightPt = Math.max(MIN_BAR_HEIGHT_PT, ((BASELINE_PT - PLOT_TOP_PT) * level) / MAX_LEVEL);
  return (BASELINE_PT - heightPt).toFixed(1);
}

function createAxisSvg(session: Session, formatter: DateFormatter, widthPt: number): string {
  const ticks = Array.from({ length: TICK_INTERVAL_COUNT + 1 }, (_, index) => {
    const fraction = index / TICK_INTERVAL_COUNT;
    const label = formatAxisTime(session, fraction, formatter);
    const anchor = { 0: 'start', [TICK_INTERVAL_COUNT]: 'end' }[index] ?? 'middle';
    const x = fraction * widthPt;
    return `<path class="axis" d="M${x} ${BASELINE_PT}v3"/><text x="${x}" y="${LABEL_BASELINE_PT}" text-anchor="${anchor}">${escapeHtml(label)}</text>`;
  });
  return `<path class="axis" d="M0 ${BASELINE_PT}H${widthPt}"/>${ticks.join('')}`;
}

/** An inline SVG whose units are points. */
export function createChartSvg(
  session: Session,
  bars: readonly ChartBar[],
  formatter: DateFormatter,
  widthPt: number,
): string {
  const pitchPt = widthPt / bars.length;

  /** Draws one vertical stroke for each bar for which `getLevel` returns a level. */
  function createBarPath(className: string, widthFraction: number, getLevel: (bar: ChartBar) => number | null): string {
    const segments = bars.map((bar, index) => {
      const level = getLevel(bar);
      return level === null ? '' : `M${((index + 0.5) * pitchPt).toFixed(2)} ${BASELINE_PT}V${getLevelY(level)}`;
    });
    return `<path class="${className}" stroke-width="${(pitchPt * widthFraction).toFixed(2)}" d="${segments.join('')}"/>`;
  }

  return [
    `<svg class="chart" viewBox="0 0 ${widthPt} ${SIZES_PT.chart}">`,
    createBarPath('gap', 1, (bar) => (bar.hasGap ? MAX_LEVEL : null)),
    createBarPath('quiet', BAR_WIDTH_FRACTION, (bar) => (bar.isTriggered ? null : bar.meterLevel)),
    createBarPath('triggered', BAR_WIDTH_FRACTION, (bar) => (bar.isTriggered ? bar.meterLevel : null)),
    `<path class="threshold" d="M0 ${getLevelY(getMeterThreshold(session.trigger))}H${widthPt}"/>`,
    createAxisSvg(session, formatter, widthPt),
    '</svg>',
  ].join('');
}
