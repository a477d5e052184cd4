import { MINUTE_MS } from '../../src/core/time/units';
import {
  delaySaves,
  failStorage,
  launchArmedApp,
  launchDriver,
  launchIdleApp,
  launchRecordingApp,
} from '../harness/captureDriver';
import { createTestPhone, SETTLE_MS } from '../harness/testPhone';

const MEGABYTE = 1_000_000;

describe('Lite', () => {
  async function launchLite(recordingCount: number, kind: 'video' | 'audio' = 'video') {
    const phone = createTestPhone({ edition: 'lite', settings: { triggerMode: 'level', lengthSec: 5, mode: kind } });
    for (let index = 0; index < recordingCount; index++) await phone.storeRecording({ kind });
    return launchDriver(phone);
  }

  test.each(['arm', 'record'] as const)('blocks the intent %s at 5 videos', async (intent) => {
    const app = await launchLite(5);

    expect(await app.requestStart(intent)).toBe('liteLimit');
  });

  test('disarms after the fifth video', async () => {
    const app = await launchLite(4);
    await app.armTrigger();

    await app.captureSound();

    expect(app.getRecordings()).toHaveLength(5);
    expect(app.getStopReason()).toBe('liteLimit');
  });

  test('deleting a video frees its slot at once', async () => {
    const app = await launchLite(5);

    await app.recordings.deleteRecordings(app.getRecordings().slice(0, 1), () => {});

    expect(await app.requestStart('record')).toBeNull();
  });

  test('counts a capture whose save failed', async () => {
    const app = await launchLite(4);
    failStorage(app.phone, 'openWriter');
    await app.captureManually();

    expect(await app.requestStart('record')).toBe('liteLimit');
  });

  test('starts no sixth video while the fifth is still saving', async () => {
    const app = await launchLite(4);
    await app.armTrigger();
    delaySaves(app.phone, () => 30_000);

    await app.phone.makeSound(80, 20_000);

    expect(app.phone.camera.captures).toHaveLength(1);
  });

  test('deleting a video removes the notice of the limit', async () => {
    const app = await launchLite(4);
    await app.armTrigger();
    await app.captureSound();

    await app.recordings.deleteRecordings(app.getRecordings().slice(0, 1), () => {});
    await app.phone.advanceBy(0);

    expect(app.getSessions()).toMatchObject([{ stopReason: 'liteLimit', isStopAcknowledged: true }]);
  });

  test('5 videos do not block Sound mode', async () => {
    const app = await launchLite(5);
    await app.settings.updateSettings({ mode: 'audio' });

    expect(await app.requestStart('record')).toBeNull();
  });

  test('blocks Record at 5 audio recordings', async () => {
    const app = await launchLite(5, 'audio');

    expect(await app.requestStart('record')).toBe('liteAudioLimit');
  });

  test('records the fifth audio recording whole, and then only measures', async () => {
    const app = await launchLite(4, 'audio');
    await app.armTrigger();

    await app.captureSound();
    await app.captureSound();
    await app.disarmTrigger();

    expect(app.getRecordings().filter(({ sessionId }) => sessionId)).toMatchObject([{ durationSec: 7 }]);
    expect(app.getSessions()).toMatchObject([
      { restrictions: [{ reason: 'liteLimit' }], incidents: [{ soundCount: 2 }] },
    ]);
  });
});

