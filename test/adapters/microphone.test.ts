import { createBeeper } from '../../src/adapters/beeper';
import { createClock } from '../../src/adapters/clock';
import { createMicrophone } from '../../src/adapters/microphone';
import type { AudioInterruption, Microphone } from '../../src/ports/microphone';
import { flushPromises } from '../fakes/fakeClock';
import { createVideoPlayer } from './libraryFakes/expoVideo';
import { iosAudioSession } from './libraryFakes/iosAudioSession';
import { fakeAudio } from './libraryFakes/reactNativeAudioApi';
import { describeOnPlatform, fakeAppState } from './platform';

jest.mock('react-native-audio-api', () => jest.requireActual('./libraryFakes/reactNativeAudioApi'));

let microphone: Microphone;
let nowMs: number;
let setAppState: ReturnType<typeof fakeAppState>;
let bufferLengths: number[];
let interruptions: AudioInterruption[];

beforeEach(() => {
  fakeAudio.reset();
  nowMs = 0;
  setAppState = fakeAppState();
  microphone = createMicrophone({ ...createClock(), getMonotonicMs: () => nowMs });
  bufferLengths = [];
  interruptions = [];
  microphone.subscribeToBuffers((samples) => bufferLengths.push(samples.length));
  microphone.subscribeToInterruptions((interruption) => interruptions.push(interruption));
});

afterEach(() => jest.restoreAllMocks());

function collectLoggedErrors() {
  const errors: unknown[] = [];
  jest.spyOn(console, 'error').mockImplementation((_context, error) => errors.push(error));
  return errors;
}

async function restartMicrophone(outputPath: string | null) {
  await microphone.stop();
  await microphone.start(outputPath);
}

test('delivers only whole 100 ms buffers', async () => {
  await microphone.start(null);

  fakeAudio.emitBuffer(new Float32Array(4000));
  await microphone.stop();

  expect(bufferLengths).toEqual([1600, 1600]);
});

test('delivers buffers after a restart', async () => {
  await microphone.start(null);

  await restartMicrophone('pending/a1.m4a');
  fakeAudio.emitBuffer(new Float32Array(1600));

  expect(bufferLengths).toEqual([1600]);
});

test('logs a recorder error after a restart', async () => {
  const errors = collectLoggedErrors();
  await microphone.start(null);

  await restartMicrophone('pending/a1.m4a');
  fakeAudio.recorder?.reportError('Failed to write encoded packets');

  expect(errors).toEqual([new Error('Failed to write encoded packets')]);
});

test('logs the exception of a buffer listener', async () => {
  const errors = collectLoggedErrors();
  microphone.subscribeToBuffers(() => {
    throw new Error('The listener failed');
  });
  await microphone.start(null);

  fakeAudio.emitBuffer(new Float32Array(1600));

  expect(errors).toEqual([new Error('The listener failed')]);
});

test('delivers nothing to a listener that unsubscribed', async () => {
  const buffers: Float32Array[] = [];
  const unsubscribe = microphone.subscribeToBuffers((samples) => buffers.push(samples));
  await microphone.start(null);

  unsubscribe();
  fakeAudio.emitBuffer(new Float32Array(1600));

  expect(buffers).toEqual([]);
});

test.each([
  ['pending/a1.m4a', 'file:///app/Documents/pending/a1.m4a'],
  ['cache/audio/a1.m4a', 'file:///app/Caches/audio/a1.m4a'],
])('writes a 48 kHz file at the input’s level at %s', async (outputPath, uri) => {
  await microphone.start(outputPath);
  await microphone.stop();

  expect(fakeAudio.closedFiles).toMatchObject([{ uri, sampleRateHz: 48_000, gainDb: 0 }]);
});

test('writes no file when restarted without an outputPath', async () => {
  await microphone.start('pending/a1.m4a');

  await restartMicrophone(null);
  await microphone.stop();

  expect(fakeAudio.closedFiles).toHaveLength(1);
});

test('start rejects an outputPath with another extension', async () => {
  await expect(microphone.start('pending/a1.wav')).rejects.toThrow('must end in .m4a, received pending/a1.wav');
});

test('start rejects when the recorder resolves with an error', async () => {
  fakeAudio.startErrorMessage = 'Failed to open audio stream';

  await expect(microphone.start(null)).rejects.toThrow('Failed to open audio stream');
});

test('start succeeds after a failed start', async () => {
  fakeAudio.startErrorMessage = 'Failed to open audio stream';
  await microphone.start(null).catch(() => {});
  fakeAudio.startErrorMessage = null;

  await expect(microphone.start(null)).resolves.toBeUndefined();
});

test('a second start rejects without closing the file', async () => {
  await microphone.start('pending/a1.m4a');

  await expect(microphone.start(null)).rejects.toThrow('already started');
  expect(fakeAudio.closedFiles).toEqual([]);
});

