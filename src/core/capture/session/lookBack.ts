import { SOUND_SEPARATION_MS } from '../../audio/soundTracker';
import type { AudioReading } from '../triggerStream';

const LOOK_BACK_MS = 5000;
/** Covers the tap on Stop, and a sound that the recorder's restart split in two. */
const STOP_MARGIN_MS = 1000;

export interface CaptureEnd {
  /** Monotonic. */
  timeMs: number;
  isByUser: boolean;
}

/**
 * The first firing of the last `LOOK_BACK_MS` of `readings` that needs a capture: one of a sound that followed
 * `captureEnd`, or that was still going on at it, unless the user's Stop cut it off.
 */
export function findLookBackReading(
  readings: readonly AudioReading[],
  captureEnd: CaptureEnd,
): AudioReading | undefined {
  const windowStartMs = (readings.at(-1)?.endMs ?? 0) - LOOK_BACK_MS;
  return readings.find(({ sound }) => {
    if (sound === null || sound.endMs <= windowStartMs) return false;
    return captureEnd.isByUser
      ? sound.startMs > captureEnd.timeMs + STOP_MARGIN_MS
      : sound.endMs > captureEnd.timeMs - SOUND_SEPARATION_MS;
  });
}
