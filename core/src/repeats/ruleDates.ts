import * as rruleModule from 'rrule';

import { INPUT_LIMITS } from '../schemas/limits.ts';
import { addDays, countDaysBetween, fromEpochDay, toEpochDay } from '../time/dates.ts';
import type { LocalDate } from '../time/types.ts';
import { DAY_MS, WEEK_DAY_COUNT } from '../time/units.ts';
import { resolveLocalTime, toLocalDate } from '../time/zones.ts';
import { formatRuleParts, getUntilDate, parseRuleParts } from './ruleSyntax.ts';

/** Node loads the package's CommonJS build, whose exports are only under `default`. */
const { RRule } =
  'RRule' in rruleModule ? rruleModule : (rruleModule as { default: typeof rruleModule }).default;

const MAX_DATE = `${INPUT_LIMITS.year.max}-12-31`;

/** The start of each occurrence; `startMin` is the wall-clock minute of the day, 0 for a date. */
type RuleStart = { firstDate: LocalDate; startMin: number; timeZone: string };

/** Expands dates only, as UTC midnights, so that the library's zone handling is never used. */
function createRule(pattern: string, firstDate: LocalDate, lastDate: LocalDate): rruleModule.RRule {
  const bounds = { dtstart: new Date(firstDate), until: new Date(lastDate) };
  return new RRule({ ...RRule.parseString(pattern), ...bounds }, true);
}

/** The number of days after which the dates of `pattern` recur, if that is constant. */
function findPeriodDayCount(pattern: string): number | undefined {
  const { FREQ, INTERVAL = 1, COUNT } = parseRuleParts(pattern);
  const isPeriodic = !COUNT && (FREQ === 'DAILY' || FREQ === 'WEEKLY');
  return isPeriodic ? WEEK_DAY_COUNT * Number(INTERVAL) : undefined;
}

/** `pattern` is a rule without UNTIL. `firstDate` is listed only if it matches. */
export function listRuleDates(
  pattern: string,
  firstDate: LocalDate,
  lastDate: LocalDate,
): LocalDate[] {
  // The library is slow for each date, so it expands one period, which is then repeated.
  const [firstDay, lastDay] = [toEpochDay(firstDate), toEpochDay(lastDate)];
  const periodDayCount = findPeriodDayCount(pattern) ?? Infinity;
  const periodLastDate = fromEpochDay(Math.min(lastDay, firstDay + periodDayCount - 1));
  const periodDays = createRule(pattern, firstDate, periodLastDate)
    .all()
    .map((midnight) => midnight.getTime() / DAY_MS);
  const dates: LocalDate[] = [];
  for (let offset = 0; firstDay + offset <= lastDay; offset += periodDayCount) {
    for (const day of periodDays)
      if (day + offset <= lastDay) dates.push(fromEpochDay(day + offset));
  }
  return dates;
}

/** The first date on or after `minDate` of `pattern` started on `firstDate`. */
export function findRuleDate(
  pattern: string,
  firstDate: LocalDate,
  minDate = firstDate,
): LocalDate | null {
  const midnight = createRule(pattern, firstDate, MAX_DATE).after(new Date(minDate), true);
  return midnight && fromEpochDay(midnight.getTime() / DAY_MS);
}

/** The dates after `afterDate` up to `maxDate`; without `maxDate`, only the first of them. */
export function listRuleDatesAfter(
  pattern: string,
  firstDate: LocalDate,
  afterDate: LocalDate,
  maxDate?: LocalDate,
): LocalDate[] {
  // Skipping whole periods keeps the cost independent of how long ago `firstDate` was.
  const periodDayCount = findPeriodDayCount(pattern);
  const dayCount = countDaysBetween(firstDate, afterDate);
  const startDate = periodDayCount
    ? addDays(firstDate, Math.floor(dayCount / periodDayCount) * periodDayCount)
    : firstDate;
  if (maxDate) return listRuleDates(pattern, startDate, maxDate).filter((date) => date > afterDate);
  const date = findRuleDate(pattern, startDate, addDays(afterDate, 1));
  return date ? [date] : [];
}

/** `rule` without COUNT and UNTIL. */
export function getRulePattern(rule: string): string {
  return formatRuleParts({ ...parseRuleParts(rule), COUNT: undefined, UNTIL: undefined });
}

/** The last date on which `rule` allows an occurrence, or null if it has no end. */
export function getRuleLastDate(
  rule: string,
  { firstDate, startMin, timeZone }: RuleStart,
): LocalDate | null {
  const { COUNT, UNTIL } = parseRuleParts(rule);
  if (COUNT) return listRuleDates(rule, firstDate, MAX_DATE).at(-1) ?? firstDate;
  if (!UNTIL) return null;
  const date = getUntilDate(UNTIL);
  if (!UNTIL.endsWith('Z')) return date;
  const until = Date.parse(date + UNTIL.slice(8).replace(/(\d\d)(\d\d)(\d\d)/, '$1:$2:$3'));
  const localDate = toLocalDate(until, timeZone);
  const isStartInTime = resolveLocalTime(toEpochDay(localDate), startMin, timeZone) <= until;
  return isStartInTime ? localDate : addDays(localDate, -1);
}

/** Replaces COUNT, which would start again from a later `start`, with UNTIL. */
export function resolveRuleCount(rule: string, start: RuleStart): string {
  return parseRuleParts(rule).COUNT ? setRuleLastDate(rule, getRuleLastDate(rule, start)) : rule;
}

export function setRuleLastDate(rule: string, lastDate: LocalDate | null): string {
  const UNTIL = lastDate?.replaceAll('-', '');
  return formatRuleParts({ ...parseRuleParts(rule), COUNT: undefined, UNTIL });
}
