import { isLocalDate } from '../time/dates.ts';
import type { LocalDate } from '../time/types.ts';

/** The parts of an RFC 5545 rule by name, such as `{ FREQ: 'WEEKLY', BYDAY: 'MO,WE' }`. */
export type RuleParts = Record<string, string | undefined>;

const DAY_CODE = '(?:MO|TU|WE|TH|FR|SA|SU)';
const LEAP_YEAR = 2000;

function createListPattern(item: string): RegExp {
  return new RegExp(`^${item}(?:,${item})*$`);
}

/** The values that each supported part may have, and their description for a refusal. */
const PART_SYNTAX = new Map<string, [RegExp, string]>([
  ['FREQ', [/^(?:DAILY|WEEKLY|MONTHLY|YEARLY)$/, 'DAILY, WEEKLY, MONTHLY or YEARLY']],
  ['INTERVAL', [/^[1-9]\d{0,2}$/, 'between 1 and 999']],
  ['COUNT', [/^[1-9]\d{0,3}$/, 'between 1 and 9999']],
  ['UNTIL', [/^\d{8}(?:T(?:[01]\d|2[0-3])[0-5]\d[0-5]\dZ?)?$/, 'a date, like 20270528']],
  ['WKST', [new RegExp(`^${DAY_CODE}$`), 'a weekday, like MO']],
  ['BYDAY', [createListPattern(`(?:[+-]?[1-5])?${DAY_CODE}`), 'weekdays, like MO,WE']],
  ['BYMONTHDAY', [createListPattern('-?(?:[1-9]|[12]\\d|3[01])'), 'days of a month']],
  ['BYMONTH', [/^(?:[1-9]|1[0-2])$/, 'one month between 1 and 12']],
  ['BYSETPOS', [/^-?1$/, '1 or -1']],
]);

function splitRule(rule: string): string[][] {
  return rule.split(';').map((part) => part.split('='));
}

export function parseRuleParts(rule: string): RuleParts {
  return Object.fromEntries(splitRule(rule)) as RuleParts;
}

export function formatRuleParts(parts: RuleParts): string {
  return Object.entries(parts)
    .flatMap(([name, value]) => (value === undefined ? [] : `${name}=${value}`))
    .join(';');
}

export function getUntilDate(until: string): LocalDate {
  return `${until.slice(0, 4)}-${until.slice(4, 6)}-${until.slice(6, 8)}`;
}

/** Also refuses the combinations that match no date, which the expander searches until 9999. */
function findCombinationProblem(parts: RuleParts): string | null {
  const { FREQ, INTERVAL = '1', COUNT, UNTIL, BYDAY, BYMONTHDAY, BYMONTH, BYSETPOS } = parts;
  const isWithinMonth = FREQ === 'MONTHLY' || (FREQ === 'YEARLY' && BYMONTH !== undefined);
  if (!FREQ) return 'FREQ is missing.';
  if (COUNT && UNTIL) return 'COUNT and UNTIL can’t be used together.';
  if (UNTIL && !isLocalDate(getUntilDate(UNTIL))) return 'UNTIL is not a real date.';
  if (BYDAY && BYMONTHDAY) return 'BYDAY and BYMONTHDAY can’t be used together.';
  if (BYMONTH && FREQ !== 'YEARLY') return 'BYMONTH needs FREQ=YEARLY.';
  const monthPart = BYMONTHDAY ? 'BYMONTHDAY' : BYSETPOS && 'BYSETPOS';
  if (!isWithinMonth && monthPart) return `${monthPart} needs FREQ=MONTHLY or BYMONTH.`;
  const isWeekly = FREQ === 'WEEKLY' || (FREQ === 'DAILY' && INTERVAL === '1');
  if (BYDAY && !isWithinMonth && (!isWeekly || /\d/.test(BYDAY))) {
    return `BYDAY=${BYDAY} is not supported with this FREQ and INTERVAL.`;
  }
  const monthLength = new Date(Date.UTC(LEAP_YEAR, Number(BYMONTH), 0)).getUTCDate();
  const isMissingDay = BYMONTHDAY?.split(',').every((day) => Math.abs(Number(day)) > monthLength);
  return isMissingDay ? 'BYMONTHDAY is not a day of BYMONTH.' : null;
}

/** A sentence that names the invalid or unsupported part of `rule`, or null if there is none. */
export function findRuleProblem(rule: string): string | null {
  const names = new Set<string>();
  for (const [name = '', ...values] of splitRule(rule)) {
    const syntax = PART_SYNTAX.get(name);
    const value = values.join('=');
    if (!syntax) return `${name || 'An empty part'} is not supported.`;
    if (names.has(name)) return `${name} appears twice.`;
    if (!syntax[0].test(value)) return `${name}=${value} is not supported. Use ${syntax[1]}.`;
    names.add(name);
  }
  return findCombinationProblem(parseRuleParts(rule));
}
