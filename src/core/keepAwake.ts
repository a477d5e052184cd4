import type { Adapters } from '../ports/adapters';
import type { Observable } from '../ports/observable';
import type { CaptureState } from './capture/captureState';
import type { BackupState } from './export/backup/backupService';

/** Keeps the screen on during a session, a manual recording, an export and an import. */
export function connectKeepAwake(
  { display, logError }: Pick<Adapters, 'display' | 'logError'>,
  captureStore: Observable<CaptureState>,
  backupStore: Observable<BackupState>,
): void {
  let isEnabled = false;

  function updateKeepAwake(): void {
    const isRequired = captureStore.getState().phase !== 'idle' || backupStore.getState().status === 'running';
    if (isRequired === isEnabled) return;
    isEnabled = isRequired;
    display.setKeepAwake(isEnabled).catch((error: unknown) => logError(`Setting keep-awake to ${isRequired}`, error));
  }

  captureStore.subscribe(updateKeepAwake);
  backupStore.subscribe(updateKeepAwake);
}
