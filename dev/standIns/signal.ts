interface Signal<Value> {
  listen: (listener: (value: Value) => void) => () => void;
  send: (value: Value) => void;
}

export function signal<Value>(): Signal<Value> {
  const listeners = new Set<(value: Value) => void>();
  return {
    listen(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
    send: (value) => listeners.forEach((listener) => listener(value)),
  };
}
