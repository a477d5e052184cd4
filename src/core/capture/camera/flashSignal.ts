import type { Adapters } from '../../../ports/adapters';

export const FLASH_SIGNAL_MS = 500;

/** Turns the torch on for `FLASH_SIGNAL_MS`. The returned function turns it off sooner. */
export function startFlashSignal({ camera, clock }: Pick<Adapters, 'camera' | 'clock'>): () => void {
  const cancelTimer = clock.startTimer(FLASH_SIGNAL_MS, endFlashSignal);

  function endFlashSignal(): void {
    cancelTimer();
    camera.setTorch(false);
  }

  camera.setTorch(true);
  return endFlashSignal;
}
