import type { Clock } from '../../../ports/clock';
import type { AppVisibility } from '../../../ports/device';
import type { Observable } from '../../../ports/observable';
import type { Notices } from '../../notices';
import type { PermissionStatuses } from '../../permissionService';
import { isInputPaused, type AudioGap } from '../audioStream/audioStream';
import type { UnsavedCapture } from '../saving/saveQueue';
import type { TriggerStream } from '../triggerStream';
import type { Conditions } from './conditions';
import type { SessionActor } from './sessionActor';
import { isSessionReading } from './sessionContext';

interface AudioSources {
  clock: Clock;
  triggerStream: TriggerStream;
  conditions: Conditions;
}

/** Passes each reading and gap to the session log, and then to the machine. */
export function connectAudio(actor: SessionActor, { clock, triggerStream, conditions }: AudioSources): void {
  const { gap } = conditions;

  triggerStream.subscribeToReadings((reading) => {
    const { context, value } = actor.getSnapshot();
    if (value === 'idle') return;
    // The first reading after a sleep can precede the next poll of the stop time.
    if (clock.getEpochMs() >= context.limits.stopEpochMs) return actor.send({ type: 'end', reason: 'stopTime' });
    if (isSessionReading(context, reading)) {
      context.sessionLog?.addReading(reading, gap.getState(), conditions.findRestriction(context));
    }
    actor.send({ type: 'reading', reading });
  });

  gap.subscribe((currentGap) => {
    const { sessionLog, listeningStartMs } = actor.getSnapshot().context;
    if (currentGap !== null && listeningStartMs !== null) sessionLog?.startGap(currentGap);
    if (isInputPaused(currentGap)) actor.send({ type: 'inputPaused' });
  });
}

interface SystemSources {
  appVisibility: Observable<AppVisibility>;
  gap: Observable<AudioGap | null>;
  permissions: Observable<PermissionStatuses>;
}

/** Ends listening when a permission is revoked, and in Video or Photo mode when the app enters the background. */
export function connectSystem(actor: SessionActor, { appVisibility, gap, permissions }: SystemSources): void {
  function usesCamera(): boolean {
    return actor.getSnapshot().context.settings.mode !== 'audio';
  }

  appVisibility.subscribe((visibility) => {
    const reason = gap.getState()?.reason === 'interruption' ? 'call' : 'background';
    if (visibility === 'background' && usesCamera()) actor.send({ type: 'end', reason });
  });

  permissions.subscribe(({ camera, microphone }) => {
    const needsMicrophone = actor.getSnapshot().context.sessionLog !== null || !usesCamera();
    if (camera !== 'granted' && usesCamera()) actor.send({ type: 'end', reason: 'cameraFailed' });
    else if (microphone !== 'granted' && needsMicrophone) actor.send({ type: 'end', reason: 'microphoneFailed' });
  });
}

/** Excludes recovered captures, whose failures `CaptureRecovery` reports. */
function countFailedSaves(captures: readonly UnsavedCapture[]): number {
  return captures.filter(({ status, isRecovered }) => status === 'failed' && !isRecovered).length;
}

/** Ends listening after a save with the status `failed`, and after the save of Lite's last video. */
export function connectSaveQueue(
  actor: SessionActor,
  unsavedCaptures: Observable<readonly UnsavedCapture[]>,
  notices: Notices,
): void {
  function handleFailure(): void {
    const { context, value } = actor.getSnapshot();
    context.sessionLog?.countFailedCapture();
    if (value === 'idle') notices.addNotice('saveFailed');
    else actor.send({ type: 'end', reason: 'saveFailed' });
  }

  unsavedCaptures.subscribe((captures, previousCaptures) => {
    const isDrained = !captures.some(({ status }) => status === 'capturing' || status === 'saving');
    if (countFailedSaves(captures) > countFailedSaves(previousCaptures)) handleFailure();
    else if (isDrained) actor.send({ type: 'saveQueueDrained' });
  });
}
