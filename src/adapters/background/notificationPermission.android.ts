import { PermissionsAndroid, Platform } from 'react-native';
import type { PermissionApi } from '../permissionApi';

/** Android 13, before which notifications need no permission. */
const NOTIFICATION_PERMISSION_API_LEVEL = 33;
const PERMISSION = 'android.permission.POST_NOTIFICATIONS';

/** expo-notifications is not linked on Android, where it would add Firebase. */
export const notificationPermission: PermissionApi = {
  async get() {
    const isRequired = Number(Platform.Version) >= NOTIFICATION_PERMISSION_API_LEVEL;
    return { granted: !isRequired || (await PermissionsAndroid.check(PERMISSION)), canAskAgain: true };
  },
  async request() {
    const result = await PermissionsAndroid.request(PERMISSION);
    return { granted: result === 'granted', canAskAgain: result !== 'never_ask_again' };
  },
};
