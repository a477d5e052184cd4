import { convertPowerToDb, type BandPowers } from './bands';
import { convertSecToBufferCount } from './bufferCount';
import { pushBounded } from './pushBounded';
import { createRollingQuantile } from './rollingQuantile';

/** The slopes between the bands from 35 to 350 Hz, which pass through a wall. */
const SLOPE_COUNT = 6;
/** About the length of a note. */
const NOTE_BUFFER_COUNT = convertSecToBufferCount(0.3);
const BLOCK_BUFFER_COUNT = convertSecToBufferCount(1);
/** The median of this many blocks decides, so that a single knock does not. */
const BLOCK_COUNT = 5;
/** The ratio of the two changes is about 0.4 for noise of any level and colour, and 0.5 to 0.9 for music. */
const MIN_CHANGE_RATIO = 0.48;

/**
 * Recognizes a bass line: its notes change the shape of the bass spectrum more over 0.3 s, relative to the change from
 * frame to frame, than chance does in noise.
 */
export interface BassLineDetector {
  /** Takes a buffer's `frames`, their mean `powers` and the window's `medianPowers`. */
  detectBassLine(frames: readonly BandPowers[], powers: BandPowers, medianPowers: BandPowers): boolean;
}

/** The level of each band relative to the next. A gust lifts all bands alike, and leaves these as they are. */
function computeSlopesDb(powers: BandPowers): number[] {
  const levelsDb = powers.slice(0, SLOPE_COUNT + 1).map(convertPowerToDb);
  return levelsDb.slice(1).map((levelDb, band) => levelDb - levelsDb[band]!);
}

/** Weights each slope's change by the amplitude of its band in `powers`. */
function measureChange(fromDb: readonly number[], toDb: readonly number[], powers: BandPowers): number {
  return toDb.reduce((sum, slopeDb, band) => sum + Math.abs(slopeDb - fromDb[band]!) * Math.sqrt(powers[band]!), 0);
}

export function createBassLineDetector(): BassLineDetector {
  const changeRatios = createRollingQuantile(BLOCK_COUNT);
  const recentSlopesDb: number[][] = [];
  let previousSlopesDb: number[] | undefined;
  let block = { bufferCount: 0, noteChange: 0, frameChange: 0 };
  return {
    detectBassLine(frames, powers, medianPowers) {
      const bufferSlopesDb = computeSlopesDb(powers);
      block.noteChange += measureChange(recentSlopesDb[0] ?? bufferSlopesDb, bufferSlopesDb, medianPowers);
      pushBounded(recentSlopesDb, bufferSlopesDb, NOTE_BUFFER_COUNT);
      for (const slopesDb of frames.map(computeSlopesDb)) {
        block.frameChange += measureChange(previousSlopesDb ?? slopesDb, slopesDb, medianPowers) / frames.length;
        previousSlopesDb = slopesDb;
      }
      if (++block.bufferCount === BLOCK_BUFFER_COUNT) {
        changeRatios.addValue(block.frameChange > 0 ? block.noteChange / block.frameChange : 0);
        block = { bufferCount: 0, noteChange: 0, frameChange: 0 };
      }
      return (changeRatios.getQuantile(0.5) ?? 0) >= MIN_CHANGE_RATIO;
    },
  };
}
