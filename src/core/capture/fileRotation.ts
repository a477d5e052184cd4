import type { Observable } from '../../ports/observable';
import { getMeterThreshold } from '../audio/trigger';
import { getTriggerConfig } from '../settings/settings';
import { MINUTE_MS } from '../time/units';
import type { AudioStream } from './audioStream/audioStream';
import type { CaptureState } from './captureState';
import type { TriggerStream } from './triggerStream';

/**
 * From this duration on, the file is replaced after `QUIET_BEFORE_ROTATION_MS` without a loud buffer. A save parses the
 * file's index in one synchronous step of mediabunny, which takes about 2 ms per minute of AAC on Hermes.
 */
const ROTATION_DURATION_MS = 5 * MINUTE_MS;
const QUIET_BEFORE_ROTATION_MS = 10_000;
/** From this duration on, one quiet buffer is enough. A ticking clock would otherwise prevent rotation all night. */
export const MAX_FILE_DURATION_MS = 7 * MINUTE_MS;

/** In Video mode, replaces the recorder's growing AAC file at a quiet moment outside a clip. */
export function connectFileRotation(
  audioStream: AudioStream,
  triggerStream: TriggerStream,
  captureStore: Observable<CaptureState>,
): void {
  let lastLoudMs = -Infinity;

  triggerStream.subscribeToReadings(({ meterLevel, endMs }) => {
    const { activeSettings, phase } = captureStore.getState();
    if (activeSettings === null || (phase !== 'armed' && phase !== 'startDelay')) return;
    if (meterLevel >= getMeterThreshold(getTriggerConfig(activeSettings))) lastLoudMs = endMs;
    const durationMs = audioStream.getFileDurationMs();
    const requiredQuietMs = durationMs < MAX_FILE_DURATION_MS ? QUIET_BEFORE_ROTATION_MS : 0;
    if (durationMs >= ROTATION_DURATION_MS && endMs - lastLoudMs > requiredQuietMs) audioStream.restartRecorder();
  });
}
