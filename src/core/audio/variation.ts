import type { Background } from './background';
import type { BandPowers } from './bands';
import { measureLevelsDb, WEIGHTINGS, type WeightedLevelsDb } from './weightedLevels';

/** The rise above a steady background that a varying sound needs. */
const STEADY_RISE_DB = 6;
/** Gusts and machines rarely rise this far above their own median. */
const UNSTEADY_RISE_DB = 12;
/** The contrast that a sound needs grows with its rise, from `STEADY_RISE_DB` at that rise up to this. */
const MAX_CONTRAST_DB = 9;
/** Dense music varies no more than wind does. Once it is recognized, it needs only these. */
const MUSIC_RISE_DB = 5;
const MUSIC_CONTRAST_DB = 3.5;

export interface VariationContext {
  background: Background;
  /** `SpectrumStatistics.troughPowers` of the window before the buffer. */
  troughPowers: BandPowers;
  hasBeat: boolean;
  hasBassLine: boolean;
}

function scoreWeighting(riseDb: number, contrastDb: number, { background, hasBassLine }: VariationContext): number {
  // Some machines pass for a bass line, so it counts only in a sound that broke into a steady room.
  if (hasBassLine && background.isSteady) return Math.min(riseDb / MUSIC_RISE_DB, contrastDb / MUSIC_CONTRAST_DB);
  const minRiseDb = background.isSteady ? STEADY_RISE_DB : UNSTEADY_RISE_DB;
  const minContrastDb = Math.min(MAX_CONTRAST_DB, (STEADY_RISE_DB + riseDb) / 2);
  return Math.min(riseDb / minRiseDb, contrastDb / minContrastDb);
}

/**
 * Scores a buffer as part of a varying sound, which it is from 1 up. It must rise above the background, and contrast
 * with its own troughs. A steady sound loses its contrast within 2 s, and a varying one never does.
 */
export function scoreVariation(levelsDb: WeightedLevelsDb, context: VariationContext): number {
  const backgroundLevelsDb = measureLevelsDb(context.background.powers);
  const troughLevelsDb = measureLevelsDb(context.troughPowers);
  const scores = WEIGHTINGS.map((weighting) => {
    const riseDb = Math.max(0, levelsDb[weighting] - backgroundLevelsDb[weighting]);
    return scoreWeighting(riseDb, levelsDb[weighting] - troughLevelsDb[weighting], context);
  });
  // A beat needs no rise, because the room may never have been heard without it.
  const beatScore = context.hasBeat ? (levelsDb.unweighted - troughLevelsDb.unweighted) / MUSIC_CONTRAST_DB : 0;
  return Math.max(0, beatScore, ...scores);
}
