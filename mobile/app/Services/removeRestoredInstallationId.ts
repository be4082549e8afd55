import { INSTALLATION_ID_KEY } from '@Store/installationId';
import type { KeyValueStorage } from '@Types/services';
import * as SecureStore from 'expo-secure-store';

import { KEYCHAIN_OPTIONS } from './tokenStore';

const DEVICE_MARKER_KEY = 'deviceMarker';

/**
 * An iOS backup copies `storage` to another phone, but not the marker in the keychain. With the
 * same id, both phones would write the same events to their calendars.
 */
export function removeRestoredInstallationId(storage: KeyValueStorage): void {
  try {
    if (SecureStore.getItem(DEVICE_MARKER_KEY, KEYCHAIN_OPTIONS)) return;
    storage.remove(INSTALLATION_ID_KEY);
    SecureStore.setItem(DEVICE_MARKER_KEY, 'true', KEYCHAIN_OPTIONS);
  } catch {
    // The keychain is unreadable before the first unlock, and the next launch checks again.
  }
}
