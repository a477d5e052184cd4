import { z } from 'zod';
import type { Adapters } from '../../../../ports/adapters';
import { runBulkOperation } from '../../../library/bulkOperation';
import type { Recording } from '../../../library/recording';
import { createChartBars, type ChartBar } from '../diarySessionReport';
import type { SessionService } from '../../../sessions/sessionService';
import { getThumbnailPath } from '../../../storage/paths';
import { readFile } from '../../fileAccess';
import { findCoverRecording, listEntries, type Diary } from '../diary';
import type { DiaryPictures } from './documentContext';
import { MAX_CHART_BAR_COUNT } from './sessionChart';

/** The print engine holds each picture decoded, at about 0.3 MB. */
export const MAX_PICTURE_COUNT = 200;
/** Keeps the PDF small enough for email. */
export const MAX_PICTURE_TOTAL_BYTES = 6_000_000;

export type AssetDependencies = Pick<Adapters, 'clock' | 'files' | 'logError'> & { sessions: SessionService };

/** `fraction` is from 0 to 1. */
export type FractionListener = (fraction: number) => void;

/** Reads one thumbnail for each entry, loudest first, up to the limits. An unreadable one is left out. */
export async function loadPictures(
  dependencies: AssetDependencies,
  diary: Diary,
  onProgress: FractionListener,
): Promise<DiaryPictures> {
  const coverRecordings = listEntries(diary)
    .sort((a, b) => (b.peakLevel ?? 0) - (a.peakLevel ?? 0))
    .flatMap((entry) => findCoverRecording(entry) ?? []);
  const recordings = coverRecordings.slice(0, MAX_PICTURE_COUNT);
  const urisByRecordingId = new Map<string, string>();
  let totalBytes = 0;

  function loadPicture({ id }: Recording): Promise<void> {
    return readFile(dependencies.files, getThumbnailPath(id), async (reader) => {
      totalBytes += reader.sizeBytes;
      if (totalBytes > MAX_PICTURE_TOTAL_BYTES) return;
      const base64 = z.util.uint8ArrayToBase64(await reader.readBytes(0, reader.sizeBytes));
      urisByRecordingId.set(id, `data:image/jpeg;base64,${base64}`);
    });
  }

  await runBulkOperation(dependencies, recordings, loadPicture, (count) => onProgress(count / recordings.length));
  const isLimited = coverRecordings.length > MAX_PICTURE_COUNT || totalBytes > MAX_PICTURE_TOTAL_BYTES;
  return { urisByRecordingId, isLimited };
}

/** Holds one history in memory at a time. A session whose history is unreadable gets no entry. */
export async function loadChartBars(
  { clock, sessions, logError }: AssetDependencies,
  diary: Diary,
  onProgress: FractionListener,
): Promise<Map<string, ChartBar[]>> {
  const barsBySessionId = new Map<string, ChartBar[]>();
  for (const [index, { session }] of diary.sessions.entries()) {
    onProgress(index / diary.sessions.length);
    await clock.yieldToEventLoop();
    try {
      const history = await sessions.loadHistory(session.id);
      barsBySessionId.set(session.id, createChartBars(session, history, MAX_CHART_BAR_COUNT));
    } catch (error) {
      logError(`Reading the history of session ${session.id}`, error);
    }
  }
  return barsBySessionId;
}
