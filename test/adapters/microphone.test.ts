import { createClock } from '../../src/adapters/clock';
import { createMicrophone } from '../../src/adapters/microphone';
import type { AudioInterruption, Microphone } from '../../src/ports/microphone';
import { createVideoPlayer } from './libraryFakes/expoVideo';
import { iosAudioSession } from './libraryFakes/iosAudioSession';
import { fakeAudio } from './libraryFakes/reactNativeAudioApi';
import { describeOn } from './platform';

jest.mock('react-native-audio-api', () => jest.requireActual('./libraryFakes/reactNativeAudioApi'));

let microphone: Microphone;
let bufferLengths: number[];
let interruptions: AudioInterruption[];

beforeEach(() => {
  fakeAudio.reset();
  microphone = createMicrophone(createClock());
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

  fakeAudio.emitBuffer(new Float32Array(10_000));
  await microphone.stop();

  expect(bufferLengths).toEqual([4800, 4800]);
});

test('delivers buffers after a restart', async () => {
  await microphone.start(null);

  await restartMicrophone('pending/a1.m4a');
  fakeAudio.emitBuffer(new Float32Array(4800));

  expect(bufferLengths).toEqual([4800]);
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

  fakeAudio.emitBuffer(new Float32Array(4800));

  expect(errors).toEqual([new Error('The listener failed')]);
});

test('delivers nothing to a listener that unsubscribed', async () => {
  const buffers: Float32Array[] = [];
  const unsubscribe = microphone.subscribeToBuffers((samples) => buffers.push(samples));
  await microphone.start(null);

  unsubscribe();
  fakeAudio.emitBuffer(new Float32Array(4800));

  expect(buffers).toEqual([]);
});

test.each([
  ['pending/a1.m4a', 'file:///app/Documents/pending/a1.m4a'],
  ['cache/audio/a1.m4a', 'file:///app/Caches/audio/a1.m4a'],
])('writes a mono file at %s', async (outputPath, uri) => {
  await microphone.start(outputPath);
  await microphone.stop();

  expect(fakeAudio.closedFiles).toMatchObject([{ uri, channelCount: 1 }]);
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

describeOn('ios', () => {
  test('reports a call as inputLost, then ended', async () => {
    await microphone.start(null);

    fakeAudio.beginInterruption();
    fakeAudio.endInterruption();

    expect(interruptions).toEqual(['inputLost', 'ended']);
  });

  test('delivers buffers again when restarted after a call', async () => {
    await microphone.start('pending/a1.m4a');
    fakeAudio.beginInterruption();

    await restartMicrophone('pending/a2.m4a');
    fakeAudio.emitBuffer(new Float32Array(4800));

    expect(bufferLengths).toEqual([4800]);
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

describeOn('android', () => {
  test('reports an alarm as focusLost, then ended', async () => {
    await microphone.start(null);

    fakeAudio.beginInterruption();
    fakeAudio.endInterruption();

    expect(interruptions).toEqual(['focusLost', 'ended']);
  });

  test('takes audio focus back from the video player', async () => {
    await microphone.start(null);
    await microphone.stop();
    fakeAudio.beginInterruption();

    await microphone.start('pending/a1.m4a');

    expect(fakeAudio.observesInterruptions).toBe(true);
  });

  test('leaves audio focus with an alarm when it restarts after a clip', async () => {
    await microphone.start('pending/a1.m4a');
    fakeAudio.beginInterruption();

    await restartMicrophone('pending/a2.m4a');

    expect(fakeAudio.observesInterruptions).toBe(false);
  });

  test('stop closes the file after the input device disconnected', async () => {
    await microphone.start('pending/a1.m4a');
    fakeAudio.disconnectInputDevice();

    await expect(microphone.stop()).rejects.toThrow('not in recording state');
    expect(fakeAudio.closedFiles).toHaveLength(1);
  });
});
