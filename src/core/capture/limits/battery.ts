import type { BatteryStatus } from '../../../ports/device';

/** At or below this level, arming advises a charger. */
export const LOW_BATTERY_PERCENT = 30;
/** At or below this level, the app saves and disarms. */
export const CRITICAL_BATTERY_PERCENT = 5;

export function isDischargedTo(status: BatteryStatus | null, levelPercent: number): boolean {
  return status !== null && !status.isPluggedIn && status.levelPercent <= levelPercent;
}
