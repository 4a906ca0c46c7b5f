export function createEmitter<Arguments extends unknown[] = []>() {
  const listeners = new Set<(...values: Arguments) => unknown>();
  return {
    subscribe(listener: (...values: Arguments) => unknown): () => void {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    emit(...values: Arguments): void {
      listeners.forEach((listener) => listener(...values));
    },
  };
}
