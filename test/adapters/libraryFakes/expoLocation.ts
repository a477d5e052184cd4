// Models expo-location 57 on a phone whose network location provider is off.
import { isIos } from '../platform';

const POSITION = { coords: { latitude: 51.752, longitude: -1.258, accuracy: 12 } };

/** How long iOS tries for an accuracy that it cannot reach, as reported in expo-location's issue tracker. */
const IOS_REQUEST_TIMEOUT_MS = 10_000;

export const Accuracy = { Balanced: 3, High: 4 };

export const fakeLocation = {
  areServicesEnabled: true,
  lastFixAgeMs: 60_000,
  hasShownSettingsDialog: false,
  requestDurationMs: 0,
  reset() {
    Object.assign(this, { areServicesEnabled: true, hasShownSettingsDialog: false, requestDurationMs: 0 });
  },
};

export async function hasServicesEnabledAsync() {
  return fakeLocation.areServicesEnabled;
}

export async function getLastKnownPositionAsync({ maxAge = Infinity } = {}) {
  return fakeLocation.areServicesEnabled && fakeLocation.lastFixAgeMs <= maxAge ? POSITION : null;
}

export async function getCurrentPositionAsync({ accuracy = Accuracy.Balanced, mayShowUserSettingsDialog = true } = {}) {
  fakeLocation.hasShownSettingsDialog ||= mayShowUserSettingsDialog;
  if (!isIos && accuracy < Accuracy.High) throw new Error('Current location is unavailable');
  if (isIos && accuracy >= Accuracy.High) fakeLocation.requestDurationMs = IOS_REQUEST_TIMEOUT_MS;
  return POSITION;
}
