import type { Clock } from '../../../ports/clock';
import { startInterval } from '../../time/timers';
import type { Recorder } from './recorder';

const CHECK_INTERVAL_MS = 1000;
const SIGNAL_TIMEOUT_MS = 3000;
const MAX_CONSECUTIVE_RESTART_COUNT = 3;
/** Stalls further apart than this are not consecutive. */
const RECOVERY_DURATION_MS = 30_000;

export interface Watchdog {
  /** Call it for each buffer that is not all zeros. */
  reportSignal(): void;
  stopWatching(): void;
}

/** Calls `onStall` when the signal has stopped. `hasFailed` is true once restarts have not helped. */
export function startWatchdog(clock: Clock, recorder: Recorder, onStall: (hasFailed: boolean) => void): Watchdog {
  let lastSignalMs = clock.getMonotonicMs();
  let lastStallMs = -Infinity;
  let stallCount = 0;

  function checkSignal(): void {
    const nowMs = clock.getMonotonicMs();
    const runStartMs = recorder.getRun()?.timeline.startCallMs ?? nowMs;
    if (recorder.isBusy() || nowMs - Math.max(lastSignalMs, runStartMs) < SIGNAL_TIMEOUT_MS) return;
    stallCount = nowMs - lastStallMs > RECOVERY_DURATION_MS ? 1 : stallCount + 1;
    lastStallMs = nowMs;
    onStall(stallCount > MAX_CONSECUTIVE_RESTART_COUNT);
  }

  return {
    reportSignal() {
      lastSignalMs = clock.getMonotonicMs();
    },
    stopWatching: startInterval(clock, CHECK_INTERVAL_MS, checkSignal),
  };
}
