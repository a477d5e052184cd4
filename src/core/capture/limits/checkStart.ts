import type { Settings } from '../../settings/settings';
import { MINUTE_MS } from '../../time/units';
import { CRITICAL_BATTERY_PERCENT, isDischargedTo, LOW_BATTERY_PERCENT } from './battery';
import { isOutOfSpace, LOW_FREE_SPACE_BYTES } from './freeSpace';
import type { LimitDependencies, Limits } from './monitorLimits';
import { getNextStopEpochMs } from './stopTime';

export type StartIntent = 'arm' | 'record';
export type StartBlocker = 'liteLimit' | 'storage' | 'battery' | 'stopTimeBeforeStart';
export type StartWarning = { kind: 'lowSpace'; freeSpaceBytes: number } | { kind: 'lowBattery'; levelPercent: number };

export type StartCheck = { blocker: StartBlocker } | { blocker: null; warnings: StartWarning[]; limits: Limits };

/** Decides whether arming or recording can start. A reading that fails does not prevent the start. */
export async function checkStart(
  { clock, files, battery, logError }: LimitDependencies,
  intent: StartIntent,
  settings: Settings,
): Promise<StartCheck> {
  function handleError(error: unknown): null {
    logError('Reading free space or battery', error);
    return null;
  }

  const freeSpaceBytes = (await files.getFreeSpaceBytes().catch(handleError)) ?? Infinity;
  const batteryStatus = await battery.getStatus().catch(handleError);
  const isBatteryCritical = isDischargedTo(batteryStatus, CRITICAL_BATTERY_PERCENT);
  const limits: Limits = {
    stopEpochMs: null,
    videoQuality: settings.videoQuality,
    stopsOnCriticalBattery: !isBatteryCritical,
  };
  const warnings: StartWarning[] = [];

  if (isOutOfSpace(freeSpaceBytes, 0, settings.videoQuality)) return { blocker: 'storage' };
  if (intent === 'record') return { blocker: null, warnings, limits };

  if (isBatteryCritical) return { blocker: 'battery' };
  if (settings.hasStopTime) {
    limits.stopEpochMs = getNextStopEpochMs(settings.stopMinuteOfDay, clock.getEpochMs());
    const startEpochMs = clock.getEpochMs() + settings.startDelayMinutes * MINUTE_MS;
    if (limits.stopEpochMs <= startEpochMs) return { blocker: 'stopTimeBeforeStart' };
  }
  if (freeSpaceBytes < LOW_FREE_SPACE_BYTES) warnings.push({ kind: 'lowSpace', freeSpaceBytes });
  if (batteryStatus && isDischargedTo(batteryStatus, LOW_BATTERY_PERCENT)) {
    warnings.push({ kind: 'lowBattery', levelPercent: batteryStatus.levelPercent });
  }
  return { blocker: null, warnings, limits };
}
