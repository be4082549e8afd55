import type { Unsubscribe } from '@Types/services';
import { useSyncExternalStore } from 'react';

import { createEmitter } from './emitter';

export type Observable<Value> = {
  getValue: () => Value;
  setValue: (value: Value) => void;
  subscribe: (listener: () => void) => Unsubscribe;
};

export function createObservable<Value>(initialValue: Value): Observable<Value> {
  const { emit, subscribe } = createEmitter();
  let currentValue = initialValue;
  return {
    getValue: () => currentValue,
    setValue(value) {
      currentValue = value;
      emit();
    },
    subscribe,
  };
}

export function useObservable<Value>({ subscribe, getValue }: Observable<Value>): Value {
  return useSyncExternalStore(subscribe, getValue);
}
