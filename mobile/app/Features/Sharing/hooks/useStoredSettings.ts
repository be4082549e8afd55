import { usePreference } from '@Hooks/usePreference';

import type { MessageSettings } from '../types';

type StoredSettings = Partial<MessageSettings>;

/** The message options that the user has changed on this device. Friends have their own. */
export function useStoredSettings(
  isLeisure = false,
): [StoredSettings, (settings: StoredSettings) => void] {
  return usePreference<StoredSettings>(
    isLeisure ? 'friendsMessageSettings' : 'messageSettings',
    {},
  );
}
