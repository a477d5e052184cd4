import { location } from '../../src/adapters/location';
import { fakeLocation } from './libraryFakes/expoLocation';

jest.mock('expo-location', () => jest.requireActual('./libraryFakes/expoLocation'));

const FIX = { lat: 51.752, lon: -1.258, accuracyM: 12 };

beforeEach(() => fakeLocation.reset());

test('getLastKnownFix returns a fix within maxAgeMs', async () => {
  expect(await location.getLastKnownFix(fakeLocation.lastFixAgeMs)).toEqual(FIX);
});

test('getLastKnownFix returns null for an older fix', async () => {
  expect(await location.getLastKnownFix(fakeLocation.lastFixAgeMs - 1)).toBeNull();
});

test('getCurrentFix returns a fix without a dialog', async () => {
  expect(await location.getCurrentFix()).toEqual(FIX);
  expect(fakeLocation.hasShownSettingsDialog).toBe(false);
});

test('getCurrentFix does not wait for a fix better than 12 m', async () => {
  await location.getCurrentFix();

  expect(fakeLocation.requestDurationMs).toBe(0);
});

test.each(['getLastKnownFix', 'getCurrentFix'] as const)('%s rejects with location services off', async (method) => {
  fakeLocation.areServicesEnabled = false;

  await expect(location[method](600_000)).rejects.toThrow('Location services are disabled');
});
