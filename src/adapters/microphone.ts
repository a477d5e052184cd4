import { Mutex } from 'async-mutex';
import { Platform } from 'react-native';
import { AudioManager, AudioRecorder, FileDirectory, FileFormat, FilePreset } from 'react-native-audio-api';
import {
  type AudioInterruption,
  AUDIO_BITS_PER_SEC,
  BUFFER_SAMPLE_COUNT,
  type Microphone,
  SAMPLE_RATE_HZ,
} from '../ports/microphone';
import type { Unsubscribe } from '../ports/observable';
import { activateRecordingSession, deactivateRecordingSession, setPlaybackOptions } from './audioSession';
import type { PhoneClock } from './clock';
import { parseStorePath, splitPath } from './files/paths';
import { logError } from './logError';

const FILE_EXTENSION = '.m4a';
const FILE_SAMPLE_RATE_HZ = 48_000;
/**
 * Android opens most inputs in stereo, which react-native-audio-api would downmix to a file that is 3 dB too loud and
 * clips. A stereo file keeps their level, and lowers a mono input's by 3 dB.
 */
const FILE_CHANNEL_COUNT = Platform.OS === 'android' ? 2 : 1;
const INPUT_DEVICE_POLL_BUFFER_COUNT = 10;
const STALL_TIMEOUT_MS = 1000;

/** react-native-audio-api reports a failure as a result instead of throwing. */
type RecorderResult = { status: 'success' } | { status: 'error'; message: string };

/** From `start` to `stop`. `AudioRecorder.isRecording` cannot replace it: that is also false during an interruption. */
interface RecorderRun {
  hasFile: boolean;
  inputDeviceIds: string;
  hasInputChanged: boolean;
  bufferCount: number;
  lastBufferMs: number;
}

