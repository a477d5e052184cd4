import type { Background } from './background';
import { WEIGHTINGS, type Spectrum } from './weightedLevels';

/** The rise above a steady background that a varying sound needs. */
const STEADY_RISE_DB = 6;
/** Gusts and machines rarely rise this far above their own median. */
const UNSTEADY_RISE_DB = 12;
/** The contrast that a sound needs grows with its rise, from `STEADY_RISE_DB` at that rise up to this. */
const MAX_CONTRAST_DB = 9;
/** Dense music varies no more than wind does. Once it is recognized, it needs only this contrast. */
const MUSIC_CONTRAST_DB = 2.5;

export interface VariationContext {
  background: Background;
  /** `SpectrumStatistics.trough` of the window before the buffer. */
  trough: Spectrum;
  /** True on a beat, and on each of a series of notes. */
  isMusic: boolean;
}

function scoreWeighting(riseDb: number, contrastDb: number, { background }: VariationContext): number {
  const minRiseDb = background.isSteady ? STEADY_RISE_DB : UNSTEADY_RISE_DB;
  const minContrastDb = Math.min(MAX_CONTRAST_DB, (STEADY_RISE_DB + riseDb) / 2);
  return Math.min(riseDb / minRiseDb, contrastDb / minContrastDb);
}

/**
 * Scores a buffer as part of a varying sound, which it is from 1 up. It must rise above the background, and contrast
 * with its own troughs. A steady sound loses its contrast within 2 s, and a varying one never does.
 */
export function scoreVariation({ levelsDb }: Spectrum, context: VariationContext): number {
  const backgroundLevelsDb = context.background.spectrum.levelsDb;
  const troughLevelsDb = context.trough.levelsDb;
  const scores = WEIGHTINGS.map((weighting) => {
    const riseDb = Math.max(0, levelsDb[weighting] - backgroundLevelsDb[weighting]);
    return scoreWeighting(riseDb, levelsDb[weighting] - troughLevelsDb[weighting], context);
  });
  // Music needs no rise, because the background may never have been measured without it.
  const musicScore = context.isMusic ? (levelsDb.unweighted - troughLevelsDb.unweighted) / MUSIC_CONTRAST_DB : 0;
  return Math.max(0, musicScore, ...scores);
}
