import type { Unsubscribe } from '@/services/device/types';

interface Emitter<Value> {
  addListener: (listener: (value: Value) => void) => Unsubscribe;
  emitValue: (value: Value) => void;
}

export function createEmitter<Value>(): Emitter<Value> {
  const listeners = new Set<(value: Value) => void>();

  return {
    addListener(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
      };
    },
    emitValue(value) {
      // Iterates over a copy because a listener can subscribe or unsubscribe.
      for (const listener of [...listeners]) listener(value);
    },
  };
}
