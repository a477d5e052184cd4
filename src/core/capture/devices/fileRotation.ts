import type { Clock } from '../../../ports/clock';
import { BUFFER_DURATION_MS } from '../../../ports/microphone';
import type { Observable } from '../../../ports/observable';
import { getMeterThreshold } from '../../audio/trigger';
import { getTriggerConfig } from '../../settings/settings';
import { MINUTE_MS } from '../../time/units';
import type { AudioStream } from '../audioStream/audioStream';
import type { CaptureState } from '../captureState';
import type { AudioReading, TriggerStream } from '../triggerStream';

/** From this duration on, the file is replaced after `QUIET_BEFORE_ROTATION_MS` without a loud buffer. */
const ROTATION_DURATION_MS = 30 * MINUTE_MS;
const QUIET_BEFORE_ROTATION_MS = 10_000;
/** From this duration on, one quiet buffer is enough. A ticking clock would otherwise prevent rotation all night. */
export const MAX_FILE_DURATION_MS = 32 * MINUTE_MS;

/** True if `reading` is louder than most of `recentReadings`, as the onset of a sound that has not fired yet is. */
function isPossibleOnset(reading: AudioReading, recentReadings: readonly AudioReading[]): boolean {
  return recentReadings.filter(({ meterLevel }) => meterLevel < reading.meterLevel).length > recentReadings.length / 2;
}

/**
 * In Video mode, replaces the recorder's growing AAC file. The restart loses the pre-roll and any undelivered buffer, so
 * it waits for a quiet and current reading outside a clip.
 */
export function connectFileRotation(
  clock: Clock,
  audioStream: AudioStream,
  triggerStream: TriggerStream,
  captureStore: Observable<CaptureState>,
): void {
  let lastLoudMs = -Infinity;

  triggerStream.subscribeToReadings((reading) => {
    const { activeSettings, phase } = captureStore.getState();
    if (activeSettings === null || (phase !== 'armed' && phase !== 'startDelay')) return;
    if (reading.meterLevel >= getMeterThreshold(getTriggerConfig(activeSettings))) lastLoudMs = reading.endMs;
    const durationMs = audioStream.getFileDurationMs();
    if (durationMs < ROTATION_DURATION_MS) return;

    const requiredQuietMs = durationMs < MAX_FILE_DURATION_MS ? QUIET_BEFORE_ROTATION_MS : 0;
    const isQuiet = reading.endMs - lastLoudMs > requiredQuietMs;
    const isCurrent = clock.getMonotonicMs() - reading.endMs < BUFFER_DURATION_MS;
    if (isQuiet && isCurrent && !isPossibleOnset(reading, triggerStream.getRecentReadings())) {
      audioStream.restartRecorder();
    }
  });
}
