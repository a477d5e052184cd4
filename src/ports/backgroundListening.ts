import type { Unsubscribe } from './observable';

/**
 * `listening` is a session, `measuring` one that cannot record, and `recording` a manual recording. `paused` follows only
 * a `pause` action, and `interrupted` is any other gap in the input.
 */
export type BackgroundStatus = 'off' | 'listening' | 'measuring' | 'recording' | 'paused' | 'interrupted';

/**
 * A button of Android's notification. The system has already paused, resumed or stopped the microphone. After `pause`,
 * leave the microphone started: on a stopped one, Resume removes the notification and reports nothing.
 */
export type NotificationAction = 'pause' | 'resume' | 'stop';

/**
 * Lets a started `Microphone` run in the background while the status is not `off`. Android runs a foreground service
 * with a notification; without it the input there is zeros. iOS posts a notification within 5 minutes of the last
 * buffer. A refused `notifications` permission only hides these notifications.
 */
export interface BackgroundListening {
  /** Leave `off` only in the foreground, with the microphone permission. Calls take effect in call order. */
  setStatus(status: BackgroundStatus): Promise<void>;
  subscribeToActions(listener: (action: NotificationAction) => void): Unsubscribe;
}
