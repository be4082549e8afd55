import {
  computeFreeTime,
  type FreeTime,
  getBusyIntervals,
  getUser,
  getWorkHours,
  getWorkPeriodOnDate,
  type LocalDate,
} from '@daylark/core';
import { useNow } from '@Hooks/useNow';
import { useRecords } from '@Hooks/useRecords';
import { useMemo } from 'react';

/** What is still free in the working period that starts on `date`. */
export function useFreeTime(date: LocalDate): FreeTime {
  const records = useRecords();
  const now = useNow();
  return useMemo(() => {
    const user = getUser(records);
    const day = { date, timeZone: user.timeZone, workHours: getWorkHours(user) };
    const busyIntervals = getBusyIntervals(records, getWorkPeriodOnDate(day));
    return computeFreeTime({ ...day, now, busyIntervals });
  }, [records, now, date]);
}
