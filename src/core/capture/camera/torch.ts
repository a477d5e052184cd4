import type { Adapters } from '../../../ports/adapters';
import type { CameraFacing } from '../../../ports/camera';
import type { Settings } from '../../settings/settings';

export const FLASH_SIGNAL_MS = 500;

/** Lights the rear camera's torch for the clip or for `FLASH_SIGNAL_MS`. The returned function turns it off. */
export function startTorch(
  { camera, clock }: Pick<Adapters, 'camera' | 'clock'>,
  facing: CameraFacing,
  { flashSignal, lightWhileRecording }: Settings,
): () => void {
  const cancelTimer = lightWhileRecording ? undefined : clock.startTimer(FLASH_SIGNAL_MS, stopTorch);

  function stopTorch(): void {
    cancelTimer?.();
    camera.setTorch(false);
  }

  if (facing === 'rear' && (flashSignal || lightWhileRecording)) camera.setTorch(true);
  return stopTorch;
}
