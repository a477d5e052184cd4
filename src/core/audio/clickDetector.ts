import { sumBy } from '../sumBy';
import { HOP_DURATION_SEC } from './bandAnalyzer';
import { sumAWeightedPowers, sumPowers, type BandPowers } from './bands';
import { pushBounded } from './pushBounded';

/**
 * The highest power of each frame around a click's peak, as a share of the peak's. It allows a double click and a
 * reverberation time of 0.5 s, but not the slower attack and decay of a bark.
 */
const MAX_ENVELOPE = [0.15, 0.6, 1, 1, 1, 0.8, 0.5, 0.33, 0.22];
const PEAK_INDEX = 3;
/** The peak's power as a multiple of the quietest frame's. */
const MIN_PEAK_RATIO = 2.5;
/** A-weighting leaves less than this share of a thud below 200 Hz, such as a footstep or a kick drum. */
const MIN_A_WEIGHTED_SHARE = 0.1;

/** An impulse that is over within about 100 ms, and is not mainly bass. */
export interface Click {
  /** From the stream's first frame to the click's centre of energy. */
  timeSec: number;
  /** The power that it added to each band, summed over its frames. */
  powers: BandPowers;
  /** The A-weighted sum of `powers`. */
  totalPower: number;
}

interface Frame {
  timeSec: number;
  powers: BandPowers;
  /** The A-weighted sum of `powers`. */
  totalPower: number;
}

function findClick(frames: readonly Frame[]): Click | null {
  const floor = frames.reduce((quietest, frame) => (frame.totalPower < quietest.totalPower ? frame : quietest));
  const peak = frames[PEAK_INDEX]!;
  if (peak.totalPower <= MIN_PEAK_RATIO * floor.totalPower) return null;
  const getExcess = ({ totalPower }: Frame): number => totalPower - floor.totalPower;
  if (frames.some((frame, index) => getExcess(frame) > MAX_ENVELOPE[index]! * getExcess(peak))) return null;

  const coreFrames = frames.slice(PEAK_INDEX - 1, PEAK_INDEX + 2);
  const powers = floor.powers.map((floorPower, band) =>
    Math.max(0, sumBy(coreFrames, (frame) => frame.powers[band]! - floorPower)),
  );
  const totalPower = sumAWeightedPowers(powers);
  if (totalPower <= MIN_A_WEIGHTED_SHARE * sumPowers(powers)) return null;
  const timeSec = sumBy(coreFrames, (frame) => frame.timeSec * getExcess(frame)) / sumBy(coreFrames, getExcess);
  return { timeSec, powers, totalPower };
}

/** Returns a function that takes each frame of one stream, and returns the click whose decay that frame completes. */
export function createClickDetector(): (powers: BandPowers) => Click | null {
  const frames: Frame[] = [];
  let frameCount = 0;
  return (powers) => {
    const frame = { powers, totalPower: sumAWeightedPowers(powers), timeSec: frameCount++ * HOP_DURATION_SEC };
    pushBounded(frames, frame, MAX_ENVELOPE.length);
    return frames.length === MAX_ENVELOPE.length ? findClick(frames) : null;
  };
}
