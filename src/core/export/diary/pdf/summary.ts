import escapeHtml from 'escape-html';
import { formatCount, formatDuration, formatInteger } from '../../../format/quantities';
import { INCIDENT_SEPARATION_MS } from '../../../sessions/incident';
import { MINUTE_MS } from '../../../time/units';
import { getDiaryTotals, type Diary } from '../diary';
import { formatZonedTime, type DocumentContext } from './documentContext';
import { getContentWidthPt, SIZES_PT } from './pageLayout';
import { createTextBlocks, joinBlocks, type Block } from './pagination';

const LEVEL_NOTICE =
  'Levels run from 0 to 100 and are relative to the phone’s microphone. They are not calibrated decibels.';

function createTotalsHtml(diary: Diary): string {
  const { incidentDurationSec, listenedSec, peakLevel } = getDiaryTotals(diary);
  const totals = {
    Incidents: formatInteger(diary.incidents.length),
    'Total duration': formatDuration(incidentDurationSec),
    'Highest peak': peakLevel ?? '–',
    Recordings: formatInteger(diary.recordingCount),
    'Periods listened': formatInteger(diary.sessions.length),
    'Time listened': formatDuration(listenedSec),
  };
  const items = Object.entries(totals).map(([label, value]) => `<div><dt>${label}</dt><dd>${value}</dd></div>`);
  return `<dl>${items.join('')}</dl>`;
}

function describeMethod(diary: Diary, { pictures }: DocumentContext): string {
  const sentences = ['Times are local to where they were recorded.'];
  if (diary.sessions.length > 0) {
    sentences.push(
      `An incident is a run of sounds that set off the trigger less than ${INCIDENT_SEPARATION_MS / MINUTE_MS} minutes apart, and its duration includes the pauses between them.`,
      'In the charts, the dashed line is the trigger, darker bars are incidents and shaded bands are gaps in listening.',
    );
  }
  if (diary.isSelection) sentences.push('This diary lists only selected recordings and the incidents that hold them.');
  if (diary.otherEntries.length > 0) {
    const countText = formatCount(diary.otherEntries.length, 'recording');
    sentences.push(`“Other recordings” lists ${countText} outside any incident.`);
  }
  if (pictures.isLimited) sentences.push('To keep this file small, only the loudest entries have a picture.');
  return sentences.join(' ');
}

/** The top of the first page. */
export function createSummaryBlock(diary: Diary, periodText: string, context: DocumentContext): Block {
  const widthPt = getContentWidthPt(context.layout);
  const createdText = escapeHtml(formatZonedTime(context.createdAt, context.formatter));
  const headerHtml = [
    `<header><div><h1>Noise diary</h1><div class="dates">${escapeHtml(periodText)}</div></div>`,
    `<div class="origin">Logged with the Sound Trigger app<br>Created ${createdText}</div></header>`,
  ].join('');
  return joinBlocks([
    { html: headerHtml, heightPt: SIZES_PT.documentHeader },
    { html: createTotalsHtml(diary), heightPt: SIZES_PT.totals },
    ...createTextBlocks(LEVEL_NOTICE, 'notice', widthPt),
    ...createTextBlocks(describeMethod(diary, context), 'secondary', widthPt),
  ]);
}
