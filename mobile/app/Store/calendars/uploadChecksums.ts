import type { KeyValueStorage } from '../../Types/services';

const KEY_PREFIX = 'deviceUploadChecksum:';
const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

/** The length and the FNV-1a hash of the JSON form of `value`. */
export function computeChecksum(value: unknown): string {
  const json = JSON.stringify(value);
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < json.length; index++) {
    hash = Math.imul(hash ^ json.charCodeAt(index), FNV_PRIME);
  }
  return `${json.length}:${hash >>> 0}`;
}

export function getChecksumKey(calendarId: string): string {
  return KEY_PREFIX + calendarId;
}

export function clearChecksums(cacheStorage: KeyValueStorage): void {
  for (const key of cacheStorage.getAllKeys()) {
    if (key.startsWith(KEY_PREFIX)) cacheStorage.remove(key);
  }
}
