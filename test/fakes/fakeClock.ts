import { setImmediate } from 'node:timers';
import type { Clock } from '../../src/ports/clock';

/** Friday 8 January 2027, 22:00 in the tests' time zone. */
export const DEFAULT_START_MS = Date.parse('2027-01-08T22:00:00Z');

/** Resolves after every promise chain that needs no timer has settled. */
export function flushPromises() {
  return new Promise<void>((resolve) => setImmediate(resolve));
}

/** A clock that moves only when `advanceBy` is called. */
export function createFakeClock(startEpochMs = DEFAULT_START_MS) {
  const timers = new Set<{ dueMs: number; callback: () => void }>();
  let elapsedMs = 0;
  let epochOffsetMs = startEpochMs;

  function findNextTimer(endMs: number) {
    let nextTimer;
    for (const timer of timers) {
      if (timer.dueMs <= endMs && (!nextTimer || timer.dueMs < nextTimer.dueMs)) nextTimer = timer;
    }
    return nextTimer;
  }

  const clock: Clock = {
    getEpochMs: () => epochOffsetMs + elapsedMs,
    getMonotonicMs: () => elapsedMs,
    startTimer(delayMs, callback) {
      const timer = { dueMs: elapsedMs + Math.max(0, Math.ceil(delayMs)), callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
    yieldToEventLoop: async () => {},
  };

  return {
    ...clock,
    /** Fires each due timer in order, and lets promises settle after each. */
    async advanceBy(durationMs: number) {
      const endMs = elapsedMs + durationMs;
      await flushPromises();
      for (let timer = findNextTimer(endMs); timer; timer = findNextTimer(endMs)) {
        timers.delete(timer);
        elapsedMs = timer.dueMs;
        timer.callback();
        await flushPromises();
      }
      elapsedMs = endMs;
    },
    /** The phone sleeps: the wall clock runs on, while the monotonic clock and every timer stand still. */
    sleepFor(durationMs: number) {
      epochOffsetMs += durationMs;
    },
    /** Changes the wall clock only, as a user or a network time update does. */
    setEpochMs(epochMs: number) {
      epochOffsetMs = epochMs - elapsedMs;
    },
  };
}
