import { addDays, getWeekday } from './dates.ts';
import { getWorkPeriodOnDate } from './hours.ts';
import type { Interval, LocalDate, TimeRange, WallTime, Weekday, WeeklyHours } from './types.ts';
import { DAY_MIN } from './units.ts';
import { toMinuteOfDay } from './wallTimes.ts';
import { getDayInterval, toLocalDate } from './zones.ts';

export type WorkWeek = {
  /** With `workEnd`, the usual hours. Read a date's hours with `getWorkDay`. */
  workStart: WallTime;
  workEnd: WallTime;
  workDays: Weekday[];
  /** The weekdays whose hours differ from the usual hours. */
  dayHours: Partial<Record<Weekday, TimeRange>>;
  breakHours: TimeRange | null;
};

export type WorkSettings = WorkWeek & { timeZone: string };

/** A day off has hours too: the ring counts them, and a requested plan uses them. */
export type WorkDay = {
  date: LocalDate;
  timeZone: string;
  workHours: TimeRange;
  breakHours: TimeRange | null;
  isWorkDay: boolean;
};

const dayIntervalCache = new WeakMap<WorkSettings, Map<LocalDate, Interval>>();

export function getUsualHours(week: WorkWeek): TimeRange {
  return { start: week.workStart, end: week.workEnd };
}

export function getWeekdayHours(weekday: Weekday, week: WorkWeek): TimeRange {
  return week.dayHours[weekday] ?? getUsualHours(week);
}

/** The source of a date's hours for every feature. Hours belong to the date on which they start. */
export function getWorkDay(date: LocalDate, user: WorkSettings): WorkDay {
  const weekday = getWeekday(date);
  return {
    date,
    timeZone: user.timeZone,
    workHours: getWeekdayHours(weekday, user),
    breakHours: user.breakHours,
    isWorkDay: user.workDays.includes(weekday),
  };
}

/** The first work day after `date`. `workDays` is never empty. */
export function getNextWorkDate(date: LocalDate, user: WorkSettings): LocalDate {
  const nextDate = addDays(date, 1);
  return getWorkDay(nextDate, user).isWorkDay ? nextDate : getNextWorkDate(nextDate, user);
}

/** The hours of `weekdays`, including the break. */
export function getWeeklyWorkHours(
  week: WorkWeek,
  weekdays: readonly Weekday[] = week.workDays,
): WeeklyHours {
  return Object.fromEntries(weekdays.map((weekday) => [weekday, [getWeekdayHours(weekday, week)]]));
}

/**
 * The time during which `date` is "today". It is the calendar day, except that hours which cross
 * midnight belong to the date on which they start.
 */
export function getWorkDayInterval(date: LocalDate, user: WorkSettings): Interval {
  const intervals = dayIntervalCache.get(user) ?? new Map<LocalDate, Interval>();
  const cachedInterval = intervals.get(date);
  if (cachedInterval) return cachedInterval;
  const getEnd = (day: LocalDate): number =>
    Math.max(
      getDayInterval(day, user.timeZone).end,
      getWorkPeriodOnDate(getWorkDay(day, user)).end,
    );
  const interval = { start: getEnd(addDays(date, -1)), end: getEnd(date) };
  dayIntervalCache.set(user, intervals.set(date, interval));
  return interval;
}

/** The date of the user's current working period. */
export function getWorkDate(now: number, user: WorkSettings): LocalDate {
  const date = toLocalDate(now, user.timeZone);
  const previousPeriod = getWorkPeriodOnDate(getWorkDay(addDays(date, -1), user));
  return now < previousPeriod.end ? previousPeriod.date : date;
}

function getMinutesBetween(start: WallTime, end: WallTime): number {
  return (toMinuteOfDay(end) - toMinuteOfDay(start) + DAY_MIN) % DAY_MIN;
}

/** The length of `range` on a day without a DST transition. */
/** When the user's next work day after the current one starts. Epoch milliseconds. */
export function getNextWorkStart(now: number, user: WorkSettings): number {
  return getWorkPeriodOnDate(getWorkDay(getNextWorkDate(getWorkDate(now, user), user), user)).start;
}

export function getRangeMin({ start, end }: TimeRange): number {
  return getMinutesBetween(start, end) || DAY_MIN;
}

/** Whether the break is absent, or lies inside the hours of a work day and is shorter than them. */
export function isBreakValid(week: WorkWeek): boolean {
  const { breakHours } = week;
  if (!breakHours) return true;
  const breakMin = getRangeMin(breakHours);
  return week.workDays.some((weekday) => {
    const hours = getWeekdayHours(weekday, week);
    const hoursMin = getRangeMin(hours);
    return (
      breakMin < hoursMin && getMinutesBetween(hours.start, breakHours.start) + breakMin <= hoursMin
    );
  });
}
