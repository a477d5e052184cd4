import { waitForDelay } from '../../src/core/time/timers';
import { CLIP_LENGTH_MS, failStorage, launchDriver, launchRecordingApp } from '../harness/captureDriver';
import { createTestPhone } from '../harness/testPhone';

async function createPhoneWithLibrary() {
  const phone = createTestPhone({ settings: { lengthSec: 5 } });
  await phone.storeRecording({ id: 'first' });
  await phone.storeRecording({ id: 'second' });
  phone.files.writeFile('pending/leftover.m4a', Uint8Array.of(0));
  return phone;
}

describe('a corrupt row', () => {
  test.each(['recording', 'session', 'tag', 'settings'])(
    'in the %s table is reported and hides nothing',
    async (table) => {
      const phone = await createPhoneWithLibrary();
      await phone.storeSession();
      phone.keyValueStore.values.set(`${table}:corrupt`, '{"id":');

      const app = await launchDriver(phone);

      expect([app.getRecordings().length, app.getSessions().length]).toEqual([2, 1]);
      expect(app.getNoticeKinds()).toEqual(['rowDamaged']);
    },
  );

  test('does not cost its file, which gets a new row', async () => {
    const phone = await createPhoneWithLibrary();
    phone.keyValueStore.values.set('recording:first', 'null');

    const app = await launchDriver(phone);

    expect(app.library.getRecording('first')).toMatchObject({ filePath: 'recordings/first.mp4', trigger: 'unknown' });
  });
});

describe('an unreadable index', () => {
  test.each(['settings:', 'session:', 'recording:', 'pendingCapture:'])(
    'at %s fails the launch and deletes nothing',
    async (prefix) => {
      const phone = await createPhoneWithLibrary();
      const paths = phone.files.listPaths();
      failStorage(phone, 'listEntries', prefix);

      const app = await launchDriver(phone);

      expect(app.launcher.store.getState()).toBe('unreadable');
      expect(phone.files.listPaths()).toEqual(paths);
    },
  );

  test('can be tried again', async () => {
    const phone = await createPhoneWithLibrary();
    failStorage(phone, 'listEntries');
    const app = await launchDriver(phone);

    phone.interceptStorage(null);
    await app.launcher.launchApp();

    expect(app.getRecordings()).toHaveLength(2);
  });
});

test('an index from a newer version fails the launch and stays unchanged', async () => {
  const phone = await createPhoneWithLibrary();
  phone.keyValueStore.values.set('formatVersion', '99').set('recording:first', '{"newField":1}');
  const storage = [new Map(phone.keyValueStore.values), phone.files.listPaths()];

  const app = await launchDriver(phone);

  expect(app.launcher.store.getState()).toBe('newerFormat');
  expect([phone.keyValueStore.values, phone.files.listPaths()]).toEqual(storage);
});

test('a row whose file is missing is removed and reported', async () => {
  const phone = await createPhoneWithLibrary();
  await phone.files.deleteFile('recordings/first.mp4');

  const app = await launchDriver(phone);

  expect(app.getRecordings()).toMatchObject([{ id: 'second' }]);
  expect(app.getNoticeKinds()).toEqual(['fileMissing']);
});

test('a failed directory listing removes no row and does not fail the launch', async () => {
  const phone = await createPhoneWithLibrary();
  failStorage(phone, 'listFileNames', 'recordings');

  const app = await launchDriver(phone);

  expect(app.launcher.store.getState()).toBe('ready');
  expect(app.getRecordings()).toHaveLength(2);
});

describe('while the library loads', () => {
  async function launchWithSlowLibrary() {
    const phone = await createPhoneWithLibrary();
    phone.interceptStorage((_methodName, prefix) =>
      prefix === 'recording:' ? waitForDelay(phone.clock, 5000) : undefined,
    );
    return launchDriver(phone);
  }

  test('the camera and the meter already run', async () => {
    const app = await launchWithSlowLibrary();

    expect(app.launcher.store.getState()).toBe('loadingLibrary');
    expect([app.capture.cameraStatus.getState(), app.phone.microphone.isListening()]).toEqual(['ready', true]);
  });

  test('arming waits, so that the cleanup does not delete its audio file', async () => {
    const app = await launchWithSlowLibrary();

    void app.requestStart('arm');
    await app.phone.advanceBy(8000);
    await app.captureSound();

    expect(app.getRecordings()[0]).toMatchObject({ sessionId: expect.any(String), isSilent: false });
  });
});

test('a second call of launchApp does not disturb a running capture', async () => {
  const app = await launchRecordingApp();

  await app.launcher.launchApp();
  await app.phone.advanceBy(CLIP_LENGTH_MS);

  expect(app.getRecordings()).toMatchObject([{ isSilent: false }]);
});
