import { createSyntheticVideo } from '../fakes/syntheticMedia';
import {
  CLIP_LENGTH_MS,
  COOLDOWN_MS,
  launchArmedApp,
  launchIdleApp,
  launchRecordingApp,
  listTemporaryPaths,
  relaunchApp,
  type CaptureDriver,
} from '../harness/captureDriver';
import { SETTLE_MS } from '../harness/testPhone';

const CAPTURE_TIMEOUT_MS = 10_000;

async function attemptCaptures(app: CaptureDriver, attemptCount: number) {
  for (let index = 0; index < attemptCount; index++) {
    await app.captureSound();
    await app.phone.advanceBy(CAPTURE_TIMEOUT_MS + COOLDOWN_MS);
  }
}

describe.each(['reject', 'hang'] as const)('open with the fault %s', (fault) => {
  test('is retried', async () => {
    const app = await launchArmedApp();
    app.phone.camera.injectFault('open', fault, 2);

    app.capture.flipCamera();
    await app.phone.advanceBy(20_000);

    expect([app.capture.cameraStatus.getState(), app.getPhase()]).toEqual(['ready', 'armed']);
  });

  test('ends the session the third time in a row', async () => {
    const app = await launchArmedApp();
    app.phone.camera.injectFault('open', fault, 3);

    app.capture.flipCamera();
    await app.phone.advanceBy(30_000);

    expect(app.getStopReason()).toBe('cameraFailed');
  });
});

test('arming opens a failed camera again', async () => {
  const app = await launchIdleApp();
  app.phone.camera.injectFault('open', 'reject', 3);
  app.capture.flipCamera();
  await app.phone.advanceBy(5000);
  expect(app.capture.cameraStatus.getState()).toBe('failed');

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
  test('is reported in a notice and in the session', async () => {
    const app = await launchArmedApp({ settings: { mode } });
    app.phone.camera.injectFault(method, fault);

    await attemptCaptures(app, 1);
    await app.disarmTrigger();

    expect(app.getNoticeKinds()).toEqual(['captureLost']);
    expect(app.getSessions()).toMatchObject([{ failedCaptureCount: 1 }]);
  });

  test('does not prevent the next capture', async () => {
    const app = await launchArmedApp({ settings: { mode } });
    app.phone.camera.injectFault(method, fault, 2);

    await attemptCaptures(app, 3);

    expect(app.getRecordings()).toMatchObject([{ isSilent: false }]);
  });

  test('ends the session the third time in a row', async () => {
    const app = await launchArmedApp({ settings: { mode } });
    app.phone.camera.injectFault(method, fault, 3);

    await attemptCaptures(app, 3);

    expect(app.getStopReason()).toBe('cameraFailed');
  });
});

test('the file of a rejected recording is found and saved', async () => {
  const app = await launchArmedApp();
  app.phone.camera.injectFault('stopRecording', 'reject');

  await app.captureSound();

  expect(app.getRecordings()).toMatchObject([{ durationSec: expect.closeTo(7), isSilent: false }]);
});

test('a recording that the system ends is saved and reported as cut short', async () => {
  const app = await launchRecordingApp();

  app.phone.camera.endRecording();
  await app.phone.advanceBy(SETTLE_MS);

  expect(app.getRecordings()).toMatchObject([{ durationSec: expect.closeTo(4) }]);
  expect(app.getNoticeKinds()).toEqual(['captureCutShort']);
});

test('a stop request that iOS loses before the first frame is repeated', async () => {
  const app = await launchArmedApp();
  app.phone.camera.latencies.firstFrameMs = 1800;
  await app.phone.makeSound();

  app.capture.stopClip();
  await app.phone.advanceBy(3000);

  expect(app.getRecordings()).toHaveLength(1);
});

test('a file that the camera finishes after the timeout is recovered at the next launch', async () => {
  const { phone } = await launchRecordingApp({ platform: 'android' });
  phone.camera.injectFault('stopRecording', 'hang');
  await phone.advanceBy(CLIP_LENGTH_MS + CAPTURE_TIMEOUT_MS);
  const videoPath = listTemporaryPaths(phone).find((path) => path.endsWith('.mp4'))!;
  phone.files.writeFile(
    videoPath,
    await createSyntheticVideo({ durationSec: 4.7, container: 'mp4', isPortrait: true }),
  );

  const app = await relaunchApp(phone);

  expect(app.getRecordings()).toMatchObject([{ isSilent: false }]);
});
