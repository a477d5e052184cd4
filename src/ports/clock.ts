export type CancelTimer = () => void;

export interface Clock {
  /** Wall-clock time. It can jump, so use it for timestamps only. */
  getEpochMs(): number;
  /** Time from an arbitrary origin that never decreases. Use it for durations. */
  getMonotonicMs(): number;
  /** Calls `callback` once. On Android a timer does not fire while the app is in the background. */
  startTimer(delayMs: number, callback: () => void): CancelTimer;
  /** Resolves after pending input and rendering have run. Unlike a timer, it also resolves in the background. */
  yieldToEventLoop(): Promise<void>;
}
