import { BUFFER_DURATION_MS, BUFFER_SAMPLE_COUNT } from '../../src/ports/microphone';
import { convertLevelToRms } from '../signalMath';

/** Pole of the low-pass filter that turns hiss into the rumble of a room. */
const LOW_PASS_COEFFICIENT = 0.8;
const BACKGROUND_LEVEL_RANGE = 2;

export interface Sound {
  /** From 0 to 100. */
  level: number;
  durationMs: number;
  delayMs?: number;
}

/** Returns one microphone buffer of noise that measures `level`. */
export function generateNoise(level: number): Float32Array {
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

/**
 * Delivers a noise floor in real time, and returns a function that adds a sound to it. A timer drives it, because a
 * browser suspends an AudioContext until the first click.
 */
export function startGeneratedSound(
  getBackgroundLevel: () => number,
  onBuffer: (samples: Float32Array) => void,
): (sound: Sound) => void {
  /** The sound level of each coming buffer. A hole is background. */
  const queuedLevels: number[] = [];
  let nextBufferEndMs = performance.now() + BUFFER_DURATION_MS;

  function deliverDueBuffers(): void {
    while (nextBufferEndMs <= performance.now()) {
      const backgroundLevel = getBackgroundLevel() + (Math.random() - 0.5) * BACKGROUND_LEVEL_RANGE;
      onBuffer(generateNoise(Math.max(backgroundLevel, queuedLevels.shift() ?? backgroundLevel)));
      nextBufferEndMs += BUFFER_DURATION_MS;
    }
  }
  setInterval(deliverDueBuffers, BUFFER_DURATION_MS / 4);

  return ({ level, durationMs, delayMs = 0 }) => {
    const firstIndex = Math.ceil((performance.now() + delayMs - nextBufferEndMs) / BUFFER_DURATION_MS) + 1;
    for (let index = 0; index < durationMs / BUFFER_DURATION_MS; index++) queuedLevels[firstIndex + index] = level;
  };
}
