import type { KeyValueStorage } from '../../Types/services';

const KEY_PREFIX = 'deviceUploadChecksum:';

export function getChecksumKey(calendarId: string): string {
  return KEY_PREFIX + calendarId;
}

export function clearChecksums(cacheStorage: KeyValueStorage): void {
  for (const key of cacheStorage.getAllKeys()) {
    if (key.startsWith(KEY_PREFIX)) cacheStorage.remove(key);
  }
}
