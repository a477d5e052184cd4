import { convertSecToBufferCount } from './bufferCount';

/** A fade-in cannot be ruled out before this many buffers. */
const PROBE_BUFFER_COUNT = convertSecToBufferCount(1.7);
/** The last of those lies at least this far above the lowest in a fade-in. */
const MIN_RISE_DB = 3;
/** Covers the fade-in, and the time until it has left the spectrum window. */
const FADE_IN_BUFFER_COUNT = convertSecToBufferCount(4);

/**
 * Returns a function that takes the level of each buffer of one stream, except digital silence. It returns true while
 * a rise may come from the microphone's gain.
 */
export function createFadeInDetector(): (levelDb: number) => boolean {
  let bufferCount = 0;
  let minLevelDb = Infinity;
  let riseDb = 0;
  return (levelDb) => {
    if (++bufferCount > PROBE_BUFFER_COUNT) return bufferCount <= FADE_IN_BUFFER_COUNT && riseDb >= MIN_RISE_DB;
    minLevelDb = Math.min(minLevelDb, levelDb);
    riseDb = levelDb - minLevelDb;
    return true;
  };
}
