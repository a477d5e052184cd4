import * as Location from 'expo-location';
import type { LocationFix, LocationProvider } from '../ports/location';

export const location: LocationProvider = {
  async getLastKnownFix(maxAgeMs) {
    await assertServicesEnabled();
    const position = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs });
    return position ? convertPositionToFix(position) : null;
  },
  async getCurrentFix() {
    await assertServicesEnabled();
    return convertPositionToFix(
      // A lower accuracy leaves out GPS on Android, and so gives no fix where there is no network.
      await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.High, mayShowUserSettingsDialog: false }),
    );
  },
};

async function assertServicesEnabled(): Promise<void> {
  if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location services are disabled');
}

function convertPositionToFix({ coords }: Location.LocationObject): LocationFix {
  return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
}
