/** A set of listeners. `emit` returns their results, so that a caller can await async listeners. */
export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit: (value) => [...listeners].map((listener) => listener(value)),
  };
}

/** Returns one function that calls every function of `unsubscribeFunctions`. */
export function combineSubscriptions(unsubscribeFunctions) {
  return () => unsubscribeFunctions.forEach((unsubscribe) => unsubscribe());
}
