import { AudioManager, type SessionOptions } from 'react-native-audio-api';

// The iOS audio session. On Android these calls do nothing. Without `mixWithOthers`, activation stops other apps' audio.

const RECORDING_OPTIONS: SessionOptions = {
  iosCategory: 'playAndRecord',
  iosMode: 'videoRecording',
  // These options also route playback: expo-video keeps them, so iOS rejects its change to the playback category.
  iosOptions: ['mixWithOthers', 'defaultToSpeaker', 'allowBluetoothA2DP'],
};
const PLAYBACK_OPTIONS: SessionOptions = { iosCategory: 'playback', iosMode: 'default', iosOptions: ['mixWithOthers'] };

/** Sets the options with which an `AudioContext` activates the session while the microphone is off. */
export function setPlaybackOptions(): void {
  AudioManager.setAudioSessionOptions(PLAYBACK_OPTIONS);
}

export async function activateRecordingSession(): Promise<void> {
  AudioManager.setAudioSessionOptions(RECORDING_OPTIONS);
  // The options wait in the native module's queue, which `AudioRecorder.start` bypasses. This call resolves after them.
  await AudioManager.setAudioSessionActivity(true);
}

export async function deactivateRecordingSession(): Promise<void> {
  setPlaybackOptions();
  await AudioManager.setAudioSessionActivity(false);
}
