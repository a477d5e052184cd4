import type { Background } from './background';
import type { BandPowers } from './bands';
import { measureLevelsDb, WEIGHTINGS, type WeightedLevelsDb } from './weightedLevels';

/** The rise above a steady background that a varying sound needs. */
const STEADY_RISE_DB = 6;
/** Gusts and machines rarely rise this far above their own median. */
const UNSTEADY_RISE_DB = 12;
/** The contrast that a sound needs grows with its rise, from `STEADY_RISE_DB` at that rise up to this. */
const MAX_CONTRAST_DB = 9;
/** A beat identifies music, which needs only this contrast, even if the room was never heard without it. */
const BEAT_CONTRAST_DB = 4.5;

export interface VariationContext {
  background: Background;
  /** `SpectrumStatistics.troughPowers` of the window before the buffer. */
  troughPowers: BandPowers;
  hasBeat: boolean;
}

/**
 * Scores a buffer as part of a varying sound, which it is from 1 up. It must rise above the background, and contrast
 * with its own troughs. A steady sound loses its contrast within 2 s, and a varying one never does.
 */
export function scoreVariation(levelsDb: WeightedLevelsDb, context: VariationContext): number {
  const backgroundLevelsDb = measureLevelsDb(context.background.powers);
  const troughLevelsDb = measureLevelsDb(context.troughPowers);
  const minRiseDb = context.background.isSteady ? STEADY_RISE_DB : UNSTEADY_RISE_DB;
  const scores = WEIGHTINGS.map((weighting) => {
    const riseDb = Math.max(0, levelsDb[weighting] - backgroundLevelsDb[weighting]);
    const contrastDb = levelsDb[weighting] - troughLevelsDb[weighting];
    const minContrastDb = Math.min(MAX_CONTRAST_DB, (STEADY_RISE_DB + riseDb) / 2);
    return Math.min(riseDb / minRiseDb, contrastDb / minContrastDb);
  });
  const beatScore = context.hasBeat ? (levelsDb.unweighted - troughLevelsDb.unweighted) / BEAT_CONTRAST_DB : 0;
  return Math.max(0, beatScore, ...scores);
}
