import { addDays, addMonths } from '../time/dates.ts';
import { DAY_MIN, MINUTE_MS } from '../time/units.ts';
import { toMinuteOfDay } from '../time/wallTimes.ts';
import { toLocalDate, toWallTime } from '../time/zones.ts';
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
import { DAY_NAME, DAY_PART } from './vocabulary.ts';

const WHOLE_DAY_PART_PATTERN = regex`
  ^(?:block|reserve|hold|keep)(?: out| off)? (?:(?:my|the|this|next) )?(?:${DAY_NAME}|${DAY_PART})\b
  |^(?:i'm|i am) (?:off|out|away|busy|unavailable)\b(?! (?:to|for)\b)
  |\b${DAY_PART} off$|\b(?:all|whole|entire) (?:${DAY_NAME} )?${DAY_PART}\b`;
/** A noun that the word before it describes, other than the kind of record: "weekly report". */
const DESCRIBED_NOUN = `(?!(?:at|on|in|to|for|from|by|until|starting|and|with|about|event|alarm|this|next|${DAY_NAME}|reminders?|alert|notification|tasks?|to-?dos?)\\b)[a-z]+`;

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

/** Combines the mentions of `utterance` into one description of a time. */
export function readTimeSpec(utterance: Utterance): TimeReading {
  const readings = [
    readDayPart(utterance),
    readDates(utterance),
    readClockTimes(utterance),
    readFlag(utterance, 'allDay', { allDay: true }),
    readFlag(utterance, 'invalidDate', { hasInvalidDate: true }),
  ];
  const base = readings.reduce<TimeSpec>((result, { spec }) => ({ ...result, ...spec }), {});
  const durations = readDurations(utterance, base);
  return {
    spec: { ...base, ...durations.spec },
    usedMentions: [
      ...[...readings, durations].flatMap(({ usedMentions }) => usedMentions),
      // In "weekly review" the adjective is part of the title.
      ...filterMentions(utterance.mentions, 'recurrence').filter(
        (mention) =>
          !(mention.phrase.endsWith('ly') && isFollowedBy(utterance.text, mention, DESCRIBED_NOUN)),
      ),
    ],
  };
}
