import { BUFFER_DURATION_MS, BUFFER_SAMPLE_COUNT } from '../../src/ports/microphone';
import { convertLevelToRms } from '../signalMath';
import { synthesizeSound, type SoundName } from '../synthesizeSound';

/** Pole of the low-pass filter that is applied to white noise. */
const LOW_PASS_COEFFICIENT = 0.8;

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

/**
 * Delivers a noise floor in real time, and returns a function that adds a sound to it. A timer drives it, because a
 * browser suspends an AudioContext until the first click.
 */
export function startGeneratedSound(
  getBackgroundLevel: () => number,
  onBuffer: (samples: Float32Array) => void,
): (sound: Sound) => void {
  /** The sum of the sounds in each coming buffer. It is sparse. */
  const queuedBuffers: Float32Array[] = [];
  let nextBufferEndMs = performance.now() + BUFFER_DURATION_MS;

  function deliverDueBuffers(): void {
    while (nextBufferEndMs <= performance.now()) {
      onBuffer(mixBuffers(generateNoise(getBackgroundLevel()), queuedBuffers.shift()));
      nextBufferEndMs += BUFFER_DURATION_MS;
    }
  }
  setInterval(deliverDueBuffers, BUFFER_DURATION_MS / 4);

  return (sound) => {
    const startMs = performance.now() + (sound.delayMs ?? 0);
    const firstIndex = Math.ceil((startMs - nextBufferEndMs) / BUFFER_DURATION_MS) + 1;
    for (const [index, samples] of generateBuffers(sound).entries()) {
      queuedBuffers[firstIndex + index] = mixBuffers(samples, queuedBuffers[firstIndex + index]);
    }
  };
}

function mixBuffers(first: Float32Array, second: Float32Array | undefined): Float32Array {
  return second ? first.map((sample, index) => sample + second[index]!) : first;
}
