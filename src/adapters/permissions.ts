import { Camera } from 'expo-camera';
import * as Location from 'expo-location';
import * as MediaLibrary from 'expo-media-library';
import { Linking, Platform } from 'react-native';
import type { PermissionName, Permissions, PermissionStatus } from '../ports/permissions';
import { notificationPermission } from './background/notificationPermission';
import type { PermissionApi } from './permissionApi';

/** Android 11, from which an app adds to the photo library without a permission. */
const SCOPED_STORAGE_API_LEVEL = 30;
const WRITE_ONLY = true;

const PERMISSION_APIS: Record<PermissionName, PermissionApi> = {
  camera: { get: Camera.getCameraPermissionsAsync, request: Camera.requestCameraPermissionsAsync },
  // react-native-audio-api reports a permanent denial on Android as undetermined.
  microphone: { get: Camera.getMicrophonePermissionsAsync, request: Camera.requestMicrophonePermissionsAsync },
  location: { get: Location.getForegroundPermissionsAsync, request: Location.requestForegroundPermissionsAsync },
  photos: {
    get: () => MediaLibrary.getPermissionsAsync(WRITE_ONLY),
    request: () => MediaLibrary.requestPermissionsAsync(WRITE_ONLY),
  },
  notifications: notificationPermission,
};

export const permissions: Permissions = {
  getStatus: (name) => resolveStatus(name, 'get'),
  async requestPermission(name) {
    // On Android even a request that shows no dialog can pause the activity, which reads as backgrounding.
    return (await resolveStatus(name, 'get')) === 'granted' ? 'granted' : resolveStatus(name, 'request');
  },
  openSystemSettings: () => Linking.openSettings(),
};

async function resolveStatus(name: PermissionName, method: keyof PermissionApi): Promise<PermissionStatus> {
  // expo-media-library would ask for storage access up to Android 12L, although it does not use it.
  if (name === 'photos' && Platform.OS === 'android' && Platform.Version >= SCOPED_STORAGE_API_LEVEL) return 'granted';

  const { granted, canAskAgain } = await PERMISSION_APIS[name][method]();
  if (granted) return 'granted';
  return canAskAgain ? 'requestable' : 'denied';
}
