import { Mutex } from 'async-mutex';
import { shallow } from 'zustand/vanilla/shallow';
import type { Adapters } from '../../../ports/adapters';
import type { CameraConfiguration } from '../../../ports/camera';
import type { Observable } from '../../../ports/observable';
import { MINUTE_MS } from '../../time/units';
import { applyForegroundTimeout } from '../foregroundTimeout';
import type { CameraFiles } from '../saving/cameraFiles';
import { createCameraConnection, type CameraConnectionDependencies, type CameraStatus } from './cameraConnection';
import { startCameraRecording, type CameraRecording } from './cameraRecording';

export const SEGMENT_DURATION_MS = 2 * MINUTE_MS;
export const MAX_CONSECUTIVE_CAMERA_FAULT_COUNT = 3;
const PHOTO_TIMEOUT_MS = 10_000;

/** Exclusive use of an open camera. */
export interface CameraLease {
  /** Continues the running pre-roll segment, or starts a recording. */
  startVideo(): CameraRecording;
  takePhoto(): Promise<string>;
  /** Closes the camera now. It opens again when the lease ends. */
  reportFault(): void;
}

/** Serializes all use of the camera: configuration changes, pre-roll segments and captures. */
export interface CameraController {
  store: Observable<CameraStatus>;
  /** `null` closes the camera. A change waits for the end of a running capture. */
  setConfiguration(configuration: CameraConfiguration | null): void;
  /** While enabled, the camera records segments, and deletes each one that no capture continued. */
  setPreRollEnabled(isEnabled: boolean): void;
  retryCamera(): void;
  /** Calls `task` synchronously if the camera is ready and free. Resolves with `null` if the camera cannot open. */
  leaseCamera<T>(task: (lease: CameraLease) => Promise<T>): Promise<T | null>;
}

export function createCameraController(
  dependencies: CameraConnectionDependencies & Pick<Adapters, 'appVisibility'> & { cameraFiles: CameraFiles },
): CameraController {
  const { camera, clock, cameraFiles, logError } = dependencies;
  const connection = createCameraConnection(dependencies);
  const mutex = new Mutex();
  let isPreRollEnabled = false;
  let segment: CameraRecording | null = null;
  let isSegmentExpired = false;
  let segmentFaultCount = 0;

  function isReady(): boolean {
    return connection.store.getState() === 'ready' && connection.isUpToDate();
  }

  function startSegmentIfNeeded(): void {
    if (segment !== null || !isPreRollEnabled || !isReady()) return;
    const recording = startCameraRecording(dependencies);
    segment = recording;
    isSegmentExpired = false;

    function expireSegment(): void {
      if (segment !== recording) return;
      isSegmentExpired = true;
      synchronizeCamera();
    }
    const cancelTimer = clock.startTimer(SEGMENT_DURATION_MS, expireSegment);
    void recording.ended.then(cancelTimer).then(expireSegment);
  }

  async function discardSegment(recording: CameraRecording): Promise<void> {
    segment = null;
    const hasEndedByItself = recording.hasEnded();
    const path = await recording.stopRecording().catch((error: unknown) => logError('Stopping a segment', error));
    await cameraFiles.deleteSegment(path ?? null);
    if (!path || hasEndedByItself) {
      if (isPreRollEnabled) segmentFaultCount++;
      connection.closeCamera(segmentFaultCount < MAX_CONSECUTIVE_CAMERA_FAULT_COUNT ? 'closed' : 'failed');
    } else {
      segmentFaultCount = 0;
      startSegmentIfNeeded();
    }
  }

  async function updateCamera(): Promise<void> {
    if (segment && (isSegmentExpired || !isPreRollEnabled || !isReady())) await discardSegment(segment);
    // A request that arrived after the next segment started has its own turn in the queue.
    if (segment === null) await connection.applyConfiguration();
    startSegmentIfNeeded();
  }

  function synchronizeCamera(): void {
    void mutex.runExclusive(updateCamera);
  }

  function requestConfiguration(configuration: CameraConfiguration | null): void {
    segmentFaultCount = 0;
    connection.requestConfiguration(configuration);
    synchronizeCamera();
  }

  const lease: CameraLease = {
    startVideo() {
      const recording = segment ?? startCameraRecording(dependencies);
      segment = null;
      segmentFaultCount = 0;
      return recording;
    },
    takePhoto: () => applyForegroundTimeout(dependencies, 'camera.takePhoto', PHOTO_TIMEOUT_MS, camera.takePhoto()),
    reportFault: () => connection.closeCamera('closed'),
  };

  return {
    store: connection.store,
    setConfiguration(configuration) {
      if (!shallow(configuration, connection.getConfiguration())) requestConfiguration(configuration);
    },
    setPreRollEnabled(isEnabled) {
      if (isEnabled === isPreRollEnabled) return;
      isPreRollEnabled = isEnabled;
      synchronizeCamera();
    },
    retryCamera: () => requestConfiguration(connection.getConfiguration()),
    async leaseCamera(task) {
      const isFree = !mutex.isLocked();
      const acquisition = mutex.acquire();
      // `acquire` locks a free mutex synchronously. Awaiting it would let a render run before the camera call.
      if (!isFree) await acquisition;
      try {
        if (!isReady() || segment?.hasEnded()) await updateCamera();
        return isReady() ? await task(lease) : null;
      } finally {
        (await acquisition)();
        synchronizeCamera();
      }
    },
  };
}
