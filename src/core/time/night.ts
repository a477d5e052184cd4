import { HOUR_MS } from './units';
import { getLocalDayIndex, type ZonedTime } from './zonedTime';

export const NIGHT_OFFSET_MS = 6 * HOUR_MS;

/** The night of a session, or of a recording without one: the local day index six hours before its start, `epochMs`. */
export function getNightIndex({ epochMs, utcOffsetMinutes }: ZonedTime): number {
  return getLocalDayIndex({ epochMs: epochMs - NIGHT_OFFSET_MS, utcOffsetMinutes });
}
