import { setImmediate } from 'node:timers/promises';

import { type CalendarEvent, isDeletedAtProvider } from '@daylark/core';
import { foldLines, ICalCalendar, ICalEvent, ICalEventTransparency } from 'ical-generator';

import { selectRecords } from '../../db/records.ts';
import type { Dependencies } from '../../dependencies.ts';

/** Bounds the time for which serializing blocks the event loop. */
const BATCH_SIZE = 500;
const MAX_LINE_BYTES = 74;

function serializeEvent(event: CalendarEvent, calendar: ICalCalendar): string {
  const fields = {
    id: event.id,
    summary: event.title,
    // A date parses as UTC midnight and is written in UTC, so it keeps its day.
    start: new Date(event.start),
    end: new Date(event.end),
    allDay: event.allDay,
    location: event.location,
    stamp: new Date(event.updatedAt),
    transparency: event.busy ? ICalEventTransparency.OPAQUE : ICalEventTransparency.TRANSPARENT,
  };
  return new ICalEvent(fields, calendar)
    .toString()
    .split('\r\n')
    .map((line) => (Buffer.byteLength(line) > MAX_LINE_BYTES ? foldLines(line) : line))
    .join('\r\n');
}

/** Returns the user's events as an iCalendar document, with times in UTC. */
export async function exportEvents({ database }: Dependencies, userId: string): Promise<string> {
  const records = await selectRecords(database, 'event', userId);
  const events = records.filter((event) => !isDeletedAtProvider(event));
  const calendar = new ICalCalendar({
    name: 'Daylark',
    prodId: { company: 'Daylark', product: 'Daylark' },
  });
  // ICalCalendar passes every line to foldLines, which takes seconds for thousands of events.
  let eventsText = '';
  for (const [index, event] of events.entries()) {
    if (index % BATCH_SIZE === 0) await setImmediate();
    eventsText += serializeEvent(event, calendar);
  }
  return calendar.toString().replace('END:VCALENDAR', (lastLine) => eventsText + lastLine);
}
