import AlarmClock from 'lucide-react-native/icons/alarm-clock';
import AudioLines from 'lucide-react-native/icons/audio-lines';
import BatteryLow from 'lucide-react-native/icons/battery-low';
import Bell from 'lucide-react-native/icons/bell';
import HardDrive from 'lucide-react-native/icons/hard-drive';
import Lock from 'lucide-react-native/icons/lock';
import { useFeedback, type DialogOptions } from '../../hooks/useFeedback';
import { CRITICAL_BATTERY_PERCENT } from '../../core/capture/limits/battery';
import type { StartBlocker, StartIntent, StartWarning } from '../../core/capture/limits/startLimits';
import { MIN_FREE_SPACE_BYTES } from '../../core/capture/limits/freeSpace';
import { LITE_MAX_AUDIO_COUNT, LITE_MAX_VIDEO_COUNT } from '../../core/edition';
import { formatBytes } from '../../core/format/quantities';
import { useServices } from '../../hooks/useServices';
import { useAppNavigation } from '../../navigation/routes';

type ScreenName = 'Library' | 'Settings' | 'Calibrate' | 'Upgrade' | 'StorageUsage';

/** Confirming a dialog opens its `screenName`. */
const BLOCKER_DIALOGS: Record<StartBlocker, DialogOptions & { screenName?: ScreenName }> = {
  liteLimit: {
    icon: Lock,
    title: 'Storage limit reached',
    message: `Lite keeps up to ${LITE_MAX_VIDEO_COUNT} videos. Delete one to make room, or get the full edition.`,
    confirmLabel: 'Upgrade',
    cancelLabel: 'Not now',
    screenName: 'Upgrade',
  },
  liteAudioLimit: {
    icon: Lock,
    title: 'Storage limit reached',
    message: `Lite keeps up to ${LITE_MAX_AUDIO_COUNT} sound recordings. Delete one to make room, or get the full edition.`,
    confirmLabel: 'Upgrade',
    cancelLabel: 'Not now',
    screenName: 'Upgrade',
  },
  storage: {
    icon: HardDrive,
    title: 'No room to record',
    message: `Your phone has less than ${formatBytes(MIN_FREE_SPACE_BYTES)} free. Delete some recordings or other files first.`,
    confirmLabel: 'Free up space',
    cancelLabel: 'Not now',
    screenName: 'StorageUsage',
  },
  battery: {
    icon: BatteryLow,
    title: 'Plug in a charger first',
    message: `The trigger can’t stay armed with ${CRITICAL_BATTERY_PERCENT}% battery or less.`,
  },
  stopTimeBeforeStart: {
    icon: AlarmClock,
    title: 'It would stop before it starts',
    message: 'The stop time comes before the start delay ends. Change one of them in Settings.',
    confirmLabel: 'Go to Settings',
    cancelLabel: 'Not now',
    screenName: 'Settings',
  },
};

function createWarningDialog(warning: StartWarning): DialogOptions {
  const confirmLabel = 'Arm anyway';
  if (warning.kind === 'lowSpace') {
    const message = `Only ${formatBytes(warning.freeSpaceBytes)} is free. Recording stops when the space runs out.`;
    return { icon: HardDrive, title: 'Space is running low', message, confirmLabel };
  }
  const message = `The battery is at ${Math.round(warning.levelPercent)}%. At ${CRITICAL_BATTERY_PERCENT}% the app saves and stops listening.`;
  return { icon: BatteryLow, title: 'Plug in a charger', message, confirmLabel };
}

const LEAVE_DIALOG: DialogOptions = {
  icon: AudioLines,
  title: 'Disarm the trigger?',
  message: 'Video and Photo listen only on this screen. A recording in progress is saved first.',
  confirmLabel: 'Disarm and leave',
  cancelLabel: 'Keep listening',
};

const NOTIFICATIONS_DIALOG: DialogOptions = {
  icon: Bell,
  title: 'It listens with the screen locked',
  message:
    'A notification tells you whether it is still listening. Your phone asks about that next. It records either way.',
  cancelLabel: 'Continue',
};

export interface CaptureActions {
  startCapture: (intent: StartIntent) => void;
  /** Resolves with `false` if the trigger is armed and the user cancels `LEAVE_DIALOG`. */
  confirmLeaving: () => Promise<boolean>;
  /** Asks first if leaving would disarm the trigger. */
  openScreen: (name: ScreenName) => void;
}

export function useCaptureActions(): CaptureActions {
  const { capture, screenDimmer, settings, permissionService } = useServices();
  const navigation = useAppNavigation();
  const feedback = useFeedback();

  function needsNotificationPermission(): boolean {
    const isSoundModeStart = capture.store.getState().phase === 'idle' && settings.store.getState().mode === 'audio';
    return isSoundModeStart && permissionService.store.getState().notifications === 'requestable';
  }

  async function startCapture(intent: StartIntent): Promise<void> {
    if (needsNotificationPermission()) await feedback.showDialog(NOTIFICATIONS_DIALOG);
    const blocker = await capture.requestStart(intent, (warning) => feedback.showDialog(createWarningDialog(warning)));
    if (!blocker) return;
    const { screenName, ...dialog } = BLOCKER_DIALOGS[blocker];
    if ((await feedback.showDialog(dialog)) && screenName) navigation.navigate(screenName);
  }

  async function confirmLeaving(): Promise<boolean> {
    const state = capture.store.getState();
    if (state.sessionId === null || state.activeSettings?.mode === 'audio') return true;
    // An open `LEAVE_DIALOG` would cover `DimmedScreen` and `SessionEndBanner`, so either one cancels it.
    const cancelDialog = (): void => feedback.store.getState().dialog?.closeDialog(false);
    const subscriptions = [
      screenDimmer.isDimmed.subscribe(cancelDialog),
      capture.store.subscribe(({ sessionId }) => sessionId === null && cancelDialog()),
    ];
    const isConfirmed = await feedback.showDialog(LEAVE_DIALOG);
    for (const unsubscribe of subscriptions) unsubscribe();
    return isConfirmed;
  }

  return {
    confirmLeaving,
    startCapture: (intent) => feedback.reportFailure(startCapture(intent), 'That did not start. Try again.'),
    openScreen: (name) => void confirmLeaving().then((isConfirmed) => isConfirmed && navigation.navigate(name)),
  };
}
