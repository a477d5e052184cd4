import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../../ports/adapters';
import type { CancelTimer } from '../../ports/clock';
import type { Observable } from '../../ports/observable';
import type { AudioReading, TriggerStream } from './triggerStream';

/** Longer than a restart of the recorder. */
const READING_TIMEOUT_MS = 800;

/**
 * The recent readings for screens, oldest first. The list empties when readings stop, so that a stalled microphone
 * shows no level. It does not change in the background, where Android would queue every render.
 */
export function createMeter(
  { clock, appVisibility }: Pick<Adapters, 'clock' | 'appVisibility'>,
  triggerStream: TriggerStream,
): Observable<readonly AudioReading[]> {
  const store = createStore<readonly AudioReading[]>(() => []);
  let cancelTimeout: CancelTimer | undefined;

  triggerStream.subscribeToReadings(() => {
    if (appVisibility.getState() === 'background') return;
    cancelTimeout?.();
    cancelTimeout = clock.startTimer(READING_TIMEOUT_MS, () => store.setState([], true));
    store.setState([...triggerStream.getRecentReadings()], true);
  });
  return store;
}
