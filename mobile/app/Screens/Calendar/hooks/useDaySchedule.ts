import { isOnDay } from '@Components/Schedule/timeGridLayout';
import {
  computeFreeTime,
  type FreeTime,
  getBusyIntervals,
  getDateRangeInterval,
  getDayInterval,
  getWeekStart,
  getWorkHours,
  getWorkPeriodOnDate,
  type Hold,
  listDates,
  listHolds,
  listScheduleItems,
  type LocalDate,
  type ScheduleItem,
  WEEK_DAY_COUNT,
} from '@daylark/core';
import { useRecords } from '@Hooks/useRecords';
import { useUser } from '@Hooks/useUser';
import { useMemo } from 'react';

type DaySchedule = {
  weekDates: LocalDate[];
  /** The distinct item colours of each date in the week. */
  colorsByDate: Map<LocalDate, string[]>;
  items: ScheduleItem[];
  holds: Hold[];
  /** Null once the date's working hours have ended. */
  freeTime: FreeTime | null;
};

function filterByDate(items: ScheduleItem[], date: LocalDate, timeZone: string): ScheduleItem[] {
  const day = getDayInterval(date, timeZone);
  return items.filter((item) => isOnDay(item, day));
}

export function useDaySchedule(date: LocalDate, now: number): DaySchedule {
  const records = useRecords();
  const user = useUser();
  const { timeZone } = user;
  const weekStart = getWeekStart(date);

  const { weekItems, ...week } = useMemo(() => {
    const range = getDateRangeInterval(weekStart, WEEK_DAY_COUNT, timeZone);
    const weekItems = listScheduleItems(records, range).filter((item) => item.visible);
    const weekDates = listDates(weekStart, WEEK_DAY_COUNT);
    const colorsByDate = new Map(
      weekDates.map((weekDate) => {
        const colors = filterByDate(weekItems, weekDate, timeZone).map((item) => item.color);
        return [weekDate, [...new Set(colors)]];
      }),
    );
    return { weekItems, weekDates, colorsByDate };
  }, [records, weekStart, timeZone]);

  const items = useMemo(() => filterByDate(weekItems, date, timeZone), [weekItems, date, timeZone]);

  const holds = useMemo(
    () => listHolds(records, { range: getDayInterval(date, timeZone), now }),
    [records, date, timeZone, now],
  );

  const freeTime = useMemo(() => {
    const hours = { timeZone: user.timeZone, workHours: getWorkHours(user) };
    const period = getWorkPeriodOnDate({ date, ...hours });
    if (period.end <= now) return null;
    const busyIntervals = getBusyIntervals(records, period);
    return computeFreeTime({ ...hours, now: Math.max(now, period.start), busyIntervals });
  }, [records, user, date, now]);

  return { ...week, items, holds, freeTime };
}
