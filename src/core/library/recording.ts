import { z } from 'zod';
import type { Coordinates } from '../../ports/location';
import { encodedLevelsSchema, encodeLevels, resampleLevels } from '../audio/levelEncoding';
import { ADAPTIVE_METER_THRESHOLD, sensitivitySchema } from '../audio/trigger';
import { createEditTimesSchema } from '../storage/edits';
import { getExtension, idSchema } from '../storage/paths';
import { defineTable } from '../storage/table';
import { sumBy } from '../sumBy';
import { utcOffsetMinutesSchema, type ZonedTime } from '../time/zonedTime';

export const MAX_NOTE_LENGTH = 2000;
export const MAX_ENVELOPE_VALUE_COUNT = 120;
const MAX_FINGERPRINT_LENGTH = 512;
export const RECORDING_EDIT_FIELDS = ['note', 'tagIds', 'refusedTagIds'] as const;

const levelSchema = z.number().min(0).max(100);

const commonSchema = z.object({
  id: idSchema,
  /** A `FileStore` path, like every other path of a row. */
  filePath: z.string(),
  /**
   * The time of the trigger or of the tap on Record, on the session's timeline if there is one. The fixed format makes
   * text order equal time order.
   */
  createdAt: z.iso.datetime({ precision: 3 }),
  utcOffsetMinutes: utcOffsetMinutesSchema,
  /** The `getNightIndex` of the session's start, or of `createdAt` without a session. */
  nightIndex: z.int(),
  sessionId: z.string().nullable(),
  /** From the session's start to the trigger, on the monotonic clock. `null` if the session's start is unknown. */
  sessionOffsetMs: z.number().nullable(),
  /** The length of the `getPlaybackPath` file, pre-roll included. `null` if there is none or it is unreadable. */
  durationSec: z.number().min(0).nullable(),
  /** The position of the trigger in that file. */
  preRollSec: z.number().min(0),
  /** The total size of the `getMediaPaths` files. */
  sizeBytes: z.number().min(0),
  /** `unknown` marks a file that was found without a row. */
  trigger: z.enum(['sound', 'manual', 'unknown']),
  triggerLevel: levelSchema.nullable(),
  /** `null` with the adaptive trigger. */
  thresholdAtCapture: levelSchema.nullable(),
  /** `null` with the level trigger. */
  sensitivityAtCapture: sensitivitySchema.nullable(),
  peakLevel: levelSchema.nullable(),
  peakAboveBackgroundDb: z.number().nullable(),
  /** Meter levels, evenly spaced over the file. */
  envelope: encodedLevelsSchema.max(MAX_ENVELOPE_VALUE_COUNT * 2),
  /** ASCII text that describes the sound, for tag suggestions. */
  fingerprint: z.string().max(MAX_FINGERPRINT_LENGTH).nullable(),
  isWatched: z.boolean(),
  lat: z.number().min(-90).max(90).nullable(),
  lon: z.number().min(-180).max(180).nullable(),
  accuracyM: z.number().nullable(),
  note: z.string().max(MAX_NOTE_LENGTH),
  tagIds: z.array(z.string()),
  /** Suggested tags that the user refused. */
  refusedTagIds: z.array(z.string()),
  updatedAtMs: createEditTimesSchema(RECORDING_EDIT_FIELDS),
});

const cameraSchema = commonSchema.extend({
  thumbnailPath: z.string().nullable(),
  /** True if the thumbnail is too dark to show anything. `null` until it has been measured. */
  isDark: z.boolean().nullable(),
  camera: z.enum(['front', 'rear']),
  orientation: z.enum(['portrait', 'landscapeLeft', 'landscapeRight']),
  /** True if a video, or a sound-triggered photo, has no sound. */
  isSilent: z.boolean(),
});

export const recordingSchema = z.discriminatedUnion('kind', [
  cameraSchema.extend({ kind: z.literal('video') }),
  cameraSchema.extend({
    kind: z.literal('photo'),
    /** The sound of a sound-triggered photo. */
    audioPath: z.string().nullable(),
  }),
  commonSchema.extend({ kind: z.literal('audio') }),
]);

