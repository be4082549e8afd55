import {
  addDays,
  type CalendarEvent,
  countDaysBetween,
  DAY_MIN,
  DAY_PART_RANGES,
  type DayPart,
  type DeletionPayload,
  type DraftEventTimes,
  getDurationMin,
  getEventInterval,
  getEventRestriction,
  getUser,
  getWeekday,
  getWeekStart,
  listDates,
  type LocalDate,
  MINUTE_MS,
  resolveEnd,
  resolveStart,
  type TimeSpec,
  toEpoch,
  toInstantRange,
  toLocalDate,
  toWallTime,
  type UserTime,
  WEEK_DAY_COUNT,
} from '@daylark/core';

import type { Interpretation } from '../../../language/interpretation.ts';
import { TEXT } from '../text.ts';
import { checkEventTimes } from './checkEventTimes.ts';
import type { Question, Resolution, ResolutionContext } from './resolution.ts';
import { selectEvent } from './selectEvent.ts';
import { createDayQuestion, listSlotChoices } from './timeQuestion.ts';

function findAnchoredDate(
  weekdayDate: LocalDate,
  anchor: NonNullable<Interpretation['weekdayAnchor']>,
  eventDate: LocalDate,
): LocalDate | undefined {
  const firstDate = {
    sameWeek: getWeekStart(eventDate),
    before: addDays(eventDate, -WEEK_DAY_COUNT),
    after: addDays(eventDate, 1),
  }[anchor];
  return listDates(firstDate, WEEK_DAY_COUNT).find(
    (date) => getWeekday(date) === getWeekday(weekdayDate),
  );
}

/** "To next week" keeps the weekday. Any other period names no single date. */
function findDestinationDate(
  { when, shiftMin = 0, weekdayAnchor }: Interpretation,
  eventDate: LocalDate,
): LocalDate | undefined {
  if (!when.date) return addDays(eventDate, Math.trunc(shiftMin / DAY_MIN));
  if (weekdayAnchor) return findAnchoredDate(when.date, weekdayAnchor, eventDate);
  if (!when.isPeriod || !when.lastDate) return when.date;
  if (countDaysBetween(when.date, when.lastDate) !== WEEK_DAY_COUNT - 1) return undefined;
  return listDates(when.date, WEEK_DAY_COUNT).find(
    (date) => date !== eventDate && getWeekday(date) === getWeekday(eventDate),
  );
}

/** An evening event moved "to 8" stays in the evening, and an early one moved "to 6" stays early. */
export function inferDestinationDayPart(
  wallTime: string,
  { time, dayPart }: TimeSpec,
): DayPart | undefined {
  if (dayPart || !time || time.isExact) return dayPart;
  if (wallTime >= '17:00' && time.minuteOfDay < 10 * 60) return 'evening';
  return wallTime <= '08:00' && time.minuteOfDay >= 5 * 60 ? 'morning' : undefined;
}

/** Whatever the request leaves out stays as it is. Undefined when the destination is unclear. */
function resolveDestination(
  interpretation: Interpretation,
  event: CalendarEvent,
  { now, timeZone }: UserTime,
): DraftEventTimes | undefined {
  const { when, shiftMin } = interpretation;
  const interval = getEventInterval(event, timeZone);
  const wallTime = toWallTime(interval.start, timeZone);
  const date = findDestinationDate(interpretation, toLocalDate(interval.start, timeZone));
  if (!date || !(when.date ?? when.time ?? when.durationMin ?? shiftMin)) return undefined;

  const toTimes = (start: number): DraftEventTimes => {
    const end = resolveEnd(
      start,
      when,
      timeZone,
      event.allDay ? undefined : getDurationMin(interval),
    );
    return { ...toInstantRange({ start, end }), allDay: false };
  };
  if (when.time) {
    const isImpliedToday = !when.date && date === toLocalDate(now, timeZone);
    const dayPart = event.allDay ? when.dayPart : inferDestinationDayPart(wallTime, when);
    const spec = { ...when, dayPart, date: isImpliedToday ? undefined : date };
    return toTimes(
      resolveStart(when.time, spec, { now, timeZone, title: event.title, prefersDaytime: true }),
    );
  }
  if (shiftMin && shiftMin % DAY_MIN !== 0)
    return event.allDay ? undefined : toTimes(interval.start + shiftMin * MINUTE_MS);
  const hours = when.dayPart && DAY_PART_RANGES[when.dayPart];
  if (hours && (wallTime < hours.start || wallTime >= hours.end)) return undefined;
  if (event.allDay)
    return {
      start: date,
      end: addDays(date, countDaysBetween(event.start, event.end)),
      allDay: true,
    };

  const start = toEpoch(date, wallTime, timeZone);
  const meansNextWeek =
    when.isWeekday &&
    date === toLocalDate(now, timeZone) &&
    (start < now || start === interval.start);
  return toTimes(
    meansNextWeek ? toEpoch(addDays(date, WEEK_DAY_COUNT), wallTime, timeZone) : start,
  );
}

function createDestinationQuestion(
  when: TimeSpec,
  event: CalendarEvent,
  context: ResolutionContext,
): Question {
  if (event.allDay || when.isPeriod)
    return createDayQuestion(context, {
      ...when,
      dayPart: event.allDay ? undefined : when.dayPart,
    });
  const { timeZone } = getUser(context.records);
  const interval = getEventInterval(event, timeZone);
  const date = when.date ?? (when.dayPart && toLocalDate(interval.start, timeZone));
  const choices = listSlotChoices(
    context,
    { ...when, date, durationMin: getDurationMin(interval) },
    event.title,
  );
  return { text: TEXT.askDestination(event.title), subject: 'when', choices };
}

/** Resolves a `moveEvent` or `deleteEvent` request. */
export function resolveEventChange(
  actionType: 'moveEvent' | 'deleteEvent',
  interpretation: Interpretation,
  context: ResolutionContext,
): Resolution {
  const selection = selectEvent(interpretation, context);
  if (!('event' in selection)) return { actionType, payload: {}, ...selection };

  const { event } = selection;
  const { id: eventId, title, start, end, allDay, location, calendarId } = event;
  const calendar = context.records.calendar.get(calendarId);
  const calendarName = calendar?.name ?? '';
  const before = { start, end, allDay };
  const fields: Omit<DeletionPayload, keyof DraftEventTimes> = {
    eventId,
    title,
    location,
    calendarId,
    calendarName,
  };
  if (event.readOnlyReason === 'notOrganizer')
    return { actionType, payload: fields, message: TEXT.notOrganizer(title) };
  if (getEventRestriction(event, calendar))
    return { actionType, payload: fields, message: TEXT.readOnly(title, calendarName) };

  const notices: string[] = [];
  if (event.isRecurring || interpretation.recurrence) notices.push(TEXT.oneOccurrence);
  if (event.hasAttendees) notices.push(TEXT.attendees);
  if (actionType === 'deleteEvent')
    return { actionType, payload: { ...fields, ...before }, notices };

  const payload = { ...fields, before };
  const times = resolveDestination(interpretation, event, {
    now: context.now,
    timeZone: getUser(context.records).timeZone,
  });
  if (!times)
    return {
      actionType,
      payload,
      question: createDestinationQuestion(interpretation.when, event, context),
    };
  if (times.start === start && times.end === end)
    return { actionType, payload, message: TEXT.alreadyThere(title) };
  const check = checkEventTimes(context, times, eventId);
  return {
    actionType,
    payload: { ...payload, ...times, conflicts: check.conflicts },
    notices: [...check.notices, ...notices],
  };
}
