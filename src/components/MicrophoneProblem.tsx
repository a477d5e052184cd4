import MicOff from 'lucide-react-native/icons/mic-off';
import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { usePermission } from '../hooks/usePermission';
import { useServices } from '../hooks/useServices';
import { Banner } from './Banner';

/** False without the permission, and after the watchdog has given up. */
export function useHasMicrophone(): boolean {
  const hasFailed = useStore(useServices().audioInput.store, (state) => state.hasFailed);
  return usePermission('microphone').isGranted && !hasFailed;
}

/** Shown instead of a meter. A recording leaves out the action, because a permission dialog would interrupt it. */
export function MicrophoneProblem({ hasAction }: { hasAction: boolean }): ReactElement {
  const { audioInput } = useServices();
  const { isGranted, grantAction } = usePermission('microphone');
  const action = isGranted ? { label: 'Try again', onPress: () => audioInput.retryMicrophone() } : grantAction;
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
