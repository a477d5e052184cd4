import type { Clock } from '../../../ports/clock';

/** A smaller difference between the two clocks is rounding or drift. */
const MIN_SLEEP_MS = 1000;

/**
 * Maps monotonic time to a session's epoch time. Setting the wall clock moves nothing. But the monotonic clock can stop
 * while the phone sleeps, so the wall clock measures any time during which no audio arrived.
 */
export interface SessionTimeline {
  convertTime(monotonicMs: number): number;
  /** Includes any sleep since the last `synchronizeClocks`. */
  getCurrentMs(): number;
  /** Call it for each buffer. `isAfterGap` is false if the buffer is contiguous with the previous one. */
  synchronizeClocks(isAfterGap: boolean): void;
}

export function createSessionTimeline(clock: Clock): SessionTimeline {
  let lastClockOffsetMs = getClockOffsetMs();
  let timelineOffsetMs = lastClockOffsetMs;

  function getClockOffsetMs(): number {
    return clock.getEpochMs() - clock.getMonotonicMs();
  }

  function measureSleepMs(): number {
    const sleepMs = getClockOffsetMs() - lastClockOffsetMs;
    return sleepMs >= MIN_SLEEP_MS ? sleepMs : 0;
  }

  function convertTime(monotonicMs: number): number {
    return Math.round(monotonicMs + timelineOffsetMs);
  }

  return {
    convertTime,
    getCurrentMs: () => convertTime(clock.getMonotonicMs() + measureSleepMs()),
    synchronizeClocks(isAfterGap) {
      if (isAfterGap) timelineOffsetMs += measureSleepMs();
      lastClockOffsetMs = getClockOffsetMs();
    },
  };
}
