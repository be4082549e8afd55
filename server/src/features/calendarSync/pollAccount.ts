import { type Interval, toInstant } from '@daylark/core';

import {
  type CalendarClient,
  isProviderError,
  ProviderError,
  type ProviderEvent,
  type ProviderEventList,
} from '../../adapters/calendarProviders.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { updateAccount } from '../calendars/accounts.ts';
import { type ExternalCalendar, reconcileCalendars } from '../calendars/reconcileCalendars.ts';
import { reconcileEvents } from '../calendars/reconcileEvents.ts';
import { pruneEvents } from '../calendars/syncWindow.ts';
import type { AccountLease } from './accountLease.ts';
import { followMovedEvents } from './followMovedEvents.ts';

const EMPTY_WINDOW: Interval = { start: -Infinity, end: -Infinity };

type AccountSnapshot = {
  window: Interval;
  calendars: ExternalCalendar[];
  /** By the calendar's `externalId`; undefined where access was refused. */
  eventLists: Map<string | null, ProviderEventList | undefined>;
};

type MissingEvents = { calendarId: string; calendarExternalId: string; externalIds: string[] };

/** One inaccessible calendar or event must not stop the rest of the account. */
function ignoreRefusal(error: unknown): undefined {
  if (isProviderError(error, 'rejected') || isProviderError(error, 'notFound')) return undefined;
  throw error;
}

async function fetchSnapshot(client: CalendarClient, window: Interval): Promise<AccountSnapshot> {
  const calendars = await client.listCalendars();
  if (calendars.length === 0) {
    throw new ProviderError('unavailable', 'The calendar list lacks the primary calendar.');
  }
  const eventLists: AccountSnapshot['eventLists'] = new Map();
  for (const { externalId } of calendars) {
    eventLists.set(externalId, await client.listEvents(externalId, window).catch(ignoreRefusal));
  }
  return { window, calendars, eventLists };
}

async function saveSnapshot(
  tx: UserTransaction,
  accountId: string,
  snapshot: AccountSnapshot,
): Promise<MissingEvents[]> {
  const { window, eventLists } = snapshot;
  const calendars = await reconcileCalendars(tx, accountId, snapshot.calendars);
  const listings = calendars.flatMap(({ id: calendarId, externalId: calendarExternalId }) => {
    const list = eventLists.get(calendarExternalId);
    if (!list || calendarExternalId === null) return [];
    return {
      calendarId,
      calendarExternalId,
      window,
      events: list.events,
      skippedExternalIds: list.malformedIds,
    };
  });
  await followMovedEvents(tx, listings);

  const missingEvents: MissingEvents[] = [];
  for (const { calendarExternalId, ...listing } of listings) {
    const { missingExternalIds: externalIds } = await reconcileEvents(tx, listing);
    if (externalIds.length > 0)
      missingEvents.push({ calendarId: listing.calendarId, calendarExternalId, externalIds });
  }
  await pruneEvents(
    tx,
    listings.map(({ calendarId }) => calendarId),
  );

  const isBusyTimeCurrent = calendars.every(
    ({ externalId, affectsAvailability }) => !affectsAvailability || eventLists.get(externalId),
  );
  await updateAccount(
    tx,
    accountId,
    isBusyTimeCurrent ? { status: 'active', lastSyncAt: toInstant(tx.now) } : { status: 'error' },
  );
  return missingEvents;
}

/** An unlisted event may only have moved out of the window, so each is requested by id. */
async function resolveMissingEvents(
  lease: AccountLease,
  client: CalendarClient,
  { calendarId, calendarExternalId, externalIds }: MissingEvents,
): Promise<void> {
  const events: ProviderEvent[] = [];
  const deletedExternalIds: string[] = [];
  for (const externalId of externalIds) {
    const event = await client.getEvent(calendarExternalId, externalId).catch(ignoreRefusal);
    if (event) events.push(event);
    else if (event === null) deletedExternalIds.push(externalId);
  }
  await lease.runTransaction((tx) =>
    reconcileEvents(tx, { calendarId, window: EMPTY_WINDOW, events, deletedExternalIds }),
  );
}

/** Reads every page of every calendar before saving any, so a failed poll changes nothing. */
export async function pollAccount(
  lease: AccountLease,
  client: CalendarClient,
  window: Interval,
): Promise<void> {
  const snapshot = await fetchSnapshot(client, window);
  const missingEvents = await lease.runTransaction((tx) =>
    saveSnapshot(tx, lease.connection.accountId, snapshot),
  );
  for (const missing of missingEvents) await resolveMissingEvents(lease, client, missing);
}