export type Recording = z.infer<typeof recordingSchema>;
export type RecordingKind = Recording['kind'];
export type RecordingOfKind<Kind extends RecordingKind> = Extract<Recording, { kind: Kind }>;
export type CameraRecording = RecordingOfKind<'video' | 'photo'>;
export type LocatedRecording = Recording & Coordinates;

export const recordingTable = defineTable('recording', recordingSchema);

const KIND_BY_EXTENSION: Partial<Record<string, RecordingKind>> = {
  mp4: 'video',
  mov: 'video',
  jpg: 'photo',
  wav: 'audio',
  m4a: 'audio',
};

/** Returns `undefined` for a file that is no video, photo or audio. */
export function getKindFromPath(path: string): RecordingKind | undefined {
  return KIND_BY_EXTENSION[getExtension(path)];
}

/** `filePath`, and the sound of a photo. */
export function getMediaPaths(recording: Recording): string[] {
  const { filePath } = recording;
  return recording.kind === 'photo' && recording.audioPath !== null ? [filePath, recording.audioPath] : [filePath];
}

/** The file that a player opens. `null` for a photo without sound. */
export function getPlaybackPath(recording: Recording): string | null {
  return recording.kind === 'photo' ? recording.audioPath : recording.filePath;
}

export function findThumbnailPath(recording: Recording): string | null {
  return recording.kind === 'audio' ? null : recording.thumbnailPath;
}

/** `null` also for a thumbnail that is too dark to show anything. */
export function findVisibleThumbnailPath(recording: Recording): string | null {
  return recording.kind === 'audio' || recording.isDark ? null : recording.thumbnailPath;
}

export function isSoundMissing(recording: Recording): boolean {
  return recording.kind !== 'audio' && recording.isSilent;
}

export function removePhotoSound(photo: RecordingOfKind<'photo'>): RecordingOfKind<'photo'> {
  return { ...photo, audioPath: null, durationSec: null, isSilent: true };
}

export function needsThumbnail(recording: Recording): recording is CameraRecording {
  return recording.kind !== 'audio' && recording.thumbnailPath === null;
}

export function getRecordingTime(recording: Recording): ZonedTime {
  return { epochMs: Date.parse(recording.createdAt), utcOffsetMinutes: recording.utcOffsetMinutes };
}

/** From the first trigger, or the start of its session, to the last trigger. `recordings` is non-empty and sorted by time. */
export function getRecordedPeriod(recordings: readonly Recording[]): { start: ZonedTime; end: ZonedTime } {
  const [newest, oldest] = [recordings[0]!, recordings.at(-1)!].sort(compareNewestFirst) as [Recording, Recording];
  const { epochMs, utcOffsetMinutes } = getRecordingTime(oldest);
  return {
    start: { epochMs: epochMs - (oldest.sessionOffsetMs ?? 0), utcOffsetMinutes },
    end: getRecordingTime(newest),
  };
}

/** The `envelope` of a file whose evenly spaced meter levels are `levels`. */
export function encodeEnvelope(levels: readonly number[]): string {
  return encodeLevels(resampleLevels(levels, Math.min(levels.length, MAX_ENVELOPE_VALUE_COUNT)));
}

/** The envelope value from which a sound counted as loud enough to fire. */
export function getEnvelopeThreshold(recording: Recording): number {
  return recording.thresholdAtCapture ?? ADAPTIVE_METER_THRESHOLD;
}

/** White space alone is not a note. */
export function hasNote({ note }: Pick<Recording, 'note'>): boolean {
  return note.trim() !== '';
}

export function hasLocation(recording: Recording): recording is LocatedRecording {
  return recording.lat !== null && recording.lon !== null;
}

export function compareNewestFirst(a: Recording, b: Recording): number {
  if (a.createdAt === b.createdAt) return a.id < b.id ? -1 : 1;
  return a.createdAt > b.createdAt ? -1 : 1;
}

export function sumSizeBytes(recordings: readonly Recording[]): number {
  return sumBy(recordings, ({ sizeBytes }) => sizeBytes);
}
