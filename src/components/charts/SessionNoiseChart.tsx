import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { describeNoise, formatDurationMs } from '../../core/format/noiseText';
import { createSessionChart } from '../../core/sessions/noiseChart';
import { getNoiseTotals } from '../../core/sessions/noiseTotals';
import type { Period } from '../../core/sessions/period';
import type { SessionReport } from '../../core/sessions/sessionReport';
import { NoiseBars } from './NoiseBars';
import { SessionTimeline } from './SessionTimeline';
import { useChartLimits } from './useChartLimits';

const MIN_BAR_PITCH_PT = 6;

interface SessionNoiseChartProps {
  report: SessionReport;
  /** The height of the bars, in points. */
  height: number;
  /** Defaults to the report's. It can reach past the end of a running session. */
  period?: Period;
  onPress?: (epochMs: number) => void;
}

/** Noise time per interval. */
export function SessionNoiseChart({ report, height, period, onPress }: SessionNoiseChartProps): ReactElement {
  const [limits, handleLayout] = useChartLimits(MIN_BAR_PITCH_PT);
  const { axis, bars } = useMemo(() => createSessionChart(report, limits, period), [report, limits, period]);
  const label = `Chart of noise per ${formatDurationMs(axis.intervalMs)}: ${describeNoise(getNoiseTotals([report]))}`;
  return (
    <View onLayout={handleLayout}>
      <SessionTimeline session={report.session} axis={axis} label={label} onPress={onPress}>
        <NoiseBars bars={bars} height={height} />
      </SessionTimeline>
    </View>
  );
}
