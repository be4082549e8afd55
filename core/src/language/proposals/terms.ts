import { addDays, getWeekday, getWeekStart } from '../../time/dates.ts';
import { intervalsOverlap } from '../../time/intervals.ts';
import type { LocalDate, TimeRange } from '../../time/types.ts';
import { DAY_MIN } from '../../time/units.ts';
import { advanceToWeekday } from '../calendarDates.ts';
import {
  type ClockTime,
  type DateMention,
  type DayPart,
  getMatchSpan,
  maskSpans,
  type Span,
} from '../mention.ts';
import { alignWeekday } from '../readDates.ts';
import { globalRegex, regex } from '../regex.ts';
import { DAY_PART_RANGES } from '../resolveTime.ts';
import { filterMentions, isFollowedBy, isPrecededBy, type Utterance } from '../utterance.ts';
import { DAY_NAME, RANGE_CONNECTOR } from '../vocabulary.ts';
import { MOVE_VERB } from './cues.ts';

export type DayTerm = Span &
  Pick<DateMention, 'date' | 'lastDate' | 'form' | 'isDayOfMonth'> & { kind: 'day' };
export type ClockTerm = Span & {
  kind: 'clock';
  time: ClockTime;
  endTime?: ClockTime;
  bound?: 'after' | 'before';
  timeZone?: string;
  /** The sender converted it: "3pm your time". */
  isReaderTime: boolean;
};
/** `isActivity` marks a meal, which implies its hours only if the message gives no others. */
export type PartTerm = Span & {
  kind: 'part';
  dayPart: DayPart;
  hours: TimeRange;
  isActivity: boolean;
};
export type Term = DayTerm | ClockTerm | PartTerm;

/** In order of precedence. */
const PARTS: [words: string, DayPart, TimeRange, isActivity?: boolean][] = [
  ['after lunch', 'afternoon', { start: '13:00', end: '17:00' }],
  ['before lunch|mornings?', 'morning', DAY_PART_RANGES.morning],
  ['first thing', 'morning', { start: '08:00', end: '10:00' }],
  ['afternoons?', 'afternoon', DAY_PART_RANGES.afternoon],
  ['after work|evenings?|tonight|night', 'evening', DAY_PART_RANGES.evening],
  ['lunch(?: ?time)?', 'midday', { start: '12:00', end: '13:30' }, true],
  ['breakfast', 'morning', { start: '07:00', end: '10:00' }, true],
  ['dinner|supper|drinks', 'evening', DAY_PART_RANGES.evening, true],
];
const DEADLINE_WORD = '(?<!(?:stop|come|drop|swing|pass|pop) )by|since';
const PART_PATTERN = globalRegex`
  (?<!\b(?:good|last|yesterday|every|each|${DEADLINE_WORD}(?: ${DAY_NAME}| this)?) )\b(?:this )?(${PARTS.map(([words]) => words).join('|')})\b(?<!^morning)`;

