import { addDays, addMonths } from '../time/dates.ts';
import { DAY_MIN, MINUTE_MS } from '../time/units.ts';
import { toMinuteOfDay } from '../time/wallTimes.ts';
import { toLocalDate, toWallTime } from '../time/zones.ts';
import { advanceToWeekday } from './calendarDates.ts';
import type { Mention } from './mention.ts';
import { readDates } from './readDates.ts';
import { regex } from './regex.ts';
import type { TimeSpec } from './timeSpec.ts';
import {
  EMPTY_READING,
  filterMentions,
  formsRange,
  isFollowedBy,
  isPrecededBy,
  readBound,
  type TimeReading,
  type Utterance,
} from './utterance.ts';
import { DAY_NAME, DAY_PART, DESCRIBED_NOUN } from './vocabulary.ts';

const WHOLE_DAY_PART_PATTERN = regex`
  ^(?:block|reserve|hold|keep)(?: out| off)? (?:(?:my|the|this|next) )?(?:${DAY_NAME}|${DAY_PART})\b
  |^(?:i'm|i am) (?:off|out|away|busy|unavailable)\b(?! (?:to|for)\b)
  |\b${DAY_PART} off$|\b(?:all|whole|entire) (?:${DAY_NAME} )?${DAY_PART}\b`;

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

function readDayPart({ text, mentions, now, timeZone }: Utterance): TimeReading {
  const dayParts = filterMentions(mentions, 'dayPart');
  const [first] = dayParts;
  if (!first) return EMPTY_READING;
  return {
    spec: {
      dayPart: first.dayPart,
      ...(first.isToday && { date: toLocalDate(now, timeZone) }),
      ...(WHOLE_DAY_PART_PATTERN.test(text) && { fillsDayPart: true }),
    },
    usedMentions: dayParts.filter(({ dayPart }) => dayPart === first.dayPart),
  };
}

/** A duration is a length, or an offset from now or from the date and time in `base`. */
function readDurations({ text, mentions, now, timeZone }: Utterance, base: TimeSpec): TimeReading {
  const spec: TimeSpec = {};
  const usedMentions = filterMentions(mentions, 'duration').filter((mention) => {
    const { durationMin, monthCount } = mention;
    const dayCount = durationMin / DAY_MIN;
    const isDays = Number.isInteger(dayCount);
    const isFromNow =
      isPrecededBy(text, mention, '(?<!(?:pencil|put|fit|book) )in|within|after') ||
      isFollowedBy(text, mention, 'from now');

    if (isFollowedBy(text, mention, 'before|prior|ahead|in advance') && !base.bound) {
      if (isDays && base.date) spec.date = addDays(base.date, -dayCount);
      else if (base.time && base.time.minuteOfDay >= durationMin) {
        spec.time = { ...base.time, minuteOfDay: base.time.minuteOfDay - durationMin };
      } else return false;
    } else if (
      isDays &&
      (isFromNow ||
        (isFollowedBy(text, mention, 'from|after|on|today|tomorrow') &&
          !isPrecededBy(text, mention, 'for')))
    ) {
      const date = base.date ?? toLocalDate(now, timeZone);
      spec.date = monthCount ? addMonths(date, monthCount) : addDays(date, dayCount);
      if (base.lastDate) spec.lastDate = addDays(base.lastDate, dayCount);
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

function readFlag({ mentions }: Utterance, kind: Mention['kind'], spec: TimeSpec): TimeReading {
  const usedMentions = filterMentions(mentions, kind);
  return usedMentions.length > 0 ? { spec, usedMentions } : EMPTY_READING;
}

function readZone({ mentions }: Utterance): TimeReading {
  const zones = filterMentions(mentions, 'zone');
  return zones[0] ? { spec: { timeZone: zones[0].timeZone }, usedMentions: zones } : EMPTY_READING;
}

/** The repeat, its first date if it names weekdays, and its end: "until 28 May", "for 6 weeks". */
export function readRepeat({ text, mentions, now, timeZone }: Utterance): TimeReading {
  // In "weekly review" the adjective is part of the title.
  const recurrences = filterMentions(mentions, 'recurrence').filter(
    (mention) =>
      !(/ly$|^everyday$/i.test(mention.phrase) && isFollowedBy(text, mention, DESCRIBED_NOUN)),
  );
  const repeat = recurrences.find((mention) => mention.repeat)?.repeat;
  if (!repeat) return { spec: {}, usedMentions: recurrences };
  const today = toLocalDate(now, timeZone);
  const dates = filterMentions(mentions, 'date');
  const end = dates.find((mention) => isPrecededBy(text, mention, 'until|through|ending(?: on)?'));
  const [date] = repeat.weekdays.map((weekday) => advanceToWeekday(today, weekday)).sort();
  const spec = { repeat, ...(date && { date, isWeekday: true }) };
  if (end)
    return {
      spec: { ...spec, repeatLastDate: end.lastDate ?? end.date },
      usedMentions: [...recurrences, end],
    };

  const length = filterMentions(mentions, 'duration').find(
    (mention) => mention.durationMin > DAY_MIN && isPrecededBy(text, mention, 'for'),
  );
  if (!length) return { spec, usedMentions: recurrences };
  const firstDate = dates[0]?.date ?? date ?? today;
  const endDate = length.monthCount
    ? addMonths(firstDate, length.monthCount)
    : addDays(firstDate, Math.ceil(length.durationMin / DAY_MIN));
  return {
    spec: { ...spec, repeatLastDate: addDays(endDate, -1) },
    usedMentions: [...recurrences, length],
  };
}

/** Combines the mentions of `source` into one description of a time. */
export function readTimeSpec(source: Utterance): TimeReading {
  const repeat = readRepeat(source);
  const utterance = {
    ...source,
    mentions: source.mentions.filter((mention) => !repeat.usedMentions.includes(mention)),
  };
  const readings = [
    repeat,
    readDayPart(utterance),
    readDates(utterance),
    readClockTimes(utterance),
    readZone(utterance),
    readFlag(utterance, 'allDay', { allDay: true }),
    readFlag(utterance, 'invalidDate', { hasInvalidDate: true }),
  ];
  const base = readings.reduce<TimeSpec>((result, { spec }) => ({ ...result, ...spec }), {});
  const durations = readDurations(utterance, base);
  return {
    spec: { ...base, ...durations.spec },
    usedMentions: [...readings, durations].flatMap(({ usedMentions }) => usedMentions),
  };
}
