import type { Clock } from '../../ports/clock';

/** On iOS a yield lasts until the next frame. Work of a frame and a half then takes two frames. */
const YIELD_INTERVAL_MS = 25;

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