describe('storage', () => {
  test.each([
    [200, []],
    [199, [{ kind: 'lowSpace', freeSpaceBytes: 199 * MEGABYTE }]],
  ])('arming with %i MB free gives the warnings %j', async (freeMegabytes, expectedWarnings) => {
    const app = await launchIdleApp();
    app.phone.files.disk.freeSpaceBytes = freeMegabytes * MEGABYTE;

    await app.armTrigger();

    expect(app.warnings).toEqual(expectedWarnings);
  });

  test('declining a warning does not arm', async () => {
    const app = await launchIdleApp();
    app.phone.files.disk.freeSpaceBytes = 150 * MEGABYTE;

    await app.capture.requestStart('arm', async () => false);

    expect(app.getPhase()).toBe('idle');
  });

  test('nothing starts with 100 MB free', async () => {
    const app = await launchIdleApp();
    app.phone.files.disk.freeSpaceBytes = 100 * MEGABYTE;

    expect(await app.requestStart('record')).toBe('storage');
  });

  test('a long recording is saved while there is still free space for its copy', async () => {
    const app = await launchRecordingApp({ settings: { lengthMode: 'continuous' } }, MINUTE_MS);

    app.phone.files.disk.freeSpaceBytes = 130 * MEGABYTE;
    await app.phone.advanceBy(2000 + SETTLE_MS);

    expect(app.getRecordings()).toHaveLength(1);
  });

  test('a session without space keeps measuring', async () => {
    const app = await launchArmedApp();
    app.phone.files.disk.freeSpaceBytes = 100 * MEGABYTE;
    await app.phone.advanceBy(2000);

    await app.captureSound();
    await app.disarmTrigger();

    expect(app.getRecordings()).toEqual([]);
    expect(app.getSessions()).toMatchObject([
      { restrictions: [{ reason: 'storage' }], incidents: [{ soundCount: 1 }] },
    ]);
  });

  test('a session records again when there is space', async () => {
    const app = await launchArmedApp();
    for (const freeMegabytes of [100, 500]) {
      app.phone.files.disk.freeSpaceBytes = freeMegabytes * MEGABYTE;
      await app.phone.advanceBy(2000);
    }

    await app.captureSound();

    expect(app.getRecordings()).toHaveLength(1);
  });

  test('a manual recording that runs out of space leaves a notice', async () => {
    const app = await launchIdleApp({ settings: { lengthMode: 'continuous' } });
    await app.requestStart('record');

    app.phone.files.disk.freeSpaceBytes = 100 * MEGABYTE;
    await app.phone.advanceBy(2000 + SETTLE_MS);

    expect(app.getNoticeKinds()).toEqual(['storage']);
  });

  test('a failed reading of free space does not prevent listening', async () => {
    const app = await launchIdleApp();
    failStorage(app.phone, 'getFreeSpaceBytes');

    await app.armTrigger();

    expect(app.getPhase()).toBe('armed');
  });
});

describe('battery', () => {
  test.each([
    [false, [{ kind: 'lowBattery', levelPercent: 20 }]],
    [true, []],
  ])('arming at 20 percent with isPluggedIn %s gives the warnings %j', async (isPluggedIn, expectedWarnings) => {
    const app = await launchArmedApp({ deviceInputs: { batteryStatus: { levelPercent: 20, isPluggedIn } } });

    expect(app.warnings).toEqual(expectedWarnings);
  });

  test('at 5% unplugged the app saves and disarms', async () => {
    const app = await launchRecordingApp({ settings: { lengthMode: 'continuous' } });

    app.phone.device.inputs.setState({ batteryStatus: { levelPercent: 5, isPluggedIn: false } });
    await app.phone.advanceBy(15_000);

    expect(app.getStopReason()).toBe('battery');
    expect(app.getRecordings()).toHaveLength(1);
  });

  test.each([{ levelPercent: 5, isPluggedIn: true }, { levelPercent: 6, isPluggedIn: false }, null])(
    'the session continues with the status %j',
    async (batteryStatus) => {
      const app = await launchArmedApp({ deviceInputs: { batteryStatus } });

      await app.phone.advanceBy(15_000);

      expect(app.getPhase()).toBe('armed');
    },
  );

  describe('when already critical', () => {
    const deviceInputs = { batteryStatus: { levelPercent: 4, isPluggedIn: false } };

    test('blocks arming', async () => {
      const app = await launchIdleApp({ deviceInputs });

      expect(await app.requestStart('arm')).toBe('battery');
    });

    test('does not stop a manual recording', async () => {
      const app = await launchIdleApp({ deviceInputs, settings: { lengthMode: 'continuous' } });

      await app.requestStart('record');
      await app.phone.advanceBy(20_000);

      expect(app.getPhase()).toBe('recording');
    });
  });
});
