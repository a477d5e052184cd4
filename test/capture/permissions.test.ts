import { launchArmedApp, launchIdleApp } from '../harness/captureDriver';
import { SETTLE_MS } from '../harness/testPhone';

test.each([
  ['camera', 'arm'],
  ['camera', 'record'],
  ['microphone', 'arm'],
] as const)('without the %s permission, the intent %s starts nothing', async (name, intent) => {
  const app = await launchIdleApp({ permissions: { [name]: 'denied' } });

  await app.requestStart(intent);

  expect(app.getPhase()).toBe('idle');
});

test('no device starts without its permission', async () => {
  const { phone } = await launchIdleApp({ permissions: { camera: 'denied', microphone: 'denied' } });

  expect([phone.camera.isOpen(), phone.microphone.isOn()]).toEqual([false, false]);
});

test('without the microphone permission, a manual video is silent and reports no failure', async () => {
  const app = await launchIdleApp({ permissions: { microphone: 'denied' } });

  await app.captureManually();

  expect(app.getRecordings()).toMatchObject([{ isSilent: true }]);
  expect(app.getNoticeKinds()).toEqual([]);
});

test('a permission granted in system settings takes effect on return', async () => {
  const { phone } = await launchIdleApp({ permissions: { camera: 'denied' } });

  phone.setVisibility('background');
  phone.setPermissions({ camera: 'granted' });
  phone.setVisibility('foreground');
  await phone.advanceBy(SETTLE_MS);

  expect(phone.camera.isOpen()).toBe(true);
});

test.each([
  ['camera', 'cameraFailed'],
  ['microphone', 'microphoneFailed'],
])('losing the %s permission ends the session with %s', async (name, expectedReason) => {
  const app = await launchArmedApp();

  app.phone.setPermissions({ [name]: 'denied' });
  await app.permissionService.refreshStatuses();

  expect(app.getStopReason()).toBe(expectedReason);
});
