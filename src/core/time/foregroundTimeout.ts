import type { Adapters } from '../../ports/adapters';
import type { CancelTimer } from '../../ports/clock';
import { TimeoutError } from './timers';

/**
 * Like `applyTimeout`, but the time counts only in the foreground and starts again on each return. iOS suspends the app
 * in the background, so an ordinary timer would be overdue on return and fire before `promise` could settle.
 */
export function applyForegroundTimeout<T>(
  { clock, appVisibility }: Pick<Adapters, 'clock' | 'appVisibility'>,
  operationName: string,
  timeoutMs: number,
  promise: Promise<T>,
): Promise<T> {
  return new Promise((resolve, reject) => {
    const unsubscribe = appVisibility.subscribe(restartTimer);
    let cancelTimer: CancelTimer | undefined;

    function stopTimer(): void {
      unsubscribe();
      cancelTimer?.();
    }

    function restartTimer(): void {
      cancelTimer?.();
      if (appVisibility.getState() === 'background') return;
      cancelTimer = clock.startTimer(timeoutMs, () => {
        stopTimer();
        reject(new TimeoutError(operationName, timeoutMs));
      });
    }

    restartTimer();
    void promise.then(resolve, reject).finally(stopTimer);
  });
}
