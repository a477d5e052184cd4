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
  if (inputRateHz === SAMPLE_RATE_HZ) {
    for await (const chunk of chunks) if (chunk.length === BUFFER_SAMPLE_COUNT) yield chunk;
    return;
  }
  // tsx compiles each read of an import to a getter call, which is too slow for a loop over samples.
  const outputRateHz = SAMPLE_RATE_HZ;
  const cutoffRatio = Math.min(1, outputRateHz / inputRateHz);
  const radius = Math.ceil(ZERO_CROSSING_COUNT / cutoffRatio);
  const kernelsByPhase: Float32Array[] = [];
  let input = new Float32Array(radius - 1);
  let buffer = new Float32Array(BUFFER_SAMPLE_COUNT);
  let sampleCount = 0;
  /** The next output's position after input sample `radius - 1`, in units of 1 / `outputRateHz` input samples. */
  let phase = 0;

  function* processChunk(chunk: Float32Array): Generator<Float32Array> {
    const samples = new Float32Array(input.length + chunk.length);
    samples.set(input);
    samples.set(chunk, input.length);
    let startIndex = 0;
    while (startIndex + 2 * radius <= samples.length) {
      const kernel = (kernelsByPhase[phase] ??= createKernel(phase / outputRateHz, radius, cutoffRatio));
      let sum = 0;
      for (let tapIndex = 0; tapIndex < kernel.length; tapIndex++)
        sum += kernel[tapIndex]! * samples[startIndex + tapIndex]!;
      buffer[sampleCount++] = sum;
      startIndex += Math.floor((phase + inputRateHz) / outputRateHz);
      phase = (phase + inputRateHz) % outputRateHz;
      if (sampleCount < buffer.length) continue;
      yield buffer;
      buffer = new Float32Array(BUFFER_SAMPLE_COUNT);
      sampleCount = 0;
    }
    input = samples.slice(startIndex);
  }

  for await (const chunk of chunks) yield* processChunk(chunk);
  yield* processChunk(new Float32Array(radius));
}
