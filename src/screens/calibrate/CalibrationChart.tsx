import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useStore } from 'zustand';
import { Card } from '../../components/Card';
import { LevelBars } from '../../components/LevelBars';
import { Statistics, type Statistic } from '../../components/Statistics';
import { Text } from '../../components/Text';
import {
  CALIBRATION_READING_COUNT,
  CALIBRATION_WINDOW_SEC,
  findFixedLevelProblem,
  getBackgroundLevel,
  type Calibration,
} from '../../core/audio/calibration';
import { getThresholdDb } from '../../core/audio/meterScale';
import { getMeterThreshold, type TriggerConfig } from '../../core/audio/trigger';
import { formatDb } from '../../core/format/quantities';
import type { Observable } from '../../ports/observable';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { RADIUS, SPACING } from '../../theme/tokens';

const MARK_SIZE = 8;

interface CalibrationChartProps {
  store: Observable<Calibration>;
  config: TriggerConfig;
  isCompact: boolean;
}

/** In the unit of the chart: the level for the level trigger, dB above the background for the adaptive one. */
function listScaleStatistics(calibration: Calibration, config: TriggerConfig): Statistic[] {
  if (config.mode === 'adaptive') {
    return [
      { label: 'Trigger line', value: formatDb(getThresholdDb(config.sensitivity)) },
      { label: 'Peak', value: formatDb(calibration.peakAboveBackgroundDb) },
    ];
  }
  return [
    { label: 'Background', value: String(Math.round(getBackgroundLevel(calibration) ?? 0)) },
    { label: 'Peak', value: String(Math.round(calibration.peakLevel)) },
  ];
}

function describeRecordCount(calibration: Calibration, config: TriggerConfig): string {
  const problem = config.mode === 'level' ? findFixedLevelProblem(calibration, config.threshold) : null;
  return problem === 'belowBackground' ? 'Always' : `${calibration.wouldRecordCount}×`;
}

export function CalibrationChart({ store, config, isCompact }: CalibrationChartProps): ReactElement {
  const styles = useStyles();
  const calibration = useStore(store);
  const threshold = getMeterThreshold(config);
  const slots = Array.from({ length: CALIBRATION_READING_COUNT }, (_, index) =>
    calibration.readings.at(index - CALIBRATION_READING_COUNT),
  );
  const bars = slots.map((reading) => ({
    heightPercent: reading?.meterLevel ?? 0,
    isHighlighted: reading !== undefined && reading.meterLevel >= threshold,
  }));

  return (
    <Card style={isCompact && styles.compactCard}>
      <View aria-hidden style={styles.chart}>
        <View style={styles.marks}>
          {slots.map(
            (reading, index) =>
              reading?.wouldRecord && (
                <View
                  key={index}
                  testID="would-record-mark"
                  style={[styles.mark, { left: `${((index + 0.5) * 100) / slots.length}%` }]}
                />
              ),
          )}
        </View>
        <View>
          <View style={[styles.peakLine, { bottom: `${calibration.peakMeterLevel}%` }]} />
          <LevelBars bars={bars} height={isCompact ? 56 : 140} alignment="bottom" thresholdPercent={threshold} />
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
      <Statistics
        isCentered
        statistics={[
          ...listScaleStatistics(calibration, config),
          { label: 'Would record', value: describeRecordCount(calibration, config) },
        ]}
      />
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  compactCard: { gap: SPACING.sm, paddingVertical: SPACING.sm },
  chart: { gap: SPACING.xs, paddingBottom: SPACING.md, borderBottomWidth: 1, borderColor: colors.separator },
  marks: { height: MARK_SIZE },
  mark: {
    position: 'absolute',
    width: MARK_SIZE,
    height: MARK_SIZE,
    marginLeft: -MARK_SIZE / 2,
    borderRadius: RADIUS.capsule,
    backgroundColor: colors.danger,
  },
  peakLine: { position: 'absolute', left: 0, right: 0, height: 1, backgroundColor: colors.chartBar },
  axis: { flexDirection: 'row', justifyContent: 'space-between' },
}));
