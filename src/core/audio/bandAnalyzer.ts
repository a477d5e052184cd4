import FFT from 'fft.js';
import { BAND_EDGES_HZ } from './bands';
import { createHighPassFilter } from './highPassFilter';

export const HOP_DURATION_SEC = 0.02;
const FRAME_DURATION_SEC = 0.032;
const MIN_SAMPLE_RATE_HZ = 8000;
/** Higher rates are decimated toward this one, which cuts the cost of the FFT. */
const ANALYSIS_RATE_HZ = 16_000;
/** Keeps a DC offset and infrasound from leaking into the lowest band. It costs 1 dB at 35 Hz. */
const HIGH_PASS_CUTOFF_HZ = 25;

export interface BandAnalyzer {
  /** 48, or fewer where the sample rate cannot represent the upper bands. */
  bandCount: number;
  /**
   * Takes the next mono PCM. For each frame that ends in it, returns the power of each band, from low to high. A power
   * of 1 is 0 dBFS. Samples that complete no frame are kept for the next call.
   */
  measureFrames(samples: Float32Array): number[][];
}

export function convertSecToFrameCount(durationSec: number): number {
  return Math.round(durationSec / HOP_DURATION_SEC);
}

/** Averages each `factor` samples. The aliasing is harmless, because a band is only compared with its own past. */
function decimateSamples(samples: Float32Array, factor: number): Float32Array {
  if (factor === 1) return samples;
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

export function createBandAnalyzer(sampleRateHz: number): BandAnalyzer {
  if (sampleRateHz < MIN_SAMPLE_RATE_HZ) {
    throw new RangeError(`sampleRateHz must be at least ${MIN_SAMPLE_RATE_HZ}, received ${sampleRateHz}`);
  }
  const decimationFactor = Math.max(1, Math.floor(sampleRateHz / ANALYSIS_RATE_HZ));
  const rateHz = sampleRateHz / decimationFactor;
  const filterSamples = createHighPassFilter(HIGH_PASS_CUTOFF_HZ, rateHz);
  const frameLength = Math.round(rateHz * FRAME_DURATION_SEC);
  const hopLength = Math.round(rateHz * HOP_DURATION_SEC);
  const fft = new FFT(2 ** Math.ceil(Math.log2(frameLength)));
  const edgeBins = BAND_EDGES_HZ.map((frequencyHz) => Math.round((frequencyHz / rateHz) * fft.size)).filter(
    (bin) => bin <= fft.size / 2,
  );
  const bandCount = edgeBins.length - 1;
  const hannWindow = Array.from(
    { length: frameLength },
    (_, index) => Math.sin((Math.PI * (index + 0.5)) / frameLength) ** 2,
  );
  const powerScale = 2 / (fft.size * hannWindow.reduce((sum, weight) => sum + weight * weight, 0));
  const frame = new Array<number>(fft.size).fill(0);
  const spectrum: number[] = fft.createComplexArray();
  let pendingSamples = new Float32Array(0);

  function appendSamples(samples: Float32Array): void {
    const joinedSamples = new Float32Array(pendingSamples.length + samples.length);
    joinedSamples.set(pendingSamples);
    filterSamples(samples, joinedSamples.subarray(pendingSamples.length));
    pendingSamples = joinedSamples;
  }

  function measureFrame(samples: Float32Array): number[] {
    for (let index = 0; index < frameLength; index++) frame[index] = samples[index]! * hannWindow[index]!;
    fft.realTransform(spectrum, frame);
    const bandPowers: number[] = [];
    for (let band = 0; band < bandCount; band++) {
      const endBin = edgeBins[band + 1]!;
      let power = 0;
      for (let bin = edgeBins[band]!; bin < endBin; bin++) {
        const real = spectrum[2 * bin]!;
        const imaginary = spectrum[2 * bin + 1]!;
        power += real * real + imaginary * imaginary;
      }
      bandPowers[band] = power * powerScale;
    }
    return bandPowers;
  }

  return {
    bandCount,
    measureFrames(samples) {
      appendSamples(decimateSamples(samples, decimationFactor));
      const frames: number[][] = [];
      while (pendingSamples.length >= frameLength) {
        frames.push(measureFrame(pendingSamples));
        pendingSamples = pendingSamples.subarray(hopLength);
      }
      return frames;
    },
  };
}
