/**
 * Returns a second-order Butterworth high-pass filter for one stream. It writes `input.length` samples to `output`. A
 * DC offset that is present from the first sample on causes no transient.
 */
export function createHighPassFilter(
  cutoffHz: number,
  sampleRateHz: number,
): (input: Float32Array, output: Float32Array) => void {
  const warpedCutoff = Math.tan((Math.PI * cutoffHz) / sampleRateHz);
  const gain = 1 / (1 + Math.SQRT2 * warpedCutoff + warpedCutoff ** 2);
  const feedback1 = 2 * (warpedCutoff ** 2 - 1) * gain;
  const feedback2 = (1 - Math.SQRT2 * warpedCutoff + warpedCutoff ** 2) * gain;
  let state: [number, number] | undefined;

  return (input, output) => {
    const sampleCount = input.length;
    if (sampleCount === 0) return;
    let [delay1, delay2] = state ?? [-gain * input[0]!, gain * input[0]!];
    for (let index = 0; index < sampleCount; index++) {
      const scaledSample = gain * input[index]!;
      const filteredSample = scaledSample + delay1;
      delay1 = delay2 - 2 * scaledSample - feedback1 * filteredSample;
      delay2 = scaledSample - feedback2 * filteredSample;
      output[index] = filteredSample;
    }
    state = [delay1, delay2];
  };
}
