import { CALENDAR_TEXT as TEXT } from '@Constants/Text/calendar';
import {
  addDays,
  addMonths,
  countDaysBetween,
  type DateFormatOptions,
  formatDateRange,
  formatRelativeDate,
  getWeekStart,
  listDates,
  type LocalDate,
  WEEK_DAY_COUNT,
} from '@daylark/core';

export const CALENDAR_VIEWS = ['day', 'threeDay', 'week', 'month', 'agenda'] as const;
export type CalendarView = (typeof CALENDAR_VIEWS)[number];
export type GridViewName = Exclude<CalendarView, 'month' | 'agenda'>;

const DAY_COUNTS = { day: 1, threeDay: 3, week: WEEK_DAY_COUNT, agenda: WEEK_DAY_COUNT };

export function getMonthStart(date: LocalDate): LocalDate {
  return `${date.slice(0, 7)}-01`;
}

/** The selected date after `step` pages of `view`. */
export function stepDate(view: CalendarView, date: LocalDate, step: number): LocalDate {
  return view === 'month' ? addMonths(date, step) : addDays(date, step * DAY_COUNTS[view]);
}

function getPeriodStart(view: CalendarView, date: LocalDate): LocalDate {
  if (view === 'month') return getMonthStart(date);
  return view === 'week' ? getWeekStart(date) : date;
}

/** The dates of one page. The agenda scrolls on beyond its first week. */
export function listPeriodDates(view: CalendarView, date: LocalDate): LocalDate[] {
  const firstDate = getPeriodStart(view, date);
  return listDates(firstDate, countDaysBetween(firstDate, stepDate(view, firstDate, 1)));
}

/** `Tomorrow`, `This week`, `17–23 May` or `31 May – 6 Jun`. */
export function formatPeriod(
  view: CalendarView,
  date: LocalDate,
  today: LocalDate,
  options: DateFormatOptions,
): string {
  if (view === 'day') return formatRelativeDate(date, today, options);
  const firstDate = getPeriodStart(view, date);
  const isCurrent = firstDate === getPeriodStart(view, today);
  if (isCurrent && view === 'week') return TEXT.thisWeek;
  if (isCurrent && view === 'month') return TEXT.thisMonth;
  const lastDate = addDays(stepDate(view, firstDate, 1), -1);
  return formatDateRange({ firstDate, lastDate }, options);
}
