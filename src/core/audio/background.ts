import { convertSecToBufferCount } from './bufferCount';
import { createRollingQuantile } from './rollingQuantile';

/** Nothing is compared with a background before it has learned this many buffers. */
export const LEARNING_BUFFER_COUNT = convertSecToBufferCount(1);
/** Steady noise exceeds its baseline by up to this much by chance. */
export const TOLERANCE_DB = 3;
/** Short enough to follow a rain shower as it starts. */
const BASELINE_BUFFER_COUNT = convertSecToBufferCount(4);
const PEAK_BUFFER_COUNT = convertSecToBufferCount(1);
const PEAK_COUNT = 30;
/** Leaves out the 3 highest of the 30 peaks, so that one sound does not hide the next. */
const USUAL_RISE_QUANTILE = 0.9;

/** What is normal for one level: where it lies now, and how far drops, chirps or gusts usually lift it. */
export interface Background {
  /** Returns `levelDb` minus the baseline, or 0 before the first buffer. */
  subtractBaseline(levelDb: number): number;
  /** The rise that 9 in 10 of the last 30 seconds stayed within. */
  getUsualRiseDb(): number;
  learnBuffer(levelDb: number, riseDb: number): void;
}

/** The baseline is the quantile at `baselineQuantile` (0 to 1) of the levels of the last 4 s. */
export function createBackground(baselineQuantile: number): Background {
  const levelsDb = createRollingQuantile(baselineQuantile, BASELINE_BUFFER_COUNT);
  const peakRisesDb = createRollingQuantile(USUAL_RISE_QUANTILE, PEAK_COUNT);
  let peakRiseDb = 0;
  let bufferCount = 0;
  return {
    subtractBaseline: (levelDb) => levelDb - (levelsDb.getQuantile() ?? levelDb),
    getUsualRiseDb: () => peakRisesDb.getQuantile() ?? 0,
    learnBuffer(levelDb, riseDb) {
      levelsDb.addValue(levelDb);
      peakRiseDb = Math.max(peakRiseDb, riseDb);
      bufferCount++;
      if (bufferCount % PEAK_BUFFER_COUNT !== 0) return;
      peakRisesDb.addValue(peakRiseDb);
      peakRiseDb = 0;
    },
  };
}

/**
 * Returns the factor that raises a threshold while the background rests on few buffers. It falls as the error of an
 * estimate does, with the square root of `bufferCount`, and is 1 from `settledBufferCount` on.
 */
export function computeStartUpFactor(bufferCount: number, settledBufferCount: number): number {
  return Math.max(1, Math.sqrt(settledBufferCount / bufferCount));
}
