import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { LevelBars } from '../../components/LevelBars';
import { Statistics } from '../../components/Statistics';
import { Text } from '../../components/Text';
import { CALIBRATION_WINDOW_SEC, type Calibration } from '../../core/audio/calibration';
import type { TriggerConfig } from '../../core/audio/trigger';
import type { Observable } from '../../ports/observable';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';
import { createChartModel } from './chartModel';

const MARK_SIZE_PT = 8;

interface CalibrationChartProps {
  store: Observable<Calibration>;
  config: TriggerConfig;
  isCompact: boolean;
}

export function CalibrationChart({ store, config, isCompact }: CalibrationChartProps): ReactElement {
  const styles = useStyles();
  const { bars, thresholdPercent, peakPercent, statistics } = createChartModel(useStore(store), config);

  return (
    <Card style={isCompact && styles.compactCard}>
      <View aria-hidden style={styles.chart}>
        <View style={styles.marks}>
          {bars.map(
            ({ wouldRecord }, index) =>
              wouldRecord && (
                <View key={index} style={[styles.mark, { left: `${((index + 0.5) * 100) / bars.length}%` }]} />
              ),
          )}
        </View>
        <View>
          <View style={[styles.peakLine, { bottom: `${peakPercent}%` }]} />
          <LevelBars bars={bars} height={isCompact ? 56 : 140} alignment="bottom" thresholdPercent={thresholdPercent} />
        </View>
        {!isCompact && (
          <View style={styles.axis}>
            <Text variant="caption" color="textSecondary">
              {CALIBRATION_WINDOW_SEC} s ago
            </Text>
            <Text variant="caption" color="textSecondary">
              Now
            </Text>
          </View>
        )}
      </View>
      <Statistics isCentered statistics={statistics} />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  compactCard: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.sm, paddingVertical: SPACING.sm },
  chart: { gap: SPACING.xs, paddingBottom: SPACING.md, borderBottomWidth: 1, borderColor: colors.separator },
  marks: { height: MARK_SIZE_PT },
  mark: {
    position: 'absolute',
    width: MARK_SIZE_PT,
    height: MARK_SIZE_PT,
    marginLeft: -MARK_SIZE_PT / 2,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.danger,
  },
  peakLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.chartBar },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
