import { doubleTapGuard } from '../src/components/doubleTapGuard';

/**
 * React Native captures a touch along the React tree, so `App` also sees those inside a `Modal`. react-native-web
 * follows the DOM, in which a `Modal` is outside `#root`.
 */
export function observeModalTouches(): void {
  document.addEventListener(
    'pointerdown',
    ({ target, pageX, pageY, timeStamp }) => {
      const isInModal = target instanceof Element && target.closest('#root') === null;
      if (isInModal) doubleTapGuard.addTouch({ pageX, pageY, timestamp: timeStamp });
    },
    { capture: true },
  );
}
