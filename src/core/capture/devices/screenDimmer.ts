import { createStore } from 'zustand/vanilla';
import type { Adapters } from '../../../ports/adapters';
import type { CancelTimer } from '../../../ports/clock';
import type { Observable } from '../../../ports/observable';
import { SECOND_MS } from '../../time/units';

export const DIM_DELAY_SEC = 30;

/** In `manual` mode only `dimScreen` dims. */
export type DimmerMode = 'off' | 'manual' | 'automatic';

export interface ScreenDimmer {
  isDimmed: Observable<boolean>;
  /** A change of mode restores the brightness. */
  setMode(mode: DimmerMode): void;
  dimScreen: () => void;
  /** Restores the brightness and restarts the delay. Call it on every touch. */
  wakeScreen: () => void;
}

export function createScreenDimmer({
  clock,
  display,
  logError,
}: Pick<Adapters, 'clock' | 'display' | 'logError'>): ScreenDimmer {
  const store = createStore<boolean>(() => false);
  let mode: DimmerMode = 'off';
  let cancelTimer: CancelTimer | undefined;

  function setDimmed(isDimmed: boolean): void {
    if (isDimmed === store.getState()) return;
    store.setState(isDimmed);
    display.setDimmed(isDimmed).catch((error: unknown) => logError('Setting the brightness', error));
  }

  function dimScreen(): void {
    setDimmed(mode !== 'off');
  }

  function wakeScreen(): void {
    cancelTimer?.();
    setDimmed(false);
    if (mode === 'automatic') cancelTimer = clock.startTimer(DIM_DELAY_SEC * SECOND_MS, dimScreen);
  }

  return {
    isDimmed: store,
    dimScreen,
    wakeScreen,
    setMode(nextMode) {
      if (nextMode === mode) return;
      mode = nextMode;
      wakeScreen();
    },
  };
}
