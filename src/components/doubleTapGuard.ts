import { createStore } from 'zustand/vanilla';
import type { Observable } from '../ports/observable';

/** From the start of the first tap to the start of the second. */
const DOUBLE_TAP_INTERVAL_MS = 500;
/** From the end of the first tap to the start of the second. */
const SECOND_TAP_TIMEOUT_MS = 300;
/** About half a touch target, so that quick taps on neighbouring controls are separate taps. */
const DOUBLE_TAP_RADIUS_PT = 24;

interface TouchStart {
  pageX: number;
  pageY: number;
  /** In milliseconds, from the native event, so a busy JS thread does not stretch the interval. */
  timestamp: number;
}

/** Keeps the second tap of a double tap from acting on a control that the first tap rendered at the touch position. */
interface DoubleTapGuard {
  /** True for `SECOND_TAP_TIMEOUT_MS` after an accepted press. */
  isSecondTapPossible: Observable<boolean>;
  /** Takes the start of every touch, also of one that hits no control. */
  addTouch(touch: TouchStart): void;
  /**
   * Call it once for a press. Returns false if the press must be ignored: it is a repeated tap, and `repeatKey` is
   * absent or differs from the one that the first tap pressed.
   */
  acceptPress(repeatKey?: string): boolean;
}

function createDoubleTapGuard(): DoubleTapGuard {
  const isSecondTapPossible = createStore<boolean>(() => false);
  let firstTap: (TouchStart & { repeatKey?: string }) | null = null;
  let isRepeatedTap = false;
  let timeoutId: ReturnType<typeof setTimeout> | undefined;

  function restartTimeout(): void {
    clearTimeout(timeoutId);
    isSecondTapPossible.setState(true);
    timeoutId = setTimeout(() => isSecondTapPossible.setState(false), SECOND_TAP_TIMEOUT_MS);
  }

  return {
    isSecondTapPossible,

    addTouch({ pageX, pageY, timestamp }) {
      isRepeatedTap =
        firstTap !== null &&
        timestamp - firstTap.timestamp < DOUBLE_TAP_INTERVAL_MS &&
        Math.hypot(pageX - firstTap.pageX, pageY - firstTap.pageY) < DOUBLE_TAP_RADIUS_PT;
      if (!isRepeatedTap) firstTap = { pageX, pageY, timestamp };
    },

    acceptPress(repeatKey) {
      const isAccepted = !isRepeatedTap || (repeatKey !== undefined && repeatKey === firstTap?.repeatKey);
      if (isAccepted && firstTap) {
        firstTap.repeatKey = repeatKey;
        restartTimeout();
      }
      // A screen reader or a keyboard presses without a touch.
      isRepeatedTap = false;
      return isAccepted;
    },
  };
}

/** The app's one instance. `App` calls its `addTouch`. */
export const doubleTapGuard = createDoubleTapGuard();
