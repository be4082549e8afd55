import { DEFAULT_REMINDER_SETTINGS } from '@daylark/core';
import { RETAINED_PREFERENCE_KEYS } from '@Store/userStorage';

export const REMINDER_PREFERENCE = {
  key: RETAINED_PREFERENCE_KEYS.reminders,
  defaultValue: DEFAULT_REMINDER_SETTINGS,
};

export const LIVE_ACTIVITY_PREFERENCE = {
  key: RETAINED_PREFERENCE_KEYS.liveActivity,
  defaultValue: true,
};
