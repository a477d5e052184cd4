import { AppState, type AppStateStatus, Platform } from 'react-native';

export const isIos = Platform.OS === 'ios';

export function isInBackground() {
  return AppState.currentState === 'background';
}

/** Registers the tests only in the Jest project of `platform`. */
export function describeOnPlatform(platform: 'ios' | 'android', defineTests: () => void) {
  if (Platform.OS === platform) describe(`on ${platform}`, defineTests);
}

/** Starts in `active` with no listeners, and returns a function that changes the state. */
export function fakeAppState() {
  const listeners = new Set<(appState: AppStateStatus) => void>();
  AppState.currentState = 'active';
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  return (appState: AppStateStatus) => {
    AppState.currentState = appState;
    listeners.forEach((listener) => listener(appState));
  };
}
