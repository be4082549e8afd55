import { setTimeout as sleep } from 'node:timers/promises';

import { toInstant } from '@daylark/core';
import { and, eq, gt, inArray, isNull, lt, lte, ne, or, type SQL, sql } from 'drizzle-orm';

import { DATABASE_NOW } from '../../db/columnTypes.ts';
import type { Queryable } from '../../db/database.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJobs } from '../../jobs/enqueueJob.ts';
import { calendarAccounts } from '../calendars/tables.ts';
import { matchPollDue } from './pollTimes.ts';
import { providerConnections } from './tables.ts';

export const SYNC_JOB = 'syncCalendarAccount';

/** Scheduled polls yield to the writes and refreshes that a user is waiting for. */
const SCHEDULED_PRIORITY = 10;
const COMPLETION_CHECK_INTERVAL_MS = 50;

/** `isRetry` marks the job that ends a backoff; every other job waits for that one. */
export type SyncPayload = { accountId: string; isRetry?: boolean };

const { accountId: accountIdColumn, leaseExpiresAt, retryAt } = providerConnections;

export function matchBackoffElapsed(now: number): SQL {
  return sql`(${retryAt} is null or ${retryAt} <= ${toInstant(now)})`;
}

/** The matching Google and Outlook accounts that have a grant and are not backing off. */
export async function selectReadyAccountIds(
  db: Queryable,
  now: number,
  condition: SQL | undefined,
): Promise<string[]> {
  const rows = await db
    .select({ id: accountIdColumn })
    .from(providerConnections)
    .innerJoin(calendarAccounts, eq(calendarAccounts.id, accountIdColumn))
    .where(and(ne(calendarAccounts.status, 'needsReauth'), matchBackoffElapsed(now), condition));
  return rows.map(({ id }) => id);
}

export function enqueueSyncs(
  db: Queryable,
  accountIds: readonly string[],
  priority = 0,
): Promise<void> {
  return enqueueJobs(
    db,
    accountIds.map((accountId) => ({
      name: SYNC_JOB,
      payload: { accountId } satisfies SyncPayload,
      jobKey: `${SYNC_JOB}:${priority}:${accountId}`,
      priority,
    })),
  );
}

export async function requestPolls(db: Queryable, accountIds: string[]): Promise<void> {
  await db
    .update(providerConnections)
    .set({ nextPollAt: null })
    .where(inArray(accountIdColumn, accountIds));
  await enqueueSyncs(db, accountIds);
}

export function enqueueRetry(db: Queryable, accountId: string, delayMs: number): Promise<void> {
  const payload: SyncPayload = { accountId, isRetry: true };
  return enqueueJobs(db, [
    {
      name: SYNC_JOB,
      payload,
      jobKey: `${SYNC_JOB}:retry:${accountId}`,
      runAt: Date.now() + delayMs,
    },
  ]);
}

/** Each account keeps its own phase, which spreads the polls. An expired lease marks a crashed run. */
export async function enqueueDueSyncs({ clock, database }: Dependencies): Promise<void> {
  const now = clock.now();
  const condition = or(matchPollDue(now), lt(leaseExpiresAt, DATABASE_NOW));
  await enqueueSyncs(
    database,
    await selectReadyAccountIds(database, now, condition),
    SCHEDULED_PRIORITY,
  );
}

/** Returns false if a requested poll has neither succeeded nor failed within `timeoutMs`. */
export async function waitForPolls(
  { clock, database }: Dependencies,
  accountIds: string[],
  timeoutMs: number,
): Promise<boolean> {
  const deadline = performance.now() + timeoutMs;
  while (performance.now() < deadline) {
    await sleep(COMPLETION_CHECK_INTERVAL_MS);
    const now = clock.now();
    const condition = and(inArray(accountIdColumn, accountIds), matchPollDue(now));
    if ((await selectReadyAccountIds(database, now, condition)).length === 0) return true;
  }
  return false;
}

/**
 * Polls the user's accounts, or only `accountId`, if last synced at least `maxAgeMs` ago, and waits
 * as `waitForPolls` does. Call it outside `runUserTransaction`, whose lock the polls need.
 */
export async function refreshStaleAccounts(
  dependencies: Dependencies,
  userId: string,
  { accountId, maxAgeMs, timeoutMs }: { accountId?: string; maxAgeMs: number; timeoutMs: number },
): Promise<boolean> {
  const { clock, database } = dependencies;
  const now = clock.now();
  const { lastSyncAt } = calendarAccounts;
  const isStale = or(
    isNull(lastSyncAt),
    lte(lastSyncAt, toInstant(now - maxAgeMs)),
    gt(lastSyncAt, toInstant(now)),
  );
  const accountIds = await selectReadyAccountIds(
    database,
    now,
    and(
      eq(providerConnections.userId, userId),
      accountId ? eq(accountIdColumn, accountId) : undefined,
      isStale,
    ),
  );
  if (accountIds.length === 0) return true;
  await requestPolls(database, accountIds);
  return waitForPolls(dependencies, accountIds, timeoutMs);
}
