import { getRecordingTime, hasNote, type Recording, type RecordingKind } from '../library/recording';
import type { Tag } from '../library/tag';
import { getLocalDayIndex, type ZonedTime } from '../time/zonedTime';
import type { DateFormatter } from './dateFormatter';
import { formatCount, formatDb, formatDuration, formatTimer } from './quantities';

export const KIND_LABELS: Record<RecordingKind, string> = { video: 'Video', photo: 'Photo', audio: 'Sound' };

/** `27 dB above background`, `Sound · level 78`, `Faint sound`, `Manual` or `Recovered`. */
export function describeOrigin(recording: Recording): string {
  const { trigger, triggerLevel, peakAboveBackgroundDb } = recording;
  if (trigger !== 'sound') return trigger === 'manual' ? 'Manual' : 'Recovered';
  if (peakAboveBackgroundDb !== null) return describePeak(recording);
  // The automatic trigger also fires at a `triggerLevel` of 0.
  return triggerLevel ? `Sound · level ${triggerLevel}` : 'Faint sound';
}

/** `27 dB above background`, else `Peak 78`, else `''`. */
export function describePeak({ peakAboveBackgroundDb, peakLevel }: Recording): string {
  if (peakAboveBackgroundDb !== null) return `${formatDb(peakAboveBackgroundDb)} above background`;
  return peakLevel === null ? '' : `Peak ${Math.round(peakLevel)}`;
}

/** `+27 dB`, else as `describePeak`. */
export function formatShortPeak(recording: Recording): string {
  const { peakAboveBackgroundDb } = recording;
  return peakAboveBackgroundDb === null ? describePeak(recording) : `+${formatDb(Math.max(0, peakAboveBackgroundDb))}`;
}

/** `0:32`, or `Photo`. */
export function describeLength({ kind, durationSec }: Recording): string {
  return kind === 'photo' ? KIND_LABELS.photo : formatTimer(durationSec ?? 0);
}

/** `Video, 32 s` or `Photo`, for a screen reader. */
export function describeKindAndLength({ kind, durationSec }: Recording): string {
  return kind === 'photo' ? KIND_LABELS.photo : `${KIND_LABELS[kind]}, ${formatDuration(durationSec ?? 0)}`;
}

interface RowTexts {
  title: string;
  /** Those of the time, the length and the tag names that `title` does not give. */
  details: string[];
}

/** The title is the note on one line, else the names of `tags`, else `timeText`. */
export function getRowTexts(recording: Recording, tags: readonly Tag[], timeText: string): RowTexts {
  const tagNames = tags.map(({ name }) => name).join(', ');
  const lengthText = describeLength(recording);
  if (hasNote(recording)) {
    return {
      title: recording.note.trim().replace(/\s+/g, ' '),
      details: [timeText, lengthText, tagNames].filter(Boolean),
    };
  }
  return tagNames ? { title: tagNames, details: [timeText, lengthText] } : { title: timeText, details: [lengthText] };
}

/** What Save to Photos leaves out of `recordings`. `null` if nothing. */
export function describePhotosOmissions(recordings: readonly Recording[]): string | null {
  const audioCount = recordings.filter(({ kind }) => kind === 'audio').length;
  const photoCount = recordings.filter(
    (recording) => recording.kind === 'photo' && recording.audioPath !== null,
  ).length;
  const omissions = [
    audioCount > 0 && formatCount(audioCount, 'sound recording'),
    photoCount > 0 && `the sound of ${recordings.length === 1 ? 'this photo' : formatCount(photoCount, 'photo')}`,
  ].filter(Boolean);
  return omissions.length === 0 ? null : `Photos leaves out ${omissions.join(' and ')}. Share includes everything.`;
}

export function getRecordingTitle(recording: Recording, formatter: DateFormatter, todayIndex: number): string {
  return formatDayAndTime(getRecordingTime(recording), formatter, todayIndex);
}

/** `Today, 5:42 am`. */
export function formatDayAndTime(time: ZonedTime, formatter: DateFormatter, todayIndex: number): string {
  return `${formatter.formatRelativeDate(getLocalDayIndex(time), todayIndex)}, ${formatter.formatTime(time)}`;
}
