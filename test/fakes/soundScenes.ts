import { createRandom } from '../../dev/signalMath';
import { synthesizeSound, type SoundName } from '../../dev/synthesizeSound';
import { BUFFER_SAMPLE_COUNT, SAMPLE_RATE_HZ } from '../../src/ports/microphone';

const LEAD_IN_SEC = 3;
const INTERVAL_SEC = 1.7;
const NOISE_AMPLITUDE = 0.002;
const HUM_RADIANS_PER_SAMPLE = (2 * Math.PI * 200) / SAMPLE_RATE_HZ;

/** Jest's sandbox makes each read of a global slow. */
const { floor, sin } = Math;

export interface SceneOptions {
  /** The RMS of each sound. */
  gain?: number;
  /** Scales pitch and tempo. At least 1. */
  speed?: number;
  /** Of a steady hum that is added to the background noise. */
  humAmplitude?: number;
}

/** Returns 3 s of background, then each of `soundNames` followed by a pause. */
export function generateScene(
  soundNames: readonly SoundName[],
  { gain = 0.03, speed = 1, humAmplitude = 0 }: SceneOptions = {},
): Float32Array {
  const getRandom = createRandom(20_270_108);
  const getStartIndex = (soundIndex: number): number =>
    Math.round((LEAD_IN_SEC + soundIndex * INTERVAL_SEC) * SAMPLE_RATE_HZ);
  const samples = new Float32Array(getStartIndex(soundNames.length)).map(
    (_, index) => NOISE_AMPLITUDE * (2 * getRandom() - 1) + humAmplitude * sin(HUM_RADIANS_PER_SAMPLE * index),
  );
  soundNames.forEach((name, soundIndex) => {
    const sound = synthesizeSound(name);
    let outputIndex = getStartIndex(soundIndex);
    for (let position = 0; position < sound.length - 1; position += speed) {
      const index = floor(position);
      samples[outputIndex++]! += gain * (sound[index]! + (position - index) * (sound[index + 1]! - sound[index]!));
    }
  });
  return samples;
}

export function splitIntoBuffers(samples: Float32Array): Float32Array[] {
  return Array.from({ length: samples.length / BUFFER_SAMPLE_COUNT }, (_, index) =>
    samples.subarray(index * BUFFER_SAMPLE_COUNT, (index + 1) * BUFFER_SAMPLE_COUNT),
  );
}
