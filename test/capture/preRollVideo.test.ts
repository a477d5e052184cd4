import {
  CLIP_LENGTH_MS,
  failStorage,
  launchArmedApp,
  launchIdleApp,
  launchRecordingApp,
  listTemporaryPaths,
  relaunchApp,
  SEGMENT_DURATION_MS,
} from '../harness/captureDriver';
import { findSoundTimesSec, listFrameDurationsSec } from '../harness/savedMedia';
import { SETTLE_MS, type TestPhone } from '../harness/testPhone';

const settings = { preRollVideo: true };
const FRAME_DURATION_SEC = 0.2;

function advanceToSegmentAge({ camera, clock }: TestPhone, ageMs: number) {
  return clock.advanceBy(camera.captures.at(-1)!.callMs + ageMs - clock.getMonotonicMs());
}

test.each([
  ['by default', {}],
  ['in photo mode', { ...settings, mode: 'photo' as const }],
  ['during the start delay', { ...settings, startDelayMinutes: 1 }],
])('the camera records no segment %s', async (_name, storedSettings) => {
  const { phone } = await launchArmedApp({ settings: storedSettings });

  expect(phone.camera.captures).toEqual([]);
});

test('the camera records no segment in Idle', async () => {
  const { phone } = await launchIdleApp({ settings });

  expect(phone.camera.captures).toEqual([]);
});

test('each segment is deleted as the next starts', async () => {
  const { phone } = await launchArmedApp({ settings });

  await phone.advanceBy(2 * SEGMENT_DURATION_MS);

  expect(listTemporaryPaths(phone)).toEqual([phone.camera.captures[2]!.path, phone.microphone.getOutputPath()]);
});

test('a clip starts with moving video at the key frame before the pre-roll', async () => {
  const app = await launchArmedApp({ settings });
  // Key frames are 1 s apart from 0.3 s on. The trigger falls at 20.7 s, so the clip starts at 18.3 s.
  await advanceToSegmentAge(app.phone, 20_500);

  await app.captureSound();

  const recording = app.getRecordings()[0]!;
  expect(recording.preRollSec).toBeCloseTo(2.4);
  expect((await listFrameDurationsSec(app.phone, recording))[0]).toBeCloseTo(FRAME_DURATION_SEC);
  expect(await findSoundTimesSec(app.phone, recording, 80)).toEqual([2.2, 2.3, 2.4]);
});

test('a segment younger than the pre-roll has its first frame held', async () => {
  const app = await launchArmedApp({ settings });
  await advanceToSegmentAge(app.phone, SEGMENT_DURATION_MS + 700);

  await app.captureSound();

  const recording = app.getRecordings()[0]!;
  expect(recording.preRollSec).toBeCloseTo(2);
  expect((await listFrameDurationsSec(app.phone, recording))[0]).toBeCloseTo(1.5 + FRAME_DURATION_SEC);
});

describe.each(['ios', 'android'] as const)('on %s', (platform) => {
  test('a trigger between two segments is saved with its sound', async () => {
    const app = await launchArmedApp({ platform, settings });
    app.phone.camera.latencies.finalizationMs = 500;
    await advanceToSegmentAge(app.phone, SEGMENT_DURATION_MS);

    await app.captureSound(80);

    expect(await findSoundTimesSec(app.phone, app.getRecordings()[0]!, 80)).toHaveLength(3);
  });

  test("a clip runs across its segment's two-minute limit", async () => {
    const app = await launchArmedApp({ platform, settings });
    await advanceToSegmentAge(app.phone, SEGMENT_DURATION_MS - 1000);

    await app.captureSound();

    const { durationSec, preRollSec } = app.getRecordings()[0]!;
    expect(durationSec! - preRollSec).toBeCloseTo(5);
  });

  test('a flip and a rotation restart the segment', async () => {
    const app = await launchArmedApp({ platform, settings });

    app.capture.flipCamera();
    await app.phone.advanceBy(600);
    app.phone.device.inputs.setState({ attitude: 'landscapeLeft' });
    await app.phone.advanceBy(2 * SETTLE_MS);

    const segment = app.phone.camera.captures.at(-1)!;
    expect(segment).toMatchObject({ endMs: null, configuration: { facing: 'front', orientation: 'landscapeLeft' } });
    expect(listTemporaryPaths(app.phone)).toEqual([segment.path, app.phone.microphone.getOutputPath()]);
  });

  test('disarming deletes the segment', async () => {
    const app = await launchArmedApp({ platform, settings });

    await app.disarmTrigger();

    expect(app.phone.files.listPaths()).toEqual([]);
  });

  test('backgrounding deletes the segment', async () => {
    const { phone } = await launchArmedApp({ platform, settings });

    phone.setVisibility('background');
    await phone.advanceBy(SETTLE_MS);
    phone.setVisibility('foreground');
    await phone.advanceBy(SETTLE_MS);

    expect(phone.files.listPaths()).toEqual([]);
  });

  test("the cleanup of the next segment spares a clip that could not leave the camera's directory", async () => {
    const { phone } = await launchRecordingApp({ platform, settings });
    failStorage(phone, 'moveFile');
    await phone.advanceBy(CLIP_LENGTH_MS);

    const app = await relaunchApp(phone);

    expect(app.getRecordings()).toMatchObject([{ isSilent: false }]);
  });
});

