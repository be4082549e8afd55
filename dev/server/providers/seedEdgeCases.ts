import { HOUR_MS, toInstantRange } from '@daylark/core';

import type { CalendarStore } from './calendarStore.ts';
import type { SampleEntry } from './sampleCalendars.ts';
import { addSampleEntry } from './seedSample.ts';
import { CALENDAR_ROLES, INVITATION_RESPONSES, SHOW_AS_VALUES } from './types.ts';

const EDGE_CASE_ENTRIES: SampleEntry[] = [
  { title: '', dayOffsets: [0], times: ['09:00', '10:00'] },
  { title: 'A very long title. '.repeat(50), dayOffsets: [0], times: ['11:00', '12:00'] },
  { title: 'NUL\0in the <b>title</b>', dayOffsets: [0], times: ['13:00', '14:00'] },
  { title: 'Zero minutes', dayOffsets: [1], times: ['09:00', '09:00'] },
  { title: 'Malformed', dayOffsets: [1], times: ['10:00', '11:00'], isMalformed: true },
  { title: 'Cancelled', dayOffsets: [1], times: ['12:00', '13:00'], isCancelled: true },
  { title: 'Birthday', dayOffsets: [1], isBirthday: true },
  { title: 'Overnight', dayOffsets: [4], times: ['22:00', '06:00'], dayCount: 2 },
  { title: 'Three days', dayOffsets: [5], dayCount: 3 },
  { title: 'Crosses the window’s start', dayOffsets: [-120], dayCount: 60 },
  { title: 'Crosses the window’s end', dayOffsets: [340], dayCount: 60 },
  ...SHOW_AS_VALUES.map((showAs): SampleEntry => ({
    title: `Shown as ${showAs}`,
    dayOffsets: [2],
    times: ['09:00', '10:00'],
    showAs,
  })),
  ...INVITATION_RESPONSES.map((response): SampleEntry => ({
    title: `Invitation: ${response}`,
    dayOffsets: [2],
    times: ['14:00', '15:00'],
    response,
  })),
];

/** Adds one of each calendar role and each unusual kind of event, around `now`. */
export function seedEdgeCases(store: CalendarStore, now: number): void {
  for (const entry of EDGE_CASE_ENTRIES) addSampleEntry(store, entry, now);
  for (const role of CALENDAR_ROLES) {
    const calendarId = store.addCalendar({ name: `Role: ${role}`, role }).id;
    addSampleEntry(
      store,
      { title: 'Private', calendarId, dayOffsets: [3], times: ['09:00', '10:00'], isPrivate: true },
      now,
    );
  }
  const [, deletedOccurrence, movedOccurrence] = addSampleEntry(
    store,
    { title: 'Weekly', dayOffsets: [3], times: ['11:00', '12:00'], intervalDays: 7 },
    now,
  );
  if (deletedOccurrence) store.deleteEvent(deletedOccurrence.id);
  if (movedOccurrence) {
    const start = Date.parse(movedOccurrence.end);
    store.updateEvent(movedOccurrence.id, toInstantRange({ start, end: start + HOUR_MS }));
  }
}
