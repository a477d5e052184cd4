import { MINUTE_MS } from '../../src/core/time/units';
import {
  CLIP_LENGTH_MS,
  COOLDOWN_MS,
  failStorage,
  launchArmedApp,
  launchDriver,
  launchIdleApp,
  launchRecordingApp,
  relaunchApp,
} from '../harness/captureDriver';
import { findSoundTimesSec } from '../harness/savedMedia';

async function launchAppWithFailedSave() {
  const app = await launchRecordingApp();
  failStorage(app.phone, 'writeBytes');
  await app.phone.advanceBy(CLIP_LENGTH_MS);
  return app;
}

describe('a failed write', () => {
  test('ends the session without re-arming', async () => {
    const app = await launchAppWithFailedSave();

    expect([app.getPhase(), app.getStopReason()]).toEqual(['idle', 'saveFailed']);
  });

  test('leaves a notice outside a session', async () => {
    const app = await launchIdleApp();
    failStorage(app.phone, 'writeBytes');

    await app.captureManually();

    expect(app.getNoticeKinds()).toEqual(['saveFailed']);
  });

  test('deletes the partial output and keeps the inputs', async () => {
    const { phone } = await launchAppWithFailedSave();

    expect(phone.files.listPaths()).toEqual([
      expect.stringMatching(/^pending\/.*\.m4a$/),
      expect.stringMatching(/^pending\/.*\.mov$/),
    ]);
  });

  test('is retried at the next launch', async () => {
    const { phone } = await launchAppWithFailedSave();

    const app = await relaunchApp(phone);

    expect(await findSoundTimesSec(phone, app.getRecordings()[0]!, 80)).toEqual([1.8, 1.9]);
    expect(app.getNoticeKinds()).toEqual(['recordingRecovered']);
  });

  test("that fails again gives the camera's own file the row, marked as silent", async () => {
    const { phone } = await launchAppWithFailedSave();
    phone.killProcess();

    const app = await launchDriver(phone);

    expect(app.getRecordings()).toMatchObject([{ filePath: expect.stringMatching(/\.mov$/), isSilent: true }]);
  });
});

test('a mux that crashes the app is not attempted at every launch', async () => {
  const { phone } = await launchAppWithFailedSave();
  phone.killProcess();
  phone.interceptStorage((methodName) => {
    if (methodName === 'writeBytes') phone.killProcess();
  });
  await launchDriver(phone);
  await launchDriver(phone);

  const app = await launchDriver(phone);

  expect(app.getRecordings()).toMatchObject([{ isSilent: true }]);
});

test.each(['moveFile', 'writeBytes', 'writeBatch'])('a save whose %s never settles ends the session', async (name) => {
  const app = await launchRecordingApp();
  app.phone.interceptStorage((methodName) => (methodName === name ? new Promise(() => {}) : undefined));

  await app.phone.advanceBy(2 * MINUTE_MS);

  expect([app.getPhase(), app.getStopReason()]).toEqual(['idle', 'saveFailed']);
});

test('a clip is saved although its pending entry cannot be written', async () => {
  const app = await launchArmedApp();
  failStorage(app.phone, 'writeBatch', 'pendingCapture:');

  await app.captureSound();

  expect(app.getRecordings()).toMatchObject([{ isSilent: false }]);
});

describe('a failed thumbnail', () => {
  async function launchAppWithFailedThumbnail() {
    const app = await launchArmedApp();
    failStorage(app.phone, 'createVideoThumbnail');
    await app.captureSound();
    return app;
  }

  test('costs neither the video nor the session', async () => {
    const app = await launchAppWithFailedThumbnail();

    await app.phone.advanceBy(COOLDOWN_MS);

    expect(app.getRecordings()).toMatchObject([{ thumbnailPath: null }]);
    expect(app.getPhase()).toBe('armed');
  });

  test('is created at the next launch', async () => {
    const { phone } = await launchAppWithFailedThumbnail();

    const app = await relaunchApp(phone);

    expect(phone.files.listPaths()).toContain(app.getRecordings()[0]!.thumbnailPath);
  });
});
