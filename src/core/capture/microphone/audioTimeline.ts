import { SAMPLE_RATE_HZ } from '../../../ports/microphone';
import { SECOND_MS } from '../../time/units';

/** Long enough to contain a buffer that arrived promptly, short enough to forget an earlier dropped buffer. */
const ESTIMATE_BUFFER_COUNT = 20;
/** A longer time without a buffer means that input has stalled. */
const MAX_DELIVERY_DELAY_MS = 500;

/** Relates the monotonic clock to the audio that one recorder run has delivered. */
export interface AudioTimeline {
  readonly startCallMs: number;
  addBuffer(sampleCount: number, arrivalMs: number): void;
  getDurationMs(): number;
  /** The monotonic time at which the microphone captured the last delivered sample. */
  getEndMs(): number;
  /** The same for the file, which runs on past the last delivered buffer until the stop call or a stall. */
  getFileEndMs(stopCallMs: number): number;
}

export function createAudioTimeline(startCallMs: number): AudioTimeline {
  /** Estimates of the time of the first sample. Delivery only ever adds delay, so the least is the best. */
  const originEstimatesMs: number[] = [];
  let durationMs = 0;

  function getEndMs(): number {
    return originEstimatesMs.length > 0 ? Math.min(...originEstimatesMs) + durationMs : startCallMs;
  }

  return {
    startCallMs,
    addBuffer(sampleCount, arrivalMs) {
      durationMs += (sampleCount * SECOND_MS) / SAMPLE_RATE_HZ;
      originEstimatesMs.push(arrivalMs - durationMs);
      if (originEstimatesMs.length > ESTIMATE_BUFFER_COUNT) originEstimatesMs.shift();
    },
    getDurationMs: () => durationMs,
    getEndMs,
    getFileEndMs: (stopCallMs) => (stopCallMs - getEndMs() <= MAX_DELIVERY_DELAY_MS ? stopCallMs : getEndMs()),
  };
}
