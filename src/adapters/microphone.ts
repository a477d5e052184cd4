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
import { parseStorePath, splitPath } from './files/paths';
import { logError } from './logError';

const FILE_EXTENSION = '.m4a';

/** react-native-audio-api reports a failure as a result instead of throwing. */
type RecorderResult = { status: 'success' } | { status: 'error'; message: string };

export function createMicrophone(): Microphone {
  const recorder = new AudioRecorder();
  // A call can outlive its caller's timeout. Configuring the recorder during a native start would block the JS thread.
  const mutex = new Mutex();
  const bufferListeners = new Set<(samples: Float32Array) => void>();
  const interruptionListeners = new Set<(interruption: AudioInterruption) => void>();
  // `recorder.isRecording()` cannot replace this: it is false for an interrupted recorder that still needs `stop`.
  let status: 'stopped' | 'metering' | 'writing' = 'stopped';
  let wasInterruptedWhileWriting = false;

  AudioManager.addSystemEventListener('interruption', ({ type }) => {
    wasInterruptedWhileWriting = type === 'began' && status === 'writing';
    const loss = Platform.OS === 'ios' ? 'inputLost' : 'focusLost';
    interruptionListeners.forEach((listener) => listener(type === 'began' ? loss : 'ended'));
  });

  /** react-native-audio-api discards the exception of a callback, so this logs it. */
  function deliverBuffer(samples: Float32Array): void {
    try {
      bufferListeners.forEach((listener) => listener(samples));
    } catch (error) {
      logError('Processing an audio buffer failed', error);
    }
  }

  /** Needed before every start: react-native-audio-api unregisters both callbacks when the recorder stops. */
  function registerRecorderCallbacks(): void {
    const options = { sampleRate: SAMPLE_RATE_HZ, bufferLength: BUFFER_SAMPLE_COUNT, channelCount: 1 };
    assertSuccess(recorder.onAudioReady(options, ({ buffer }) => deliverBuffer(buffer.getChannelData(0))));
    recorder.onError(({ message }) => logError('AudioRecorder failed', new Error(message)));
  }

  async function prepareAudioSession(outputPath: string | null): Promise<void> {
    // The default iOS category has no input.
    AudioManager.setAudioSessionOptions({
      iosCategory: 'playAndRecord',
      iosMode: 'videoRecording',
      // These options also route playback: expo-video keeps them, so iOS rejects its change to the playback category.
      iosOptions: ['defaultToSpeaker', 'allowBluetoothA2DP'],
    });
    // The options wait in the native module's queue, which `recorder.start` bypasses. This call resolves after them.
    await AudioManager.setAudioSessionActivity(true);
    // On Android this call requests audio focus. It must be repeated because the video player takes the focus, but the
    // restart after a clip must not take it back from the alarm or call that ended that clip.
    if (outputPath === null) wasInterruptedWhileWriting = false;
    if (!wasInterruptedWhileWriting) AudioManager.observeAudioInterruptions(true);
  }

  function startRecorder(outputPath: string | null): Promise<RecorderResult> {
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
        channelCount: 1,
        preset: { ...FilePreset.High, sampleRate: SAMPLE_RATE_HZ, bitRate: AUDIO_BITS_PER_SEC },
      }),
    );
    // The recorder appends the extension.
    return recorder.start({ fileNameOverride: name.slice(0, -FILE_EXTENSION.length) });
  }

  async function startMicrophone(outputPath: string | null): Promise<void> {
    if (status !== 'stopped') throw new Error('The microphone is already started');
    if (outputPath !== null && !outputPath.endsWith(FILE_EXTENSION)) {
      throw new Error(`outputPath must end in ${FILE_EXTENSION}, received ${outputPath}`);
    }
    await prepareAudioSession(outputPath);
    registerRecorderCallbacks();
    assertSuccess(await startRecorder(outputPath));
    status = outputPath === null ? 'metering' : 'writing';
  }

  async function stopMicrophone(): Promise<void> {
    if (status === 'stopped') return;
    status = 'stopped';
    const result = await recorder.stop();
    // A recorder that lost its input device on Android refuses `stop` and leaves its file open. This closes the file.
    if (result.status === 'error') recorder.disableFileOutput();
    assertSuccess(result);
  }

  return {
    start: (outputPath) => mutex.runExclusive(() => startMicrophone(outputPath)),
    stop: () => mutex.runExclusive(stopMicrophone),
    subscribeToBuffers: (listener) => addListener(bufferListeners, listener),
    subscribeToInterruptions: (listener) => addListener(interruptionListeners, listener),
  };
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
