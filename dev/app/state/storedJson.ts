import type { Observable } from './observable';
import { createStoredObservable, type ObservableStorage } from './observableStorage';

/** Like `createStoredObservable`, for an object. Its identity changes only with its content. */
export function createStoredJson<Value>(
  storage: ObservableStorage,
  key: string,
  defaultValue: Value,
): Observable<Value> {
  let cachedJson: string | undefined;
  let cachedValue = defaultValue;
  return {
    getValue() {
      const json = storage.getString(key);
      if (json !== cachedJson) {
        cachedJson = json;
        cachedValue = json === undefined ? defaultValue : (JSON.parse(json) as Value);
      }
      return cachedValue;
    },
    setValue: (value) => storage.set(key, JSON.stringify(value)),
    subscribe: createStoredObservable(storage, key, null).subscribe,
  };
}
