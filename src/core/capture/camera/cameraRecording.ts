import type { Adapters } from '../../../ports/adapters';
import { startInterval } from '../../time/timers';
import { applyForegroundTimeout } from '../../time/foregroundTimeout';

/** iOS can lose a stop call that precedes the first frame. */
const STOP_REPEAT_INTERVAL_MS = 500;
const STOP_TIMEOUT_MS = 10_000;

/** One call of `Camera.recordVideo`. */
export interface CameraRecordingHandle {
  readonly startCallMs: number;
  /** Resolves when the recording has ended or failed. */
  readonly ended: Promise<void>;
  hasEnded(): boolean;
  /** Resolves with the file's path. Rejects if the camera failed or did not stop in time. */
  stopRecording(): Promise<string>;
}

type Dependencies = Pick<Adapters, 'camera' | 'clock' | 'appVisibility'>;

export function startCameraRecording({ camera, clock, appVisibility }: Dependencies): CameraRecordingHandle {
  const pendingPath = camera.recordVideo();
  let hasEnded = false;

  function markEnded(): void {
    hasEnded = true;
  }

  return {
    startCallMs: clock.getMonotonicMs(),
    ended: pendingPath.then(markEnded, markEnded),
    hasEnded: () => hasEnded,
    stopRecording() {
      if (hasEnded) return pendingPath;
      camera.stopRecording();
      const cancelRepeat = startInterval(clock, STOP_REPEAT_INTERVAL_MS, () => camera.stopRecording());
      const stopPromise = applyForegroundTimeout(
        { clock, appVisibility },
        'camera.stopRecording',
        STOP_TIMEOUT_MS,
        pendingPath,
      );
      return stopPromise.finally(cancelRepeat);
    },
  };
}
