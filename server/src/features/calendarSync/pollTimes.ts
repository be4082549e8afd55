import {
  addDays,
  DAY_MS,
  getPlanDraftTime,
  HOUR_MS,
  MINUTE_MS,
  toInstant,
  toLocalDate,
} from '@daylark/core';
import { and, eq, gt, type SQL, sql } from 'drizzle-orm';

import type { Queryable } from '../../db/database.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { bookingLinks } from '../booking/tables.ts';
import { providerConnections } from './tables.ts';

const POLL_INTERVAL_MS = 15 * MINUTE_MS;
const IDLE_AFTER_MS = 3 * DAY_MS;

/** The longest day. It must stay under the age at which `isAccountStale` holds. */
const MAX_IDLE_INTERVAL_MS = 25 * HOUR_MS;
const IDLE_RETRY_INTERVAL_MS = 6 * HOUR_MS;

/** An idle account's poll precedes its plan by 10 to 40 minutes, which spreads a zone's polls. */
const MIN_PLAN_LEAD_MIN = 10;
const PLAN_LEAD_SPREAD_MIN = 30;

const { lastUsedAt, nextPollAt } = providerConnections;

function matchRecentUse(now: number): SQL {
  return gt(lastUsedAt, toInstant(now - IDLE_AFTER_MS));
}

/** Also matches a poll that is too far away: the account is in use again, or the clock was set back. */
export function matchPollDue(now: number): SQL {
  return sql`(${nextPollAt} is null or ${nextPollAt} <= ${toInstant(now)}
    or ${nextPollAt} > ${toInstant(now + MAX_IDLE_INTERVAL_MS + POLL_INTERVAL_MS)}
    or (${nextPollAt} > ${toInstant(now + 2 * POLL_INTERVAL_MS)} and ${matchRecentUse(now)}))`;
}

export async function recordUse(db: Queryable, userId: string, now: number): Promise<void> {
  await db
    .update(providerConnections)
    .set({ lastUsedAt: toInstant(now) })
    .where(eq(providerConnections.userId, userId));
}

async function isAccountIdle(
  { db, user, now }: UserTransaction,
  accountId: string,
): Promise<boolean> {
  const isUsed = and(eq(providerConnections.accountId, accountId), matchRecentUse(now));
  if ((await db.$count(providerConnections, isUsed)) > 0) return false;
  const isActiveLink = and(eq(bookingLinks.userId, user.id), eq(bookingLinks.active, true));
  return (await db.$count(bookingLinks, isActiveLink)) === 0;
}

export async function getNextPollTime(
  tx: UserTransaction,
  accountId: string,
  outcome: 'succeeded' | 'failed',
): Promise<number> {
  const { user, now } = tx;
  if (!(await isAccountIdle(tx, accountId))) return now + POLL_INTERVAL_MS;
  const leadMin = MIN_PLAN_LEAD_MIN + (parseInt(accountId.slice(0, 4), 16) % PLAN_LEAD_SPREAD_MIN);
  const latestTime = now + (outcome === 'failed' ? IDLE_RETRY_INTERVAL_MS : MAX_IDLE_INTERVAL_MS);
  for (let date = toLocalDate(now, user.timeZone); ; date = addDays(date, 1)) {
    const pollTime = getPlanDraftTime(date, user) - leadMin * MINUTE_MS;
    if (pollTime > now) return Math.min(pollTime, latestTime);
  }
}
