import type { IconName } from '@Components/Icon';
import type { ColorToken } from '@Constants/Theme';
import type { CalendarProvider } from '@daylark/core';

export const PROVIDER_STYLES: Record<CalendarProvider, { icon: IconName; color: ColorToken }> = {
  google: { icon: 'google', color: 'success' },
  outlook: { icon: 'microsoft-outlook', color: 'accentBlue' },
  device: { icon: 'cellphone', color: 'accentViolet' },
};

export const CALENDAR_HERO_ICONS = [
  'calendar-month-outline',
  'calendar-sync-outline',
  'calendar-check-outline',
] as const;
