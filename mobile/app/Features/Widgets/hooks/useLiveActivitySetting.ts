import { usePreference } from '@Hooks/usePreference';

export function useLiveActivitySetting(): [boolean, (isEnabled: boolean) => void] {
  return usePreference('isLiveActivityEnabled', true);
}
