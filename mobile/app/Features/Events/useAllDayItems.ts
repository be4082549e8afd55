import {
  getDayInterval,
  getUser,
  listScheduleItems,
  type LocalDate,
  type ScheduleItem,
} from '@daylark/core';
import { useRecords } from '@Hooks/useRecords';

/** The all-day events on `date` that are visible or take its time. */
export function useAllDayItems(date: LocalDate): ScheduleItem[] {
  const records = useRecords();
  const day = getDayInterval(date, getUser(records).timeZone);
  return listScheduleItems(records, day).filter(
    (item) => item.allDay && (item.visible || item.busy),
  );
}
