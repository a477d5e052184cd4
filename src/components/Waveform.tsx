import type { ReactElement } from 'react';
import { decodeLevels, resampleLevels } from '../core/audio/levelEncoding';
import { getEnvelopeThreshold, type Recording } from '../core/library/recording';
import { LevelBars, type LevelBarsProps } from './LevelBars';

/** The level that fills the height lies this far above the trigger. */
const HEADROOM_LEVEL = 25;

interface WaveformProps extends Pick<LevelBarsProps, 'height' | 'color' | 'highlightColor'> {
  levels: readonly number[];
  threshold: number;
}

/** Levels as a symmetric waveform. The curve keeps the background small, so that sounds stand out. */
export function Waveform({ levels, threshold, ...barProps }: WaveformProps): ReactElement {
  const fullLevel = Math.min(100, threshold + HEADROOM_LEVEL);
  const bars = levels.map((level) => ({
    heightPercent: 100 * Math.min(1, level / fullLevel) ** 2,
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
