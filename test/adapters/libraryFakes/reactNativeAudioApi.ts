// Models IOSAudioRecorder.mm, AndroidAudioRecorder.cpp, EventCaller.hpp and AudioContext.cpp of react-native-audio-api 0.13.
import type { AudioRecorderFileOptions, SessionOptions } from 'react-native-audio-api';
import { isIos } from '../platform';
import { iosAudioSession } from './iosAudioSession';
import { CACHE_DIRECTORY_URI, DOCUMENT_DIRECTORY_URI } from './systemDirectories';

export const FileDirectory = { Document: 0, Cache: 1 };
export const FileFormat = { Wav: 0, M4A: 2 };
export const FilePreset = { High: { sampleRate: 48_000, bitRate: 192_000 } };

export interface RecordedFile {
  uri: string;
  channelCount: number;
  buffers: Float32Array[];
}

type BufferCallback = (event: { buffer: { getChannelData: () => Float32Array } }) => void;
type ErrorCallback = (event: { message: string }) => void;
type InterruptionListener = (event: { type: 'began' | 'ended' }) => void;

const SUCCESS = { status: 'success' };

function createInitialState() {
  return {
    recorder: null as AudioRecorder | null,
    contexts: [] as AudioContext[],
    /** A file appears here when it is closed, because an open M4A file is unreadable. */
    closedFiles: [] as RecordedFile[],
    interruptionListeners: [] as InterruptionListener[],
    /** On Android this means that the app holds audio focus. */
    observesInterruptions: false,
    /** Set, but still waiting in the native module's queue. `AudioRecorder.start` does not wait for that queue. */
    queuedSessionOptions: null as SessionOptions | null,
    /** Every `start` resolves with this error. */
    startErrorMessage: null as string | null,
    /** Hook: the recorder has started, so `emitBuffer` reaches it. */
    handleStart: () => {},
    /** Hook: stores the bytes of a closed file. */
    writeFile: (() => {}) as (file: RecordedFile) => void | Promise<void>,
  };
}

export const fakeAudio = {
  ...createInitialState(),
  reset() {
    Object.assign(this, createInitialState());
    iosAudioSession.setCategory('playback', []);
  },
  /** Makes the microphone pick up `samples`. */
  emitBuffer(samples: Float32Array) {
    this.recorder?.receiveSamples(samples);
  },
  /** A call on iOS, or any loss of audio focus on Android. */
  beginInterruption() {
    if (!this.observesInterruptions) return;
    if (isIos && this.recorder?.state === 'recording') this.recorder.state = 'interrupted';
    if (!isIos) this.observesInterruptions = false;
    this.interruptionListeners.forEach((listener) => listener({ type: 'began' }));
  },
  endInterruption() {
    this.observesInterruptions = true;
    this.interruptionListeners.forEach((listener) => listener({ type: 'ended' }));
  },
  /** Android: the input device disconnects and no other opens. The recorder becomes idle with its file open. */
  disconnectInputDevice() {
    if (this.recorder) this.recorder.state = 'idle';
  },
};

export const AudioManager = {
  setAudioSessionOptions(options: SessionOptions) {
    fakeAudio.queuedSessionOptions = options;
  },
  async setAudioSessionActivity() {
    await Promise.resolve();
    const options = fakeAudio.queuedSessionOptions;
    if (options) iosAudioSession.setCategory(options.iosCategory ?? 'playback', options.iosOptions ?? []);
    fakeAudio.queuedSessionOptions = null;
  },
  observeAudioInterruptions(isEnabled: boolean) {
    fakeAudio.observesInterruptions = isEnabled;
  },
  addSystemEventListener(name: string, listener: InterruptionListener) {
    if (name === 'interruption') fakeAudio.interruptionListeners.push(listener);
  },
};

export class AudioRecorder {
  state: 'idle' | 'recording' | 'interrupted' = 'idle';
  private fileOptions: AudioRecorderFileOptions | null = null;
  private openFile: RecordedFile | null = null;
  private callback: BufferCallback | null = null;
  private errorCallback: ErrorCallback | null = null;
  private bufferLength = 0;
  private undeliveredSamples: number[] = [];

  constructor() {
    fakeAudio.recorder = this;
  }

  onError(callback: ErrorCallback) {
    this.errorCallback = callback;
  }

  onAudioReady({ bufferLength }: { bufferLength: number }, callback: BufferCallback) {
    this.bufferLength = bufferLength;
    this.callback = callback;
    return SUCCESS;
  }

