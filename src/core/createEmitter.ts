import type { Unsubscribe } from '../ports/observable';

export interface Emitter<T> {
  subscribe: (listener: (value: T) => void) => Unsubscribe;
  /** A listener that is added or removed during this call does not receive `value` afterwards. */
  emit: (value: T) => void;
}

export function createEmitter<T>(): Emitter<T> {
  const listeners = new Set<(value: T) => void>();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(value) {
      for (const listener of [...listeners]) {
        if (listeners.has(listener)) listener(value);
      }
    },
  };
}
