import type { Settings } from '../../settings/settings';
import { MINUTE_MS } from '../../time/units';
import { CRITICAL_BATTERY_PERCENT, isDischargedTo, LOW_BATTERY_PERCENT } from './battery';
import { isOutOfSpace, LOW_FREE_SPACE_BYTES } from './freeSpace';
import type { LimitDependencies, Limits } from './monitorLimits';
import { getNextTimeOfDayMs } from '../../time/timeOfDay';

export type StartIntent = 'arm' | 'record';
export type StartBlocker = 'liteLimit' | 'liteAudioLimit' | 'storage' | 'battery' | 'stopTimeBeforeStart';
export type StartWarning = { kind: 'lowSpace'; freeSpaceBytes: number } | { kind: 'lowBattery'; levelPercent: number };

export type StartDecision = { blocker: StartBlocker } | { blocker: null; warnings: StartWarning[]; limits: Limits };

/** Decides whether `intent` can start. A failed read of free space or of the battery does not prevent it. */
export async function evaluateStartLimits(
  { clock, files, battery, logError }: LimitDependencies,
  intent: StartIntent,
  settings: Settings,
): Promise<StartDecision> {
  function handleError(error: unknown): null {
    logError('Reading free space or battery', error);
    return null;
  }

  const freeSpaceBytes = (await files.getFreeSpaceBytes().catch(handleError)) ?? Infinity;
  const batteryStatus = await battery.getStatus().catch(handleError);
  const isBatteryCritical = isDischargedTo(batteryStatus, CRITICAL_BATTERY_PERCENT);
  const limits: Limits = {
    stopEpochMs: settings.hasStopTime ? getNextTimeOfDayMs(settings.stopMinuteOfDay, clock.getEpochMs()) : Infinity,
    stopsOnCriticalBattery: !isBatteryCritical,
  };
  const warnings: StartWarning[] = [];

  if (isOutOfSpace(freeSpaceBytes, 0, settings)) return { blocker: 'storage' };
  if (intent === 'record') return { blocker: null, warnings, limits };

  if (isBatteryCritical) return { blocker: 'battery' };
  const startEpochMs = clock.getEpochMs() + settings.startDelayMinutes * MINUTE_MS;
  if (limits.stopEpochMs <= startEpochMs) return { blocker: 'stopTimeBeforeStart' };
  if (freeSpaceBytes < LOW_FREE_SPACE_BYTES) warnings.push({ kind: 'lowSpace', freeSpaceBytes });
  if (batteryStatus && isDischargedTo(batteryStatus, LOW_BATTERY_PERCENT)) {
    warnings.push({ kind: 'lowBattery', levelPercent: batteryStatus.levelPercent });
  }
  return { blocker: null, warnings, limits };
}
