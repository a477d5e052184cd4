// Replaces expo-notifications 57, which is linked only on iOS.
import { isIos } from '../platform';
import { getPermission, requestPermission } from './expoPermission';

if (!isIos) throw new Error("Cannot find native module 'ExpoPushTokenManager'");

export * from './iosNotificationCenter';

export const SchedulableTriggerInputTypes = { TIME_INTERVAL: 'timeInterval' };
export const getPermissionsAsync = () => getPermission('notifications');
export const requestPermissionsAsync = () => requestPermission('notifications');
