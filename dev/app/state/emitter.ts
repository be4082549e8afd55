import type { Unsubscribe } from '@Types/services';

export type Emitter<Payload> = {
  emit: (payload: Payload) => void;
  subscribe: (listener: (payload: Payload) => void) => Unsubscribe;
};

export function createEmitter<Payload = void>(): Emitter<Payload> {
  const listeners = new Set<(payload: Payload) => void>();
  return {
    emit: (payload) => [...listeners].forEach((listener) => listener(payload)),
    subscribe(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
  };
}
