import type { z } from 'zod';
import { getNightIndex } from '../../time/night';
import type { Yielder } from '../../time/createYielder';
import { estimateIncident } from './estimateIncident';
import * as format1 from './format1';
import type { MigrationContext, RowSet } from './migration';

async function convertRows<Row>(
  rows: readonly unknown[],
  schema: z.ZodType<Row>,
  yielder: Yielder,
  convertRow: (row: Row) => object | Promise<object>,
): Promise<unknown[]> {
  const convertedRows: unknown[] = [];
  for (const row of rows) {
    const result = schema.safeParse(row);
    convertedRows.push(result.success ? await convertRow(result.data) : row);
    if (yielder.isDue()) await yielder.yieldToEventLoop();
  }
  return convertedRows;
}

/** The schema pins `triggerMode`, whose default differs in format 2. */
function convertSettings(settings: z.infer<typeof format1.settingsSchema>): object {
  const { stopMinuteOfDay, ...values } = settings.values;
  return { ...settings, values: stopMinuteOfDay === null ? values : { ...values, hasStopTime: true, stopMinuteOfDay } };
}

function convertSession(session: format1.Session, historyText: string): object {
  const incidents = session.incidents.map((incident, index) => {
    const { noisePeriods, peakMs } = estimateIncident(session, incident, historyText);
    return {
      id: `${session.id}-${index}`,
      origin: 'trigger',
      sourceRecordingId: null,
      startMs: incident.startMs,
      endMs: incident.endMs,
      soundCount: null,
      noisePeriods,
      peak: { epochMs: peakMs, level: incident.peakLevel, aboveBackgroundDb: null },
      isExcluded: false,
      chosenTagId: null,
      inheritedTagId: null,
      room: '',
      effect: '',
      updatedAtMs: {},
    };
  });
  return {
    ...session,
    incidents,
    deletedIncidentIds: [],
    gaps: session.gaps.map((gap) => ({ ...gap, reason: 'unknown' })),
    restrictions: [],
    raisedBackgrounds: [],
    isEstimated: true,
    isManual: false,
    loudestMoment: session.loudestMoment && { ...session.loudestMoment, aboveBackgroundDb: null },
    note: '',
    updatedAtMs: {},
  };
}

function convertRecording(recording: format1.Recording, sessionsById: ReadonlyMap<string, format1.Session>): object {
  const { fileUri, thumbUri, audioUri, audioDurationSec, ...unchangedFields } = recording;
  const createdAtMs = Date.parse(recording.createdAt);
  const session = recording.sessionId === null ? undefined : sessionsById.get(recording.sessionId);
  return {
    ...unchangedFields,
    ...(recording.kind === 'photo' && { audioPath: audioUri, durationSec: audioDurationSec }),
    filePath: fileUri,
    thumbnailPath: thumbUri,
    isDark: null,
    nightIndex: getNightIndex({
      epochMs: session?.startMs ?? createdAtMs,
      utcOffsetMinutes: (session ?? recording).utcOffsetMinutes,
    }),
    sessionOffsetMs: session ? createdAtMs - session.startMs : null,
    peakAboveBackgroundDb: null,
    fingerprint: null,
    refusedTagIds: [],
    updatedAtMs: {},
  };
}

function convertPendingCapture(
  { draft, isCameraFileCollected, ...unchangedFields }: z.infer<typeof format1.pendingCaptureSchema>,
  sessionsById: ReadonlyMap<string, format1.Session>,
): object {
  return {
    ...unchangedFields,
    draft: convertRecording(draft, sessionsById),
    cameraFile: isCameraFileCollected ? { status: 'none' } : { status: 'started', foreignPaths: [] },
    isCommitted: false,
  };
}

export async function migrateToFormat2(rows: RowSet, { readHistoryText, yielder }: MigrationContext): Promise<RowSet> {
  const sessionsById = new Map<string, format1.Session>();
  const sessionRows = await convertRows(rows.session, format1.sessionSchema, yielder, async (session) => {
    sessionsById.set(session.id, session);
    return convertSession(session, await readHistoryText(session.id));
  });
  return {
    settings: await convertRows(rows.settings, format1.settingsSchema, yielder, convertSettings),
    tag: await convertRows(rows.tag, format1.tagSchema, yielder, (tag) => ({ ...tag, aliasIds: [], updatedAtMs: {} })),
    session: sessionRows,
    recording: await convertRows(rows.recording, format1.recordingSchema, yielder, (recording) =>
      convertRecording(recording, sessionsById),
    ),
    pendingCapture: await convertRows(rows.pendingCapture, format1.pendingCaptureSchema, yielder, (capture) =>
      convertPendingCapture(capture, sessionsById),
    ),
  };
}
