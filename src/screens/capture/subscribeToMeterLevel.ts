import type { AudioInput } from '../../core/capture/microphone/audioInput';
import type { CancelTimer, Clock } from '../../ports/clock';
import type { Unsubscribe } from '../../ports/observable';

const READING_TIMEOUT_MS = 600;

/** Reports each meter level, and 0 when the readings stop, so that a dead microphone never looks alive. */
export function subscribeToMeterLevel(
  audioInput: AudioInput,
  clock: Clock,
  listener: (meterLevel: number) => void,
): Unsubscribe {
  let cancelTimer: CancelTimer | undefined;
  const unsubscribe = audioInput.subscribeToReadings(({ meterLevel }) => {
    cancelTimer?.();
    cancelTimer = clock.startTimer(READING_TIMEOUT_MS, () => listener(0));
    listener(meterLevel);
  });
  return () => {
    cancelTimer?.();
    unsubscribe();
  };
}
