import { HOUR_MS } from './units';
import { getLocalDayIndex, type ZonedTime } from './zonedTime';

export const NIGHT_OFFSET_MS = 6 * HOUR_MS;

/** The night of a session, or of a recording without one: the local day index six hours before `startTime`. */
export function getNightIndex(startTime: ZonedTime): number {
  return getLocalDayIndex({ ...startTime, epochMs: startTime.epochMs - NIGHT_OFFSET_MS });
}
