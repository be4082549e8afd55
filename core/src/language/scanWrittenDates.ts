import { MONTH_NAMES } from '../time/format.ts';
import { type Weekday, WEEKDAYS } from '../time/types.ts';
import type { Span } from './mention.ts';
import { globalRegex, regex } from './regex.ts';
import { MONTH, WRITTEN_WEEKDAY } from './vocabulary.ts';

/** A calendar date as it is printed, before its year and its day and month order are known. */
export type WrittenDate = Span & {
  /** With `isOrderUnknown`, `month` is the first number and `day` is the second. */
  month: number;
  day: number;
  year: number | null;
  weekday: Weekday | null;
  isOrderUnknown: boolean;
  /** Whether the span continues to later days: "May 3-7", "May 3, 5". */
  isRange: boolean;
  /** The later days of the same month in a list such as "May 3, 10 and 17". */
  listedDays: number[];
  /** The end of a range within the month: "May 3-7". */
  lastDay: number | null;
};

type DateFields = Pick<WrittenDate, 'month' | 'day' | 'year' | 'isOrderUnknown'>;

const CONTEXT_LENGTH = 24;
const MONTH_KEYS = MONTH_NAMES.map((name) => name.slice(0, 3).toLowerCase());
const DAY = String.raw`(?:3[01]|[12]\d|0?[1-9])(?: ?(?:st|nd|rd|th))?`;
const YEAR = String.raw`(?:19|20)\d\d`;
const QUANTITY_SUFFIX = String.raw`\w|[:.]\d|%| ?[ap]\.?m\b| (?:points|pts|marks|pages|min|noon)|-\d\d?(?::\d\d| ?[ap]\.?m\b)`;
const DAY_SEPARATOR = String.raw` ?[-/&+] ?|,? (?:and|&|to|or|through) |, ?`;

const DATE_PATTERN = globalRegex`
  (?<![\w/$#]|\d[.:])(?:
  (?<isoYear>${YEAR})[-/.](?<isoMonth>\d\d?)[-/.](?<isoDay>\d\d?)(?![\d/])
  |(?<leadingMonth>${MONTH})(?:\.?\s?|-|,\s)(?:the )?(?<trailingDay>${DAY})(?!\w|:\d\d|%)
    (?<trailingDays>(?:${DAY_SEPARATOR}${DAY}(?!${QUANTITY_SUFFIX}| ${MONTH}\b(?!\.? \d))){0,8})
  |(?<leadingDay>${DAY})(?<leadingDays>(?:(?:-| ?& ?| and | to |(?<=[a-z])(?:, | - ))${DAY}){0,4})
    (?:\.?\s?|[-/]| of )(?<trailingMonth>${MONTH})\b
    (?!\.? ${DAY}(?!${QUANTITY_SUFFIX}| ${MONTH}\b))(?:[-/](?<shortYear>${YEAR}|\d\d)\b(?! ${MONTH}))?
  |(?<first>\d\d?)(?<separator>[-/.])(?<second>\d\d?)
    (?:\k<separator>(?<numericYear>${YEAR}|\d\d))?(?![\w/%]|[.:]\d)
  )(?:\.?,?\s?(?<year>${YEAR})\b(?![-/:]\d))?`;

const WEEKDAY_CODE = 'Mo?|Tu?|We?|Th|R|Fr?|Sa|Su';
const WEEKDAY_PREFIX = regex`(?<![\w/'])(${WRITTEN_WEEKDAY}|${WEEKDAY_CODE})\.?(?:,| -|:)?\s?(?:the )?$`;
const WEEKDAY_SUFFIX = regex`^,? ?\((${WRITTEN_WEEKDAY}|${WEEKDAY_CODE})\.?\)|^(?:,? |- ?)(${WRITTEN_WEEKDAY})\b(?!\.?,? (?:\d|${MONTH}))|^ ([MTWRF]|Tu|Th)(?=\n|$)`;
const DATE_CUE_PREFIX = /\b(?:due|by|on|deadline|date):? $/i;
const NUMBERED_NOUN_PREFIX =
  /(?:\b(?:ch|chap|chapter|sec|section|pp?|page|problem|exercise|vol|no|score|version)s?\.?|§) ?$/i;
const FRACTION_SUFFIX = /^ (?:of|hours?|days|weeks|pages?|credit|points?|letter|grade|inch)\b/i;
const RANGE_GAP = /^\.?\s?(?:-|to|through|thru|until)\s?$/i;

export function parseWeekday(text: string): Weekday | null {
  const key = /^r$/i.test(text) ? 'thu' : text.slice(0, 3).toLowerCase();
  return WEEKDAYS.find((weekday) => weekday.startsWith(key)) ?? null;
}

/** 1 for January, and 0 when `name` is not a month's name or abbreviation. */
export function parseMonth(name: string): number {
  return MONTH_KEYS.indexOf(name.slice(0, 3).toLowerCase()) + 1;
}

