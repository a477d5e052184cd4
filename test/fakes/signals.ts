import { convertLevelToRms, createRandom } from '../../dev/signalMath';
import { createTrigger } from '../../src/core/audio/createTrigger';
import { BUFFER_DURATION_MS, BUFFER_SAMPLE_COUNT, SAMPLE_RATE_HZ } from '../../src/ports/microphone';

const NOISE_POOL_SIZE = 64;
/** Outweighs float32 rounding, so that a buffer created at a threshold never measures just below it. */
const ROUNDING_MARGIN = 1 + 1e-8;

const getRandom = createRandom(20_250_101);

function createUnitNoise(): Float64Array {
  const values = new Float64Array(BUFFER_SAMPLE_COUNT).map(() => getRandom());
  const mean = values.reduce((sum, value) => sum + value) / values.length;
  const samples = values.map((value) => value - mean);
  const rms = Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
  return samples.map((sample) => sample / rms);
}

const noisePool = Array.from({ length: NOISE_POOL_SIZE }, createUnitNoise);

/** Returns one microphone buffer of seeded white noise at `level`. A negative `level` continues below the scale. */
export function createNoiseBuffer(level: number): Float32Array {
  const noise = noisePool[Math.floor(getRandom() * NOISE_POOL_SIZE)]!;
  const gain = convertLevelToRms(level) * ROUNDING_MARGIN;
  const samples = new Float32Array(noise.length);
  for (let index = 0; index < noise.length; index++) samples[index] = noise[index]! * gain;
  return samples;
}

/** Returns 100 ms of a sine at `level`. Consecutive buffers join without a click if `frequencyHz` is a multiple of 10. */
export function createToneBuffer(level: number, frequencyHz: number, sampleRateHz = SAMPLE_RATE_HZ): Float32Array {
  const amplitude = convertLevelToRms(level) * Math.SQRT2;
  const radiansPerSample = (2 * Math.PI * frequencyHz) / sampleRateHz;
  // Jest's sandbox makes each read of a global slow.
  const { sin } = Math;
  return new Float32Array((sampleRateHz * BUFFER_DURATION_MS) / 1000).map(
    (_, index) => amplitude * sin(radiansPerSample * index),
  );
}

/** Returns the `level` that the trigger reads for each of `buffers`. */
export function measureLevels(buffers: readonly Float32Array[]): number[] {
  const trigger = createTrigger({ mode: 'level', threshold: 0 }, SAMPLE_RATE_HZ);
  return buffers.map((samples) => trigger.processBuffer(samples).level);
}

export function mixBuffers(first: Float32Array, second: Float32Array): Float32Array {
  return first.map((sample, index) => sample + second[index]!);
}
