import { sumPowers, type BandPowers } from './bands';
import { convertSecToBufferCount } from './bufferCount';
import { WINDOW_BUFFER_COUNT, type SpectrumStatistics } from './spectrumWindow';

/** Stands in for the background of a stream that has delivered only digital silence, as a noise gate does. */
export const ASSUMED_BACKGROUND_DB = -50;
/** Each buffer of a sound extends the hold by this many buffers per dB, so music outlasts its rests and a gust does not. */
const HOLD_BUFFERS_PER_DB = 0.35;
const MAX_HOLD_BUFFER_COUNT = convertSecToBufferCount(6);

/** The room without its sounds. */
export interface Background {
  /** Each band's median over the latest window that was steady or free of sounds. */
  powers: BandPowers;
  /** True if it was measured in a steady window. False in gusts, or beside a machine that rattles. */
  isSteady: boolean;
  /** For this many buffers, an unsteady window can lower the background but not raise it. */
  holdBufferCount: number;
}

export function createAssumedBackground(bandCount: number): Background {
  const powers = new Array<number>(bandCount).fill(10 ** (ASSUMED_BACKGROUND_DB / 10) / bandCount);
  return { powers, isSteady: true, holdBufferCount: 0 };
}

/** Returns the background after the buffer with which `window` ends. `soundRiseDb` is `null` unless it fired. */
export function updateBackground(
  background: Background,
  window: SpectrumStatistics,
  soundRiseDb: number | null,
): Background {
  const { medianPowers } = window;
  if (window.isSteady && soundRiseDb === null) {
    // The hold covers the slow start of a sound such as a snore, which ends the steadiness before it fires.
    return { powers: medianPowers, isSteady: true, holdBufferCount: WINDOW_BUFFER_COUNT };
  }
  const holdBufferCount =
    soundRiseDb === null ? background.holdBufferCount - 1 : extendHold(background.holdBufferCount, soundRiseDb);
  if (holdBufferCount <= 0) return { powers: medianPowers, isSteady: false, holdBufferCount: 0 };

  const powers = sumPowers(medianPowers) < sumPowers(background.powers) ? medianPowers : background.powers;
  return { ...background, powers, holdBufferCount };
}

function extendHold(holdBufferCount: number, riseDb: number): number {
  return Math.max(WINDOW_BUFFER_COUNT, Math.min(MAX_HOLD_BUFFER_COUNT, holdBufferCount + HOLD_BUFFERS_PER_DB * riseDb));
}
