import { DomainError, HOUR_MS, toInstant } from '@daylark/core';
import { and, eq, type SQL, sql } from 'drizzle-orm';

import { calendarAccounts, calendars } from '../calendars/tables.ts';
import type { RecordLoader } from '../edits/recordLoader.ts';

export const WARNING_AGE_MS = 24 * HOUR_MS;
export const SUSPENSION_AGE_MS = 72 * HOUR_MS;

/** Matches the accounts that have a busy calendar and have not synced after `cutoffTime`, or ever. */
export function matchStaleAccounts(cutoffTime: number): SQL {
  const { id, lastSyncAt } = calendarAccounts;
  return sql`((${lastSyncAt} is null or ${lastSyncAt} <= ${toInstant(cutoffTime)}) and exists (
    select from ${calendars} where ${calendars.accountId} = ${id} and ${calendars.affectsAvailability}
  ))`;
}

/** Whether the user's busy time is too old for any of their links to take a booking. */
export async function isBookingSuspended({ db, user, now }: RecordLoader['tx']): Promise<boolean> {
  const isStale = matchStaleAccounts(now - SUSPENSION_AGE_MS);
  return (
    (await db.$count(calendarAccounts, and(eq(calendarAccounts.userId, user.id), isStale))) > 0
  );
}

/** The error is a paused link's, since the state of the calendars is the owner's business. */
export async function assertBookingNotSuspended(tx: RecordLoader['tx']): Promise<void> {
  if (await isBookingSuspended(tx)) {
    throw new DomainError('link_inactive', 'slug: the link is not accepting bookings.');
  }
}
