import { z } from 'zod';
import type { Coordinates } from '../../ports/location';
import { encodedLevelsSchema, encodeLevels, resampleLevels } from '../audio/levelEncoding';
import { ADAPTIVE_METER_THRESHOLD, sensitivitySchema } from '../audio/trigger';
import { getExtension, idSchema } from '../storage/paths';
import { defineTable } from '../storage/table';
import { sumBy } from '../sumBy';
import { getDeviceTime, utcOffsetMinutesSchema, type ZonedTime } from '../time/zonedTime';

export const MAX_NOTE_LENGTH = 2000;
export const MAX_ENVELOPE_VALUE_COUNT = 120;

const levelSchema = z.number().min(0).max(100);

export const recordingSchema = z.object({
  id: idSchema,
  kind: z.enum(['video', 'photo']),
  /** The three `Uri` fields are `FileStore` paths. */
  fileUri: z.string(),
  thumbUri: z.string().nullable(),
  /** The sound of a sound-triggered photo. */
  audioUri: z.string().nullable(),
  /** The time of the trigger or of the tap on Record. The fixed format makes text order equal time order. */
  createdAt: z.iso.datetime({ precision: 3 }),
  utcOffsetMinutes: utcOffsetMinutesSchema,
  /** The video's length, pre-roll included. */
  durationSec: z.number().min(0).nullable(),
  /** The length of `audioUri`. */
  audioDurationSec: z.number().min(0).nullable(),
  /** The position of the trigger in the file. */
  preRollSec: z.number().min(0),
  /** Of `fileUri` and `audioUri` together. */
  sizeBytes: z.number().min(0),
  camera: z.enum(['front', 'rear']),
  orientation: z.enum(['portrait', 'landscapeLeft', 'landscapeRight']),
  /** `unknown` marks a file that was found without a row. */
  trigger: z.enum(['sound', 'manual', 'unknown']),
  triggerLevel: levelSchema.nullable(),
  /** `null` with the adaptive trigger. */
  thresholdAtCapture: levelSchema.nullable(),
  /** `null` with the level trigger. */
  sensitivityAtCapture: sensitivitySchema.nullable(),
  peakLevel: levelSchema.nullable(),
  /** Meter levels, evenly spaced over the file. */
  envelope: encodedLevelsSchema.max(MAX_ENVELOPE_VALUE_COUNT * 2),
  /** True if a video, or a sound-triggered photo, has no sound. */
  isSilent: z.boolean(),
  isWatched: z.boolean(),
  sessionId: z.string().nullable(),
  lat: z.number().min(-90).max(90).nullable(),
  lon: z.number().min(-180).max(180).nullable(),
  accuracyM: z.number().nullable(),
  note: z.string().max(MAX_NOTE_LENGTH),
  tagIds: z.array(z.string()),
});

export type Recording = z.infer<typeof recordingSchema>;

export type LocatedRecording = Recording & Coordinates;

export const recordingTable = defineTable('recording', recordingSchema);

/** A row with no details and no file yet. */
export function createBlankRecording(id: string, kind: Recording['kind'], epochMs: number): Recording {
  return {
    id,
    kind,
    fileUri: '',
    thumbUri: null,
    audioUri: null,
    createdAt: new Date(epochMs).toISOString(),
    utcOffsetMinutes: getDeviceTime(epochMs).utcOffsetMinutes,
    durationSec: null,
    audioDurationSec: null,
    preRollSec: 0,
    sizeBytes: 0,
    camera: 'rear',
    orientation: 'portrait',
    trigger: 'unknown',
    triggerLevel: null,
    thresholdAtCapture: null,
    sensitivityAtCapture: null,
    peakLevel: null,
    envelope: '',
    isSilent: false,
    isWatched: false,
    sessionId: null,
    lat: null,
    lon: null,
    accuracyM: null,
    note: '',
    tagIds: [],
  };
}

const KIND_BY_EXTENSION: Partial<Record<string, Recording['kind']>> = { mp4: 'video', mov: 'video', jpg: 'photo' };

/** Returns `undefined` for a file that is neither a video nor a photo. */
export function getKindFromPath(path: string): Recording['kind'] | undefined {
  return KIND_BY_EXTENSION[getExtension(path)];
}

export function getRecordingTime(recording: Recording): ZonedTime {
  return { epochMs: Date.parse(recording.createdAt), utcOffsetMinutes: recording.utcOffsetMinutes };
}

/** The `envelope` of a file whose evenly spaced meter levels are `levels`. */
export function encodeEnvelope(levels: readonly number[]): string {
  return encodeLevels(resampleLevels(levels, Math.min(levels.length, MAX_ENVELOPE_VALUE_COUNT)));
}

/** The envelope value from which a sound counted as loud enough to fire. */
export function getEnvelopeThreshold(recording: Recording): number {
  return recording.thresholdAtCapture ?? ADAPTIVE_METER_THRESHOLD;
}

export function hasLocation(recording: Recording): recording is LocatedRecording {
  return recording.lat !== null && recording.lon !== null;
}

export function compareNewestFirst(a: Recording, b: Recording): number {
  if (a.createdAt === b.createdAt) return a.id < b.id ? -1 : 1;
  return a.createdAt > b.createdAt ? -1 : 1;
}

export function countVideos(recordings: readonly Recording[]): number {
  return recordings.reduce((count, recording) => count + (recording.kind === 'video' ? 1 : 0), 0);
}

export function sumSizeBytes(recordings: readonly Recording[]): number {
  return sumBy(recordings, ({ sizeBytes }) => sizeBytes);
}
