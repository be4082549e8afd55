import { usePreference } from './usePreference';

export function useLiveActivitySetting(): [boolean, (isEnabled: boolean) => void] {
  return usePreference('isLiveActivityEnabled', true);
}
