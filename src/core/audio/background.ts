import { clamp } from '../clamp';
import { convertSecToBufferCount } from './bufferCount';
import { WINDOW_BUFFER_COUNT, type SpectrumStatistics } from './spectrumWindow';
import { measureSpectrum, type Spectrum } from './weightedLevels';

/** The background of a stream that has delivered only digital silence, as a noise gate does. */
export const ASSUMED_BACKGROUND_DB = -50;
/**
 * Each buffer of a sound extends the hold by this many buffers per dB, so the hold spans rests in music but not between
 * gusts.
 */
const HOLD_BUFFERS_PER_DB = 0.35;
const MAX_HOLD_BUFFER_COUNT = convertSecToBufferCount(6);
/** Dense music may be classified as background this long before it is recognized. */
const MAX_BASELINE_AGE_BUFFER_COUNT = convertSecToBufferCount(60);
/** A steady background this far above the baseline may be such music, and does not replace it. */
const RAISED_DB = 3;

/** The ambient spectrum, which excludes distinct sounds. */
export interface Background {
  /** Each band's median over the latest window that was steady or free of sounds. */
  spectrum: Spectrum;
  /** True if it was measured in a steady window. False in gusts, or beside a machine that rattles. */
  isSteady: boolean;
}

export interface BackgroundModel {
  getBackground(): Background;
  /** Takes the `window` that ends with each buffer. `soundRiseDb` is `null` unless that buffer fired. */
  addWindow(window: SpectrumStatistics, soundRiseDb: number | null): void;
  /** Call on music, which an unsteady background contains. Returns to the steady one before it, if within 60 s. */
  restoreBaseline(): void;
}

function extendHold(holdBufferCount: number, riseDb: number): number {
  return clamp(holdBufferCount + HOLD_BUFFERS_PER_DB * riseDb, WINDOW_BUFFER_COUNT, MAX_HOLD_BUFFER_COUNT);
}

export function createBackgroundModel(bandCount: number): BackgroundModel {
  const assumedPowers = new Float64Array(bandCount).fill(10 ** (ASSUMED_BACKGROUND_DB / 10) / bandCount);
  let background: Background = { spectrum: measureSpectrum(assumedPowers), isSteady: true };
  /** For this many buffers, an unsteady window can lower the background but not raise it. */
  let holdBufferCount = 0;
  /** The latest steady background that was not raised. */
  let baseline = { spectrum: background.spectrum, ageBufferCount: Infinity };

  const hasBaseline = (): boolean => baseline.ageBufferCount <= MAX_BASELINE_AGE_BUFFER_COUNT;

  function setSteadySpectrum(spectrum: Spectrum): void {
    background = { spectrum, isSteady: true };
    // The hold covers the slow start of a sound such as a snore, which ends the steadiness before it fires.
    holdBufferCount = WINDOW_BUFFER_COUNT;
    const isRaised = hasBaseline() && spectrum.levelsDb.unweighted > baseline.spectrum.levelsDb.unweighted + RAISED_DB;
    if (!isRaised) baseline = { spectrum, ageBufferCount: 0 };
  }

  return {
    getBackground: () => background,
    addWindow({ median, isSteady }, soundRiseDb) {
      baseline.ageBufferCount++;
      holdBufferCount =
        soundRiseDb === null ? Math.max(0, holdBufferCount - 1) : extendHold(holdBufferCount, soundRiseDb);
      if (isSteady && soundRiseDb === null) setSteadySpectrum(median);
      else if (holdBufferCount === 0) background = { spectrum: median, isSteady: false };
      else if (median.levelsDb.unweighted < background.spectrum.levelsDb.unweighted)
        background = { ...background, spectrum: median };
    },
    restoreBaseline() {
      if (!background.isSteady && hasBaseline()) setSteadySpectrum(baseline.spectrum);
    },
  };
}