test('the camera films nothing during a pause', async () => {
  const { phone } = await launchArmedApp({ settings });

  phone.microphone.beginInterruption();
  await phone.advanceBy(SETTLE_MS);

  expect(phone.camera.isRecording()).toBe(false);
});

describe('a failing segment', () => {
  test('is deleted and replaced', async () => {
    const { phone } = await launchArmedApp({ settings });

    phone.camera.endRecording('reject');
    await phone.advanceBy(SETTLE_MS);

    expect(listTemporaryPaths(phone)).toEqual([phone.camera.captures[1]!.path, phone.microphone.getOutputPath()]);
  });

  test('does not end the session', async () => {
    const app = await launchIdleApp({ settings });
    app.phone.camera.injectFault('recordVideo', 'reject', Infinity);

    await app.armTrigger();
    await app.phone.advanceBy(20_000);

    expect(app.getState()).toMatchObject({ phase: 'armed', restriction: 'cameraFailed' });
  });
});

describe('after a process kill', () => {
  test('a playable segment with no trigger is deleted', async () => {
    const { phone } = await launchArmedApp({ settings });
    await phone.advanceBy(30_000);

    await relaunchApp(phone);

    expect(phone.files.listPaths()).toEqual([]);
  });

  test('a triggered segment is recovered from its pre-roll to its last fragment', async () => {
    const { phone } = await launchArmedApp({ settings });
    await advanceToSegmentAge(phone, 18_200);
    await phone.makeSound(80, 3000);

    const app = await relaunchApp(phone);

    expect(app.getRecordings()).toMatchObject([{ kind: 'video', durationSec: expect.closeTo(4) }, { kind: 'audio' }]);
  });

  test('a video whose last fragment ends before the trigger still states when it starts', async () => {
    const { phone } = await launchArmedApp({ settings });
    await advanceToSegmentAge(phone, 11_100);
    await phone.makeSound();

    const [video] = (await relaunchApp(phone)).getRecordings();

    expect(video).toMatchObject({ kind: 'video', durationSec: expect.closeTo(1), preRollSec: expect.closeTo(2) });
  });

  test('a triggered segment whose last fragment ends before the pre-roll leaves only the sound', async () => {
    const { phone } = await launchArmedApp({ settings });
    await advanceToSegmentAge(phone, 15_000);
    await phone.makeSound();

    const app = await relaunchApp(phone);

    expect(app.getRecordings()).toMatchObject([{ kind: 'audio' }]);
  });

  test('a timed-out capture that left no file does not adopt a later segment', async () => {
    const { phone } = await launchRecordingApp({ settings });
    phone.camera.injectFault('stopRecording', 'hang');
    await phone.files.deleteFile(phone.camera.captures[0]!.path);
    await phone.advanceBy(40_000);

    const app = await relaunchApp(phone);

    expect(app.getRecordings()).toMatchObject([{ kind: 'audio' }]);
  });
});
