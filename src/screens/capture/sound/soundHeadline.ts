import type { SoundPeak } from '../../../core/audio/soundTracker';
import type { CaptureState } from '../../../core/capture/captureState';
import { describeMeterValue, getMeterValue } from '../../../core/format/meterText';
import { formatDuration } from '../../../core/format/quantities';
import type { Settings } from '../../../core/settings/settings';
import { describeClipEnd, describeClipStart } from '../clipTexts';
import { getCaptureStatus, isAwaitingSound } from '../status/captureStatus';

export interface Headline {
  title: string;
  description: string;
}

const LOCK_HINT = 'You can lock your phone or use other apps.';

export const NO_INPUT_HEADLINE: Headline = { title: 'No microphone', description: 'Nothing is heard at the moment.' };

/** `peak` is that of the latest sound in the waveform, if it shows one. With `isAtLimit` a session only measures. */
export function getIdleHeadline(peak: SoundPeak | undefined, { triggerMode }: Settings, isAtLimit: boolean): Headline {
  if (!peak) return { title: 'Try a sound', description: 'Knock or clap to see what would record.' };
  const value = getMeterValue({ ...peak, isTriggered: true }, triggerMode);
  const title = isAtLimit ? 'That would count' : 'That would record';
  return { title, description: describeMeterValue(value, triggerMode) };
}

/** `elapsedSec` counts from `state.phaseStartMs`. */
export function getActiveHeadline(state: CaptureState, settings: Settings, elapsedSec: number): Headline {
  if (state.phase === 'recording') {
    const description = `${describeClipStart(state, settings)} · ${describeClipEnd(settings, elapsedSec)}`;
    return { title: 'Recording', description };
  }
  if (state.phase === 'startDelay') {
    const remainingSec = settings.startDelayMinutes * 60 - elapsedSec;
    const roundedSec = remainingSec > 60 ? Math.ceil(remainingSec / 60) * 60 : remainingSec;
    return { title: `Starts in ${formatDuration(roundedSec)}`, description: LOCK_HINT };
  }
  return {
    title: isAwaitingSound(state) ? 'Listening' : getCaptureStatus(state, settings, elapsedSec).name,
    description: state.gap ? NO_INPUT_HEADLINE.description : LOCK_HINT,
  };
}
