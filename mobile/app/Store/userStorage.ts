import type { RecordSet } from '@daylark/core';

import type { KeyValueStorage } from '../Types/Services/keyValueStorage';
import type { EditQueue } from './editQueue';
import {
  FORMAT_VERSION,
  FORMAT_VERSIONS,
  upgradePreferences,
  upgradeQueue,
} from './formatUpgrades';
import type { Preferences } from './upgradeSteps';

export type StoredValue<Value> = {
  /** Upgrades a value of an earlier format version, which may depend on the cached `records`. */
  load: (records: RecordSet) => Value;
  save: (value: Value) => void;
  clear: () => void;
};

export type UserStorage = {
  editQueue: StoredValue<EditQueue>;
  preferences: StoredValue<Preferences>;
};

/** The preferences that outlast sign-out. They hold no personal data. */
export const RETAINED_PREFERENCE_KEYS = {
  reminders: 'reminderSettings',
  liveActivity: 'isLiveActivityEnabled',
};

export function createUserStorage(storage: KeyValueStorage, userId: string): UserStorage {
  function createStoredValue<Value>(
    name: string,
    defaultValue: Value,
    upgradeValue: (value: Value, storedVersion: number, records: RecordSet) => Value,
  ): StoredValue<Value> {
    const getKey = (version: number): string => `${name}:v${version}:${userId}`;
    const getBackupKey = (version: number): string => `${getKey(version)}:corrupt`;
    return {
      load(records) {
        for (const version of FORMAT_VERSIONS) {
          const json = storage.getString(getKey(version));
          if (json === undefined) continue;
          try {
            return upgradeValue(JSON.parse(json) as Value, version, records);
          } catch {
            storage.set(getBackupKey(version), json);
            break;
          }
        }
        return defaultValue;
      },
      save(value) {
        // The server has no copy, so an earlier version's key is removed only after this write.
        storage.set(getKey(FORMAT_VERSION), JSON.stringify(value));
        FORMAT_VERSIONS.slice(1).forEach((version) => storage.remove(getKey(version)));
      },
      clear() {
        for (const version of FORMAT_VERSIONS) {
          storage.remove(getKey(version));
          storage.remove(getBackupKey(version));
        }
      },
    };
  }

  return {
    editQueue: createStoredValue<EditQueue>('editQueue', [], upgradeQueue),
    preferences: createStoredValue<Preferences>('preferences', {}, upgradePreferences),
  };
}
