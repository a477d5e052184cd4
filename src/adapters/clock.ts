import { Platform } from 'react-native';
import type { Clock } from '../ports/clock';

export const clock: Clock = {
  getEpochMs: () => Date.now(),
  getMonotonicMs: () => performance.now(),
  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
  yieldToEventLoop,
};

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
