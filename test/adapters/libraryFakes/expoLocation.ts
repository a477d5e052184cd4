// Models expo-location 57 on a phone whose network location provider is off.
const POSITION = { coords: { latitude: 51.752, longitude: -1.258, accuracy: 12 } };

export const Accuracy = { High: 4 };

export const fakeLocation = {
  areServicesEnabled: true,
  lastFixAgeMs: 60_000,
  hasShownSettingsDialog: false,
  reset() {
    Object.assign(this, { areServicesEnabled: true, hasShownSettingsDialog: false });
  },
};

export async function hasServicesEnabledAsync() {
  return fakeLocation.areServicesEnabled;
}

export async function getLastKnownPositionAsync({ maxAge = Infinity } = {}) {
  return fakeLocation.areServicesEnabled && fakeLocation.lastFixAgeMs <= maxAge ? POSITION : null;
}

export async function getCurrentPositionAsync({ mayShowUserSettingsDialog = true } = {}) {
  fakeLocation.hasShownSettingsDialog ||= mayShowUserSettingsDialog;
  return POSITION;
}
