import FFT from 'fft.js';
import { BAND_EDGES_HZ } from './bands';

const MIN_SAMPLE_RATE_HZ = 8000;
/** Higher rates are decimated toward this one, which cuts the cost of the FFT. */
const ANALYSIS_RATE_HZ = 16_000;
const FRAME_DURATION_SEC = 0.032;
const HOP_DURATION_SEC = 0.02;

export interface BandAnalyzer {
  /** 48, or fewer where the sample rate cannot represent the upper bands. */
  bandCount: number;
  /**
   * Takes the next mono PCM and returns each band's mean power, from low to high, over the frames that end in it. A
   * power of 1 is 0 dBFS. Returns `null` if `samples` is too short to complete a frame.
   */
  measureBandPowers(samples: Float32Array, frameSpectra?: Float32Array[]): number[] | null;
}

/** Returns the first FFT bin of each mel band, followed by the end of the last band. */
function computeBandEdges(rateHz: number, fftSize: number): number[] {
  return BAND_EDGES_HZ.map((frequencyHz) => Math.round((frequencyHz / rateHz) * fftSize)).filter(
    (bin) => bin <= fftSize / 2,
  );
}

/** Averages each `factor` samples. The aliasing is harmless, because a band is only compared with its own past. */
function decimateSamples(samples: Float32Array, factor: number): Float32Array {
  const outputLength = Math.floor(samples.length / factor);
  const output = new Float32Array(outputLength);
  for (let outputIndex = 0; outputIndex < outputLength; outputIndex++) {
    const endIndex = (outputIndex + 1) * factor;
    let sum = 0;
    for (let index = endIndex - factor; index < endIndex; index++) sum += samples[index]!;
    output[outputIndex] = sum / factor;
  }
  return output;
}

function concatenateSamples(first: Float32Array, second: Float32Array): Float32Array {
  const output = new Float32Array(first.length + second.length);
  output.set(first);
  output.set(second, first.length);
  return output;
}

export function createBandAnalyzer(sampleRateHz: number): BandAnalyzer {
  if (sampleRateHz < MIN_SAMPLE_RATE_HZ) {
    throw new RangeError(`sampleRateHz must be at least ${MIN_SAMPLE_RATE_HZ}, received ${sampleRateHz}`);
  }
  const decimationFactor = Math.max(1, Math.floor(sampleRateHz / ANALYSIS_RATE_HZ));
  const rateHz = sampleRateHz / decimationFactor;
  const frameLength = Math.round(rateHz * FRAME_DURATION_SEC);
  const hopLength = Math.round(rateHz * HOP_DURATION_SEC);
  const fft = new FFT(2 ** Math.ceil(Math.log2(frameLength)));
  const bandEdges = computeBandEdges(rateHz, fft.size);
  const bandCount = bandEdges.length - 1;
  const hannWindow = Array.from(
    { length: frameLength },
    (_, index) => Math.sin((Math.PI * (index + 0.5)) / frameLength) ** 2,
  );
  const powerScale = 2 / (fft.size * hannWindow.reduce((sum, weight) => sum + weight * weight, 0));
  const frame = new Array<number>(fft.size).fill(0);
  const spectrum: number[] = fft.createComplexArray();
  let pendingSamples: Float32Array = new Float32Array(0);

  function addFramePowers(samples: Float32Array, powerSums: number[]): void {
    let mean = 0;
    for (let index = 0; index < frameLength; index++) mean += samples[index]! / frameLength;
    for (let index = 0; index < frameLength; index++) frame[index] = (samples[index]! - mean) * hannWindow[index]!;
    fft.realTransform(spectrum, frame);
    for (let band = 0; band < bandCount; band++) {
      const endBin = bandEdges[band + 1]!;
      let power = 0;
      for (let bin = bandEdges[band]!; bin < endBin; bin++) {
        const real = spectrum[2 * bin]!;
        const imaginary = spectrum[2 * bin + 1]!;
        power += real * real + imaginary * imaginary;
      }
      powerSums[band]! += power;
    }
  }

  return {
    bandCount,
    measureBandPowers(samples, frameSpectra) {
      pendingSamples = concatenateSamples(pendingSamples, decimateSamples(samples, decimationFactor));
      const powerSums = new Array<number>(bandCount).fill(0);
      let frameCount = 0;
      while (pendingSamples.length >= frameLength) {
        addFramePowers(pendingSamples, powerSums);
        pendingSamples = pendingSamples.subarray(hopLength);
        frameSpectra?.push(
          new Float32Array(fft.size / 2)
            .map((_, bin) => spectrum[2 * bin]! ** 2 + spectrum[2 * bin + 1]! ** 2)
            .map((power) => power * powerScale),
        );
        frameCount++;
      }
      return frameCount === 0 ? null : powerSums.map((sum) => (sum * powerScale) / frameCount);
    },
  };
}
