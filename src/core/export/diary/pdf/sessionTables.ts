import { formatDurationMs } from '../../../format/noiseText';
import { formatDb } from '../../../format/quantities';
import {
  describeTrigger,
  GAP_REASON_TEXTS,
  RESTRICTION_REASON_TEXTS,
  STOP_REASON_TEXTS,
} from '../../../format/sessionText';
import { findBackgroundIncident } from '../../../sessions/addedIncident';
import { getDurationMs, type Period } from '../../../sessions/period';
import { getListenedMs, getSessionTime, isUnplannedStop, type Session } from '../../../sessions/session';
import { flatMapWithYields } from '../../../time/flatMapWithYields';
import type { Diary } from '../diary';
import type { DocumentContext } from './documentContext';
import { getContentWidthPt } from './pageLayout';
import { createTextBlocks, type Part } from './pagination';
import { PERIOD_COLUMNS } from './periodFormatter';
import { createTable } from './table';

const DURATION_COLUMN_WIDTH_PT = 68;

interface PeriodRow {
  period: Period;
  /** Defaults to the length of `period`. */
  durationMs?: number;
  text: string;
  /** The user's own text. */
  note?: string;
}

interface PeriodTable {
  title: string;
  durationTitle: string;
  textTitle: string;
  listRows: (session: Session) => PeriodRow[];
}

function describeSession(session: Session): string {
  const { isEstimated, isManual, stopReason, trigger } = session;
  if (isManual) return 'Not monitored. The author added the incident.';
  if (getDurationMs(session) === 0) return 'Never began listening.';
  const sentences = [
    `Trigger: ${describeTrigger(trigger).toLowerCase()}.`,
    isEstimated && 'Noise time is estimated.',
    isUnplannedStop(stopReason) && `Stopped early. ${STOP_REASON_TEXTS[stopReason]}`,
    stopReason === null && 'Still listening when this diary was made.',
  ];
  return sentences.filter(Boolean).join(' ');
}

function listSessionRows(session: Session): PeriodRow[] {
  const note = session.note.trim();
  if (session.isManual && note === '') return [];
  return [{ period: session, durationMs: getListenedMs(session), text: describeSession(session), note }];
}

function listGapRows({ gaps, restrictions }: Session): PeriodRow[] {
  return [
    ...gaps.map((period) => ({ period, text: `Not listening. ${GAP_REASON_TEXTS[period.reason]}` })),
    ...restrictions.map((period) => ({
      period,
      text: `Noise was still measured. ${RESTRICTION_REASON_TEXTS[period.reason]}`,
    })),
  ].sort((a, b) => a.period.startMs - b.period.startMs);
}

/** Omits a raised background whose incident is not in `referencesByIncidentId`, since the user left that out. */
function listBackgroundRows(session: Session, referencesByIncidentId: ReadonlyMap<string, string>): PeriodRow[] {
  return session.raisedBackgrounds.flatMap((period) => {
    const incident = findBackgroundIncident(session, period);
    if (incident && !referencesByIncidentId.has(incident.id)) return [];
    const countText = incident
      ? `The author added it as incident ${referencesByIncidentId.get(incident.id)}.`
      : 'Not counted as noise.';
    return [{ period, text: `${formatDb(period.riseDb)} higher. ${countText}` }];
  });
}

/** The tables of sessions with their notes, of gaps and of raised backgrounds. */
export async function createSessionParts(
  diary: Diary,
  { layout, periodFormatter, yielder }: DocumentContext,
): Promise<Part[]> {
  const referencesByIncidentId = new Map(diary.incidents.map(({ incident, reference }) => [incident.id, reference]));
  // A manual session consists of its incident, so it is omitted with it.
  const sessions = diary.reports
    .filter(({ session, incidents }) => !session.isManual || incidents.length > 0)
    .map(({ session }) => session);

  async function createPart({ title, durationTitle, textTitle, listRows }: PeriodTable): Promise<Part> {
    const columns = [
      ...PERIOD_COLUMNS,
      { title: durationTitle, widthPt: DURATION_COLUMN_WIDTH_PT },
      { title: textTitle },
    ];
    const table = createTable(columns, getContentWidthPt(layout));
    const blocks = await flatMapWithYields(sessions, yielder, (session) =>
      listRows(session).flatMap(({ period, durationMs = getDurationMs(period), text, note = '' }) => {
        const periodCells = periodFormatter.createPeriodCells({
          start: getSessionTime(session, period.startMs),
          end: getSessionTime(session, period.endMs),
        });
        const cells = [...periodCells, { cell: formatDurationMs(durationMs) }, { cell: text }];
        return table.createRows(cells, createTextBlocks(note, 'note', table.detailsWidthPt));
      }),
    );
    return { title, header: table.header, blocks };
  }

  return [
    await createPart({ title: 'Gaps', durationTitle: 'Length', textTitle: 'Reason', listRows: listGapRows }),
    await createPart({
      title: 'Raised backgrounds',
      durationTitle: 'Length',
      textTitle: 'Background',
      listRows: (session) => listBackgroundRows(session, referencesByIncidentId),
    }),
    await createPart({
      title: 'Sessions and notes',
      durationTitle: 'Listened',
      textTitle: 'Details',
      listRows: listSessionRows,
    }),
  ];
}
