import { CLIP_LENGTH_MS, launchArmedApp, launchIdleApp, launchRecordingApp } from '../harness/captureDriver';
import { findSoundTimesSec, readVideoWidthPx } from '../harness/savedMedia';
import { SETTLE_MS } from '../harness/testPhone';

describe('flash signal', () => {
  test.each([
    [499, true],
    [500, false],
  ])('%i ms after the trigger, the torch is on: %s', async (elapsedMs, expected) => {
    const app = await launchRecordingApp({ settings: { flashSignal: true } }, elapsedMs);

    expect(app.phone.camera.isTorchOn()).toBe(expected);
  });

  test.each([{ flashSignal: false }, { flashSignal: true, camera: 'front' as const }])(
    'stays off with %j',
    async (settings) => {
      const app = await launchRecordingApp({ settings }, 0);

      expect(app.phone.camera.isTorchOn()).toBe(false);
    },
  );
});

test.each([
  [CLIP_LENGTH_MS - 1, true],
  [CLIP_LENGTH_MS, false],
])('with lightWhileRecording, %i ms after the trigger the torch is on: %s', async (elapsedMs, expected) => {
  const app = await launchRecordingApp({ settings: { lightWhileRecording: true, flashSignal: true } }, elapsedMs);

  expect(app.phone.camera.isTorchOn()).toBe(expected);
});

describe('zoom', () => {
  test('lasts through arming, a rotation and a capture', async () => {
    const app = await launchIdleApp();
    app.capture.setZoom(0.4);

    await app.armTrigger();
    app.phone.device.inputs.setState({ attitude: 'landscapeLeft' });
    await app.captureSound();

    expect(app.phone.camera.getZoom()).toBe(0.4);
  });

  test('is reset by a flip', async () => {
    const app = await launchIdleApp();
    app.capture.setZoom(0.4);

    app.capture.flipCamera();

    expect(app.phone.camera.getZoom()).toBe(0);
  });
});

describe('flip', () => {
  test('the next capture uses the other camera', async () => {
    const app = await launchArmedApp();
    app.capture.flipCamera();
    await app.phone.advanceBy(SETTLE_MS);

    await app.captureSound();

    expect(app.phone.camera.captures).toMatchObject([{ configuration: { facing: 'front' } }]);
    expect(app.getRecordings()).toMatchObject([{ camera: 'front' }]);
  });

  test('during a recording takes effect after it', async () => {
    const app = await launchRecordingApp();

    app.capture.flipCamera();
    await app.phone.advanceBy(CLIP_LENGTH_MS);

    expect(app.getRecordings()).toMatchObject([{ camera: 'rear', durationSec: expect.closeTo(7) }]);
    expect(app.phone.camera.getConfiguration()?.facing).toBe('front');
  });

  test('a new default camera replaces it', async () => {
    const app = await launchIdleApp();
    app.capture.flipCamera();

    await app.settings.updateSettings({ camera: 'front' });
    await app.phone.advanceBy(SETTLE_MS);

    expect(app.phone.camera.getConfiguration()?.facing).toBe('front');
  });
});

describe('orientation', () => {
  test('a phone laid flat after landscape records in landscape', async () => {
    const app = await launchIdleApp();
    app.phone.device.inputs.setState({ attitude: 'landscapeLeft' });
    app.phone.device.inputs.setState({ attitude: 'flat' });

    await app.captureManually();

    const { orientation, filePath } = app.getRecordings()[0]!;
    expect(orientation).toBe('landscapeLeft');
    expect(await readVideoWidthPx(app.phone, filePath)).toBe(1280);
  });

  test('the interface does not rotate during a recording', async () => {
    const app = await launchRecordingApp();

    app.phone.device.inputs.setState({ attitude: 'landscapeRight' });
    await app.phone.advanceBy(SETTLE_MS);

    expect(app.phone.device.outputs.getState().lockedOrientation).toBe('portrait');
  });

  test('leaving Capture returns rotation to the system', async () => {
    const app = await launchIdleApp();

    app.capture.setFocusedScreen(null);
    await app.phone.advanceBy(SETTLE_MS);

    expect(app.phone.device.outputs.getState().lockedOrientation).toBeNull();
  });
});

describe('a sound while the camera reopens', () => {
  test('is in the saved clip', async () => {
    const app = await launchArmedApp();
    app.phone.device.inputs.setState({ attitude: 'landscapeLeft' });

    await app.captureSound(80);

    expect(await findSoundTimesSec(app.phone, app.getRecordings()[0]!, 80)).toHaveLength(3);
  });

  test('is captured in the mode of that moment, whatever the user selects next', async () => {
    const app = await launchArmedApp();
    app.capture.flipCamera();
    await app.phone.makeSound();

    await app.settings.updateSettings({ mode: 'photo' });
    await app.phone.advanceBy(CLIP_LENGTH_MS + SETTLE_MS);

    expect(app.getRecordings()).toMatchObject([{ kind: 'video' }]);
  });
});

test.each([
  ['capture', true, true],
  ['calibrate', false, true],
  [null, false, false],
] as const)('on the screen %s, the camera is open: %s, and the microphone is on: %s', async (screen, isOpen, isOn) => {
  const app = await launchIdleApp();

  app.capture.setFocusedScreen(screen);
  await app.phone.advanceBy(SETTLE_MS);

  expect([app.phone.camera.isOpen(), app.phone.microphone.isOn()]).toEqual([isOpen, isOn]);
});
