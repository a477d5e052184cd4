import { BUFFER_DURATION_MS } from '../../../ports/microphone';

/** Long enough to contain a buffer that arrived promptly, short enough to follow the drift of the audio clock. */
const ORIGIN_ESTIMATE_COUNT = 20;
/** A buffer that arrives later than this was delayed by a busy JS thread, or follows a dropout. */
const MAX_LATENCY_MS = 250;
/** Delayed buffers catch up in a burst. This many late arrivals at the microphone's own pace mean a dropout. */
const DROPOUT_ARRIVAL_COUNT = 3;
const MIN_PACED_INTERVAL_MS = 0.8 * BUFFER_DURATION_MS;

export interface AudioBuffer {
  samples: Float32Array;
  /** True for the first buffer after a start, a restart or a gap without buffers. */
  isAfterDiscontinuity: boolean;
  /** Monotonic time of the last sample. */
  endMs: number;
}

interface Arrival {
  samples: Float32Array;
  arrivalMs: number;
}

/** Gives buffers their capture time, and finds the dropouts that the microphone does not report. */
interface BufferTimeline {
  /** Returns no `buffers` while it is undecided whether a late one follows a dropout, and then all of them. */
  addArrival(arrival: Arrival): { buffers: AudioBuffer[]; isAfterDropout: boolean };
}

/** True if all of `buffer` was captured after `timeMs`, whenever it arrived. */
export function isCapturedAfter(buffer: AudioBuffer, timeMs: number): boolean {
  return buffer.endMs - BUFFER_DURATION_MS >= timeMs;
}

function countPacedArrivals(arrivals: readonly Arrival[]): number {
  const intervalsMs = arrivals.slice(1).map(({ arrivalMs }, index) => arrivalMs - arrivals[index]!.arrivalMs);
  return intervalsMs.filter((intervalMs) => intervalMs >= MIN_PACED_INTERVAL_MS).length;
}

export function createBufferTimeline(): BufferTimeline {
  /** The arrivals that `addArrival` has not returned yet, because they were late. */
  const pendingArrivals: Arrival[] = [];
  /** Estimates of the time of the first sample. Delivery only adds delay, so the minimum is the most accurate. */
  let originEstimatesMs: number[] = [];
  let bufferCount = 0;

  function estimateOriginMs(arrivalMs: number): number {
    return arrivalMs - (bufferCount + pendingArrivals.length) * BUFFER_DURATION_MS;
  }

  return {
    addArrival(arrival) {
      pendingArrivals.push(arrival);
      // The minimum of no estimates is `Infinity`, so the first arrival is never late.
      const isLate = estimateOriginMs(arrival.arrivalMs) - Math.min(...originEstimatesMs) > MAX_LATENCY_MS;
      if (isLate) {
        if (countPacedArrivals(pendingArrivals) < DROPOUT_ARRIVAL_COUNT) return { buffers: [], isAfterDropout: false };
        // A dropout: the timeline starts again at `pendingArrivals[0]`.
        originEstimatesMs = [];
        bufferCount = 0;
      }

      originEstimatesMs = [...originEstimatesMs, estimateOriginMs(arrival.arrivalMs)].slice(-ORIGIN_ESTIMATE_COUNT);
      const originMs = Math.min(...originEstimatesMs);
      const buffers = pendingArrivals.splice(0).map(({ samples }, index) => ({
        samples,
        isAfterDiscontinuity: bufferCount + index === 0,
        endMs: originMs + (bufferCount + index + 1) * BUFFER_DURATION_MS,
      }));
      bufferCount += buffers.length;
      return { buffers, isAfterDropout: isLate };
    },
  };
}
