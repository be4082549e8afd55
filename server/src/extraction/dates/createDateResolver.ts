import {
  advanceToWeekday,
  applyDateOrder,
  buildDate,
  type DateFormatOptions,
  type LocalDate,
  scanWrittenDates,
  toEpochDay,
  type Weekday,
  type WrittenDate,
} from '@daylark/core';

import { groupBy } from '../collections.ts';
import { inferDateOrder } from './inferDateOrder.ts';
import { findTermDay, getNearestYear, inferCenterDay, matchesWeekday } from './inferYear.ts';

/** With `onWeekday`, the first such weekday from `written` on: "due Friday" in a dated row. */
export type DateReference = { written: WrittenDate; onWeekday?: Weekday | null };

export type ResolvedDate = {
  date: LocalDate;
  /** The reading in the other day and month order, when the document allows both. */
  swappedDate: LocalDate | null;
  /** Whether the date is long before the period that the document covers, as a citation's is. */
  isHistorical: boolean;
};

export type DateResolver = (reference: DateReference) => ResolvedDate | null;

const MAX_DAYS_BEFORE_CENTER = 270;
const MAX_TERM_OFFSET = 1500;
const MIN_SCHEDULE_DATE_COUNT = 5;

/** A reference for each day of "May 3, 10 and 17". */
export function expandListedDays(written: WrittenDate): DateReference[] {
  if (written.listedDays.length === 0) return [{ written }];
  return [written.day, ...written.listedDays].map((day) => ({
    written: { ...written, day, isRange: false },
  }));
}

function resolveDate(
  { written, onWeekday }: DateReference,
  { isDayFirst, centerDay }: { isDayFirst: boolean; centerDay: number },
): LocalDate | null {
  const fields = applyDateOrder(written, isDayFirst);
  const nearestYear = getNearestYear(fields, centerDay);
  const printedYear = fields.year ?? nearestYear;
  const isMisprinted = !matchesWeekday(fields, printedYear) && matchesWeekday(fields, nearestYear);
  const date = buildDate(isMisprinted ? nearestYear : printedYear, fields.month, fields.day);
  if (!date) return null;
  return onWeekday ? advanceToWeekday(date, onWeekday) : date;
}

/** Infers the year and the day and month order from the whole of `documentText`. */
export function createDateResolver(
  documentText: string,
  options: DateFormatOptions & { today: LocalDate },
): DateResolver {
  const dates = scanWrittenDates(documentText);
  // A term that is first named far from the title is often a past one: "recorded in Fall 2021".
  const termDay = findTermDay(documentText.slice(0, MAX_TERM_OFFSET));
  const order = inferDateOrder(dates, { ...options, termDay });
  const createReading = (isDayFirst: boolean): Parameters<typeof resolveDate>[1] => {
    const ordered = dates.map((date) => applyDateOrder(date, isDayFirst));
    return { isDayFirst, centerDay: inferCenterDay(ordered, termDay, options.today) };
  };
  const reading = createReading(order.isDayFirst);
  const swappedReading = createReading(!order.isDayFirst);

  // A schedule that was copied from an earlier term keeps that term's year in most of its dates.
  const scheduleYears = new Set(
    [...groupBy(dates, ({ year }) => year)].flatMap(([year, group]) =>
      year && group.length >= Math.max(MIN_SCHEDULE_DATE_COUNT, dates.length / 2) ? [year] : [],
    ),
  );

  return (reference) => {
    const date = resolveDate(reference, reading);
    if (!date) return null;
    const canSwap = order.isAmbiguous && reference.written.isOrderUnknown;
    const swappedDate = canSwap ? resolveDate(reference, swappedReading) : null;
    return {
      date,
      swappedDate: swappedDate === date ? null : swappedDate,
      isHistorical:
        reading.centerDay - toEpochDay(date) > MAX_DAYS_BEFORE_CENTER &&
        !scheduleYears.has(reference.written.year ?? 0),
    };
  };
}
