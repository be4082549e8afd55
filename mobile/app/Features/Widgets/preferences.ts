import { DEFAULT_REMINDER_SETTINGS } from '@daylark/core';

export const REMINDER_PREFERENCE = {
  key: 'reminderSettings',
  defaultValue: DEFAULT_REMINDER_SETTINGS,
};

export const LIVE_ACTIVITY_PREFERENCE = { key: 'isLiveActivityEnabled', defaultValue: true };
