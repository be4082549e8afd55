import { LINK_EDITOR_TEXT } from '@Constants/Text/bookingLinks';
import { formatWallTimeRange, INPUT_LIMITS, type WeeklyHours } from '@daylark/core';
import { WeeklyHoursField } from '@Features/Hours/WeeklyHoursField';
import { useTimeZoneCity } from '@Hooks/useTimeZoneCity';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

type LinkHoursFieldProps = {
  value: WeeklyHours;
  error?: string;
  onChange: (hours: WeeklyHours) => void;
};

const TEXT = LINK_EDITOR_TEXT.hours;

export function LinkHoursField(props: LinkHoursFieldProps): ReactElement {
  const user = useUser();
  const [city] = useTimeZoneCity(user.timeZone);
  const breakHint =
    user.breakHours && TEXT.formatBreakHint(formatWallTimeRange(user.breakHours, user.clockFormat));
  return (
    <WeeklyHoursField
      {...props}
      label={TEXT.label}
      hint={[TEXT.formatHint(city), breakHint].filter(Boolean).join(' ')}
      settings={user}
      disabledDayText={TEXT.unavailable}
      maxRangeCount={INPUT_LIMITS.hourRangesPerDay}
    />
  );
}
