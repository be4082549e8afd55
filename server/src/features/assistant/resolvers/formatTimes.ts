import {
  formatDate,
  formatRelativeDate,
  formatTime,
  formatTimeRange,
  getDueDate,
  getUser,
  type Interval,
  isDateOnly,
  type LocalDate,
  toLocalDate,
} from '@daylark/core';

import type { ResolutionContext } from './resolution.ts';

export function getToday({ records, now }: ResolutionContext): LocalDate {
  return toLocalDate(now, getUser(records).timeZone);
}

/** For the middle of a sentence: `today`, `on Thu 13 May` or `from Mon 17 May to Sun 23 May`. */
export function formatPeriod(context: ResolutionContext, date: LocalDate, lastDate = date): string {
  const user = getUser(context.records);
  if (lastDate !== date) return `from ${formatDate(date, user)} to ${formatDate(lastDate, user)}`;
  const text = formatRelativeDate(date, getToday(context), user);
  return /\d/.test(text) ? `on ${text}` : text.toLowerCase();
}

/** `tomorrow, 15:00–16:00` or `on Thu 13 May, all day`. */
export function formatItemTime(
  context: ResolutionContext,
  item: Interval & { allDay?: boolean },
): string {
  const user = getUser(context.records);
  const period = formatPeriod(context, toLocalDate(item.start, user.timeZone));
  return `${period}, ${item.allDay ? 'all day' : formatTimeRange(item, user)}`;
}

export function formatDue(context: ResolutionContext, due: string): string {
  const user = getUser(context.records);
  const period = formatPeriod(context, getDueDate(due, user.timeZone));
  return isDateOnly(due) ? period : `${period}, ${formatTime(Date.parse(due), user)}`;
}

/** Makes a phrase from this module stand alone: `Tomorrow, 15:00–16:00`, `Thu 13 May`. */
export function toLabel(phrase: string): string {
  return phrase.replace(/^(?:on )?(.)/, (_, letter: string) => letter.toUpperCase());
}
