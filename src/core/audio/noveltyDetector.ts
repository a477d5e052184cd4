import { convertPowerToDb, MIN_POWER, type BandPowers } from './bands';
import { convertSecToBufferCount } from './bufferCount';
import { pushBounded } from './pushBounded';
import { createRollingQuantile } from './rollingQuantile';

/** Steady noise exceeds a band's 80th percentile by up to this factor, 3.6 dB, by chance. */
const TOLERANCE_RATIO = 2.3;
const TOLERANCE_DB = convertPowerToDb(TOLERANCE_RATIO);
/** The detector learns in blocks of this length. */
const BLOCK_BUFFER_COUNT = convertSecToBufferCount(1);
const LEARNED_BLOCK_COUNT = 60;
/** The second highest of those blocks' rises, so that one faint sound does not hide the next. */
const LEARNED_RISE_QUANTILE = 0.98;
const RECENT_BLOCK_COUNT = 10;
/** A block whose excess passes this holds a distinct sound. Learning it would hide the next sound. */
const DISTINCT_EXCESS = 1.2;
/** Sounds in more of the recent blocks than this are part of the background, as raindrops are, and are learned. */
const MAX_DISTINCT_BLOCK_COUNT = 7;
const MIN_RECENT_BLOCK_COUNT = 5;
/** The novelty is reduced by this multiple of the last blocks' median excess, which is high while rain sets in. */
const MEDIAN_EXCESS_FACTOR = 2;
const MEDIAN_BLOCK_COUNT = 8;
/** Before this many buffers the novelty is scaled down, by the square root of the elapsed fraction. */
const SETTLED_BUFFER_COUNT = convertSecToBufferCount(20);

/** Finds a sound, however faint, that lifts some bands further than the background has lifted them in a minute. */
export interface NoveltyDetector {
  /** Returns 0 for a buffer within the background's range. `upperPowers` describes the window before the buffer. */
  measureNovelty(powers: BandPowers, upperPowers: BandPowers): number;
}

export function createNoveltyDetector(bandCount: number): NoveltyDetector {
  const bands = Array.from({ length: bandCount }, () => ({
    blockRisesDb: createRollingQuantile(LEARNED_BLOCK_COUNT),
    learnedRiseDb: 0,
    blockRiseDb: 0,
  }));
  const rankedExcesses = createRollingQuantile(MEDIAN_BLOCK_COUNT);
  const recentExcesses: number[] = [];
  let blockExcess = 0;
  let bufferCount = 0;

  /** The RMS over all bands of the rise beyond the learned one, as a multiple of the band's range. */
  function measureExcess(powers: BandPowers, upperPowers: BandPowers): number {
    let sumOfSquares = 0;
    for (let index = 0; index < bandCount; index++) {
      const ratio = powers[index]! / (TOLERANCE_RATIO * (upperPowers[index]! + MIN_POWER));
      if (ratio <= 1) continue;
      const band = bands[index]!;
      const riseDb = convertPowerToDb(ratio);
      band.blockRiseDb = Math.max(band.blockRiseDb, riseDb);
      sumOfSquares += (Math.max(0, riseDb - band.learnedRiseDb) / (TOLERANCE_DB + band.learnedRiseDb)) ** 2;
    }
    return Math.sqrt(sumOfSquares / bandCount);
  }

  /** The block after a distinct sound counts too, because it holds the decay. */
  function isDistinctBlock(): boolean {
    const isDistinct = (excess: number): boolean => excess > DISTINCT_EXCESS;
    return (
      recentExcesses.length > MIN_RECENT_BLOCK_COUNT &&
      recentExcesses.slice(-2).some(isDistinct) &&
      recentExcesses.filter(isDistinct).length <= MAX_DISTINCT_BLOCK_COUNT
    );
  }

  function finishBlock(): void {
    pushBounded(recentExcesses, blockExcess, RECENT_BLOCK_COUNT);
    const isDistinct = isDistinctBlock();
    for (const band of bands) {
      // A block takes effect one block late, so that the start of a sound does not hide its peak.
      band.learnedRiseDb = band.blockRisesDb.getQuantile(LEARNED_RISE_QUANTILE) ?? 0;
      band.blockRisesDb.addValue(isDistinct ? 0 : band.blockRiseDb);
      band.blockRiseDb = 0;
    }
    rankedExcesses.addValue(blockExcess);
    blockExcess = 0;
  }

  return {
    measureNovelty(powers, upperPowers) {
      const excess = measureExcess(powers, upperPowers);
      const novelty = Math.max(0, excess - MEDIAN_EXCESS_FACTOR * (rankedExcesses.getQuantile(0.5) ?? 0));
      blockExcess = Math.max(blockExcess, excess);
      bufferCount++;
      if (bufferCount % BLOCK_BUFFER_COUNT === 0) finishBlock();
      return novelty * Math.min(1, Math.sqrt(bufferCount / SETTLED_BUFFER_COUNT));
    },
  };
}
