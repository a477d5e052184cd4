// Models how React Native 0.86 runs idle callbacks and timers that are due: RuntimeScheduler_Modern.cpp, RCTTiming.mm
// and JavaTimerManager.kt.
import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { isIos } from '../platform';

/** Replaces `setTimeout` and `requestIdleCallback` from the call of `startWork` until no callback can run. */
export async function runOnJsThread(appState: 'active' | 'background', startWork: () => void) {
  const idleCallbacks: (() => void)[] = [];
  const timerCallbacks: (() => void)[] = [];

  function takeNextCallback() {
    // iOS fires timers from the JS thread's run loop, to which the scheduler returns only when its queue is empty.
    if (isIos) return idleCallbacks.shift() ?? timerCallbacks.shift();
    return (appState === 'active' ? timerCallbacks.shift() : undefined) ?? idleCallbacks.shift();
  }

  const { setTimeout, requestIdleCallback } = globalThis;
  Object.assign(globalThis, {
    setTimeout: (callback: () => void) => timerCallbacks.push(callback),
    requestIdleCallback: (callback: () => void) => idleCallbacks.push(callback),
  });
  try {
    let callback: (() => void) | undefined = startWork;
    while (callback) {
      callback();
      await flushMicrotasks();
      callback = takeNextCallback();
    }
  } finally {
    Object.assign(globalThis, { setTimeout, requestIdleCallback });
  }
}
