import { A_WEIGHTS, BAND_COUNT, convertPowerToDb, MIN_POWER, type BandPowers } from './bands';
import { convertSecToBufferCount } from './bufferCount';
import { pushBounded } from './pushBounded';
import { createRollingQuantile } from './rollingQuantile';
import type { Spectrum, WeightedLevelsDb } from './weightedLevels';

/** Steady noise exceeds a band's 80th percentile by up to this factor, 3.6 dB, by chance. */
const TOLERANCE_RATIO = 2.3;
const TOLERANCE_DB = convertPowerToDb(TOLERANCE_RATIO);
/** The reference window ends this many buffers earlier, so that a sound with a slow onset does not raise it. */
const GUARD_BUFFER_COUNT = convertSecToBufferCount(0.5);
/** The detector learns in blocks of this length. */
const BLOCK_BUFFER_COUNT = convertSecToBufferCount(1);
const LEARNED_BLOCK_COUNT = 60;
/** A band that fluctuates is weaker evidence: a `learnedRiseDb` of this size halves its excess. */
const HALVING_RISE_DB = 2 * TOLERANCE_DB;
const RECENT_BLOCK_COUNT = 10;
/** A block whose excess passes this holds a distinct sound. Learning it would hide the next sound. */
const DISTINCT_EXCESS_DB = 2.5;
/** Sounds in more of the recent blocks than this are part of the background, as raindrops are, and are learned. */
const MAX_DISTINCT_BLOCK_COUNT = 7;
const MIN_RECENT_BLOCK_COUNT = 5;
/** The novelty is reduced by this multiple of the last blocks' typical excess, which is high while rain sets in. */
const TYPICAL_EXCESS_FACTOR = 2;
const TYPICAL_EXCESS_QUANTILE = 0.7;
const TYPICAL_EXCESS_BLOCK_COUNT = 8;
/** Before this many buffers the novelty is scaled down, by the square root of the elapsed fraction. */
const SETTLED_BUFFER_COUNT = LEARNED_BLOCK_COUNT * BLOCK_BUFFER_COUNT;

/** Finds a sound, however faint, that lifts some bands further than the background has lifted them in a minute. */
export interface NoveltyDetector {
  /**
   * Returns dB, and 0 for a buffer within the background's range. `spectrum` describes the buffer, and
   * `upperPowers` the window before it.
   */
  measureNovelty(spectrum: Spectrum, upperPowers: BandPowers): number;
}

/**
 * Returns a weight from 0 to 1, which is 0.5 for a `power` at the mean of all bands, in the weighting that gives more.
 * A drip or a chirp in an otherwise empty band adds little to the level, and so counts for little.
 */
function computeBandWeight(power: number, bandIndex: number, levelsDb: WeightedLevelsDb): number {
  const levelDb = Math.min(levelsDb.unweighted, levelsDb.aWeighted - convertPowerToDb(A_WEIGHTS[bandIndex]!));
  return power / (power + 10 ** (levelDb / 10) / BAND_COUNT);
}

export function createNoveltyDetector(bandCount: number): NoveltyDetector {
  const bands = Array.from({ length: bandCount }, () => ({
    blockRisesDb: createRollingQuantile(LEARNED_BLOCK_COUNT),
    learnedRiseDb: 0,
    blockRiseDb: 0,
  }));
  const rankedExcessesDb = createRollingQuantile(TYPICAL_EXCESS_BLOCK_COUNT);
  const recentExcessesDb: number[] = [];
  const recentUpperPowers: BandPowers[] = [];
  let blockExcessDb = 0;
  let bufferCount = 0;

  /** The weighted RMS over all bands of the rise beyond the learned one. */
  function measureExcessDb({ powers, levelsDb }: Spectrum, upperPowers: BandPowers): number {
    const minPower = MIN_POWER;
    let sumOfSquares = 0;
    for (let index = 0; index < bandCount; index++) {
      const ratio = powers[index]! / (TOLERANCE_RATIO * (upperPowers[index]! + minPower));
      if (ratio <= 1) continue;
      const band = bands[index]!;
      const riseDb = convertPowerToDb(ratio);
      band.blockRiseDb = Math.max(band.blockRiseDb, riseDb);
      if (riseDb <= band.learnedRiseDb) continue;
      const excessDb = (riseDb - band.learnedRiseDb) / (1 + band.learnedRiseDb / HALVING_RISE_DB);
      sumOfSquares += computeBandWeight(powers[index]!, index, levelsDb) * excessDb * excessDb;
    }
    return Math.sqrt(sumOfSquares / bandCount);
  }

  /** The block after a distinct sound counts too, because it holds the decay. */
  function isDistinctBlock(): boolean {
    const isDistinct = (excessDb: number): boolean => excessDb > DISTINCT_EXCESS_DB;
    return (
      recentExcessesDb.length > MIN_RECENT_BLOCK_COUNT &&
      recentExcessesDb.slice(-2).some(isDistinct) &&
      recentExcessesDb.filter(isDistinct).length <= MAX_DISTINCT_BLOCK_COUNT
    );
  }

  function finishBlock(): void {
    pushBounded(recentExcessesDb, blockExcessDb, RECENT_BLOCK_COUNT);
    const isDistinct = isDistinctBlock();
    for (const band of bands) {
      // A block takes effect one block late, so that the start of a sound does not hide its peak.
      band.learnedRiseDb = band.blockRisesDb.getQuantile(1) ?? 0;
      band.blockRisesDb.addValue(isDistinct ? 0 : band.blockRiseDb);
      band.blockRiseDb = 0;
    }
    rankedExcessesDb.addValue(blockExcessDb);
    blockExcessDb = 0;
  }

  return {
    measureNovelty(spectrum, upperPowers) {
      pushBounded(recentUpperPowers, upperPowers, GUARD_BUFFER_COUNT + 1);
      const excessDb = measureExcessDb(spectrum, recentUpperPowers[0]!);
      const typicalExcessDb = rankedExcessesDb.getQuantile(TYPICAL_EXCESS_QUANTILE) ?? 0;
      const novelty = Math.max(0, excessDb - TYPICAL_EXCESS_FACTOR * typicalExcessDb);
      blockExcessDb = Math.max(blockExcessDb, excessDb);
      bufferCount++;
      if (bufferCount % BLOCK_BUFFER_COUNT === 0) finishBlock();
      return novelty * Math.min(1, Math.sqrt(bufferCount / SETTLED_BUFFER_COUNT));
    },
  };
}
