import { addDays, toEpochDay } from '../time/dates.ts';
import { DAY_WINDOW_RANGES } from '../time/hours.ts';
import type { LocalDate, TimeRange } from '../time/types.ts';
import { DAY_MIN, MINUTE_MS, WEEK_DAY_COUNT } from '../time/units.ts';
import { resolveLocalTime, toLocalDate, toWallTime } from '../time/zones.ts';
import { advanceToWeekday } from './calendarDates.ts';
import type { ClockTime, DayPart } from './mention.ts';
import type { TimeSpec, UserTime } from './timeSpec.ts';

export const DEFAULT_DURATION_MIN = 60;

export const DAY_PART_RANGES: Record<DayPart, TimeRange> = {
  ...DAY_WINDOW_RANGES,
  midday: { start: '12:00', end: '14:00' },
  night: { start: '18:00', end: '23:00' },
};

const HALF_DAY_MIN = DAY_MIN / 2;

/** An hour without a.m. or p.m. is read within the twelve hours that start at this hour. */
const FIRST_HOURS: Record<DayPart | 'default' | 'spectator', number> = {
  morning: 0,
  midday: 8,
  afternoon: 12,
  evening: 12,
  night: 16,
  default: 7,
  spectator: 9,
};

const TITLE_DAY_PARTS: [DayPart, RegExp][] = [
  ['morning', /\b(?:morning|breakfast|sunrise|wake)\b/i],
  ['midday', /\b(?:lunch|brunch)\b/i],
  ['afternoon', /\bafternoon\b/i],
  ['evening', /\b(?:evening|night|dinner|supper|drinks|party|pub|movie|cinema|concert|gig|bed)\b/i],
];
/** These start at any hour from mid-morning on, so their 7 and 8 are in the evening. */
const SPECTATOR_TITLE_PATTERN = /\b(?:game|match|show|rehearsal|recital|theat(?:re|er)|quiz)\b/i;
const DAYTIME_TITLE_PATTERN =
  /\b(?:meeting|stand-?up|stand up|sync|interview|appointment|dentist|doctor|school|lecture|coffee|work)\b/i;

export function inferDayPart(title: string): DayPart | undefined {
  return TITLE_DAY_PARTS.find(([, pattern]) => pattern.test(title))?.[0];
}

export function listReadings({ minuteOfDay, isExact }: ClockTime): number[] {
  return isExact ? [minuteOfDay] : [minuteOfDay, minuteOfDay + HALF_DAY_MIN];
}

/** Minutes from the start of the named day, so "1 at night" exceeds one day. */
function selectReading(time: ClockTime, dayPart: keyof typeof FIRST_HOURS): number {
  const { minuteOfDay, isExact } = time;
  if (isExact) {
    const isAfterMidnight = dayPart === 'night' && minuteOfDay < 5 * 60;
    return isAfterMidnight ? minuteOfDay + DAY_MIN : minuteOfDay;
  }
  const firstMinute = FIRST_HOURS[dayPart] * 60;
  return listReadings(time).find((minute) => minute >= firstMinute) ?? minuteOfDay + DAY_MIN;
}

function toTime(date: LocalDate, minute: number, timeZone: string): number {
  return resolveLocalTime(
    toEpochDay(date) + Math.floor(minute / DAY_MIN),
    minute % DAY_MIN,
    timeZone,
  );
}

/** Epoch milliseconds. A time that has passed means the next one, unless its date was given. */
export function resolveStart(
  time: ClockTime,
  when: TimeSpec,
  options: UserTime & { title: string; prefersDaytime?: boolean },
): number {
  const { now, title, prefersDaytime = DAYTIME_TITLE_PATTERN.test(title) } = options;
  const timeZone = when.timeZone ?? options.timeZone;
  const today = toLocalDate(now, timeZone);
  const date = when.date ?? today;
  const dayPart = when.dayPart ?? (time.isExact ? undefined : inferDayPart(title));
  const { endTime } = when;
  // In "6 to 8pm" the end decides the start.
  const minuteBeforeEnd =
    endTime?.isExact && !time.isExact
      ? (listReadings(time)
          .reverse()
          .find((minute) => minute < endTime.minuteOfDay) ?? time.minuteOfDay + HALF_DAY_MIN)
      : undefined;
  const usualHours =
    !prefersDaytime && SPECTATOR_TITLE_PATTERN.test(title) ? 'spectator' : 'default';
  const minute = minuteBeforeEnd ?? selectReading(time, dayPart ?? usualHours);
  const start = toTime(date, minute, timeZone);
  if (start + MINUTE_MS > now || date !== today) return start;
  if (when.isWeekday) {
    const weekdays = when.repeat?.weekdays ?? [];
    const [nextDate] = weekdays
      .map((weekday) => advanceToWeekday(addDays(date, 1), weekday))
      .sort();
    return toTime(nextDate ?? addDays(date, WEEK_DAY_COUNT), minute, timeZone);
  }

  if (!time.isExact && !dayPart && minuteBeforeEnd === undefined && minute < HALF_DAY_MIN) {
    const eveningStart = toTime(date, minute + HALF_DAY_MIN, timeZone);
    const isEveningLikely =
      !endTime &&
      !prefersDaytime &&
      (minute < 9 * 60 || toWallTime(now, timeZone) >= DAY_PART_RANGES.evening.start);
    if (eveningStart > now && (when.date || isEveningLikely)) return eveningStart;
  }
  return when.date ? start : toTime(addDays(date, 1), minute, timeZone);
}

/** The first reading of the end time after `start`, or else `start` plus the duration. */
export function resolveEnd(
  start: number,
  when: TimeSpec,
  userTimeZone: string,
  defaultDurationMin = DEFAULT_DURATION_MIN,
): number {
  const { endTime, durationMin = defaultDurationMin, timeZone = userTimeZone } = when;
  const date = (!when.isPeriod && when.lastDate) || toLocalDate(start, timeZone);
  const minutes = endTime ? listReadings(endTime) : [];
  const ends = [...minutes, ...minutes.map((minute) => minute + DAY_MIN)].map((minute) =>
    toTime(date, minute, timeZone),
  );
  return ends.find((end) => end > start) ?? start + durationMin * MINUTE_MS;
}

/** Today while `dayPart` has yet to end, and otherwise tomorrow. */
export function resolveDayPartDate(dayPart: DayPart, { now, timeZone }: UserTime): LocalDate {
  const hasEnded = toWallTime(now, timeZone) >= DAY_PART_RANGES[dayPart].end;
  return addDays(toLocalDate(now, timeZone), hasEnded ? 1 : 0);
}
