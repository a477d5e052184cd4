import { Mutex } from 'async-mutex';
import { shallow } from 'zustand/vanilla/shallow';
import type { Adapters } from '../../../ports/adapters';
import type { CameraConfiguration } from '../../../ports/camera';
import type { CancelTimer } from '../../../ports/clock';
import type { Observable } from '../../../ports/observable';
import { MINUTE_MS } from '../../time/units';
import { applyForegroundTimeout } from '../../time/foregroundTimeout';
import type { CameraFiles } from '../saving/cameraFiles';
import { createCameraConnection, type CameraStatus } from './cameraConnection';
import { startCameraRecording, type CameraRecordingHandle } from './cameraRecording';

const SEGMENT_DURATION_MS = 2 * MINUTE_MS;
const PHOTO_TIMEOUT_MS = 10_000;
/** The delay before reopening, indexed by `consecutiveFaultCount`. The last delay repeats. */
const RETRY_DELAYS_MS = [500, 2000, 8000, 30_000];

/** Exclusive use of an open camera. */
export interface CameraLease {
  /** Continues the running pre-roll segment, or starts a recording. */
  startVideo(): CameraRecordingHandle;
  takePhoto(): Promise<string>;
  /** Closes the camera now. It opens again after a delay, once the lease has ended. */
  reportFault(): void;
}

/** Serializes all use of the camera: configuration changes, pre-roll segments and captures. Retries have no limit. */
export interface CameraController {
  store: Observable<CameraStatus>;
  getConfiguration(): CameraConfiguration | null;
  /** `null` closes the camera. A change waits for the end of a running lease. */
  setConfiguration(configuration: CameraConfiguration | null): void;
  /** While enabled, the camera records segments, and deletes each one that no capture continued. */
  setPreRollEnabled(isEnabled: boolean): void;
  /** Skips the delay after a fault. */
  retryCamera: () => void;
  /** Calls `task` synchronously if the camera is ready and free, and never if it cannot open. */
  leaseCamera(task: (lease: CameraLease) => Promise<void>): Promise<void>;
}

type Dependencies = Pick<Adapters, 'camera' | 'display' | 'clock' | 'appVisibility' | 'logError'>;

export function createCameraController(
  { camera, display, clock, appVisibility, logError }: Dependencies,
  cameraFiles: CameraFiles,
): CameraController {
  const connection = createCameraConnection({ camera, display, clock, logError });
  const mutex = new Mutex();
  let configuration: CameraConfiguration | null = null;
  let isPreRollEnabled = false;
  /** The running pre-roll recording, until a capture continues it. */
  let segment: { recording: CameraRecordingHandle; isExpired: boolean } | null = null;
  let consecutiveFaultCount = 0;
  /** Set during the delay after a fault. */
  let cancelRetry: CancelTimer | null = null;

  function isReady(): boolean {
    return connection.isOpenWith(configuration);
  }

  function reportFault(): void {
    const delayMs = RETRY_DELAYS_MS[consecutiveFaultCount] ?? RETRY_DELAYS_MS.at(-1)!;
    consecutiveFaultCount++;
    cancelRetry?.();
    cancelRetry = clock.startTimer(delayMs, retryCamera);
    connection.closeCamera('failed');
  }

  function retryCamera(): void {
    cancelRetry?.();
    cancelRetry = null;
    queueUpdate();
  }

  function startSegment(): void {
    const newSegment = { recording: startCameraRecording({ camera, clock, appVisibility }), isExpired: false };
    segment = newSegment;

    function expireSegment(): void {
      newSegment.isExpired = true;
      if (segment === newSegment) queueUpdate();
    }
    const cancelTimer = clock.startTimer(SEGMENT_DURATION_MS, expireSegment);
    void newSegment.recording.ended.then(cancelTimer).then(expireSegment);
  }

  async function discardSegment(recording: CameraRecordingHandle): Promise<void> {
    segment = null;
    const hasEndedEarly = recording.hasEnded();
    const path = await recording.stopRecording().catch((error: unknown) => logError('Stopping a segment', error));
    if (!path || hasEndedEarly) reportFault();
    else consecutiveFaultCount = 0;
    await cameraFiles.deleteSegment(path ?? null);
  }

  /** Makes the camera match `configuration` and `isPreRollEnabled`. The caller holds `mutex`. */
  async function updateCamera(): Promise<void> {
    if (segment && (segment.isExpired || !isPreRollEnabled || !isReady())) await discardSegment(segment.recording);
    // `configuration` can change while the camera opens.
    while (configuration !== null && !isReady() && cancelRetry === null) {
      if (!(await connection.openCamera(configuration))) reportFault();
    }
    if (isReady() && isPreRollEnabled && segment === null) startSegment();
    if (configuration === null) {
      connection.closeCamera('closed');
      await connection.unlockOrientation();
    }
  }

  function queueUpdate(): void {
    void mutex.runExclusive(updateCamera);
  }

  const lease: CameraLease = {
    reportFault,
    startVideo() {
      const recording = segment?.recording ?? startCameraRecording({ camera, clock, appVisibility });
      segment = null;
      return recording;
    },
    takePhoto: () =>
      applyForegroundTimeout({ clock, appVisibility }, 'camera.takePhoto', PHOTO_TIMEOUT_MS, camera.takePhoto()),
  };

  return {
    retryCamera,
    store: connection.store,
    getConfiguration: () => configuration,
    setConfiguration(nextConfiguration) {
      if (shallow(nextConfiguration, configuration)) return;
      configuration = nextConfiguration;
      retryCamera();
    },
    setPreRollEnabled(isEnabled) {
      if (isEnabled === isPreRollEnabled) return;
      isPreRollEnabled = isEnabled;
      queueUpdate();
    },
    async leaseCamera(task) {
      const isMutexFree = !mutex.isLocked();
      const acquisition = mutex.acquire();
      // `acquire` locks a free mutex synchronously. Awaiting it would let a render run before the camera call.
      if (!isMutexFree) await acquisition;
      try {
        if (!isReady() || segment?.recording.hasEnded()) await updateCamera();
        if (isReady()) await task(lease);
        // After `lease.reportFault` the status is `failed`.
        if (connection.store.getState() === 'ready') consecutiveFaultCount = 0;
      } finally {
        mutex.release();
        queueUpdate();
      }
    },
  };
}
