import { getEventInterval, type Interval, intervalsOverlap, toInstant } from '@daylark/core';

import {
  type CalendarClient,
  ProviderError,
  type ProviderEvent,
} from '../../adapters/calendarProviders.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { updateAccount } from '../calendars/accounts.ts';
import { type ExternalCalendar, reconcileCalendars } from '../calendars/reconcileCalendars.ts';
import { EMPTY_WINDOW, type EventListing, reconcileEvents } from '../calendars/reconcileEvents.ts';
import { getSyncWindow, pruneEvents } from '../calendars/syncWindow.ts';
import type { AccountLease } from './accountLease.ts';
import {
  type FetchedListing,
  fetchListing,
  loadPolledCalendars,
  saveSyncStates,
} from './fetchListing.ts';
import { followMovedEvents } from './followMovedEvents.ts';
import type { SyncState } from './tables.ts';

/** The `unavailable` errors of requests, by the `externalId` that each one requested. */
type TransientErrors = Map<string | null, ProviderError>;

type AccountSnapshot = {
  calendars: ExternalCalendar[];
  /** By the calendar's `externalId`; undefined where the listing was refused or failed, and absent where it was skipped. */
  eventLists: Map<string | null, FetchedListing | undefined>;
  listingErrors: TransientErrors;
};

type MissingEvents = { calendarId: string; calendarExternalId: string; externalIds: string[] };

/** `listingError` is that of a calendar which affects availability. */
type SnapshotResult = { missingEvents: MissingEvents[]; listingError: ProviderError | undefined };

/** One inaccessible or failing calendar or event must not stop the rest of the account. */
function createFailureHandler(
  errors: TransientErrors,
  externalId: string,
): (error: unknown) => undefined {
  return (error) => {
    if (!(error instanceof ProviderError)) throw error;
    if (error.kind === 'unavailable') errors.set(externalId, error);
    else if (error.kind !== 'rejected' && error.kind !== 'notFound') throw error;
  };
}

/** `isSearch` adds the calendars that are off but to which an event can have moved. */
async function fetchSnapshot(
  lease: AccountLease,
  client: CalendarClient,
  calendars: ExternalCalendar[],
  isSearch: boolean,
): Promise<AccountSnapshot> {
  const { now, storedCalendars } = await lease.runTransaction(async (tx) => ({
    now: tx.now,
    storedCalendars: await loadPolledCalendars(tx, lease.connection.accountId),
  }));
  const window = getSyncWindow(now);
  const eventLists: AccountSnapshot['eventLists'] = new Map();
  const listingErrors: TransientErrors = new Map();
  for (const { externalId, writable, visible = true } of calendars) {
    const calendar = storedCalendars.get(externalId);
    if (!(calendar?.isOn ?? visible) && !(isSearch && writable)) continue;
    const handleFailure = createFailureHandler(listingErrors, externalId);
    eventLists.set(
      externalId,
      await fetchListing(lease, client, { externalId, calendar, window, now }).catch(handleFailure),
    );
  }
  return { calendars, eventLists, listingErrors };
}

function isEmptyListing({ window, events, unlistedExternalIds }: EventListing): boolean {
  return window === EMPTY_WINDOW && events.length === 0 && !unlistedExternalIds?.length;
}

