import { DomainError, HOUR_MS, SUSPENSION_AGE_MS, toInstant } from '@daylark/core';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import { calendarAccounts, calendars } from '../calendars/tables.ts';
import type { RecordLoader } from '../edits/recordLoader.ts';

export const WARNING_AGE_MS = 24 * HOUR_MS;

/** Matches the accounts that have a busy calendar and have not synced after `cutoffTime`, or ever. */
export function matchStaleAccounts(cutoffTime: number): SQL {
  const { id, lastSyncAt } = calendarAccounts;
  return sql`((${lastSyncAt} is null or ${lastSyncAt} <= ${toInstant(cutoffTime)}) and exists (
    select from ${calendars} where ${calendars.accountId} = ${id} and ${calendars.affectsAvailability}
  ))`;
}

/** Core's `isBookingSuspended`, as one query. */
export async function hasSuspendedLinks({ db, user, now }: RecordLoader['tx']): Promise<boolean> {
  const isStale = matchStaleAccounts(now - SUSPENSION_AGE_MS);
  return (
    (await db.$count(calendarAccounts, and(eq(calendarAccounts.userId, user.id), isStale))) > 0
  );
}

/** The error is a paused link's, since the state of the calendars is the owner's business. */
export async function assertBookingNotSuspended(tx: RecordLoader['tx']): Promise<void> {
  if (await hasSuspendedLinks(tx)) {
    throw new DomainError('link_inactive', 'slug: the link is not accepting bookings.');
  }
}
