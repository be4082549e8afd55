import { DomainError, type Interval, type ListedEvent } from '@daylark/core';
import { and, eq } from 'drizzle-orm';

import { type CalendarClient, ProviderError } from '../../adapters/calendarProviders.ts';
import { selectRecords } from '../../db/records.ts';
import type { Dependencies } from '../../dependencies.ts';
import { normalizeEvent } from '../calendars/externalEvents.ts';
import { calendars } from '../calendars/tables.ts';
import { createClient } from './createClient.ts';
import { selectReadyAccountIds } from './syncSchedule.ts';
import { providerConnections } from './tables.ts';

/** Outlook allows four concurrent requests to a mailbox, and one lists the calendars. */
const MAX_CONCURRENT_LISTINGS = 3;

async function listCalendarEvents(
  client: CalendarClient,
  externalIds: string[],
  range: Interval,
): Promise<ListedEvent[]> {
  const busyEvents: ListedEvent[] = [];
  const pendingIds = externalIds.values();
  async function listPendingCalendars(): Promise<void> {
    for (const calendarExternalId of pendingIds) {
      const { events } = await client.listEvents(calendarExternalId, range);
      for (const event of events.flatMap((listed) => normalizeEvent(listed) ?? [])) {
        const { externalId, start, end, allDay } = event;
        if (event.busy) busyEvents.push({ externalId, start, end, allDay });
      }
    }
  }
  await Promise.all(Array.from({ length: MAX_CONCURRENT_LISTINGS }, listPendingCalendars));
  return busyEvents;
}

/**
 * Asks the provider for the busy events in `range`, on the calendars that count as busy. It stores
 * no event, so it needs no lease and does not wait for a running sync.
 */
export async function listBusyEvents(
  dependencies: Dependencies,
  { userId, accountId, range }: { userId: string; accountId: string; range: Interval },
): Promise<ListedEvent[]> {
  const { clock, database } = dependencies;
  const isAccount = and(
    eq(providerConnections.userId, userId),
    eq(providerConnections.accountId, accountId),
  );
  const [[connection], readyIds, storedCalendars] = await Promise.all([
    database.select().from(providerConnections).where(isAccount),
    selectReadyAccountIds(database, clock.now(), isAccount),
    selectRecords(database, 'calendar', userId, eq(calendars.accountId, accountId)),
  ]);
  if (!connection) throw new DomainError('not_found', `No provider account has id ${accountId}.`);
  const unavailableError = new DomainError(
    'provider_unavailable',
    `The calendars of account ${accountId} cannot be read now.`,
  );
  if (readyIds.length === 0) throw unavailableError;

  async function listNewCalendarEvents(client: CalendarClient): Promise<ListedEvent[]> {
    const newIds = (await client.listCalendars())
      .filter(({ affectsAvailability }) => affectsAvailability)
      .map(({ externalId }) => externalId)
      .filter((id) => !storedCalendars.some(({ externalId }) => externalId === id));
    return listCalendarEvents(client, newIds, range);
  }

  const busyIds = storedCalendars.flatMap(({ affectsAvailability, externalId }) =>
    affectsAvailability && externalId !== null ? externalId : [],
  );
  try {
    // The condition keeps the tokens of a sync or a reconnection that has replaced these.
    const client = await createClient(dependencies, connection, (encryptedTokens) =>
      database
        .update(providerConnections)
        .set({ encryptedTokens })
        .where(and(isAccount, eq(providerConnections.encryptedTokens, connection.encryptedTokens))),
    );
    const listings = [listCalendarEvents(client, busyIds, range), listNewCalendarEvents(client)];
    return (await Promise.all(listings)).flat();
  } catch (error) {
    throw error instanceof ProviderError ? unavailableError : error;
  }
}
