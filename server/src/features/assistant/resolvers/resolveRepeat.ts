import {
  addDays,
  countDaysBetween,
  findRuleDate,
  formatRecurrenceRule,
  type LocalDate,
  recurrenceSchema,
  type TimeSpec,
  toLocalStart,
  WEEKDAYS,
} from '@daylark/core';

export function pickRepeat({ repeat, repeatLastDate }: TimeSpec): TimeSpec {
  return { ...(repeat && { repeat }), ...(repeatLastDate && { repeatLastDate }) };
}

/**
 * The rule of a record that starts at the date or instant `start`, or undefined if no valid rule
 * has a date. `movedDate` is the first date when the rule does not match `start`.
 */
export function resolveRepeat(
  { repeat, repeatLastDate, timeZone: namedTimeZone }: TimeSpec,
  start: string | null | undefined,
  timeZone: string,
): { recurrence: string; movedDate?: LocalDate } | undefined {
  if (!repeat || !start) return undefined;
  const startDate = toLocalStart(start, namedTimeZone ?? timeZone).firstDate;
  const pattern = formatRecurrenceRule(repeat, startDate);
  const firstDate = recurrenceSchema.isValidSync(pattern) && findRuleDate(pattern, startDate);
  if (!firstDate || (repeatLastDate && repeatLastDate < firstDate)) return undefined;

  // "Mondays at 9am Tokyo time" can be on Sundays in the account's zone.
  const userDate = toLocalStart(start, timeZone).firstDate;
  const dayOffset = countDaysBetween(startDate, userDate);
  const weekdays = WEEKDAYS.filter((_, index) =>
    repeat.weekdays.includes(WEEKDAYS.at((index - dayOffset) % WEEKDAYS.length) ?? 'mon'),
  );
  const lastDate = repeatLastDate && addDays(repeatLastDate, dayOffset);
  return {
    recurrence: formatRecurrenceRule({ ...repeat, weekdays }, userDate, lastDate),
    ...(firstDate !== startDate && { movedDate: firstDate }),
  };
}
