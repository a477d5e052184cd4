import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';
import { useLayoutSize } from '../hooks/useLayoutSize';
import { useTheme } from '../theme/ThemeProvider';

const BAR_WIDTH_FRACTION = 0.55;
const MAX_BAR_WIDTH_PT = 10;

export interface LevelBar {
  /** From 0 to 100. */
  heightPercent: number;
  isHighlighted: boolean;
  /** Replaces the chart's `color` and `highlightColor` for this bar. */
  color?: string;
}

export interface LevelBarsProps {
  /** Evenly spaced over the width. `null` leaves a position empty. */
  bars: readonly (LevelBar | null)[];
  height: number;
  alignment: 'center' | 'bottom';
  /** Draws the dashed trigger line at this bar height, on both sides of centred bars. */
  thresholdPercent?: number;
  color?: string;
  highlightColor?: string;
}

/** The positions, from 0 at the top to 1, of the free ends of a bar that fills `heightFraction`. */
function listLineFractions(heightFraction: number, alignment: LevelBarsProps['alignment']): number[] {
  return alignment === 'center' ? [(1 - heightFraction) / 2, (1 + heightFraction) / 2] : [1 - heightFraction];
}

/** Rounded bars, drawn as one path for each colour, so that a chart costs few native views however many bars it has. */
export function LevelBars({
  bars,
  height,
  alignment,
  thresholdPercent,
  color,
  highlightColor,
}: LevelBarsProps): ReactElement {
  const { colors } = useTheme();
  const [{ width }, handleLayout] = useLayoutSize();
  const pitch = width / Math.max(1, bars.length);
  const barWidth = Math.min(pitch * BAR_WIDTH_FRACTION, MAX_BAR_WIDTH_PT);

  const pathsByColor = new Map<string, string>();
  bars.forEach((bar, index) => {
    if (!bar) return;
    const barColor = bar.color ?? (bar.isHighlighted ? (highlightColor ?? colors.accent) : (color ?? colors.chartBar));
    // Round caps add half the stroke width at each end.
    const length = Math.max(0.1, (height * bar.heightPercent) / 100 - barWidth);
    const top = alignment === 'center' ? (height - length) / 2 : height - length - barWidth / 2;
    const segment = `M${((index + 0.5) * pitch).toFixed(1)} ${top.toFixed(1)}v${length.toFixed(1)}`;
    pathsByColor.set(barColor, (pathsByColor.get(barColor) ?? '') + segment);
  });

  const thresholdFractions = thresholdPercent === undefined ? [] : listLineFractions(thresholdPercent / 100, alignment);
  const thresholdYs = thresholdFractions.map((fraction) => Math.min(height - 1, Math.max(1, height * fraction)));
  return (
    <View aria-hidden onLayout={handleLayout} style={[styles.container, { height }]}>
      <Svg width={width} height={height} style={styles.drawing}>
        {[...pathsByColor].map(([barColor, path]) => (
          <Path key={barColor} d={path} stroke={barColor} strokeWidth={barWidth} strokeLinecap="round" />
        ))}
        {thresholdYs.map((y, index) => (
          <Line
            key={index}
            x1={0}
            x2={width}
            y1={y}
            y2={y}
            stroke={highlightColor ?? colors.accent}
            strokeWidth={alignment === 'center' ? 0.75 : 1.5}
            strokeDasharray="4 4"
          />
        ))}
      </Svg>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { alignSelf: 'stretch', pointerEvents: 'none' },
  // Out of the flow, so that the drawing's old width never keeps the container from shrinking.
  drawing: { position: 'absolute' },
});
