import { useIsFocused } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { LevelBars, type LevelBarsProps } from '../../../components/LevelBars';
import { MAX_LEVEL } from '../../../core/audio/level';
import { getMeterThreshold } from '../../../core/audio/trigger';
import { getTriggerConfig } from '../../../core/settings/settings';
import { useCaptureSettings } from '../../../hooks/useCaptureSettings';
import { useServices } from '../../../hooks/useServices';

/** One bar for each reading. */
export const WAVEFORM_READING_COUNT = 36;
/** The distance between the two trigger lines, as a percentage of the height. */
const THRESHOLD_PERCENT = 36;

/** Puts every `threshold` on the lines. The square roots magnify a low `meterLevel` and a small `excessFraction`. */
function getHeightPercent(meterLevel: number, threshold: number): number {
  if (meterLevel < threshold) return THRESHOLD_PERCENT * Math.sqrt(meterLevel / threshold);
  const excessFraction = (meterLevel - threshold) / Math.max(1, MAX_LEVEL - threshold);
  return THRESHOLD_PERCENT + (100 - THRESHOLD_PERCENT) * Math.sqrt(excessFraction);
}

/** The latest readings between the trigger lines, newest on the right. It renders on every reading. */
export function TriggerWaveform(barProps: Pick<LevelBarsProps, 'height' | 'color' | 'highlightColor'>): ReactElement {
  const threshold = getMeterThreshold(getTriggerConfig(useCaptureSettings()));
  // A session's readings go on under other screens, where nothing needs to render.
  const isFocused = useIsFocused();
  const readings = useStore(useServices().capture.recentReadings, (state) => (isFocused ? state : undefined));
  const bars = Array.from({ length: WAVEFORM_READING_COUNT }, (_, index) => {
    const reading = readings?.at(index - WAVEFORM_READING_COUNT);
    if (!reading) return { heightPercent: 0, isHighlighted: false };
    const { meterLevel } = reading;
    return { heightPercent: getHeightPercent(meterLevel, threshold), isHighlighted: meterLevel >= threshold };
  });
  return <LevelBars bars={bars} alignment="center" thresholdPercent={THRESHOLD_PERCENT} {...barProps} />;
}
