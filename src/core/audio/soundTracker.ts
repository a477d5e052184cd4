import { BUFFER_DURATION_MS } from '../../ports/microphone';
import type { TriggerReading } from './trigger';

/** Firings with a pause of at least this length between them are separate sounds. */
export const SOUND_SEPARATION_MS = 450;

export interface SoundPeak {
  /** The end of the buffer with the highest `aboveBackgroundDb`. */
  timeMs: number;
  /** The sound's highest `level`. */
  level: number;
  aboveBackgroundDb: number;
}

/** One run of firings: a bark, a snore, a knock. Its times are on the clock of `SoundTracker.addReading`. */
export interface Sound {
  /** The start of the buffer before the first firing, in which the sound may have begun. */
  startMs: number;
  /** The end of the last buffer that fired. */
  endMs: number;
  peak: SoundPeak;
}

export interface SoundUpdate {
  /** The sound so far. A later update replaces the object and keeps its `startMs`. */
  sound: Sound;
  /** True on the sound's first firing. */
  isNew: boolean;
}

export type SoundReading = Pick<TriggerReading, 'level' | 'aboveBackgroundDb' | 'isTriggered'>;

/** Groups firings into sounds. */
export interface SoundTracker {
  /** Takes every reading in order, with the time at which its buffer ended. Returns `null` unless it fired. */
  addReading(reading: SoundReading, endMs: number): SoundUpdate | null;
}

function extendSound(sound: Sound, next: Sound): Sound {
  const peak = next.peak.aboveBackgroundDb > sound.peak.aboveBackgroundDb ? next.peak : sound.peak;
  const level = Math.max(sound.peak.level, next.peak.level);
  return { startMs: sound.startMs, endMs: next.endMs, peak: { ...peak, level } };
}

export function createSoundTracker(): SoundTracker {
  let sound: Sound | null = null;
  let previousBuffer: Sound | null = null;
  return {
    addReading({ level, aboveBackgroundDb, isTriggered }, endMs) {
      const buffer = { startMs: endMs - BUFFER_DURATION_MS, endMs, peak: { timeMs: endMs, level, aboveBackgroundDb } };
      const onset = previousBuffer;
      previousBuffer = buffer;
      if (!isTriggered) return null;

      if (sound && buffer.startMs - sound.endMs < SOUND_SEPARATION_MS) {
        sound = extendSound(sound, buffer);
        return { sound, isNew: false };
      }
      sound = onset && buffer.startMs - onset.endMs < BUFFER_DURATION_MS ? extendSound(onset, buffer) : buffer;
      return { sound, isNew: true };
    },
  };
}
