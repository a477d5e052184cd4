export type Unsubscribe = () => void;

/** A value that changes over time. A Zustand store satisfies it, and Zustand's `useStore` accepts it. */
export interface Observable<T> {
  getState: () => T;
  getInitialState: () => T;
  /** Calls `listener` after each change, not with the current value. */
  subscribe: (listener: (state: T, previousState: T) => void) => Unsubscribe;
}
