import type { Unsubscribe } from './observable';

/** Of the buffers. The AAC file has its own, higher rate. */
export const SAMPLE_RATE_HZ = 16_000;
/** Of the AAC file. */
export const AUDIO_BITS_PER_SEC = 128_000;
export const BUFFER_DURATION_MS = 100;
export const BUFFER_SAMPLE_COUNT = (SAMPLE_RATE_HZ * BUFFER_DURATION_MS) / 1000;

/**
 * - `inputLost`: iOS suspended the microphone for an alarm, a call or a voice assistant, without saying which. No
 *   buffer arrives until `resume`. Android reports none of these: it records an alarm, and delivers zeros in a call.
 * - `ended`: that interruption is over. iOS does not always send it.
 * - `inputChanged`: Android replaced or lost the input device. No buffer arrives until `stop`, then `start`. `resume`
 *   only reports it again.
 */
export type AudioInterruption = 'inputLost' | 'ended' | 'inputChanged';

/**
 * The only client of the phone's microphone. It never stops another app's playback. Calls must not overlap, and none
 * has a timeout of its own.
 */
export interface Microphone {
  /**
   * Starts delivering buffers. With an `outputPath` (a `FileStore` path that ends in `.m4a`) it also writes AAC there.
   * Rejects if the microphone cannot start, which on iOS includes every call from the background.
   */
  start(outputPath: string | null): Promise<void>;
  /**
   * Continues a started microphone, and its file, after `inputLost` or a `pause` action. It works in the background.
   * Rejects while the system withholds the input; only a buffer proves success. Before `ended` it can cut off a ringing
   * alarm, as can `start`. Does nothing when the microphone is stopped or running.
   */
  resume(): Promise<void>;
  /** Resolves when the file is closed; it is unreadable before that. Does nothing when stopped. */
  stop(): Promise<void>;
  /** Deactivates the audio session, which `stop` keeps for a fast restart. Call it after the last `stop`. */
  releaseSession(): Promise<void>;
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
  /**
   * Plays one tone of `BEEP_DURATION_MS`. On iOS, starting or stopping the microphone cuts it off, and nothing plays in
   * the background.
   */
  playBeep(): void;
}
