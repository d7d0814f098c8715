export function createEmitter<Args extends unknown[] = []>() {
  const listeners = new Set<(...args: Args) => void>();
  return {
    /** Listens until the result is called. */
    on: (listener: (...args: Args) => void) => {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    // A copy, so that a screen which starts to listen because of a reading does not get that reading too.
    emit: (...args: Args) => [...listeners].forEach((listener) => listener(...args)),
  };
}
