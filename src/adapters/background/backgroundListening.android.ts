import { RecordingNotificationManager } from 'react-native-audio-api';
import type { BackgroundListening } from '../../ports/backgroundListening';

const NOTIFICATIONS_BY_STATUS = {
  listening: { title: 'Listening', contentText: 'Sound Trigger records when it hears a sound.', paused: false },
  measuring: { title: 'Measuring only', contentText: 'There is no room for more recordings.', paused: false },
  interrupted: {
    title: 'Not listening',
    contentText: 'Nothing is being recorded. Open Sound Trigger to see why.',
    paused: false,
  },
  recording: { title: 'Recording', contentText: 'Sound Trigger is recording sound.', paused: false },
  paused: { title: 'Paused', contentText: 'Nothing is recorded until you resume.', paused: true },
};

/** react-native-audio-api runs its foreground service while this notification is shown. */
export function createBackgroundListening(): BackgroundListening {
  return {
    setStatus: (status) =>
      status === 'off'
        ? RecordingNotificationManager.hide()
        : RecordingNotificationManager.show({ ...NOTIFICATIONS_BY_STATUS[status], showStopAction: true }),
    subscribeToActions(listener) {
      const subscriptions = [
        RecordingNotificationManager.addEventListener('recordingNotificationPause', () => listener('pause')),
        RecordingNotificationManager.addEventListener('recordingNotificationResume', () => listener('resume')),
        RecordingNotificationManager.addEventListener('recordingNotificationStop', () => listener('stop')),
      ];
      return () => subscriptions.forEach((subscription) => subscription.remove());
    },
  };
}
