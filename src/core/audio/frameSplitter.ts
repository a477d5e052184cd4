/** Keeps a DC offset and infrasound from leaking into the lowest band. It costs 1 dB at 35 Hz. */
const HIGH_PASS_CUTOFF_HZ = 25;
/** In digital silence the filter would decay to subnormal numbers, which are slow on some processors. */
const MIN_FILTER_STATE = 1e-30;

interface FrameLayout {
  /** The weight of each sample of a frame. None may be 0. */
  windowWeights: Float64Array;
  /** From one frame's start to the next, in samples. At most the frame's length. */
  hopLength: number;
  /** The number of zeros before the stream's first sample. */
  paddingLength: number;
}

/** Returns the coefficients of a second-order Butterworth high-pass filter in state-variable form. */
function designHighPassFilter(sampleRateHz: number): { gain: number; bandFeedback: number; lowFeedback: number } {
  const warpedCutoff = Math.tan((Math.PI * HIGH_PASS_CUTOFF_HZ) / sampleRateHz);
  const gain = 1 / (1 + Math.SQRT2 * warpedCutoff + warpedCutoff ** 2);
  const lowFeedback = 4 * warpedCutoff ** 2 * gain;
  return { gain, lowFeedback, bandFeedback: lowFeedback + 2 * Math.SQRT2 * warpedCutoff * gain };
}

/** Moves the samples from `hopLength` on to the start of `frame`, and gives them the weights of their new indexes. */
function shiftFrame(frame: Float64Array, hopLength: number, weightRatios: Float64Array): void {
  const overlapLength = weightRatios.length;
  frame.copyWithin(0, hopLength, hopLength + overlapLength);
  for (let index = 0; index < overlapLength; index++) frame[index]! *= weightRatios[index]!;
}

/**
 * Returns a function that takes the next samples of one stream. It writes each high-passed, windowed frame that ends in
 * them to the start of `output`, and calls `onFrame`, which must not modify it. A DC offset that is present from the
 * first sample on causes no transient.
 */
export function createFrameSplitter(
  sampleRateHz: number,
  { windowWeights, hopLength, paddingLength }: FrameLayout,
  output: Float64Array,
): (samples: Float32Array, onFrame: () => void) => void {
  const filter = designHighPassFilter(sampleRateHz);
  const scaledWeights = windowWeights.map((weight) => weight * filter.gain);
  const weightRatios = windowWeights.slice(hopLength).map((weight, index) => windowWeights[index]! / weight);
  let state: { lowPass: number; bandPass: number; frameIndex: number } | undefined;

  return (samples, onFrame) => {
    const sampleCount = samples.length;
    if (sampleCount === 0) return;
    // Hermes reloads a closure variable on every use, so the work per sample reads only local variables.
    const { bandFeedback, lowFeedback } = filter;
    const frame = output;
    const weights = scaledWeights;
    const frameLength = weights.length;
    let { lowPass, bandPass, frameIndex } = state ?? { lowPass: samples[0]!, bandPass: 0, frameIndex: paddingLength };
    let index = 0;
    do {
      const highPass = samples[index]! - lowPass - bandFeedback * bandPass;
      frame[frameIndex] = highPass * weights[frameIndex]!;
      lowPass += lowFeedback * bandPass;
      bandPass += highPass;
      if (++frameIndex === frameLength) {
        onFrame();
        shiftFrame(frame, hopLength, weightRatios);
        frameIndex = frameLength - hopLength;
      }
    } while (++index < sampleCount);
    const hasDecayed = Math.hypot(lowPass, bandPass) < MIN_FILTER_STATE;
    state = hasDecayed ? { lowPass: 0, bandPass: 0, frameIndex } : { lowPass, bandPass, frameIndex };
  };
}
