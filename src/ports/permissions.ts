/** `photos` is permission to add to the photo library. */
export type PermissionName = 'camera' | 'microphone' | 'location' | 'photos' | 'notifications';

/**
 * `requestable`: a request shows the system dialog. `denied`: only system settings can grant it, or, on Android, the
 * user dismissed the last dialog. Only another request tells these apart.
 */
export type PermissionStatus = 'granted' | 'requestable' | 'denied';

export interface Permissions {
  getStatus(name: PermissionName): Promise<PermissionStatus>;
  /** Resolves after the user answers, or at once if the system shows no dialog. */
  requestPermission(name: PermissionName): Promise<PermissionStatus>;
  openSystemSettings(): Promise<void>;
}
