import type { IconName } from '@Components/Icon';
import type { DayWindow } from '@daylark/core';

export const WINDOW_ICONS: Record<DayWindow, IconName> = {
  morning: 'weather-sunset-up',
  afternoon: 'weather-sunny',
  evening: 'weather-night',
};
