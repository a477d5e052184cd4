import { z } from 'zod';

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
  /** RMS level from 0 to 100, not rounded. */
  level: number;
  /**
   * From 0 to 100: how close the buffer comes to `getMeterThreshold`. It equals `level` for the level trigger. For the
   * adaptive trigger it measures how far the sound stands out from the background.
   */
  meterLevel: number;
  /** True on every buffer for which the trigger's rule holds, so it stays true while a loud sound lasts. */
  isTriggered: boolean;
}

export interface Trigger {
  /** Takes the next 100 ms of mono PCM. */
  processBuffer(samples: Float32Array): TriggerReading;
}

export function getMeterThreshold(config: TriggerConfig): number {
  return config.mode === 'level' ? config.threshold : ADAPTIVE_METER_THRESHOLD;
}
