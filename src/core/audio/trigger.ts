import { z } from 'zod';
import type { BandPowers } from './bands';

export const sensitivitySchema = z.enum(['low', 'medium', 'high']);
export type Sensitivity = z.infer<typeof sensitivitySchema>;

export const triggerConfigSchema = z.discriminatedUnion('mode', [
  z.object({ mode: z.literal('level'), threshold: z.number().min(0).max(100) }),
  z.object({ mode: z.literal('adaptive'), sensitivity: sensitivitySchema }),
]);
export type TriggerConfig = z.infer<typeof triggerConfigSchema>;

/** The `meterLevel` at which the adaptive trigger fires, at every sensitivity. */
export const ADAPTIVE_METER_THRESHOLD = 60;

/** The result for one buffer. */
export interface TriggerReading {
  /** RMS level from 0 to 100, without any DC offset, not rounded. */
  level: number;
  /**
   * How far the sound lifts the level above the background, unweighted or A-weighted, whichever is larger. At least 0.
   * Under the adaptive trigger, a buffer that does not fire reads below `getThresholdDb`, by how close it came.
   */
  aboveBackgroundDb: number;
  /** The background's unweighted level in dBFS. It is `ASSUMED_BACKGROUND_DB` until the stream has had a signal. */
  backgroundDb: number;
  /**
   * The height to draw, from 0 to 100, with the trigger line at `getMeterThreshold`: `level` for the level trigger, and
   * `convertDbToMeterLevel` of `aboveBackgroundDb` for the adaptive trigger.
   */
  meterLevel: number;
  /** True on every buffer for which the trigger's rule holds. There is no hold, so it is false between two barks. */
  isTriggered: boolean;
  /** False at the start of the stream, while nothing can fire yet. A recorder restart leaves it true. */
  isReady: boolean;
  /** True for the app's own sound and for a recorder's start transient. Such a reading has no `frameBandPowers`. */
  isIgnored: boolean;
  /** The background's power in each band of `BAND_EDGES_HZ`. The array is never modified. */
  backgroundBandPowers: BandPowers;
  /** The power of each band (1 is 0 dBFS), for each 32 ms frame that ended in the buffer. Frames are 20 ms apart. */
  frameBandPowers: readonly BandPowers[];
}

/** Keeps a model of the background between buffers, so one instance serves one stream of audio. */
export interface Trigger {
  /** Takes the next 100 ms of mono PCM, digital silence included. */
  processBuffer(samples: Float32Array): TriggerReading;
  /** Like `processBuffer`, for a buffer that holds the app's own sound: it never fires and is not learned. */
  processIgnoredBuffer(samples: Float32Array): TriggerReading;
  /** Applies from the next buffer on, and keeps the background. */
  setConfig(config: TriggerConfig): void;
  /** Call before the first buffer after each recorder start. The start transient is ignored, and the background kept. */
  handleRecorderRestart(): void;
}

export function getMeterThreshold(config: TriggerConfig): number {
  return config.mode === 'level' ? config.threshold : ADAPTIVE_METER_THRESHOLD;
}
