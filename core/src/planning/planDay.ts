import { getUnavailableIntervals } from '../availability/busyIntervals.ts';
import { findOpenIntervals } from '../availability/openSlots.ts';
import { getUser, type RecordSet } from '../records/recordSet.ts';
import { getWeekday } from '../time/dates.ts';
import { getWindowRanges, getWorkPeriodOnDate, toWeeklyHours } from '../time/hours.ts';
import type { DayWindow, Interval, LocalDate, TimeRange } from '../time/types.ts';
import { getWorkDay, type WorkDay } from '../time/workWeek.ts';
import { getDayInterval } from '../time/zones.ts';

type PlanDay = {
  date: LocalDate;
  timeZone: string;
  workHours: TimeRange;
  breakHours?: TimeRange | null;
};

type DayContext = PlanDay & { now: number; busyIntervals: readonly Interval[] };

/** The time in which blocks for `date` can lie: its working hours and its goal windows. */
export function getPlanRange(day: PlanDay): Interval {
  const { start, end } = getDayInterval(day.date, day.timeZone);
  return { start, end: Math.max(end, getWorkPeriodOnDate(day).end) };
}

/** Windows apply to any day, and working hours only to work days. */
export function isDayUsable({ isWorkDay }: WorkDay, windows: readonly DayWindow[] = []): boolean {
  return isWorkDay || windows.length > 0;
}

/** One date's open time inside `windows`, or inside the working hours if there are none. */
export function findDayIntervals(
  context: DayContext,
  windows: readonly DayWindow[] = [],
): Interval[] {
  const { date, timeZone, workHours, breakHours, now, busyIntervals } = context;
  const hours = windows.length > 0 ? getWindowRanges(windows) : [workHours];
  // Naming one weekday excludes the previous date's hours that cross midnight.
  const weeklyHours = toWeeklyHours(hours, [getWeekday(date)]);
  const range = getPlanRange(context);
  return findOpenIntervals({ now, timeZone, range, weeklyHours, breakHours, busyIntervals });
}

/** Reads the user's hours and unavailable time for `date`. */
export function getDayContext(
  records: RecordSet,
  options: { now: number; date: LocalDate; ignoredEventId?: string | null },
): DayContext & WorkDay {
  const { now, date, ignoredEventId } = options;
  const day = getWorkDay(date, getUser(records));
  const range = getPlanRange(day);
  const busyIntervals = getUnavailableIntervals(records, { range, now, ignoredEventId });
  return { ...day, now, busyIntervals };
}