  enableFileOutput(options: AudioRecorderFileOptions) {
    if (this.state !== 'idle') return createError('File output cannot be changed while a recording session is active');
    this.fileOptions = options;
    return SUCCESS;
  }

  disableFileOutput() {
    this.fileOptions = null;
    void this.closeFile();
  }

  async start({ fileNameOverride = 'recording_20270108_052100' } = {}) {
    if (this.state !== 'idle') return createError('Recorder is already recording');
    if (fakeAudio.startErrorMessage !== null) return createError(fakeAudio.startErrorMessage);
    if (!hasInput()) return createError('Failed to start audio engine for recording');

    if (this.fileOptions) {
      const { directory, subDirectory = 'AudioAPI', channelCount = 2, format } = this.fileOptions;
      const rootUri = directory === FileDirectory.Document ? DOCUMENT_DIRECTORY_URI : CACHE_DIRECTORY_URI;
      const uri = `${rootUri}/${subDirectory}/${fileNameOverride}.${format === FileFormat.Wav ? 'wav' : 'm4a'}`;
      this.openFile = { uri, channelCount, buffers: [] };
    }
    this.state = 'recording';
    fakeAudio.handleStart();
    return SUCCESS;
  }

  async stop() {
    if (this.state === 'idle') return createError('Recorder is not in recording state.');
    this.state = 'idle';
    // The destructor of the native callback unregisters both handlers, before the event of its last samples arrives.
    this.callback = null;
    this.errorCallback = null;
    this.undeliveredSamples = [];
    await this.closeFile();
    return SUCCESS;
  }

  reportError(message: string) {
    this.errorCallback?.({ message });
  }

  receiveSamples(samples: Float32Array) {
    if (this.state !== 'recording' || !hasInput()) return;
    this.openFile?.buffers.push(samples.slice());
    if (!this.callback) return;
    this.undeliveredSamples = this.undeliveredSamples.concat([...samples]);
    while (this.undeliveredSamples.length >= this.bufferLength) this.deliverBuffer();
  }

  private deliverBuffer() {
    const samples = Float32Array.from(this.undeliveredSamples.splice(0, this.bufferLength));
    try {
      this.callback?.({ buffer: { getChannelData: () => samples } });
    } catch {
      // AudioEventHandlerRegistry.cpp discards a handler's exception.
    }
  }

  private async closeFile() {
    const file = this.openFile;
    if (!file) return;
    this.openFile = null;
    fakeAudio.closedFiles.push(file);
    await fakeAudio.writeFile(file);
  }
}

class OscillatorNode {
  frequency = { value: 440 };
  stopSec = Infinity;

  constructor(private readonly context: AudioContext) {}

  set onEnded(handler: (() => void) | null) {
    if (handler) this.context.endedHandlers.set(this, handler);
    else this.context.endedHandlers.delete(this);
  }

  connect() {}

  start() {
    this.context.playingOscillators.add(this);
  }

  stop(whenSec: number) {
    if (!this.context.playingOscillators.has(this)) throw new Error('Cannot call stop without calling start first');
    this.stopSec = whenSec;
  }
}

export class AudioContext {
  state: 'suspended' | 'running' = 'suspended';
  currentTime = 0;
  /** On iOS each start restarts the engine that the recorder uses too. */
  engineStartCount = 0;
  playingOscillators = new Set<OscillatorNode>();
  /** AudioEventHandlerRegistry.cpp keeps a handler after its event. */
  endedHandlers = new Map<OscillatorNode, () => void>();
  gainChanges: { value: number; timeSec: number }[] = [];

  constructor() {
    fakeAudio.contexts.push(this);
  }

  async resume() {
    if (this.state === 'suspended') this.engineStartCount++;
    this.state = 'running';
  }

  async suspend() {
    this.state = 'suspended';
  }

  createOscillator() {
    return new OscillatorNode(this);
  }

  createGain() {
    const scheduleChange = (value: number, timeSec: number) => this.gainChanges.push({ value, timeSec });
    return { gain: { setValueAtTime: scheduleChange, linearRampToValueAtTime: scheduleChange }, connect() {} };
  }

  advanceTime(durationSec: number) {
    if (this.state === 'running') this.currentTime += durationSec;
    for (const oscillator of this.playingOscillators) {
      if (oscillator.stopSec > this.currentTime) continue;
      this.playingOscillators.delete(oscillator);
      this.endedHandlers.get(oscillator)?.();
    }
  }
}

function hasInput() {
  return !isIos || iosAudioSession.category === 'playAndRecord';
}

function createError(message: string) {
  return { status: 'error', message };
}
