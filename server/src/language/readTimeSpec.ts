import {
  addDays,
  DAY_MIN,
  getWeekday,
  listDates,
  type LocalDate,
  MINUTE_MS,
  toLocalDate,
  toMinuteOfDay,
  toWallTime,
  WEEK_DAY_COUNT,
} from '@daylark/core';

import { MASK, maskSpans, type Mention } from './dates/mention.ts';
import { RANGE_CONNECTOR } from './dates/vocabulary.ts';
import type { TimeSpec, UserTime } from './interpretation.ts';
import { regex } from './regex.ts';

export type Utterance = UserTime & { text: string; mentions: Mention[] };

/** Mentions that are absent from `usedMentions` belong to the title. */
export type TimeReading = { spec: TimeSpec; usedMentions: Mention[] };

const EMPTY_READING: TimeReading = { spec: {}, usedMentions: [] };

const FILLER = String.raw`(?:[ ,]|${MASK}|\b(?:at|on|of|in|the)\b)*`;
const ADJACENT_GAP_PATTERN = regex`^${FILLER}$`;
const RANGE_GAP_PATTERN = regex`^${FILLER}${RANGE_CONNECTOR}${FILLER}$`;

export function filterMentions<Kind extends Mention['kind']>(
  mentions: Mention[],
  kind: Kind,
): Extract<Mention, { kind: Kind }>[] {
  return mentions.filter(
    (mention): mention is Extract<Mention, { kind: Kind }> => mention.kind === kind,
  );
}

/** `words` is a regular expression fragment. */
export function isPrecededBy(text: string, mention: Mention, words: string): boolean {
  return regex`\b${words} (?:(?:the|about|around) )?$`.test(text.slice(0, mention.start));
}

function isFollowedBy(text: string, mention: Mention, words: string): boolean {
  return regex`^ ?${words}\b`.test(text.slice(mention.end));
}

function getGap({ text, mentions }: Utterance, first: Mention, second: Mention): string {
  return maskSpans(text, mentions).slice(
    Math.min(first.end, second.end),
    Math.max(first.start, second.start),
  );
}

function formsRange(utterance: Utterance, first: Mention, second: Mention): boolean {
  const gap = getGap(utterance, first, second);
  return (
    RANGE_GAP_PATTERN.test(gap) ||
    (/^ and (?:the )?$/i.test(gap) && isPrecededBy(utterance.text, first, 'between'))
  );
}

function readBound(text: string, mention: Mention): TimeSpec {
  if (isPrecededBy(text, mention, 'by|before|no later than')) return { bound: 'before' };
  return isPrecededBy(text, mention, 'after') ? { bound: 'after' } : {};
}

/** The first date from `firstDate` that has the weekday of `date`. */
export function alignWeekday(date: LocalDate, firstDate: LocalDate): LocalDate {
  return (
    listDates(firstDate, WEEK_DAY_COUNT).find((other) => getWeekday(other) === getWeekday(date)) ??
    date
  );
}

function readDates(utterance: Utterance): TimeReading {
  const { text } = utterance;
  const dates = filterMentions(utterance.mentions, 'date');
  // In "prepare Monday's slides tomorrow" and "Sunday roast on Saturday", the first is a name.
  const isName = (mention: Mention, index: number): boolean => {
    const next = dates[index + 1];
    if (!next) return false;
    const isAttribute =
      mention.start === 0 &&
      isPrecededBy(text, next, 'on') &&
      !ADJACENT_GAP_PATTERN.test(getGap(utterance, mention, next));
    return isAttribute || isFollowedBy(text, mention, "'s");
  };
  const [first, second] = dates.filter((mention, index) => !isName(mention, index));
  if (!first) return EMPTY_READING;

  const bound = readBound(text, first);
  if (second && formsRange(utterance, first, second)) {
    const lastDate =
      second.form === 'weekday' ? alignWeekday(second.date, first.date) : second.date;
    const spec = lastDate > first.date ? { date: first.date, lastDate } : { date: first.date };
    return { spec, usedMentions: [first, second] };
  }
  if (second) {
    const [weekday, other] = first.form === 'weekday' ? [first, second] : [second, first];
    const isWeekdayOfPeriod = weekday.form === 'weekday' && other.form === 'period';
    if (isWeekdayOfPeriod || ADJACENT_GAP_PATTERN.test(getGap(utterance, first, second))) {
      const day = [first, second].find(({ form }) => form === 'day') ?? first;
      const date = isWeekdayOfPeriod ? alignWeekday(weekday.date, other.date) : day.date;
      return { spec: { date, ...bound }, usedMentions: [first, second] };
    }
  }
  const { date, lastDate, form } = first;
  return {
    spec: { date, lastDate, isWeekday: form === 'weekday', isPeriod: form === 'period', ...bound },
    usedMentions: [first],
  };
}

