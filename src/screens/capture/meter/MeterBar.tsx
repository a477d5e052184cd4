import { memo, useEffect, type ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { Easing, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { LevelBars } from '../../../components/LevelBars';
import { useLayoutSize } from '../../../hooks/useLayoutSize';
import { useServices } from '../../../hooks/useServices';
import { createThemedStyles, useTheme } from '../../../theme/ThemeProvider';

const SEGMENT_COUNT = 50;
const LEVELS_PER_SEGMENT = 100 / SEGMENT_COUNT;
const SEGMENT_HEIGHT_PT = 16;
export const METER_BAR_HEIGHT_PT = 30;
const ATTACK_MS = 50;
const RELEASE_MS = 350;
const PEAK_HOLD_READING_COUNT = 20;

/** The segmented meter. Levels reach it through shared values, so it renders only when the threshold changes. */
export const MeterBar = memo(function MeterBar({ threshold }: { threshold: number }): ReactElement {
  const styles = useStyles();
  const { colors } = useTheme();
  const { capture } = useServices();
  const [{ width }, handleLayout] = useLayoutSize();
  const level = useSharedValue(0);
  const peakLevel = useSharedValue(0);
  const pitch = width / SEGMENT_COUNT;

  useEffect(
    () =>
      capture.recentReadings.subscribe((readings) => {
        const levels = readings.slice(-PEAK_HOLD_READING_COUNT).map(({ meterLevel }) => meterLevel);
        const latestLevel = levels.at(-1) ?? 0;
        const duration = latestLevel > (levels.at(-2) ?? 0) ? ATTACK_MS : RELEASE_MS;
        level.set(withTiming(latestLevel, { duration, easing: Easing.out(Easing.quad) }));
        peakLevel.set(Math.max(0, ...levels));
      }),
    [capture, level, peakLevel],
  );

  const fillStyle = useAnimatedStyle(() => ({ width: Math.round(level.get() / LEVELS_PER_SEGMENT) * pitch }));
  const peakStyle = useAnimatedStyle(() => {
    const segmentIndex = Math.round(peakLevel.get() / LEVELS_PER_SEGMENT) - 1;
    return { opacity: segmentIndex < 0 ? 0 : 1, transform: [{ translateX: segmentIndex * pitch }] };
  });
  const segments = Array.from({ length: SEGMENT_COUNT }, (_, index) => ({
    heightPercent: 100,
    isHighlighted: index * LEVELS_PER_SEGMENT >= threshold,
  }));

  return (
    <View onLayout={handleLayout} style={styles.bar}>
      <LevelBars bars={segments} height={SEGMENT_HEIGHT_PT} alignment="center" highlightColor={colors.chartBar} />
      <Animated.View style={[styles.layer, fillStyle]}>
        <View style={{ width }}>
          <LevelBars bars={segments} height={SEGMENT_HEIGHT_PT} alignment="center" color={colors.text} />
        </View>
      </Animated.View>
      <Animated.View style={[styles.layer, { width: pitch }, peakStyle]}>
        <LevelBars bars={segments.slice(0, 1)} height={SEGMENT_HEIGHT_PT} alignment="center" color={colors.text} />
      </Animated.View>
      <View style={[styles.thresholdLine, { left: `${threshold}%` }]} />
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  bar: { height: METER_BAR_HEIGHT_PT, justifyContent: 'center' },
  layer: { position: 'absolute', left: 0, overflow: 'hidden' },
  thresholdLine: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: 3,
    marginLeft: -1.5,
    borderRadius: 2,
    backgroundColor: colors.accent,
  },
}));
