import type { Adapters } from '../../../ports/adapters';
import type { RecordingOfKind } from '../../library/recording';
import type { Notices } from '../../notices';
import { waitForDelay } from '../../time/timers';
import type { AudioStream } from '../audioStream/audioStream';
import type { CameraController, CameraLease } from '../camera/cameraController';
import type { CameraRecordingHandle } from '../camera/cameraRecording';
import { startTorch } from '../camera/torch';
import type { TriggerStream } from '../triggerStream';
import { captureAudio } from './captureAudio';
import { getOffsetSec, runOnStop, waitForStop, type Clip } from './clip';

/** Android rejects a recording that is stopped before its first frame. */
const MIN_VIDEO_DURATION_MS = 1000;

type Dependencies = Pick<Adapters, 'camera' | 'clock' | 'appVisibility' | 'logError'> & {
  audioStream: AudioStream;
  triggerStream: TriggerStream;
  cameraController: CameraController;
  notices: Notices;
};

/**
 * Records the muted camera, the recorder's AAC file as its soundtrack, and the journal as a safety copy of the sound.
 * After a camera fault the sound goes on until the clip ends.
 */
export async function captureVideo(
  { camera, clock, appVisibility, logError, audioStream, triggerStream, cameraController, notices }: Dependencies,
  clip: Clip<RecordingOfKind<'video'>>,
): Promise<void> {
  const { request, row, writer, stopController } = clip;

  async function recordSoundtrack(): Promise<void> {
    const file = request.hasSound ? audioStream.claimFile() : null;
    if (file === null) return;
    const timing = { path: file.path, startCallOffsetSec: getOffsetSec(clip, file.startMs) };
    writer.setRecorderFile({ ...timing, endOffsetSec: null });
    await runOnStop(clip, () => {
      writer.setRecorderFile({ ...timing, endOffsetSec: getOffsetSec(clip, file.getEndMs()) });
      return file.close();
    });
  }

  /** Resolves with `null` if the camera reported no file. */
  async function stopCamera(recording: CameraRecordingHandle): Promise<string | null> {
    // In the background the system has already stopped the camera, and a timer may not fire.
    if (!recording.hasEnded() && appVisibility.getState() === 'foreground') {
      const remainingMs = recording.startCallMs + MIN_VIDEO_DURATION_MS - clock.getMonotonicMs();
      if (remainingMs > 0) await Promise.race([waitForDelay(clock, remainingMs), recording.ended]);
      if (!recording.hasEnded()) writer.markVideoStop(getOffsetSec(clip, clock.getMonotonicMs()));
    }
    return recording.stopRecording().catch((error: unknown) => {
      logError(`Recording video ${row.id}`, error);
      return null;
    });
  }

  async function recordFrames(lease: CameraLease): Promise<void> {
    if (stopController.signal.aborted) return;
    const recording = lease.startVideo();
    const stopTorch = startTorch({ camera, clock }, row.camera, request.settings);
    writer.markCameraStart(getOffsetSec(clip, recording.startCallMs));

    await Promise.race([waitForStop(clip), recording.ended]);
    const hasEndedEarly = !stopController.signal.aborted;
    stopTorch();
    const path = await stopCamera(recording);
    if (hasEndedEarly || path === null) lease.reportFault();
    if (hasEndedEarly && path !== null) notices.addNotice('captureCutShort');
    await writer.collectCameraFile(path);
  }

  // The camera is first, so that no other work delays its start.
  await Promise.all([
    cameraController.leaseCamera(recordFrames),
    recordSoundtrack(),
    captureAudio(triggerStream, clip),
  ]);
}
