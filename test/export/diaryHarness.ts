import { DEFAULT_CLIP_OPTIONS, selectArchiveClips, type ClipOptions } from '../../src/core/export/diary/archiveClips';
import { createDiary } from '../../src/core/export/diary/diary';
import {
  DEFAULT_DIARY_OPTIONS,
  type DiaryOptions,
  type DocumentFormat,
} from '../../src/core/export/diary/diaryDocuments';
import { getSessionNightIndex } from '../../src/core/sessions/session';
import { HOUR_MS, MINUTE_MS } from '../../src/core/time/units';
import type { TaskOptions } from '../../src/ports/media';
import { createIncident } from '../fakes/factories';
import type { TestPhone } from '../harness/testPhone';
import type { TestApp } from './testApp';

/** The diary of the app's whole library. */
function createLibraryDiary({ services }: TestApp) {
  const { recordings, tags } = services.library.store.getState();
  const { sessions } = services.sessions.store.getState();
  const nightIndexes = [...sessions.map(getSessionNightIndex), ...recordings.map(({ nightIndex }) => nightIndex)];
  const range = { firstDayIndex: Math.min(...nightIndexes), lastDayIndex: Math.max(...nightIndexes) };
  return createDiary({ type: 'dayRange', range }, { sessions, recordings, tags })!;
}

export function createDiaryFile(app: TestApp, format: DocumentFormat, options?: Partial<DiaryOptions>) {
  return app.services.diary.createDocument(
    createLibraryDiary(app),
    format,
    { ...DEFAULT_DIARY_OPTIONS, ...options },
    () => {},
  );
}

export function requestArchive(app: TestApp, clipOptions?: Partial<ClipOptions>, task?: Partial<TaskOptions>) {
  const diary = createLibraryDiary(app);
  const clips = selectArchiveClips(diary, { ...DEFAULT_CLIP_OPTIONS, ...clipOptions });
  return app.services.diary.createArchive(
    { diary, clips, options: DEFAULT_DIARY_OPTIONS },
    { signal: new AbortController().signal, onProgress: () => {}, ...task },
  );
}

export async function createArchiveFile(app: TestApp, clipOptions?: Partial<ClipOptions>) {
  const outcome = await requestArchive(app, clipOptions);
  if (outcome.type !== 'created') throw new Error(`outcome.type must be created, received ${outcome.type}`);
  return outcome.file;
}

export const CLOCK_CHANGE_MS = Date.parse('2026-10-25T01:00:00Z');

/** A night whose one incident runs from ten minutes before the clocks go back until five minutes after. */
export function storeClockChangeNight(phone: TestPhone) {
  return phone.storeSession({
    startMs: CLOCK_CHANGE_MS - 3 * HOUR_MS,
    utcOffsetMinutes: 60,
    utcOffsetChanges: [{ epochMs: CLOCK_CHANGE_MS, utcOffsetMinutes: 0 }],
    incidents: [createIncident({ startMs: CLOCK_CHANGE_MS - 10 * MINUTE_MS, endMs: CLOCK_CHANGE_MS + 5 * MINUTE_MS })],
  });
}
