import type { CancelTimer, Clock } from '../../../ports/clock';
import { startInterval } from '../../time/timers';
import { MINUTE_MS } from '../../time/units';

const TICK_INTERVAL_MS = 250;
const STALL_TIMEOUT_MS = 1000;
const MIN_RETRY_DELAY_MS = 3000;
const MAX_RETRY_DELAY_MS = 30_000;
/** iOS does not always report the end of an interruption, but a retry during one can cut off a ringing alarm. */
const INTERRUPTION_RETRY_DELAY_MS = 2 * MINUTE_MS;

interface WatchedInput {
  /** `waiting`: no buffer is expected. `interrupted`: the system withholds the input. */
  getStatus(): 'waiting' | 'interrupted' | 'running';
  onStall(): void;
  onRetry(): void;
}

export interface Watchdog {
  reportBuffer(): void;
  /** True from `MIN_RETRY_DELAY_MS` after the last buffer, whether or not a tick has run. */
  isBufferOverdue(): boolean;
  stopWatching: CancelTimer;
}

/**
 * Calls `onStall` after `STALL_TIMEOUT_MS` without a buffer, and `onRetry` with exponential backoff. It counts ticks
 * instead of reading the clock, so that a blocked JS thread, whose buffers are only queued, is no stall.
 */
export function startWatchdog(clock: Clock, input: WatchedInput): Watchdog {
  let idleMs = 0;
  let retryDelayMs = MIN_RETRY_DELAY_MS;
  // Epoch time, because the monotonic clock can stop while the phone sleeps.
  let lastBufferEpochMs = clock.getEpochMs();

  function handleTick(): void {
    const status = input.getStatus();
    idleMs = status === 'waiting' ? 0 : idleMs + TICK_INTERVAL_MS;
    if (status === 'running' && idleMs >= STALL_TIMEOUT_MS) input.onStall();
    if (idleMs < (status === 'interrupted' ? INTERRUPTION_RETRY_DELAY_MS : retryDelayMs)) return;
    idleMs = 0;
    retryDelayMs = Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS);
    input.onRetry();
  }

  return {
    reportBuffer() {
      idleMs = 0;
      retryDelayMs = MIN_RETRY_DELAY_MS;
      lastBufferEpochMs = clock.getEpochMs();
    },
    isBufferOverdue: () => clock.getEpochMs() - lastBufferEpochMs >= MIN_RETRY_DELAY_MS,
    stopWatching: startInterval(clock, TICK_INTERVAL_MS, handleTick),
  };
}
