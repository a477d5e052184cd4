import { computeStartUpFactor, createBackground, TOLERANCE_DB } from './background';
import { convertSecToBufferCount } from './bufferCount';
import { ADAPTIVE_METER_THRESHOLD } from './trigger';

const BASELINE_QUANTILE = 0.8;
const SETTLED_BUFFER_COUNT = convertSecToBufferCount(20);
/** The meter when every band is at the limit of what is usual for it. */
const MAX_USUAL_METER_LEVEL = 50;

/** Finds a sound, however quiet, that lifts frequency bands further than the background usually does. */
export interface SpectrumDetector {
  /** Returns the meter level, not clamped. The background stays as it is unless `shouldLearn`. */
  processLevels(bandLevelsDb: readonly number[], shouldLearn: boolean): number;
}

/** Linear up to the threshold, then one point per dB, so that loud sounds remain distinct. */
function convertRatioToMeterLevel(thresholdRatio: number): number {
  return thresholdRatio < 1
    ? ADAPTIVE_METER_THRESHOLD * thresholdRatio
    : ADAPTIVE_METER_THRESHOLD + 20 * Math.log10(thresholdRatio);
}

/**
 * A band's excess is its rise beyond the usual one, as a multiple of its usual range. The meter reaches its threshold
 * when the RMS of the excesses reaches `excessThreshold`, which one band can do alone or many together.
 */
export function createSpectrumDetector(bandCount: number, getExcessThreshold: () => number): SpectrumDetector {
  const bands = Array.from({ length: bandCount }, () => ({
    background: createBackground(BASELINE_QUANTILE),
    riseDb: 0,
  }));
  let bufferCount = 0;
  return {
    processLevels(bandLevelsDb, shouldLearn) {
      let excessSumOfSquares = 0;
      let fluctuationSumOfSquares = 0;
      bands.forEach((band, index) => {
        const levelDb = bandLevelsDb[index]!;
        const aboveBaselineDb = Math.max(0, band.background.subtractBaseline(levelDb));
        const instantRiseDb = Math.max(0, aboveBaselineDb - TOLERANCE_DB);
        // Smoothed only on the way up: a click counts half, and the trigger ends with the sound.
        band.riseDb = Math.min(instantRiseDb, (band.riseDb + instantRiseDb) / 2);

        const usualRiseDb = band.background.getUsualRiseDb();
        const usualRangeDb = TOLERANCE_DB + usualRiseDb;
        excessSumOfSquares += (Math.max(0, band.riseDb - usualRiseDb) / usualRangeDb) ** 2;
        fluctuationSumOfSquares += Math.min(1, aboveBaselineDb / usualRangeDb) ** 2;
        if (shouldLearn) band.background.learnBuffer(levelDb, band.riseDb);
      });

      bufferCount++;
      const threshold = getExcessThreshold() * computeStartUpFactor(bufferCount, SETTLED_BUFFER_COUNT);
      // The background has no excess, so its fluctuation is what shows on the meter that the app is listening.
      return Math.max(
        convertRatioToMeterLevel(Math.sqrt(excessSumOfSquares / bandCount) / threshold),
        MAX_USUAL_METER_LEVEL * Math.sqrt(fluctuationSumOfSquares / bandCount),
      );
    },
  };
}
