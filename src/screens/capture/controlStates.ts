import type { CapturePhase, CaptureState } from '../../core/capture/captureState';
import type { RecordingKind } from '../../core/library/recording';

const MANUAL_CAPTURE_PHASES: readonly CapturePhase[] = ['idle', 'armed', 'cooldown'];

export interface ControlStates {
  isIdle: boolean;
  isArmed: boolean;
  isRecordingVideo: boolean;
  shutter: 'record' | 'photo' | 'stop';
  canArm: boolean;
  canPressShutter: boolean;
  canFlip: boolean;
  canOpenLibrary: boolean;
}

interface AvailableDevices {
  hasCamera: boolean;
  hasMicrophone: boolean;
}

export function getControlStates(
  { phase, sessionId, trigger }: CaptureState,
  mode: RecordingKind,
  { hasCamera, hasMicrophone }: AvailableDevices,
): ControlStates {
  const isIdle = phase === 'idle';
  const isArmed = sessionId !== null;
  const isRecordingVideo = phase === 'recording' && mode !== 'photo';
  const canStop = isRecordingVideo || (phase === 'countdown' && trigger === 'manual');
  return {
    isIdle,
    isArmed,
    isRecordingVideo,
    shutter: canStop ? 'stop' : mode === 'photo' ? 'photo' : 'record',
    canArm: isIdle && hasCamera && hasMicrophone,
    canPressShutter: canStop || (hasCamera && MANUAL_CAPTURE_PHASES.includes(phase)),
    canFlip: hasCamera && phase !== 'recording' && mode !== 'audio',
    canOpenLibrary: isIdle || isArmed,
  };
}
