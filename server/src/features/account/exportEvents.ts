import { type CalendarEvent, isDeletedAtProvider } from '@daylark/core';
import { sql } from 'drizzle-orm';
import { foldLines, ICalCalendar, ICalEvent, ICalEventTransparency } from 'ical-generator';

import type { Queryable } from '../../db/database.ts';
import { ENTITY_STATEMENTS } from '../../db/entityStatements.ts';
import { readBatches } from '../../db/readBatches.ts';

const LAST_LINE = 'END:VCALENDAR';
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

/** Yields the parts of an iCalendar document of the user's events, with times in UTC. */
export async function* exportEvents(db: Queryable, userId: string): AsyncGenerator<string> {
  const calendar = new ICalCalendar({
    name: 'Daylark',
    prodId: { company: 'Daylark', product: 'Daylark' },
  });
  const [header = '', trailer = ''] = calendar.toString().split(LAST_LINE);
  yield header;
  const { selectFrom, ownerColumn } = ENTITY_STATEMENTS.event;
  for await (const rows of readBatches(db, sql`${selectFrom} where ${ownerColumn} = ${userId}`)) {
    yield rows
      .map((row) => JSON.parse(row) as CalendarEvent)
      .filter((event) => !isDeletedAtProvider(event))
      .map((event) => serializeEvent(event, calendar))
      .join('');
  }
  yield LAST_LINE + trailer;
}
