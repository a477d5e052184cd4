/** Lets the Expo CLI work without internet, and keeps it from writing a tsconfig.json into dev/. */
export const EXPO_ENVIRONMENT = {
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_NO_TYPESCRIPT_SETUP: '1',
  // Skips the download of React Native DevTools.
  EXPO_UNSTABLE_HEADLESS: '1',
};
