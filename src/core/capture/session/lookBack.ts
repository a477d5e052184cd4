import { SOUND_SEPARATION_MS } from '../../audio/soundTracker';
import { SECOND_MS } from '../../time/units';
import type { AudioReading } from '../triggerStream';
import { getCooldownEndMs, type SessionContext } from './sessionContext';

const LOOK_BACK_MS = 5000;
/** A soft sound, such as a snore, can go on below the trigger for this long after its last firing. */
const MAX_DECAY_MS = 2000;
/** Covers the tap on Stop, and a sound that the recorder's restart split in two. */
const STOP_MARGIN_MS = 1000;

/**
 * During a cooldown: the first firing of the `LOOK_BACK_MS` before its end that needs a capture. That sound followed the
 * previous clip, or was still going on at that clip's end, unless the user's Stop cut it off.
 */
export function findLookBackReading(
  readings: readonly AudioReading[],
  context: SessionContext,
): AudioReading | undefined {
  const { settings, isStoppedByUser, phaseStartMs: clipEndMs } = context;
  const windowStartMs = getCooldownEndMs(context) - LOOK_BACK_MS;
  // A photo's sound is no longer than `MAX_DECAY_MS`, so every sound would take two photos.
  const decayMs = settings.mode === 'photo' ? SOUND_SEPARATION_MS : MAX_DECAY_MS;
  return readings.find(({ sound }) => {
    if (sound === null || sound.endMs <= windowStartMs) return false;
    return isStoppedByUser ? sound.startMs > clipEndMs + STOP_MARGIN_MS : sound.endMs + decayMs > clipEndMs;
  });
}

/**
 * True if ending the capture loses no sound, because the look-back covers the whole cooldown. Until quiet then counts
 * through a gap, so that the capture does not continue in silent clips.
 */
export function canRetrigger({ trigger, settings }: SessionContext): boolean {
  return trigger === 'sound' && settings.autoRearm && settings.rearmCooldownSec * SECOND_MS < LOOK_BACK_MS;
}
