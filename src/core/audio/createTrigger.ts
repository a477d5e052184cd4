import { createAdaptiveTrigger } from './adaptiveTrigger';
import { createLevelTrigger } from './levelTrigger';
import type { Trigger, TriggerConfig } from './trigger';

/** A trigger keeps state between buffers, so create one for each stream of audio. */
export function createTrigger(config: TriggerConfig, sampleRateHz: number): Trigger {
  switch (config.mode) {
    case 'level':
      return createLevelTrigger(config.threshold);
    case 'adaptive':
      return createAdaptiveTrigger(config.sensitivity, sampleRateHz);
  }
}
