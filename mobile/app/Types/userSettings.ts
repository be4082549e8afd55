import type { User, WorkWeek } from '@daylark/core';

export type UserSettings = Pick<
  User,
  'timeZone' | 'clockFormat' | 'dateOrder' | keyof WorkWeek | 'planTime'
>;

/** The props of a group of fields that Onboarding and Settings share. */
export type UserSettingsProps = {
  settings: UserSettings;
  onChange: (changedSettings: Partial<UserSettings>) => void;
};
