import { useStore } from 'zustand';
import { useFeedback } from './useFeedback';
import type { PermissionName } from '../ports/permissions';
import { useServices } from './useServices';

export interface Permission {
  isGranted: boolean;
  /** Asks for the permission, or opens system settings once the system no longer asks. */
  grantAction: { label: string; onPress: () => void };
}

export function usePermission(name: PermissionName): Permission {
  const { permissionService } = useServices();
  const feedback = useFeedback();
  const status = useStore(permissionService.store, (statuses) => statuses[name]);
  return {
    isGranted: status === 'granted',
    grantAction: {
      label: status === 'requestable' ? `Allow ${name}` : 'Open Settings',
      onPress: () =>
        feedback.reportFailure(
          permissionService.requestOrOpenSettings(name),
          'Open your phone’s settings to allow it.',
        ),
    },
  };
}
