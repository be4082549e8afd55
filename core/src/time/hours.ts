import { addDays, getEpochDayWeekday, toEpochDay } from './dates.ts';
import { getBoundingInterval, subtractIntervals } from './intervals.ts';
import {
  DAY_WINDOWS,
  type DayWindow,
  type Interval,
  type LocalDate,
  type TimeRange,
  type Weekday,
  WEEKDAYS,
  type WeeklyHours,
} from './types.ts';
import { DAY_MIN } from './units.ts';
import { toMinuteOfDay } from './wallTimes.ts';
import { resolveLocalTime, toLocalDate, toLocalEpochDay } from './zones.ts';

/** One day's working hours; `date` is the date on which they start. */
export type WorkPeriod = Interval & { date: LocalDate };

export const DAY_WINDOW_RANGES: Readonly<Record<DayWindow, TimeRange>> = {
  morning: { start: '08:00', end: '12:00' },
  afternoon: { start: '12:00', end: '17:00' },
  evening: { start: '17:00', end: '21:00' },
};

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

/** The parts of `intervals` outside the daily break, which has no buffer. */
export function subtractBreaks(
  intervals: Interval[],
  { breakHours, timeZone }: { breakHours?: TimeRange | null; timeZone: string },
): Interval[] {
  if (!breakHours || intervals.length === 0) return intervals;
  const range = getBoundingInterval(intervals);
  return subtractIntervals(
    intervals,
    expandWeeklyHours(toWeeklyHours([breakHours]), range, timeZone),
  );
}
