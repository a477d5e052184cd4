import type { BatteryStatus } from '../../../ports/device';

/** At or below this `levelPercent`, arming gives the warning `lowBattery`. */
export const LOW_BATTERY_PERCENT = 30;
/** At or below this `levelPercent`, a session ends with the stop reason `battery`. */
export const CRITICAL_BATTERY_PERCENT = 5;

export function isDischargedTo(status: BatteryStatus | null, levelPercent: number): boolean {
  return status !== null && !status.isPluggedIn && status.levelPercent <= levelPercent;
}
