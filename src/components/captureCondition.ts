import type { LucideIcon } from 'lucide-react-native';
import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import CameraOff from 'lucide-react-native/icons/camera-off';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Lock from 'lucide-react-native/icons/lock';
import MicOff from 'lucide-react-native/icons/mic-off';
import Pause from 'lucide-react-native/icons/pause';
import Play from 'lucide-react-native/icons/play';
import type { AudioGap } from '../core/capture/audioStream/audioStream';
import type { CaptureState } from '../core/capture/captureState';
import { LITE_MAX_AUDIO_COUNT } from '../core/edition';
import type { Restriction } from '../core/sessions/session';

/** The `reason` of a gap in the input, or of a restriction on recording. */
export type CaptureCondition = AudioGap['reason'] | Restriction['reason'];

/** `title` names the cause, and `description` what follows from it. */
export const CONDITION_TEXTS: Record<CaptureCondition, { icon: LucideIcon; title: string; description: string }> = {
  interruption: {
    icon: AlarmClock,
    title: 'Another app has the microphone',
    description: 'Listening goes on by itself as soon as the alarm or call ends.',
  },
  playback: { icon: Play, title: 'A recording is playing', description: 'Listening goes on by itself when it ends.' },
  userPause: {
    icon: Pause,
    title: 'You paused from the notification',
    description: 'Nothing is heard until you resume.',
  },
  noBuffers: {
    icon: MicOff,
    title: 'The microphone is not responding',
    description: 'A call or another app may be using it. The app keeps trying.',
  },
  noSignal: {
    icon: MicOff,
    title: 'The microphone gives no signal',
    description: 'It may be muted, or in use for a call. Sounds are heard again as soon as it is back.',
  },
  cameraFailed: {
    icon: CameraOff,
    title: 'The camera is not responding',
    description: 'Another app may be using it. Only sound is recorded until it is back.',
  },
  storage: {
    icon: HardDrive,
    title: 'Your phone is almost full',
    description: 'Sounds still count in the report, and are recorded again when there is room.',
  },
  liteLimit: {
    icon: Lock,
    title: `Lite keeps ${LITE_MAX_AUDIO_COUNT} sound recordings`,
    description: 'Sounds still count in the report, and are recorded again when you delete one.',
  },
};

/** `gap` takes precedence, because `restriction` has no effect without input. */
export function findCaptureCondition({ gap, restriction }: CaptureState): CaptureCondition | null {
  return gap?.reason ?? restriction;
}
