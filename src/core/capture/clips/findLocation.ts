import type { Adapters } from '../../../ports/adapters';
import type { LocationFix } from '../../../ports/location';
import { applyTimeout } from '../../time/timers';
import { MINUTE_MS } from '../../time/units';

const MAX_FIX_AGE_MS = 10 * MINUTE_MS;
const FIX_TIMEOUT_MS = 5000;

/** Resolves with a recent or current fix, or with `null` if there is none in time. */
export async function findLocation({
  location,
  clock,
  logError,
}: Pick<Adapters, 'location' | 'clock' | 'logError'>): Promise<LocationFix | null> {
  try {
    const lastKnownFix = await location.getLastKnownFix(MAX_FIX_AGE_MS);
    return (
      lastKnownFix ?? (await applyTimeout(clock, 'location.getCurrentFix', FIX_TIMEOUT_MS, location.getCurrentFix()))
    );
  } catch (error) {
    logError('Finding the location', error);
    return null;
  }
}
