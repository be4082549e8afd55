import type { ReminderSettings } from '@daylark/core';
import { usePreference } from '@Hooks/usePreference';

import { REMINDER_PREFERENCE } from '../preferences';

export function useReminderSettings(): [ReminderSettings, (settings: ReminderSettings) => void] {
  return usePreference(REMINDER_PREFERENCE.key, REMINDER_PREFERENCE.defaultValue);
}
