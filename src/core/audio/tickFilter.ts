import { maxBy } from '../maxBy';
import { BAND_COUNT, sumPowers, type BandPowers } from './bands';
import { convertSecToBufferCount } from './bufferCount';
import { createClickDetector } from './clickDetector';
import { pushBounded } from './pushBounded';
import { createTickRecognizer } from './tickRecognizer';

/** Below 300 Hz, up to 1 kHz, and above. Each is filtered by itself, so that a high tick hides no footstep. */
const BAND_RANGES = [
  [0, 6],
  [6, 17],
  [17, BAND_COUNT],
] as const;
/** The bands below 155 Hz. */
const BASS_BAND_COUNT = 3;
/** The filter removes the strongest of this many ticks, which covers the tick and tock of several clocks. */
const KNOWN_TICK_COUNT = 32;
/** A tick may exceed that one by this factor. */
const MARGIN_RATIO = 3;
/** `tickPowers` stay valid for this many buffers without a tick, as while a sound masks the clock. */
const TICK_TIMEOUT_BUFFER_COUNT = convertSecToBufferCount(30);
/** Power that is sustained for this many buffers is never subtracted, however low it is. */
const SUSTAINED_BUFFER_COUNT = convertSecToBufferCount(0.6);

/**
 * Removes mechanical ticking. It subtracts a tick from every buffer, and not only when one is due, because a recorder
 * restart shifts the clock's phase.
 */
export interface TickFilter {
  /** Takes a buffer's `frames` and their mean `powers`, and returns `powers` without the ticks. */
  removeTicks(frames: readonly BandPowers[], powers: BandPowers): BandPowers;
}

/** Moves the last of `spectra` toward the quietest of them, until it has lost `tickPower`. */
function subtractTick(spectra: readonly BandPowers[], tickPower: number): BandPowers {
  const powers = spectra[spectra.length - 1]!;
  const sustainedPowers = maxBy(spectra, (spectrum) => -sumPowers(spectrum))!;
  const transientPower = sumPowers(powers) - sumPowers(sustainedPowers);
  if (transientPower <= tickPower) return sustainedPowers;
  return powers.map((power, band) => power + ((sustainedPowers[band]! - power) * tickPower) / transientPower);
}

/** Limits each bass band to the power of the octave above. More than that is a drum that coincided with the tick. */
function limitBass(tick: BandPowers): BandPowers {
  const maxPower = sumPowers(tick.slice(BASS_BAND_COUNT, 2 * BASS_BAND_COUNT));
  return tick.map((power, band) => (band < BASS_BAND_COUNT ? Math.min(power, maxPower) : power));
}

export function createTickFilter(): TickFilter {
  const detectClick = createClickDetector();
  const recognizeTick = createTickRecognizer();
  const ranges = BAND_RANGES.map((bands) => ({ bands, spectra: [] as BandPowers[], tickPowers: [] as number[] }));
  let buffersSinceTick = Infinity;

  const isTicking = (): boolean => buffersSinceTick < TICK_TIMEOUT_BUFFER_COUNT;

  function addTick(tick: BandPowers): void {
    for (const range of ranges) {
      if (!isTicking()) range.tickPowers = [];
      pushBounded(range.tickPowers, sumPowers(tick.slice(...range.bands)), KNOWN_TICK_COUNT);
    }
    buffersSinceTick = 0;
  }

  return {
    removeTicks(frames, powers) {
      buffersSinceTick++;
      for (const frame of frames) {
        const click = detectClick(frame);
        const tick = click && recognizeTick(click);
        if (tick) addTick(limitBass(tick));
      }
      for (const { bands, spectra } of ranges) pushBounded(spectra, powers.slice(...bands), SUSTAINED_BUFFER_COUNT);
      if (!isTicking()) return powers;
      const filteredPowers = new Float64Array(powers.length);
      for (const { bands, spectra, tickPowers } of ranges) {
        filteredPowers.set(subtractTick(spectra, (MARGIN_RATIO * Math.max(...tickPowers)) / frames.length), bands[0]);
      }
      return filteredPowers;
    },
  };
}
