import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../ports/adapters';
import type { Observable } from '../ports/observable';
import type { PermissionName, PermissionStatus } from '../ports/permissions';

const PERMISSION_NAMES: readonly PermissionName[] = ['camera', 'microphone', 'location', 'photos', 'notifications'];

export type PermissionStatuses = Record<PermissionName, PermissionStatus>;

export interface PermissionService {
  store: Observable<PermissionStatuses>;
  /** Reads every status again. Never rejects. */
  refreshStatuses(): Promise<void>;
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  /** Shows the system dialog if the system still offers one, and otherwise opens system settings. */
  requestOrOpenSettings(name: PermissionName): Promise<void>;
}

export function createPermissionService({
  permissions,
  appVisibility,
  logError,
}: Pick<Adapters, 'permissions' | 'appVisibility' | 'logError'>): PermissionService {
  const store = createStore<PermissionStatuses>(() => ({
    camera: 'requestable',
    microphone: 'requestable',
    location: 'requestable',
    photos: 'requestable',
    notifications: 'requestable',
  }));

  async function refreshStatus(name: PermissionName): Promise<void> {
    try {
      store.setState({ [name]: await permissions.getStatus(name) });
    } catch (error) {
      logError(`Reading the ${name} permission`, error);
    }
  }

  async function requestPermission(name: PermissionName): Promise<PermissionStatus> {
    const status = await permissions.requestPermission(name);
    store.setState({ [name]: status });
    return status;
  }

  async function refreshStatuses(): Promise<void> {
    await Promise.all(PERMISSION_NAMES.map(refreshStatus));
  }

  // The user may have changed a permission in system settings.
  appVisibility.subscribe((visibility) => {
    if (visibility === 'foreground') void refreshStatuses();
  });

  return {
    store,
    requestPermission,
    refreshStatuses,
    async requestOrOpenSettings(name) {
      const wasDenied = store.getState()[name] === 'denied';
      // Android also reports `denied` after a dismissed dialog, which the next request shows again.
      if ((await requestPermission(name)) === 'denied' && wasDenied) await permissions.openSystemSettings();
    },
  };
}
