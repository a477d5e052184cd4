import { waitForDelay } from '../../src/core/time/timers';
import { MINUTE_MS } from '../../src/core/time/units';
import { failStorage } from '../harness/captureDriver';
import { findSoundTimesSec } from '../harness/savedMedia';
import { launchSaving, RECORDER_PATH, relaunchSaving, SOUND_LEVEL, SOUND_TIMES_SEC } from './savingHarness';

const INPUT_PATHS = ['pending/capture.camera.mov', 'pending/capture.journal.wav', RECORDER_PATH];

/** The first `failureCount` attempts to save a video fail. */
async function saveWithFailures(failureCount: number) {
  const app = await launchSaving();
  const { saveCapture } = await app.recordCapture('video');
  let attemptCount = 0;
  app.phone.interceptStorage((methodName) => {
    if (methodName === 'openWriter') attemptCount++;
    if (methodName === 'writeBytes' && attemptCount <= failureCount) throw new Error('Injected I/O error');
  });
  return { ...app, outcome: await saveCapture() };
}

test('a save succeeds at its second retry', async () => {
  expect((await saveWithFailures(2)).outcome).toMatchObject({ status: 'saved', recordings: [{ isSilent: false }] });
});

test('another capture is saved during a retry delay', async () => {
  const app = await launchSaving();
  const video = await app.recordCapture('video');
  const audio = await app.recordCapture('audio', {}, { id: 'second' });
  failStorage(app.phone, 'openWriter');
  void video.queueCapture();
  await app.phone.advanceBy(0);

  expect(await audio.saveCapture(0)).toMatchObject({ status: 'saved' });
});

describe('a save that fails three times', () => {
  test('is listed as failed', async () => {
    const app = await saveWithFailures(3);

    expect([app.outcome, app.getStatuses()]).toEqual([{ status: 'failed' }, ['failed']]);
  });

  test('keeps its inputs and no partial output', async () => {
    expect((await saveWithFailures(3)).phone.files.listPaths()).toEqual(INPUT_PATHS);
  });

  test('keeps its inputs through launches on a full disk', async () => {
    const { phone } = await saveWithFailures(3);
    phone.files.disk.freeSpaceBytes = 0;

    const app = await relaunchSaving(phone);

    expect(phone.files.listPaths()).toEqual(INPUT_PATHS);
    expect([app.getStatuses(), app.getNoticeKinds()]).toEqual([['failed'], ['saveFailed']]);
  });

  test('gets its sound at the first launch with free space, however many failed before', async () => {
    const { phone } = await saveWithFailures(3);
    phone.files.disk.freeSpaceBytes = 0;
    for (let launchIndex = 0; launchIndex < 4; launchIndex++) await relaunchSaving(phone);
    phone.files.disk.freeSpaceBytes = 1_000_000;

    const [recording] = (await relaunchSaving(phone)).getRecordings();

    expect([recording?.kind, await findSoundTimesSec(phone, recording!, SOUND_LEVEL)]).toEqual([
      'video',
      SOUND_TIMES_SEC,
    ]);
  });
});

test("after a mux has crashed two launches, the camera's file and the journal are kept as they are", async () => {
  const { phone } = await saveWithFailures(3);
  phone.killProcess();
  phone.interceptStorage((methodName) => {
    if (methodName === 'writeBytes') phone.killProcess();
  });
  await launchSaving(phone);
  await launchSaving(phone);

  const app = await launchSaving(phone);

  expect(app.getRecordings()).toMatchObject([
    { filePath: 'recordings/capture.mov', isSilent: true },
    { filePath: 'recordings/capture-audio.wav', durationSec: 3 },
  ]);
});

describe('the timeout', () => {
  test.each(['moveFile', 'writeBytes', 'writeBatch'])('fails a save whose %s never settles', async (name) => {
    const app = await launchSaving();
    const { saveCapture } = await app.recordCapture('video');
    app.phone.interceptStorage((methodName) => (methodName === name ? new Promise(() => {}) : undefined));

    expect(await saveCapture(2 * MINUTE_MS)).toEqual({ status: 'failed' });
  });

  test.each([
    ['failed', 1],
    ['saved', 10],
  ])('leaves a save of 5 minutes %s if the clip lasted %d minutes', async (status, clipMinutes) => {
    const app = await launchSaving();
    const { saveCapture } = await app.recordCapture('video');
    await app.phone.advanceBy(clipMinutes * MINUTE_MS);
    app.phone.interceptStorage((methodName) =>
      methodName === 'openWriter' ? waitForDelay(app.phone.clock, 5 * MINUTE_MS) : undefined,
    );

    expect(await saveCapture(6 * MINUTE_MS)).toMatchObject({ status });
  });
});
