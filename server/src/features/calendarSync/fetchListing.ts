import { DAY_MS, type Interval } from '@daylark/core';
import { and, eq, exists, inArray, or, sql } from 'drizzle-orm';

import type { CalendarClient, ProviderEventList } from '../../adapters/calendarProviders.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { EMPTY_WINDOW, type EventListing } from '../calendars/reconcileEvents.ts';
import { calendars, events, eventWrites } from '../calendars/tables.ts';
import type { AccountLease } from './accountLease.ts';
import { providerConnections, type SyncState } from './tables.ts';

/** The window moves daily, and a full listing corrects whatever the changes missed. */
const FULL_LISTING_INTERVAL_MS = DAY_MS;

/** A sync token that keeps causing server errors is dropped after this many failed runs. */
const MAX_FAILURES_WITH_TOKEN = 3;

/** `syncState` is absent when a full listing is due. */
export type PolledCalendar = { id: string; isOn: boolean; syncState?: SyncState };

export type FetchedListing = Omit<EventListing, 'calendarId'> & { syncState: SyncState };

type ListingRequest = {
  externalId: string;
  calendar?: PolledCalendar;
  window: Interval;
  now: number;
};

/**
 * The account's stored calendars by `externalId`. One is off when it is neither shown nor busy and
 * holds nothing of Daylark's.
 */
export async function loadPolledCalendars(
  { db, now }: UserTransaction,
  accountId: string,
): Promise<Map<string | null, PolledCalendar>> {
  const appEvents = db
    .select({ id: events.id })
    .from(events)
    .where(and(eq(events.calendarId, calendars.id), eq(events.source, 'app')));
  const writes = db
    .select({ id: eventWrites.id })
    .from(eventWrites)
    .where(eq(eventWrites.calendarId, calendars.id));
  const isOn = or(
    eq(calendars.visible, true),
    eq(calendars.affectsAvailability, true),
    exists(appEvents),
    exists(writes),
  );
  const rows = await db
    .select({
      id: calendars.id,
      externalId: calendars.externalId,
      isOn: sql<boolean>`${isOn}`,
      syncState: sql<SyncState | null>`${providerConnections.syncStates} -> ${calendars.id}::text`,
      failureCount: providerConnections.failureCount,
    })
    .from(calendars)
    .innerJoin(providerConnections, eq(providerConnections.accountId, calendars.accountId))
    .where(eq(calendars.accountId, accountId));
  return new Map(
    rows.map(({ externalId, syncState, failureCount, ...calendar }) => {
      // The age is negative after the clock is set back.
      const isUsable =
        syncState &&
        failureCount < MAX_FAILURES_WITH_TOKEN &&
        Math.abs(now - syncState.trackedAt) < FULL_LISTING_INTERVAL_MS;
      return [externalId, { ...calendar, syncState: isUsable ? syncState : undefined }];
    }),
  );
}

/** An unknown id may be a whole series', and an event made in Daylark may only have moved. */
async function areProviderEvents(
  lease: AccountLease,
  calendarId: string,
  externalIds: string[],
): Promise<boolean> {
  if (externalIds.length === 0) return true;
  const condition = and(
    eq(events.calendarId, calendarId),
    eq(events.source, 'provider'),
    sql`${events.externalId} = any(${sql.param(externalIds)})`,
  );
  return (
    (await lease.runTransaction(({ db }) => db.$count(events, condition))) === externalIds.length
  );
}

function toListing(
  list: ProviderEventList,
  window: Interval,
  syncState: SyncState,
): FetchedListing {
  return { window, events: list.events, skippedExternalIds: list.malformedIds, syncState };
}

/** Returns a calendar's changes where they are unambiguous, and otherwise its full listing. */
export async function fetchListing(
  lease: AccountLease,
  client: CalendarClient,
  { externalId, calendar, window, now }: ListingRequest,
): Promise<FetchedListing> {
  if (calendar?.syncState) {
    const { syncToken, trackedAt } = calendar.syncState;
    if (syncToken === null) {
      return toListing(await client.listEvents(externalId, window), window, calendar.syncState);
    }
    const changes = await client.listChanges(externalId, syncToken);
    if (changes) {
      const { hasSeriesChange, removedIds } = changes;
      const syncState = { syncToken: changes.syncToken, trackedAt };
      return !hasSeriesChange && (await areProviderEvents(lease, calendar.id, removedIds))
        ? { ...toListing(changes, EMPTY_WINDOW, syncState), unlistedExternalIds: removedIds }
        : toListing(await client.listEvents(externalId, window), window, syncState);
    }
  }
  const list = await client.trackEvents(externalId, window);
  return toListing(list, window, { syncToken: list.syncToken, trackedAt: now });
}

/**
 * Saves `newStates`, by calendar id, and drops the states of removed calendars. Reconciliation
 * skips an event whose write is pending, so its calendar keeps the old token and sees it again.
 */
export async function saveSyncStates(
  { db }: UserTransaction,
  accountId: string,
  calendarIds: string[],
  newStates: Map<string, SyncState>,
): Promise<void> {
  const isAccount = eq(providerConnections.accountId, accountId);
  const [stored] = await db
    .select({ states: providerConnections.syncStates })
    .from(providerConnections)
    .where(isAccount);
  const pendingWrites = await db
    .selectDistinct({ calendarId: eventWrites.calendarId })
    .from(eventWrites)
    .where(and(inArray(eventWrites.calendarId, calendarIds), eq(eventWrites.isFailed, false)));
  const syncStates: Record<string, SyncState> = {};
  for (const id of calendarIds) {
    const isPending = pendingWrites.some(({ calendarId }) => calendarId === id);
    const state = (isPending ? undefined : newStates.get(id)) ?? stored?.states[id];
    if (state) syncStates[id] = state;
  }
  await db.update(providerConnections).set({ syncStates }).where(isAccount);
}
