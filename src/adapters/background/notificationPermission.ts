import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';
import type { PermissionApi } from '../permissionApi';

export const notificationPermission: PermissionApi = {
  get: getPermissionsAsync,
  request: () => requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } }),
};
