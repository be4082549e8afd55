import { type RecordChange, toUpsert } from '@daylark/core';
import { and, eq, inArray } from 'drizzle-orm';

import { selectRecords } from '../../db/records.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { EMPTY_WINDOW, type EventListing } from '../calendars/reconcileEvents.ts';
import { saveProviderChanges } from '../calendars/saveProviderChanges.ts';
import { events } from '../calendars/tables.ts';

/**
 * Reassigns the events made in Daylark that the provider now lists on another of the account's
 * calendars. Otherwise the move would read as a deletion and dismiss the event's block.
 */
export async function followMovedEvents(
  tx: UserTransaction,
  listings: readonly EventListing[],
): Promise<void> {
  // Only a full listing shows that an event has left its calendar.
  const isListedCalendar = inArray(
    events.calendarId,
    listings.filter(({ window }) => window !== EMPTY_WINDOW).map(({ calendarId }) => calendarId),
  );
  const isSyncedAppEvent = and(
    eq(events.source, 'app'),
    inArray(events.writeStatus, ['synced', 'overridden']),
  );
  const appEvents = await selectRecords(
    tx.db,
    'event',
    tx.user.id,
    and(isListedCalendar, isSyncedAppEvent),
  );
  if (appEvents.length === 0) return;

  const idsByCalendar = new Map(
    listings.map((listing) => [
      listing.calendarId,
      new Set(listing.events.map(({ externalId }) => externalId)),
    ]),
  );
  const changes: RecordChange<'event'>[] = [];
  for (const event of appEvents) {
    const { externalId } = event;
    if (externalId === null || idsByCalendar.get(event.calendarId)?.has(externalId)) continue;
    const [calendarId] = [...idsByCalendar].find(([, ids]) => ids.has(externalId)) ?? [];
    if (!calendarId) continue;
    // An invitee's copy has the organizer's id, and is not a move.
    const copyCount = await tx.db.$count(
      events,
      and(eq(events.calendarId, calendarId), eq(events.externalId, externalId)),
    );
    if (copyCount === 0) changes.push(toUpsert('event', { ...event, calendarId }));
  }
  await saveProviderChanges(tx, changes);
}
