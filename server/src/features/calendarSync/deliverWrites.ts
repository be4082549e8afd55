import { pickEventFields } from '@daylark/core';
import { eq } from 'drizzle-orm';

import {
  type CalendarClient,
  isProviderError,
  ProviderError,
} from '../../adapters/calendarProviders.ts';
import { eventWrites } from '../calendars/tables.ts';
import { listPendingWrites, type PendingWrite } from '../calendars/writeQueue.ts';
import {
  completeWrite,
  failWrite,
  mergeWrite,
  recordExternalDeletion,
} from '../calendars/writeResults.ts';
import type { AccountLease } from './accountLease.ts';

/** How often a write with a stale etag is attempted before the run backs off. */
const CONFLICT_ATTEMPTS_PER_RUN = 4;

/** Every step is safe to repeat, because the process can stop before a result is recorded. */
async function sendWrite(
  lease: AccountLease,
  client: CalendarClient,
  write: PendingWrite,
  timeZone: string,
): Promise<void> {
  const { id, operation, calendarExternalId, externalId, baseEvent, isPrivate } = write;
  const options = { timeZone, isPrivate };
  if (operation === 'create') {
    const created = await client.createEvent(calendarExternalId, pickEventFields(baseEvent), {
      ...options,
      idempotencyKey: id,
    });
    return lease.runTransaction((tx) =>
      created ? completeWrite(tx, id, created) : recordExternalDeletion(tx, id),
    );
  }

  // Comparing fields, not etags, ignores changes that Daylark does not store, such as an RSVP.
  const current =
    externalId === null ? null : await client.getEvent(calendarExternalId, externalId);
  const changes = await lease.runTransaction((tx) => mergeWrite(tx, id, current));
  if (!current || !changes) return;

  if (operation === 'delete') {
    await client.deleteEvent(calendarExternalId, current.externalId);
    return lease.runTransaction((tx) => completeWrite(tx, id, null));
  }
  const updated = await client.updateEvent(calendarExternalId, current, changes, options);
  return lease.runTransaction((tx) => completeWrite(tx, id, updated));
}

/**
 * Fails a refused write and counts any other attempt. Returns the outage that ends the delivery,
 * if any, and rethrows an error that concerns the whole account.
 */
async function recordWriteError(
  lease: AccountLease,
  write: PendingWrite,
  error: unknown,
): Promise<ProviderError | null> {
  const isMissing = isProviderError(error, 'notFound');
  if (isProviderError(error, 'rejected') || (isMissing && write.operation === 'create')) {
    await lease.runTransaction((tx) => failWrite(tx, write.id));
    return null;
  }
  // The event changed between the read and the write; the next attempt reads it again.
  const isOutdated = isMissing || isProviderError(error, 'conflict');
  if (!(error instanceof ProviderError) || (!isOutdated && error.kind !== 'unavailable')) {
    throw error;
  }

  const attemptCount = write.attemptCount + 1;
  await lease.runTransaction(({ db }) =>
    db.update(eventWrites).set({ attemptCount }).where(eq(eventWrites.id, write.id)),
  );
  if (!isOutdated) return error;
  const isExhausted = attemptCount % CONFLICT_ATTEMPTS_PER_RUN === 0;
  return isExhausted ? new ProviderError('unavailable', error.message) : null;
}

/** Sends the account's pending writes one at a time. Returns the outage that stopped it, if any. */
export async function deliverWrites(
  lease: AccountLease,
  client: CalendarClient,
): Promise<ProviderError | null> {
  for (;;) {
    const { writes, timeZone } = await lease.runTransaction(async ({ db, user }) => ({
      writes: await listPendingWrites(db, user.id, lease.connection.accountId),
      timeZone: user.timeZone,
    }));
    if (writes.length === 0) return null;
    for (const write of writes) {
      const outage = await sendWrite(lease, client, write, timeZone).catch((error: unknown) =>
        recordWriteError(lease, write, error),
      );
      if (outage) return outage;
    }
  }
}
