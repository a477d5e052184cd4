import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { LocationFix, LocationProvider } from '../ports/location';

/**
 * Below `High`, Android leaves out GPS and so gives no fix where there is no network. On iOS `High` means 10 m, for
 * which a phone indoors waits about 10 s, longer than a capture waits for its fix.
 */
const ACCURACY = Platform.OS === 'ios' ? Location.Accuracy.Balanced : Location.Accuracy.High;

export const location: LocationProvider = {
  async getLastKnownFix(maxAgeMs) {
    await assertServicesEnabled();
    const position = await Location.getLastKnownPositionAsync({ maxAge: maxAgeMs });
    return position ? convertPositionToFix(position) : null;
  },
  async getCurrentFix() {
    await assertServicesEnabled();
    return convertPositionToFix(
      await Location.getCurrentPositionAsync({ accuracy: ACCURACY, mayShowUserSettingsDialog: false }),
    );
  },
};

async function assertServicesEnabled(): Promise<void> {
  if (!(await Location.hasServicesEnabledAsync())) throw new Error('Location services are disabled');
}

function convertPositionToFix({ coords }: Location.LocationObject): LocationFix {
  return { lat: coords.latitude, lon: coords.longitude, accuracyM: coords.accuracy };
}
