import type { Coordinates } from '../../../ports/location';
import { findThumbnailPath, hasLocation, type Recording } from '../../library/recording';
import { getSharedFiles } from '../../library/sharing';
import { selectTags, type Tag } from '../../library/tag';
import { getListenedMs, getSessionTime, type Session } from '../../sessions/session';
import { createSessionReport, getRecordingPeriod, groupRecordingsBySession } from './diarySessionReport';
import { sumBy } from '../../sumBy';
import { SECOND_MS } from '../../time/units';
import { getLocalDayIndex, type DayRange, type ZonedTime } from '../../time/zonedTime';
import { getSessionDayRange, selectScope, type DiaryScope, type DiarySource } from './diaryScope';

/** One incident, or one recording that belongs to none. */
export interface DiaryEntry {
  /** `12` for an incident, `R3` for another recording. */
  reference: string;
  start: ZonedTime;
  end: ZonedTime;
  peakLevel: number | null;
  /** Oldest first. */
  recordings: readonly Recording[];
  tagNames: string[];
}

export interface DiarySession {
  session: Session;
  incidents: DiaryEntry[];
}

/** Every list is oldest first. */
export interface Diary {
  isSelection: boolean;
  /** From the first to the last day with any content. */
  dayRange: DayRange;
  sessions: DiarySession[];
  incidents: DiaryEntry[];
  otherEntries: DiaryEntry[];
  /** A recording that covers two incidents counts once. */
  recordingCount: number;
}

export interface DiaryTotals {
  incidentDurationSec: number;
  listenedSec: number;
  /** The highest of any incident, or `null` without one. */
  peakLevel: number | null;
}

function getTagNames(tags: readonly Tag[], recordings: readonly Recording[]): string[] {
  const tagIds = new Set(recordings.flatMap((recording) => recording.tagIds));
  return selectTags(tags, [...tagIds]).map(({ name }) => name);
}

function createOtherEntry(recording: Recording, index: number, tags: readonly Tag[]): DiaryEntry {
  const { startMs, endMs } = getRecordingPeriod(recording);
  const { utcOffsetMinutes, peakLevel } = recording;
  return {
    reference: `R${index + 1}`,
    start: { epochMs: startMs, utcOffsetMinutes },
    end: { epochMs: endMs, utcOffsetMinutes },
    peakLevel,
    recordings: [recording],
    tagNames: getTagNames(tags, [recording]),
  };
}

function createDiarySessions(content: DiarySource, tags: readonly Tag[], isSelection: boolean): DiarySession[] {
  const recordingsBySessionId = groupRecordingsBySession(content.recordings);
  let incidentCount = 0;
  return [...content.sessions].reverse().map((session) => {
    const report = createSessionReport(session, recordingsBySessionId.get(session.id) ?? []);
    const incidents = report.incidents
      .filter(({ recordings }) => !isSelection || recordings.length > 0)
      .map(({ startMs, endMs, peak, recordings }) => ({
        reference: String(++incidentCount),
        start: getSessionTime(session, startMs),
        end: getSessionTime(session, endMs),
        peakLevel: peak?.level ?? null,
        recordings,
        tagNames: getTagNames(tags, recordings),
      }));
    return { session, incidents };
  });
}

function mergeDayRanges(a: DayRange, b: DayRange): DayRange {
  return {
    firstDayIndex: Math.min(a.firstDayIndex, b.firstDayIndex),
    lastDayIndex: Math.max(a.lastDayIndex, b.lastDayIndex),
  };
}

/** Returns `null` if `scope` holds neither a session nor a recording. */
export function createDiary(scope: DiaryScope, source: DiarySource, tags: readonly Tag[]): Diary | null {
  const content = selectScope(scope, source);
  if (content.sessions.length + content.recordings.length === 0) return null;

  const isSelection = scope.type === 'selection';
  const sessions = createDiarySessions(content, tags, isSelection);
  const incidents = sessions.flatMap((diarySession) => diarySession.incidents);
  const incidentRecordings = new Set(incidents.flatMap(({ recordings }) => recordings));
  const otherEntries = content.recordings
    .filter((recording) => !incidentRecordings.has(recording))
    .reverse()
    .map((recording, index) => createOtherEntry(recording, index, tags));
  const dayRange = otherEntries
    .map(({ start, end }) => ({ firstDayIndex: getLocalDayIndex(start), lastDayIndex: getLocalDayIndex(end) }))
    .concat(content.sessions.map(getSessionDayRange))
    .reduce(mergeDayRanges);
  return { isSelection, dayRange, sessions, incidents, otherEntries, recordingCount: content.recordings.length };
}

export function listEntries({ incidents, otherEntries }: Diary): DiaryEntry[] {
  return incidents.concat(otherEntries);
}

export function getEntryDurationSec({ start, end }: DiaryEntry): number {
  return (end.epochMs - start.epochMs) / SECOND_MS;
}

export function getDiaryTotals({ incidents, sessions }: Diary): DiaryTotals {
  return {
    incidentDurationSec: sumBy(incidents, getEntryDurationSec),
    listenedSec: sumBy(sessions, ({ session }) => getListenedMs(session)) / SECOND_MS,
    peakLevel: incidents.length > 0 ? incidents.reduce((max, { peakLevel }) => Math.max(max, peakLevel ?? 0), 0) : null,
  };
}

/** The recording whose picture stands for the entry: its loudest one that has a thumbnail. */
export function findCoverRecording({ recordings }: DiaryEntry): Recording | undefined {
  const candidates = recordings.filter(findThumbnailPath);
  return candidates.sort((a, b) => (b.peakLevel ?? 0) - (a.peakLevel ?? 0))[0];
}

/** Distinct, non-empty notes. */
export function listNotes(recordings: readonly Recording[]): string[] {
  return [...new Set(recordings.map(({ note }) => note.trim()))].filter((note) => note !== '');
}

export function listFileNames(recordings: readonly Recording[]): string[] {
  return recordings.flatMap(getSharedFiles).map(({ fileName }) => fileName);
}

/** The first position that any of `recordings` has. */
export function findCoordinates(recordings: readonly Recording[]): Coordinates | null {
  const recording = recordings.find(hasLocation);
  return recording ? { lat: recording.lat, lon: recording.lon } : null;
}
