import type { Clock } from '../../../ports/clock';
import { MIN_GAP_MS } from '../../sessions/sessionAccumulator';

/** A smaller difference between the two clocks is rounding or drift. */
const MIN_SLEEP_MS = 1000;

/**
 * Maps monotonic time to a session's epoch time. A change of the wall clock does not affect `convertTime`. But the
 * monotonic clock can stop while the phone sleeps, so the wall clock measures each gap.
 */
export interface SessionTimeline {
  convertTime(monotonicMs: number): number;
  /** Includes any sleep in the open gap. */
  getCurrentMs(): number;
  /** Ends any open gap and opens the next. */
  reportGap(): void;
  /** Ends any open gap. */
  reportBuffer(): void;
}

export function createSessionTimeline(clock: Clock): SessionTimeline {
  /** `getClockOffsetMs` at `lastSynchronizationMs`. It grows with a sleep and with a change of the wall clock. */
  let lastClockOffsetMs = getClockOffsetMs();
  let lastSynchronizationMs = clock.getMonotonicMs();
  /** `getClockOffsetMs` at the session's start, plus each sleep since. */
  let timelineOffsetMs = lastClockOffsetMs;
  let isGapOpen = false;

  function getClockOffsetMs(): number {
    return clock.getEpochMs() - clock.getMonotonicMs();
  }

  function measureSleepMs(): number {
    // The phone can sleep before the watchdog has reported a stall.
    const isSleepPossible = isGapOpen || clock.getMonotonicMs() - lastSynchronizationMs > MIN_GAP_MS;
    const sleepMs = getClockOffsetMs() - lastClockOffsetMs;
    return isSleepPossible && sleepMs >= MIN_SLEEP_MS ? sleepMs : 0;
  }

  function synchronizeClocks(): void {
    timelineOffsetMs += measureSleepMs();
    lastClockOffsetMs = getClockOffsetMs();
    lastSynchronizationMs = clock.getMonotonicMs();
  }

  function convertTime(monotonicMs: number): number {
    return Math.round(monotonicMs + timelineOffsetMs);
  }

  return {
    convertTime,
    getCurrentMs: () => convertTime(clock.getMonotonicMs() + measureSleepMs()),
    reportGap() {
      // A first gap starts at the last buffer, before any sleep. One that replaces another starts after it.
      if (isGapOpen) synchronizeClocks();
      isGapOpen = true;
    },
    reportBuffer() {
      synchronizeClocks();
      isGapOpen = false;
    },
  };
}
