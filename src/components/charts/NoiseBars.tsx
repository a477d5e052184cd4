import type { ReactElement } from 'react';
import type { NoiseBar } from '../../core/sessions/noiseChart';
import { useTheme } from '../../theme/ThemeProvider';
import { LevelBars, type LevelBar } from '../LevelBars';

/** One short sound must differ from a quiet interval's dot in shape as well as in colour. */
const MIN_NOISE_HEIGHT_PT = 7;

/** `color` is hexadecimal. The result has 45% opacity. */
export function getAddedBarColor(color: string): string {
  return `${color}73`;
}

interface NoiseBarsProps {
  bars: readonly NoiseBar[];
  height: number;
}

/** Noise is a bar in its type's colour, paler if the user added it. `quiet` is a dot, and `gap` is empty. */
export function NoiseBars({ bars, height }: NoiseBarsProps): ReactElement {
  const { colors } = useTheme();
  const minPercent = (100 * MIN_NOISE_HEIGHT_PT) / height;
  const levelBars = bars.map(({ state, noiseFraction, type, isAdded }): LevelBar | null => {
    if (state === 'gap') return null;
    if (state === 'quiet') return { heightPercent: 0, isHighlighted: false };
    const color = type?.color ?? colors.accent;
    const heightPercent = minPercent + (100 - minPercent) * noiseFraction;
    return { heightPercent, isHighlighted: true, color: isAdded ? getAddedBarColor(color) : color };
  });
  return <LevelBars bars={levelBars} height={height} alignment="bottom" />;
}
