import type { ReactElement } from 'react';
import { MAX_LEVEL } from '../core/audio/level';
import { decodeLevels, resampleLevels } from '../core/audio/levelEncoding';
import { clamp } from '../core/clamp';
import { getEnvelopeThreshold, type Recording } from '../core/library/recording';
import { LevelBars, type LevelBarsProps } from './LevelBars';

/** The level that fills the height lies this far above the trigger. */
const HEADROOM_LEVEL = 30;
/** The height of a bar at the trigger. */
const THRESHOLD_PERCENT = 28;

interface WaveformProps extends Pick<LevelBarsProps, 'height' | 'color' | 'highlightColor'> {
  levels: readonly number[];
  threshold: number;
}

/** Quadratic below `threshold`, which keeps the background small, and linear above it, which shows a sound's decay. */
function getHeightPercent(level: number, threshold: number): number {
  if (level < threshold) return THRESHOLD_PERCENT * (level / threshold) ** 2;
  const headroomLevel = clamp(MAX_LEVEL - threshold, 1, HEADROOM_LEVEL);
  return THRESHOLD_PERCENT + (100 - THRESHOLD_PERCENT) * Math.min(1, (level - threshold) / headroomLevel);
}

/** `levels` as a symmetric waveform. */
export function Waveform({ levels, threshold, ...barProps }: WaveformProps): ReactElement {
  const bars = levels.map((level) => ({
    heightPercent: getHeightPercent(level, threshold),
    isHighlighted: level >= threshold,
  }));
  return <LevelBars bars={bars} alignment="center" {...barProps} />;
}

interface EnvelopeProps {
  recording: Recording;
  barCount: number;
  height: number;
}

export function Envelope({ recording, barCount, height }: EnvelopeProps): ReactElement {
  const levels = resampleLevels(decodeLevels(recording.envelope), barCount);
  return <Waveform levels={levels} threshold={getEnvelopeThreshold(recording)} height={height} />;
}
