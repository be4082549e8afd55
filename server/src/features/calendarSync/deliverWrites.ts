import { eq } from 'drizzle-orm';

import { hasEventFields, pickEventFields } from '../../adapters/calendar/eventFields.ts';
import { type CalendarClient, isProviderError } from '../../adapters/calendarProviders.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { eventWrites } from '../calendars/tables.ts';
import { listPendingWrites, type PendingWrite } from '../calendars/writeQueue.ts';
import { completeWrite, failWrite, overrideWrite } from '../calendars/writeResults.ts';
import type { AccountLease } from './accountLease.ts';

/** Two rounds of backoff. The limit keeps one unanswerable write from blocking its account. */
const MAX_WRITE_ATTEMPTS = 12;

type ResultRecorder = (tx: UserTransaction) => Promise<void>;

/** Every step is safe to repeat, because the process can stop before a result is recorded. */
async function sendWrite(
  client: CalendarClient,
  write: PendingWrite,
  timeZone: string,
): Promise<ResultRecorder> {
  const { id, operation, calendarExternalId, externalId, baseEvent, changedFields } = write;
  if (operation === 'create') {
    const options = { idempotencyKey: id, timeZone };
    const created = await client.createEvent(
      calendarExternalId,
      pickEventFields(baseEvent),
      options,
    );
    return (tx) => (created ? completeWrite(tx, id, created) : overrideWrite(tx, id, null));
  }

  // Comparing fields, not etags, ignores changes that Daylark does not store, such as an RSVP.
  const current =
    externalId === null ? null : await client.getEvent(calendarExternalId, externalId);
  const isDelivered =
    operation === 'delete' ? !current : current && hasEventFields(current, changedFields);
  if (isDelivered) return (tx) => completeWrite(tx, id, current);
  if (!current || !hasEventFields(current, baseEvent))
    return (tx) => overrideWrite(tx, id, current);

  if (operation === 'delete') {
    await client.deleteEvent(calendarExternalId, current.externalId);
    return (tx) => completeWrite(tx, id, null);
  }
  const updated = await client.updateEvent(calendarExternalId, current, changedFields, {
    timeZone,
  });
  return (tx) => completeWrite(tx, id, updated);
}

/** Fails the write or counts the attempt. Rethrows an error that must stop the account's run. */
async function recordWriteError(
  lease: AccountLease,
  write: PendingWrite,
  error: unknown,
): Promise<void> {
  const isMissing = isProviderError(error, 'notFound');
  const isRefused =
    isProviderError(error, 'rejected') || (isMissing && write.operation === 'create');
  // The event changed between the read and the write; the next attempt reads it again.
  const isOutdated = isMissing || isProviderError(error, 'conflict');
  if (!isRefused && !isOutdated && !isProviderError(error, 'unavailable')) throw error;

  const attemptCount = write.attemptCount + 1;
  if (isRefused || attemptCount >= MAX_WRITE_ATTEMPTS) {
    return lease.runTransaction((tx) => failWrite(tx, write.id));
  }
  await lease.runTransaction(({ db }) =>
    db.update(eventWrites).set({ attemptCount }).where(eq(eventWrites.id, write.id)),
  );
  if (!isOutdated) throw error;
}

/** Sends the account's pending writes one at a time, until none is left. */
export async function deliverWrites(lease: AccountLease, client: CalendarClient): Promise<void> {
  for (;;) {
    const { writes, timeZone } = await lease.runTransaction(async ({ db, user }) => ({
      writes: await listPendingWrites(db, user.id, lease.connection.accountId),
      timeZone: user.timeZone,
    }));
    if (writes.length === 0) return;
    for (const write of writes) {
      try {
        await lease.runTransaction(await sendWrite(client, write, timeZone));
      } catch (error) {
        await recordWriteError(lease, write, error);
      }
    }
  }
}
