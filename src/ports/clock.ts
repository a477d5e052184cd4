export type CancelTimer = () => void;

export interface Clock {
  /** Wall-clock time. It can jump, so use it for timestamps only. */
  getEpochMs(): number;
  /** Time from an arbitrary origin that never decreases. Use it for durations. */
  getMonotonicMs(): number;
  /** Calls `callback` once. In the background on Android, a due timer fires only at the next microphone buffer. */
  startTimer(delayMs: number, callback: () => void): CancelTimer;
  /** Resolves after pending input and rendering have run. Unlike a timer, it also resolves in the background. */
  yieldToEventLoop(): Promise<void>;
}
