import type { LocalDate } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';

import { type DaySchedule, getDaySchedule } from '../daySchedule';

export function useDaySchedules(dates: readonly LocalDate[]): DaySchedule[] {
  const records = useRecords();
  const now = useNow();
  return dates.map((date) => getDaySchedule(records, date, now));
}
