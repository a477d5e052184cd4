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
import { RETRY_PERIOD_MS } from '../saving/savingHarness';

test.each(['video', 'photo', 'audio'] as const)(
  'in %s mode, a disk that fails for 3 s costs neither the clip nor the session',
  async (mode) => {
    const app = await launchRecordingApp({ settings: { mode } }, mode === 'photo' ? 1000 : CLIP_LENGTH_MS - 1000);
    failStorage(app.phone, 'writeBytes');
    await app.phone.advanceBy(3000);

    app.phone.interceptStorage(null);
    await app.phone.advanceBy(RETRY_PERIOD_MS);

    expect([app.getPhase(), app.getRecordings()]).toMatchObject(['armed', [{ kind: mode }]]);
  },
);

describe('a write that keeps failing', () => {
  test('ends the session', async () => {
    const app = await launchRecordingApp();
    failStorage(app.phone, 'writeBytes');

    await app.phone.advanceBy(CLIP_LENGTH_MS + RETRY_PERIOD_MS);

    expect([app.getPhase(), app.getStopReason()]).toEqual(['idle', 'saveFailed']);
  });

  test('does not end the session if it saves a recovered capture', async () => {
    const { phone } = await launchRecordingApp({ settings: { mode: 'audio' } });
    phone.killProcess();
    failStorage(phone, 'moveFile');
    const app = await launchDriver(phone);

    await app.armTrigger();
    await phone.advanceBy(RETRY_PERIOD_MS);

    expect([app.getPhase(), app.getNoticeKinds()]).toEqual(['armed', ['saveFailed']]);
  });

  test('ends a Continuous audio recording, whose journal cannot grow', async () => {
    const app = await launchIdleApp({ settings: { mode: 'audio', lengthMode: 'continuous' } });
    failStorage(app.phone, 'writeBytes');

    await app.requestStart('record');
    await app.phone.advanceBy(3 * RETRY_PERIOD_MS);

    expect([app.getPhase(), app.getNoticeKinds()]).toEqual(['idle', ['saveFailed']]);
  });
});

test('a save that never settles does not delay the next capture', async () => {
  const app = await launchRecordingApp();
  app.phone.interceptStorage((methodName) => (methodName === 'openReader' ? new Promise(() => {}) : undefined));
  await app.phone.advanceBy(CLIP_LENGTH_MS + COOLDOWN_MS);

  await app.phone.makeSound();

  expect(app.saveQueue.store.getState()).toMatchObject([{ status: 'saving' }, { status: 'capturing' }]);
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
