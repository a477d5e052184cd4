import type { Adapters } from '../../../ports/adapters';
import type { RecordingOfKind } from '../../library/recording';
import type { CameraController, CameraLease } from '../camera/cameraController';
import { startTorch } from '../camera/torch';
import type { TriggerStream } from '../triggerStream';
import { captureAudio } from './captureAudio';
import { getOffsetSec, runOnStop, type Clip } from './clip';

type Dependencies = Pick<Adapters, 'camera' | 'clock' | 'logError'> & {
  triggerStream: TriggerStream;
  cameraController: CameraController;
};

/** Takes one photo and journals the sound of `clip`. If the camera fails, the save makes that an audio recording. */
export async function capturePhoto(
  { camera, clock, logError, triggerStream, cameraController }: Dependencies,
  clip: Clip<RecordingOfKind<'photo'>>,
): Promise<void> {
  const { request, row, writer } = clip;

  async function takePhoto(lease: CameraLease): Promise<void> {
    const stopTorch = startTorch({ camera, clock }, row.camera, request.settings);
    const pendingPath = lease.takePhoto();
    writer.markCameraStart(getOffsetSec(clip, clock.getMonotonicMs()));
    const path = await pendingPath.catch((error: unknown) => {
      logError(`Taking photo ${row.id}`, error);
      lease.reportFault();
      return null;
    });
    await Promise.all([writer.collectCameraFile(path), runOnStop(clip, stopTorch)]);
  }

  await Promise.all([cameraController.leaseCamera(takePhoto), captureAudio(triggerStream, clip)]);
}
