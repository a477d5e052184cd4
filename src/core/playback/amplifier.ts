/** 24 dB. */
const MAX_GAIN = 16;
/** About -1 dBFS in 16-bit PCM. */
export const MAX_OUTPUT_AMPLITUDE = 29_000;
/** 16 ms at 16 kHz: over half a period at 35 Hz, so that every block of a bass note has its peak. */
export const BLOCK_SAMPLE_COUNT = 256;
/** After a loud block the gain rises by this factor per block, which is about 10 dB a second. */
const RELEASE_FACTOR = 1.02;

/**
 * Returns a function that amplifies consecutive chunks of mono PCM in place. The gain is `MAX_GAIN`, and a limiter
 * lowers it for each block that would exceed `MAX_OUTPUT_AMPLITUDE`. It is never below 1.
 */
export function createAmplifier(): (samples: Int16Array) => void {
  let previousGain = MAX_GAIN;

  return function amplifySamples(samples) {
    for (let startIndex = 0; startIndex < samples.length; startIndex += BLOCK_SAMPLE_COUNT) {
      const endIndex = Math.min(samples.length, startIndex + BLOCK_SAMPLE_COUNT);
      let peakAmplitude = 1;
      for (let index = startIndex; index < endIndex; index++) {
        const sample = samples[index]!;
        if (sample > peakAmplitude) peakAmplitude = sample;
        else if (-sample > peakAmplitude) peakAmplitude = -sample;
      }
      const gain = Math.max(1, Math.min(MAX_GAIN, MAX_OUTPUT_AMPLITUDE / peakAmplitude, previousGain * RELEASE_FACTOR));
      for (let index = startIndex; index < endIndex; index++) samples[index]! *= gain;
      previousGain = gain;
    }
  };
}
