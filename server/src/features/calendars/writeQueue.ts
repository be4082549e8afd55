import { type EventChanges, hasChanges } from '@daylark/core';
import { and, eq, getTableColumns, inArray, type SQL } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { calendars, eventWrites } from './tables.ts';

export type EventWrite = typeof eventWrites.$inferSelect;

export type PendingWrite = EventWrite & { calendarExternalId: string };

/** The user's matching writes, failed ones included, in order. */
export function selectWrites(tx: UserTransaction, condition: SQL): Promise<EventWrite[]> {
  return tx.db
    .select()
    .from(eventWrites)
    .where(and(eq(eventWrites.userId, tx.user.id), condition))
    .orderBy(eventWrites.sequence);
}

/** The user did not make such a write, so its failure is not reported. */
export function isPrivacyOnly({ operation, changedFields }: EventWrite): boolean {
  return operation === 'update' && !hasChanges(changedFields);
}

export function combineChanges(writes: readonly EventWrite[]): EventChanges {
  return writes.reduce((changes, write) => ({ ...changes, ...write.changedFields }), {});
}

export function matchWrites(writes: readonly EventWrite[]): SQL {
  return inArray(
    eventWrites.id,
    writes.map(({ id }) => id),
  );
}

export async function deleteWrites(
  tx: UserTransaction,
  writes: readonly EventWrite[],
): Promise<void> {
  if (writes.length > 0) await tx.db.delete(eventWrites).where(matchWrites(writes));
}

/**
 * The next write of each event on the account's calendars, least attempted first. A write's result
 * changes the writes behind it, so read again until the list is empty.
 */
export async function listPendingWrites(
  db: Queryable,
  userId: string,
  accountId: string,
): Promise<PendingWrite[]> {
  const rows = await db
    .selectDistinctOn([eventWrites.eventId], {
      ...getTableColumns(eventWrites),
      calendarExternalId: calendars.externalId,
    })
    .from(eventWrites)
    .innerJoin(calendars, eq(calendars.id, eventWrites.calendarId))
    .where(and(eq(eventWrites.userId, userId), eq(calendars.accountId, accountId)))
    .orderBy(eventWrites.eventId, eventWrites.sequence);
  return rows
    .filter((row): row is PendingWrite => !row.isFailed && row.calendarExternalId !== null)
    .sort(
      (first, second) =>
        first.attemptCount - second.attemptCount || first.sequence - second.sequence,
    );
}

/** How many events have a change by the user that the account's calendars have not received. */
export async function countUndeliveredEvents(
  { db, user }: UserTransaction,
  accountId: string,
): Promise<number> {
  const writes = await db
    .select(getTableColumns(eventWrites))
    .from(eventWrites)
    .innerJoin(calendars, eq(calendars.id, eventWrites.calendarId))
    .where(and(eq(eventWrites.userId, user.id), eq(calendars.accountId, accountId)));
  return new Set(writes.filter((write) => !isPrivacyOnly(write)).map(({ eventId }) => eventId))
    .size;
}
