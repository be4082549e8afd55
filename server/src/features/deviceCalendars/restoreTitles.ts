import { type DeviceEvent, MASKED_EVENT_TITLE } from '@daylark/core';
import { and, eq, inArray, or } from 'drizzle-orm';

import { selectRecords } from '../../db/records.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { events, eventWrites } from '../calendars/tables.ts';
import { selectWrites } from '../calendars/writeQueue.ts';
import { blocks } from '../planning/tables.ts';

/**
 * Replaces each `MASKED_EVENT_TITLE` with the title that Daylark has. An event with an unknown id,
 * as after a full sync or on the user's other phone, takes the title of the block at its time.
 */
export async function restoreTitles(
  tx: UserTransaction,
  calendarId: string,
  listedEvents: DeviceEvent[],
): Promise<DeviceEvent[]> {
  const maskedEvents = listedEvents.filter(({ title }) => title === MASKED_EVENT_TITLE);
  if (maskedEvents.length === 0) return listedEvents;
  const userId = tx.user.id;
  const externalIds = maskedEvents.map(({ externalId }) => externalId);
  const blockEventIds = tx.db
    .select({ id: blocks.eventId })
    .from(blocks)
    .where(eq(blocks.userId, userId));
  const condition = or(
    inArray(events.id, blockEventIds),
    and(eq(events.calendarId, calendarId), inArray(events.externalId, externalIds)),
  );
  // The phone has an event with an undelivered write as that write's `baseEvent`.
  const writes = await selectWrites(tx, eq(eventWrites.userId, userId));
  const knownEvents = [
    ...writes.map(({ baseEvent, externalId }) => ({ ...baseEvent, externalId })),
    ...(await selectRecords(tx.db, 'event', userId, condition)),
  ]
    .filter(({ title }) => title !== MASKED_EVENT_TITLE)
    .reverse();
  const titlesById = new Map(knownEvents.map(({ externalId, title }) => [externalId, title]));
  const titlesByTimes = new Map(knownEvents.map(({ start, end, title }) => [start + end, title]));
  return listedEvents.map((event) => {
    if (event.title !== MASKED_EVENT_TITLE) return event;
    const title = titlesById.get(event.externalId) ?? titlesByTimes.get(event.start + event.end);
    return { ...event, title: title ?? event.title };
  });
}
