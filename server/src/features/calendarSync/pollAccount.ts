import { type Interval, toInstant } from '@daylark/core';

import {
  type CalendarClient,
  ProviderError,
  type ProviderEvent,
  type ProviderEventList,
} from '../../adapters/calendarProviders.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { updateAccount } from '../calendars/accounts.ts';
import { type ExternalCalendar, reconcileCalendars } from '../calendars/reconcileCalendars.ts';
import { EMPTY_WINDOW, reconcileEvents } from '../calendars/reconcileEvents.ts';
import { pruneEvents } from '../calendars/syncWindow.ts';
import type { AccountLease } from './accountLease.ts';
import { followMovedEvents } from './followMovedEvents.ts';

/** The `unavailable` errors of requests, by the `externalId` that each one requested. */
type TransientErrors = Map<string | null, ProviderError>;

type AccountSnapshot = {
  window: Interval;
  calendars: ExternalCalendar[];
  /** By the calendar's `externalId`; undefined where the listing was refused or failed. */
  eventLists: Map<string | null, ProviderEventList | undefined>;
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

async function fetchSnapshot(client: CalendarClient, window: Interval): Promise<AccountSnapshot> {
  const calendars = await client.listCalendars();
  if (calendars.length === 0) {
    throw new ProviderError('unavailable', 'The calendar list lacks the primary calendar.');
  }
  const eventLists: AccountSnapshot['eventLists'] = new Map();
  const listingErrors: TransientErrors = new Map();
  for (const { externalId } of calendars) {
    const handleFailure = createFailureHandler(listingErrors, externalId);
    eventLists.set(externalId, await client.listEvents(externalId, window).catch(handleFailure));
  }
  return { window, calendars, eventLists, listingErrors };
}

async function saveSnapshot(
  tx: UserTransaction,
  accountId: string,
  snapshot: AccountSnapshot,
): Promise<SnapshotResult> {
  const { window, eventLists, listingErrors } = snapshot;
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
  const failedCalendars = calendars.filter(({ externalId }) => listingErrors.has(externalId));
  const [listingError] = failedCalendars
    .filter(({ affectsAvailability }) => affectsAvailability)
    .map(({ externalId }) => listingErrors.get(externalId));
  if (isBusyTimeCurrent) {
    await updateAccount(tx, accountId, { status: 'active', lastSyncAt: toInstant(tx.now) });
  } else if (!listingError) {
    await updateAccount(tx, accountId, { status: 'error' });
  }
  // An event that moved to a calendar whose listing failed is indistinguishable from a deleted one.
  const canConfirmDeletions = !failedCalendars.some(({ writable }) => writable);
  return { missingEvents: canConfirmDeletions ? missingEvents : [], listingError };
}

/** An unlisted event may only have moved out of the window, so each is requested by id. */
async function resolveMissingEvents(
  lease: AccountLease,
  client: CalendarClient,
  { calendarId, calendarExternalId, externalIds }: MissingEvents,
  lookupErrors: TransientErrors,
): Promise<void> {
  const events: ProviderEvent[] = [];
  const deletedExternalIds: string[] = [];
  for (const externalId of externalIds) {
    const handleFailure = createFailureHandler(lookupErrors, externalId);
    const event = await client.getEvent(calendarExternalId, externalId).catch(handleFailure);
    if (event) events.push(event);
    else if (event === null) deletedExternalIds.push(externalId);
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
  const snapshot = await fetchSnapshot(client, window);
  const { missingEvents, listingError } = await lease.runTransaction((tx) =>
    saveSnapshot(tx, lease.connection.accountId, snapshot),
  );
  const lookupErrors: TransientErrors = new Map();
  for (const missing of missingEvents) {
    await resolveMissingEvents(lease, client, missing, lookupErrors);
  }
  const error = listingError ?? [...lookupErrors.values()][0];
  if (error) throw error;
}
