import { convertPowerToDb, sumPowers, type BandPowers } from './bands';
import { convertSecToBufferCount } from './bufferCount';

/** The fine bands from 31 to 156 Hz. */
const BASS_BAND_COUNT = 16;
const COMPARED_BUFFER_COUNT = convertSecToBufferCount(7);
/** A beat of any tempo has a multiple of its period that is close to a whole number of buffers in this range. */
const MIN_LAG_BUFFER_COUNT = convertSecToBufferCount(0.3);
const MAX_LAG_BUFFER_COUNT = convertSecToBufferCount(2);
const UPDATE_BUFFER_COUNT = convertSecToBufferCount(1);
const MIN_CORRELATION = 0.75;
/** The RMS of the steps. The beating of two machine hums stays below it. */
const MIN_STEP_DB = 3;

/** Returns the mean product of the latest steps at two lags. */
function computeMeanProduct(stepsDb: readonly number[], firstLag: number, secondLag: number): number {
  let sum = 0;
  for (let index = MAX_LAG_BUFFER_COUNT; index < stepsDb.length; index++) {
    sum += stepsDb[index - firstLag]! * stepsDb[index - secondLag]!;
  }
  return sum / COMPARED_BUFFER_COUNT;
}

/** Returns the RMS of `stepsDb` if they form a beat, else `null`. */
function measureBeatStepDb(stepsDb: readonly number[]): number | null {
  const meanSquare = computeMeanProduct(stepsDb, 0, 0);
  if (meanSquare < MIN_STEP_DB ** 2) return null;
  for (let lag = MIN_LAG_BUFFER_COUNT; lag <= MAX_LAG_BUFFER_COUNT; lag++) {
    const variance = (meanSquare + computeMeanProduct(stepsDb, lag, lag)) / 2;
    if (computeMeanProduct(stepsDb, 0, lag) >= MIN_CORRELATION * variance) return Math.sqrt(meanSquare);
  }
  return null;
}

/**
 * Returns a function that takes the fine spectrum of each buffer of one stream. It returns true on each beat: a
 * large step up of the bass level, while its steps from buffer to buffer repeat.
 */
export function createBeatDetector(): (finePowers: BandPowers) => boolean {
  const stepsDb: number[] = [];
  let previousLevelDb: number | undefined;
  let beatStepDb: number | null = null;
  return (finePowers) => {
    const levelDb = convertPowerToDb(sumPowers(finePowers.slice(0, BASS_BAND_COUNT)));
    const stepDb = levelDb - (previousLevelDb ?? levelDb);
    stepsDb.push(stepDb);
    previousLevelDb = levelDb;
    if (stepsDb.length === MAX_LAG_BUFFER_COUNT + COMPARED_BUFFER_COUNT) {
      beatStepDb = measureBeatStepDb(stepsDb);
      stepsDb.splice(0, UPDATE_BUFFER_COUNT);
    }
    return beatStepDb !== null && stepDb >= beatStepDb;
  };
}
