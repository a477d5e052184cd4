import FFT from 'fft.js';
import type { BandPowers } from './bands';

/** A run of bins in one band whose mirror bins, `frameLength / 2 - bin`, are in one band too. */
interface BinRun {
  /** In the packed spectrum, where a bin's real part is at `2 · bin`. */
  startIndex: number;
  endIndex: number;
  /** Negative outside `edgeBins`, like `mirrorBand`. */
  band: number;
  mirrorBand: number;
}

/** Covers the bins from 1 to `binCount / 2`, which is its own mirror bin. */
function createBinRuns(binCount: number, edgeBins: readonly number[]): BinRun[] {
  const findBand = (bin: number): number => edgeBins.findIndex((edgeBin) => edgeBin > bin) - 1;
  const runs: BinRun[] = [];
  for (let bin = 1; bin <= binCount / 2; bin++) {
    const band = findBand(bin);
    const mirrorBand = bin < binCount / 2 ? findBand(binCount - bin) : -1;
    const lastRun = runs.at(-1);
    if (lastRun?.band === band && lastRun.mirrorBand === mirrorBand) lastRun.endIndex += 2;
    else runs.push({ startIndex: 2 * bin, endIndex: 2 * bin + 2, band, mirrorBand });
  }
  return runs;
}

/**
 * Adds twice the power of a real frame's bins to `bandPowers`. `packedSpectrum` is the FFT of its even samples as real
 * parts and its odd samples as imaginary parts. A bin and its mirror bin give the sum and difference of their powers.
 */
function addBinPowers(
  packedSpectrum: Float64Array,
  twiddleFactors: Float64Array,
  runs: readonly BinRun[],
  bandPowers: Float64Array,
): void {
  const valueCount = packedSpectrum.length;
  const runCount = runs.length;
  for (let runIndex = 0; runIndex < runCount; runIndex++) {
    const { startIndex, endIndex, band, mirrorBand } = runs[runIndex]!;
    let sum = 0;
    let difference = 0;
    for (let index = startIndex; index < endIndex; index += 2) {
      const real = packedSpectrum[index]!;
      const imaginary = packedSpectrum[index + 1]!;
      const mirrorIndex = valueCount - index;
      const mirrorReal = packedSpectrum[mirrorIndex]!;
      const mirrorImaginary = packedSpectrum[mirrorIndex + 1]!;
      const power = real * real + imaginary * imaginary;
      const mirrorPower = mirrorReal * mirrorReal + mirrorImaginary * mirrorImaginary;
      const crossProduct = real * mirrorImaginary + imaginary * mirrorReal;
      sum += power + mirrorPower;
      difference += twiddleFactors[index]! * crossProduct + twiddleFactors[index + 1]! * (mirrorPower - power);
    }
    // Rounding can make the power of an empty run negative.
    if (band >= 0 && sum > -difference) bandPowers[band]! += sum + difference;
    if (mirrorBand >= 0 && sum > difference) bandPowers[mirrorBand]! += sum - difference;
  }
}

/**
 * Returns a function that takes `frameLength` samples, a power of two, and gives twice the power between
 * each two `edgeBins`, which lie in [1, `frameLength` / 2]. It uses a complex FFT of half the length, which on Hermes
 * takes half the time of fft.js's `realTransform`.
 */
export function createBandTransform(
  frameLength: number,
  edgeBins: readonly number[],
): (frame: Float64Array) => BandPowers {
  const fft = new FFT(frameLength / 2);
  // On Hermes, `transform` takes a fifth less time with typed arrays than with `createComplexArray`.
  const packedSpectrum = new Float64Array(frameLength);
  /** Twice the cosine, then the sine, of `2π · bin / frameLength` for each bin. */
  const twiddleFactors = packedSpectrum.map((_, index) => {
    const angle = (2 * Math.PI * Math.floor(index / 2)) / frameLength;
    return index % 2 === 0 ? 2 * Math.cos(angle) : Math.sin(angle);
  });
  const runs = createBinRuns(fft.size, edgeBins);
  return (frame) => {
    const bandPowers = new Float64Array(edgeBins.length - 1);
    fft.transform(packedSpectrum, frame);
    addBinPowers(packedSpectrum, twiddleFactors, runs, bandPowers);
    return bandPowers;
  };
}
