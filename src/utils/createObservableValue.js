/** A value that notifies listeners of changes, for `useSyncExternalStore`. */
export function createObservableValue(initialValue) {
  const listeners = new Set();
  let value = initialValue;

  return {
    getValue: () => value,
    setValue(nextValue) {
      if (nextValue !== value) {
        value = nextValue;
        listeners.forEach(listener => listener(value));
      }
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
