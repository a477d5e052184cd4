import { useCallback, useSyncExternalStore } from 'react';
import { startForegroundInterval } from '../../core/time/timers';
import { SECOND_MS } from '../../core/time/units';
import { useServices } from '../../hooks/useServices';

const POLL_INTERVAL_MS = 250;

/** Whole seconds since the monotonic time `startMs`. The component renders once a second in the foreground. */
export function useElapsedSec(startMs: number): number {
  const { clock, appVisibility } = useServices().adapters;
  const subscribeToClock = useCallback(
    (listener: () => void) => startForegroundInterval({ clock, appVisibility }, POLL_INTERVAL_MS, listener),
    [clock, appVisibility],
  );
  return useSyncExternalStore(subscribeToClock, () => Math.floor((clock.getMonotonicMs() - startMs) / SECOND_MS));
}
