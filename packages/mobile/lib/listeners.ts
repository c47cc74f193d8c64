export function createListeners<Payload = void>() {
  const listeners = new Set<(payload: Payload) => unknown>();
  return {
    /** Returns the function that stops listening. */
    add(listener: (payload: Payload) => unknown): () => void {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    notify: (payload: Payload): unknown[] => [...listeners].map((listener) => listener(payload)),
    isEmpty: (): boolean => listeners.size === 0,
  };
}

export type Listeners<Payload> = ReturnType<typeof createListeners<Payload>>;
