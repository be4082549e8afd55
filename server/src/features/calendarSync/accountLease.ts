import { randomUUID } from 'node:crypto';

import { and, eq, isNull, lt, or, sql } from 'drizzle-orm';

import { DATABASE_NOW } from '../../db/columnTypes.ts';
import type { Queryable } from '../../db/database.ts';
import { runUserTransaction, type UserTransaction } from '../../db/runUserTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { matchBackoffElapsed, type SyncPayload } from './syncSchedule.ts';
import { providerConnections } from './tables.ts';

/** `clock_timestamp` advances inside a transaction, unlike `now`. */
const LEASE_EXPIRY = sql`clock_timestamp() + interval '60 seconds'`;
const RENEWAL_INTERVAL_MS = 20_000;

export type ProviderConnection = typeof providerConnections.$inferSelect;

export type AccountLease = {
  /** The row as it was when the lease was acquired. */
  connection: ProviderConnection;
  /** A user transaction that runs only while the lease is held, so an outdated run saves nothing. */
  runTransaction: <Result>(callback: (tx: UserTransaction) => Promise<Result>) => Promise<Result>;
};

export class LeaseLostError extends Error {}

/**
 * Runs `callback` unless the account is backing off or another run holds its lease. `callback`
 * releases the lease in its last transaction; after a crash the lease expires.
 */
export async function runWithLease(
  dependencies: Dependencies,
  { accountId, isRetry }: SyncPayload,
  callback: (lease: AccountLease) => Promise<void>,
): Promise<void> {
  const { clock, database, logger } = dependencies;
  const leaseId = randomUUID();
  const isAccount = eq(providerConnections.accountId, accountId);
  const isFree = or(
    isNull(providerConnections.leaseId),
    lt(providerConnections.leaseExpiresAt, DATABASE_NOW),
  );
  const [connection] = await database
    .update(providerConnections)
    .set({ leaseId, leaseExpiresAt: LEASE_EXPIRY, retryAt: null })
    .where(and(isAccount, isFree, isRetry ? undefined : matchBackoffElapsed(clock.now())))
    .returning();
  if (!connection) return;

  async function renewLease(db: Queryable): Promise<boolean> {
    const { rowCount } = await db
      .update(providerConnections)
      .set({ leaseExpiresAt: LEASE_EXPIRY })
      .where(and(isAccount, eq(providerConnections.leaseId, leaseId)));
    return rowCount === 1;
  }

  const renewalTimer = setInterval(() => {
    renewLease(database).catch((err: unknown) =>
      logger.warn({ err, accountId }, 'Lease renewal failed'),
    );
  }, RENEWAL_INTERVAL_MS);
  try {
    await callback({
      connection,
      runTransaction: (write) =>
        runUserTransaction(dependencies, connection.userId, async (tx) => {
          if (!(await renewLease(tx.db)))
            throw new LeaseLostError(`Lease ${leaseId} is no longer held.`);
          return write(tx);
        }),
    });
  } catch (error) {
    // Losing the lease is routine: the account was reconnected or removed, or its user deleted.
    if (await renewLease(database)) throw error;
  } finally {
    clearInterval(renewalTimer);
  }
}

/** Returns the row after the release. */
export async function releaseLease(
  db: Queryable,
  accountId: string,
  fields: Partial<Pick<ProviderConnection, 'nextPollAt' | 'retryAt' | 'failureCount'>> = {},
): Promise<ProviderConnection | undefined> {
  const [connection] = await db
    .update(providerConnections)
    .set({ leaseId: null, leaseExpiresAt: null, failureCount: 0, ...fields })
    .where(eq(providerConnections.accountId, accountId))
    .returning();
  return connection;
}
