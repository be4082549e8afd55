import type { KeyValueStorage } from '@Types/services';

import { createEmitter, type Emitter } from './emitter';
import type { Observable } from './observable';

export type ObservableStorage = KeyValueStorage & { keyChanges: Emitter<string> };

export function observeStorage(storage: KeyValueStorage): ObservableStorage {
  const keyChanges = createEmitter<string>();
  return {
    keyChanges,
    getString: (key) => storage.getString(key),
    getAllKeys: () => storage.getAllKeys(),
    set(key, value) {
      if (storage.getString(key) === value) return;
      storage.set(key, value);
      keyChanges.emit(key);
    },
    remove(key) {
      storage.remove(key);
      keyChanges.emit(key);
    },
  };
}

/** A primitive that survives a reload and is shared by the dev panel and the framed app. */
export function createStoredObservable<Value extends string | number | boolean | null>(
  storage: ObservableStorage,
  key: string,
  defaultValue: Value,
): Observable<Value> {
  return {
    getValue() {
      const json = storage.getString(key);
      return json === undefined ? defaultValue : (JSON.parse(json) as Value);
    },
    setValue: (value) => storage.set(key, JSON.stringify(value)),
    subscribe: (listener) =>
      storage.keyChanges.subscribe((changedKey) => {
        if (changedKey === key) listener();
      }),
  };
}
