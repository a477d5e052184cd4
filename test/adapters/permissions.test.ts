import { Platform } from 'react-native';
import { permissions } from '../../src/adapters/permissions';
import { fakePermissions } from './libraryFakes/expoPermission';
import { describeOn, isIos } from './platform';

jest.mock('expo-camera', () => jest.requireActual('./libraryFakes/expoPermission'));
jest.mock('expo-location', () => jest.requireActual('./libraryFakes/expoPermission'));
jest.mock('expo-media-library', () => jest.requireActual('./libraryFakes/expoPermission'));

const ANDROID_10_API_LEVEL = 29;
const ANDROID_11_API_LEVEL = 30;

beforeEach(() => {
  fakePermissions.reset();
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(isIos ? '18.0' : ANDROID_10_API_LEVEL);
});

describe.each([
  ['camera', 'camera'],
  ['microphone', 'microphone'],
  ['location', 'location'],
  ['photos', 'addPhotos'],
] as const)('%s', (name, systemName) => {
  test('is requestable at first', async () => {
    expect(await permissions.getStatus(name)).toBe('requestable');
  });

  test(`asks only for ${systemName}`, async () => {
    expect(await permissions.requestPermission(name)).toBe('granted');
    expect([...fakePermissions.grantedNames]).toEqual([systemName]);
  });

  test('is denied once the system shows no further dialog', async () => {
    fakePermissions.userAccepts = false;

    const statuses = [await permissions.requestPermission(name), await permissions.requestPermission(name)];

    expect(statuses).toEqual([isIos ? 'denied' : 'requestable', 'denied']);
  });
});

describeOn('android', () => {
  test('photos needs no permission from Android 11', async () => {
    jest.spyOn(Platform, 'Version', 'get').mockReturnValue(ANDROID_11_API_LEVEL);

    expect(await permissions.getStatus('photos')).toBe('granted');
  });
});
