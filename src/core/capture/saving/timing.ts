import { z } from 'zod';
import { clamp } from '../../clamp';

/** The assumed time from the camera call to the first frame, until a clip has measured it. */
export const DEFAULT_START_LATENCY_SEC = 0.3;
/** A measurement outside this range means that the video did not end at the stop call. */
const MIN_START_LATENCY_SEC = -0.2;
const MAX_START_LATENCY_SEC = 3;

// Every offset counts from the trigger.
export const videoTimingSchema = z.object({
  /** Negative if the capture continued a pre-roll segment. */
  startCallOffsetSec: z.number(),
  /** `null` if the video ended in any other way than by the app's stop call. */
  stopCallOffsetSec: z.number().nullable(),
  assumedStartLatencySec: z.number(),
});

export const audioTimingSchema = z.object({
  path: z.string(),
  /** When the recorder began the file, which was before the trigger. */
  startCallOffsetSec: z.number(),
  /** When the last sample was captured. `null` until the clip ends. */
  endOffsetSec: z.number().nullable(),
});

type VideoTiming = z.infer<typeof videoTimingSchema>;
export type AudioTiming = z.infer<typeof audioTimingSchema>;

/** The camera does not signal its first frame, but a video ends at the stop call, so its duration gives the start. */
export function getStartLatencySec(timing: VideoTiming, videoDurationSec: number): number {
  if (timing.stopCallOffsetSec === null) return timing.assumedStartLatencySec;
  const latencySec = timing.stopCallOffsetSec - videoDurationSec - timing.startCallOffsetSec;
  const isInRange = latencySec >= MIN_START_LATENCY_SEC && latencySec <= MAX_START_LATENCY_SEC;
  return isInRange ? latencySec : timing.assumedStartLatencySec;
}

/**
 * The trigger's position in the audio file, measured back from the file's end. Buffers that were dropped before the
 * trigger, and the drift of the audio clock, then have no effect.
 */
export function getTriggerPositionSec(timing: AudioTiming, fileDurationSec: number): number {
  const maxPositionSec = -timing.startCallOffsetSec;
  if (timing.endOffsetSec === null) return maxPositionSec;
  return clamp(fileDurationSec - timing.endOffsetSec, 0, maxPositionSec);
}
