import { addDays, addMonths, getWeekday, getWeekStart, isLocalDate } from '../time/dates.ts';
import { type DateOrder, type LocalDate, type Weekday } from '../time/types.ts';
import { WEEK_DAY_COUNT } from '../time/units.ts';
import {
  advanceToWeekday,
  buildDate,
  findHoliday,
  findNextDate,
  getMonthEnd,
  HOLIDAY,
} from './calendarDates.ts';
import {
  type DateMention,
  getMatchSpan,
  type InvalidDateMention,
  MASK,
  maskSpans,
  type Span,
} from './mention.ts';
import { globalRegex, regex } from './regex.ts';
import {
  applyDateOrder,
  matchWrittenDates,
  parseMonth,
  parseWeekday,
  type WrittenDate,
} from './scanWrittenDates.ts';
import {
  DAY_FOLLOWER,
  MONTH,
  parseNumber,
  startsWithNoun,
  WEEKDAY,
  WEEKDAY_WORDS,
} from './vocabulary.ts';
import { endsWithSequence, makeOptional, splitWords } from './words.ts';

type Reading = Omit<DateMention, 'kind' | keyof Span>;
/** `groups` are in lower case, and empty when unmatched. A match without a reading is a name. */
type DateRule = [RegExp, (today: LocalDate, ...groups: string[]) => Reading | undefined];

const MAX_FRACTION_DENOMINATOR = 8;
const OFFSETS: Partial<Record<string, number>> = {
  tomorrow: 1,
  next: 1,
  following: 1,
  after: 1,
  yesterday: -1,
  last: -1,
  past: -1,
  previous: -1,
  before: -1,
};

const PREPOSITION = 'on|in|by|for|of|to|before|until|during|due';
const DETERMINER = 'this|next|last|past|current|coming';
const UNIT = 'weekend|week|month|year';
const WEEKDAY_PREFIX = regex`\b(?:(?:this|next) )?${WEEKDAY},? (?:the )?$|\bthe $`;
const WEEK_OF_PREFIX = /\b(?:the )?week (?:of|beginning|commencing|starting) $/i;
const DATE_CUES = ['on', 'by', 'due', 'until', 'before', 'deadline', ...WEEKDAY_WORDS];

function toDay(date: LocalDate | undefined): Reading | undefined {
  return date ? { date, form: 'day' } : undefined;
}

function toWeekday(name: string): Weekday {
  return parseWeekday(name) ?? 'mon';
}

/** The calendar `unit` that is `offset` units from the one that contains `date`. */
function getPeriod(date: LocalDate, unit: string, offset = 0): Reading & { lastDate: LocalDate } {
  if (unit === 'month') {
    const firstDate = addMonths(`${date.slice(0, 8)}01`, offset);
    return { date: firstDate, lastDate: getMonthEnd(firstDate), form: 'period', isMonth: true };
  }
  if (unit === 'year') {
    const year = Number(date.slice(0, 4)) + offset;
    // "This year" asks about what is left of it.
    return { date: offset ? `${year}-01-01` : date, lastDate: `${year}-12-31`, form: 'period' };
  }
  const monday = addDays(getWeekStart(date), offset * WEEK_DAY_COUNT);
  const firstDate = unit === 'weekend' ? advanceToWeekday(monday, 'sat') : monday;
  return { date: firstDate, lastDate: advanceToWeekday(monday, 'sun'), form: 'period' };
}

/** `name` is a unit or a month's name. */
function findPeriod(
  today: LocalDate,
  determiner: string,
  name: string,
): ReturnType<typeof getPeriod> {
  const month = parseMonth(name);
  if (month === 0) return getPeriod(today, name, OFFSETS[determiner]);
  const monthsAhead = (month - Number(today.slice(5, 7)) + 12) % 12;
  if (determiner === 'last') return getPeriod(today, 'month', monthsAhead - 12);
  return getPeriod(today, 'month', determiner === 'next' ? monthsAhead || 12 : monthsAhead);
}

