import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { isInputPaused } from '../core/capture/audioStream/audioStream';
import { usePermission } from '../hooks/usePermission';
import { useServices } from '../hooks/useServices';
import { Banner } from './Banner';

/** False without the permission, and while no buffers arrive. */
export function useHasMicrophone(): boolean {
  const isPaused = useStore(useServices().capture.store, ({ gap }) => isInputPaused(gap));
  return usePermission('microphone').isGranted && !isPaused;
}

/** Shown instead of a meter. A recording leaves out the action, because a permission dialog would interrupt it. */
export function MicrophoneProblem({ hasAction }: { hasAction: boolean }): ReactElement {
  const { capture } = useServices();
  const { isGranted, grantAction } = usePermission('microphone');
  const action = isGranted ? { label: 'Try again', onPress: capture.resumeListening } : grantAction;
  return (
    <Banner
      icon={MicOff}
      title={isGranted ? 'The microphone is not responding' : 'Microphone access is off'}
      description={
        isGranted
          ? 'A call or another app may be using it.'
          : 'You can’t arm the trigger, and videos are recorded without sound.'
      }
      actions={hasAction ? [action] : []}
    />
  );
}
