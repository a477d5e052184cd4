// Replaces react-native-audio-api 0.13. The managers model AudioAPIModule.mm, AudioAPIModule.kt and NotificationRegistry.kt.
import type { RecordingNotificationInfo, SessionOptions } from 'react-native-audio-api';
import { isInBackground, isIos } from '../platform';
import { activateIosSession, addEventListener, fakeAudio, hideNotification } from './audioApiState';

export { AudioContext } from './audioApiContext';
export { AudioRecorder, FileDirectory, FileFormat, FilePreset } from './audioApiRecorder';
export { fakeAudio };

export const AudioManager = {
  /** The options wait in the native module's queue, which `AudioRecorder.start` bypasses. */
  setAudioSessionOptions(options: SessionOptions) {
    void Promise.resolve().then(() => (fakeAudio.sessionOptions = options));
  },
  async setAudioSessionActivity(isActive: boolean) {
    await Promise.resolve();
    if (!isIos) return;
    if (!isActive) {
      await fakeAudio.recorder?.stop();
      fakeAudio.isSessionActive = false;
    } else if (!activateIosSession()) {
      throw new Error('Failed to set audio session active state');
    }
  },
  /** On Android it requests permanent audio focus. */
  observeAudioInterruptions(isEnabled: boolean) {
    fakeAudio.observesInterruptions = isEnabled;
    if (isIos || !isEnabled) return;
    fakeAudio.isOtherAudioPlaying = false;
    if (fakeAudio.interruption === 'alarm') fakeAudio.wasAlarmCutOff = true;
  },
  getDevicesInfo: async () => ({ availableInputs: fakeAudio.inputDeviceIds.map((id) => ({ id })) }),
  addSystemEventListener: addEventListener,
};

export const RecordingNotificationManager = {
  async show(options: RecordingNotificationInfo) {
    if (isIos) throw new Error('Failed to show notification');
    // Android refuses to start the service from the background, which the library only logs.
    if (!fakeAudio.notification) fakeAudio.isServiceRunning = !isInBackground();
    fakeAudio.notification = { ...fakeAudio.notification, ...options };
  },
  hide: async () => hideNotification(),
  addEventListener,
};
