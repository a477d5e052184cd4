import type { Unsubscribe } from './observable';

export const SAMPLE_RATE_HZ = 48_000;
export const AUDIO_BITS_PER_SEC = 128_000;
export const BUFFER_DURATION_MS = 100;
export const BUFFER_SAMPLE_COUNT = (SAMPLE_RATE_HZ * BUFFER_DURATION_MS) / 1000;

/**
 * - `inputLost`: iOS gave the microphone to a call or another app. It delivers nothing until `stop`, then `start`.
 * - `focusLost`: Android lost audio focus, to a call or an alarm alike. The microphone keeps running.
 * - `ended`: the interruption is over. iOS does not always send it.
 */
export type AudioInterruption = 'inputLost' | 'focusLost' | 'ended';

/** The only client of the phone's microphone. Calls must not overlap, and none has a timeout of its own. */
export interface Microphone {
  /**
   * Starts delivering buffers. With an `outputPath` (a `FileStore` path that ends in `.m4a`) it also writes mono AAC
   * there. Rejects if the microphone cannot start.
   */
  start(outputPath: string | null): Promise<void>;
  /** Resolves when the file is closed; it is unreadable before that. Does nothing when stopped. */
  stop(): Promise<void>;
  /**
   * Delivers contiguous mono PCM in [-1, 1], `BUFFER_SAMPLE_COUNT` samples at a time. What has not been delivered by
   * `stop` reaches only the file. The file and this callback drop buffers independently. `samples` is valid only during
   * the call.
   */
  subscribeToBuffers(listener: (samples: Float32Array) => void): Unsubscribe;
  subscribeToInterruptions(listener: (interruption: AudioInterruption) => void): Unsubscribe;
}

export const BEEP_DURATION_MS = 120;

export interface Beeper {
  /** Plays one tone of `BEEP_DURATION_MS`. On iOS, starting or stopping the microphone cuts it off. */
  playBeep(): void;
}
