import { type FreeTime, getFreeTimeOnDate, type LocalDate } from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useMemo } from 'react';

/** What is still free in the working period that starts on `date`. */
export function useFreeTime(date: LocalDate): FreeTime {
  const records = useRecords();
  const now = useNow();
  return useMemo(() => getFreeTimeOnDate(records, { date, now }), [records, now, date]);
}
