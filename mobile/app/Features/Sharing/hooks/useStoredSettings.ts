import { usePreference } from '@Hooks/usePreference';

import type { MessageSettings } from '../types';

type StoredSettings = Partial<MessageSettings>;

/** The message options that the user has changed on this device. */
export function useStoredSettings(): [StoredSettings, (settings: StoredSettings) => void] {
  return usePreference<StoredSettings>('messageSettings', {});
}
