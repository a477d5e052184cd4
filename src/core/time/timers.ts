import type { Adapters } from '../../ports/adapters';
import type { CancelTimer, Clock } from '../../ports/clock';

export class TimeoutError extends Error {
  constructor(operationName: string, timeoutMs: number) {
    super(`${operationName} did not settle within ${timeoutMs} ms`);
    this.name = 'TimeoutError';
  }
}

/** Settles as `promise` does, or rejects with a `TimeoutError` after `timeoutMs`. */
export function applyTimeout<T>(
  clock: Clock,
  operationName: string,
  timeoutMs: number,
  promise: Promise<T>,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const cancelTimer = clock.startTimer(timeoutMs, () => reject(new TimeoutError(operationName, timeoutMs)));
    void promise.then(resolve, reject).finally(cancelTimer);
  });
}

export function waitForDelay(clock: Clock, delayMs: number): Promise<void> {
  return new Promise((resolve) => clock.startTimer(delayMs, resolve));
}

/** Calls `callback` every `intervalMs`, first after one interval. */
export function startInterval(clock: Clock, intervalMs: number, callback: () => void): CancelTimer {
  let cancelTimer = clock.startTimer(intervalMs, handleTimer);

  function handleTimer(): void {
    cancelTimer = clock.startTimer(intervalMs, handleTimer);
    callback();
  }

  return () => cancelTimer();
}

/**
 * Like `startInterval`, but skips `callback` in the background. Use it for whatever renders: Android queues the view
 * updates of a background session, and applies them all in the first frame after it.
 */
export function startForegroundInterval(
  { clock, appVisibility }: Pick<Adapters, 'clock' | 'appVisibility'>,
  intervalMs: number,
  callback: () => void,
): CancelTimer {
  return startInterval(clock, intervalMs, () => {
    if (appVisibility.getState() === 'foreground') callback();
  });
}
