import {
  addDays,
  countDaysBetween,
  DAY_PART_RANGES,
  formatDuration,
  getBusyIntervals,
  getDayInterval,
  getDurationMin,
  getUser,
  getWorkDay,
  getWorkPeriodOnDate,
  type Interval,
  intervalsOverlap,
  listDates,
  listHolds,
  listScheduleItems,
  type LocalDate,
  resolveEnd,
  resolveStart,
  subtractBreaks,
  subtractIntervals,
  type TimeSpec,
  toLocalDate,
} from '@daylark/core';

import { TEXT } from '../text.ts';
import type { Answer } from './answerItems.ts';
import { formatItemTime, formatPeriod, getToday } from './formatTimes.ts';
import type { ResolutionContext } from './resolution.ts';
import { limitPeriod } from './searchEvents.ts';

/** The named time, else the named part of the day, else the working hours. */
function getAskedInterval(
  when: TimeSpec,
  date: LocalDate,
  { records, now }: ResolutionContext,
): Interval {
  const user = getUser(records);
  const { timeZone } = user;
  const workHours = when.dayPart ? DAY_PART_RANGES[when.dayPart] : getWorkDay(date, user).workHours;
  const hours = getWorkPeriodOnDate({ date, timeZone, workHours });
  const day = getDayInterval(date, timeZone);
  if (!when.time) {
    const asksAfterHours =
      when.date === date && !when.lastDate && !when.dayPart && hours.end <= now;
    return asksAfterHours ? day : hours;
  }

  const daySpec = { ...when, date, lastDate: undefined, isWeekday: false };
  const time = resolveStart(when.time, daySpec, { now, timeZone, title: '' });
  if (when.bound === 'after') return { start: time, end: hours.end > time ? hours.end : day.end };
  if (when.bound === 'before')
    return { start: hours.start < time ? hours.start : day.start, end: time };
  return { start: time, end: resolveEnd(time, daySpec, timeZone) };
}

/** Without a date the question is about today, or about tomorrow once that time has passed. */
function listAskedIntervals(when: TimeSpec, context: ResolutionContext): Interval[] {
  const firstDate = when.date ?? getToday(context);
  const lastDate = when.lastDate ?? when.date ?? addDays(firstDate, 1);
  const dates = listDates(firstDate, countDaysBetween(firstDate, lastDate) + 1);
  const workDates = dates.filter((date) => getWorkDay(date, getUser(context.records)).isWorkDay);
  const omitsDaysOff = when.lastDate && !when.time && !when.dayPart && workDates.length > 0;
  const intervals = (omitsDaysOff ? workDates : dates)
    .map((date) => getAskedInterval(when, date, context))
    .map(({ start, end }) => ({ start: Math.max(start, context.now), end }))
    .filter(({ start, end }) => start < end);
  return when.date ? intervals : intervals.slice(0, 1);
}

export function answerAvailability(when: TimeSpec, context: ResolutionContext): Answer {
  const { records, now } = context;
  const askedIntervals = listAskedIntervals(limitPeriod(when), context);
  const [first] = askedIntervals;
  const last = askedIntervals.at(-1);
  if (!first || !last) return { text: TEXT.pastTime };

  const user = getUser(records);
  const { timeZone } = user;
  const intervals = subtractBreaks(askedIntervals, user);
  const range = { start: first.start, end: last.end };
  const isAsked = (other: Interval): boolean =>
    askedIntervals.some((interval) => intervalsOverlap(interval, other));
  const events = listScheduleItems(records, range).filter((item) => item.busy && isAsked(item));
  const notices = listHolds(records, { range, now }).some(isAsked) ? [TEXT.heldTime] : [];
  const period = formatPeriod(
    context,
    toLocalDate(first.start, timeZone),
    toLocalDate(last.start, timeZone),
  );
  const askedTime = first === last ? formatItemTime(context, first) : period;
  const hasBreak = subtractIntervals(askedIntervals, intervals).length > 0;
  if (events.length === 0 && !hasBreak) return { text: TEXT.free(askedTime), notices };

  const freeIntervals = subtractIntervals(intervals, getBusyIntervals(records, range)).filter(
    (interval) => getDurationMin(interval) >= (when.durationMin ?? 1),
  );
  const asksForOneSlot = when.time && !when.bound && !when.endTime && first === last;
  if (asksForOneSlot && freeIntervals[0]?.start === first.start) {
    return { text: TEXT.free(formatItemTime(context, freeIntervals[0])), events, notices };
  }
  if (asksForOneSlot || freeIntervals.length === 0) {
    const text =
      when.durationMin && !asksForOneSlot
        ? TEXT.noSlot(formatDuration(when.durationMin), askedTime)
        : TEXT.busy(askedTime);
    return { text, events };
  }
  const freeMin = freeIntervals.reduce((sum, interval) => sum + getDurationMin(interval), 0);
  return {
    text: TEXT.partlyFree(formatDuration(freeMin), askedTime),
    freeIntervals,
    events: first === last ? events : [],
    notices,
  };
}
