import type { Adapters } from '../ports/adapters';
import type { Observable } from '../ports/observable';
import type { CaptureState } from './capture/captureState';
import type { BackupState } from './export/backup/backupService';

/**
 * Enables keep-awake during work that a screen lock would stop: capture in Video or Photo mode, an export, an import or
 * a ZIP.
 */
export function connectKeepAwake(
  { display, logError }: Pick<Adapters, 'display' | 'logError'>,
  captureStore: Observable<CaptureState>,
  backupStore: Observable<BackupState>,
  isArchiving: Observable<boolean>,
): void {
  let isEnabled = false;

  function updateKeepAwake(): void {
    const mode = captureStore.getState().activeSettings?.mode;
    const isCopying = backupStore.getState().status === 'running' || isArchiving.getState();
    const isRequired = mode === 'video' || mode === 'photo' || isCopying;
    if (isRequired === isEnabled) return;
    isEnabled = isRequired;
    display.setKeepAwake(isEnabled).catch((error: unknown) => logError(`Setting keep-awake to ${isRequired}`, error));
  }

  captureStore.subscribe(updateKeepAwake);
  backupStore.subscribe(updateKeepAwake);
  isArchiving.subscribe(updateKeepAwake);
}
