import { randomUUID } from 'node:crypto';

import {
  addDays,
  getUser,
  getWeekday,
  getWeekStart,
  listDates,
  type LocalDate,
  toInstant,
  toUpsert,
} from '@daylark/core';

import type { SampleContext } from './sampleContext.ts';
import {
  CALENDAR_COLORS,
  type CalendarName,
  type SampleEvent,
  SINGLE_EVENTS,
  WEEKLY_EVENTS,
} from './sampleEvents.ts';

const PAST_DAY_COUNT = 28;
const FUTURE_DAY_COUNT = 42;

function addCalendar(context: SampleContext, accountId: string, name: CalendarName): string {
  const id = randomUUID();
  context.addChanges([
    toUpsert('calendar', {
      id,
      accountId,
      externalId: `sample-${name.toLowerCase()}`,
      name,
      color: CALENDAR_COLORS[name],
      visible: true,
      writable: true,
      isDefaultWrite: false,
      affectsAvailability: true,
    }),
  ]);
  return id;
}

export function seedCalendars(context: SampleContext): void {
  const accountId = randomUUID();
  context.addChanges([
    toUpsert('calendarAccount', {
      id: accountId,
      userId: getUser(context.records).id,
      provider: 'device',
      externalAccountId: randomUUID(),
      name: 'Sample phone',
      installationId: null,
      status: 'active',
      lastSyncAt: toInstant(context.now),
    }),
  ]);
  const calendarIds: Record<CalendarName, string> = {
    Work: addCalendar(context, accountId, 'Work'),
    University: addCalendar(context, accountId, 'University'),
    Family: addCalendar(context, accountId, 'Family'),
  };

  function addEvent(date: LocalDate, event: SampleEvent): void {
    const { calendar, title, location, times, dayCount = 1 } = event;
    const timing = times
      ? { start: context.getInstant(date, times[0]), end: context.getInstant(date, times[1]) }
      : { start: date, end: addDays(date, dayCount), allDay: true, busy: false };
    context.addEdit('createEvent', {
      calendarId: calendarIds[calendar],
      title,
      location,
      ...timing,
    });
  }

  const weekStart = getWeekStart(context.planDate);
  const firstDate = addDays(weekStart, -PAST_DAY_COUNT);
  for (const date of listDates(firstDate, PAST_DAY_COUNT + FUTURE_DAY_COUNT)) {
    for (const event of WEEKLY_EVENTS[getWeekday(date)]) addEvent(date, event);
  }
  for (const [dayOffset, event] of SINGLE_EVENTS) addEvent(addDays(weekStart, dayOffset), event);
}
