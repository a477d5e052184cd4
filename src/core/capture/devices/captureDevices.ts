import type { CameraConfiguration } from '../../../ports/camera';
import type { AppVisibility } from '../../../ports/device';
import type { Observable } from '../../../ports/observable';
import { applyEditionLimits, type EditionLimits } from '../../edition';
import type { PermissionStatuses } from '../../permissionService';
import { getTriggerConfig, type Settings } from '../../settings/settings';
import type { AudioStream, PauseReason } from '../audioStream/audioStream';
import type { RecorderMode } from '../audioStream/recorder';
import type { CameraController } from '../camera/cameraController';
import type { CaptureState } from '../captureState';
import type { CaptureView } from '../captureView';
import type { DimmerMode, ScreenDimmer } from './screenDimmer';
import type { TriggerStream } from '../triggerStream';

/** The inputs from which each device's state is derived. */
interface DeviceInputs {
  state: CaptureState;
  view: CaptureView;
  settings: Settings;
  permissions: PermissionStatuses;
  appVisibility: AppVisibility;
}

interface Devices {
  audioStream: AudioStream;
  triggerStream: TriggerStream;
  cameraController: CameraController;
  screenDimmer: ScreenDimmer;
}

type Sources = { [Name in keyof DeviceInputs]: Observable<DeviceInputs[Name]> };

function getCameraConfiguration({
  view,
  settings,
  permissions,
  appVisibility,
}: DeviceInputs): CameraConfiguration | null {
  const isPreviewVisible = view.screen === 'capture' && appVisibility === 'foreground';
  if (!isPreviewVisible || permissions.camera !== 'granted' || settings.mode === 'audio') return null;
  const oppositeFacing = settings.camera === 'rear' ? 'front' : 'rear';
  return {
    facing: view.isFlipped ? oppositeFacing : settings.camera,
    mode: settings.mode,
    quality: settings.videoQuality,
    orientation: view.orientation,
  };
}

function isPreRollVideoEnabled({ state, settings }: DeviceInputs): boolean {
  const isListening = state.listeningStartMs !== null && state.phase !== 'paused' && state.restriction !== 'storage';
  return isListening && settings.preRollVideo && settings.mode === 'video';
}

function getRecorderMode({ state, view, permissions, appVisibility }: DeviceInputs): RecorderMode {
  if (permissions.microphone !== 'granted') return 'off';
  // Outside Idle, the session machine alone decides whether leaving the app ends listening.
  if (state.activeSettings !== null) return state.activeSettings.mode === 'video' ? 'file' : 'buffers';
  return view.screen !== null && appVisibility === 'foreground' ? 'buffers' : 'off';
}

function getPauseReason({ state, view }: DeviceInputs): PauseReason | null {
  if (state.isPausedByUser) return 'userPause';
  return view.playerIds.length > 0 ? 'playback' : null;
}

function getDimmerMode({ state, view, settings, appVisibility }: DeviceInputs): DimmerMode {
  if (state.sessionId === null || view.screen !== 'capture' || appVisibility === 'background') return 'off';
  // In Sound mode the phone locks by itself.
  return settings.dimScreen && settings.mode !== 'audio' ? 'automatic' : 'manual';
}

/** Derives each device's state from `sources` on every change, so that no transition has to release a device. */
export function connectCaptureDevices(
  { audioStream, triggerStream, cameraController, screenDimmer }: Devices,
  sources: Sources,
  editionLimits: EditionLimits,
): void {
  function readInputs(): DeviceInputs {
    const state = sources.state.getState();
    return {
      state,
      view: sources.view.getState(),
      appVisibility: sources.appVisibility.getState(),
      settings: state.activeSettings ?? applyEditionLimits(sources.settings.getState(), editionLimits),
      permissions: sources.permissions.getState(),
    };
  }

  function updateDevices(): void {
    const inputs = readInputs();
    const { state, view, settings } = inputs;
    const previewTrigger = state.phase === 'idle' ? view.previewTrigger : null;
    screenDimmer.setMode(getDimmerMode(inputs));
    cameraController.setPreRollEnabled(isPreRollVideoEnabled(inputs));
    // A clip that is still waiting for the camera must get the configuration that its row states.
    if (state.clip === null) cameraController.setConfiguration(getCameraConfiguration(inputs));
    triggerStream.setTriggerConfig(previewTrigger ?? getTriggerConfig(settings));
    audioStream.configureStream(getRecorderMode(inputs), getPauseReason(inputs));
  }

  for (const source of Object.values<Observable<unknown>>(sources)) source.subscribe(updateDevices);
}
