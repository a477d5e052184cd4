import { BAND_EDGES_HZ } from './bands';
import { createBandTransform } from './bandTransform';
import { createHighPassFilter } from './highPassFilter';

export const HOP_DURATION_SEC = 0.02;
const MIN_SAMPLE_RATE_HZ = 8000;
/** Keeps a DC offset and infrasound from leaking into the lowest band. It costs 1 dB at 35 Hz. */
const HIGH_PASS_CUTOFF_HZ = 25;

interface Resolution {
  /** Higher rates are decimated toward this one, which cuts the cost of the FFT. */
  analysisRateHz: number;
  frameDurationSec: number;
  hopDurationSec: number;
  /** Silence before the first sample, which sets where in a buffer the frames end. */
  paddingSec: number;
  /** The lower edge of each band, followed by the upper edge of the last. */
  bandEdgesHz: readonly number[];
}

/** Frames short enough to show a tick, over the whole frequency range. */
const MEL_RESOLUTION: Resolution = {
  analysisRateHz: 16_000,
  frameDurationSec: 0.032,
  hopDurationSec: HOP_DURATION_SEC,
  paddingSec: 0,
  bandEdgesHz: BAND_EDGES_HZ,
};

/** Bands narrow enough to separate notes: one FFT bin of 7.8 Hz each, from 31 to 900 Hz. A frame ends with each buffer. */
export const FINE_RESOLUTION: Resolution = {
  analysisRateHz: 2000,
  frameDurationSec: 0.128,
  hopDurationSec: 0.1,
  paddingSec: 0.028,
  bandEdgesHz: Array.from({ length: 112 }, (_, index) => 31.25 + 7.8125 * index),
};

export interface BandAnalyzer {
  /** Leaves out the bands that the sample rate cannot represent. */
  bandCount: number;
  /**
   * Takes the next mono PCM. For each frame that ends in it, returns the power of each band, from low to high. A power
   * of 1 is 0 dBFS. Samples that complete no frame are kept for the next call.
   */
  measureFrames(samples: Float32Array): number[][];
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

function applyWindow(samples: Float32Array, weights: readonly number[], output: number[]): void {
  const sampleCount = weights.length;
  for (let index = 0; index < sampleCount; index++) output[index] = samples[index]! * weights[index]!;
}

export function createBandAnalyzer(
  sampleRateHz: number,
  { analysisRateHz, frameDurationSec, hopDurationSec, paddingSec, bandEdgesHz } = MEL_RESOLUTION,
): BandAnalyzer {
  if (sampleRateHz < MIN_SAMPLE_RATE_HZ) {
    throw new RangeError(`sampleRateHz must be at least ${MIN_SAMPLE_RATE_HZ}, received ${sampleRateHz}`);
  }
  const decimationFactor = Math.max(1, Math.floor(sampleRateHz / analysisRateHz));
  const rateHz = sampleRateHz / decimationFactor;
  const filterSamples = createHighPassFilter(HIGH_PASS_CUTOFF_HZ, rateHz);
  const frameLength = Math.round(rateHz * frameDurationSec);
  const hopLength = Math.round(rateHz * hopDurationSec);
  const fftLength = 2 ** Math.ceil(Math.log2(frameLength));
  const edgeBins = bandEdgesHz
    .map((frequencyHz) => Math.round((frequencyHz / rateHz) * fftLength))
    .filter((bin) => bin <= fftLength / 2);
  const hannWindow = Array.from(
    { length: frameLength },
    (_, index) => Math.sin((Math.PI * (index + 0.5)) / frameLength) ** 2,
  );
  const powerScale = 2 / (fftLength * hannWindow.reduce((sum, weight) => sum + weight * weight, 0));
  const frame = new Array<number>(fftLength).fill(0);
  const computeBandPowers = createBandTransform(fftLength, edgeBins, powerScale);
  let pendingSamples = new Float32Array(Math.round(rateHz * paddingSec));

  function appendSamples(samples: Float32Array): void {
    const joinedSamples = new Float32Array(pendingSamples.length + samples.length);
    joinedSamples.set(pendingSamples);
    filterSamples(samples, joinedSamples.subarray(pendingSamples.length));
    pendingSamples = joinedSamples;
  }

  function measureFrame(samples: Float32Array): number[] {
    applyWindow(samples, hannWindow, frame);
    return computeBandPowers(frame);
  }

  return {
    bandCount: edgeBins.length - 1,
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
