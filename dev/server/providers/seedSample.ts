import { addDays, getWeekStart, toEpoch, toInstant, toLocalDate } from '@daylark/core';

import type { CalendarStore } from './calendarStore.ts';
import { SAMPLE_CALENDARS, type SampleEntry } from './sampleCalendars.ts';
import type { FakeEvent } from './types.ts';

/** Both are multiples of every `intervalDays`. The span is long enough to cross a DST change. */
const SERIES_PAST_DAY_COUNT = 28;
const SERIES_DAY_COUNT = 252;

export function addSampleEntry(store: CalendarStore, entry: SampleEntry, now: number): FakeEvent[] {
  const { dayOffsets, times, dayCount = 1, intervalDays, ...fields } = entry;
  const { timeZone } = store;
  const weekStart = getWeekStart(toLocalDate(now, timeZone));
  return dayOffsets.flatMap((dayOffset) => {
    const date = addDays(weekStart, dayOffset - (intervalDays ? SERIES_PAST_DAY_COUNT : 0));
    if (!times) return store.addEvent({ ...fields, start: date, end: addDays(date, dayCount) });
    const event = {
      ...fields,
      start: toInstant(toEpoch(date, times[0], timeZone)),
      end: toInstant(toEpoch(addDays(date, dayCount - 1), times[1], timeZone)),
    };
    return intervalDays
      ? store.addSeries({
          ...event,
          timeZone,
          intervalDays,
          count: SERIES_DAY_COUNT / intervalDays,
        })
      : store.addEvent(event);
  });
}

/** Adds a personal life to a Google account, or a job to an Outlook account, around `now`. */
export function seedSample(store: CalendarStore, now: number): void {
  for (const { calendar, entries } of SAMPLE_CALENDARS[store.provider]) {
    const calendarId = calendar ? store.addCalendar(calendar).id : store.primaryCalendarId;
    for (const entry of entries) addSampleEntry(store, { ...entry, calendarId }, now);
  }
}
