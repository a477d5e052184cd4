import { useCallback, useSyncExternalStore } from 'react';
import { startInterval } from '../../core/time/timers';
import { useServices } from '../../hooks/useServices';

const POLL_INTERVAL_MS = 250;

/** Whole seconds since the monotonic time `startMs`. The component renders once a second. */
export function useElapsedSec(startMs: number): number {
  const { clock } = useServices().adapters;
  const subscribeToClock = useCallback(
    (listener: () => void) => startInterval(clock, POLL_INTERVAL_MS, listener),
    [clock],
  );
  return useSyncExternalStore(subscribeToClock, () => Math.floor((clock.getMonotonicMs() - startMs) / 1000));
}
