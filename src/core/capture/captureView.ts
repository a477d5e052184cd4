import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Adapters } from '../../ports/adapters';
import type { Orientation } from '../../ports/device';
import type { Observable, Unsubscribe } from '../../ports/observable';
import type { TriggerConfig } from '../audio/trigger';
import type { Settings } from '../settings/settings';
import { resolveOrientation } from './camera/orientation';

/** The user interface state that `connectCaptureDevices` reads. */
export interface CaptureView {
  /** The focused screen, if it is one that uses the microphone. */
  screen: 'capture' | 'calibrate' | null;
  /** True while the active camera is the opposite of `Settings.camera`. */
  isFlipped: boolean;
  /** From 0 (none) to 1 (the camera's maximum). A change of camera resets it. */
  zoom: number;
  orientation: Orientation;
  /** The unsaved trigger on Calibrate. */
  previewTrigger: TriggerConfig | null;
  /** One for each running player. */
  playerIds: readonly symbol[];
}

export function createCaptureView(
  { camera, motionSensor, appVisibility }: Pick<Adapters, 'camera' | 'motionSensor' | 'appVisibility'>,
  settings: Observable<Settings>,
): StoreApi<CaptureView> {
  const view = createStore<CaptureView>(() => ({
    screen: null,
    isFlipped: false,
    zoom: 0,
    orientation: 'portrait',
    previewTrigger: null,
    playerIds: [],
  }));
  let unsubscribeFromGravity: Unsubscribe | undefined;

  function updateGravitySubscription(): void {
    unsubscribeFromGravity?.();
    unsubscribeFromGravity = undefined;
    // iOS would keep the sensor running for as long as a session keeps the app running in the background.
    if (view.getState().screen !== 'capture' || appVisibility.getState() === 'background') return;
    unsubscribeFromGravity = motionSensor.subscribeToGravity((gravity) => {
      const orientation = resolveOrientation(gravity, view.getState().orientation);
      if (orientation !== view.getState().orientation) view.setState({ orientation });
    });
  }

  appVisibility.subscribe(updateGravitySubscription);
  view.subscribe(({ screen }, previous) => {
    if (screen !== previous.screen) updateGravitySubscription();
  });
  view.subscribe(({ zoom }, previous) => {
    if (zoom !== previous.zoom) camera.setZoom(zoom);
  });
  settings.subscribe((current, previous) => {
    if (current.camera !== previous.camera) view.setState({ isFlipped: false, zoom: 0 });
  });
  return view;
}
