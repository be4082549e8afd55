import { usePreference } from '@Hooks/usePreference';

import { LIVE_ACTIVITY_PREFERENCE } from '../preferences';

export function useLiveActivitySetting(): [boolean, (isEnabled: boolean) => void] {
  return usePreference(LIVE_ACTIVITY_PREFERENCE.key, LIVE_ACTIVITY_PREFERENCE.defaultValue);
}
