import type { Settings } from '../../src/core/settings/settings';
import { MINUTE_MS } from '../../src/core/time/units';
import {
  findSoundInRecordings,
  launchArmedApp,
  launchIdleApp,
  listTemporaryPaths,
  type CaptureDriver,
} from '../harness/captureDriver';
import { SETTLE_MS, type TestPhoneOptions } from '../harness/testPhone';

const settings = { mode: 'audio' } as const;

async function launchLockedApp(platform: TestPhoneOptions['platform'], overrides: Partial<Settings> = {}) {
  const app = await launchArmedApp({ platform, settings: { ...settings, ...overrides } });
  app.phone.setVisibility('background');
  return app;
}

async function listGapReasons(app: CaptureDriver) {
  await app.disarmTrigger();
  return app.getSessions()[0]!.gaps.map(({ reason }) => reason);
}

test('a sound is recorded without the camera permission', async () => {
  const app = await launchArmedApp({ settings, permissions: { camera: 'denied' } });

  await app.captureSound(80);

  expect(app.getRecordings()).toMatchObject([{ kind: 'audio', trigger: 'sound', preRollSec: 2, durationSec: 7 }]);
});

test.each([
  ['background', 'portrait'],
  ['foreground', 'landscapeLeft'],
] as const)('a phone that turns while locked has, in the %s, the orientation %s', async (visibility, expected) => {
  const app = await launchLockedApp('ios');
  app.phone.device.inputs.setState({ attitude: 'landscapeLeft' });

  app.phone.setVisibility(visibility);

  expect(app.capture.view.getState().orientation).toBe(expected);
});

test('listening opens no camera and writes no file', async () => {
  const { phone } = await launchArmedApp({ settings });

  expect([phone.camera.isOpen(), listTemporaryPaths(phone)]).toEqual([false, []]);
});

test.each([
  ['fixed', 5],
  ['untilQuiet', 10],
  ['continuous', 20],
] as const)(
  'a manual recording with the length %s, stopped after 20 s, lasts %i s',
  async (lengthMode, expectedSec) => {
    const app = await launchIdleApp({ settings: { ...settings, lengthMode } });
    await app.requestStart('record');
    await app.phone.advanceBy(20_000);

    app.capture.stopCapture();
    await app.phone.advanceBy(SETTLE_MS);

    expect(app.getRecordings()).toMatchObject([{ trigger: 'manual', durationSec: expect.closeTo(expectedSec, 0) }]);
  },
);

test('arming asks for notifications, and a refusal blocks nothing', async () => {
  const app = await launchArmedApp({
    settings,
    permissions: { notifications: 'requestable' },
    deviceInputs: { permissionResponse: 'denied' },
  });

  expect([app.permissionService.store.getState().notifications, app.getPhase()]).toEqual(['denied', 'armed']);
});

test('a session records on another screen', async () => {
  const app = await launchArmedApp({ settings });
  app.capture.setFocusedScreen(null);

  await app.captureSound();

  expect(app.getRecordings()).toHaveLength(1);
});

test('a session lets the phone lock by itself', async () => {
  const { phone } = await launchArmedApp({ settings });

  await phone.advanceBy(30_000);

  expect(phone.device.outputs.getState()).toMatchObject({ isKeptAwake: false, isDimmed: false });
});

describe.each(['ios', 'android'] as const)('locked, on %s', (platform) => {
  test('a sound after the start delay is recorded', async () => {
    const app = await launchLockedApp(platform, { startDelayMinutes: 1 });
    await app.phone.advanceBy(MINUTE_MS);

    await app.captureSound(80);

    expect(await findSoundInRecordings(app, 80)).toEqual([[1.8, 1.9, 2]]);
  });

  test('the end of a session turns off the microphone, its audio session and the background service', async () => {
    const { phone, captureSound } = await launchLockedApp(platform, { autoRearm: false });

    await captureSound();

    expect([phone.microphone.isOn(), phone.microphone.isSessionActive()]).toEqual([false, false]);
    expect(phone.backgroundListening.getStatus()).toBe('off');
  });

  test('the microphone is off in Idle', async () => {
    const { phone } = await launchIdleApp({ platform, settings });

    phone.setVisibility('background');
    await phone.advanceBy(SETTLE_MS);

    expect(phone.microphone.isOn()).toBe(false);
  });

  test('playback is a gap that is not recorded, and the session resumes although the lock ended it', async () => {
    const app = await launchArmedApp({ platform, settings });
    const resumeListening = app.capture.pauseForPlayback();
    await app.phone.makeSound(95, 2000);

    app.phone.setVisibility('background');
    resumeListening();
    await app.phone.advanceBy(SETTLE_MS);
    await app.captureSound(80);

    expect(app.getRecordings()).toMatchObject([{ peakLevel: 80 }]);
    expect(await listGapReasons(app)).toEqual(['playback']);
  });
});

