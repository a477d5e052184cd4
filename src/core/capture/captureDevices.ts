import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Adapters } from '../../ports/adapters';
import type { CameraConfiguration, CaptureMode } from '../../ports/camera';
import type { Orientation } from '../../ports/device';
import type { Observable, Unsubscribe } from '../../ports/observable';
import type { TriggerConfig } from '../audio/trigger';
import type { EditionLimits } from '../edition';
import type { PermissionService } from '../permissionService';
import { getTriggerConfig, type Settings } from '../settings/settings';
import type { SettingsService } from '../settings/settingsService';
import type { CameraController } from './camera/cameraController';
import { resolveOrientation } from './camera/orientation';
import type { CaptureState } from './captureActor';
import type { AudioInput } from './microphone/audioInput';
import type { RecorderMode } from './microphone/recorder';
import type { ScreenDimmer } from './screenDimmer';

/** What the user interface contributes to the state of the devices. */
export interface CaptureView {
  /** The focused screen, if it is one that uses the microphone. */
  screen: 'capture' | 'calibrate' | null;
  /** True while the camera faces the other way than the default in the settings. */
  isFlipped: boolean;
  orientation: Orientation;
  /** The unsaved trigger on Calibrate. */
  previewTrigger: TriggerConfig | null;
}

export interface CaptureDevices {
  view: StoreApi<CaptureView>;
  getCameraConfiguration(): CameraConfiguration;
}

export type DeviceDependencies = Pick<Adapters, 'appVisibility' | 'motionSensor' | 'display' | 'logError'> & {
  editionLimits: EditionLimits;
  settings: SettingsService;
  permissionService: PermissionService;
  audioInput: AudioInput;
  cameraController: CameraController;
  screenDimmer: ScreenDimmer;
};

export function getCaptureMode(settings: Pick<Settings, 'mode'>, editionLimits: EditionLimits): CaptureMode {
  return editionLimits.canTakePhotos ? settings.mode : 'video';
}

/**
 * Derives the state of the microphone, camera, motion sensor, keep-awake and dimmer from the app's state, on every
 * change. No transition has to remember to release a device.
 */
export function connectCaptureDevices(
  dependencies: DeviceDependencies,
  captureStore: Observable<CaptureState>,
): CaptureDevices {
  const { appVisibility, motionSensor, display, logError, editionLimits } = dependencies;
  const { settings, permissionService, audioInput, cameraController, screenDimmer } = dependencies;
  const view = createStore<CaptureView>(() => ({
    screen: null,
    isFlipped: false,
    orientation: 'portrait',
    previewTrigger: null,
  }));
  let unsubscribeFromGravity: Unsubscribe | undefined;
  let configuration = getCameraConfiguration();

  function getVisibleScreen(): CaptureView['screen'] {
    return appVisibility.getState() === 'foreground' ? view.getState().screen : null;
  }

  function getCameraConfiguration(): CameraConfiguration {
    const { camera, videoQuality } = settings.store.getState();
    const { isFlipped, orientation } = view.getState();
    return {
      facing: (camera === 'rear') !== isFlipped ? 'rear' : 'front',
      mode: getCaptureMode(settings.store.getState(), editionLimits),
      quality: videoQuality,
      orientation,
    };
  }

  function getRecorderMode(): RecorderMode {
    if (getVisibleScreen() === null || permissionService.store.getState().microphone !== 'granted') return 'off';
    return captureStore.getState().phase === 'idle' ? 'meter' : 'record';
  }

  function synchronizeDevices(): void {
    const currentSettings = settings.store.getState();
    const { sessionId, listeningStartMs, capture } = captureStore.getState();
    const isArmed = sessionId !== null;
    const isListening = isArmed && listeningStartMs !== null;
    const isCameraOn = getVisibleScreen() === 'capture' && permissionService.store.getState().camera === 'granted';
    // A capture that is still waiting for the camera must get the configuration that its row states.
    if (capture === null) configuration = getCameraConfiguration();

    screenDimmer.setMode(isArmed ? (currentSettings.dimScreen ? 'automatic' : 'manual') : 'off');
    cameraController.setPreRollEnabled(isListening && currentSettings.preRollVideo && configuration.mode === 'video');
    cameraController.setConfiguration(isCameraOn ? configuration : null);
    audioInput.setTriggerConfig(view.getState().previewTrigger ?? getTriggerConfig(currentSettings));
    audioInput.setMode(getRecorderMode());
  }

  view.subscribe(({ screen }, previous) => {
    if (screen === previous.screen) return;
    unsubscribeFromGravity?.();
    if (screen !== 'capture') return;
    unsubscribeFromGravity = motionSensor.subscribeToGravity((gravity) => {
      const orientation = resolveOrientation(gravity, view.getState().orientation);
      if (orientation !== view.getState().orientation) view.setState({ orientation });
    });
  });
  settings.store.subscribe(({ camera }, previous) => {
    if (camera !== previous.camera) view.setState({ isFlipped: false });
  });
  captureStore.subscribe(({ phase }, previous) => {
    if ((phase === 'idle') === (previous.phase === 'idle')) return;
    display.setKeepAwake(phase !== 'idle').catch((error: unknown) => logError('Setting keep-awake', error));
  });
  for (const source of [view, captureStore, settings.store, permissionService.store, appVisibility]) {
    source.subscribe(synchronizeDevices);
  }

  return { view, getCameraConfiguration };
}
