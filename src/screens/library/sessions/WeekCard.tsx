import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../components/Card';
import { ChartTicks } from '../../../components/charts/ChartTicks';
import { NoiseBars } from '../../../components/charts/NoiseBars';
import { CHART_MAX_FONT_SCALE, useChartFontScale, useChartLimits } from '../../../components/charts/useChartLimits';
import { IconButton } from '../../../components/IconButton';
import { isSessionStarting } from '../../../components/incidents/isSessionStarting';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { describeNights, describeNoise, formatShortNoiseTime } from '../../../core/format/noiseText';
import type { Night } from '../../../core/sessions/nights';
import { createNightsChart, type NoiseBar } from '../../../core/sessions/noiseChart';
import type { DayRange } from '../../../core/time/zonedTime';
import { useDateFormatter, useTodayIndex } from '../../../hooks/useDateFormatter';
import { EQUAL_COLUMN, SPACING, TOUCH_TARGET_SIZE_PT } from '../../../theme/tokens';

const BAR_HEIGHT_PT = 24;
const MIN_BAR_PITCH_PT = 4;
/** Both widths are at a font scale of 1, and include the space beside the bars. */
const DATE_COLUMN_WIDTH_PT = 62;
const TOTAL_COLUMN_WIDTH_PT = 74;

function hasOnlyStartingSession(reports: Night['reports']): boolean {
  return reports.length === 1 && isSessionStarting(reports[0]!.session);
}

interface NightRowProps {
  night: Night;
  bars: readonly NoiseBar[];
  onPress: () => void;
}

function NightRow({ night, bars, onPress }: NightRowProps): ReactElement {
  const fontScale = useChartFontScale();
  const dateText = useDateFormatter().formatWeekdayAndDay(night.nightIndex);
  const hasSession = night.reports.length > 0;
  const isStarting = hasOnlyStartingSession(night.reports);
  const totalText = isStarting ? 'Starting' : formatShortNoiseTime(night.totals);
  const hasNoise = night.totals.incidentCount > 0;
  const content = (
    <>
      <Text
        variant="callout"
        color="textSecondary"
        maxFontSizeMultiplier={CHART_MAX_FONT_SCALE}
        style={{ width: DATE_COLUMN_WIDTH_PT * fontScale }}
      >
        {dateText}
      </Text>
      <View style={EQUAL_COLUMN}>
        <NoiseBars bars={bars} height={BAR_HEIGHT_PT} />
      </View>
      <Text
        variant={hasSession ? 'callout' : 'caption'}
        color={hasNoise ? 'text' : 'textSecondary'}
        weight={hasNoise ? 'semibold' : undefined}
        maxFontSizeMultiplier={CHART_MAX_FONT_SCALE}
        style={[styles.total, { width: TOTAL_COLUMN_WIDTH_PT * fontScale }]}
      >
        {hasSession ? totalText : 'No session'}
      </Text>
    </>
  );
  return hasSession ? (
    <Touchable
      label={`${dateText}, ${isStarting ? totalText : describeNoise(night.totals)}`}
      onPress={onPress}
      style={styles.row}
    >
      {content}
    </Touchable>
  ) : (
    <View accessible style={styles.row}>
      {content}
    </View>
  );
}

interface WeekCardProps {
  week: DayRange;
  /** Oldest first. They are shown newest first. */
  nights: readonly Night[];
  hasEarlierWeek: boolean;
  hasLaterWeek: boolean;
  /** `step` is 1 for the earlier week and -1 for the later one. */
  onPage: (step: 1 | -1) => void;
  onPressNight: (night: Night) => void;
}

/** Seven nights on one clock axis, each with its noise time. */
export function WeekCard({
  week,
  nights,
  hasEarlierWeek,
  hasLaterWeek,
  onPage,
  onPressNight,
}: WeekCardProps): ReactElement {
  const fontScale = useChartFontScale();
  const weekText = useDateFormatter().formatDayRange(week, useTodayIndex());
  const isStarting = hasOnlyStartingSession(nights.flatMap(({ reports }) => reports));
  const [limits, handleLayout] = useChartLimits(MIN_BAR_PITCH_PT);
  const { axis, rows } = useMemo(() => createNightsChart([...nights].reverse(), limits), [nights, limits]);

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <View accessible aria-live="polite" style={styles.titles}>
          <Text variant="caption" color="textSecondary">
            {weekText}
          </Text>
          <Text variant="heading" weight="bold" role="heading">
            {isStarting ? 'A session is starting' : describeNights(nights)}
          </Text>
        </View>
        <IconButton icon={ChevronLeft} label="Earlier week" isDisabled={!hasEarlierWeek} onPress={() => onPage(1)} />
        <IconButton icon={ChevronRight} label="Later week" isDisabled={!hasLaterWeek} onPress={() => onPage(-1)} />
      </View>
      <View>
        {rows.map(({ night, bars }) => (
          <NightRow key={night.nightIndex} night={night} bars={bars} onPress={() => onPressNight(night)} />
        ))}
        <View
          onLayout={handleLayout}
          style={[
            styles.ticks,
            { marginLeft: DATE_COLUMN_WIDTH_PT * fontScale, marginRight: TOTAL_COLUMN_WIDTH_PT * fontScale },
          ]}
        >
          <ChartTicks ticks={axis.ticks} />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.xs, paddingBottom: SPACING.md },
  header: { flexDirection: 'row', alignItems: 'center', marginRight: -SPACING.md },
  titles: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center', minHeight: TOUCH_TARGET_SIZE_PT },
  total: { textAlign: 'right' },
  ticks: { marginTop: -SPACING.xs },
});