function readClockTimes(utterance: Utterance): TimeReading {
  const { text } = utterance;
  const [first, second] = filterMentions(utterance.mentions, 'time');
  if (!first) return EMPTY_READING;
  if (
    second &&
    (formsRange(utterance, first, second) ||
      isPrecededBy(text, second, 'until|(?:end|finish)(?:s|es|ing)? at'))
  ) {
    return { spec: { time: first.time, endTime: second.time }, usedMentions: [first, second] };
  }
  return { spec: { time: first.time, ...readBound(text, first) }, usedMentions: [first] };
}

function readDayPart({ mentions, now, timeZone }: Utterance): TimeReading {
  const dayParts = filterMentions(mentions, 'dayPart');
  const [first] = dayParts;
  if (!first) return EMPTY_READING;
  return {
    spec: { dayPart: first.dayPart, ...(first.isToday && { date: toLocalDate(now, timeZone) }) },
    usedMentions: dayParts.filter(({ dayPart }) => dayPart === first.dayPart),
  };
}

/** A duration is a length, or an offset from now or from the date and time in `base`. */
function readDurations({ text, mentions, now, timeZone }: Utterance, base: TimeSpec): TimeReading {
  const spec: TimeSpec = {};
  const usedMentions = filterMentions(mentions, 'duration').filter((mention) => {
    const { durationMin } = mention;
    const dayCount = durationMin / DAY_MIN;
    const isDays = Number.isInteger(dayCount);
    const isFromNow =
      isPrecededBy(text, mention, '(?<!(?:pencil|put|fit|book) )in|within|after') ||
      isFollowedBy(text, mention, 'from now');

    if (isFollowedBy(text, mention, 'before|prior|ahead|in advance') && !base.bound) {
      if (isDays && base.date) spec.date = addDays(base.date, -dayCount);
      else if (base.time?.isExact && base.time.minuteOfDay >= durationMin) {
        spec.time = { minuteOfDay: base.time.minuteOfDay - durationMin, isExact: true };
      } else return false;
    } else if (
      isDays &&
      (isFromNow ||
        (isFollowedBy(text, mention, 'from|after|on|today|tomorrow') &&
          !isPrecededBy(text, mention, 'for')))
    ) {
      spec.date = addDays(base.date ?? toLocalDate(now, timeZone), dayCount);
    } else if (isFromNow && !base.time) {
      const time = now + durationMin * MINUTE_MS;
      spec.date = toLocalDate(time, timeZone);
      spec.time = { minuteOfDay: toMinuteOfDay(toWallTime(time, timeZone)), isExact: true };
    } else if (spec.durationMin === undefined) spec.durationMin = durationMin;
    else return false;
    return true;
  });
  return { spec, usedMentions };
}

/** Combines the mentions of `utterance` into one description of a time. */
export function readTimeSpec(utterance: Utterance): TimeReading {
  const allDayMentions = filterMentions(utterance.mentions, 'allDay');
  const readings = [readDayPart(utterance), readDates(utterance), readClockTimes(utterance)];
  const base = readings.reduce<TimeSpec>((result, { spec }) => ({ ...result, ...spec }), {});
  const durations = readDurations(utterance, base);
  return {
    spec: { ...base, ...durations.spec, ...(allDayMentions.length > 0 && { allDay: true }) },
    usedMentions: [
      ...[...readings, durations].flatMap(({ usedMentions }) => usedMentions),
      ...allDayMentions,
      ...filterMentions(utterance.mentions, 'recurrence'),
    ],
  };
}
