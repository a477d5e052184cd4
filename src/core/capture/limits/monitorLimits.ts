import type { Adapters } from '../../../ports/adapters';
import type { Unsubscribe } from '../../../ports/observable';
import { startInterval } from '../../time/timers';
import { CRITICAL_BATTERY_PERCENT, isDischargedTo } from './battery';

const STOP_TIME_INTERVAL_MS = 1000;
const FREE_SPACE_INTERVAL_MS = 2000;
const BATTERY_INTERVAL_MS = 15_000;

export type LimitDependencies = Pick<Adapters, 'clock' | 'files' | 'battery' | 'logError'>;

export interface Limits {
  /** `Infinity` without a stop time. */
  stopEpochMs: number;
  /** False for a manual recording that the user started on an already critical battery. */
  stopsOnCriticalBattery: boolean;
}

export type LimitEvent =
  { type: 'end'; reason: 'stopTime' | 'battery' } | { type: 'freeSpaceMeasured'; freeSpaceBytes: number };

/** Polls the stop time, free space and the battery. */
export function monitorLimits(
  { clock, files, battery, logError }: LimitDependencies,
  limits: Limits,
  listener: (event: LimitEvent) => void,
): Unsubscribe {
  function pollStopTime(): void {
    if (clock.getEpochMs() >= limits.stopEpochMs) listener({ type: 'end', reason: 'stopTime' });
  }

  async function pollFreeSpace(): Promise<void> {
    listener({ type: 'freeSpaceMeasured', freeSpaceBytes: await files.getFreeSpaceBytes() });
  }

  async function pollBattery(): Promise<void> {
    if (!limits.stopsOnCriticalBattery) return;
    if (isDischargedTo(await battery.getStatus(), CRITICAL_BATTERY_PERCENT))
      listener({ type: 'end', reason: 'battery' });
  }

  function handleError(error: unknown): void {
    logError('Polling free space or battery', error);
  }

  const cancellations = [
    startInterval(clock, STOP_TIME_INTERVAL_MS, pollStopTime),
    startInterval(clock, FREE_SPACE_INTERVAL_MS, () => void pollFreeSpace().catch(handleError)),
    startInterval(clock, BATTERY_INTERVAL_MS, () => void pollBattery().catch(handleError)),
  ];
  return () => cancellations.forEach((cancelPolling) => cancelPolling());
}
