import { WEEK_TEXT } from '@Constants/Text/week';
import {
  DAY_MIN,
  fromMinuteOfDay,
  getRangeMin,
  getUsualHours,
  getWeekdayHours,
  isBreakValid,
  type TimeRange,
  toMinuteOfDay,
  WEEKDAYS,
  type WeeklyHours,
  type WorkWeek,
} from '@daylark/core';

const LUNCH_HOURS: TimeRange = { start: '12:30', end: '13:30' };
const MID_SHIFT_BREAK_MIN = 30;

function isSameRange(first: TimeRange, second: TimeRange): boolean {
  return first.start === second.start && first.end === second.end;
}

export function pickWorkWeek({
  workStart,
  workEnd,
  workDays,
  dayHours,
  breakHours,
}: WorkWeek): WorkWeek {
  return { workStart, workEnd, workDays, dayHours, breakHours };
}

export function getWorkWeekError(week: WorkWeek): string | undefined {
  if (week.workDays.length === 0) return WEEK_TEXT.errors.workDays;
  return isBreakValid(week) ? undefined : WEEK_TEXT.errors.breakHours;
}

/** Hours that several work days all share become the usual hours. */
export function applyWeeklyHours(week: WorkWeek, weeklyHours: WeeklyHours): Partial<WorkWeek> {
  const entries = WEEKDAYS.flatMap((weekday) =>
    (weeklyHours[weekday] ?? []).map((hours) => [weekday, hours] as const),
  );
  const secondHours = entries[1]?.[1];
  const usualHours =
    secondHours && entries.every(([, hours]) => isSameRange(hours, secondHours))
      ? secondHours
      : getUsualHours(week);
  return {
    workStart: usualHours.start,
    workEnd: usualHours.end,
    workDays: entries.map(([weekday]) => weekday),
    dayHours: Object.fromEntries(entries.filter(([, hours]) => !isSameRange(hours, usualHours))),
  };
}

/** Lunch if the hours include it, otherwise a break near the middle of the first work day. */
export function getDefaultBreak(week: WorkWeek): TimeRange {
  if (isBreakValid({ ...week, breakHours: LUNCH_HOURS })) return LUNCH_HOURS;
  const hours = getWeekdayHours(week.workDays[0] ?? 'mon', week);
  const offsetMin = Math.floor(getRangeMin(hours) / 2 / MID_SHIFT_BREAK_MIN) * MID_SHIFT_BREAK_MIN;
  const startMinute = toMinuteOfDay(hours.start) + offsetMin;
  return {
    start: fromMinuteOfDay(startMinute % DAY_MIN),
    end: fromMinuteOfDay((startMinute + MID_SHIFT_BREAK_MIN) % DAY_MIN),
  };
}