const RANGE_GAP = regex`^${RANGE_CONNECTOR}(?:the |about |around )?$`;
/** "Move it from 2 to 3" is not a range. */
const MOVE_PREFIX = regex`\b${MOVE_VERB}\b(?:(?! to )[^.?!]){0,40} $`;
const APPOSITION_GAP = /^[ ,(:-]*(?:the |which is )?$/i;
const AFTER_PREFIX =
  /\b(?:after|past|from|(?:not|no) (?:before|until|earlier than)) (?:about |around )?$/i;
const BEFORE_PREFIX = /\b(?:before|until|up to|prior to|no later than) (?:about |around )?$/i;
const AFTER_SUFFIX =
  /^(?: (?:or|and) (?:later|after)\b(?! (?:on |in |\d))| onwards?\b| on(?=$|[.,?!])|\+)/i;
/** "Busy until 3, and free after that." */
const AFTER_REFERENCE_PATTERN =
  /(?<=\b(?:free|available|open|any ?time|meet) )after(?:wards?| that| then|(?=$|[.,!?]))\b|\bafter (?:that|then)(?= (?:is|works|would)\b)/gi;
const BEFORE_SUFFIX = /^ or (?:earlier|before)\b(?! \d)/i;
/** These have a date only relative to something else, or name no day on which to meet. */
const VAGUE_DATE = /^(?:(?:the )?rest of )?(?:the|my|this) day$|^(?:the|my) week$|month|year/i;

function isRangeGap(text: string, first: Span, second: Span): boolean {
  const gap = text.slice(first.end, second.start);
  if (gap === ' to ' && MOVE_PREFIX.test(text.slice(0, first.start))) return false;
  const prefix = text.slice(0, first.start);
  return (
    RANGE_GAP.test(gap) ||
    (/^ (?:and|&) (?:about |around )?$/i.test(gap) &&
      /between (?:about |around |say )?$/i.test(prefix)) ||
    (/^,? (?:and |but )?before $/i.test(gap) && /after $/i.test(prefix))
  );
}

function toDayTerm(text: string, mention: DateMention, today: LocalDate): DayTerm {
  const { start, end, form } = mention;
  if (form === 'day' && isPrecededBy(text, mention, 'weeks? of')) {
    const monday = getWeekStart(addDays(mention.date, 1));
    const date = monday < today ? today : monday;
    return {
      kind: 'day',
      start,
      end,
      form: 'period',
      date,
      lastDate: advanceToWeekday(date, 'fri'),
    };
  }
  const date = mention.date < today && form !== 'day' ? today : mention.date;
  // A week means its work days, unless only its weekend is left.
  const isWeek = form === 'period' && /week\b/i.test(text.slice(start, end));
  const friday = advanceToWeekday(mention.date, 'fri');
  const lastDate = isWeek && friday >= date ? friday : mention.lastDate;
  return { kind: 'day', start, end, form, date, lastDate, isDayOfMonth: mention.isDayOfMonth };
}

/** Joins "Mon-Wed" into a range, and "Wednesday (February 7)" into its more exact date. */
function joinDays(text: string, first: DayTerm, second: DayTerm): DayTerm | undefined {
  const span = { start: first.start, end: second.end };
  const gap = text.slice(first.end, second.start);
  if (gap === ' of ' && /weekend$/i.test(text.slice(first.start, first.end))) {
    const lastDate = second.lastDate ?? advanceToWeekday(second.date, 'sun');
    return { ...second, ...span, form: 'period', lastDate };
  }
  if (first.lastDate || second.lastDate) return undefined;
  const areBothDates = [first, second].every(({ start, end }) => /\d/.test(text.slice(start, end)));
  const isSameDay = areBothDates
    ? first.date === second.date
    : getWeekday(first.date) === getWeekday(second.date);
  if (APPOSITION_GAP.test(gap) && isSameDay)
    return { ...(second.form === 'weekday' ? first : second), ...span };
  if (isRangeGap(text, first, second)) {
    const lastDate =
      second.form === 'weekday' ? alignWeekday(second.date, first.date) : second.date;
    return lastDate > first.date ? { ...first, ...span, lastDate } : undefined;
  }
  // "Tomorrow (Friday)" is Friday, on whichever day the message is pasted.
  const isNamed = /^ ?\($/.test(gap)
    ? text[second.end] === ')'
    : gap === ', ' && /day\W.*\d/i.test(text.slice(second.start, second.end));
  return isNamed && /^to/i.test(text.slice(first.start)) ? { ...second, ...span } : undefined;
}

function listDayTerms({ text, mentions }: Utterance, today: LocalDate): DayTerm[] {
  const terms: DayTerm[] = [];
  for (const mention of filterMentions(mentions, 'date')) {
    const isIgnored =
      mention.isMonth ||
      mention.isRelative ||
      (mention.lastDate ?? mention.date) < today ||
      VAGUE_DATE.test(text.slice(mention.start, mention.end)) ||
      (isFollowedBy(text, mention, "'s(?! (?:at|good|fine|ok|great|better|best|out|bad|no))") &&
        !MOVE_PREFIX.test(text.slice(0, mention.start))) ||
      isPrecededBy(text, mention, `${DEADLINE_WORD}|happy`);
    if (isIgnored) continue;
    const term = toDayTerm(text, mention, today);
    const previous = terms.at(-1);
    const joined = previous && joinDays(text, previous, term);
    if (joined) terms.pop();
    terms.push(joined ?? term);
  }
  for (const mention of filterMentions(mentions, 'duration')) {
    const { start, end } = mention;
    const dayCount = mention.durationMin / DAY_MIN;
    if (!Number.isInteger(dayCount)) continue;
    // "A week on Tuesday", or else "in 2 weeks".
    const base = terms.find((term) =>
      /^ (?:(?:from|on) )?$/i.test(text.slice(end, Math.max(end, term.start))),
    );
    if (base && !isPrecededBy(text, mention, 'for')) {
      const lastDate = base.lastDate && addDays(base.lastDate, dayCount);
      Object.assign(base, {
        start,
        form: lastDate ? base.form : 'day',
        date: addDays(base.date, dayCount),
        lastDate,
      });
    } else if (isPrecededBy(text, mention, 'in')) {
      terms.push({ kind: 'day', start, end, form: 'day', date: addDays(today, dayCount) });
    }
  }
  return terms;
}

function addBound(text: string, term: ClockTerm): ClockTerm {
  if (term.endTime) return term;
  const [prefix, suffix] = [text.slice(0, term.start), text.slice(term.end)];
  for (const [bound, prefixPattern, suffixPattern] of [
    ['after', AFTER_PREFIX, AFTER_SUFFIX],
    ['before', BEFORE_PREFIX, BEFORE_SUFFIX],
  ] as const) {
    const start = prefixPattern.exec(prefix)?.index ?? term.start;
    const end = term.end + (suffixPattern.exec(suffix)?.[0].length ?? 0);
    const isMove = /^up to/i.test(prefix.slice(start)) && MOVE_PREFIX.test(prefix.slice(0, start));
    if (!isMove && (start < term.start || end > term.end)) return { ...term, start, end, bound };
  }
  return term;
}

function hasZone({ timeZone, isReaderTime }: ClockTerm): boolean {
  return timeZone !== undefined || isReaderTime;
}

/** "5 pm ET (3 pm Calgary)" and "3pm (9am your time)" are one time. The one with a zone stays. */
function removeConversions(text: string, terms: ClockTerm[]): ClockTerm[] {
  const removedTerms = new Set<ClockTerm>();
  terms.forEach((term, index) => {
    const previous = terms[index - 1];
    if (!previous) return;
    const gap = text.slice(previous.end, term.start);
    if (
      /^[ ,/·=-]+$/.test(gap) &&
      hasZone(previous) &&
      hasZone(term) &&
      previous.timeZone !== term.timeZone
    ) {
      removedTerms.add(term);
    } else if (/^[ ,(]*(?:which is|that's|i\.?e\.?,?) $/i.test(gap)) {
      removedTerms.add(hasZone(term) && !hasZone(previous) ? previous : term);
    } else if (/^ (?:\w+ ){1,2}time[ ,/=-]+$/i.test(gap) && hasZone(term)) {
      removedTerms.add(previous);
    } else if (/^[^.?!(]{0,24}\($/.test(gap)) {
      const end = `${text})`.indexOf(')', term.start);
      const converted = terms.filter(({ start }) => start >= term.start && start < end);
      const originals = terms.slice(Math.max(0, index - converted.length), index);
      if (previous.timeZone) converted.forEach((each) => removedTerms.add(each));
      else if (
        converted.some(
          ({ timeZone, isReaderTime }) => timeZone ?? (isReaderTime && !previous.isReaderTime),
        )
      )
        originals.forEach((each) => removedTerms.add(each));
      else if (previous.isReaderTime || /^[ -]*\($/.test(gap))
        converted.forEach((each) => removedTerms.add(each));
    }
  });
  return terms.filter((term) => !removedTerms.has(term));
}

function listClockTerms({ text, mentions }: Utterance): ClockTerm[] {
  const zones = filterMentions(mentions, 'zone');
  const terms: ClockTerm[] = [];
  for (const { start, end, time } of filterMentions(mentions, 'time')) {
    // "To prepare for the 10:00" names another meeting.
    const isName = /\b(?:for|of|before|after) (?:the|our|your|(?:\w+day|tomorrow)'s) $/i.test(
      text.slice(0, start),
    );
    if (isName && !/^ (?:\w+ )?(?:slot|spot|opening|option)/i.test(text.slice(end))) continue;
    // "3-3055" is a phone number.
    if (/^-\d{4}/.test(text.slice(end))) continue;
    const zone = zones.find((other) => other.start >= end && other.start <= end + 2);
    const readerSuffix = /^ \(?(?:your|ur) time\)?/i.exec(text.slice(end))?.[0] ?? '';
    const ending = {
      end: zone?.end ?? end + readerSuffix.length,
      isReaderTime: readerSuffix !== '',
      ...(zone && { timeZone: zone.timeZone }),
    };
    const previous = terms.at(-1);
    const isOtherZone = previous?.timeZone && zone && zone.timeZone !== previous.timeZone;
    if (
      previous &&
      !previous.endTime &&
      !isOtherZone &&
      isRangeGap(text, previous, { start, end })
    ) {
      Object.assign(previous, ending, { endTime: time });
    } else terms.push({ kind: 'clock', start, time, ...ending });
  }
  const writtenTerms = removeConversions(text, terms).map((term) => addBound(text, term));
  const referenceTerms = [...text.matchAll(AFTER_REFERENCE_PATTERN)].flatMap(
    (match): ClockTerm[] => {
      const source = writtenTerms.filter(({ end }) => end <= match.index).at(-1);
      if (!source) return [];
      const { endTime, time, ...rest } = source;
      return [{ ...rest, ...getMatchSpan(match), time: endTime ?? time, bound: 'after' }];
    },
  );
  return [...writtenTerms, ...referenceTerms];
}

/** "This afternoon" and "tonight" also give a day. */
function listPartTerms(text: string, today: LocalDate): Term[] {
  return [...text.matchAll(PART_PATTERN)].flatMap((match): Term[] => {
    const part = PARTS.find(([words]) => regex`^${words}$`.test(match[1] ?? ''));
    if (!part) return [];
    const [, dayPart, hours, isActivity = false] = part;
    // In "lunch or a call", the meal does not limit the hours.
    const suffix = text.slice(match.index + match[0].length);
    if (isActivity && /^ or (?:an? )?(?:meet|call|chat|coffee)/i.test(suffix)) return [];
    const { start, end } = getMatchSpan(match);
    const dayEnd = start + (isActivity ? 0 : (/^(?:this|to)/i.exec(match[0])?.[0].length ?? 0));
    const term: Term = { kind: 'part', start: dayEnd, end, dayPart, hours, isActivity };
    return dayEnd > start
      ? [{ kind: 'day', start, end: dayEnd, form: 'day', date: today }, term]
      : [term];
  });
}

/** The days, clock times and parts of the day in a message, in order, with ranges joined. */
export function listTerms(utterance: Utterance, today: LocalDate): Term[] {
  const clockTerms = listClockTerms(utterance);
  const removedTimes = filterMentions(utterance.mentions, 'time').filter(
    (time) => !clockTerms.some((term) => intervalsOverlap(term, time)),
  );
  // The day of a conversion is removed with its time: "5pm (9am Tuesday in Tokyo)".
  const dayTerms = listDayTerms(utterance, today).filter(
    (day) =>
      !removedTimes.some(
        ({ start }) =>
          start < day.start && /^\([^()]*$/.test(utterance.text.slice(start - 1, day.start)),
      ),
  );
  const terms = [...dayTerms, ...clockTerms];
  return [...terms, ...listPartTerms(maskSpans(utterance.text, terms), today)].sort(
    (first, second) => first.start - second.start,
  );
}
