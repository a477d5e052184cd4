import { Linking, Platform } from 'react-native';
import { createStore } from 'zustand';
import { permissions } from '../../src/adapters/permissions';
import { createPermissionService } from '../../src/core/permissionService';
import { fakePermissions, fakePermissionsAndroid } from './libraryFakes/expoPermission';
import { describeOnPlatform, isIos } from './platform';

jest.mock('expo-camera', () => jest.requireActual('./libraryFakes/expoPermission'));
jest.mock('expo-location', () => jest.requireActual('./libraryFakes/expoPermission'));
jest.mock('expo-media-library', () => jest.requireActual('./libraryFakes/expoPermission'));
jest.mock('expo-notifications', () => jest.requireActual('./libraryFakes/expoNotifications'));

const ANDROID_10_API_LEVEL = 29;
const ANDROID_11_API_LEVEL = 30;
const ANDROID_13_API_LEVEL = 33;

beforeEach(() => {
  fakePermissions.reset();
  fakePermissionsAndroid();
});

describe.each([
  ['camera', 'camera'],
  ['microphone', 'microphone'],
  ['location', 'location'],
  ['photos', 'addPhotos'],
  ['notifications', 'notifications'],
] as const)('%s', (name, systemName) => {
  beforeEach(() => {
    const apiLevel = name === 'photos' ? ANDROID_10_API_LEVEL : ANDROID_13_API_LEVEL;
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(isIos ? '18.0' : apiLevel);
  });

  test('is requestable at first', async () => {
    expect(await permissions.getStatus(name)).toBe('requestable');
  });

  test(`asks only for ${systemName}`, async () => {
    expect(await permissions.requestPermission(name)).toBe('granted');
    expect([...fakePermissions.grantedNames]).toEqual([systemName]);
  });

  test('is denied once the system shows no further dialog', async () => {
    fakePermissions.dialogResponse = 'refuse';

    const statuses = [await permissions.requestPermission(name), await permissions.requestPermission(name)];

    expect(statuses).toEqual([isIos ? 'denied' : 'requestable', 'denied']);
  });
});

/** Taps a permission's button once for each of `dialogResponses`. */
async function pressGrantButton(...dialogResponses: (typeof fakePermissions.dialogResponse)[]) {
  let settingsOpenCount = 0;
  jest.spyOn(Linking, 'openSettings').mockImplementation(async () => void settingsOpenCount++);
  const appVisibility = createStore(() => 'foreground' as const);
  const service = createPermissionService({ permissions, appVisibility, logError: console.error });
  for (const response of dialogResponses) {
    fakePermissions.dialogResponse = response;
    await service.requestOrOpenSettings('camera');
  }
  return { status: service.store.getState().camera, settingsOpenCount };
}

test('system settings open at the first tap that can show no dialog', async () => {
  const refusals = Array<'refuse'>(isIos ? 1 : 2).fill('refuse');

  expect(await pressGrantButton(...refusals, 'allow')).toEqual({ status: 'denied', settingsOpenCount: 1 });
});

describeOnPlatform('android', () => {
  test('a dismissed dialog shows again at the next tap', async () => {
    expect(await pressGrantButton('dismiss', 'allow')).toEqual({ status: 'granted', settingsOpenCount: 0 });
  });

  test('notifications need no permission before Android 13', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(ANDROID_11_API_LEVEL);

    expect(await permissions.getStatus('notifications')).toBe('granted');
  });

  test('photos needs no permission from Android 11', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(ANDROID_11_API_LEVEL);

    expect(await permissions.getStatus('photos')).toBe('granted');
  });
});
