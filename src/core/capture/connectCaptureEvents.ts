import type { Adapters } from '../../ports/adapters';
import type { Notices } from '../notices';
import type { PermissionService } from '../permissionService';
import type { StopReason } from '../sessions/session';
import type { CameraController } from './camera/cameraController';
import type { CaptureActor } from './captureActor';
import type { AudioInput } from './microphone/audioInput';

export type EventDependencies = Pick<Adapters, 'microphone' | 'appVisibility'> & {
  audioInput: AudioInput;
  cameraController: CameraController;
  permissionService: PermissionService;
  notices: Notices;
};

/** Turns sounds, interruptions and device failures into events of the capture machine. */
export function connectCaptureEvents(dependencies: EventDependencies, actor: CaptureActor): void {
  const { microphone, appVisibility, audioInput, cameraController, permissionService, notices } = dependencies;

  function isArmed(): boolean {
    return actor.store.getState().sessionId !== null;
  }

  function isRecording(): boolean {
    return actor.store.getState().phase === 'recording';
  }

  function endCapture(reason: StopReason): void {
    actor.sendEvent({ type: 'end', reason });
  }

  audioInput.subscribeToReadings(({ isTriggered }) => {
    if (isTriggered) actor.sendEvent({ type: 'sound' });
  });

  audioInput.store.subscribe(({ hasFailed, stallCount }, previous) => {
    const hasStopped = stallCount > previous.stallCount || (hasFailed && !previous.hasFailed);
    if (!hasStopped) return;
    if (isRecording()) notices.addNotice('soundLost');
    // A manual recording continues without sound. A session saves its clip, so that the next one has sound again.
    if (!isArmed()) return;
    if (hasFailed) endCapture('microphoneFailed');
    else if (isRecording()) actor.sendEvent({ type: 'stopClip', kind: 'normal' });
  });

  microphone.subscribeToInterruptions((interruption) => {
    if (interruption === 'ended') audioInput.retryMicrophone();
    else if (interruption === 'inputLost') endCapture('call');
    // Android reports a call and an alarm alike, so a session only saves its clip and listens on.
    else if (isRecording() && isArmed()) actor.sendEvent({ type: 'stopClip', kind: 'normal' });
    else if (isRecording()) endCapture('call');
  });

  appVisibility.subscribe((visibility) => {
    if (visibility === 'background') endCapture('background');
  });

  cameraController.store.subscribe((status) => {
    if (status === 'failed') endCapture('cameraFailed');
  });

  permissionService.store.subscribe((statuses) => {
    if (statuses.camera !== 'granted') endCapture('cameraFailed');
    else if (statuses.microphone !== 'granted' && isArmed()) endCapture('microphoneFailed');
  });
}
