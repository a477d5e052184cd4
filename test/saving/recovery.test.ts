import { CAMERA_DIRECTORY } from '../../src/ports/camera';
import { createSyntheticPhoto } from '../fakes/fakeCamera';
import { createSyntheticAudio } from '../fakes/syntheticMedia';
import { failStorage } from '../harness/captureDriver';
import { createTestPhone } from '../harness/testPhone';
import {
  createVideo,
  launchSaving,
  LEVELS,
  PHOTO_PATH,
  RECORDER_PATH,
  relaunchSaving,
  VIDEO_PATH,
} from './savingHarness';

const SEGMENT_PATH = `${CAMERA_DIRECTORY}/segment.mov`;

describe('a kill during a capture', () => {
  test.each(['video', 'photo', 'audio'] as const)('keeps all the sound of a %s with no camera file', async (kind) => {
    const { phone, startCapture } = await launchSaving();
    await startCapture(kind, { sessionId: 'session', sessionOffsetMs: 5000 });

    const app = await relaunchSaving(phone);

    expect(app.getRecordings()).toMatchObject([
      { kind: 'audio', durationSec: 3, preRollSec: 1, peakLevel: 80, sessionId: 'session', sessionOffsetMs: 5000 },
    ]);
    expect(app.getNoticeKinds()).toEqual(['recordingRecovered']);
  });

  test('keeps the playable part of a video beside its sound', async () => {
    const { phone, startCapture } = await launchSaving();
    await startCapture('video');
    phone.files.writeFile(VIDEO_PATH, await createVideo(1));

    expect((await relaunchSaving(phone)).getRecordings()).toMatchObject([
      { kind: 'video', durationSec: 1, isSilent: true },
      { kind: 'audio', durationSec: 3 },
    ]);
  });

  test('keeps a photo whose path the camera had not reported, with its sound', async () => {
    const { phone, startCapture } = await launchSaving();
    await startCapture('photo');
    phone.files.writeFile(PHOTO_PATH, createSyntheticPhoto());

    expect((await relaunchSaving(phone)).getRecordings()).toMatchObject([{ kind: 'photo', durationSec: 3 }]);
  });

  test("keeps the sound beyond Lite's limit", async () => {
    const { phone, startCapture } = await launchSaving(createTestPhone({ edition: 'lite' }));
    for (let index = 0; index < 6; index++) await startCapture('audio', { id: `capture${index}` });

    expect((await relaunchSaving(phone)).getRecordings()).toHaveLength(6);
  });

  test('reports a capture that had nothing playable', async () => {
    const { phone, startCapture } = await launchSaving();
    failStorage(phone, 'writeBytes');
    await startCapture('video');

    const app = await relaunchSaving(phone);

    expect([phone.files.listPaths(), app.getNoticeKinds()]).toEqual([[], ['captureLost']]);
  });
});

test('launch does not wait for a recovery', async () => {
  const { phone, recordCapture } = await launchSaving();
  await recordCapture('video');
  phone.killProcess();
  phone.interceptStorage((methodName) => (methodName === 'openWriter' ? new Promise(() => {}) : undefined));

  const app = await launchSaving(phone);

  expect([app.launcher.store.getState(), app.getStatuses()]).toEqual(['ready', ['saving']]);
});

test('a deleted recording does not return from inputs whose deletion had failed', async () => {
  const { phone, recordCapture, recordings, getRecordings } = await launchSaving();
  failStorage(phone, 'deleteFile', 'pending/');
  await (await recordCapture('video')).saveCapture();
  await recordings.deleteRecordings(getRecordings(), () => {});

  const app = await relaunchSaving(phone);

  expect([phone.files.listPaths(), app.getNoticeKinds()]).toEqual([[], []]);
});

test('a damaged entry costs neither the video nor the sound', async () => {
  const { phone, recordCapture } = await launchSaving();
  await (await recordCapture('video')).writer.collectCameraFile(VIDEO_PATH);
  phone.keyValueStore.values.set('pendingCapture:capture', '{');

  expect((await relaunchSaving(phone)).getRecordings()).toMatchObject([{ kind: 'video' }, { kind: 'audio' }]);
});

describe('a file that no capture names', () => {
  test('is deleted at launch', async () => {
    const phone = createTestPhone();
    phone.files.writeFile(SEGMENT_PATH, await createVideo(5));
    phone.files.writeFile(RECORDER_PATH, await createSyntheticAudio(LEVELS));

    await launchSaving(phone);

    expect(phone.files.listPaths()).toEqual([]);
  });

  test('does not become the video of the next capture if its deletion failed', async () => {
    const { phone, cameraFiles, startCapture } = await launchSaving();
    phone.files.writeFile(SEGMENT_PATH, await createVideo(5));
    failStorage(phone, 'deleteFile');
    await cameraFiles.deleteSegment(null);
    await startCapture('video');
    phone.files.contents.delete(VIDEO_PATH);

    await relaunchSaving(phone);

    expect(phone.files.listPaths()).toEqual(['recordings/capture.wav']);
  });
});

test('a video is found although the camera rejected, whatever its modification time', async () => {
  const { phone, saveQueue, recordCapture } = await launchSaving();
  const { writer } = await recordCapture('video');
  phone.files.writeFile(VIDEO_PATH, phone.files.readFile(VIDEO_PATH), 0);

  await writer.collectCameraFile(null);

  expect(await saveQueue.saveCapture(writer)).toMatchObject({ recordings: [{ kind: 'video', isSilent: false }] });
});
