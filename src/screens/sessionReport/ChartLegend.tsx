import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { getAddedBarColor } from '../../components/charts/NoiseBars';
import { getBandColors } from '../../components/charts/SessionTimeline';
import { Text } from '../../components/Text';
import { formatShortDuration, getTypeName } from '../../core/format/noiseText';
import type { NoiseTotals } from '../../core/sessions/noiseTotals';
import type { Session } from '../../core/sessions/session';
import { useTheme } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';

/** The noise time of each type, and the meaning of the chart's other marks. */
export function ChartLegend({ session, totals }: { session: Session; totals: NoiseTotals }): ReactElement | null {
  const { colors } = useTheme();
  const bandColors = getBandColors(colors);
  const typeTotals = totals.typeTotals.some(({ type }) => type !== null) ? totals.typeTotals : [];
  const marks = [
    {
      label: 'Added by you',
      color: getAddedBarColor(colors.accent),
      isShown: totals.addedNoiseMs > 0 && !session.isManual,
    },
    { label: 'Steady sound', color: bandColors.raisedBackground, isShown: session.raisedBackgrounds.length > 0 },
    { label: 'Not heard', color: bandColors.gap, isShown: session.gaps.length > 0 },
  ].filter(({ isShown }) => isShown);
  if (typeTotals.length + marks.length === 0) return null;

  return (
    <View style={styles.legend}>
      {typeTotals.map((total) => (
        <View key={total.type?.id ?? ''} style={styles.item}>
          <View style={[styles.typeSwatch, { backgroundColor: total.type?.color ?? colors.accent }]} />
          <Text variant="caption">{`${getTypeName(total)} ${formatShortDuration(total.noiseMs)}`}</Text>
        </View>
      ))}
      {marks.map(({ label, color }) => (
        <View key={label} style={styles.item}>
          <View style={[styles.markSwatch, { backgroundColor: color }]} />
          <Text variant="caption" color="textSecondary">
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  legend: { flexDirection: 'row', flexWrap: 'wrap', columnGap: SPACING.lg, rowGap: SPACING.xs },
  item: { flexDirection: 'row', alignItems: 'center', gap: 6, flexShrink: 1 },
  typeSwatch: { width: 9, height: 9, borderRadius: RADIUS.capsule },
  markSwatch: { width: 9, height: 13, borderRadius: 2 },
});
