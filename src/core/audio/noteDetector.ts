import { sumBy } from '../sumBy';
import { convertPowerToDb, MIN_POWER, type BandPowers } from './bands';
import { convertSecToBufferCount } from './bufferCount';
import { createRollingQuantile } from './rollingQuantile';

/** The time constant of each band's mean level. */
const MEAN_BUFFER_COUNT = convertSecToBufferCount(2);
/** Noise of any colour lifts a band this far above its mean level in 3% of frames, and seldom much further. */
const NOISE_RISE_DB = 8;
/** The median of the last blocks decides, so that a single sound does not. A block spans a snore and its pause. */
const BLOCK_BUFFER_COUNT = convertSecToBufferCount(4);
const BLOCK_COUNT = 5;
/** Of two middle blocks, this selects the lower. */
const MEDIAN_QUANTILE = 0.49;
/** A series of notes starts when the median block reaches this excess. That of wind and machines stays below it. */
const NOTE_EXCESS_DB = 0.72;
/** It continues down to this median, while any of the blocks still reaches `NOTE_EXCESS_DB`. */
const CONTINUE_EXCESS_DB = 0.33;

/** How far the bands of one buffer lie above their mean levels. */
interface BandRises {
  meanRiseDb: number;
  /** The bands beyond `NOISE_RISE_DB`. */
  peaks: { riseDb: number; power: number }[];
}

/** Moves `meanLevelsDb` toward `finePowers` by `1 / meanBufferCount` of each band's rise. */
function updateMeanLevels(meanLevelsDb: Float64Array, finePowers: BandPowers, meanBufferCount: number): BandRises {
  const bandCount = finePowers.length;
  const peaks: BandRises['peaks'] = [];
  const { log10 } = Math;
  const minPower = MIN_POWER;
  let riseSumDb = 0;
  for (let band = 0; band < bandCount; band++) {
    const power = finePowers[band]!;
    const meanLevelDb = meanLevelsDb[band]!;
    const riseDb = 10 * log10(power + minPower) - meanLevelDb;
    meanLevelsDb[band] = meanLevelDb + riseDb / meanBufferCount;
    riseSumDb += riseDb;
    if (riseDb > NOISE_RISE_DB) peaks.push({ riseDb, power });
  }
  return { meanRiseDb: riseSumDb / bandCount, peaks };
}

/**
 * Returns a function that takes each buffer of one stream. It returns how far the bands rose beyond `NOISE_RISE_DB`,
 * each weighted by its fraction of `totalPower`: about 0.1 dB for noise, 0 for a hum, and 1 or more for most music.
 */
function createExcessMeter(): (finePowers: BandPowers, totalPower: number) => number {
  let meanLevelsDb: Float64Array | undefined;
  let meanBufferCount = 0;
  return (finePowers, totalPower) => {
    meanLevelsDb ??= finePowers.map(convertPowerToDb);
    meanBufferCount = Math.min(MEAN_BUFFER_COUNT, meanBufferCount + 1);
    const { peaks, meanRiseDb } = updateMeanLevels(meanLevelsDb, finePowers, meanBufferCount);
    // A gust lifts all bands alike, so the rise that they share does not count.
    const minRiseDb = NOISE_RISE_DB + Math.max(0, meanRiseDb);
    const weightedSum = sumBy(peaks, ({ riseDb, power }) => Math.max(0, riseDb - minRiseDb) * power);
    // A mean of few buffers is uncertain, so the first rises of a stream count for less.
    return (weightedSum / totalPower) * (meanBufferCount / MEAN_BUFFER_COUNT);
  };
}

/**
 * Returns a function that takes the fine spectrum and the total power of each buffer of one stream. It returns true if
 * the buffer holds one of a series of notes: intermittent pitches, such as those of a bass line or a cry.
 */
export function createNoteDetector(): (finePowers: BandPowers, totalPower: number) => boolean {
  const measureExcessDb = createExcessMeter();
  const blockExcessesDb = createRollingQuantile(BLOCK_COUNT);
  let block = { bufferCount: 0, excessDb: 0 };
  let medianDb = 0;
  let isSeries = false;
  return (finePowers, totalPower) => {
    const excessDb = measureExcessDb(finePowers, totalPower);
    block.excessDb += excessDb / BLOCK_BUFFER_COUNT;
    if (++block.bufferCount === BLOCK_BUFFER_COUNT) {
      blockExcessesDb.addValue(block.excessDb);
      medianDb = blockExcessesDb.getQuantile(MEDIAN_QUANTILE)!;
      const canContinue = medianDb >= CONTINUE_EXCESS_DB && blockExcessesDb.getQuantile(1)! >= NOTE_EXCESS_DB;
      isSeries = isSeries ? canContinue : medianDb >= NOTE_EXCESS_DB;
      block = { bufferCount: 0, excessDb: 0 };
    }
    return isSeries && excessDb >= Math.max(NOTE_EXCESS_DB, medianDb);
  };
}