export function createMicrophone(clock: PhoneClock): Microphone {
  let recorder = new AudioRecorder();
  // A call can outlive its caller's timeout. Configuring the recorder during a native start would block the JS thread.
  const mutex = new Mutex();
  const bufferListeners = new Set<(samples: Float32Array) => void>();
  const interruptionListeners = new Set<(interruption: AudioInterruption) => void>();
  let currentRun: RecorderRun | null = null;

  function emitInterruption(interruption: AudioInterruption): void {
    interruptionListeners.forEach((listener) => listener(interruption));
  }

  function reportInputChange(run: RecorderRun): void {
    if (run !== currentRun || run.hasInputChanged) return;
    run.hasInputChanged = true;
    emitInterruption('inputChanged');
  }

  /** react-native-audio-api reopens Android's stream on a new device, with no event, but converts the old format. */
  async function detectInputChange(run: RecorderRun): Promise<void> {
    if ((await readInputDeviceIds()) !== run.inputDeviceIds) reportInputChange(run);
  }

  function handleBuffer(run: RecorderRun, samples: Float32Array): void {
    // A native stop, such as the notification's, flushes a short buffer just before it unregisters this callback.
    if (samples.length !== BUFFER_SAMPLE_COUNT) return;
    run.lastBufferMs = clock.getMonotonicMs();
    if (++run.bufferCount % INPUT_DEVICE_POLL_BUFFER_COUNT === 0) {
      detectInputChange(run).catch((error: unknown) => logError('Listing the input devices failed', error));
    }
    // react-native-audio-api discards the exception of a callback.
    try {
      if (!run.hasInputChanged) bufferListeners.forEach((listener) => listener(samples));
      clock.fireDueTimers();
    } catch (error) {
      logError('Processing an audio buffer failed', error);
    }
  }

  function handleError(run: RecorderRun, message: string): void {
    logError('AudioRecorder failed', new Error(message));
    if (Platform.OS === 'android' && !recorder.isRecording() && !recorder.isPaused()) reportInputChange(run);
  }

  async function startMicrophone(outputPath: string | null): Promise<void> {
    if (currentRun)
      throw new Error(`The microphone is already started, so it cannot start with outputPath ${outputPath}`);
    if (outputPath !== null && !outputPath.endsWith(FILE_EXTENSION)) {
      throw new Error(`outputPath must end in ${FILE_EXTENSION}, received ${outputPath}`);
    }
    await activateRecordingSession();
    try {
      await startRun(outputPath);
    } catch (error) {
      if (Platform.OS === 'ios') throw error;
      // The caller's own retry needs a timer, which Android does not fire in the background without buffers.
      replaceRecorder();
      await startRun(outputPath);
    }
  }

  /** On Android a recorder whose stream failed to start keeps that stream for every later `start`, and its file open. */
  function replaceRecorder(): void {
    recorder.disableFileOutput();
    recorder.clearOnAudioReady();
    recorder = new AudioRecorder();
  }

  async function startRun(outputPath: string | null): Promise<void> {
    const run: RecorderRun = {
      hasFile: outputPath !== null,
      inputDeviceIds: await readInputDeviceIds(),
      hasInputChanged: false,
      bufferCount: 0,
      lastBufferMs: clock.getMonotonicMs(),
    };
    // react-native-audio-api unregisters both callbacks when the recorder stops.
    const options = { sampleRate: SAMPLE_RATE_HZ, bufferLength: BUFFER_SAMPLE_COUNT, channelCount: 1 };
    assertSuccess(recorder.onAudioReady(options, ({ buffer }) => handleBuffer(run, buffer.getChannelData(0))));
    recorder.onError(({ message }) => handleError(run, message));
    assertSuccess(await startRecorder(recorder, outputPath));
    currentRun = run;
  }

  function resumeMicrophone(): void {
    if (!currentRun) return;
    // The caller may have ignored the first event during a pause, and only a restart repairs this run.
    if (currentRun.hasInputChanged) return emitInterruption('inputChanged');
    // An iOS engine that failed to restart after a route change still counts as running, and `resume` would skip it.
    const isStalled = clock.getMonotonicMs() - currentRun.lastBufferMs >= STALL_TIMEOUT_MS;
    if (Platform.OS === 'ios' && isStalled) recorder.pause();
    recorder.resume();
    if (recorder.isPaused()) throw new Error('AudioRecorder is still paused after resume');
  }

  async function stopMicrophone(): Promise<void> {
    if (!currentRun) return;
    const { hasFile } = currentRun;
    currentRun = null;
    // Android has already stopped a recorder after the notification's Stop, or after it lost its input device.
    const result = await recorder.stop();
    if (result.status === 'error' && hasFile) {
      // Closes the file, which a refused `stop` leaves open.
      recorder.disableFileOutput();
      assertSuccess(result);
    }
  }

  async function releaseSession(): Promise<void> {
    // On iOS a deactivation would stop the recorder.
    if (!currentRun) await deactivateRecordingSession();
  }

  setPlaybackOptions();
  // On Android this call would take permanent audio focus, which stops other apps' playback.
  if (Platform.OS === 'ios') {
    AudioManager.observeAudioInterruptions(true);
    AudioManager.addSystemEventListener('interruption', ({ type }) =>
      emitInterruption(type === 'began' ? 'inputLost' : 'ended'),
    );
  }

  return {
    start: (outputPath) => mutex.runExclusive(() => startMicrophone(outputPath)),
    resume: () => mutex.runExclusive(resumeMicrophone),
    stop: () => mutex.runExclusive(stopMicrophone),
    releaseSession: () => mutex.runExclusive(releaseSession),
    subscribeToBuffers: (listener) => addListener(bufferListeners, listener),
    subscribeToInterruptions: (listener) => addListener(interruptionListeners, listener),
  };
}

function startRecorder(recorder: AudioRecorder, outputPath: string | null): Promise<RecorderResult> {
  if (outputPath === null) {
    recorder.disableFileOutput();
    return recorder.start();
  }
  const { root, relativePath } = parseStorePath(outputPath);
  const { directory, name } = splitPath(relativePath);
  assertSuccess(
    recorder.enableFileOutput({
      directory: root === 'cache' ? FileDirectory.Cache : FileDirectory.Document,
      subDirectory: directory,
      format: FileFormat.M4A,
      channelCount: FILE_CHANNEL_COUNT,
      preset: { ...FilePreset.High, sampleRate: FILE_SAMPLE_RATE_HZ, bitRate: AUDIO_BITS_PER_SEC },
    }),
  );
  // The recorder appends the extension.
  return recorder.start({ fileNameOverride: name.slice(0, -FILE_EXTENSION.length) });
}

/** Empty on iOS, where react-native-audio-api follows a change of the input format itself. */
async function readInputDeviceIds(): Promise<string> {
  if (Platform.OS === 'ios') return '';
  const { availableInputs } = await AudioManager.getDevicesInfo();
  return String(availableInputs.map(({ id }) => id).sort());
}

function assertSuccess(result: RecorderResult): void {
  if (result.status === 'error') throw new Error(`AudioRecorder failed: ${result.message}`);
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): Unsubscribe {
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
  };
}
