import { getDurationMs } from '../../src/core/sessions/period';
import { MINUTE_MS } from '../../src/core/time/units';
import {
  CLIP_LENGTH_MS,
  COOLDOWN_MS,
  findSoundInRecordings,
  launchArmedApp,
  launchIdleApp,
  launchRecordingApp,
  type CaptureDriver,
} from '../harness/captureDriver';
import { SETTLE_MS } from '../harness/testPhone';

const CAPTURE_TIMEOUT_MS = 10_000;

async function attemptCapture(app: CaptureDriver) {
  await app.captureSound(80);
  await app.phone.advanceBy(CAPTURE_TIMEOUT_MS + COOLDOWN_MS);
}

/** Every `open` rejects until `clearFaults`. */
async function disableCamera({ phone, capture }: CaptureDriver) {
  phone.camera.injectFault('open', 'reject', Infinity);
  capture.flipCamera();
  await phone.advanceBy(SETTLE_MS);
}

test.each(['reject', 'hang'] as const)('open with the fault %s is retried', async (fault) => {
  const app = await launchArmedApp();
  app.phone.camera.injectFault('open', fault, 3);

  app.capture.flipCamera();
  await app.phone.advanceBy(40_000);

  expect([app.capture.cameraStatus.getState(), app.getPhase()]).toEqual(['ready', 'armed']);
});

test('3 s without a camera are logged, and the session then records video again', async () => {
  const app = await launchArmedApp();
  await disableCamera(app);
  await app.phone.advanceBy(2000);
  app.phone.camera.clearFaults();
  await app.phone.advanceBy(SETTLE_MS);

  await app.captureSound();
  await app.disarmTrigger();

  const { restrictions } = app.getSessions()[0]!;
  expect(restrictions.map((period) => [period.reason, getDurationMs(period)])).toEqual([['cameraFailed', 3300]]);
  expect(app.getRecordings()).toMatchObject([{ kind: 'video' }]);
});

test.each(['video', 'photo'] as const)('without a camera, %s mode records audio and says so', async (mode) => {
  const app = await launchArmedApp({ settings: { mode } });
  await disableCamera(app);

  await app.captureSound();

  expect(app.getRecordings()).toMatchObject([{ kind: 'audio', trigger: 'sound' }]);
  expect(app.getState().restriction).toBe('cameraFailed');
});

test('a capture that began without the camera continues as a video when it returns', async () => {
  const app = await launchArmedApp({ settings: { lengthMode: 'continuous' } });
  await disableCamera(app);
  await app.phone.makeSound();

  app.phone.camera.clearFaults();
  await app.phone.advanceBy(5000);
  await app.disarmTrigger();

  expect(app.getRecordings()).toMatchObject([{ kind: 'video', isSilent: false }, { kind: 'audio' }]);
});

test('arming opens a failed camera without waiting for the next retry', async () => {
  const app = await launchIdleApp();
  await disableCamera(app);
  await app.phone.advanceBy(15_000);
  app.phone.camera.clearFaults();

  await app.armTrigger();

  expect(app.capture.cameraStatus.getState()).toBe('ready');
});

test('a rotation of the interface that never settles does not keep the camera closed', async () => {
  const app = await launchIdleApp();
  app.phone.device.adapters.display.lockOrientation = () => new Promise(() => {});

  app.phone.device.inputs.setState({ attitude: 'landscapeLeft' });
  await app.phone.advanceBy(3000 + SETTLE_MS);

  expect(app.phone.camera.getConfiguration()?.orientation).toBe('landscapeLeft');
});

describe.each([
  ['video', 'recordVideo', 'reject'],
  ['video', 'recordVideo', 'hang'],
  ['video', 'stopRecording', 'hang'],
  ['photo', 'takePhoto', 'reject'],
  ['photo', 'takePhoto', 'hang'],
] as const)('a %s whose %s has the fault %s', (mode, method, fault) => {
  test('keeps the whole sound in an audio recording, with a notice', async () => {
    const app = await launchArmedApp({ settings: { mode } });
    app.phone.camera.injectFault(method, fault);

    await attemptCapture(app);

    expect((await findSoundInRecordings(app, 80))[0]).toEqual([1.8, 1.9, 2]);
    expect(app.getNoticeKinds()).toEqual(['savedAsAudio']);
  });

  test('does not prevent the next capture', async () => {
    const app = await launchArmedApp({ settings: { mode } });
    app.phone.camera.injectFault(method, fault);
    await attemptCapture(app);

    await app.captureSound(90);

    expect(app.getRecordings()[0]).toMatchObject({ kind: mode, triggerLevel: 90, isSilent: false });
  });
});

test('the file of a rejected recording is found and saved', async () => {
  const app = await launchArmedApp();
  app.phone.camera.injectFault('stopRecording', 'reject');

  await app.captureSound();

  expect(app.getRecordings()).toMatchObject([{ durationSec: expect.closeTo(7), isSilent: false }]);
});

test('a recording that the system ends is saved, reported, and continued in a new video', async () => {
  const app = await launchRecordingApp();

  app.phone.camera.endRecording();
  await app.phone.advanceBy(CLIP_LENGTH_MS);

  const videos = app.getRecordings().filter(({ kind }) => kind === 'video');
  expect(videos).toMatchObject([{ isSilent: false }, { durationSec: expect.closeTo(4), isSilent: false }]);
  expect(app.getNoticeKinds()).toEqual(['captureCutShort']);
});

test('a camera that opens but never records is retried with backoff', async () => {
  const app = await launchArmedApp({ settings: { lengthMode: 'continuous' } });
  app.phone.camera.injectFault('recordVideo', 'reject', Infinity);

  await app.phone.makeSound();
  await app.phone.advanceBy(MINUTE_MS);

  expect(app.phone.camera.captures).toHaveLength(5);
});

test('a stop request that iOS loses before the first frame is repeated', async () => {
  const app = await launchArmedApp();
  app.phone.camera.latencies.firstFrameMs = 1800;
  await app.phone.makeSound();

  app.capture.stopCapture();
  await app.phone.advanceBy(3000);

  expect(app.getRecordings()).toMatchObject([{ kind: 'video' }]);
});
