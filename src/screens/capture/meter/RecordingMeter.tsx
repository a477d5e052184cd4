import { useEffect, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { Text } from '../../../components/Text';
import { Waveform } from '../../../components/Waveform';
import { getMeterThreshold } from '../../../core/audio/trigger';
import type { CaptureState } from '../../../core/capture/captureState';
import { getTriggerConfig } from '../../../core/settings/settings';
import { SECOND_MS } from '../../../core/time/units';
import { useCaptureSettings } from '../../../hooks/useCaptureSettings';
import { useServices } from '../../../hooks/useServices';
import { useTheme } from '../../../theme/ThemeProvider';
import { describeClipEnd, describeClipStart } from '../clipTexts';
import { METER_BAR_HEIGHT_PT } from './MeterBar';
import { meterStyles } from './meterStyles';
import { useElapsedSec } from '../useElapsedSec';

const BAR_COUNT = 48;
/** The waveform of a clip without a fixed length scrolls after this long. */
const SCROLLING_WINDOW_SEC = 24;

interface LiveWaveformProps {
  startMs: number;
  windowSec: number;
  threshold: number;
}

/** The peak of each bar since `startMs`, filling from the left. */
function LiveWaveform({ startMs, windowSec, threshold }: LiveWaveformProps): ReactElement {
  const { capture } = useServices();
  const [visiblePeaks, setVisiblePeaks] = useState<readonly number[]>([]);

  useEffect(() => {
    const peaks: number[] = [];
    function addReading({ endMs, meterLevel }: { endMs: number; meterLevel: number }): void {
      const barIndex = Math.floor(((endMs - startMs) / SECOND_MS / windowSec) * BAR_COUNT);
      if (barIndex >= 0) peaks[barIndex] = Math.max(peaks[barIndex] ?? 0, meterLevel);
    }
    capture.recentReadings.getState().forEach(addReading);
    return capture.recentReadings.subscribe((readings) => {
      readings.slice(-1).forEach(addReading);
      setVisiblePeaks(peaks.slice(-BAR_COUNT));
    });
  }, [capture, startMs, windowSec]);

  const levels = Array.from({ length: BAR_COUNT }, (_, index) => visiblePeaks[index] ?? 0);
  return (
    <Waveform
      levels={levels}
      threshold={threshold}
      height={METER_BAR_HEIGHT_PT}
      color={useTheme().colors.textSecondary}
    />
  );
}

export function RecordingMeter({ state }: { state: CaptureState }): ReactElement {
  const { clip, phaseStartMs } = state;
  const settings = useCaptureSettings();
  const elapsedSec = useElapsedSec(phaseStartMs);
  const preRollSec = clip?.preRollSec ?? 0;

  return (
    <View style={meterStyles.card}>
      <View style={meterStyles.header}>
        <Text variant="callout">{describeClipStart(state, settings)}</Text>
        <Text variant="callout" color="textSecondary" isTabular>
          {describeClipEnd(settings, elapsedSec)}
        </Text>
      </View>
      <LiveWaveform
        startMs={phaseStartMs - preRollSec * SECOND_MS}
        windowSec={settings.lengthMode === 'fixed' ? preRollSec + settings.lengthSec : SCROLLING_WINDOW_SEC}
        threshold={getMeterThreshold(getTriggerConfig(settings))}
      />
    </View>
  );
}
