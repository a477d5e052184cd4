import type { Clock } from '../../ports/clock';

/** Two frames, because on iOS a yield can cost one. */
const YIELD_INTERVAL_MS = 32;

export type YieldClock = Pick<Clock, 'getMonotonicMs' | 'yieldToEventLoop'>;

/** File I/O is synchronous on the phone, so long work blocks input and rendering unless it yields. */
export interface Yielder {
  isDue(): boolean;
  yieldToEventLoop(): Promise<void>;
}

export function createYielder(clock: YieldClock, intervalMs = YIELD_INTERVAL_MS): Yielder {
  let lastYieldMs = clock.getMonotonicMs();
  return {
    isDue: () => clock.getMonotonicMs() - lastYieldMs >= intervalMs,
    async yieldToEventLoop() {
      await clock.yieldToEventLoop();
      lastYieldMs = clock.getMonotonicMs();
    },
  };
}
