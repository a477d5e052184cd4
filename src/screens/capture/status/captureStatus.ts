import type { LucideIcon } from 'lucide-react-native';
import Activity from 'lucide-react-native/icons/activity';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Camera from 'lucide-react-native/icons/camera';
import Circle from 'lucide-react-native/icons/circle';
import Download from 'lucide-react-native/icons/download';
import Hourglass from 'lucide-react-native/icons/hourglass';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pause from 'lucide-react-native/icons/pause';
import Timer from 'lucide-react-native/icons/timer';
import type { CapsuleTone } from '../../../components/Capsule';
import type { CaptureState } from '../../../core/capture/captureState';
import { formatTimer } from '../../../core/format/quantities';
import type { Settings } from '../../../core/settings/settings';

export interface CaptureStatus {
  name: string;
  /** A time or a count that follows the name. */
  suffix?: string;
  icon: LucideIcon;
  tone: CapsuleTone;
}

export const SAVING_STATUS: CaptureStatus = { name: 'Saving', icon: Download, tone: 'neutral' };

/** True between a session's recordings, if a sound would be detected and recorded. */
export function isAwaitingSound(state: CaptureState): boolean {
  return (state.phase === 'armed' || state.phase === 'cooldown') && findDegradedStatus(state) === null;
}

/** The status that replaces "Armed" while no sound can start a recording. */
function findDegradedStatus({ gap, restriction }: CaptureState): CaptureStatus | null {
  if (gap?.reason === 'noSignal') return { name: 'No signal', icon: MicOff, tone: 'neutral' };
  const isMeasuringOnly = restriction === 'storage' || restriction === 'liteLimit';
  return isMeasuringOnly ? { name: 'Measuring only', icon: Activity, tone: 'neutral' } : null;
}

/** The monotonic time from which `elapsedSec` of `getCaptureStatus` counts. */
export function getStatusStartMs({ phase, gap, listeningStartMs, phaseStartMs }: CaptureState): number {
  if (phase === 'paused' && gap) return gap.startMs;
  return phase === 'armed' && listeningStartMs !== null ? listeningStartMs : phaseStartMs;
}

export function getCaptureStatus(state: CaptureState, settings: Settings, elapsedSec: number): CaptureStatus {
  switch (state.phase) {
    case 'idle':
      return { name: 'Idle', icon: Circle, tone: 'neutral' };
    case 'preparing':
      return { name: 'Starting', icon: Hourglass, tone: 'neutral' };
    case 'startDelay': {
      const suffix = ` · ${formatTimer(settings.startDelayMinutes * 60 - elapsedSec)}`;
      return { name: 'Waiting', suffix, icon: Hourglass, tone: 'neutral' };
    }
    case 'countdown':
      return { name: 'Countdown', suffix: ` ${state.countdownRemainingSec}`, icon: Timer, tone: 'neutral' };
    case 'armed': {
      const isSoundOnly = state.restriction === 'cameraFailed';
      const label = isSoundOnly
        ? { name: 'Armed · sound only' }
        : { name: 'Armed', suffix: ` · ${formatTimer(elapsedSec)}` };
      return findDegradedStatus(state) ?? { ...label, icon: AudioLines, tone: 'accent' };
    }
    case 'recording':
      return state.clip?.kind === 'photo'
        ? { name: 'Taking photo', icon: Camera, tone: 'neutral' }
        : { name: 'Recording', suffix: ` ${formatTimer(elapsedSec, 2)}`, icon: Circle, tone: 'recording' };
    case 'paused':
      return { name: 'Paused', suffix: ` · ${formatTimer(elapsedSec)}`, icon: Pause, tone: 'neutral' };
    case 'cooldown': {
      const suffix = ` in ${Math.max(1, settings.rearmCooldownSec - elapsedSec)} s`;
      return findDegradedStatus(state) ?? { name: 'Re-arming', suffix, icon: Hourglass, tone: 'neutral' };
    }
  }
}
