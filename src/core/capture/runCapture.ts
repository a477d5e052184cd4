import type { Adapters } from '../../ports/adapters';
import type { LocationFix } from '../../ports/location';
import type { Recording } from '../library/recording';
import type { RecordingService } from '../library/recordingService';
import type { Notices } from '../notices';
import { waitForDelay } from '../time/timers';
import type { CameraController, CameraLease } from './camera/cameraController';
import { startFlashSignal } from './camera/flashSignal';
import { startCaptureDraft, type CaptureRequest, type DraftDependencies } from './captureDraft';
import { findLocation } from './findLocation';

/** Android rejects a recording that is stopped before its first frame. */
const MIN_VIDEO_DURATION_MS = 1000;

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
  const { clock, cameraController, saveQueue, recordings, notices, logError } = dependencies;
  const draft = startCaptureDraft(dependencies, request);
  let requestStop!: (kind: StopKind) => void;
  const stopRequest = new Promise<StopKind>((resolve) => (requestStop = resolve));
  let locationSearch: Promise<LocationFix | null> = Promise.resolve(null);
  let endFlashSignal: (() => void) | undefined;
  let audioClosing: Promise<void> | undefined;
  let hasCameraEndedEarly = false;

  function closeAudio(): Promise<void> {
    audioClosing ??= draft.closeAudio();
    return audioClosing;
  }

  function handleCameraStart(): void {
    if (request.settings.flashSignal && request.configuration.facing === 'rear') {
      endFlashSignal = startFlashSignal(dependencies);
    }
    if (request.shouldSaveLocation) locationSearch = findLocation(dependencies);
    void locationSearch.then((fix) => fix && draft.writer.updateRow(fix));
  }

  async function recordVideo(lease: CameraLease): Promise<string> {
    const recording = lease.startVideo();
    draft.writer.markCameraStart(draft.getOffsetSec(recording.startCallMs));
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
      draft.writer.markVideoStop(draft.getOffsetSec(clock.getMonotonicMs()));
    }
    const result = recording.stopRecording();
    endFlashSignal?.();
    // Only a closed audio file is readable, and iOS may not settle the camera until the app returns.
    void closeAudio();
    return result;
  }

  async function takePhoto(lease: CameraLease): Promise<string> {
    const result = lease.takePhoto();
    draft.writer.markCameraStart(0);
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
      lease.reportFault();
      return null;
    });
    await draft.writer.collectCameraFile(cameraPath);
  }

  async function addLateLocation(recording: Recording): Promise<void> {
    const fix = await locationSearch;
    if (fix && recording.lat === null) await recordings.updateRecording(recording.id, fix);
  }

  function handleSave(recording: Recording): void {
    const isSoundMissing = recording.kind !== 'audio' && recording.isSilent && request.hasMicrophonePermission;
    if (isSoundMissing || draft.hasAudioStalled()) notices.addNotice('soundLost');
    if (hasCameraEndedEarly) notices.addNotice('captureCutShort');
    addLateLocation(recording).catch((error: unknown) => logError(`Saving the location of ${recording.id}`, error));
  }

  async function captureAndSave(): Promise<CaptureOutcome> {
    try {
      await cameraController.leaseCamera(captureCameraFile);
    } finally {
      endFlashSignal?.();
      await closeAudio();
    }
    const outcome = await saveQueue.saveCapture(draft.writer);
    if (outcome.status === 'failed') return 'saveFailed';
    if (outcome.status === 'empty' || outcome.recordings[0]!.kind === 'audio') return 'cameraFailed';
    handleSave(outcome.recordings[0]!);
    return 'saved';
  }

  return { row: draft.row, outcome: captureAndSave(), requestStop };
}