/** In order of precedence: a rule does not see the words that an earlier one matched. */
const DATE_RULES: DateRule[] = [
  [
    globalRegex`\b(?<=(?:\b(${PREPOSITION}) )?)(${HOLIDAY})\b`,
    (today, preposition, name) => {
      const date = preposition && findHoliday(name, today);
      return date ? { date, form: 'day', isWeak: true } : undefined;
    },
  ],
  [
    globalRegex`\b(?:the )?(first|second|third|fourth|last|[1-4](?:st|nd|rd|th)) (${WEEKDAY}|day) (?:of|in) (?:the )?(?:(${DETERMINER}) )?(month|${MONTH})\b`,
    (today, rank, dayName, determiner, name) => {
      const { date, lastDate } = findPeriod(today, determiner, name);
      const stepDays = dayName === 'day' ? 1 : WEEK_DAY_COUNT;
      const firstDate =
        rank === 'last'
          ? addDays(lastDate, 1 - stepDays)
          : addDays(date, (parseNumber(rank) - 1) * stepDays);
      return toDay(dayName === 'day' ? firstDate : advanceToWeekday(firstDate, toWeekday(dayName)));
    },
  ],
  [
    globalRegex`\b(?:the )?(end|start|beginning|rest) of (?:the |my )?(?:(${DETERMINER}) )?(${UNIT}|${MONTH})\b`,
    (today, edge, determiner, name) => {
      const { date, lastDate } = findPeriod(today, determiner, name);
      if (edge === 'rest') return { date: today, lastDate, form: 'period' };
      if (edge !== 'end') return toDay(date < today ? findPeriod(today, 'next', name).date : date);
      const friday = advanceToWeekday(date, 'fri');
      return toDay(name === 'week' && friday >= today ? friday : lastDate);
    },
  ],
  [
    globalRegex`\b(?:the )?(next|coming|last|past) (\d{1,3}) (day|week|month)s?\b`,
    (today, direction, amount, unit) => {
      const count = Number(amount) * (OFFSETS[direction] ?? 1);
      const edge =
        unit === 'month'
          ? addMonths(today, count)
          : addDays(today, count * (unit === 'week' ? WEEK_DAY_COUNT : 1));
      const [date, lastDate] = count < 0 ? [edge, today] : [today, edge];
      return { date, lastDate, form: 'period' };
    },
  ],
  [
    /\b(?:the )?day (after(?= tomorrow)|before(?= yesterday)) \w+/gi,
    (today, direction) => toDay(addDays(today, 2 * (OFFSETS[direction] ?? 0))),
  ],
  [
    globalRegex`\b(?:(?:the )?(following|previous|same|next(?= day))|that) (day|week)\b
      |\bthe (day|week) (before|after)(?=$|[,.?!]| (?:at|that|instead)\b)`,
    (today, direction, unit, leadingUnit, trailingDirection) => {
      const offset = OFFSETS[direction || trailingDirection] ?? 0;
      return (unit || leadingUnit) === 'day'
        ? { date: addDays(today, offset), form: 'day', isRelative: true }
        : { ...getPeriod(today, 'week', offset), isRelative: true };
    },
  ],
  [
    /\b(?:(?:the )?rest of )?(?:(today|tomorrow|yesterday)|(?:the|my|this) day(?! (?:before|after|of)))\b/gi,
    (today, name) => toDay(addDays(today, OFFSETS[name] ?? 0)),
  ],
  [
    globalRegex`\b(?:the )?(\d\d?)(?:st|nd|rd|th) (?:of )?(this|next) month\b`,
    (today, day, determiner) => {
      const date = findPeriod(today, determiner, 'month').date.slice(0, 8) + day.padStart(2, '0');
      return toDay(isLocalDate(date) ? date : undefined);
    },
  ],
  [
    globalRegex`\b(?:${WEEKDAY},? (?:the )?|the |(?<=\b(?:on|by|due|until) ))(\d\d?)(?:st|nd|rd|th)(?: of the month)?\b(?! (?!${DAY_FOLLOWER}\b|(?:start|beginn)ing\b|of ${MASK})[a-z])`,
    (today, day) => {
      const date = [0, 1, 2]
        .map((offset) => addMonths(today, offset).slice(0, 8) + day.padStart(2, '0'))
        .find((candidate) => isLocalDate(candidate) && candidate >= today);
      return date ? { date, form: 'day', isDayOfMonth: true } : undefined;
    },
  ],
  [
    globalRegex`\b(?:(?:this (?=past))?(${DETERMINER}) )?(${WEEKDAY})\b`,
    (today, determiner, name) => {
      const weekday = toWeekday(name);
      const offset = OFFSETS[determiner] ?? 0;
      const firstDate =
        offset > 0 ? getPeriod(today, 'week', 1).date : addDays(today, offset * WEEK_DAY_COUNT);
      return { date: advanceToWeekday(firstDate, weekday), form: determiner ? 'day' : 'weekday' };
    },
  ],
  [
    globalRegex`\b(?:(?:the )?(${DETERMINER})|the|my) (${UNIT})\b`,
    (today, determiner, unit) => findPeriod(today, determiner, unit),
  ],
  [
    // Without a determiner or preposition, a month is a name: "call May".
    globalRegex`\b(?:(this|next|last) |(?<=\b(?:in|by|before|until|during|due|for) ))(${MONTH})\b(?! (?:be|not|have)\b|')(?: (20\d\d)\b)?`,
    (today, determiner, name, year) => ({
      ...findPeriod(year ? `${year}-01-01` : today, determiner, name),
      isWeak: true,
    }),
  ],
];

