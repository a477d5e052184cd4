import { shallow } from 'zustand/vanilla/shallow';
import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../../../ports/adapters';
import type { CameraConfiguration } from '../../../ports/camera';
import type { Orientation } from '../../../ports/device';
import type { Observable } from '../../../ports/observable';
import { applyTimeout, waitForDelay } from '../../time/timers';

const OPEN_TIMEOUT_MS = 8000;
const ROTATION_TIMEOUT_MS = 3000;
const MAX_OPEN_ATTEMPT_COUNT = 3;
const RETRY_DELAY_MS = 1000;

export type CameraStatus = 'closed' | 'opening' | 'ready' | 'failed';

/** Opens and closes the camera, with timeouts and retries. The caller serializes `applyConfiguration`. */
export interface CameraConnection {
  store: Observable<CameraStatus>;
  getConfiguration(): CameraConfiguration | null;
  /** Records the configuration to apply, and clears a failure. `null` means closed. */
  requestConfiguration(configuration: CameraConfiguration | null): void;
  isUpToDate(): boolean;
  /** Never rejects; the status tells the result. */
  applyConfiguration(): Promise<void>;
  /** Closes the camera after a fault. `closed` lets it open again; `failed` keeps it closed until the next request. */
  closeCamera(status: 'closed' | 'failed'): void;
}

export type CameraConnectionDependencies = Pick<Adapters, 'camera' | 'display' | 'clock' | 'logError'>;

export function createCameraConnection({
  camera,
  display,
  clock,
  logError,
}: CameraConnectionDependencies): CameraConnection {
  const store = createStore<CameraStatus>(() => 'closed');
  let requested: CameraConfiguration | null = null;
  let applied: CameraConfiguration | null = null;

  function isUpToDate(): boolean {
    return shallow(requested, applied);
  }

  function closeCamera(status: CameraStatus): void {
    camera.close();
    applied = null;
    store.setState(status);
  }

  async function lockOrientation(orientation: Orientation | null): Promise<void> {
    await applyTimeout(
      clock,
      'display.lockOrientation',
      ROTATION_TIMEOUT_MS,
      display.lockOrientation(orientation),
    ).catch((error: unknown) => logError(`Locking the orientation to ${orientation}`, error));
  }

  async function openCamera(): Promise<void> {
    let failureCount = 0;
    while (requested !== null && !isUpToDate() && store.getState() !== 'failed') {
      const configuration = requested;
      store.setState('opening');
      try {
        await lockOrientation(configuration.orientation);
        await applyTimeout(clock, 'camera.open', OPEN_TIMEOUT_MS, camera.open(configuration));
        applied = configuration;
        store.setState('ready');
      } catch (error) {
        logError('Opening the camera', error);
        const canRetry = ++failureCount < MAX_OPEN_ATTEMPT_COUNT;
        closeCamera(canRetry ? 'opening' : 'failed');
        if (canRetry) await waitForDelay(clock, RETRY_DELAY_MS);
      }
    }
  }

  return {
    store,
    isUpToDate,
    closeCamera,
    getConfiguration: () => requested,
    requestConfiguration(configuration) {
      requested = configuration;
      if (store.getState() === 'failed') store.setState('closed');
    },
    async applyConfiguration() {
      await openCamera();
      if (requested !== null) return;
      closeCamera('closed');
      await lockOrientation(null);
    },
  };
}
