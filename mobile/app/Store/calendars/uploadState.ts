import type { KeyValueStorage } from '../../Types/services';

const KEY_PREFIX = 'deviceUpload';

/** The write marker of each event that Daylark created on a calendar, by external id. */
export type WriteMarkers = Partial<Record<string, string>>;

export function getChecksumKey(calendarId: string): string {
  return `${KEY_PREFIX}Checksum:${calendarId}`;
}

function getMarkersKey(calendarId: string): string {
  return `${KEY_PREFIX}Markers:${calendarId}`;
}

export function loadMarkers(cacheStorage: KeyValueStorage, calendarId: string): WriteMarkers {
  return JSON.parse(cacheStorage.getString(getMarkersKey(calendarId)) ?? '{}') as WriteMarkers;
}

export function saveMarkers(
  cacheStorage: KeyValueStorage,
  calendarId: string,
  markers: WriteMarkers,
): void {
  cacheStorage.set(getMarkersKey(calendarId), JSON.stringify(markers));
}

export function clearUploadState(cacheStorage: KeyValueStorage): void {
  for (const key of cacheStorage.getAllKeys()) {
    if (key.startsWith(KEY_PREFIX)) cacheStorage.remove(key);
  }
}
