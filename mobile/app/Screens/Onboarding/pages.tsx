import { TextField } from '@Components/Fields/TextField';
import type { LarkHeroProps } from '@Components/LarkHero';
import { ONBOARDING_TEXT } from '@Constants/Text/onboarding';
import { SETTINGS_TEXT } from '@Constants/Text/settings';
import { INPUT_LIMITS } from '@daylark/core';
import { ConnectOptions } from '@Features/Calendars/ConnectOptions';
import { CALENDAR_HERO_ICONS } from '@Features/Calendars/providerStyles';
import { WorkWeekFields } from '@Features/Hours/WorkWeekFields';
import { ClockFields } from '@Features/Settings/ClockFields';
import { NotificationPermission } from '@Features/Settings/NotificationPermission';
import { PlanTimeField } from '@Features/Settings/PlanTimeField';
import type { ComponentType } from 'react';

import { FirstTaskFields } from './Components/FirstTaskFields';
import type { OnboardingForm } from './hooks/useOnboardingSettings';

export type OnboardingPageConfig = LarkHeroProps & { Controls: ComponentType<OnboardingForm> };

export const ONBOARDING_PAGES: readonly OnboardingPageConfig[] = [
  {
    ...ONBOARDING_TEXT.timeZone,
    pose: 'default',
    icons: ['earth', 'clock-outline', 'map-marker-outline'],
    variant: 'small',
    Controls: (form) => (
      <>
        <TextField
          label={SETTINGS_TEXT.name}
          autoComplete="name"
          autoCapitalize="words"
          maxLength={INPUT_LIMITS.personNameLength}
          value={form.name}
          onChange={form.onChangeName}
        />
        <ClockFields {...form} />
      </>
    ),
  },
  {
    ...ONBOARDING_TEXT.workHours,
    pose: 'listening',
    icons: ['briefcase-outline', 'school-outline', 'run'],
    variant: 'textOnly',
    Controls: WorkWeekFields,
  },
  {
    ...ONBOARDING_TEXT.planTime,
    pose: 'sleeping',
    icons: ['weather-sunset-up', 'coffee-outline', 'format-list-checks'],
    Controls: (form) => (
      <>
        <PlanTimeField {...form} />
        <NotificationPermission />
      </>
    ),
  },
  {
    ...ONBOARDING_TEXT.calendars,
    pose: 'default',
    icons: CALENDAR_HERO_ICONS,
    Controls: ConnectOptions,
  },
  {
    ...ONBOARDING_TEXT.tasks,
    pose: 'celebrating',
    icons: ['pencil-outline', 'calendar-check-outline', 'check'],
    variant: 'small',
    Controls: FirstTaskFields,
  },
];
