import type { Adapters } from '../../../ports/adapters';
import type { VideoQuality } from '../../../ports/camera';
import type { StopReason } from '../../sessions/session';
import { startInterval } from '../../time/timers';
import { CRITICAL_BATTERY_PERCENT, isDischargedTo } from './battery';
import { isOutOfSpace } from './freeSpace';

const STOP_TIME_INTERVAL_MS = 1000;
const FREE_SPACE_INTERVAL_MS = 2000;
const BATTERY_INTERVAL_MS = 15_000;

export type LimitDependencies = Pick<Adapters, 'clock' | 'files' | 'battery' | 'logError'>;

export interface Limits {
  stopEpochMs: number | null;
  videoQuality: VideoQuality;
  /** False for a manual recording that the user started on an already critical battery. */
  stopsOnCriticalBattery: boolean;
}

/** Polls the stop time, free space and battery until the returned function is called. */
export function monitorLimits(
  { clock, files, battery, logError }: LimitDependencies,
  limits: Limits,
  getClipDurationSec: () => number,
  onLimit: (reason: StopReason) => void,
): () => void {
  function pollLimit(reason: StopReason, intervalMs: number, isReached: () => Promise<boolean>): () => void {
    return startInterval(clock, intervalMs, () => {
      isReached().then(
        (result) => result && onLimit(reason),
        (error: unknown) => logError(`Checking the ${reason} limit`, error),
      );
    });
  }

  const cancellations = [
    pollLimit('stopTime', STOP_TIME_INTERVAL_MS, async () => clock.getEpochMs() >= (limits.stopEpochMs ?? Infinity)),
    pollLimit('storage', FREE_SPACE_INTERVAL_MS, async () =>
      isOutOfSpace(await files.getFreeSpaceBytes(), getClipDurationSec(), limits.videoQuality),
    ),
    pollLimit(
      'battery',
      BATTERY_INTERVAL_MS,
      async () => limits.stopsOnCriticalBattery && isDischargedTo(await battery.getStatus(), CRITICAL_BATTERY_PERCENT),
    ),
  ];
  return () => cancellations.forEach((cancelPolling) => cancelPolling());
}