test('a stop that overlaps a slow start turns the microphone off', async () => {
  await Promise.all([microphone.start(null), microphone.stop()]);

  expect(fakeAudio.recorder?.state).toBe('idle');
});

test('stop does nothing when stopped', async () => {
  await expect(microphone.stop()).resolves.toBeUndefined();
});

test("start leaves another app's audio playing", async () => {
  await microphone.start(null);

  expect(fakeAudio.isOtherAudioPlaying).toBe(true);
});

test("a beep without the microphone leaves another app's audio playing", async () => {
  createBeeper().playBeep();
  await flushPromises();

  expect(fakeAudio.isOtherAudioPlaying).toBe(true);
});

describeOnPlatform('ios', () => {
  test('reports a call as inputLost, then ended', async () => {
    await microphone.start(null);

    fakeAudio.beginInterruption('call');
    fakeAudio.endInterruption();

    expect(interruptions).toEqual(['inputLost', 'ended']);
  });

  test('resume continues in the background after an alarm, without cutting it off', async () => {
    await microphone.start(null);
    setAppState('background');
    fakeAudio.beginInterruption('alarm');
    await flushPromises();
    fakeAudio.endInterruption();

    await microphone.resume();
    fakeAudio.emitBuffer(new Float32Array(1600));

    expect([bufferLengths, fakeAudio.wasAlarmCutOff]).toEqual([[1600], false]);
  });

  test('resume rejects during a call', async () => {
    await microphone.start(null);
    fakeAudio.beginInterruption('call');

    await expect(microphone.resume()).rejects.toThrow('still paused');
  });

  test('resume restarts an engine that stopped without an event', async () => {
    await microphone.start(null);
    fakeAudio.stopSilently();
    nowMs += 1000;

    await microphone.resume();
    fakeAudio.emitBuffer(new Float32Array(1600));

    expect(bufferLengths).toEqual([1600]);
  });

  test('releaseSession deactivates the audio session', async () => {
    await microphone.start(null);
    await microphone.stop();

    await microphone.releaseSession();

    expect(fakeAudio.isSessionActive).toBe(false);
  });

  test('a late releaseSession leaves a started microphone running', async () => {
    await Promise.all([microphone.start(null), microphone.releaseSession()]);

    expect(fakeAudio.recorder?.state).toBe('recording');
  });

  test('start waits until the audio category has an input', async () => {
    iosAudioSession.setCategory('playback', []);

    await expect(microphone.start(null)).resolves.toBeUndefined();
  });

  test('a video plays over Bluetooth headphones after the microphone was on', async () => {
    await microphone.start(null);
    await microphone.stop();

    createVideoPlayer('file:///app/Documents/recordings/a1.mp4').play();

    expect(iosAudioSession.canPlayOverBluetooth()).toBe(true);
  });
});

describeOnPlatform('android', () => {
  test('start leaves a ringing alarm alone', async () => {
    fakeAudio.beginInterruption('alarm');

    await microphone.start(null);

    expect([interruptions, fakeAudio.wasAlarmCutOff]).toEqual([[], false]);
  });

  test('start delivers buffers although a route change disconnects its first stream', async () => {
    fakeAudio.isNextStreamDisconnected = true;

    await microphone.start(null);
    fakeAudio.emitBuffer(new Float32Array(1600));

    expect(bufferLengths).toEqual([1600]);
  });

  describe('after a headset is connected', () => {
    beforeEach(async () => {
      await microphone.start(null);
      fakeAudio.connectInputDevice();
      fakeAudio.emitBuffer(new Float32Array(32_000));
      await flushPromises();
      bufferLengths.length = 0;
    });

    test('reports inputChanged once and withholds the wrongly converted buffers', async () => {
      fakeAudio.emitBuffer(new Float32Array(32_000));
      await flushPromises();

      expect([interruptions, bufferLengths]).toEqual([['inputChanged'], []]);
    });

    test('resume reports inputChanged again', async () => {
      await microphone.resume();

      expect(interruptions).toEqual(['inputChanged', 'inputChanged']);
    });

    test('a restart delivers buffers again', async () => {
      await restartMicrophone(null);
      fakeAudio.emitBuffer(new Float32Array(1600));

      expect(bufferLengths).toEqual([1600]);
    });
  });

  test('reports inputChanged when the input device disconnects', async () => {
    collectLoggedErrors();
    await microphone.start(null);

    fakeAudio.disconnectInputDevice();

    expect(interruptions).toEqual(['inputChanged']);
  });

  test('stop closes the file after the input device disconnected', async () => {
    collectLoggedErrors();
    await microphone.start('pending/a1.m4a');
    fakeAudio.disconnectInputDevice();

    await expect(microphone.stop()).rejects.toThrow('not in recording state');
    expect(fakeAudio.closedFiles).toHaveLength(1);
  });
});
