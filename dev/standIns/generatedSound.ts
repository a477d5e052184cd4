import { BUFFER_DURATION_MS, BUFFER_SAMPLE_COUNT } from '../../src/ports/microphone';
import { convertLevelToRms } from '../signalMath';
import { synthesizeSound, type SoundName } from '../synthesizeSound';
import type { PreviewClock } from './previewClock';

/** Pole of the low-pass filter that is applied to white noise. */
const LOW_PASS_COEFFICIENT = 0.8;
/** Of skipped time. The app's writes and saves advance only during a yield. */
const FAST_FORWARD_YIELD_INTERVAL_MS = 5000;

export interface Sound {
  /** It repeats for `durationMs`. The default is noise. */
  name?: SoundName;
  /** From 0 to 100. */
  level: number;
  durationMs: number;
  delayMs?: number;
}

/** Returns one microphone buffer of noise that measures `level`. */
function generateNoise(level: number): Float32Array {
  const samples = new Float32Array(BUFFER_SAMPLE_COUNT);
  let sample = 0;
  let sumOfSquares = 0;
  for (let index = 0; index < samples.length; index++) {
    sample = LOW_PASS_COEFFICIENT * sample + Math.random() - 0.5;
    samples[index] = sample;
    sumOfSquares += sample * sample;
  }
  const gain = convertLevelToRms(level) / Math.sqrt(sumOfSquares / samples.length);
  return samples.map((value) => value * gain);
}

function generateBuffers({ name, level, durationMs }: Sound): Float32Array[] {
  const length = Math.ceil(durationMs / BUFFER_DURATION_MS);
  if (name === undefined) return Array.from({ length }, () => generateNoise(level));

  const period = synthesizeSound(name);
  const gain = convertLevelToRms(level);
  return Array.from({ length }, (_, bufferIndex) =>
    new Float32Array(BUFFER_SAMPLE_COUNT).map(
      (_, index) => gain * period[(bufferIndex * BUFFER_SAMPLE_COUNT + index) % period.length]!,
    ),
  );
}

export interface GeneratedSoundControls {
  /** Mixes `sound` into the generated noise floor, but not into the input of the computer's microphone. */
  makeSound: (sound: Sound) => void;
  /** Delivers `durationMs` of buffers as fast as possible, and advances the app's clock with each. */
  fastForward: (durationMs: number) => Promise<void>;
}

/** Delivers a noise floor in real time, from a timer, because a browser suspends an AudioContext until the first click. */
export function startGeneratedSound(
  clock: PreviewClock,
  getBackgroundLevel: () => number,
  onBuffer: (samples: Float32Array) => void,
): GeneratedSoundControls {
  /** The sum of the sounds in each coming buffer. It is sparse. */
  const queuedBuffers: Float32Array[] = [];
  let nextBufferEndMs = clock.getMonotonicMs() + BUFFER_DURATION_MS;

  function deliverDueBuffers(): void {
    while (nextBufferEndMs <= clock.getMonotonicMs()) {
      onBuffer(mixBuffers(generateNoise(getBackgroundLevel()), queuedBuffers.shift()));
      nextBufferEndMs += BUFFER_DURATION_MS;
    }
  }
  setInterval(deliverDueBuffers, BUFFER_DURATION_MS / 4);

  return {
    makeSound(sound) {
      const startMs = clock.getMonotonicMs() + (sound.delayMs ?? 0);
      const firstIndex = Math.ceil((startMs - nextBufferEndMs) / BUFFER_DURATION_MS) + 1;
      for (const [index, samples] of generateBuffers(sound).entries()) {
        queuedBuffers[firstIndex + index] = mixBuffers(samples, queuedBuffers[firstIndex + index]);
      }
    },
    async fastForward(durationMs) {
      for (let skippedMs = 0; skippedMs < durationMs; skippedMs += BUFFER_DURATION_MS) {
        clock.skipTime(BUFFER_DURATION_MS);
        deliverDueBuffers();
        if (skippedMs % FAST_FORWARD_YIELD_INTERVAL_MS === 0) await clock.yieldToEventLoop();
      }
    },
  };
}

function mixBuffers(first: Float32Array, second: Float32Array | undefined): Float32Array {
  return second ? first.map((sample, index) => sample + second[index]!) : first;
}
