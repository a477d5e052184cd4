import { BUFFER_SAMPLE_COUNT } from '../../src/ports/microphone';

const NOISE_POOL_SIZE = 64;
/** Outweighs float32 rounding, so that a buffer created at a threshold never measures just below it. */
const ROUNDING_MARGIN = 1 + 1e-8;

/** Returns a Park-Miller generator of numbers in (0, 1). */
function createRandom(seed: number): () => number {
  let state = seed;
  return () => {
    state = (state * 48_271) % 2_147_483_647;
    return state / 2_147_483_647;
  };
}

/** The inverse of the level formula, without its clamp. */
function convertLevelToRms(level: number): number {
  return 10 ** ((level * 0.6 - 60) / 20);
}

const getRandom = createRandom(20_250_101);

function createUnitNoise(): Float64Array {
  const samples = new Float64Array(BUFFER_SAMPLE_COUNT).map(() => getRandom() - 0.5);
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
