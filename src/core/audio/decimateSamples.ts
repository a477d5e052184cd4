interface Decimation {
  /** The mean of each full `factor` samples. The aliasing is harmless: a band is only compared with its own past. */
  decimatedSamples: Float32Array;
  /** The mean square of the input without its DC offset. A power of 1 is 0 dBFS. */
  inputPower: number;
}

/** Measures `inputPower` in the same pass, since reading `samples` is most of the cost on Hermes. */
export function decimateSamples(samples: Float32Array, factor: number): Decimation {
  const outputLength = Math.floor(samples.length / factor);
  const decimatedSamples = new Float32Array(outputLength);
  let sum = 0;
  let sumOfSquares = 0;
  for (let outputIndex = 0; outputIndex < outputLength; outputIndex++) {
    const startIndex = outputIndex * factor;
    const endIndex = startIndex + factor;
    let blockSum = 0;
    for (let index = startIndex; index < endIndex; index++) {
      const sample = samples[index]!;
      blockSum += sample;
      sumOfSquares += sample * sample;
    }
    decimatedSamples[outputIndex] = blockSum / factor;
    sum += blockSum;
  }
  for (const sample of samples.slice(outputLength * factor)) {
    sum += sample;
    sumOfSquares += sample * sample;
  }
  const sampleCount = Math.max(1, samples.length);
  return { decimatedSamples, inputPower: Math.max(0, sumOfSquares / sampleCount - (sum / sampleCount) ** 2) };
}
