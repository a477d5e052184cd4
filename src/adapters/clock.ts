import { Platform } from 'react-native';
import type { Clock } from '../ports/clock';

export interface PhoneClock extends Clock {
  /** Android stops every timer in the background. Call this from an event that still arrives there. */
  fireDueTimers(): void;
}

interface Timer {
  dueMs: number;
  callback: () => void;
  timeoutId: ReturnType<typeof setTimeout>;
}

export function createClock(): PhoneClock {
  const pendingTimers = new Set<Timer>();

  function cancelTimer(timer: Timer): void {
    pendingTimers.delete(timer);
    clearTimeout(timer.timeoutId);
  }

  function fireTimer(timer: Timer): void {
    if (!pendingTimers.has(timer)) return;
    cancelTimer(timer);
    timer.callback();
  }

  return {
    getEpochMs: () => Date.now(),
    getMonotonicMs: () => performance.now(),
    startTimer(delayMs, callback) {
      const timeoutId = setTimeout(() => fireTimer(timer), delayMs);
      const timer: Timer = { dueMs: performance.now() + delayMs, callback, timeoutId };
      pendingTimers.add(timer);
      return () => cancelTimer(timer);
    },
    fireDueTimers() {
      const nowMs = performance.now();
      const dueTimers = [...pendingTimers].filter(({ dueMs }) => dueMs <= nowMs);
      dueTimers.sort((first, second) => first.dueMs - second.dueMs).forEach(fireTimer);
    },
    yieldToEventLoop,
  };
}

/**
 * `setImmediate` is a microtask in React Native, and Android pauses timers in the background, so Android needs an idle
 * callback. iOS needs a timer: consecutive idle callbacks never return to the JS thread's run loop, which alone fires
 * timers and drains the autorelease pool that holds every buffer read from a `FileHandle`.
 */
function yieldToEventLoop(): Promise<void> {
  return new Promise((resolve) => {
    if (Platform.OS === 'ios') setTimeout(resolve, 0);
    else requestIdleCallback(() => resolve());
  });
}
