// A set of listeners.

export function createEmitter() {
  const listeners = new Set();
  return {
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emitEvent: (event) => [...listeners].forEach((listener) => listener(event)),
  };
}
