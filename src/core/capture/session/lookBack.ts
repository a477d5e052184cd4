import { SOUND_SEPARATION_MS } from '../../audio/soundTracker';
import type { AudioReading } from '../triggerStream';

const LOOK_BACK_MS = 5000;
/** Covers the tap on Stop, and a sound that the recorder's restart split in two. */
const STOP_MARGIN_MS = 1000;

/**
 * The first firing in the last `LOOK_BACK_MS` before `cooldown.endMs` that needs a capture. Its sound followed the
 * previous clip, or was still going on at that clip's end, unless `isStoppedByUser`. Times are monotonic.
 */
export function findLookBackReading(
  readings: readonly AudioReading[],
  cooldown: { startMs: number; endMs: number },
  isStoppedByUser: boolean,
): AudioReading | undefined {
  return readings.find(({ sound }) => {
    if (sound === null || sound.endMs <= cooldown.endMs - LOOK_BACK_MS) return false;
    return isStoppedByUser
      ? sound.startMs > cooldown.startMs + STOP_MARGIN_MS
      : sound.endMs > cooldown.startMs - SOUND_SEPARATION_MS;
  });
}
