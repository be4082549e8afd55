import type { LarkHeroProps } from '@Components/LarkHero';
import { ONBOARDING_TEXT } from '@Constants/Text/onboarding';
import { ConnectOptions } from '@Features/Calendars/ConnectOptions';
import { CALENDAR_HERO_ICONS } from '@Features/Calendars/providerStyles';
import { ClockFields } from '@Features/Settings/ClockFields';
import { NotificationPermission } from '@Features/Settings/NotificationPermission';
import { TimeSettingField } from '@Features/Settings/TimeSettingField';
import { WorkHoursFields } from '@Features/Settings/WorkHoursFields';
import type { UserSettingsProps } from '@Types/userSettings';
import type { ComponentType } from 'react';

export type OnboardingPageConfig = LarkHeroProps & { Controls: ComponentType<UserSettingsProps> };

export const ONBOARDING_PAGES: readonly OnboardingPageConfig[] = [
  {
    ...ONBOARDING_TEXT.timeZone,
    pose: 'default',
    icons: ['earth', 'clock-outline', 'map-marker-outline'],
    Controls: ClockFields,
  },
  {
    ...ONBOARDING_TEXT.workHours,
    pose: 'listening',
    icons: ['briefcase-outline', 'school-outline', 'run'],
    Controls: WorkHoursFields,
  },
  {
    ...ONBOARDING_TEXT.planTime,
    pose: 'sleeping',
    icons: ['weather-sunset-up', 'coffee-outline', 'format-list-checks'],
    Controls: (props) => <TimeSettingField name="planTime" {...props} />,
  },
  {
    ...ONBOARDING_TEXT.calendars,
    pose: 'default',
    icons: CALENDAR_HERO_ICONS,
    Controls: ConnectOptions,
  },
  {
    ...ONBOARDING_TEXT.notifications,
    pose: 'celebrating',
    icons: ['bell-outline', 'calendar-check-outline', 'check'],
    Controls: NotificationPermission,
  },
];
