import type { Adapters } from '../../../ports/adapters';
import type { LocationFix } from '../../../ports/location';
import type { Observable } from '../../../ports/observable';
import type { PermissionStatuses } from '../../permissionService';
import type { Settings } from '../../settings/settings';
import { applyTimeout } from '../../time/timers';
import { MINUTE_MS } from '../../time/units';

const MAX_FIX_AGE_MS = 10 * MINUTE_MS;
const FIX_TIMEOUT_MS = 5000;

/**
 * Resolves with a recent or current fix, or with `null` if none is allowed or none arrives in time. The system gives
 * no fix in the background, so a call there resolves as the latest call in the foreground did.
 */
export type FindLocation = (settings: Pick<Settings, 'saveLocation'>) => Promise<LocationFix | null>;

export function createFindLocation(
  { location, clock, appVisibility, logError }: Pick<Adapters, 'location' | 'clock' | 'appVisibility' | 'logError'>,
  permissions: Observable<PermissionStatuses>,
): FindLocation {
  let latestRequest: Promise<LocationFix | null> = Promise.resolve(null);

  async function requestFix(): Promise<LocationFix | null> {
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

  return async ({ saveLocation }) => {
    if (!saveLocation || permissions.getState().location !== 'granted') return null;
    if (appVisibility.getState() === 'foreground') latestRequest = requestFix();
    return latestRequest;
  };
}
