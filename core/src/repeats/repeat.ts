import type { Repeat } from '../language/mention.ts';
import { formatRecurrenceRule } from '../language/recognizeRepeats.ts';
import { getWeekday, isDateOnly } from '../time/dates.ts';
import { formatDate, formatDateWithYear, formatWeekday, WEEKDAY_NAMES } from '../time/format.ts';
import { type DateOrder, type LocalDate, type Weekday, WEEKDAYS } from '../time/types.ts';
import { toMinuteOfDay } from '../time/wallTimes.ts';
import { toLocalDate, toWallTime } from '../time/zones.ts';
import { getRuleLastDate } from './ruleDates.ts';
import { formatRuleParts, parseRuleParts } from './ruleSyntax.ts';

export type BoundedRepeat = Repeat & { lastDate: LocalDate | null };

const UNIT_NAMES = { DAILY: 'day', WEEKLY: 'week', MONTHLY: 'month', YEARLY: 'year' };

/** The date and the wall-clock minute of a date or an instant. A date's minute is 0. */
export function toLocalStart(
  dateOrInstant: string,
  timeZone: string,
): { firstDate: LocalDate; startMin: number; timeZone: string } {
  if (isDateOnly(dateOrInstant)) return { firstDate: dateOrInstant, startMin: 0, timeZone };
  const time = Date.parse(dateOrInstant);
  const startMin = toMinuteOfDay(toWallTime(time, timeZone));
  return { firstDate: toLocalDate(time, timeZone), startMin, timeZone };
}

/** `weekdays` is empty unless the repeat is weekly. */
export function parseRepeat(rule: string, firstDate: LocalDate): Repeat {
  const { FREQ, INTERVAL = 1, BYDAY } = parseRuleParts(rule);
  const frequency = (FREQ === 'DAILY' && BYDAY ? 'WEEKLY' : FREQ) as Repeat['frequency'];
  const weekdays = BYDAY
    ? WEEKDAYS.filter((weekday) => BYDAY.includes(weekday.slice(0, 2).toUpperCase()))
    : [getWeekday(firstDate)];
  return {
    frequency,
    interval: Number(INTERVAL),
    weekdays: frequency === 'WEEKLY' ? weekdays : [],
  };
}

/** `start` is the date or instant of an occurrence of `rule`. */
export function parseBoundedRepeat(rule: string, start: string, timeZone: string): BoundedRepeat {
  const localStart = toLocalStart(start, timeZone);
  return {
    ...parseRepeat(rule, localStart.firstDate),
    lastDate: getRuleLastDate(rule, localStart),
  };
}

/** The rule that results from moving the occurrence on `fromDate`, and its like, to `toDate`. */
export function moveRule(rule: string, fromDate: LocalDate, toDate: LocalDate): string {
  if (fromDate === toDate) return rule;
  const repeat = parseRepeat(rule, fromDate);
  const weekdays = WEEKDAYS.filter(
    (weekday) =>
      weekday === getWeekday(toDate) ||
      (weekday !== getWeekday(fromDate) && repeat.weekdays.includes(weekday)),
  );
  const { COUNT, UNTIL, WKST } = parseRuleParts(rule);
  const parts = parseRuleParts(formatRecurrenceRule({ ...repeat, weekdays }, toDate));
  return formatRuleParts({ ...parts, WKST, COUNT, UNTIL });
}

/** Moves a rule that took its day from `previousStart`. Several chosen weekdays stay. */
export function followStart(
  rule: string,
  previousStart: string,
  start: string,
  timeZone: string,
): string {
  const fromDate = toLocalStart(previousStart, timeZone).firstDate;
  const { weekdays } = parseRepeat(rule, fromDate);
  if (weekdays.some((weekday) => weekday !== getWeekday(fromDate))) return rule;
  return moveRule(rule, fromDate, toLocalStart(start, timeZone).firstDate);
}

function formatWeekdays(weekdays: readonly Weekday[]): string {
  const names = weekdays.map(formatWeekday);
  const [firstDay = 'mon'] = weekdays;
  if (names.length === 1) return WEEKDAY_NAMES[firstDay];
  const isRun = WEEKDAYS[WEEKDAYS.indexOf(firstDay) + names.length - 1] === weekdays.at(-1);
  const lastName = names.at(-1) ?? '';
  return isRun && names.length > 2
    ? `${formatWeekday(firstDay)} to ${lastName}`
    : `${names.slice(0, -1).join(', ')} and ${lastName}`;
}

/** "Every Mon and Wed", "Every 2 weeks on Friday" or "Every month". */
export function formatRepeat({ frequency, interval, weekdays }: Repeat): string {
  const period = interval > 1 ? `${interval} ${UNIT_NAMES[frequency]}s` : UNIT_NAMES[frequency];
  if (weekdays.length === 0) return `Every ${period}`;
  return `Every ${interval > 1 ? `${period} on ` : ''}${formatWeekdays(weekdays)}`;
}

/** "Every Mon and Wed until Fri 28 May". The end has its year unless that is `today`'s. */
export function formatBoundedRepeat(
  repeat: BoundedRepeat,
  today: LocalDate,
  options: { timeZone: string; dateOrder?: DateOrder | null },
): string {
  const { lastDate } = repeat;
  if (!lastDate) return formatRepeat(repeat);
  const formatEnd = lastDate.startsWith(today.slice(0, 4)) ? formatDate : formatDateWithYear;
  return `${formatRepeat(repeat)} until ${formatEnd(lastDate, options)}`;
}
