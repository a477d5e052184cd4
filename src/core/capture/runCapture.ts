import type { Adapters } from '../../ports/adapters';
import type { LocationFix } from '../../ports/location';
import type { Recording } from '../library/recording';
import type { RecordingService } from '../library/recordingService';
import type { Notices } from '../notices';
import { TimeoutError, waitForDelay } from '../time/timers';
import type { CameraController, CameraLease } from './camera/cameraController';
import { startFlashSignal } from './camera/flashSignal';
import { startCaptureDraft, type CaptureRequest, type DraftDependencies } from './captureDraft';
import { findLocation } from './findLocation';
import { applyForegroundTimeout } from './foregroundTimeout';
import type { CaptureSaver } from './saving/captureSaver';
import type { PendingCaptures } from './saving/pendingCapture';

/** Android rejects a recording that is stopped before its first frame. */
const MIN_VIDEO_DURATION_MS = 1000;
/** A save may take this long plus the clip's own duration. It exceeds the device timeouts that can precede the mux. */
const BASE_SAVE_TIMEOUT_MS = 90_000;

/** `cameraFailed`: there is nothing to save. `saveFailed`: storage failed, and the next launch tries again. */
export type CaptureOutcome = 'saved' | 'cameraFailed' | 'saveFailed';

/** After an interruption the camera may have stopped already, and timers may not fire. */
export type StopKind = 'normal' | 'interruption';

export interface ActiveCapture {
  readonly row: Pick<Recording, 'kind' | 'trigger' | 'triggerLevel' | 'preRollSec'>;
  /** Never rejects. */
  readonly outcome: Promise<CaptureOutcome>;
  /** Ends the recording and starts the save. Only the first call counts. */
  requestStop(kind: StopKind): void;
}

export type CaptureDependencies = DraftDependencies &
  Pick<Adapters, 'camera' | 'location' | 'appVisibility' | 'logError'> & {
    cameraController: CameraController;
    captureSaver: CaptureSaver;
    pendingCaptures: PendingCaptures;
    recordings: RecordingService;
    notices: Notices;
  };

/**
 * Takes one video or photo from the camera call to the committed row. Nothing is awaited before the camera call.
 * `onCameraEnd` is called if the camera ends a video before `requestStop`.
 */
export function runCapture(
  dependencies: CaptureDependencies,
  request: CaptureRequest,
  onCameraEnd: () => void,
): ActiveCapture {
  const { clock, cameraController, captureSaver, pendingCaptures, recordings, notices, logError } = dependencies;
  const draft = startCaptureDraft(dependencies, request);
  let requestStop!: (kind: StopKind) => void;
  const stopRequest = new Promise<StopKind>((resolve) => (requestStop = resolve));
  let locationSearch: Promise<LocationFix | null> = Promise.resolve(null);
  let endFlashSignal: (() => void) | undefined;
  let audioClosing: Promise<void> | undefined;
  let hasCameraEndedEarly = false;
  let hasCameraTimedOut = false;

  function storeDraft(): Promise<void> {
    return pendingCaptures.putCapture(draft.getPendingCapture());
  }

  function closeAudio(): Promise<void> {
    audioClosing ??= draft.closeAudio().then(storeDraft);
    return audioClosing;
  }

  function handleCameraStart(): void {
    if (request.settings.flashSignal && request.configuration.facing === 'rear') {
      endFlashSignal = startFlashSignal(dependencies);
    }
    void storeDraft();
    if (request.shouldSaveLocation) locationSearch = findLocation(dependencies);
    void locationSearch.then((fix) => fix && draft.setLocation(fix));
  }

  async function recordVideo(lease: CameraLease): Promise<string> {
    const recording = lease.startVideo();
    draft.setVideoStart(recording.startCallMs, captureSaver.getStartLatencySec());
    handleCameraStart();

    const stopKind = await Promise.race([stopRequest, recording.ended]);
    const remainingMs = recording.startCallMs + MIN_VIDEO_DURATION_MS - clock.getMonotonicMs();
    if (stopKind === 'normal' && remainingMs > 0) {
      await Promise.race([waitForDelay(clock, remainingMs), recording.ended]);
    }
    if (recording.hasEnded()) {
      hasCameraEndedEarly = true;
      lease.reportFault();
      onCameraEnd();
    } else if (stopKind === 'normal') {
      draft.setVideoStop(clock.getMonotonicMs());
    }
    const result = recording.stopRecording();
    endFlashSignal?.();
    // Only a closed audio file is readable, and iOS may not settle the camera until the app returns.
    void closeAudio();
    return result;
  }

  async function takePhoto(lease: CameraLease): Promise<string> {
    const result = lease.takePhoto();
    handleCameraStart();
    const path = await result;
    await stopRequest;
    await closeAudio();
    return path;
  }

  async function captureCameraFile(lease: CameraLease): Promise<void> {
    const captureFile = request.configuration.mode === 'video' ? recordVideo : takePhoto;
    const cameraPath = await captureFile(lease).catch((error: unknown) => {
      logError(`Capturing a ${request.configuration.mode}`, error);
      hasCameraTimedOut = error instanceof TimeoutError;
      lease.reportFault();
      return null;
    });
    await captureSaver.collectCameraFile(draft.getPendingCapture(), cameraPath);
    draft.markCameraFileCollected();
  }

  async function addLateLocation(recording: Recording): Promise<void> {
    const fix = await locationSearch;
    if (fix && recording.lat === null) await recordings.updateRecording(recording.id, fix);
  }

  function handleSave(recording: Recording): void {
    const isSoundMissing = recording.kind !== 'audio' && recording.isSilent && request.hasMicrophonePermission;
    if (isSoundMissing || draft.hasAudioStalled()) notices.addNotice('soundLost');
    if (hasCameraEndedEarly) notices.addNotice('captureCutShort');
    void recordings.createThumbnail(recording);
    addLateLocation(recording).catch((error: unknown) => logError(`Saving the location of ${recording.id}`, error));
  }

  async function captureAndSave(): Promise<CaptureOutcome> {
    try {
      await cameraController.leaseCamera(captureCameraFile);
    } finally {
      endFlashSignal?.();
      await closeAudio();
    }
    const capture = draft.getPendingCapture();
    const recording = await captureSaver.saveCapture(capture, 'mux');
    if (recording) {
      handleSave(recording);
      return 'saved';
    }
    // A camera that timed out may still finish its video, so the next launch decides about it.
    if (hasCameraTimedOut && capture.draft.kind === 'video') await storeDraft();
    else await captureSaver.discardCapture(capture);
    return 'cameraFailed';
  }

  async function waitForOutcome(completion: Promise<CaptureOutcome>): Promise<CaptureOutcome> {
    try {
      await Promise.race([stopRequest, completion]);
      const timeoutMs = BASE_SAVE_TIMEOUT_MS + clock.getMonotonicMs() - draft.triggerMs;
      return await applyForegroundTimeout(dependencies, 'The save', timeoutMs, completion);
    } catch (error) {
      logError('Saving a capture', error);
      return 'saveFailed';
    }
  }

  const outcome = waitForOutcome(captureAndSave());
  return { row: draft.getPendingCapture().draft, outcome, requestStop };
}
