import { BUFFER_SAMPLE_COUNT, SAMPLE_RATE_HZ } from '../src/ports/microphone';

/** Zero crossings of the sinc kernel on each side of its centre. */
const ZERO_CROSSING_COUNT = 16;

/** A Hann-windowed sinc whose centre is `fraction` (0 to 1) of a sample after tap `radius - 1`. */
function createKernel(fraction: number, radius: number, cutoffRatio: number): Float32Array {
  return Float32Array.from({ length: 2 * radius }, (_, tapIndex) => {
    const distance = tapIndex - (radius - 1) - fraction;
    const angle = Math.PI * distance * cutoffRatio;
    return (
      cutoffRatio * (angle === 0 ? 1 : Math.sin(angle) / angle) * Math.cos((Math.PI * distance) / (2 * radius)) ** 2
    );
  });
}

/** Converts mono `chunks` at `inputRateHz` to whole microphone buffers, as the audio library does on a phone. */
export async function* resampleBuffers(
  chunks: AsyncIterable<Float32Array>,
  inputRateHz: number,
): AsyncGenerator<Float32Array> {
  const cutoffRatio = Math.min(1, SAMPLE_RATE_HZ / inputRateHz);
  // At equal rates the kernel is a unit impulse.
  const radius = inputRateHz === SAMPLE_RATE_HZ ? 1 : Math.ceil(ZERO_CROSSING_COUNT / cutoffRatio);
  const kernelsByPhase: Float32Array[] = [];
  let input = new Float32Array(radius - 1);
  let buffer = new Float32Array(BUFFER_SAMPLE_COUNT);
  let sampleCount = 0;
  /** The next output's position after input sample `radius - 1`, in units of 1 / `SAMPLE_RATE_HZ` input samples. */
  let phase = 0;

  function* processChunk(chunk: Float32Array): Generator<Float32Array> {
    const samples = new Float32Array(input.length + chunk.length);
    samples.set(input);
    samples.set(chunk, input.length);
    let startIndex = 0;
    while (startIndex + 2 * radius <= samples.length) {
      const kernel = (kernelsByPhase[phase] ??= createKernel(phase / SAMPLE_RATE_HZ, radius, cutoffRatio));
      let sum = 0;
      for (let tapIndex = 0; tapIndex < kernel.length; tapIndex++)
        sum += kernel[tapIndex]! * samples[startIndex + tapIndex]!;
      buffer[sampleCount++] = sum;
      startIndex += Math.floor((phase + inputRateHz) / SAMPLE_RATE_HZ);
      phase = (phase + inputRateHz) % SAMPLE_RATE_HZ;
      if (sampleCount < BUFFER_SAMPLE_COUNT) continue;
      yield buffer;
      buffer = new Float32Array(BUFFER_SAMPLE_COUNT);
      sampleCount = 0;
    }
    input = samples.slice(startIndex);
  }

  for await (const chunk of chunks) yield* processChunk(chunk);
  yield* processChunk(new Float32Array(radius));
}
