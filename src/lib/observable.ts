/** A value with change listeners, in the shape that `useSyncExternalStore` takes. */
export interface Observable<T> {
  getSnapshot(): T;
  subscribe(listener: () => void): () => void;
}

export interface MutableObservable<T> extends Observable<T> {
  /** Notifies the listeners unless `value` is identical to the current value. */
  setSnapshot(value: T): void;
}

export function createObservable<T>(initialValue: T): MutableObservable<T> {
  let snapshot = initialValue;
  const listeners = new Set<() => void>();
  return {
    getSnapshot: () => snapshot,
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    setSnapshot(value) {
      if (value !== snapshot) {
        snapshot = value;
        [...listeners].forEach(listener => listener());
      }
    },
  };
}

/** Returns `current` with `changes` applied, or `current` itself if no field differs. */
export function applyChanges<T extends object>(current: T, changes: Partial<T>): T {
  const keys = Object.keys(changes) as (keyof T)[];
  return keys.every(key => changes[key] === current[key]) ? current : {...current, ...changes};
}
