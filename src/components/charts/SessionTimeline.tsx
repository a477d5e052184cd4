import { useRef, type ReactElement, type ReactNode } from 'react';
import { Pressable, StyleSheet, View, type ViewStyle } from 'react-native';
import { formatDb } from '../../core/format/quantities';
import { getAxisFraction, type ChartAxis } from '../../core/sessions/chartAxis';
import { getDurationMs, getOverlapMs, type Period } from '../../core/sessions/period';
import type { Session } from '../../core/sessions/session';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useTheme } from '../../theme/ThemeProvider';
import { getTintColor, SPACING, type Colors } from '../../theme/tokens';
import { doubleTapGuard } from '../doubleTapGuard';
import { Text } from '../Text';
import { ChartTicks } from './ChartTicks';

const MIN_BAND_WIDTH_PT = 2;
/** A narrower band shows no dB. */
const MIN_LABELED_BAND_WIDTH_PT = 46;

export function getBandColors(colors: Colors): { gap: string; raisedBackground: string } {
  return { gap: getTintColor(colors.danger), raisedBackground: getTintColor(colors.textSecondary) };
}

interface SessionTimelineProps {
  session: Session;
  axis: ChartAxis;
  /** The accessibility label of the whole chart. */
  label: string;
  onPress?: (epochMs: number) => void;
  /** The bars. */
  children: ReactNode;
}

/** The frame of a chart on a session's timeline: bands for gaps and raised backgrounds, clock times, and taps. */
export function SessionTimeline({ session, axis, label, onPress, children }: SessionTimelineProps): ReactElement {
  const { colors } = useTheme();
  const bandColors = getBandColors(colors);
  const [{ width }, handleLayout] = useLayoutSize();
  // Set in `onPressIn`, because the touch can move before `onPress`.
  const pressFractionRef = useRef(0);
  const isVisible = (period: Period): boolean => getOverlapMs(period, axis) > 0;
  const backgrounds = session.raisedBackgrounds.filter(isVisible);
  const getBandWidth = (period: Period): number => (width * getOverlapMs(period, axis)) / getDurationMs(axis);

  function getBandStyle(period: Period, backgroundColor: string): ViewStyle {
    const left = width * Math.max(0, getAxisFraction(axis, period.startMs));
    return { ...styles.band, left, width: Math.max(MIN_BAND_WIDTH_PT, getBandWidth(period)), backgroundColor };
  }

  function handlePress(): void {
    if (doubleTapGuard.acceptPress()) onPress?.(axis.startMs + pressFractionRef.current * getDurationMs(axis));
  }

  return (
    <View accessible role="img" aria-label={label}>
      <View
        onLayout={handleLayout}
        style={[styles.plot, { borderColor: colors.separator }, backgrounds.length > 0 && styles.labeledPlot]}
      >
        {backgrounds.map((background) => (
          <View key={background.startMs} style={getBandStyle(background, bandColors.raisedBackground)}>
            {getBandWidth(background) >= MIN_LABELED_BAND_WIDTH_PT && (
              <Text variant="caption" color="textSecondary" isCentered allowFontScaling={false}>
                +{formatDb(background.riseDb)}
              </Text>
            )}
          </View>
        ))}
        {session.gaps.filter(isVisible).map((gap) => (
          <View key={gap.startMs} style={getBandStyle(gap, bandColors.gap)} />
        ))}
        {children}
        {onPress && (
          <Pressable
            focusable={false}
            onPressIn={({ nativeEvent }) => (pressFractionRef.current = nativeEvent.locationX / width)}
            onPress={handlePress}
            style={StyleSheet.absoluteFill}
          />
        )}
      </View>
      <ChartTicks ticks={axis.ticks} />
    </View>
  );
}

const styles = StyleSheet.create({
  plot: { paddingBottom: 2, borderBottomWidth: 1 },
  // Keeps the bars below the dB of a band.
  labeledPlot: { paddingTop: SPACING.xl },
  band: { position: 'absolute', top: 0, bottom: 0, paddingTop: SPACING.xs, borderRadius: SPACING.xs },
});
