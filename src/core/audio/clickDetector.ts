import { HOP_DURATION_SEC } from './bandAnalyzer';
import { sumAWeightedPowers, sumPowers, type BandPowers } from './bands';
import { pushBounded } from './pushBounded';

/** An attack multiplies the A-weighted power by `MIN_ATTACK_RATIO` within this many frames. */
const ATTACK_FRAME_COUNT = 2;
const MIN_ATTACK_RATIO = 2;
/** 40 ms before and after its peak, a click has at most this share of its power. */
const MAX_FLANK_SHARE = 0.25;
/** The tail then falls at least by this factor, 2 dB, per frame. That is a reverberation time of 0.6 s. */
export const CLICK_DECAY_RATIO = 0.63;
const TAIL_FRAME_COUNT = 3;
/** A-weighting leaves less than this share of a thud below 200 Hz, such as a footstep or a kick drum. */
const MIN_A_WEIGHTED_SHARE = 0.1;

/** An impulse that is over within about 100 ms, and is not mainly bass. */
export interface Click {
  /** From the first frame to the click's centre of energy, which is accurate to a few milliseconds. */
  timeSec: number;
  /** The power that it added to each band, summed over its three strongest frames. */
  powers: BandPowers;
  /** The A-weighted sum of `powers`. */
  totalPower: number;
}

export interface ClickDetection {
  /** True if the power jumps in this frame. Whether that starts a click is not yet known. */
  isAttack: boolean;
  /** The click whose decay the frame completes. */
  click: Click | null;
}

interface Frame {
  powers: BandPowers;
  totalPower: number;
  timeSec: number;
}

function isAttack(before: Frame, after: Frame): boolean {
  return after.totalPower > MIN_ATTACK_RATIO * before.totalPower;
}

function isImpulse(before: Frame, peak: Frame, tail: readonly Frame[]): boolean {
  const floorPower = Math.min(before.totalPower, ...tail.map(({ totalPower }) => totalPower));
  const getShare = ({ totalPower }: Frame): number => (totalPower - floorPower) / (peak.totalPower - floorPower);
  return (
    getShare(before) <= MAX_FLANK_SHARE &&
    tail.every((frame, index) => getShare(frame) <= MAX_FLANK_SHARE * CLICK_DECAY_RATIO ** index)
  );
}

function findClick(frames: readonly Frame[]): Click | null {
  const [before, rising, peak, falling, ...tail] = frames;
  if (!before || !rising || !peak || !falling || tail.length < TAIL_FRAME_COUNT || !isAttack(before, peak)) return null;
  if (peak.totalPower < Math.max(rising.totalPower, falling.totalPower) || !isImpulse(before, peak, tail)) return null;

  const powers = peak.powers.map((power, band) =>
    Math.max(0, rising.powers[band]! + power + falling.powers[band]! - 3 * before.powers[band]!),
  );
  const totalPower = sumAWeightedPowers(powers);
  if (totalPower <= MIN_A_WEIGHTED_SHARE * sumPowers(powers)) return null;
  const offsetSec = (HOP_DURATION_SEC * (falling.totalPower - rising.totalPower)) / totalPower;
  return { timeSec: peak.timeSec + offsetSec, powers, totalPower };
}

/** Returns a function that takes each frame of one stream, in order. */
export function createClickDetector(): (powers: BandPowers) => ClickDetection {
  const frames: Frame[] = [];
  let frameCount = 0;
  return (powers) => {
    const frame = { powers, totalPower: sumAWeightedPowers(powers), timeSec: frameCount++ * HOP_DURATION_SEC };
    const before = frames[frames.length - ATTACK_FRAME_COUNT];
    pushBounded(frames, frame, ATTACK_FRAME_COUNT + 2 + TAIL_FRAME_COUNT);
    return { isAttack: before !== undefined && isAttack(before, frame), click: findClick(frames) };
  };
}
