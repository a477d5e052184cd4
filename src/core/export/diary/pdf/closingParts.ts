import { formatDurationMs } from '../../../format/noiseText';
import { formatCount, formatInteger } from '../../../format/quantities';
import { INCIDENT_SEPARATION_MS, isMeasured, NOISE_SEPARATION_MS } from '../../../sessions/incident';
import { MAX_QUIET_GAP_MS, MIN_QUIET_LISTENED_MS } from '../../../sessions/noiseTotals';
import { MINUTE_MS, SECOND_MS } from '../../../time/units';
import { getLocalDayIndex } from '../../../time/zonedTime';
import { listClips, listEntries, type Diary } from '../diary';
import { describeOmissions } from '../diaryText';
import type { DocumentContext } from './documentContext';
import { getContentWidthPt, SIZES_PT } from './pageLayout';
import { createTextBlocks, joinBlocks, type Part } from './pagination';
import { createTable } from './table';

const TERM_WIDTH_PT = 100;
const DECLARATION = 'I confirm that this diary is a true record, to the best of my knowledge.';
const SIGNATURE_HTML = '<div class="signature caption"><span>Signature</span><span>Name</span><span>Date</span></div>';

function describeClips(diary: Diary): string | false {
  const recordingCount = new Set(listEntries(diary).flatMap(({ recordings }) => recordings)).size;
  if (!diary.hasAttachedClips) {
    return (
      recordingCount > 0 &&
      'Recordings are not attached. The list at the end gives the names under which the app shares them.'
    );
  }
  const countText = `${formatInteger(listClips(diary).length)} of ${formatCount(recordingCount, 'recording')}`;
  return `Attached: ${countText}, listed at the end. A file’s name starts with its label in the Clips column. The command “sha256sum -c SHA256SUMS” shows whether a file has changed since this diary was made.`;
}

/** A term whose value is `false` does not apply to `diary`. */
function getMethodTexts(
  diary: Diary,
  { createdAt, formatter, images, periodFormatter }: DocumentContext,
): Record<string, string | false> {
  const { incidents, otherEntries, reports, totals } = diary;
  const sessions = reports.map(({ session }) => session);
  const createdText = `${formatter.formatFullDate(getLocalDayIndex(createdAt))}, ${formatter.formatTime(createdAt)}`;
  const gapText = sessions.some(({ gaps }) => gaps.length > 0)
    ? 'in a gap or between sessions'
    : 'between sessions. No session had a gap';
  const exclusionText =
    totals.excludedCount > 0
      ? 'Such incidents, for example the household’s own noise, are in no total or chart, and their recordings are not listed.'
      : 'No incident of these sessions was left out.';
  return {
    Source: `Made on ${createdText} with the Sound Trigger app on the author’s phone. During a session the app logs each sound that sets off its trigger. It cannot tell where a sound came from: types, rooms, effects and notes (in italics) are the author’s.`,
    Trigger:
      totals.listenedMs > 0 &&
      'Automatic logs sounds that stand out from the background. A fixed level logs only sounds that reach it, so it can miss quieter noise.',
    'Noise time': `The summed length of runs of sounds at most ${NOISE_SEPARATION_MS / SECOND_MS} s apart. Longer pauses do not count. Figures are rounded, so they may not add up exactly.`,
    Incident: `A run of sounds less than ${INCIDENT_SEPARATION_MS / MINUTE_MS} minutes apart. It counts even if it has no clip.`,
    'Above background':
      'How far the loudest moment stood above the room’s background, as this phone measured it. These are not calibrated decibels, and cannot be compared with a legal limit.',
    Level:
      listEntries(diary).some(({ peak }) => peak?.aboveBackgroundDb === null) &&
      'Given where the background was not measured. It runs from 0 to 100, relative to the phone’s microphone.',
    '“About”':
      totals.isEstimated &&
      'An earlier version of the app kept one level for each second. Noise time is estimated from those, and sounds were not counted.',
    Added:
      incidents.some(({ incident }) => !isMeasured(incident)) &&
      'The author entered these incidents. Their whole length counts as noise time, except time that another incident counts.',
    'Raised background':
      sessions.some(({ raisedBackgrounds }) => raisedBackgrounds.length > 0) &&
      'A steady sound, such as a fan or rain. It is not noise time unless the author added it.',
    'Other recordings': otherEntries.length > 0 && 'These lie outside any incident, and are in no total.',
    Listening:
      totals.listenedMs > 0 &&
      `The app knows nothing of noise ${gapText}. A date counts as quiet only with at least ${formatDurationMs(MIN_QUIET_LISTENED_MS)} of listening and at most ${formatDurationMs(MAX_QUIET_GAP_MS)} of gaps.`,
    Times: `${periodFormatter.timeZoneText} They follow the phone’s clock. Tables give the calendar date, and the chart the date on which a night began. Lengths are elapsed time.`,
    Clips: describeClips(diary),
    Pictures: images.isLimited && 'To keep this file small, only the loudest entries have a picture.',
    'Left out': [...describeOmissions(diary), exclusionText].join(' '),
  };
}

export function createMethodPart(diary: Diary, context: DocumentContext): Part {
  const table = createTable(
    [{ title: 'Term', widthPt: TERM_WIDTH_PT }, { title: 'Meaning' }],
    getContentWidthPt(context.layout),
  );
  const blocks = Object.entries(getMethodTexts(diary, context)).flatMap(([term, text]) =>
    text ? table.createRows([{ label: term }, { cell: text }]) : [],
  );
  return { title: 'Method', blocks };
}

export function createDeclarationPart({ layout }: DocumentContext): Part {
  const textBlocks = createTextBlocks(DECLARATION, 'body', getContentWidthPt(layout));
  return {
    title: 'Declaration',
    blocks: [joinBlocks([...textBlocks, { html: SIGNATURE_HTML, heightPt: SIZES_PT.signature }])],
  };
}
