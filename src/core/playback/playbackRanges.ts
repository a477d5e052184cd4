import { decodeLevels } from '../audio/levelEncoding';
import { getEnvelopeThreshold, type Recording } from '../library/recording';

/** Kept before and after each sound. */
const SOUND_MARGIN_SEC = 1;
/** A shorter quiet part is played, because a seek interrupts playback too. */
const MIN_SKIP_SEC = 1.5;
const BACKGROUND_QUANTILE = 0.25;
/** An envelope value this far above the background is a sound, also if it is below the trigger's threshold. */
const SOUND_MARGIN_LEVEL = 10;
const HIGHLIGHT_LENGTH_SEC = 5;
/** A seek can land slightly before its target, which must not cause another seek. */
const SEEK_TOLERANCE_SEC = 0.25;

/** `sounds` omits the quiet parts. `highlight` is about `HIGHLIGHT_LENGTH_SEC` around the envelope's peak. */
export type PlaybackSelection = 'whole' | 'sounds' | 'highlight';

export interface TimeRange {
  startSec: number;
  /** `Infinity` is the end of the file. */
  endSec: number;
}

export const WHOLE_FILE: readonly TimeRange[] = [{ startSec: 0, endSec: Infinity }];

function getMinSoundLevel(levels: readonly number[], threshold: number): number {
  const quietLevels = levels.filter((level) => level < threshold).sort((a, b) => a - b);
  const backgroundLevel = quietLevels[Math.floor(quietLevels.length * BACKGROUND_QUANTILE)] ?? threshold;
  return Math.min(threshold, backgroundLevel + SOUND_MARGIN_LEVEL);
}

function getSoundRanges(recording: Recording, levels: readonly number[], intervalSec: number): TimeRange[] {
  const threshold = getEnvelopeThreshold(recording);
  // The adaptive trigger's threshold already lies just above the background.
  const minSoundLevel = recording.thresholdAtCapture === null ? threshold : getMinSoundLevel(levels, threshold);
  const triggerIndex = Math.min(levels.length - 1, Math.floor(recording.preRollSec / intervalSec));
  const ranges: TimeRange[] = [];

  levels.forEach((level, index) => {
    if (level < minSoundLevel && index !== triggerIndex) return;
    const startSec = index * intervalSec - SOUND_MARGIN_SEC;
    const remainingSec = (levels.length - index - 1) * intervalSec - SOUND_MARGIN_SEC;
    const endSec = remainingSec < MIN_SKIP_SEC ? Infinity : (index + 1) * intervalSec + SOUND_MARGIN_SEC;
    const previousRange = ranges.at(-1);
    if (previousRange && startSec - previousRange.endSec < MIN_SKIP_SEC) previousRange.endSec = endSec;
    else ranges.push({ startSec: startSec < MIN_SKIP_SEC ? 0 : startSec, endSec });
  });
  return ranges;
}

/** Covers the peak's whole envelope interval, which exceeds `HIGHLIGHT_LENGTH_SEC` in a recording of over 10 minutes. */
function getHighlightRange(peakStartSec: number, intervalSec: number): TimeRange {
  const startSec = Math.max(0, peakStartSec - SOUND_MARGIN_SEC);
  return { startSec, endSec: Math.max(startSec + HIGHLIGHT_LENGTH_SEC, peakStartSec + intervalSec + SOUND_MARGIN_SEC) };
}

/** The parts of `recording` to play: at least one, in order and without overlap. */
export function getPlaybackRanges(recording: Recording, selection: PlaybackSelection): readonly TimeRange[] {
  const { durationSec, preRollSec, trigger } = recording;
  if (selection === 'whole' || durationSec === null) return WHOLE_FILE;

  const levels = decodeLevels(recording.envelope);
  if (levels.length === 0) return selection === 'highlight' ? [getHighlightRange(preRollSec, 0)] : WHOLE_FILE;

  const intervalSec = durationSec / levels.length;
  if (selection === 'highlight') {
    return [getHighlightRange(levels.indexOf(Math.max(...levels)) * intervalSec, intervalSec)];
  }
  // A manual recording can be of a steady sound, which its envelope shows as background.
  return trigger === 'sound' ? getSoundRanges(recording, levels, intervalSec) : WHOLE_FILE;
}

/** Where playback continues from `timeSec`: `timeSec` itself, the start of the next range, or `null` after the last. */
export function findContinuationSec(ranges: readonly TimeRange[], timeSec: number): number | null {
  const range = ranges.find(({ endSec }) => timeSec < endSec);
  if (!range) return null;
  return range.startSec - timeSec > SEEK_TOLERANCE_SEC ? range.startSec : timeSec;
}
