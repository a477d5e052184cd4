import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { isInputPaused } from '../core/capture/audioStream/audioStream';
import { useCaptureSettings, useIsCaptureActive } from '../hooks/useCaptureSettings';
import { usePermission } from '../hooks/usePermission';
import { useServices } from '../hooks/useServices';
import { Banner } from './Banner';
import { CONDITION_TEXTS } from './captureCondition';

/** False without the permission, and while no buffers arrive. */
export function useHasMicrophone(): boolean {
  const isPaused = useStore(useServices().capture.store, ({ gap }) => isInputPaused(gap));
  return usePermission('microphone').isGranted && !isPaused;
}

/**
 * A banner for a missing microphone permission or an open `gap`. Renders nothing while the microphone delivers a
 * signal.
 */
export function MicrophoneProblem(): ReactElement | null {
  const { capture } = useServices();
  const { isGranted, grantAction } = usePermission('microphone');
  const { mode } = useCaptureSettings();
  const isActive = useIsCaptureActive();
  const reason = useStore(capture.store, ({ gap }) => gap?.reason);

  if (!isGranted) {
    return (
      <Banner
        icon={MicOff}
        title="Microphone access is off"
        description={
          mode === 'video'
            ? 'You can’t arm the trigger, and videos are recorded without sound.'
            : 'You can’t arm the trigger or record sound.'
        }
        // A permission dialog would interrupt a recording.
        actions={isActive ? [] : [grantAction]}
      />
    );
  }
  // A player's screen is on top during `playback`, and a screen reader would speak the banner over the recording.
  if (!reason || reason === 'playback') return null;

  // A session waits for an interruption's end, because a retry can cut off an alarm.
  const canResume = reason === 'userPause' || reason === 'noBuffers' || (reason === 'interruption' && !isActive);
  const resumeAction = { label: reason === 'userPause' ? 'Resume' : 'Try again', onPress: capture.resumeListening };
  return <Banner {...CONDITION_TEXTS[reason]} actions={canResume ? [resumeAction] : []} />;
}
