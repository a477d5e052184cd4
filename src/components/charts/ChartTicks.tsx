import type { ReactElement } from 'react';
import { View } from 'react-native';
import { clamp } from '../../core/clamp';
import type { ChartTick } from '../../core/sessions/chartAxis';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { SPACING, TEXT_VARIANTS } from '../../theme/tokens';
import { Text } from '../Text';
import { CHART_MAX_FONT_SCALE, useChartFontScale } from './useChartLimits';

/** An upper bound for the mean character width of a time in the caption font. */
const CHARACTER_WIDTH_PT = 9;
/** How far a label may reach past either end of the axis, into its card's padding. */
const MAX_OVERHANG_PT = SPACING.sm;
const LABEL_TOP_PT = 6;

/** The clock times under a chart, each centred on its tick mark. */
export function ChartTicks({ ticks }: { ticks: readonly ChartTick[] }): ReactElement {
  const styles = useStyles();
  const formatter = useDateFormatter();
  const fontScale = useChartFontScale();
  const [{ width }, handleLayout] = useLayoutSize();

  const labels = ticks.map(({ fraction, minuteOfDay }) => {
    const text = formatter.formatAxisTime(minuteOfDay);
    const labelWidth = text.length * CHARACTER_WIDTH_PT * fontScale;
    const centeredLeft = fraction * width - labelWidth / 2;
    const left = clamp(centeredLeft, -MAX_OVERHANG_PT, width + MAX_OVERHANG_PT - labelWidth);
    return { fraction, text, left, labelWidth };
  });
  const hasOverlap = labels.some(
    ({ left, labelWidth }, index) => left + labelWidth > (labels[index + 1]?.left ?? Infinity),
  );
  const shownLabels = labels.filter((_, index) => width > 0 && (!hasOverlap || index % 2 === 0));

  return (
    <View
      aria-hidden
      onLayout={handleLayout}
      style={{ height: LABEL_TOP_PT + TEXT_VARIANTS.caption.lineHeight * fontScale }}
    >
      {shownLabels.map(({ fraction, text, left, labelWidth }) => (
        <View key={fraction}>
          <View style={[styles.mark, { left: fraction * (width - 1) }]} />
          <Text
            variant="caption"
            color="textSecondary"
            isCentered
            isTabular
            maxFontSizeMultiplier={CHART_MAX_FONT_SCALE}
            style={[styles.label, { left, width: labelWidth }]}
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  mark: { position: 'absolute', top: 0, width: 1, height: 4, backgroundColor: colors.chartBar },
  label: { position: 'absolute', top: LABEL_TOP_PT },
}));
