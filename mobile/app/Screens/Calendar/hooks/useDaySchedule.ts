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
  type Interval,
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

const HOLD_DOT_COLOR = 'textMuted';

type DaySchedule = {
  weekDates: LocalDate[];
  /** The distinct colours of the items and holds of each date in the week. */
  colorsByDate: Map<LocalDate, string[]>;
  items: ScheduleItem[];
  holds: Hold[];
  /** Null once the date's working hours have ended. */
  freeTime: FreeTime | null;
};

function filterByDate<Item extends Interval>(
  items: Item[],
  date: LocalDate,
  timeZone: string,
): Item[] {
  const day = getDayInterval(date, timeZone);
  return items.filter((item) => isOnDay(item, day));
}

export function useDaySchedule(date: LocalDate, now: number): DaySchedule {
  const records = useRecords();
  const user = useUser();
  const { timeZone } = user;
  const weekStart = getWeekStart(date);

  const { weekItems, weekHolds, ...week } = useMemo(() => {
    const range = getDateRangeInterval(weekStart, WEEK_DAY_COUNT, timeZone);
    const weekItems = listScheduleItems(records, range).filter((item) => item.visible);
    const weekHolds = listHolds(records, { range, now });
    const weekDates = listDates(weekStart, WEEK_DAY_COUNT);
    const colorsByDate = new Map(
      weekDates.map((weekDate) => {
        const colors = filterByDate(weekItems, weekDate, timeZone).map((item) => item.color);
        if (filterByDate(weekHolds, weekDate, timeZone).length > 0) colors.push(HOLD_DOT_COLOR);
        return [weekDate, [...new Set(colors)]];
      }),
    );
    return { weekItems, weekHolds, weekDates, colorsByDate };
  }, [records, weekStart, timeZone, now]);

  const items = useMemo(() => filterByDate(weekItems, date, timeZone), [weekItems, date, timeZone]);

  const holds = filterByDate(weekHolds, date, timeZone);

  const freeTime = useMemo(() => {
    const hours = { timeZone: user.timeZone, workHours: getWorkHours(user) };
    const period = getWorkPeriodOnDate({ date, ...hours });
    if (period.end <= now) return null;
    const busyIntervals = getBusyIntervals(records, period);
    return computeFreeTime({ ...hours, now: Math.max(now, period.start), busyIntervals });
  }, [records, user, date, now]);

  return { ...week, items, holds, freeTime };
}
