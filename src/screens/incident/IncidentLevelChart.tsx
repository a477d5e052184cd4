import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { SessionTimeline } from '../../components/charts/SessionTimeline';
import { useChartLimits } from '../../components/charts/useChartLimits';
import { LevelBars } from '../../components/LevelBars';
import { Text } from '../../components/Text';
import { createSessionAxis } from '../../core/sessions/chartAxis';
import { createLevelBars } from '../../core/sessions/levelChart';
import type { Period } from '../../core/sessions/period';
import type { Session } from '../../core/sessions/session';
import { SECOND_MS } from '../../core/time/units';
import { useServices } from '../../hooks/useServices';

const CHART_HEIGHT_PT = 88;
const MIN_BAR_PITCH_PT = 4;
/** The axis extends this far before and after `period`. */
const MARGIN_MS = 10 * SECOND_MS;

type History = readonly number[] | 'failed';

/** Empty until it has loaded. It loads again when a running session has grown. */
function useHistory({ id, endMs }: Session): History {
  const { adapters, sessions } = useServices();
  const [history, setHistory] = useState<History>([]);
  useEffect(() => {
    sessions.loadHistory(id).then(setHistory, (error: unknown) => {
      adapters.logError(`Loading the history of ${id}`, error);
      setHistory('failed');
    });
  }, [adapters, sessions, id, endMs]);
  return history;
}

interface IncidentLevelChartProps {
  session: Session;
  period: Period;
  /** The colour of the bars with `isTriggered`. */
  color?: string;
  onPress?: (epochMs: number) => void;
}

export function IncidentLevelChart({ session, period, color, onPress }: IncidentLevelChartProps): ReactElement {
  const history = useHistory(session);
  const [limits, handleLayout] = useChartLimits(MIN_BAR_PITCH_PT);
  const axis = createSessionAxis(
    session,
    { startMs: period.startMs - MARGIN_MS, endMs: period.endMs + MARGIN_MS },
    limits,
  );

  if (history === 'failed') {
    return (
      <Text variant="callout" color="textSecondary">
        The level chart could not be loaded. The figures are complete.
      </Text>
    );
  }
  const bars = createLevelBars(session, history, axis);
  return (
    <View onLayout={handleLayout}>
      <SessionTimeline session={session} axis={axis} label="Chart of loudness during the incident" onPress={onPress}>
        <LevelBars
          bars={bars.map((bar) =>
            bar.hasListenedTime ? { heightPercent: bar.heightPercent, isHighlighted: bar.isTriggered } : null,
          )}
          height={CHART_HEIGHT_PT}
          alignment="bottom"
          highlightColor={color}
          thresholdPercent={session.trigger.mode === 'level' ? session.trigger.threshold : undefined}
        />
      </SessionTimeline>
    </View>
  );
}
