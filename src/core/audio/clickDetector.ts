import { sumBy } from '../sumBy';
import { HOP_DURATION_SEC } from './bandAnalyzer';
import { averagePowers, sumAWeightedPowers, sumPowers, type BandPowers } from './bands';
import { pushBounded } from './pushBounded';

/**
 * The highest power of each frame around a click's peak, as a fraction of the peak's. A high click may be double, and
 * reverberate for 0.5 s. A lower one must be much shorter, because a bark fits the same envelope.
 */
const HIGH_CLICK_ENVELOPE = [0.15, 0.6, 1, 1, 1, 0.8, 0.5, 0.33, 0.22];
const LOW_CLICK_ENVELOPE = [0.03, 0.03, 1, 1, 1, 0.2, 0.05, 0.03, 0.03];
/** A click is high if at least `MIN_HIGH_FRACTION` of its A-weighted power lies above 1.8 kHz, from this band on. */
const FIRST_HIGH_BAND = 24;
const MIN_HIGH_FRACTION = 0.35;
const PEAK_INDEX = 3;
/** The peak's power as a multiple of the quietest frame's. */
const MIN_PEAK_RATIO = 2.5;
/** Noise lifts a frame above the quietest one by up to this fraction of its power. */
const NOISE_FRACTION = 0.5;
/** A-weighting leaves less than this fraction of a thud below 300 Hz, such as a footstep or a kick drum. */
const MIN_A_WEIGHTED_FRACTION = 0.25;
/** A knock has less than this fraction of its power from `FIRST_HIGH_BAND` on: doors up to 0.1, clocks from 0.3. */
const MAX_KNOCK_HIGH_FRACTION = 0.2;
/** A loud click's power as a multiple of the quietest frame's: 26 dB over 100 ms, A-weighted. */
const LOUD_POWER_RATIO = 2000;

/** An impulse that is over within about 100 ms, and is not mainly bass. */
export interface Click {
  /** From the stream's first frame to the click's centroid, within about 6 ms. */
  timeSec: number;
  /** The power that it added to each band, summed over its frames. */
  powers: BandPowers;
  /** The A-weighted sum of `powers`. */
  totalPower: number;
  /** True if it is loud or lacks treble, as a knock or a hammer blow does. Some clocks do too. */
  resemblesKnock: boolean;
}

interface Frame {
  timeSec: number;
  powers: BandPowers;
  /** The A-weighted sum of `powers`. */
  totalPower: number;
}

function resemblesKnock(powers: BandPowers, floor: Frame): boolean {
  const isLoud = sumAWeightedPowers(powers) >= LOUD_POWER_RATIO * floor.totalPower;
  return isLoud || sumPowers(powers.slice(FIRST_HIGH_BAND)) < MAX_KNOCK_HIGH_FRACTION * sumPowers(powers);
}

function findClick(frames: readonly Frame[]): Click | null {
  const peak = frames[PEAK_INDEX]!;
  if (frames.some(({ totalPower }) => totalPower > peak.totalPower)) return null;
  const floor = frames.reduce((quietest, frame) => (frame.totalPower < quietest.totalPower ? frame : quietest));
  if (peak.totalPower <= MIN_PEAK_RATIO * floor.totalPower) return null;
  const getExcess = ({ totalPower }: Frame): number => totalPower - floor.totalPower;
  const fitsEnvelope = (envelope: readonly number[]): boolean =>
    frames.every(
      (frame, index) => getExcess(frame) <= envelope[index]! * getExcess(peak) + NOISE_FRACTION * floor.totalPower,
    );
  if (!fitsEnvelope(HIGH_CLICK_ENVELOPE)) return null;

  const coreFrames = frames.slice(PEAK_INDEX - 1, PEAK_INDEX + 2);
  const powers = averagePowers(coreFrames.map((frame) => frame.powers)).map(
    (power, band) => Math.max(0, power - floor.powers[band]!) * coreFrames.length,
  );
  const totalPower = sumAWeightedPowers(powers);
  if (totalPower <= MIN_A_WEIGHTED_FRACTION * sumPowers(powers)) return null;
  const isHigh = sumPowers(powers.slice(FIRST_HIGH_BAND)) >= MIN_HIGH_FRACTION * totalPower;
  if (!isHigh && !fitsEnvelope(LOW_CLICK_ENVELOPE)) return null;

  const getAmplitude = (frame: Frame): number => Math.sqrt(getExcess(frame));
  const timeSec = sumBy(coreFrames, (frame) => frame.timeSec * getAmplitude(frame)) / sumBy(coreFrames, getAmplitude);
  return { timeSec, powers, totalPower, resemblesKnock: resemblesKnock(powers, floor) };
}

/** Returns a function that takes each frame of one stream, and returns the click whose decay that frame completes. */
export function createClickDetector(): (powers: BandPowers) => Click | null {
  const frames: Frame[] = [];
  let frameCount = 0;
  return (powers) => {
    const frame = { powers, totalPower: sumAWeightedPowers(powers), timeSec: frameCount++ * HOP_DURATION_SEC };
    pushBounded(frames, frame, HIGH_CLICK_ENVELOPE.length);
    return frames.length === HIGH_CLICK_ENVELOPE.length ? findClick(frames) : null;
  };
}
