import { type LocalDate, type Weekday, WEEKDAYS } from './types.ts';
import { DAY_MS, WEEK_DAY_COUNT } from './units.ts';

const LOCAL_DATE_PATTERN = /^\d{4}-\d{2}-\d{2}$/;
const LOCAL_DATE_LENGTH = 'YYYY-MM-DD'.length;
const EPOCH_WEEKDAY_INDEX = WEEKDAYS.indexOf('thu');

/** Days since 1970-01-01. Loops over dates use this number in place of a string or a `Date`. */
export function toEpochDay(date: LocalDate): number {
  return Date.parse(date) / DAY_MS;
}

export function fromEpochDay(epochDay: number): LocalDate {
  return new Date(epochDay * DAY_MS).toISOString().slice(0, LOCAL_DATE_LENGTH);
}

export function getDayOfMonth(date: LocalDate): number {
  return Number(date.slice(8));
}

/** Validates untrusted text: it must be `YYYY-MM-DD` and exist in the calendar. */
export function isLocalDate(text: string): boolean {
  if (!LOCAL_DATE_PATTERN.test(text)) return false;
  const epochDay = toEpochDay(text);
  return !Number.isNaN(epochDay) && fromEpochDay(epochDay) === text;
}

/** Distinguishes a date from an instant in a record field that is already validated. */
export function isDateOnly(dateOrInstant: string): boolean {
  return dateOrInstant.length === LOCAL_DATE_LENGTH;
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
  return fromEpochDay(toEpochDay(date) + dayCount);
}

/** Clamps to the last day of a shorter month: 31 January plus one month is 28 February. */
export function addMonths(date: LocalDate, monthCount: number): LocalDate {
  const source = new Date(date);
  const year = source.getUTCFullYear();
  const monthIndex = source.getUTCMonth() + monthCount;
  const sameDay = Date.UTC(year, monthIndex, source.getUTCDate());
  const lastDay = Date.UTC(year, monthIndex + 1, 0);
  return fromEpochDay(Math.min(sameDay, lastDay) / DAY_MS);
}

/** Negative when `toDate` precedes `fromDate`. */
export function countDaysBetween(fromDate: LocalDate, toDate: LocalDate): number {
  return toEpochDay(toDate) - toEpochDay(fromDate);
}

export function listDates(firstDate: LocalDate, dayCount: number): LocalDate[] {
  const firstEpochDay = toEpochDay(firstDate);
  return Array.from({ length: dayCount }, (_, index) => fromEpochDay(firstEpochDay + index));
}

export function getEpochDayWeekday(epochDay: number): Weekday {
  const remainder = (epochDay + EPOCH_WEEKDAY_INDEX) % WEEK_DAY_COUNT;
  return WEEKDAYS[(remainder + WEEK_DAY_COUNT) % WEEK_DAY_COUNT] as Weekday;
}

export function getWeekday(date: LocalDate): Weekday {
  return getEpochDayWeekday(toEpochDay(date));
}

/** The Monday on or before `date`. */
export function getWeekStart(date: LocalDate): LocalDate {
  return addDays(date, -WEEKDAYS.indexOf(getWeekday(date)));
}
