import FFT from 'fft.js';

/** The cosine and sine of `2π · bin / frameLength` for each bin. */
interface TwiddleFactors {
  cosines: readonly number[];
  sines: readonly number[];
}

/**
 * Returns the power between each two `edgeBins` of a real frame. `packedSpectrum` is the FFT of its even samples as
 * real parts and its odd samples as imaginary parts. A bin and its mirror bin separate the two again.
 */
function sumBins(
  packedSpectrum: readonly number[],
  { cosines, sines }: TwiddleFactors,
  edgeBins: readonly number[],
  powerScale: number,
): number[] {
  const valueCount = packedSpectrum.length;
  const bandCount = edgeBins.length - 1;
  const bandPowers = new Array<number>(bandCount);
  for (let band = 0; band < bandCount; band++) {
    const endBin = edgeBins[band + 1]!;
    let power = 0;
    for (let bin = edgeBins[band]!; bin < endBin; bin++) {
      const index = 2 * bin;
      const real = packedSpectrum[index]!;
      const imaginary = packedSpectrum[index + 1]!;
      const mirrorReal = packedSpectrum[valueCount - index]!;
      const mirrorImaginary = packedSpectrum[valueCount - index + 1]!;
      const oddReal = imaginary + mirrorImaginary;
      const oddImaginary = mirrorReal - real;
      const cosine = cosines[bin]!;
      const sine = sines[bin]!;
      const binReal = real + mirrorReal + cosine * oddReal + sine * oddImaginary;
      const binImaginary = imaginary - mirrorImaginary + cosine * oddImaginary - sine * oddReal;
      power += binReal * binReal + binImaginary * binImaginary;
    }
    // `binReal` and `binImaginary` are twice the bin's parts.
    bandPowers[band] = (power * powerScale) / 4;
  }
  return bandPowers;
}

/**
 * Returns a function that takes `frameLength` samples, a power of two, and gives `powerScale` times the power between
 * each two `edgeBins`, which lie in [1, `frameLength` / 2]. It uses a complex FFT of half the length, which on Hermes
 * takes half the time of fft.js's `realTransform`.
 */
export function createBandTransform(
  frameLength: number,
  edgeBins: readonly number[],
  powerScale: number,
): (frame: readonly number[]) => number[] {
  const fft = new FFT(frameLength / 2);
  const packedSpectrum: number[] = fft.createComplexArray();
  const angles = Array.from({ length: fft.size }, (_, bin) => (2 * Math.PI * bin) / frameLength);
  const twiddleFactors = { cosines: angles.map(Math.cos), sines: angles.map(Math.sin) };
  return (frame) => {
    fft.transform(packedSpectrum, frame);
    return sumBins(packedSpectrum, twiddleFactors, edgeBins, powerScale);
  };
}
