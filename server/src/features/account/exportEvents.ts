import { isDeletedAtProvider } from '@daylark/core';
import { ICalCalendar, ICalEventTransparency } from 'ical-generator';

import { selectRecords } from '../../db/records.ts';
import type { Dependencies } from '../../dependencies.ts';

/** Returns the user's events as an iCalendar document, with times in UTC. */
export async function exportEvents({ database }: Dependencies, userId: string): Promise<string> {
  const records = await selectRecords(database, 'event', userId);
  const events = records.filter((event) => !isDeletedAtProvider(event));
  return new ICalCalendar({
    name: 'Daylark',
    prodId: { company: 'Daylark', product: 'Daylark' },
    events: events.map((event) => ({
      id: event.id,
      summary: event.title,
      // A date parses as UTC midnight and is written in UTC, so it keeps its day.
      start: new Date(event.start),
      end: new Date(event.end),
      allDay: event.allDay,
      location: event.location,
      stamp: new Date(event.updatedAt),
      transparency: event.busy ? ICalEventTransparency.OPAQUE : ICalEventTransparency.TRANSPARENT,
    })),
  }).toString();
}
