import { z } from 'zod';
import type { RecorderRun } from '../microphone/recorder';

/** The assumed time from the camera call to the first frame, until a clip has measured it. */
export const DEFAULT_START_LATENCY_SEC = 0.3;
/** A measurement outside this range means that the video did not end at the stop call. */
const MIN_START_LATENCY_SEC = -0.2;
const MAX_START_LATENCY_SEC = 3;

/** Offsets count from the trigger. */
export const videoTimingSchema = z.object({
  /** Negative if the capture continued a pre-roll segment. */
  startCallOffsetSec: z.number(),
  /** `null` if the video ended in any other way than by the app's stop call. */
  stopCallOffsetSec: z.number().nullable(),
  assumedStartLatencySec: z.number(),
});

export const audioTimingSchema = z.object({
  path: z.string(),
  /** The trigger's position in the buffers that the callback delivered. */
  triggerSec: z.number(),
  /** Time from the recorder's start call to the trigger. The file cannot hold more audio before the trigger. */
  maxTriggerSec: z.number(),
  /** Total duration of the delivered buffers. `null` until the file is closed. */
  deliveredDurationSec: z.number().nullable(),
});

export type VideoTiming = z.infer<typeof videoTimingSchema>;
export type AudioTiming = z.infer<typeof audioTimingSchema>;

export function createAudioTiming(run: RecorderRun | null, triggerMs: number): AudioTiming | null {
  if (!run?.path) return null;
  return {
    path: run.path,
    triggerSec: (triggerMs - run.timeline.getOriginMs()) / 1000,
    maxTriggerSec: (triggerMs - run.timeline.startCallMs) / 1000,
    deliveredDurationSec: null,
  };
}

/** The camera does not signal its first frame, but a video ends at the stop call, so its duration gives the start. */
export function getStartLatencySec(timing: VideoTiming, videoDurationSec: number): number {
  if (timing.stopCallOffsetSec === null) return timing.assumedStartLatencySec;
  const latencySec = timing.stopCallOffsetSec - videoDurationSec - timing.startCallOffsetSec;
  const isPlausible = latencySec >= MIN_START_LATENCY_SEC && latencySec <= MAX_START_LATENCY_SEC;
  return isPlausible ? latencySec : timing.assumedStartLatencySec;
}

/** The file and the callback drop buffers independently, so the difference of their durations corrects the position. */
export function getTriggerPositionSec(timing: AudioTiming, fileDurationSec: number): number {
  const correctionSec = fileDurationSec - (timing.deliveredDurationSec ?? fileDurationSec);
  return Math.max(0, Math.min(timing.triggerSec + correctionSec, timing.maxTriggerSec));
}
