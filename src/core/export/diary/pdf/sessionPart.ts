import type { DateFormatter } from '../../../format/dateFormatter';
import { formatCount, formatDuration, formatUtcOffset } from '../../../format/quantities';
import { describeTrigger, formatSessionPeriod, STOP_REASON_TEXTS } from '../../../format/sessionText';
import { getDurationMs, type Period } from '../../../sessions/period';
import { getListenedMs, getSessionTime, isUnplannedStop, type Session } from '../../../sessions/session';
import { SECOND_MS } from '../../../time/units';
import type { DiarySession } from '../diary';
import { formatZonedTime, type DocumentContext } from './documentContext';
import { getContentWidthPt, SIZES_PT } from './pageLayout';
import { createTextBlocks, packBlocks, type Block, type Part } from './pagination';
import { createChartSvg } from './sessionChart';
import { sumDurationsMs } from '../../../sessions/period';

/** `4 incidents (no. 12–15)`, or `2 of 4 incidents (no. 3–4)` for a selection. */
function describeIncidents({ session, incidents }: DiarySession): string {
  const totalText = formatCount(session.incidents.length, 'incident');
  const countText = incidents.length < session.incidents.length ? `${incidents.length} of ${totalText}` : totalText;
  const outerIncidents = incidents.filter((_, index) => index === 0 || index === incidents.length - 1);
  const referenceText = outerIncidents.map(({ reference }) => reference).join('–');
  return incidents.length > 0 ? `${countText} (no. ${referenceText})` : countText;
}

function describeFigures(diarySession: DiarySession): string {
  const { session } = diarySession;
  return [
    describeIncidents(diarySession),
    `Listened for ${formatDuration(getListenedMs(session) / SECOND_MS)}`,
    `${formatDuration(sumDurationsMs(session.incidents.flatMap(({ noisePeriods }) => noisePeriods)) / SECOND_MS)} above the trigger`,
    ...(session.loudestMoment ? [`Loudest ${session.loudestMoment.level}`] : []),
    `Trigger: ${describeTrigger(session.trigger).toLowerCase()}`,
  ].join(' · ');
}

function describeGap(session: Session, gap: Period, formatter: DateFormatter): string {
  const start = getSessionTime(session, gap.startMs);
  const rangeText = formatSessionPeriod(session, gap, formatter);
  const offsetText = session.utcOffsetChanges.length > 0 ? `, began in ${formatUtcOffset(start.utcOffsetMinutes)}` : '';
  return `${rangeText} (${formatDuration(getDurationMs(gap) / SECOND_MS)}${offsetText})`;
}

function describeGaps(session: Session, formatter: DateFormatter): string {
  if (getDurationMs(session) === 0) return 'Never began listening.';
  if (session.gaps.length === 0) return 'No gaps in listening.';
  return `Not listening: ${session.gaps.map((gap) => describeGap(session, gap, formatter)).join('; ')}.`;
}

function describeCoverage(session: Session, hasHistory: boolean, formatter: DateFormatter): string {
  const sentences = [
    describeGaps(session, formatter),
    isUnplannedStop(session.stopReason) && `Stopped early. ${STOP_REASON_TEXTS[session.stopReason]}`,
    !hasHistory && 'The chart could not be read.',
    hasHistory && session.trigger.mode === 'adaptive' && 'Bars show how far sounds stood out from the background.',
  ];
  return sentences.filter(Boolean).join(' ');
}

function createSessionBlocks(diarySession: DiarySession, context: DocumentContext): Block[] {
  const { session } = diarySession;
  const { formatter, layout, chartBarsBySessionId } = context;
  const widthPt = getContentWidthPt(layout);
  const bars = chartBarsBySessionId.get(session.id);
  const periodText = [session.startMs, session.endMs]
    .map((epochMs) => formatZonedTime(getSessionTime(session, epochMs), formatter))
    .join(' to ');
  const blocks = [
    ...createTextBlocks(periodText, 'period', widthPt),
    ...createTextBlocks(describeFigures(diarySession), 'secondary', widthPt),
    ...(bars?.length ? [{ html: createChartSvg(session, bars, formatter, widthPt), heightPt: SIZES_PT.chart }] : []),
    ...createTextBlocks(describeCoverage(session, bars !== undefined, formatter), 'secondary', widthPt),
  ];
  return packBlocks(blocks).map(({ html, heightPt }) => ({
    html: `<div class="session">${html}</div>`,
    heightPt: heightPt + 2 * SIZES_PT.rowPadding + SIZES_PT.rule,
  }));
}

export function createSessionPart(sessions: readonly DiarySession[], context: DocumentContext): Part {
  const blocks = sessions.flatMap((diarySession) => createSessionBlocks(diarySession, context));
  return { title: 'Periods listened', tableHeaderHtml: null, blocks };
}
