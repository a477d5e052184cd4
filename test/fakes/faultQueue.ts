import type { Clock } from '../../src/ports/clock';

/** How a native call misbehaves: it rejects, never settles, or succeeds after `delayMs`. */
export type Fault = 'reject' | 'hang' | { delayMs: number };

/** Faults for the next calls of each method. */
export function createFaultQueue<Method extends string>() {
  const entries = new Map<Method, { fault: Fault; remainingCount: number }>();

  return {
    injectFault(method: Method, fault: Fault, callCount = 1) {
      entries.set(method, { fault, remainingCount: callCount });
    },
    clearFaults: () => entries.clear(),
    takeFault(method: Method): Fault | undefined {
      const entry = entries.get(method);
      return entry && entry.remainingCount-- > 0 ? entry.fault : undefined;
    },
  };
}

/** Resolves after `latencyMs`, unless `fault` says otherwise. */
export function simulateNativeCall(clock: Clock, latencyMs: number, fault?: Fault) {
  return new Promise<void>((resolve, reject) => {
    if (fault === 'reject') clock.startTimer(latencyMs, () => reject(new Error('Injected native error')));
    else if (fault !== 'hang') clock.startTimer(fault?.delayMs ?? latencyMs, resolve);
  });
}
