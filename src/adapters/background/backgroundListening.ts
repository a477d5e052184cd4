import { Mutex } from 'async-mutex';
import * as Notifications from 'expo-notifications';
import type { BackgroundListening } from '../../ports/backgroundListening';
import type { Clock } from '../../ports/clock';
import type { Microphone } from '../../ports/microphone';
import { logError } from '../logError';

/** Scheduling a notification replaces the pending one with the same identifier. */
const NOTIFICATION_ID = 'listening-stopped';
const NOTIFICATION_CONTENT = {
  title: 'Sound Trigger isn’t listening',
  body: 'The microphone has been off for a few minutes. Open Sound Trigger to carry on.',
  sound: true,
};
const NOTIFICATION_DELAY_SEC = 240;
const RESCHEDULE_INTERVAL_MS = 60_000;

/**
 * iOS runs the app in the background only while its microphone runs, and can stop that without an event. So buffers
 * keep postponing one scheduled notification, which the system posts once they cease, also after a process kill.
 */
export function createBackgroundListening(microphone: Microphone, clock: Clock): BackgroundListening {
  const mutex = new Mutex();
  let isEnabled = false;
  // Epoch time, because the monotonic clock stops while the phone sleeps.
  let scheduledAtMs = 0;

  function updateNotification(): Promise<void> {
    scheduledAtMs = clock.getEpochMs();
    return mutex.runExclusive(async () => {
      await (isEnabled ? scheduleNotification() : Notifications.cancelScheduledNotificationAsync(NOTIFICATION_ID));
      await Notifications.dismissNotificationAsync(NOTIFICATION_ID);
    });
  }

  function logUpdateError(error: unknown): void {
    logError(`Updating the notification ${NOTIFICATION_ID} failed`, error);
  }

  // Removes the notification of a process that was killed.
  updateNotification().catch(logUpdateError);
  microphone.subscribeToBuffers(() => {
    const isUpdateDue = Math.abs(clock.getEpochMs() - scheduledAtMs) >= RESCHEDULE_INTERVAL_MS;
    if (isEnabled && isUpdateDue) updateNotification().catch(logUpdateError);
  });

  return {
    setStatus(status) {
      isEnabled = status !== 'off' && status !== 'paused';
      return updateNotification();
    },
    subscribeToActions: () => () => {},
  };
}

function scheduleNotification(): Promise<string> {
  return Notifications.scheduleNotificationAsync({
    identifier: NOTIFICATION_ID,
    content: NOTIFICATION_CONTENT,
    trigger: { type: Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL, seconds: NOTIFICATION_DELAY_SEC },
  });
}
