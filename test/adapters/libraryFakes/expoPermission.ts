// Models the permission API that Expo modules share.
import { PermissionsAndroid } from 'react-native';
import { isIos } from '../platform';

/** iOS shows a permission's dialog once, and Android until the second refusal. */
const MAX_REFUSAL_COUNT = isIos ? 1 : 2;

function createInitialState() {
  return {
    /** Only Android's dialog can be dismissed. */
    dialogResponse: 'allow' as 'allow' | 'refuse' | 'dismiss',
    grantedNames: new Set<string>(),
    refusedNames: [] as string[],
    /** Expo reports these with `canAskAgain: false` until the next request. */
    dismissedNames: new Set<string>(),
  };
}

export const fakePermissions = {
  ...createInitialState(),
  reset() {
    Object.assign(this, createInitialState());
  },
};

function canShowDialog(name: string) {
  return fakePermissions.refusedNames.filter((refusedName) => refusedName === name).length < MAX_REFUSAL_COUNT;
}

export async function getPermission(name: string) {
  const { grantedNames, dismissedNames } = fakePermissions;
  return { granted: grantedNames.has(name), canAskAgain: canShowDialog(name) && !dismissedNames.has(name) };
}

export async function requestPermission(name: string) {
  const { dialogResponse, grantedNames, refusedNames, dismissedNames } = fakePermissions;
  dismissedNames.delete(name);
  if (!grantedNames.has(name) && canShowDialog(name)) {
    if (dialogResponse === 'allow') grantedNames.add(name);
    else if (dialogResponse === 'refuse') refusedNames.push(name);
    else dismissedNames.add(name);
  }
  return getPermission(name);
}

/** React Native's own API, for POST_NOTIFICATIONS. */
export function fakePermissionsAndroid() {
  jest
    .spyOn(PermissionsAndroid, 'check')
    .mockImplementation(async () => (await getPermission('notifications')).granted);
  jest.spyOn(PermissionsAndroid, 'request').mockImplementation(async () => {
    const { granted, canAskAgain } = await requestPermission('notifications');
    if (granted) return 'granted';
    return canAskAgain ? 'denied' : 'never_ask_again';
  });
}

// expo-camera
export const Camera = {
  getCameraPermissionsAsync: () => getPermission('camera'),
  requestCameraPermissionsAsync: () => requestPermission('camera'),
  getMicrophonePermissionsAsync: () => getPermission('microphone'),
  requestMicrophonePermissionsAsync: () => requestPermission('microphone'),
};

// expo-location
export const getForegroundPermissionsAsync = () => getPermission('location');
export const requestForegroundPermissionsAsync = () => requestPermission('location');

// expo-media-library
export const getPermissionsAsync = (writeOnly = false) => getPermission(writeOnly ? 'addPhotos' : 'readPhotos');
export const requestPermissionsAsync = (writeOnly = false) => requestPermission(writeOnly ? 'addPhotos' : 'readPhotos');
