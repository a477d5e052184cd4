import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import type { Adapters } from '../../../ports/adapters';
import type { CameraConfiguration } from '../../../ports/camera';
import type { Orientation } from '../../../ports/device';
import type { Observable } from '../../../ports/observable';
import { applyTimeout } from '../../time/timers';

const OPEN_TIMEOUT_MS = 8000;
const ROTATION_TIMEOUT_MS = 3000;

/** `failed` lasts through the retries, until the camera is ready again. */
export type CameraStatus = 'closed' | 'opening' | 'ready' | 'failed';

/** Opens and closes the camera, with timeouts. The caller serializes the calls. No method rejects. */
interface CameraConnection {
  store: Observable<CameraStatus>;
  isOpenWith(configuration: CameraConfiguration | null): boolean;
  /** Locks the interface to `configuration.orientation` first. Resolves with `false` if the camera did not open. */
  openCamera(configuration: CameraConfiguration): Promise<boolean>;
  closeCamera(status: 'closed' | 'failed'): void;
  unlockOrientation(): Promise<void>;
}

type Dependencies = Pick<Adapters, 'camera' | 'display' | 'clock' | 'logError'>;

export function createCameraConnection({ camera, display, clock, logError }: Dependencies): CameraConnection {
  const store = createStore<CameraStatus>(() => 'closed');
  let openConfiguration: CameraConfiguration | null = null;

  async function lockOrientation(orientation: Orientation | null): Promise<void> {
    try {
      await applyTimeout(clock, 'display.lockOrientation', ROTATION_TIMEOUT_MS, display.lockOrientation(orientation));
    } catch (error) {
      logError(`Locking the orientation to ${orientation}`, error);
    }
  }

  return {
    store,
    isOpenWith: (configuration) => openConfiguration !== null && shallow(configuration, openConfiguration),
    unlockOrientation: () => lockOrientation(null),
    async openCamera(configuration) {
      openConfiguration = null;
      if (store.getState() !== 'failed') store.setState('opening');
      await lockOrientation(configuration.orientation);
      try {
        await applyTimeout(clock, 'camera.open', OPEN_TIMEOUT_MS, camera.open(configuration));
      } catch (error) {
        logError(`Opening the ${configuration.facing} camera`, error);
        return false;
      }
      openConfiguration = configuration;
      store.setState('ready');
      return true;
    },
    closeCamera(status) {
      camera.close();
      openConfiguration = null;
      store.setState(status);
    },
  };
}
