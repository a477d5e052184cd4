import type { Clock } from '../ports/clock';

export const clock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  // In React Native `setImmediate` is a microtask, and Android pauses `setTimeout` in the background.
  yieldToEventLoop: () => new Promise((resolve) => requestIdleCallback(() => resolve())),
};