function readWrittenDate(
  text: string,
  written: WrittenDate,
  { today, dateOrder }: { today: LocalDate; dateOrder: DateOrder },
): DateMention | InvalidDateMention | undefined {
  const prefix = text.slice(0, written.start);
  const isWeak =
    written.isOrderUnknown &&
    written.year === null &&
    !endsWithSequence(splitWords(prefix), DATE_CUES, makeOptional(':', ','));
  const isFraction = written.month < written.day && written.day <= MAX_FRACTION_DENOMINATOR;
  const suffix = text.slice(written.end);
  const isMeasure = ['"', "'", '-'].includes(suffix.charAt(0)) || startsWithNoun(suffix);
  if (isWeak && isFraction && prefix !== '' && isMeasure) return undefined;

  const weekOf = WEEK_OF_PREFIX.exec(prefix);
  const span = {
    start: (weekOf ?? WEEKDAY_PREFIX.exec(prefix))?.index ?? written.start,
    end: written.end,
  };
  const { year, month, day } = applyDateOrder(written, dateOrder === 'dayFirst');
  const lastDay = written.lastDay !== null && written.lastDay > day ? written.lastDay : day;
  // A range that has begun is still this year's.
  const lastDate = year
    ? buildDate(year, month, lastDay)
    : findNextDate(today, (next) => buildDate(next, month, lastDay));
  if (!lastDate) return isWeak ? undefined : { kind: 'invalidDate', ...span };
  const date = addDays(lastDate, day - lastDay);
  if (weekOf) {
    // A week that is named by its Sunday is the one that follows.
    const isSunday = getWeekday(date) === 'sun';
    return { kind: 'date', ...span, ...getPeriod(date, 'week', Number(isSunday)) };
  }
  if (date < lastDate) return { kind: 'date', ...span, date, lastDate, form: 'range' };
  return { kind: 'date', ...span, date, form: 'day', isWeak };
}

/** Finds the dates in `text`. Clock times must be masked first, as `findMentions` does. */
export function recognizeDates(
  text: string,
  today: LocalDate,
  dateOrder: DateOrder,
): (DateMention | InvalidDateMention)[] {
  const mentions = matchWrittenDates(text).flatMap(
    (written) => readWrittenDate(text, written, { today, dateOrder }) ?? [],
  );
  let unreadText = maskSpans(text, mentions);
  for (const [pattern, readGroups] of DATE_RULES) {
    const matches = [...unreadText.matchAll(pattern)];
    for (const match of matches) {
      const groups = match.slice(1).map((group: string | undefined) => group?.toLowerCase() ?? '');
      const reading = readGroups(today, ...groups);
      if (reading) mentions.push({ kind: 'date', ...getMatchSpan(match), ...reading });
    }
    unreadText = maskSpans(unreadText, matches.map(getMatchSpan));
  }
  return mentions;
}
