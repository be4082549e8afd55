import type { KeyValueStorage } from '../Types/Services/keyValueStorage';
import type { EditQueue } from './editQueue';

/** The server has no copy of these values, so a new version needs a migration from the old key. */
const FORMAT_VERSION = 1;

export type Preferences = Readonly<Record<string, unknown>>;

export type StoredValue<Value> = {
  load: () => Value;
  save: (value: Value) => void;
  clear: () => void;
};

export type UserStorage = {
  editQueue: StoredValue<EditQueue>;
  preferences: StoredValue<Preferences>;
};

export function createUserStorage(storage: KeyValueStorage, userId: string): UserStorage {
  function createStoredValue<Value>(name: string, defaultValue: Value): StoredValue<Value> {
    const key = `${name}:v${FORMAT_VERSION}:${userId}`;
    const backupKey = `${key}:corrupt`;
    return {
      load() {
        const json = storage.getString(key);
        if (json === undefined) return defaultValue;
        try {
          return JSON.parse(json) as Value;
        } catch {
          storage.set(backupKey, json);
          return defaultValue;
        }
      },
      save: (value) => storage.set(key, JSON.stringify(value)),
      clear() {
        storage.remove(key);
        storage.remove(backupKey);
      },
    };
  }

  return {
    editQueue: createStoredValue<EditQueue>('editQueue', []),
    preferences: createStoredValue<Preferences>('preferences', {}),
  };
}
