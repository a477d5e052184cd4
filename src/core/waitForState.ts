import type { Observable } from '../ports/observable';

/** Resolves when `observable` holds `expectedState`, which may be now. */
export function waitForState<State>(observable: Observable<State>, expectedState: State): Promise<void> {
  return new Promise((resolve) => {
    if (observable.getState() === expectedState) return resolve();
    const unsubscribe = observable.subscribe((state) => {
      if (state !== expectedState) return;
      unsubscribe();
      resolve();
    });
  });
}
