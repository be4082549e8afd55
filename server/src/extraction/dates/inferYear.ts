import {
  DAY_MS,
  getEpochDayWeekday,
  type LocalDate,
  regex,
  toEpochDay,
  type WrittenDate,
} from '@daylark/core';

import { countWhere, findMaxBy } from '../collections.ts';

export type CalendarDate = Pick<WrittenDate, 'month' | 'day' | 'year' | 'weekday'>;

const YEAR_DAY_COUNT = 365;
const MID_MONTH_DAY = 15;
const TERM_MONTHS: Record<string, number> = {
  winter: 2,
  spring: 3,
  summer: 7,
  fall: 10,
  autumn: 10,
};
const SEASON = Object.keys(TERM_MONTHS).join('|');
const TERM_PATTERN = regex`\b(${SEASON})(?: (?:term|semester|quarter|session))?,? ?(?:20|')(\d\d)\b|\b20(\d\d) (${SEASON})\b`;

/** The evidence for a year. Weekdays outweigh the term, whose year is often left from a past one. */
const WEIGHTS = { weekdays: 6, term: 4, printedYears: 3, pastYear: 1.5, futureYear: 0.5 };
/** The number of agreeing dates at which a kind of evidence has most of its weight. */
const EVIDENCE_DAMPING = 0.5;

function getEpochDay(year: number, month: number, day: number): number {
  return Date.UTC(year, month - 1, day) / DAY_MS;
}

/** The year that puts `date` nearest to the epoch day `centerDay`. */
export function getNearestYear({ month, day }: CalendarDate, centerDay: number): number {
  const year = 1970 + Math.floor(centerDay / 365.25);
  return year + Math.round((centerDay - getEpochDay(year, month, day)) / YEAR_DAY_COUNT);
}

export function matchesWeekday({ month, day, weekday }: CalendarDate, year: number): boolean {
  return getEpochDayWeekday(getEpochDay(year, month, day)) === weekday;
}

/** The middle of the first term that `text` names, such as "Fall 2027", as an epoch day. */
export function findTermDay(text: string): number | null {
  const match = TERM_PATTERN.exec(text);
  if (!match) return null;
  const month = TERM_MONTHS[(match[1] ?? match[4] ?? '').toLowerCase()] ?? 1;
  return getEpochDay(2000 + Number(match[2] ?? match[3]), month, MID_MONTH_DAY);
}

/** The month nearest to all of `dates`, with December next to January. */
function findCenterMonth(dates: readonly CalendarDate[]): number {
  const months = Array.from({ length: 12 }, (_, index) => index + 1);
  const getSpread = (center: number): number =>
    dates.reduce((sum, { month }) => {
      const distance = Math.abs(month - center);
      return sum + Math.min(distance, 12 - distance) ** 2;
    }, 0);
  return findMaxBy(months, (month) => -getSpread(month)) ?? 1;
}

function getShare<T>(values: readonly T[], predicate: (value: T) => boolean): number {
  return countWhere(values, predicate) / (values.length + EVIDENCE_DAMPING);
}

/**
 * The middle of the period that a document covers, as an epoch day. A date with no year takes the
 * year nearest to it, which carries a schedule across New Year.
 */
export function inferCenterDay(
  dates: readonly CalendarDate[],
  termDay: number | null,
  today: LocalDate,
): number {
  const todayDay = toEpochDay(today);
  const currentYear = Number(today.slice(0, 4));
  const recentDates = dates.filter(({ year }) => year === null || year >= currentYear);
  const month = findCenterMonth(recentDates.length > 0 ? recentDates : dates);
  const withWeekday = dates.filter(({ weekday }) => weekday !== null);
  const withYear = dates.filter(({ year }) => year !== null);
  const years = new Set([currentYear, currentYear + 1, currentYear - 1]);
  if (termDay !== null) {
    years.add(getNearestYear({ month, day: MID_MONTH_DAY, year: null, weekday: null }, termDay));
  }
  const getScore = (centerDay: number): number => {
    const yearsAhead = Math.max(-1, (centerDay - todayDay) / YEAR_DAY_COUNT);
    const isInTerm = termDay !== null && Math.abs(termDay - centerDay) < YEAR_DAY_COUNT / 2;
    const getYear = (date: CalendarDate): number => getNearestYear(date, centerDay);
    // A few past years among many dates are citations or a revision date.
    const printedYears = yearsAhead < 0 ? dates : withYear;
    return (
      WEIGHTS.weekdays * getShare(withWeekday, (date) => matchesWeekday(date, getYear(date))) +
      WEIGHTS.printedYears * getShare(printedYears, (date) => date.year === getYear(date)) +
      WEIGHTS.term * Number(isInTerm) -
      Math.abs(yearsAhead) * (yearsAhead < 0 ? WEIGHTS.pastYear : WEIGHTS.futureYear)
    );
  };
  const centerDays = [...years].map((year) => getEpochDay(year, month, MID_MONTH_DAY));
  return findMaxBy(centerDays, getScore) ?? todayDay;
}
