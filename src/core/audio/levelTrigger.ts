import { computeLevel } from './level';
import type { Trigger } from './trigger';

/** Fires when two consecutive buffers are at or above `threshold`, so that a click is ignored. */
export function createLevelTrigger(threshold: number): Trigger {
  let wasAtThreshold = false;
  return {
    processBuffer(samples) {
      const level = computeLevel(samples);
      const isAtThreshold = level >= threshold;
      const isTriggered = wasAtThreshold && isAtThreshold;
      wasAtThreshold = isAtThreshold;
      return { level, meterLevel: level, isTriggered };
    },
  };
}
