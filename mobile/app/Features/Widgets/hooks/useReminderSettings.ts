import { DEFAULT_REMINDER_SETTINGS, type ReminderSettings } from '@daylark/core';
import { usePreference } from '@Hooks/usePreference';

export function useReminderSettings(): [ReminderSettings, (settings: ReminderSettings) => void] {
  return usePreference('reminderSettings', DEFAULT_REMINDER_SETTINGS);
}
