import type { Adapters } from '../../ports/adapters';
import type { PermissionService } from '../permissionService';
import type { StopReason } from '../sessions/session';
import type { CameraController } from './camera/cameraController';
import type { CaptureActor } from './captureActor';
import { TRIGGER_SPAN_MS, type AudioInput } from './microphone/audioInput';

export type EventDependencies = Pick<Adapters, 'microphone' | 'appVisibility'> & {
  audioInput: AudioInput;
  cameraController: CameraController;
  permissionService: PermissionService;
};

/** Turns sounds, interruptions and device failures into events of the capture machine. */
export function connectCaptureEvents(dependencies: EventDependencies, actor: CaptureActor): void {
  const { microphone, appVisibility, audioInput, cameraController, permissionService } = dependencies;

  function isArmed(): boolean {
    return actor.store.getState().sessionId !== null;
  }

  function isRecording(): boolean {
    return actor.store.getState().phase === 'recording';
  }

  function endCapture(reason: StopReason): void {
    actor.sendEvent({ type: 'end', reason });
  }

  audioInput.subscribeToReadings(({ isTriggered, capturedMs }) => {
    if (isTriggered) actor.sendEvent({ type: 'sound', startMs: capturedMs - TRIGGER_SPAN_MS });
  });

  audioInput.store.subscribe(({ hasFailed, stallCount }, previous) => {
    // A manual recording continues without sound. A session saves its clip, so that the next one has sound again.
    if (stallCount === previous.stallCount || !isArmed()) return;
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
