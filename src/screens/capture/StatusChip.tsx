import type { LucideIcon } from 'lucide-react-native';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import Camera from 'lucide-react-native/icons/camera';
import Circle from 'lucide-react-native/icons/circle';
import Download from 'lucide-react-native/icons/download';
import Hourglass from 'lucide-react-native/icons/hourglass';
import Pause from 'lucide-react-native/icons/pause';
import Timer from 'lucide-react-native/icons/timer';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { Capsule, type CapsuleTone } from '../../components/Capsule';
import type { CaptureState } from '../../core/capture/captureState';
import { formatTimer } from '../../core/format/quantities';
import type { Settings } from '../../core/settings/settings';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { useServices } from '../../hooks/useServices';
import { useElapsedSec } from './useElapsedSec';

export interface CaptureStatus {
  name: string;
  /** A time or a count that follows the name. */
  suffix?: string;
  icon: LucideIcon;
  tone: CapsuleTone;
}

function getCaptureStatus(state: CaptureState, settings: Settings, elapsedSec: number): CaptureStatus {
  switch (state.phase) {
    case 'idle':
      return { name: 'Idle', icon: Circle, tone: 'neutral' };
    case 'preparing':
      return { name: 'Starting', icon: Hourglass, tone: 'neutral' };
    case 'startDelay':
      return {
        name: 'Waiting',
        suffix: ` · ${formatTimer(settings.startDelayMinutes * 60 - elapsedSec)}`,
        icon: Hourglass,
        tone: 'neutral',
      };
    case 'countdown':
      return { name: 'Countdown', suffix: ` ${state.countdownRemainingSec}`, icon: Timer, tone: 'neutral' };
    case 'armed':
      return { name: 'Armed', suffix: ` · ${formatTimer(elapsedSec)}`, icon: AudioLines, tone: 'accent' };
    case 'recording':
      return state.clip?.kind === 'photo'
        ? { name: 'Taking photo', icon: Camera, tone: 'neutral' }
        : { name: 'Recording', suffix: ` ${formatTimer(elapsedSec, 2)}`, icon: Circle, tone: 'recording' };
    case 'paused':
      return { name: 'Paused', icon: Pause, tone: 'neutral' };
    case 'cooldown':
      return {
        name: 'Re-arming',
        suffix: ` in ${Math.max(1, settings.rearmCooldownSec - elapsedSec)} s`,
        icon: Hourglass,
        tone: 'neutral',
      };
  }
}

export function useCaptureStatus(): CaptureStatus {
  const { capture, saveQueue, settings } = useServices();
  const isSaving = useStore(saveQueue.store, (captures) => captures.some(({ status }) => status !== 'failed'));
  const state = useStore(capture.store);
  const elapsedSec = useElapsedSec((state.phase === 'armed' ? state.listeningStartMs : null) ?? state.phaseStartMs);
  const status = getCaptureStatus(state, useStore(settings.store), elapsedSec);
  return state.phase === 'idle' && isSaving ? { name: 'Saving', icon: Download, tone: 'neutral' } : status;
}

export function StatusChip(): ReactElement {
  const { name, suffix = '', icon, tone } = useCaptureStatus();
  // A session is announced once, because the screen reader's voice could fire the trigger after every cooldown.
  const isArmed = useStore(useServices().capture.store, (state) => state.sessionId !== null);
  useAnnouncement(isArmed ? 'Armed' : name);
  return <Capsule label={name + suffix} icon={icon} tone={tone} />;
}
