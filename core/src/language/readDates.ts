import { addDays, getWeekday, isLocalDate } from '../time/dates.ts';
import type { LocalDate } from '../time/types.ts';
import { toLocalDate } from '../time/zones.ts';
import { advanceToWeekday } from './calendarDates.ts';
import type { DateMention } from './mention.ts';
import { parseWeekday } from './scanWrittenDates.ts';
import type { TimeSpec } from './timeSpec.ts';
import {
  areAdjacent,
  EMPTY_READING,
  filterMentions,
  formsRange,
  isFollowedBy,
  isPrecededBy,
  readBound,
  type TimeReading,
  type Utterance,
} from './utterance.ts';
import { DESCRIBED_NOUN, WEEKDAY_WORDS } from './vocabulary.ts';
import { splitWords } from './words.ts';

/** The first date from `firstDate` that has the weekday of `date`. */
export function alignWeekday(date: LocalDate, firstDate: LocalDate): LocalDate {
  return advanceToWeekday(firstDate, getWeekday(date));
}

export function omitDates(spec: TimeSpec): TimeSpec {
  const { date, lastDate, isPeriod, isWeekday, conflictingDate, hasInvalidDate, ...rest } = spec;
  return rest;
}

/** Drops the dates that name something: "prepare Monday's slides tomorrow", "Sunday roast on Saturday". */
function listDateMentions(utterance: Utterance): DateMention[] {
  const { text, mentions } = utterance;
  const allDates = filterMentions(mentions, 'date');
  const hasExplicitDate = allDates.some(({ isWeak }) => !isWeak);
  const isJoined = (mention: DateMention): boolean =>
    allDates.some(
      (other) =>
        other !== mention &&
        (formsRange(utterance, mention, other) || (mention.isMonth && other.isDayOfMonth)),
    );
  const candidates = allDates.filter(
    (mention) => !mention.isWeak || !hasExplicitDate || isJoined(mention),
  );
  return candidates.filter((mention, index, dates) => {
    const next = dates[index + 1];
    if (!next) return true;
    const isAttribute =
      mention.start === 0 &&
      isPrecededBy(text, next, 'on') &&
      !areAdjacent(utterance, mention, next) &&
      !/\bremind\b/i.test(text);
    const describesNoun =
      mention.form === 'weekday' &&
      next.form !== 'period' &&
      isFollowedBy(text, mention, DESCRIBED_NOUN) &&
      !isPrecededBy(text, mention, 'on|by|due|from|me') &&
      !/\b(?:and|or|then|about|for|of|to|until|through)\b/i.test(
        text.slice(mention.end, next.start),
      );
    return !isAttribute && !describesNoun && !isFollowedBy(text, mention, "'s");
  });
}

/** The one date that two mentions describe: "Friday ... next week", "in June on the 5th". */
function combineDates(
  utterance: Utterance,
  first: DateMention,
  second: DateMention,
): LocalDate | undefined {
  const findForm = (form: DateMention['form']): DateMention | undefined =>
    [first, second].find((mention) => mention.form === form);
  const [weekday, period, day = first] = [findForm('weekday'), findForm('period'), findForm('day')];
  if (weekday && period?.lastDate) {
    const today = toLocalDate(utterance.now, utterance.timeZone);
    return alignWeekday(
      weekday.date,
      !period.isRelative && period.date < today && today <= period.lastDate ? today : period.date,
    );
  }
  if (!areAdjacent(utterance, first, second)) return undefined;
  const isDayOfMonth = period?.isMonth && day.isDayOfMonth;
  const date = isDayOfMonth ? period.date.slice(0, 8) + day.date.slice(8) : day.date;
  return isLocalDate(date) ? date : undefined;
}

function findConflictingDate(
  text: string,
  mentions: DateMention[],
  date: LocalDate,
): LocalDate | undefined {
  const words = mentions.map(({ start, end }) => text.slice(start, end)).join(' ');
  const name = splitWords(words).find((word) => WEEKDAY_WORDS.includes(word));
  const weekday = name && parseWeekday(name);
  if (!weekday || weekday === getWeekday(date)) return undefined;
  return advanceToWeekday(addDays(date, -3), weekday);
}

export function readDates(utterance: Utterance): TimeReading {
  const [first, second] = listDateMentions(utterance);
  if (!first) return EMPTY_READING;
  if (second && formsRange(utterance, first, second)) {
    const lastDate =
      second.form === 'weekday' ? alignWeekday(second.date, first.date) : second.date;
    const spec = lastDate > first.date ? { date: first.date, lastDate } : { date: first.date };
    return { spec, usedMentions: [first, second] };
  }

  const combinedDate = second && combineDates(utterance, first, second);
  const usedMentions = combinedDate ? [first, second] : [first];
  const { lastDate, form } = first;
  const date = combinedDate ?? first.date;
  const spec = {
    date,
    ...(!combinedDate && { lastDate, isWeekday: form === 'weekday', isPeriod: form === 'period' }),
    conflictingDate: findConflictingDate(utterance.text, usedMentions, date),
    ...readBound(utterance.text, first),
  };
  return { spec, usedMentions };
}
