import { useMemo } from 'react';
import type { LayoutChangeEvent } from 'react-native';
import type { ChartLimits } from '../../core/sessions/chartAxis';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTheme } from '../../theme/ThemeProvider';

/** A chart has a fixed width, so its labels grow less than other text. */
export const CHART_MAX_FONT_SCALE = 1.3;
/** At a font scale of 1. */
const MIN_TICK_PITCH_PT = 62;
const MIN_LIMITS: ChartLimits = { maxBarCount: 12, maxTickCount: 2 };

export function useChartFontScale(): number {
  return Math.min(useTheme().systemFontScale, CHART_MAX_FONT_SCALE);
}

/** The limits that fit a view whose bars are at least `minBarPitch` points apart, and the handler for its `onLayout`. */
export function useChartLimits(minBarPitch: number): [ChartLimits, (event: LayoutChangeEvent) => void] {
  const [{ width }, handleLayout] = useLayoutSize();
  const fontScale = useChartFontScale();
  const maxBarCount = Math.max(MIN_LIMITS.maxBarCount, Math.floor(width / minBarPitch));
  const maxTickCount = Math.max(MIN_LIMITS.maxTickCount, Math.floor(width / (MIN_TICK_PITCH_PT * fontScale)));
  return [useMemo(() => ({ maxBarCount, maxTickCount }), [maxBarCount, maxTickCount]), handleLayout];
}
