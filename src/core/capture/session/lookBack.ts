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
 * The look-back of a cooldown: the first firing in the `LOOK_BACK_MS` before its end whose sound the previous clip
 * missed or cut off. A sound that the user's Stop cut off does not count.
 */
export function findMissedFiring(readings: readonly AudioReading[], context: SessionContext): AudioReading | undefined {
  const { settings, isStoppedByUser, phaseStartMs: clipEndMs } = context;
  const windowStartMs = getCooldownEndMs(context) - LOOK_BACK_MS;
  // A photo's clip ends within `MAX_DECAY_MS` of its firing, so every sound would count as cut off.
  const decayMs = settings.mode === 'photo' ? SOUND_SEPARATION_MS : MAX_DECAY_MS;
  return readings.find(({ sound }) => {
    if (sound === null || sound.endMs <= windowStartMs) return false;
    return isStoppedByUser ? sound.startMs > clipEndMs + STOP_MARGIN_MS : sound.endMs + decayMs > clipEndMs;
  });
}

/** True if ending the capture loses no sound: the session re-arms, and the look-back covers the whole cooldown. */
export function canRetrigger({ trigger, settings }: SessionContext): boolean {
  return trigger === 'sound' && settings.autoRearm && settings.rearmCooldownSec * SECOND_MS < LOOK_BACK_MS;
}
