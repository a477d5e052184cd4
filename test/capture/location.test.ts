import { waitForDelay } from '../../src/core/time/timers';
import { launchArmedApp, launchIdleApp } from '../harness/captureDriver';
import { SETTLE_MS, type TestPhoneOptions } from '../harness/testPhone';

const LAST_KNOWN_FIX = { lat: -33.87, lon: 151.21, accuracyM: 30 };
const CURRENT_FIX = { lat: 51.5, lon: -0.12, accuracyM: 5 };

test.each([
  ['the last known fix', LAST_KNOWN_FIX, LAST_KNOWN_FIX],
  ['the current fix if none is known', null, CURRENT_FIX],
])('a recording stores %s', async (_name, lastKnownFix, expectedFix) => {
  const app = await launchArmedApp({ deviceInputs: { lastKnownFix, currentFix: CURRENT_FIX } });

  await app.captureSound();

  expect(app.getRecordings()).toMatchObject([expectedFix]);
});

test.each<[string, TestPhoneOptions]>([
  ['permission is denied', { permissions: { location: 'denied' } }],
  ['the setting is off', { settings: { saveLocation: false } }],
  ['no fix arrives', { deviceInputs: { currentFix: null } }],
])('a recording is saved without a location if %s', async (_name, options) => {
  const app = await launchArmedApp(options);

  await app.captureSound();

  expect(app.getRecordings()).toMatchObject([{ lat: null, lon: null }]);
});

test.each([
  [4000, CURRENT_FIX.lat],
  [6000, null],
])('a fix that takes %i ms gives an already saved photo the latitude %s', async (delayMs, expectedLat) => {
  const app = await launchIdleApp({ settings: { mode: 'photo' } });
  app.adapters.location.getCurrentFix = () => waitForDelay(app.phone.clock, delayMs).then(() => CURRENT_FIX);
  await app.requestStart('record');
  await app.phone.advanceBy(SETTLE_MS);
  expect(app.getRecordings()).toMatchObject([{ lat: null }]);

  await app.phone.advanceBy(delayMs);

  expect(app.getRecordings()).toMatchObject([{ lat: expectedLat }]);
});

test('a sound that is recorded in the background stores the fix from Arm', async () => {
  const app = await launchArmedApp({ settings: { mode: 'audio' }, deviceInputs: { currentFix: CURRENT_FIX } });
  app.phone.setVisibility('background');

  await app.captureSound();

  expect(app.getRecordings()).toMatchObject([CURRENT_FIX]);
});
