import { addDays, addMonths, getWeekday, isLocalDate } from '../time/dates.ts';
import { type LocalDate, type Weekday, WEEKDAYS } from '../time/types.ts';
import { WEEK_DAY_COUNT } from '../time/units.ts';
import { regex } from './regex.ts';

type YearlyDate = (year: number) => LocalDate | undefined;

/** Undefined when the calendar has no such date. */
export function buildDate(year: number, month: number, day: number): LocalDate | undefined {
  const date = [year, month, day].map((value) => String(value).padStart(2, '0')).join('-');
  return isLocalDate(date) ? date : undefined;
}

/** The first `weekday` on or after `date`. */
export function advanceToWeekday(date: LocalDate, weekday: Weekday): LocalDate {
  const offset = WEEKDAYS.indexOf(weekday) - WEEKDAYS.indexOf(getWeekday(date));
  return addDays(date, (offset + WEEK_DAY_COUNT) % WEEK_DAY_COUNT);
}

export function getMonthEnd(date: LocalDate): LocalDate {
  return addDays(addMonths(`${date.slice(0, 8)}01`, 1), -1);
}

/** The first occurrence from `today`, in this year or the next. */
export function findNextDate(today: LocalDate, getDate: YearlyDate): LocalDate | undefined {
  const year = Number(today.slice(0, 4));
  return [getDate(year), getDate(year + 1)].find((date) => date !== undefined && date >= today);
}

/** The Sunday after the Paschal full moon. The constants hold from 1900 to 2199. */
function getEaster(year: number): LocalDate {
  const cycleYear = year % 19;
  const moonDays = (19 * cycleYear + 24) % 30;
  const correction = Number(moonDays === 29 || (moonDays === 28 && cycleYear > 10));
  return advanceToWeekday(addDays(`${year}-03-22`, moonDays - correction), 'sun');
}

/** Keyed by a regular expression fragment. A longer name precedes its prefix. */
const HOLIDAYS = Object.entries<YearlyDate>({
  '(?:christmas|xmas) eve': (year) => `${year}-12-24`,
  '(?:christmas|xmas)(?: day)?': (year) => `${year}-12-25`,
  'boxing day': (year) => `${year}-12-26`,
  "new year'?s eve": (year) => `${year}-12-31`,
  "new year'?s(?: day)?": (year) => `${year}-01-01`,
  "valentine'?s(?: day)?": (year) => `${year}-02-14`,
  halloween: (year) => `${year}-10-31`,
  thanksgiving: (year) => advanceToWeekday(`${year}-11-22`, 'thu'),
  'black friday': (year) => advanceToWeekday(`${year}-11-23`, 'fri'),
  'cyber monday': (year) => advanceToWeekday(`${year}-11-26`, 'mon'),
  'good friday': (year) => addDays(getEaster(year), -2),
  'easter monday': (year) => addDays(getEaster(year), 1),
  'easter(?: sunday)?': getEaster,
});

export const HOLIDAY = HOLIDAYS.map(([name]) => name).join('|');

export function findHoliday(name: string, today: LocalDate): LocalDate | undefined {
  const getDate = HOLIDAYS.find(([fragment]) => regex`^${fragment}$`.test(name))?.[1];
  return getDate && findNextDate(today, getDate);
}
