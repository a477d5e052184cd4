import type { Adapters } from '../../../ports/adapters';
import type { LocationFix } from '../../../ports/location';
import { isSoundMissing, type Recording } from '../../library/recording';
import type { RecordingService } from '../../library/recordingService';
import type { NoticeKind } from '../../notices';
import type { SaveQueue } from '../saving/saveQueue';
import type { CaptureRequest } from '../session/captureRequest';
import { captureAudio } from './captureAudio';
import { capturePhoto } from './capturePhoto';
import { captureVideo, type VideoDependencies } from './captureVideo';
import { runOnStop, type Clip } from './clip';
import { createDraftRow } from './draftRow';
import type { FindLocation } from './findLocation';

export type ClipDependencies = VideoDependencies &
  Pick<Adapters, 'createId'> & {
    saveQueue: SaveQueue;
    recordings: RecordingService;
    findLocation: FindLocation;
  };

/** What the saved `rows` lack of `request`. */
function findLoss({ kind, hasSound }: CaptureRequest, rows: readonly Recording[]): NoticeKind | null {
  if (kind === 'audio') return null;
  if (rows.length === 0) return 'captureLost';
  if (!rows.some((row) => row.kind === kind)) return 'savedAsAudio';
  return hasSound && rows.some(isSoundMissing) ? 'soundLost' : null;
}

/** Records one clip and hands it to the save queue, without waiting for the save. */
export async function recordClip(
  dependencies: ClipDependencies,
  request: CaptureRequest,
  stopSignal: AbortSignal,
): Promise<void> {
  const { triggerStream, cameraController, saveQueue, recordings, findLocation, notices, logError } = dependencies;
  const row = createDraftRow(dependencies, request, cameraController.getConfiguration());
  const clip: Clip = { request, row, writer: saveQueue.openCapture(row), stopController: new AbortController() };
  stopSignal.addEventListener('abort', () => clip.stopController.abort());

  function runCaptureFunction(): Promise<void> {
    switch (row.kind) {
      case 'video':
        return captureVideo(dependencies, { ...clip, row });
      case 'photo':
        return capturePhoto(dependencies, { ...clip, row });
      case 'audio':
        return captureAudio(triggerStream, clip);
    }
  }

  /** The capture then continues in a new clip, as a video. */
  function stopWhenCameraRecovers(): void {
    const unsubscribe = cameraController.store.subscribe((status, previousStatus) => {
      if (previousStatus === 'failed' && status === 'ready') clip.stopController.abort();
    });
    void runOnStop(clip, unsubscribe);
  }

  async function addLocation(): Promise<LocationFix | null> {
    const fix = await findLocation(request.settings);
    if (fix) clip.writer.updateRow(fix);
    return fix;
  }

  async function saveClip(locationSearch: Promise<LocationFix | null>): Promise<void> {
    const outcome = await saveQueue.saveCapture(clip.writer);
    if (outcome.status === 'failed') return;
    const rows = outcome.status === 'saved' ? outcome.recordings : [];
    const loss = findLoss(request, rows);
    if (loss) notices.addNotice(loss);

    const fix = await locationSearch;
    for (const { id, lat } of rows) {
      if (fix && lat === null) await recordings.updateRecording(id, fix);
    }
  }

  const capture = runCaptureFunction();
  const locationSearch = addLocation();
  if (request.settings.mode === 'video') stopWhenCameraRecovers();
  await capture.catch((error: unknown) => {
    logError(`Capturing ${row.id}`, error);
    clip.stopController.abort();
  });
  saveClip(locationSearch).catch((error: unknown) => logError(`Saving the location of ${row.id}`, error));
}