/** Reads a numeric date in the given order, or in the only order that is possible. */
export function applyDateOrder(date: WrittenDate, isDayFirst: boolean): WrittenDate {
  const isSwapped = date.isOrderUnknown && (date.month > 12 || (isDayFirst && date.day <= 12));
  return isSwapped ? { ...date, month: date.day, day: date.month } : date;
}

function readFields(groups: Partial<Record<string, string>>): DateFields {
  const yearText = groups.isoYear ?? groups.numericYear ?? groups.shortYear ?? groups.year;
  const monthName = groups.leadingMonth ?? groups.trailingMonth;
  return {
    year: yearText ? Number(yearText.padStart(4, '20')) : null,
    month: monthName ? parseMonth(monthName) : Number(groups.isoMonth ?? groups.first),
    day: parseInt(groups.isoDay ?? groups.trailingDay ?? groups.leadingDay ?? groups.second ?? ''),
    isOrderUnknown: groups.first !== undefined,
  };
}

/** "3/4" can be a fraction, and "3-4" or "3.4" is usually a range or a section number. */
function isNumberPairDate(pair: string, prefix: string, suffix: string): boolean {
  const followsWeekday = (WEEKDAY_PREFIX.exec(prefix)?.[1]?.length ?? 0) > 2;
  if (FRACTION_SUFFIX.test(suffix)) return followsWeekday && suffix.startsWith(' of');
  if (followsWeekday || DATE_CUE_PREFIX.test(prefix)) return true;
  const isAtLineStart = /(?:^|\n)$/.test(prefix);
  if (pair.includes('/')) return pair !== '24/7' || isAtLineStart;
  return isAtLineStart && /^\d\d.\d\d$/.test(pair);
}

function readMatch(text: string, match: RegExpExecArray): WrittenDate | null {
  const groups: Partial<Record<string, string>> = match.groups ?? {};
  const fields = readFields(groups);
  const { month, day, year, isOrderUnknown } = fields;
  const smallest = Math.min(month, day);
  if (smallest < 1 || smallest > 12 || Math.max(month, day) > 31) return null;

  const end = match.index + match[0].length;
  const prefix = text.slice(Math.max(0, match.index - CONTEXT_LENGTH), match.index);
  const suffix = text.slice(end, end + CONTEXT_LENGTH);
  if (isOrderUnknown && NUMBERED_NOUN_PREFIX.test(prefix)) return null;
  if (isOrderUnknown && year === null && !isNumberPairDate(match[0], prefix, suffix)) return null;
  const isModalVerb = groups.trailingMonth === 'may' && /^ (?:be|not|also|have)\b/.test(suffix);
  if (isModalVerb) return null;

  const laterDays = groups.trailingDays ?? groups.leadingDays ?? '';
  return {
    ...fields,
    start: match.index,
    end,
    weekday: null,
    lastDay: Number(/(?:-|to|through) ?(\d+)/i.exec(laterDays)?.[1]) || null,
    isRange: laterDays !== '',
    listedDays: /-|to|through|or/.test(laterDays)
      ? []
      : (laterDays.match(/\d+/g) ?? []).map(Number),
  };
}

/** Each date that names a day and a month, without its weekday, in time linear in `text`. */
export function matchWrittenDates(text: string): WrittenDate[] {
  if (!/\d/.test(text)) return [];
  return [...text.matchAll(DATE_PATTERN)].flatMap((match) => readMatch(text, match) ?? []);
}

/** A weekday before `minStart` belongs to the previous date. */
function includeWeekday(text: string, date: WrittenDate, minStart: number): WrittenDate {
  const { start, end } = date;
  const before = WEEKDAY_PREFIX.exec(text.slice(Math.max(minStart, start - CONTEXT_LENGTH), start));
  const after = before ? null : WEEKDAY_SUFFIX.exec(text.slice(end, end + CONTEXT_LENGTH));
  const weekdayText = before?.[1] ?? after?.slice(1).find(Boolean);
  return {
    ...date,
    start: start - (before?.[0].length ?? 0),
    end: end + (after?.[0].length ?? 0),
    weekday: weekdayText ? parseWeekday(weekdayText) : null,
  };
}

/**
 * The dates of a document, with their weekdays and with each range as one date. Nothing is
 * resolved, because a document's year and date order depend on all of its dates.
 */
export function scanWrittenDates(text: string): WrittenDate[] {
  const dates: WrittenDate[] = [];
  for (const match of matchWrittenDates(text)) {
    const previous = dates.at(-1);
    const date = includeWeekday(text, match, previous?.end ?? 0);
    if (previous && RANGE_GAP.test(text.slice(previous.end, date.start))) {
      previous.end = date.end;
      previous.isRange = true;
    } else {
      dates.push({ ...date, start: Math.max(date.start, previous?.end ?? 0) });
    }
  }
  return dates;
}
