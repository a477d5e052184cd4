// Models how React Native 0.86 runs idle callbacks and timers that are due: RuntimeScheduler_Modern.cpp, RCTTiming.mm
// and JavaTimerManager.kt.
import { setImmediate as flushMicrotasks } from 'node:timers/promises';
import { AppState } from 'react-native';
import type { CancelTimer, Clock } from '../../../src/ports/clock';
import { isInBackground, isIos } from '../platform';

/** Replaces `setTimeout` and `requestIdleCallback` from the call of `startWork` until no callback can run. */
export async function runOnJsThread(appState: 'active' | 'background', startWork: () => void) {
  const idleCallbacks: (() => void)[] = [];
  const timerCallbacks: (() => void)[] = [];

  function takeNextCallback() {
    // iOS fires timers from the JS thread's run loop, to which the scheduler returns only when its queue is empty.
    if (isIos) return idleCallbacks.shift() ?? timerCallbacks.shift();
    return (appState === 'active' ? timerCallbacks.shift() : undefined) ?? idleCallbacks.shift();
  }

  const restoreMethods = replaceMethods(globalThis, {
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
    restoreMethods();
  }
}

/**
 * Runs `setTimeout`, `requestIdleCallback`, `performance.now` and `Date.now` on `systemClock`, until the returned function
 * is called. On Android a timer that is due in the background waits for the foreground. Call `fakeAppState` first.
 */
export function installScheduler(systemClock: Clock) {
  const overdueCallbacks = new Set<() => void>();
  const subscription = AppState.addEventListener('change', () => [...overdueCallbacks].forEach((retry) => retry()));

  function startTimer(callback: () => void, delayMs = 0): CancelTimer {
    function fireUnlessPaused() {
      overdueCallbacks.delete(fireUnlessPaused);
      if (!isIos && isInBackground()) overdueCallbacks.add(fireUnlessPaused);
      else callback();
    }
    const cancelTimer = systemClock.startTimer(delayMs, fireUnlessPaused);
    return () => {
      overdueCallbacks.delete(fireUnlessPaused);
      cancelTimer();
    };
  }

  const restoreFunctions = [
    replaceMethods(globalThis, {
      setTimeout: startTimer,
      clearTimeout: (cancelTimer?: CancelTimer) => cancelTimer?.(),
      requestIdleCallback: (callback: () => void) => systemClock.startTimer(0, callback),
    }),
    replaceMethods(performance, { now: systemClock.getMonotonicMs }),
    replaceMethods(Date, { now: systemClock.getEpochMs }),
  ];
  return () => {
    subscription.remove();
    restoreFunctions.forEach((restoreMethods) => restoreMethods());
  };
}

/** Unlike `jest.spyOn`, it records no calls, of which a night has millions. */
function replaceMethods(target: object, methods: object) {
  const originalMethods = Object.fromEntries(Object.keys(methods).map((name) => [name, Reflect.get(target, name)]));
  Object.assign(target, methods);
  return () => Object.assign(target, originalMethods);
}
