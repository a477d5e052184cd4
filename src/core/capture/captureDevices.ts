import type { Adapters } from '../../ports/adapters';
import type { BackgroundStatus } from '../../ports/backgroundListening';
import type { CameraConfiguration } from '../../ports/camera';
import type { Observable } from '../../ports/observable';
import { applyEditionLimits, type EditionLimits } from '../edition';
import type { PermissionStatuses } from '../permissionService';
import { getTriggerConfig, type Settings } from '../settings/settings';
import type { AudioStream, PauseReason } from './audioStream/audioStream';
import type { RecorderMode } from './audioStream/recorder';
import type { CameraController } from './camera/cameraController';
import type { CaptureState } from './captureState';
import type { CaptureView } from './captureView';
import type { DimmerMode, ScreenDimmer } from './screenDimmer';
import type { TriggerStream } from './triggerStream';

/** Everything that the devices' state follows from. */
interface DeviceInputs {
  state: CaptureState;
  /** `view.screen` is `null` in the background. */
  view: CaptureView;
  settings: Settings;
  permissions: PermissionStatuses;
}

type Devices = Pick<Adapters, 'backgroundListening' | 'logError'> & {
  audioStream: AudioStream;
  triggerStream: TriggerStream;
  cameraController: CameraController;
  screenDimmer: ScreenDimmer;
};

type Sources = { [Name in keyof DeviceInputs]: Observable<DeviceInputs[Name]> } & Pick<Adapters, 'appVisibility'>;

function getCameraConfiguration({ view, settings, permissions }: DeviceInputs): CameraConfiguration | null {
  if (view.screen !== 'capture' || permissions.camera !== 'granted' || settings.mode === 'audio') return null;
  return {
    facing: (settings.camera === 'rear') !== view.isFlipped ? 'rear' : 'front',
    mode: settings.mode,
    quality: settings.videoQuality,
    orientation: view.orientation,
  };
}

function isPreRollVideoEnabled({ state, settings }: DeviceInputs): boolean {
  const isListening = state.listeningStartMs !== null && state.phase !== 'paused' && state.restriction !== 'storage';
  return isListening && settings.preRollVideo && settings.mode === 'video';
}

function getRecorderMode({ state, view, permissions }: DeviceInputs): RecorderMode {
  const activeMode = state.activeSettings?.mode;
  if (permissions.microphone !== 'granted' || (view.screen === null && activeMode !== 'audio')) return 'off';
  return activeMode === 'video' ? 'file' : 'buffers';
}

function getPauseReason({ state, view }: DeviceInputs): PauseReason | null {
  if (state.isPausedByUser) return 'userPause';
  return view.playerIds.length > 0 ? 'playback' : null;
}

function getDimmerMode({ state, view, settings }: DeviceInputs): DimmerMode {
  if (state.sessionId === null || view.screen !== 'capture') return 'off';
  // In Sound mode the phone locks by itself.
  return settings.dimScreen && settings.mode !== 'audio' ? 'automatic' : 'manual';
}

function getBackgroundStatus({
  activeSettings,
  sessionId,
  isPausedByUser,
  gap,
  restriction,
}: CaptureState): BackgroundStatus {
  if (activeSettings?.mode !== 'audio') return 'off';
  if (isPausedByUser) return 'paused';
  if (gap !== null) return 'interrupted';
  if (sessionId === null) return 'recording';
  return restriction === null ? 'listening' : 'measuring';
}

/** Derives each device's state from `sources` on every change, so that no transition has to release a device. */
export function connectCaptureDevices(
  { audioStream, triggerStream, cameraController, screenDimmer, backgroundListening, logError }: Devices,
  sources: Sources,
  editionLimits: EditionLimits,
): void {
  function readInputs(): DeviceInputs {
    const state = sources.state.getState();
    const view = sources.view.getState();
    return {
      state,
      view: sources.appVisibility.getState() === 'foreground' ? view : { ...view, screen: null },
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

  sources.state.subscribe((state, previousState) => {
    const status = getBackgroundStatus(state);
    if (status === getBackgroundStatus(previousState)) return;
    backgroundListening
      .setStatus(status)
      .catch((error: unknown) => logError(`Setting the background status ${status}`, error));
  });
  // The notification's Stop has stopped the microphone, which a visible meter still needs.
  backgroundListening.subscribeToActions((action) => action === 'stop' && audioStream.restartRecorder());
}
