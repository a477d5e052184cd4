import type { CapturePhase, CaptureState } from '../../core/capture/captureState';
import type { RecordingKind } from '../../core/library/recording';

const MANUAL_CAPTURE_PHASES: readonly CapturePhase[] = ['idle', 'armed', 'cooldown'];

export interface ControlStates {
  isIdle: boolean;
  isArmed: boolean;
  /** True during a video or an audio recording. */
  isRecording: boolean;
  /** The content at the centre of the screen. `null` leaves it to the camera's image or a notice. */
  center: 'countdown' | 'sound' | 'cameraProblem' | null;
  /** The card above the buttons. */
  card: 'levelMeter' | 'recordingMeter' | 'tonight' | null;
  shutter: 'record' | 'photo' | 'stop';
  canArm: boolean;
  canPressShutter: boolean;
  canFlip: boolean;
  canZoom: boolean;
  canOpenLibrary: boolean;
  canOpenSettings: boolean;
}

export interface DeviceStates {
  camera: 'available' | 'failed' | 'denied';
  hasMicrophone: boolean;
}

function getCenter({ phase }: CaptureState, mode: RecordingKind, devices: DeviceStates): ControlStates['center'] {
  if (phase === 'countdown') return 'countdown';
  if (mode === 'audio') return 'sound';
  return phase === 'idle' && devices.camera !== 'available' ? 'cameraProblem' : null;
}

function getCard(state: CaptureState, mode: RecordingKind, devices: DeviceStates): ControlStates['card'] {
  if (mode === 'audio') return state.listeningStartMs === null ? null : 'tonight';
  if (!devices.hasMicrophone || getCenter(state, mode, devices) === 'cameraProblem') return null;
  return isRecordingClip(state, mode) ? 'recordingMeter' : 'levelMeter';
}

/** Photo mode records audio while its camera has failed, so the clip's kind decides. */
function isRecordingClip({ phase, clip }: CaptureState, mode: RecordingKind): boolean {
  return phase === 'recording' && (clip?.kind ?? mode) !== 'photo';
}

function canCaptureManually(mode: RecordingKind, { camera, hasMicrophone }: DeviceStates): boolean {
  if (mode === 'audio' || (mode === 'video' && camera === 'failed')) return hasMicrophone;
  return camera === 'available';
}

export function getControlStates(state: CaptureState, mode: RecordingKind, devices: DeviceStates): ControlStates {
  const { phase, sessionId, trigger } = state;
  const isIdle = phase === 'idle';
  const isArmed = sessionId !== null;
  const isRecording = isRecordingClip(state, mode);
  const isSoundMode = mode === 'audio';
  const hasImage = !isSoundMode && devices.camera === 'available';
  const canStop = isRecording || (trigger === 'manual' && (phase === 'countdown' || phase === 'paused'));
  return {
    isIdle,
    isArmed,
    isRecording,
    center: getCenter(state, mode, devices),
    card: getCard(state, mode, devices),
    shutter: canStop ? 'stop' : mode === 'photo' ? 'photo' : 'record',
    canArm: isIdle && devices.hasMicrophone && (isSoundMode || devices.camera !== 'denied'),
    canPressShutter: canStop || (canCaptureManually(mode, devices) && MANUAL_CAPTURE_PHASES.includes(phase)),
    canFlip: hasImage && phase !== 'recording',
    canZoom: hasImage && phase !== 'paused',
    canOpenLibrary: isIdle || isArmed || isSoundMode,
    canOpenSettings: isIdle || isSoundMode,
  };
}
