import { getDayOfMonth, getWeekday } from '../time/dates.ts';
import { type LocalDate, type Weekday, WEEKDAYS } from '../time/types.ts';
import { getMatchSpan, type RecurrenceMention, type Repeat } from './mention.ts';
import { globalRegex } from './regex.ts';
import { parseWeekday } from './scanWrittenDates.ts';
import { CARDINAL, DAY_PART, parseNumber, WEEKDAY } from './vocabulary.ts';

const DAY_LIST = `(?:${WEEKDAY})(?:(?:,? (?:and|&|to|through) |,? | ?[-/&+,] ?)(?:every )?(?:${WEEKDAY})){0,6}`;
const UNIT =
  '(?:week|work|working |business )?day|weekend|week|fortnight|month|quarter|year|hour|minute';
const ADVERB =
  'daily|everyday|nightly|(?:bi-?)?weekly|fortnightly|monthly|yearly|quarterly|hourly|annually';

/** A part of the day after "every" stays outside the match, to give the time. */
const RECURRENCE_PATTERN = globalRegex`
  \b(?:(?:repeat(?:s|ing)?|recurring) )?
  (?:(?:(?:every|each)(?: (other|single|second|\d{1,2}|${CARDINAL}))?(?: ?(${UNIT})s?\b|(?= ${DAY_LIST}\b)|(?=( ${DAY_PART})\b))|(${ADVERB})\b)
    (?:,? (?:on |every )?(${DAY_LIST})\b)?
  |(?:on )?(weekday|weekend)s\b
  |(once|twice|\w+ times) (?:a|per) (day|week|month|year)\b)
  |\b(?:recurring|repeat(?:s|ing)?)\b|\bevery(?= \w)`;
const DAY_LIST_PATTERN = globalRegex`(-|to|through)? ?(${WEEKDAY})`;

const UNIT_REPEATS: [RegExp, Repeat][] = [
  [
    /^(?:week|work|business).*day/,
    { frequency: 'WEEKLY', interval: 1, weekdays: WEEKDAYS.slice(0, 5) },
  ],
  [/^weekend/, { frequency: 'WEEKLY', interval: 1, weekdays: WEEKDAYS.slice(5) }],
  [/^(?:bi|fortnight)/, { frequency: 'WEEKLY', interval: 2, weekdays: [] }],
  [/^week/, { frequency: 'WEEKLY', interval: 1, weekdays: [] }],
  [/^(?:da|everyday|night)/, { frequency: 'DAILY', interval: 1, weekdays: [] }],
  [/^month/, { frequency: 'MONTHLY', interval: 1, weekdays: [] }],
  [/^quarter/, { frequency: 'MONTHLY', interval: 3, weekdays: [] }],
  [/^(?:year|annual)/, { frequency: 'YEARLY', interval: 1, weekdays: [] }],
];

/** "Monday and Wednesday" or "Monday to Friday", in the order of the week. */
function parseWeekdays(list: string): Weekday[] {
  const indexes: number[] = [];
  for (const [, rangeWord, name = ''] of list.matchAll(DAY_LIST_PATTERN)) {
    const lastIndex = WEEKDAYS.indexOf(parseWeekday(name) ?? 'mon');
    let index = rangeWord ? (indexes.at(-1) ?? lastIndex) : lastIndex;
    for (; index !== lastIndex; index = (index + 1) % WEEKDAYS.length) indexes.push(index);
    indexes.push(lastIndex);
  }
  return WEEKDAYS.filter((_, index) => indexes.includes(index));
}

function readRepeat(match: RegExpExecArray): Repeat | undefined {
  const [, amount = '', unit, dayPart, adverb, dayList, dayKind, count, countedUnit] = match;
  if (count && !/^once$/i.test(count)) return undefined;
  const name = unit ?? adverb ?? dayKind ?? countedUnit ?? (dayList ? 'week' : dayPart && 'day');
  const repeat = UNIT_REPEATS.find(([pattern]) => pattern.test(name?.toLowerCase() ?? ''))?.[1];
  if (!repeat || (dayList && /MONTHLY|YEARLY/.test(repeat.frequency))) return undefined;
  const interval = repeat.interval * (/other/i.test(amount) ? 2 : parseNumber(amount) || 1);
  return dayList
    ? { frequency: 'WEEKLY', interval, weekdays: parseWeekdays(dayList) }
    : { ...repeat, interval };
}

export function recognizeRepeats(text: string): RecurrenceMention[] {
  return [...text.matchAll(RECURRENCE_PATTERN)].map((match) => ({
    kind: 'recurrence',
    ...getMatchSpan(match),
    phrase: match[0] + (match[3] ?? ''),
    repeat: readRepeat(match),
  }));
}

const SHORTEST_MONTH_LENGTH = 28;

/** RFC 5545 skips a month that lacks the date; these parts take that month's last day instead. */
function formatMonthEndParts({ frequency }: Repeat, firstDate: LocalDate): string | false {
  if (frequency === 'YEARLY') return firstDate.endsWith('-02-29') && 'BYMONTH=2;BYMONTHDAY=-1';
  const day = getDayOfMonth(firstDate);
  if (frequency !== 'MONTHLY' || day <= SHORTEST_MONTH_LENGTH) return false;
  return day === 31 ? 'BYMONTHDAY=-1' : `BYMONTHDAY=28,29${day === 30 ? ',30' : ''};BYSETPOS=-1`;
}

/**
 * The RFC 5545 rule of a series that starts on `firstDate`. `until` is a date for a series of
 * dates, and otherwise a UTC instant.
 */
export function formatRecurrenceRule(repeat: Repeat, firstDate: LocalDate, until?: string): string {
  const { frequency, interval } = repeat;
  const weekdays = repeat.weekdays.length > 0 ? repeat.weekdays : [getWeekday(firstDate)];
  const dayCodes = weekdays.map((weekday) => weekday.slice(0, 2).toUpperCase());
  return [
    `FREQ=${frequency}`,
    interval > 1 && `INTERVAL=${interval}`,
    frequency === 'WEEKLY' && `BYDAY=${dayCodes.join(',')}`,
    formatMonthEndParts(repeat, firstDate),
    until && `UNTIL=${until.replace(/[-:]|\.\d+/g, '')}`,
  ]
    .filter(Boolean)
    .join(';');
}
