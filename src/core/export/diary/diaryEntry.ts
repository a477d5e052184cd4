import type { Coordinates } from '../../../ports/location';
import { findVisibleThumbnailPath, hasLocation, type Recording } from '../../library/recording';
import { getSharedFiles } from '../../library/sharing';
import { selectTags, type Tag } from '../../library/tag';
import type { Peak } from '../../sessions/incident';
import { findLoudestRecording, getRecordingPeriod } from '../../sessions/incidentRecordings';
import { getSessionNightIndex, getSessionTime, type Session } from '../../sessions/session';
import type { IncidentReport, SessionReport } from '../../sessions/sessionReport';
import { getDeviceTime, type ZonedTime } from '../../time/zonedTime';
import { formatClipLetters, type DiaryClip } from './diaryClip';
import type { DiaryContent } from './diaryScope';

export interface ZonedPeriod {
  start: ZonedTime;
  end: ZonedTime;
}

/** One incident, or one recording that belongs to none. */
export interface DiaryEntry extends ZonedPeriod {
  /** `12` for an incident, `R3` for another recording. */
  reference: string;
  nightIndex: number;
  incident: IncidentReport | null;
  peak: Peak | null;
  /** Oldest first. */
  recordings: readonly Recording[];
  /** One for each of `recordings` or, in an archive, for each that is attached. */
  clips: readonly DiaryClip[];
  /** Of `recordings`. */
  tags: Tag[];
}

export type IncidentEntry = DiaryEntry & { incident: IncidentReport };

function getTags(tags: readonly Tag[], recordings: readonly Recording[]): Tag[] {
  return selectTags(
    tags,
    recordings.flatMap(({ tagIds }) => tagIds),
  );
}

export function createIncidentEntries(reports: readonly SessionReport[], tags: readonly Tag[]): IncidentEntry[] {
  const clipsByRecording = new Map<Recording, DiaryClip>();

  function assignClips(reference: string, recordings: readonly Recording[]): DiaryClip[] {
    const unlabeledRecordings = recordings.filter((recording) => !clipsByRecording.has(recording));
    for (const [index, recording] of unlabeledRecordings.entries()) {
      const label = reference + formatClipLetters(index);
      clipsByRecording.set(recording, { label, reference, index, recording, files: getSharedFiles(recording) });
    }
    return recordings.map((recording) => clipsByRecording.get(recording)!);
  }

  return reports
    .flatMap(({ session, incidents }) => incidents.map((incident) => ({ session, incident })))
    .map(({ session, incident }, index) => {
      const reference = String(index + 1);
      const { peak, recordings } = incident;
      return {
        reference,
        nightIndex: getSessionNightIndex(session),
        start: getSessionTime(session, incident.startMs),
        end: getSessionTime(session, incident.endMs),
        incident,
        peak,
        recordings,
        clips: assignClips(reference, recordings),
        tags: getTags(tags, recordings),
      };
    });
}

/** A row stores one UTC offset. Without a `session`, a clock change is known only if the phone's zone has that offset. */
function getTimeInRecording(recording: Recording, session: Session | undefined, epochMs: number): ZonedTime {
  if (session) return getSessionTime(session, epochMs);
  const { createdAt, utcOffsetMinutes } = recording;
  const isInDeviceZone = getDeviceTime(Date.parse(createdAt)).utcOffsetMinutes === utcOffsetMinutes;
  return isInDeviceZone ? getDeviceTime(epochMs) : { epochMs, utcOffsetMinutes };
}

export function createOtherEntries(
  { reports, sessionlessRecordings }: DiaryContent,
  tags: readonly Tag[],
): DiaryEntry[] {
  const sessionsById = new Map<string | null, Session>(reports.map(({ session }) => [session.id, session]));
  return reports
    .flatMap(({ otherRecordings }) => otherRecordings)
    .concat(sessionlessRecordings)
    .sort((a, b) => Date.parse(a.createdAt) - Date.parse(b.createdAt))
    .map((recording, index) => {
      const reference = `R${index + 1}`;
      const session = sessionsById.get(recording.sessionId);
      const { startMs, endMs } = getRecordingPeriod(recording, session);
      const { nightIndex, peakLevel: level, peakAboveBackgroundDb: aboveBackgroundDb } = recording;
      return {
        reference,
        nightIndex,
        start: getTimeInRecording(recording, session, startMs),
        end: getTimeInRecording(recording, session, endMs),
        incident: null,
        peak: level === null ? null : { epochMs: startMs, level, aboveBackgroundDb },
        recordings: [recording],
        clips: [{ label: reference, reference, index: 0, recording, files: getSharedFiles(recording) }],
        tags: getTags(tags, [recording]),
      };
    });
}

export function getEntryDurationMs({ start, end }: DiaryEntry): number {
  return end.epochMs - start.epochMs;
}

/** The recording that supplies the entry's image: its loudest one with a thumbnail that is not dark. */
export function findCoverRecording({ recordings }: DiaryEntry): Recording | undefined {
  return findLoudestRecording(recordings.filter(findVisibleThumbnailPath));
}

/** Distinct, non-empty notes. */
export function listNotes(recordings: readonly Recording[]): string[] {
  return [...new Set(recordings.map(({ note }) => note.trim()))].filter((note) => note !== '');
}

/** The first position that any of `recordings` has. */
export function findCoordinates(recordings: readonly Recording[]): Coordinates | null {
  const recording = recordings.find(hasLocation);
  return recording ? { lat: recording.lat, lon: recording.lon } : null;
}
