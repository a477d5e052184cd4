import { useEffect, useMemo, useRef, useState, type ReactElement } from 'react';
import { Pressable, View, type GestureResponderEvent } from 'react-native';
import { LevelBars } from '../../components/LevelBars';
import { Text } from '../../components/Text';
import { getMeterThreshold } from '../../core/audio/trigger';
import { formatAxisTime } from '../../core/format/sessionText';
import { getDurationMs } from '../../core/sessions/period';
import type { Session } from '../../core/sessions/session';
import { createChartBars } from '../../core/export/diary/diarySessionReport';
import { useDateFormatter } from '../../hooks/useDateFormatter';
import { useLayoutSize } from '../../hooks/useLayoutSize';
import { useServices } from '../../hooks/useServices';
import { createThemedStyles } from '../../theme/ThemeProvider';
import { SPACING } from '../../theme/tokens';

const CHART_HEIGHT = 124;
const BAR_PITCH = 4;
const AXIS_MAX_FONT_SCALE = 1.3;

function useHistory(sessionId: string): number[] | 'loading' | 'failed' {
  const { adapters, sessions } = useServices();
  const [history, setHistory] = useState<number[] | 'loading' | 'failed'>('loading');
  useEffect(() => {
    sessions.loadHistory(sessionId).then(setHistory, (error: unknown) => {
      adapters.logError(`Loading the history of ${sessionId}`, error);
      setHistory('failed');
    });
  }, [adapters, sessions, sessionId]);
  return history;
}

interface SessionChartProps {
  session: Session;
  /** What a screen reader says instead of the chart. */
  summary: string;
  onPress: (epochMs: number) => void;
}

export function SessionChart({ session, summary, onPress }: SessionChartProps): ReactElement {
  const styles = useStyles();
  const formatter = useDateFormatter();
  const history = useHistory(session.id);
  const [{ width }, handleLayout] = useLayoutSize();
  const touchFractionRef = useRef(0);
  const durationMs = Math.max(1, getDurationMs(session));
  const bars = useMemo(
    () =>
      createChartBars(session, Array.isArray(history) ? history : [], Math.floor(width / BAR_PITCH)).map((bar) =>
        bar.hasGap && bar.meterLevel === 0 ? null : { heightPercent: bar.meterLevel, isHighlighted: bar.isTriggered },
      ),
    [session, history, width],
  );

  // A press counts where it began, since a finger slides a little before it lifts.
  function handlePressIn({ nativeEvent }: GestureResponderEvent): void {
    touchFractionRef.current = nativeEvent.locationX / width;
  }

  if (history === 'failed') {
    return (
      <Text variant="callout" color="textSecondary">
        The chart could not be loaded. The rest of this report is complete.
      </Text>
    );
  }
  return (
    <View accessible role="img" aria-label={summary} aria-busy={history === 'loading'} style={styles.chart}>
      <Pressable
        focusable={false}
        onLayout={handleLayout}
        onPressIn={handlePressIn}
        onPress={() => onPress(session.startMs + touchFractionRef.current * durationMs)}
      >
        {session.gaps.map((gap) => (
          <View
            key={gap.startMs}
            style={[
              styles.gap,
              {
                left: ((gap.startMs - session.startMs) / durationMs) * width,
                width: (getDurationMs(gap) / durationMs) * width,
              },
            ]}
          />
        ))}
        <LevelBars
          bars={bars}
          height={CHART_HEIGHT}
          alignment="bottom"
          thresholdPercent={getMeterThreshold(session.trigger)}
        />
      </Pressable>
      <View style={styles.axis}>
        {[0, 0.5, 1].map((fraction) => (
          <Text
            key={fraction}
            maxFontSizeMultiplier={AXIS_MAX_FONT_SCALE}
            variant="caption"
            color="textSecondary"
            isTabular
          >
            {formatAxisTime(session, fraction, formatter)}
          </Text>
        ))}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  chart: { gap: SPACING.sm },
  gap: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    minWidth: 3,
    borderRadius: 2,
    opacity: 0.25,
    backgroundColor: colors.danger,
    pointerEvents: 'none',
  },
  axis: { flexDirection: 'row', justifyContent: 'space-between', gap: SPACING.sm },
}));
