import type { ReactElement } from 'react';
import type { NoiseBar } from '../../core/sessions/noiseChart';
import { LevelBars, type LevelBar } from '../LevelBars';

/** In points. One short sound must differ from a quiet interval's dot in shape as well as in colour. */
const MIN_NOISE_HEIGHT = 7;

interface NoiseBarsProps {
  bars: readonly NoiseBar[];
  height: number;
}

/** A bar in its type's colour for noise, a dot for a quiet interval, and nothing for an unheard one. */
export function NoiseBars({ bars, height }: NoiseBarsProps): ReactElement {
  const minPercent = (100 * MIN_NOISE_HEIGHT) / height;
  const levelBars = bars.map(({ state, noiseFraction, type }): LevelBar | null => {
    if (state === 'unheard') return null;
    if (state === 'quiet') return { heightPercent: 0, isHighlighted: false };
    return { heightPercent: minPercent + (100 - minPercent) * noiseFraction, isHighlighted: true, color: type?.color };
  });
  return <LevelBars bars={levelBars} height={height} alignment="bottom" />;
}
