import type { Adapters } from '../../../ports/adapters';
import type { BackgroundStatus } from '../../../ports/backgroundListening';
import type { Observable } from '../../../ports/observable';
import type { CaptureState } from '../captureState';

function getBackgroundStatus(state: CaptureState): BackgroundStatus {
  if (state.activeSettings?.mode !== 'audio') return 'off';
  if (state.isPausedByUser) return 'paused';
  if (state.gap !== null) return 'interrupted';
  if (state.sessionId === null) return 'recording';
  return state.restriction === null ? 'listening' : 'measuring';
}

/** Lets Sound mode listen in the background, and keeps the system's notification current. */
export function connectBackgroundStatus(
  { backgroundListening, logError }: Pick<Adapters, 'backgroundListening' | 'logError'>,
  captureStore: Observable<CaptureState>,
): void {
  captureStore.subscribe((state, previousState) => {
    const status = getBackgroundStatus(state);
    if (status === getBackgroundStatus(previousState)) return;
    backgroundListening
      .setStatus(status)
      .catch((error: unknown) => logError(`Setting the background status ${status}`, error));
  });
}
