import { encodeLevels } from '../../src/core/audio/levelEncoding';
import { createBlankRecording } from '../../src/core/library/blankRecording';
import type { Recording } from '../../src/core/library/recording';
import { TAG_COLORS, type Tag } from '../../src/core/library/tag';
import { createBlankIncident, type Incident } from '../../src/core/sessions/incident';
import type { Period } from '../../src/core/sessions/period';
import { createBlankSession, type Session } from '../../src/core/sessions/session';
import { getRecordingPath, getThumbnailPath } from '../../src/core/storage/paths';
import { DAY_MS, HOUR_MS } from '../../src/core/time/units';
import { getDeviceTime } from '../../src/core/time/zonedTime';
import { DEFAULT_START_MS } from './fakeClock';

let serialNumber = 0;

const EXTENSION_BY_KIND = { video: 'mp4', photo: 'jpg', audio: 'wav' };

/** A sound-triggered video from an hour before the fake clock's start. Paths follow `id` and `kind`. */
export function createRecording(overrides: Partial<Recording> = {}): Recording {
  const { id = `recording-${++serialNumber}`, kind = 'video', createdAt } = overrides;
  return {
    ...createBlankRecording(id, kind, createdAt ? Date.parse(createdAt) : DEFAULT_START_MS - HOUR_MS),
    filePath: getRecordingPath(id, EXTENSION_BY_KIND[kind]),
    sizeBytes: 1_000_000,
    trigger: 'sound',
    triggerLevel: 72,
    thresholdAtCapture: 60,
    peakLevel: 80,
    ...(kind !== 'audio' && { thumbnailPath: getThumbnailPath(id), isDark: false }),
    ...(kind !== 'photo' && { durationSec: 12, preRollSec: 2, envelope: encodeLevels([20, 72, 80, 40, 20, 20]) }),
    ...overrides,
  } as Recording;
}

/** One sound that lasts from `startMs` to `endMs`. */
export function createIncident({
  peakLevel = 80,
  ...overrides
}: Period & Partial<Incident> & { peakLevel?: number }): Incident {
  const { startMs, endMs } = overrides;
  return {
    ...createBlankIncident(`incident-${++serialNumber}`, 'trigger', overrides),
    soundCount: 1,
    noisePeriods: [{ startMs, endMs }],
    peak: { epochMs: startMs, level: peakLevel, aboveBackgroundDb: 30 },
    ...overrides,
  };
}

export function createTag(overrides: Partial<Tag> = {}): Tag {
  return {
    id: `tag-${++serialNumber}`,
    aliasIds: [],
    name: `Tag ${serialNumber}`,
    color: TAG_COLORS.green,
    createdAt: new Date(DEFAULT_START_MS - DAY_MS).toISOString(),
    updatedAtMs: {},
    ...overrides,
  };
}

/** Eight quiet hours that began a day before the fake clock's start and that the user ended. */
export function createSession(overrides: Partial<Session> = {}): Session {
  const { startMs = DEFAULT_START_MS - DAY_MS } = overrides;
  return {
    ...createBlankSession(`session-${++serialNumber}`, { mode: 'level', threshold: 60 }, getDeviceTime(startMs)),
    endMs: startMs + 8 * HOUR_MS,
    stopReason: 'user',
    loudestMoment: { epochMs: startMs, level: 35, aboveBackgroundDb: 3 },
    peakMeterLevel: 35,
    ...overrides,
  };
}