async function saveSnapshot(
  tx: UserTransaction,
  accountId: string,
  snapshot: AccountSnapshot,
): Promise<SnapshotResult> {
  const { eventLists, listingErrors } = snapshot;
  const calendars = await reconcileCalendars(tx, accountId, snapshot.calendars);
  const listings = calendars.flatMap(({ id: calendarId, externalId: calendarExternalId }) => {
    const list = eventLists.get(calendarExternalId);
    if (!list || calendarExternalId === null) return [];
    return { calendarId, calendarExternalId, ...list };
  });
  await followMovedEvents(tx, listings);

  const missingEvents: MissingEvents[] = [];
  const syncStates = new Map<string, SyncState>();
  for (const { calendarExternalId, syncState, ...listing } of listings) {
    const { calendarId } = listing;
    const externalIds = isEmptyListing(listing)
      ? []
      : (await reconcileEvents(tx, listing)).missingExternalIds;
    // The old token reports the missing events again if their lookup fails.
    if (externalIds.length > 0) missingEvents.push({ calendarId, calendarExternalId, externalIds });
    else syncStates.set(calendarId, syncState);
  }
  await saveSyncStates(
    tx,
    accountId,
    calendars.map(({ id }) => id),
    syncStates,
  );
  await pruneEvents(
    tx,
    listings.map(({ calendarId }) => calendarId),
  );

  const isBusyTimeCurrent = calendars.every(
    ({ externalId, affectsAvailability }) => !affectsAvailability || eventLists.get(externalId),
  );
  const failedCalendars = calendars.filter(({ externalId }) => listingErrors.has(externalId));
  const [listingError] = failedCalendars
    .filter(({ affectsAvailability }) => affectsAvailability)
    .map(({ externalId }) => listingErrors.get(externalId));
  // A calendar that was switched on during this poll has requested the next one.
  const wasSwitchedOn = calendars.some(
    ({ externalId, affectsAvailability }) => affectsAvailability && !eventLists.has(externalId),
  );
  if (isBusyTimeCurrent) {
    await updateAccount(tx, accountId, { status: 'active', lastSyncAt: toInstant(tx.now) });
  } else if (!listingError && !wasSwitchedOn) {
    await updateAccount(tx, accountId, { status: 'error' });
  }
  // An event that moved to a calendar whose listing failed is indistinguishable from a deleted one.
  const canConfirmDeletions = !failedCalendars.some(({ writable }) => writable);
  return { missingEvents: canConfirmDeletions ? missingEvents : [], listingError };
}

/** An immutable id survives the move to Deleted Items, so Outlook may answer for a deleted event. */
function isInDeletedItems(lease: AccountLease, event: ProviderEvent, window: Interval): boolean {
  return (
    lease.connection.provider === 'outlook' &&
    intervalsOverlap(getEventInterval(event, 'UTC'), window)
  );
}

/** An unlisted event may only have moved out of the window, so each is requested by id. */
async function resolveMissingEvents(
  lease: AccountLease,
  client: CalendarClient,
  { calendarId, calendarExternalId, externalIds }: MissingEvents,
  window: Interval,
  lookupErrors: TransientErrors,
): Promise<void> {
  const events: ProviderEvent[] = [];
  const deletedExternalIds: string[] = [];
  for (const externalId of externalIds) {
    const handleFailure = createFailureHandler(lookupErrors, externalId);
    const event = await client.getEvent(calendarExternalId, externalId).catch(handleFailure);
    if (event === null || (event && isInDeletedItems(lease, event, window)))
      deletedExternalIds.push(externalId);
    else if (event) events.push(event);
  }
  await lease.runTransaction((tx) =>
    reconcileEvents(tx, { calendarId, window: EMPTY_WINDOW, events, deletedExternalIds }),
  );
}

/**
 * Saves each calendar whose every page was read. It then throws, so that the poll is retried, if a
 * transient error left busy time out of date.
 */
export async function pollAccount(
  lease: AccountLease,
  client: CalendarClient,
  window: Interval,
): Promise<void> {
  const calendars = await client.listCalendars();
  if (calendars.length === 0) {
    throw new ProviderError('unavailable', 'The calendar list lacks the primary calendar.');
  }
  async function pollCalendars(isSearch: boolean): Promise<SnapshotResult> {
    const snapshot = await fetchSnapshot(lease, client, calendars, isSearch);
    return lease.runTransaction((tx) => saveSnapshot(tx, lease.connection.accountId, snapshot));
  }
  const result = await pollCalendars(false);
  // A missing event may be on a calendar that was skipped, or read just before the event moved.
  const { missingEvents, listingError } =
    result.missingEvents.length > 0 ? await pollCalendars(true) : result;
  const lookupErrors: TransientErrors = new Map();
  for (const missing of missingEvents) {
    await resolveMissingEvents(lease, client, missing, window, lookupErrors);
  }
  const error = listingError ?? [...lookupErrors.values()][0];
  if (error) throw error;
}