test('listening stays paused until the last of two players has stopped', async () => {
  const app = await launchArmedApp({ settings });
  const resumeListening = app.capture.pauseForPlayback();
  app.capture.pauseForPlayback();

  resumeListening();
  resumeListening();
  await app.phone.advanceBy(SETTLE_MS);

  expect(app.getPhase()).toBe('paused');
});

test('the echo of playback starts no recording', async () => {
  const app = await launchArmedApp({ settings });
  const resumeListening = app.capture.pauseForPlayback();
  app.phone.acousticScene.startSound(95, 2500);
  await app.phone.advanceBy(2000);

  app.phone.setVisibility('background');
  resumeListening();
  await app.phone.advanceBy(SETTLE_MS);

  expect(app.getPhase()).toBe('armed');
});

test('playbacks that follow a sound under Until quiet leave no silent recordings between them', async () => {
  const app = await launchArmedApp({ settings: { ...settings, lengthMode: 'untilQuiet' } });
  await app.phone.makeSound(80);

  for (let index = 0; index < 3; index++) {
    const resumeListening = app.capture.pauseForPlayback();
    await app.phone.advanceBy(12_000);
    resumeListening();
    await app.phone.advanceBy(3000);
  }

  expect(app.getRecordings()).toMatchObject([{ peakLevel: 80 }]);
});

describe('locked, on iOS', () => {
  test('a call pauses the session until it ends', async () => {
    const app = await launchLockedApp('ios');
    app.phone.microphone.beginInterruption();
    await app.phone.advanceBy(10 * MINUTE_MS);

    app.phone.microphone.endInterruption();
    await app.phone.advanceBy(SETTLE_MS);

    expect(app.getPhase()).toBe('armed');
    expect(await listGapReasons(app)).toEqual(['interruption']);
  });

  test('a stalled recorder stays started, and is restarted on return', async () => {
    const app = await launchLockedApp('ios');
    app.phone.microphone.stallInput('noBuffers');
    await app.phone.advanceBy(MINUTE_MS);
    expect([app.getPhase(), app.phone.microphone.isOn()]).toEqual(['paused', true]);

    app.phone.setVisibility('foreground');
    await app.phone.advanceBy(SETTLE_MS);

    expect(app.getPhase()).toBe('armed');
  });
});

describe('locked, on Android', () => {
  test.each(['pause', 'stop'] as const)("the notification's %s saves the clip without a timer", async (action) => {
    const app = await launchLockedApp('android');
    await app.phone.makeSound();

    app.phone.microphone.pressNotificationButton(action);
    await app.phone.advanceBy(SETTLE_MS);

    expect(app.getRecordings()).toHaveLength(1);
    expect(app.phone.backgroundListening.getStatus()).toBe(action === 'pause' ? 'paused' : 'off');
  });

  test.each<[string, (app: CaptureDriver) => void]>([
    ['the notification', ({ phone }) => phone.microphone.pressNotificationButton('resume')],
    ['the app', ({ capture }) => capture.resumeListening()],
  ])("Resume in %s ends the user's pause", async (_name, resumeListening) => {
    const app = await launchLockedApp('android');
    app.phone.microphone.pressNotificationButton('pause');
    await app.phone.advanceBy(MINUTE_MS);

    resumeListening(app);
    await app.phone.advanceBy(SETTLE_MS);

    expect(app.getPhase()).toBe('armed');
    expect(await listGapReasons(app)).toEqual(['userPause']);
  });

  test("the user's pause of a manual recording leaves no notice of a microphone fault", async () => {
    const app = await launchIdleApp({ platform: 'android', settings });
    await app.requestStart('record');
    await app.phone.advanceBy(SETTLE_MS);

    app.phone.microphone.pressNotificationButton('pause');

    expect(app.getNoticeKinds()).toEqual([]);
  });

  test('the notification stops claiming to listen when a restart has failed', async () => {
    const { phone } = await launchLockedApp('android');
    phone.microphone.injectFault('start', 'reject');

    phone.microphone.changeInputDevice();
    await phone.advanceBy(SETTLE_MS);

    expect(phone.backgroundListening.getStatus()).toBe('interrupted');
  });

  test('the notification says when the session only measures', async () => {
    const { phone } = await launchLockedApp('android');

    phone.files.disk.freeSpaceBytes = 0;
    await phone.advanceBy(3000);

    expect(phone.backgroundListening.getStatus()).toBe('measuring');
  });

  test('a change of the input device restarts the recorder without a timer', async () => {
    const app = await launchLockedApp('android');

    app.phone.microphone.changeInputDevice();
    await app.phone.advanceBy(SETTLE_MS);

    expect(app.getPhase()).toBe('armed');
    expect(await listGapReasons(app)).toEqual(['noBuffers']);
  });
});
