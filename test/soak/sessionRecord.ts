// The ground truth of one session. It comes from the logs of the fakes, and never from the core.
import type { Settings } from '../../src/core/settings/settings';
import { BUFFER_DURATION_MS } from '../../src/ports/microphone';
import type { CameraCapture } from '../fakes/fakeCamera';
import type { CapturedBuffer } from '../fakes/fakeMicrophone';
import type { Sound } from '../fakes/fakeAcousticScene';
import type { Damage, SoakFault } from './faults';

/** Every sound is above this level, and the background is below it. */
export const LOUD_LEVEL = 60;
/** The trigger ignores the transient after a recorder start. */
const MIN_LEADING_SIGNAL_MS = 1000;
/** The most that a process kill may lose. */
export const MAX_LOSS_MS = 500;

/** Monotonic times, as everywhere in the soak. */
export interface TimeRange {
  startMs: number;
  endMs: number;
}

/** A quiet period while armed, then one sound with at most one fault around it. */
export interface Episode extends TimeRange {
  description: string;
  sound: Sound;
  fault: SoakFault | null;
  toleratedDamage: Damage[];
}

/** From the start of listening to the session's end or the process kill. */
export interface SessionRecord extends TimeRange {
  id: string;
  description: string;
  settings: Settings;
  episodes: Episode[];
  /** In time order. No two with a signal have the same `level`. Excludes those that the app must discard. */
  buffers: CapturedBuffer[];
  cameraCaptures: CameraCapture[];
}

export function isTolerated({ toleratedDamage }: Pick<Episode, 'toleratedDamage'>, damage: Damage) {
  return toleratedDamage.includes(damage);
}

export function getOverlapMs(first: TimeRange, second: TimeRange) {
  return Math.max(0, Math.min(first.endMs, second.endMs) - Math.max(first.startMs, second.startMs));
}

/** The ranges of the session in which the callback got every buffer, each with a signal. */
export function findSignalRanges({ buffers, startMs, endMs }: SessionRecord) {
  const ranges: TimeRange[] = [];
  for (const buffer of buffers) {
    const bufferStartMs = buffer.endMs - BUFFER_DURATION_MS;
    if (buffer.samples === null || buffer.level === 0 || bufferStartMs < startMs || buffer.endMs > endMs) continue;
    const lastRange = ranges.at(-1);
    if (lastRange?.endMs === bufferStartMs) lastRange.endMs = buffer.endMs;
    else ranges.push({ startMs: bufferStartMs, endMs: buffer.endMs });
  }
  return ranges;
}

/** The episodes whose sound the app must have detected, each with the signal range around that sound. */
export function findAudibleEpisodes(record: SessionRecord) {
  const signalRanges = findSignalRanges(record);
  return record.episodes.flatMap((episode) => {
    const { sound } = episode;
    const signalRange = signalRanges.find(
      ({ startMs, endMs }) => startMs <= sound.startMs - MIN_LEADING_SIGNAL_MS && endMs >= sound.endMs + MAX_LOSS_MS,
    );
    return signalRange ? [{ ...episode, signalRange }] : [];
  });
}
