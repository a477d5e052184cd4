// Models IOSAudioRecorder.mm, AudioEngine.mm, AndroidAudioRecorder.cpp and EventCaller.hpp of react-native-audio-api 0.13.
import type { AudioRecorderFileOptions } from 'react-native-audio-api';
import { isInBackground, isIos } from '../platform';
import { activateIosSession, fakeAudio, type RecordedFile } from './audioApiState';
import { iosAudioSession } from './iosAudioSession';
import { CACHE_DIRECTORY_URI, DOCUMENT_DIRECTORY_URI } from './systemDirectories';

export const FileDirectory = { Document: 0, Cache: 1 };
export const FileFormat = { Wav: 0, M4A: 2 };
export const FilePreset = { High: { sampleRate: 48_000, bitRate: 192_000 } };

type BufferCallback = (event: { buffer: { getChannelData: () => Float32Array } }) => void;
type ErrorCallback = (event: { message: string }) => void;

const SUCCESS = { status: 'success' };
/** FFmpegFileWriter.cpp, from Android's stereo input to a mono file. */
const ANDROID_DOWNMIX_GAIN_DB = 3;

export class AudioRecorder {
  state: 'idle' | 'recording' | 'paused' = 'idle';
  /** Changes only on iOS. A `failed` engine has stopped, but the library still counts it as running. */
  engineState: 'running' | 'suspended' | 'failed' = 'running';
  hasStaleConverter = false;
  /** Android: only a successful `stop` closes the stream, so this never resets. */
  private hasDisconnectedStream = false;
  private fileOptions: AudioRecorderFileOptions | null = null;
  private openFile: RecordedFile | null = null;
  private callback: BufferCallback | null = null;
  private errorCallback: ErrorCallback | null = null;
  /** Reused for every event, because a listener may not keep it. */
  private callbackBuffer = new Float32Array();
  private bufferedSampleCount = 0;

  constructor() {
    fakeAudio.recorder = this;
  }

  onError(callback: ErrorCallback) {
    this.errorCallback = callback;
  }

  onAudioReady({ bufferLength }: { bufferLength: number }, callback: BufferCallback) {
    this.callbackBuffer = new Float32Array(bufferLength);
    this.bufferedSampleCount = 0;
    this.callback = callback;
    return SUCCESS;
  }

  clearOnAudioReady() {
    this.callback = null;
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
    if ((isIos && isInBackground()) || !this.startEngine()) {
      return createError('Failed to start audio engine for recording');
    }

    if (this.fileOptions) this.openFile = createFile(this.fileOptions, fileNameOverride);
    this.hasDisconnectedStream ||= fakeAudio.isNextStreamDisconnected;
    fakeAudio.isNextStreamDisconnected = false;
    if (this.hasDisconnectedStream) return createError('Failed to start stream: ErrorDisconnected');
    this.state = 'recording';
    this.hasStaleConverter = false;
    fakeAudio.handleStart();
    return SUCCESS;
  }

  async stop() {
    if (this.state === 'idle') return createError('Recorder is not in recording state.');
    this.state = 'idle';
    // The event of the last samples races the destructor of the native callback, which unregisters both handlers.
    if (this.bufferedSampleCount > 0) this.deliverBuffer();
    this.callback = null;
    this.errorCallback = null;
    await this.closeFile();
    return SUCCESS;
  }

  pause() {
    if (this.isRecording()) this.state = 'paused';
  }

  resume() {
    if (this.isPaused()) this.state = this.startEngine() ? 'recording' : 'paused';
  }

  isRecording() {
    return this.state === 'recording' && this.engineState !== 'suspended';
  }

  isPaused() {
    return this.state !== 'idle' && !this.isRecording();
  }

  reportError(message: string) {
    this.errorCallback?.({ message });
  }

  receiveSamples(inputSamples: Float32Array) {
    if (this.state !== 'recording' || this.engineState !== 'running' || !hasInput()) return;
    let samples = isInputMuted() ? new Float32Array(inputSamples.length) : inputSamples;
    if (this.hasStaleConverter) samples = samples.filter((_sample, index) => index % 2 === 0);
    this.openFile?.buffers.push(samples.slice());

    while (this.callback && samples.length > 0) {
      const chunk = samples.subarray(0, this.callbackBuffer.length - this.bufferedSampleCount);
      this.callbackBuffer.set(chunk, this.bufferedSampleCount);
      this.bufferedSampleCount += chunk.length;
      samples = samples.subarray(chunk.length);
      if (this.bufferedSampleCount === this.callbackBuffer.length) this.deliverBuffer();
    }
  }

  private startEngine() {
    if (isIos && !(activateIosSession() && hasInput())) return false;
    this.engineState = 'running';
    return true;
  }

  private deliverBuffer() {
    const samples = this.callbackBuffer.subarray(0, this.bufferedSampleCount);
    this.bufferedSampleCount = 0;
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

function createFile(options: AudioRecorderFileOptions, baseName: string): RecordedFile {
  const { directory, subDirectory = 'AudioAPI', channelCount = 2, format, preset = FilePreset.High } = options;
  const rootUri = directory === FileDirectory.Document ? DOCUMENT_DIRECTORY_URI : CACHE_DIRECTORY_URI;
  return {
    uri: `${rootUri}/${subDirectory}/${baseName}.${format === FileFormat.Wav ? 'wav' : 'm4a'}`,
    sampleRateHz: preset.sampleRate,
    gainDb: !isIos && channelCount === 1 ? ANDROID_DOWNMIX_GAIN_DB : 0,
    buffers: [],
  };
}

function hasInput() {
  return !isIos || iosAudioSession.category === 'playAndRecord';
}

function isInputMuted() {
  return !isIos && (fakeAudio.interruption === 'call' || (!fakeAudio.isServiceRunning && isInBackground()));
}

function createError(message: string) {
  return { status: 'error', message };
}
