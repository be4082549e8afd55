import { addDays, getWeekday, isLocalDate, listDates } from '../time/dates.ts';
import type { LocalDate } from '../time/types.ts';
import { WEEK_DAY_COUNT } from '../time/units.ts';
import { toLocalDate } from '../time/zones.ts';
import type { DateMention } from './mention.ts';
import { regex } from './regex.ts';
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
import { WEEKDAY } from './vocabulary.ts';

const WEEKDAY_PATTERN = regex`\b${WEEKDAY}\b`;

/** The first date from `firstDate` that has the weekday of `date`. */
export function alignWeekday(date: LocalDate, firstDate: LocalDate): LocalDate {
  return (
    listDates(firstDate, WEEK_DAY_COUNT).find((other) => getWeekday(other) === getWeekday(date)) ??
    date
  );
}

export function omitDates(spec: TimeSpec): TimeSpec {
  const { date, lastDate, isPeriod, isWeekday, conflictingDate, hasInvalidDate, ...rest } = spec;
  return rest;
}

/** Drops the dates that name something: "prepare Monday's slides tomorrow", "Sunday roast on Saturday". */
function listDateMentions(utterance: Utterance): DateMention[] {
  const { text, mentions } = utterance;
  return filterMentions(mentions, 'date').filter((mention, index, dates) => {
    const next = dates[index + 1];
    if (!next) return true;
    const isAttribute =
      mention.start === 0 &&
      isPrecededBy(text, next, 'on') &&
      !areAdjacent(utterance, mention, next) &&
      !/\bremind\b/i.test(text);
    return !isAttribute && !isFollowedBy(text, mention, "'s");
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
      period.date < today && today <= period.lastDate ? today : period.date,
    );
  }
  if (!areAdjacent(utterance, first, second)) return undefined;
  const isDayOfMonth =
    period && /^\w{4}-\d\d$/.test(period.timex) && day.timex.startsWith('XXXX-XX');
  const date = isDayOfMonth ? period.date.slice(0, 8) + day.date.slice(8) : day.date;
  return isLocalDate(date) ? date : undefined;
}

function findConflictingDate(
  text: string,
  mentions: DateMention[],
  date: LocalDate,
): LocalDate | undefined {
  const words = mentions.map(({ start, end }) => text.slice(start, end)).join(' ');
  const weekday = WEEKDAY_PATTERN.exec(words)?.[0].slice(0, 3).toLowerCase();
  if (!weekday || weekday === getWeekday(date)) return undefined;
  return listDates(addDays(date, -3), WEEK_DAY_COUNT).find(
    (other) => getWeekday(other) === weekday,
  );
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
