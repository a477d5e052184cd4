import { BAND_EDGES_HZ, type BandPowers } from './bands';
import { createBandTransform } from './bandTransform';
import { decimateSamples } from './decimateSamples';
import { createFrameSplitter } from './frameSplitter';

export const HOP_DURATION_SEC = 0.02;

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
  measureFrames(samples: Float32Array): BandPowers[];
}

export function createBandAnalyzer(
  sampleRateHz: number,
  { analysisRateHz, frameDurationSec, hopDurationSec, paddingSec, bandEdgesHz } = MEL_RESOLUTION,
): BandAnalyzer {
  const decimationFactor = Math.max(1, Math.floor(sampleRateHz / analysisRateHz));
  const rateHz = sampleRateHz / decimationFactor;
  const frameLength = Math.round(rateHz * frameDurationSec);
  const hopLength = Math.round(rateHz * hopDurationSec);
  const fftLength = 2 ** Math.ceil(Math.log2(frameLength));
  const edgeBins = bandEdgesHz
    .map((frequencyHz) => Math.round((frequencyHz / rateHz) * fftLength))
    .filter((bin) => bin <= fftLength / 2);
  const hannWindow = Float64Array.from(
    { length: frameLength },
    (_, index) => Math.sin((Math.PI * (index + 0.5)) / frameLength) ** 2,
  );
  // With this scale, the band powers sum to the mean square of the signal.
  const windowScale = 1 / Math.sqrt(fftLength * hannWindow.reduce((sum, weight) => sum + weight * weight, 0));
  const windowWeights = hannWindow.map((weight) => weight * windowScale);
  const computeBandPowers = createBandTransform(fftLength, edgeBins);
  const frame = new Float64Array(fftLength);
  const paddingLength = Math.round(rateHz * paddingSec);
  const splitFrames = createFrameSplitter(rateHz, { windowWeights, hopLength, paddingLength }, frame);

  return {
    bandCount: edgeBins.length - 1,
    measureFrames(samples) {
      const input = decimationFactor > 1 ? decimateSamples(samples, decimationFactor).decimatedSamples : samples;
      const frames: BandPowers[] = [];
      splitFrames(input, () => frames.push(computeBandPowers(frame)));
      return frames;
    },
  };
}
