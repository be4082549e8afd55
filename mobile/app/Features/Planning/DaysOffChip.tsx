import { Chip } from '@Components/Chip';
import { ChipRow } from '@Components/ChipRow';
import { SCHEDULING_TEXT } from '@Constants/Text/scheduling';
import { WEEK_DAY_COUNT } from '@daylark/core';
import { useUser } from '@Hooks/useUser';
import type { ReactElement } from 'react';

type DaysOffChipProps = { value: boolean; onChange: (includesDaysOff: boolean) => void };

/** Renders nothing for a user who works every day. */
export function DaysOffChip({ value, onChange }: DaysOffChipProps): ReactElement | null {
  const { workDays } = useUser();
  if (workDays.length === WEEK_DAY_COUNT) return null;
  return (
    <ChipRow>
      <Chip
        role="checkbox"
        icon="calendar-weekend-outline"
        label={SCHEDULING_TEXT.includeDaysOff}
        selected={value}
        onPress={() => onChange(!value)}
      />
    </ChipRow>
  );
}
