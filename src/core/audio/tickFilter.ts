import { maxBy } from '../maxBy';
import { convertSecToFrameCount } from './bandAnalyzer';
import { sumAWeightedPowers, sumPowers, type BandPowers } from './bands';
import { CLICK_DECAY_RATIO, createClickDetector } from './clickDetector';
import { pushBounded } from './pushBounded';
import { createTickRecognizer } from './tickRecognizer';

/** The filter removes the per-band maximum of this many ticks, which covers the tick and tock of several clocks. */
const TEMPLATE_TICK_COUNT = 16;
/** A tick may exceed that template by this factor. */
const TEMPLATE_MARGIN_RATIO = 3;
/** The template outlasts a sound that masks the clock for this long. */
const TEMPLATE_TIMEOUT_FRAME_COUNT = convertSecToFrameCount(30);
/** The quietest of this many frames shows what lies under the tick, which the filter leaves in. */
const FLOOR_FRAME_COUNT = convertSecToFrameCount(0.2);
/** A single frame is noisy, so only this share of it counts. */
const FLOOR_RATIO = 0.5;

/**
 * Removes mechanical ticking. It subtracts a known tick after every attack, and not only when one is due, because a
 * recorder restart shifts the clock's phase.
 */
export interface TickFilter {
  /** Takes a buffer's `frames` and their mean `powers`, and returns `powers` without the ticks. */
  removeTicks(frames: readonly BandPowers[], powers: BandPowers, backgroundPowers: BandPowers): BandPowers;
}

/** Adds the mean to each band's maximum, because a tick at the edge of a frame spreads over all bands. */
function computeTemplate(ticks: readonly BandPowers[]): BandPowers {
  const maxPowers = ticks.reduce((maxima, powers) => maxima.map((power, band) => Math.max(power, powers[band]!)));
  const meanPower = sumPowers(maxPowers) / maxPowers.length;
  return maxPowers.map((power) => power + meanPower);
}

export function createTickFilter(): TickFilter {
  const detectClick = createClickDetector();
  const recognizeTick = createTickRecognizer();
  const recentFrames: BandPowers[] = [];
  let ticks: BandPowers[] = [];
  let templatePowers: BandPowers = [];
  let framesSinceTick = 0;
  /** 1 during an attack, after which it decays as the slowest click does. */
  let envelope = 0;

  function addFrame(frame: BandPowers): void {
    const { isAttack, click } = detectClick(frame);
    envelope = isAttack ? 1 : envelope * CLICK_DECAY_RATIO;
    pushBounded(recentFrames, frame, FLOOR_FRAME_COUNT);
    const tick = click && recognizeTick(click);
    framesSinceTick = tick ? 0 : framesSinceTick + 1;
    if (framesSinceTick === TEMPLATE_TIMEOUT_FRAME_COUNT) ticks = [];
    if (!tick) return;
    pushBounded(ticks, tick, TEMPLATE_TICK_COUNT);
    templatePowers = computeTemplate(ticks);
  }

  return {
    removeTicks(frames, powers, backgroundPowers) {
      let gain = 0;
      for (const frame of frames) {
        addFrame(frame);
        gain += (TEMPLATE_MARGIN_RATIO * envelope) / frames.length;
      }
      if (ticks.length === 0) return powers;
      const quietestFrame = maxBy(recentFrames, (frame) => -sumAWeightedPowers(frame))!;
      return powers.map((power, band) => {
        const floorPower = Math.min(power, Math.max(backgroundPowers[band]!, FLOOR_RATIO * quietestFrame[band]!));
        return Math.max(floorPower, power - gain * templatePowers[band]!);
      });
    },
  };
}
