// The system around react-native-audio-api 0.13, as a test drives and observes it.
import type { RecordingNotificationInfo, SessionOptions } from 'react-native-audio-api';
import { isIos } from '../platform';
import type { AudioContext } from './audioApiContext';
import type { AudioRecorder } from './audioApiRecorder';
import { iosAudioSession } from './iosAudioSession';

export interface RecordedFile {
  uri: string;
  sampleRateHz: number;
  /** Of the file, relative to the input. */
  gainDb: number;
  buffers: Float32Array[];
}

function createInitialState() {
  return {
    recorder: null as AudioRecorder | null,
    contexts: [] as AudioContext[],
    /** A file appears here when it is closed, because an open M4A file is unreadable. */
    closedFiles: [] as RecordedFile[],
    eventListeners: new Set<{ name: string; listener: (event: object) => void }>(),
    observesInterruptions: false,
    /** Those that the next activation of the iOS session applies. */
    sessionOptions: {} as SessionOptions,
    isSessionActive: false,
    /** Another app's white noise or podcast. */
    isOtherAudioPlaying: true,
    interruption: null as 'alarm' | 'call' | null,
    wasAlarmCutOff: false,
    inputDeviceIds: ['1'],
    /** Android's recording notification. */
    notification: null as RecordingNotificationInfo | null,
    isServiceRunning: false,
    /** Every `start` resolves with this error. */
    startErrorMessage: null as string | null,
    /** Android: the route changes between the opening of the next stream and its start. */
    isNextStreamDisconnected: false,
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
  /** Makes the microphone pick up `samples`, at the callback's sample rate. They are delivered unchanged, at once. */
  emitBuffer(samples: Float32Array) {
    this.recorder?.receiveSamples(samples);
  },
  /** iOS suspends the engine for both kinds. Android records an alarm, and delivers zeros during a call. */
  beginInterruption(kind: 'alarm' | 'call') {
    this.interruption = kind;
    if (!isIos || !this.isSessionActive) return;
    this.isSessionActive = false;
    if (this.recorder) this.recorder.engineState = 'suspended';
    if (this.observesInterruptions) emitEvent('interruption', { type: 'began' });
  },
  endInterruption({ isReported = true } = {}) {
    this.interruption = null;
    if (isIos && isReported && this.observesInterruptions) emitEvent('interruption', { type: 'ended' });
  },
  /** iOS: the engine fails to restart after a route change, with no event. */
  stopSilently() {
    if (this.recorder?.engineState === 'running') this.recorder.engineState = 'failed';
  },
  /** Android: the stream reopens on a headset, with no event, and is converted wrongly until the next start. */
  connectInputDevice() {
    this.inputDeviceIds = [...this.inputDeviceIds, String(this.inputDeviceIds.length + 1)];
    if (this.recorder) this.recorder.hasStaleConverter = true;
  },
  /** Android: the input device disconnects and no other opens. The recorder becomes idle with its file open. */
  disconnectInputDevice() {
    if (!this.recorder) return;
    this.recorder.state = 'idle';
    this.recorder.reportError('Android recorder error: Failed to open audio stream');
  },
  /** Models RecordingNotificationReceiver.kt, which emits an event only if the recorder reached the intended state. */
  pressNotificationButton(label: 'Pause' | 'Resume' | 'Stop') {
    const { recorder, notification } = this;
    const shownLabels = [notification?.paused ? 'Resume' : 'Pause', notification?.showStopAction && 'Stop'];
    if (!recorder || !notification || !shownLabels.includes(label)) throw new Error(`No notification shows ${label}`);

    const { applyAction, intendedState } = {
      Pause: { applyAction: () => recorder.pause(), intendedState: 'paused' },
      Resume: { applyAction: () => recorder.resume(), intendedState: 'recording' },
      Stop: { applyAction: () => void recorder.stop(), intendedState: 'idle' },
    }[label];
    applyAction();
    notification.paused = recorder.state === 'paused';
    if (recorder.state === 'idle') hideNotification();
    if (recorder.state === intendedState) emitEvent(`recordingNotification${label}`, {});
  },
};

/** Models `ensureActive` of AudioSessionManager.mm. Returns false while a call holds the session. */
export function activateIosSession() {
  if (fakeAudio.interruption === 'call') return false;
  const { iosCategory = 'playback', iosOptions = [] } = fakeAudio.sessionOptions;
  iosAudioSession.setCategory(iosCategory, iosOptions);
  fakeAudio.isSessionActive = true;
  if (!iosOptions.includes('mixWithOthers')) fakeAudio.isOtherAudioPlaying = false;
  if (fakeAudio.interruption === 'alarm') fakeAudio.wasAlarmCutOff = true;
  return true;
}

export function hideNotification() {
  fakeAudio.notification = null;
  fakeAudio.isServiceRunning = false;
}

export function addEventListener(name: string, listener: (event: object) => void) {
  const entry = { name, listener };
  fakeAudio.eventListeners.add(entry);
  return { remove: () => fakeAudio.eventListeners.delete(entry) };
}

function emitEvent(eventName: string, event: object) {
  for (const { name, listener } of [...fakeAudio.eventListeners]) if (name === eventName) listener(event);
}
