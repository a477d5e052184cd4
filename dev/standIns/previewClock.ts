import { createClock } from '../../src/adapters/clock';
import type { Clock } from '../../src/ports/clock';
import { waitForTimeout } from '../waitForTimeout';

export interface PreviewClock extends Clock {
  /** Adds `durationMs` to both times. Timers keep their real delay. */
  skipTime(durationMs: number): void;
}

export function createPreviewClock(): PreviewClock {
  const clock = createClock();
  let skippedMs = 0;
  return {
    ...clock,
    getEpochMs: () => clock.getEpochMs() + skippedMs,
    getMonotonicMs: () => clock.getMonotonicMs() + skippedMs,
    // The phone's clock yields with `requestIdleCallback`, which a browser may postpone without limit.
    yieldToEventLoop: () => waitForTimeout(0),
    skipTime(durationMs) {
      skippedMs += durationMs;
    },
  };
}
