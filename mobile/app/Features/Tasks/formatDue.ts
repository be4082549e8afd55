import { TASKS_TEXT } from '@Constants/Text/tasks';
import {
  countDaysBetween,
  type Due,
  formatRelativeDate,
  formatTime,
  getDueDate,
  isDateOnly,
  type LocalDate,
  type TimeFormatOptions,
} from '@daylark/core';

/** For use inside a sentence: `today`, `yesterday` or `Tue 11 May`. */
export function formatDayPhrase(
  date: LocalDate,
  today: LocalDate,
  options: TimeFormatOptions,
): string {
  const text = formatRelativeDate(date, today, options);
  return Math.abs(countDaysBetween(today, date)) <= 1 ? text.toLowerCase() : text;
}

/** `today at 18:00`, `tomorrow` or `Tue 11 May at 09:00`. */
export function formatDue(due: Due, today: LocalDate, options: TimeFormatOptions): string {
  const day = formatDayPhrase(getDueDate(due, options.timeZone), today, options);
  return isDateOnly(due) ? day : TASKS_TEXT.dayAtTime(day, formatTime(Date.parse(due), options));
}

/** The time alone for an instant on `today`, otherwise the day alone. */
export function formatShortDue(due: Due, today: LocalDate, options: TimeFormatOptions): string {
  const date = getDueDate(due, options.timeZone);
  return date === today && !isDateOnly(due)
    ? formatTime(Date.parse(due), options)
    : formatDayPhrase(date, today, options);
}
