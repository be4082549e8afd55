import { addDays, getEpochDayWeekday, toEpochDay } from './dates.ts';
import {
  DAY_WINDOWS,
  type DayWindow,
  type Interval,
  type LocalDate,
  type TimeRange,
  type WallTime,
  type Weekday,
  WEEKDAYS,
  type WeeklyHours,
} from './types.ts';
import { DAY_MIN } from './units.ts';
import { toMinuteOfDay } from './wallTimes.ts';
import { resolveLocalTime, toLocalDate, toLocalEpochDay } from './zones.ts';

/** One day's working hours; `date` is the date on which they start. */
export type WorkPeriod = Interval & { date: LocalDate };

/** The fields of a `User` that define a working day. */
export type WorkSettings = { timeZone: string; workStart: WallTime; workEnd: WallTime };

export const DAY_WINDOW_RANGES: Readonly<Record<DayWindow, TimeRange>> = {
  morning: { start: '08:00', end: '12:00' },
  afternoon: { start: '12:00', end: '17:00' },
  evening: { start: '17:00', end: '21:00' },
};

export function getWorkHours(user: { workStart: WallTime; workEnd: WallTime }): TimeRange {
  return { start: user.workStart, end: user.workEnd };
}

/** The interval that `hours` cover when they start on `epochDay`. */
export function resolveTimeRange(epochDay: number, hours: TimeRange, timeZone: string): Interval {
  const startMinute = toMinuteOfDay(hours.start);
  const endMinute = toMinuteOfDay(hours.end);
  const overnightMin = endMinute <= startMinute ? DAY_MIN : 0;
  const start = resolveLocalTime(epochDay, startMinute, timeZone);
  const end = resolveLocalTime(epochDay, endMinute + overnightMin, timeZone);
  // A start that DST skips can move past the end.
  return { start, end: Math.max(start, end) };
}

export function getWorkPeriodOnDate(options: {
  date: LocalDate;
  timeZone: string;
  workHours: TimeRange;
}): WorkPeriod {
  const { date, timeZone, workHours } = options;
  return { ...resolveTimeRange(toEpochDay(date), workHours, timeZone), date };
}

/** "Today": the working period that contains `now`, else the one that starts on today's date. */
export function getWorkPeriod(options: {
  now: number;
  timeZone: string;
  workHours: TimeRange;
}): WorkPeriod {
  const { now, timeZone, workHours } = options;
  const date = toLocalDate(now, timeZone);
  const previousPeriod = getWorkPeriodOnDate({ date: addDays(date, -1), timeZone, workHours });
  return now < previousPeriod.end
    ? previousPeriod
    : getWorkPeriodOnDate({ date, timeZone, workHours });
}

export function toWeeklyHours(
  ranges: readonly TimeRange[],
  weekdays: readonly Weekday[] = WEEKDAYS,
): WeeklyHours {
  return Object.fromEntries(weekdays.map((weekday) => [weekday, [...ranges]]));
}

/** The hours of `windows` in time order, with adjacent windows joined. */
export function getWindowRanges(windows: readonly DayWindow[]): TimeRange[] {
  const ranges: TimeRange[] = [];
  for (const dayWindow of DAY_WINDOWS) {
    if (!windows.includes(dayWindow)) continue;
    const { start, end } = DAY_WINDOW_RANGES[dayWindow];
    const previousRange = ranges[ranges.length - 1];
    if (previousRange?.end === start) previousRange.end = end;
    else ranges.push({ start, end });
  }
  return ranges;
}

/** The parts of `range` that lie inside `weeklyHours`. They are not merged. */
export function expandWeeklyHours(
  weeklyHours: WeeklyHours,
  range: Interval,
  timeZone: string,
): Interval[] {
  const intervals: Interval[] = [];
  // The previous day's hours may cross midnight into the range.
  const firstEpochDay = toLocalEpochDay(range.start, timeZone) - 1;
  const lastEpochDay = toLocalEpochDay(range.end, timeZone);
  for (let epochDay = firstEpochDay; epochDay <= lastEpochDay; epochDay += 1) {
    for (const hours of weeklyHours[getEpochDayWeekday(epochDay)] ?? []) {
      const { start, end } = resolveTimeRange(epochDay, hours, timeZone);
      intervals.push({ start: Math.max(start, range.start), end: Math.min(end, range.end) });
    }
  }
  return intervals.filter(({ start, end }) => start < end);
}

/**
 * The time during which `date` is "today". It is the calendar day, except that hours which cross
 * midnight belong to the date on which they start.
 */
export function getWorkDayInterval(date: LocalDate, user: WorkSettings): Interval {
  const getEnd = (epochDay: number): number =>
    Math.max(
      resolveLocalTime(epochDay + 1, 0, user.timeZone),
      resolveTimeRange(epochDay, getWorkHours(user), user.timeZone).end,
    );
  const epochDay = toEpochDay(date);
  return { start: getEnd(epochDay - 1), end: getEnd(epochDay) };
}

/** The date of the user's current working period. */
export function getWorkDate(now: number, user: WorkSettings): LocalDate {
  return getWorkPeriod({ now, timeZone: user.timeZone, workHours: getWorkHours(user) }).date;
}
