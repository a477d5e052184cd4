// Models the permission API that Expo modules share.
import { isIos } from '../platform';

/** iOS shows a permission's dialog once, and Android until the second refusal. */
const MAX_REFUSAL_COUNT = isIos ? 1 : 2;

export const fakePermissions = {
  userAccepts: true,
  grantedNames: new Set<string>(),
  refusedNames: [] as string[],
  reset() {
    Object.assign(this, { userAccepts: true, grantedNames: new Set(), refusedNames: [] });
  },
};

async function getPermission(name: string) {
  const refusalCount = fakePermissions.refusedNames.filter((refusedName) => refusedName === name).length;
  return { granted: fakePermissions.grantedNames.has(name), canAskAgain: refusalCount < MAX_REFUSAL_COUNT };
}

async function requestPermission(name: string) {
  const { granted, canAskAgain } = await getPermission(name);
  if (!granted && canAskAgain) {
    if (fakePermissions.userAccepts) fakePermissions.grantedNames.add(name);
    else fakePermissions.refusedNames.push(name);
  }
  return getPermission(name);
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
