import type { Adapters } from '../../../ports/adapters';
import type { LocationFix } from '../../../ports/location';
import type { RecordingOfKind } from '../../library/recording';
import type { CameraController } from '../camera/cameraController';
import type { SaveQueue } from '../saving/saveQueue';
import type { ClipRequest } from '../session/clipRequest';
import { runOnStop, type Clip } from './clip';
import { createDraftRow } from './draftRow';
import type { FindLocation } from './findLocation';

/**
 * Records one clip until `stopSignal`, and starts its save without waiting for it. Resolves before `stopSignal` if the
 * capture must continue in a new clip.
 */
export type RecordClip = (request: ClipRequest, stopSignal: AbortSignal) => Promise<void>;

/** Each capture function resolves when the clip has stopped and its files are complete. */
interface ClipSteps {
  captureVideo(clip: Clip<RecordingOfKind<'video'>>): Promise<void>;
  capturePhoto(clip: Clip<RecordingOfKind<'photo'>>): Promise<void>;
  captureAudio(clip: Clip): Promise<void>;
  saveClip(clip: Clip, pendingFix: Promise<LocationFix | null>): Promise<void>;
}

type Dependencies = Pick<Adapters, 'clock' | 'createId' | 'logError'> & {
  cameraController: CameraController;
  saveQueue: SaveQueue;
  findLocation: FindLocation;
};

export function createRecordClip(
  { clock, createId, logError, cameraController, saveQueue, findLocation }: Dependencies,
  steps: ClipSteps,
): RecordClip {
  function runCaptureFunction(clip: Clip): Promise<void> {
    const { row } = clip;
    switch (row.kind) {
      case 'video':
        return steps.captureVideo({ ...clip, row });
      case 'photo':
        return steps.capturePhoto({ ...clip, row });
      case 'audio':
        return steps.captureAudio(clip);
    }
  }

  /** Ends a `clip` that has only sound because the camera failed, so that its capture continues as a video. */
  function stopWhenCameraRecovers(clip: Clip): void {
    const unsubscribe = cameraController.store.subscribe((status, previousStatus) => {
      if (previousStatus === 'failed' && status === 'ready') clip.stopController.abort();
    });
    void runOnStop(clip, unsubscribe);
  }

  async function addLocation({ request, writer }: Clip): Promise<LocationFix | null> {
    const fix = await findLocation(request.settings);
    if (fix) writer.setLocation(fix);
    return fix;
  }

  return async (request, stopSignal) => {
    const row = createDraftRow({ clock, createId }, request, cameraController.getConfiguration());
    const clip: Clip = { request, row, writer: saveQueue.openCapture(row), stopController: new AbortController() };
    stopSignal.addEventListener('abort', () => clip.stopController.abort());

    // The capture function starts first, so that nothing delays its camera call.
    const capturePromise = runCaptureFunction(clip);
    const pendingFix = addLocation(clip);
    if (request.settings.mode === 'video') stopWhenCameraRecovers(clip);
    await capturePromise.catch((error: unknown) => {
      logError(`Capturing ${row.id}`, error);
      clip.stopController.abort();
    });
    steps.saveClip(clip, pendingFix).catch((error: unknown) => logError(`Saving the location of ${row.id}`, error));
  };
}
