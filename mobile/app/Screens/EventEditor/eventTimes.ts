import {
  addDays,
  type CalendarEvent,
  countDaysBetween,
  DAY_MS,
  findRuleDate,
  getRulePattern,
  HOUR_MS,
  type Instant,
  isDateOnly,
  type LocalDate,
  MINUTE_MS,
  toEpoch,
  toInstant,
  toLocalDate,
  toLocalStart,
  toWallTime,
} from '@daylark/core';

export type EventTimes = Pick<CalendarEvent, 'start' | 'end' | 'allDay'>;

const START_STEP_MS = 30 * MINUTE_MS;

/** Defaults to the next half hour, and to a length of one hour or one day. */
export function completeTimes(times: Partial<EventTimes>, now: number): EventTimes {
  const start = times.start ?? toInstant(Math.ceil(now / START_STEP_MS) * START_STEP_MS);
  const allDay = isDateOnly(start);
  const end = times.end ?? (allDay ? addDays(start, 1) : toInstant(Date.parse(start) + HOUR_MS));
  return { start, end, allDay };
}

/** Keeps the event's length. */
export function moveStart(times: EventTimes, start: EventTimes['start']): EventTimes {
  const { allDay } = times;
  if (allDay)
    return { allDay, start, end: addDays(start, countDaysBetween(times.start, times.end)) };
  const durationMs = Date.parse(times.end) - Date.parse(times.start);
  // An end before the start stays, so that an earlier start can correct it.
  return {
    allDay,
    start,
    end: durationMs > 0 ? toInstant(Date.parse(start) + durationMs) : times.end,
  };
}

/** The times of the first occurrence of a new series, whose `rule` may not match `times.start`. */
export function getFirstTimes(times: EventTimes, rule: string, timeZone: string): EventTimes {
  const startDate = toLocalStart(times.start, timeZone).firstDate;
  const date = findRuleDate(getRulePattern(rule), startDate);
  if (!date || date === startDate) return times;
  if (times.allDay) return moveStart(times, date);
  const wallTime = toWallTime(Date.parse(times.start), timeZone);
  return moveStart(times, toInstant(toEpoch(date, wallTime, timeZone)));
}

/**
 * Picking only a new end time, for an event shorter than a day, takes that time's first occurrence
 * after the start: 22:00 to 06:00 ends on the next day.
 */
export function resolveEnd(times: EventTimes, pickedEnd: Instant, timeZone: string): Instant {
  const start = Date.parse(times.start);
  const previousEnd = Date.parse(times.end);
  const end = Date.parse(pickedEnd);
  const isDatePicked = toLocalDate(end, timeZone) !== toLocalDate(previousEnd, timeZone);
  if (isDatePicked || previousEnd - start >= DAY_MS) return pickedEnd;
  const startDate = toLocalDate(start, timeZone);
  const endTime = toWallTime(end, timeZone);
  const sameDayEnd = toEpoch(startDate, endTime, timeZone);
  // An end equal to the start is more likely a mistake than 24 hours, so it stays an error.
  return toInstant(
    sameDayEnd >= start ? sameDayEnd : toEpoch(addDays(startDate, 1), endTime, timeZone),
  );
}

/** Covers every date that the timed event `times` touches. */
export function toAllDayTimes(times: EventTimes, timeZone: string): EventTimes {
  const start = Date.parse(times.start);
  const lastDate = toLocalDate(Math.max(start, Date.parse(times.end) - 1), timeZone);
  return { allDay: true, start: toLocalDate(start, timeZone), end: addDays(lastDate, 1) };
}

/** Gives the all-day event `times` the wall-clock times of the timed event `template`. */
export function toTimedTimes(
  times: EventTimes,
  template: EventTimes,
  timeZone: string,
): EventTimes {
  const startTime = toWallTime(Date.parse(template.start), timeZone);
  const endTime = toWallTime(Date.parse(template.end), timeZone);
  const endDate: LocalDate = endTime === '00:00' ? times.end : addDays(times.end, -1);
  const start = toEpoch(times.start, startTime, timeZone);
  const end = toEpoch(endDate, endTime, timeZone);
  return {
    allDay: false,
    start: toInstant(start),
    end: toInstant(end > start ? end : start + HOUR_MS),
  };
}
