import { toInstant } from '@daylark/core';
import { and, eq, isNotNull } from 'drizzle-orm';

import { ProviderError } from '../../adapters/calendarProviders.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getSyncWindow } from '../calendars/syncWindow.ts';
import { listPendingWrites } from '../calendars/writeQueue.ts';
import { LeaseLostError, releaseLease, runWithLease } from './accountLease.ts';
import { createClient } from './createClient.ts';
import { deliverWrites } from './deliverWrites.ts';
import { pollAccount } from './pollAccount.ts';
import { getNextPollTime, matchPollDue } from './pollTimes.ts';
import { recordFailure } from './recordFailure.ts';
import { enqueueSyncs, type SyncPayload } from './syncSchedule.ts';
import { providerConnections } from './tables.ts';

/**
 * Returns whether a poll is due. It stays due until it succeeds, but with a non-null `nextPollAt`,
 * so that a request made while it runs is distinguishable and gets a poll of its own.
 */
async function claimPoll({ db, now }: UserTransaction, accountId: string): Promise<boolean> {
  const { rowCount } = await db
    .update(providerConnections)
    .set({ nextPollAt: toInstant(now) })
    .where(and(eq(providerConnections.accountId, accountId), matchPollDue(now)));
  return rowCount === 1;
}

async function recordSuccess(
  tx: UserTransaction,
  accountId: string,
  hasPolled: boolean,
): Promise<void> {
  const { db, user } = tx;
  if (hasPolled) {
    await db
      .update(providerConnections)
      .set({ nextPollAt: toInstant(await getNextPollTime(tx, accountId, 'succeeded')) })
      .where(
        and(
          eq(providerConnections.accountId, accountId),
          isNotNull(providerConnections.nextPollAt),
        ),
      );
  }
  // The jobs for work that arrived during this run found the lease taken and did nothing.
  const connection = await releaseLease(db, accountId);
  const writes = await listPendingWrites(db, user.id, accountId);
  if (connection?.nextPollAt === null || writes.length > 0) await enqueueSyncs(db, [accountId]);
}

/** Writes come first, so that the poll lists their results. */
export function syncAccount(dependencies: Dependencies, payload: SyncPayload): Promise<void> {
  const { clock, logger } = dependencies;
  const { accountId } = payload;
  return runWithLease(dependencies, payload, async (lease) => {
    try {
      const client = await createClient(dependencies, lease.connection, (encryptedTokens) =>
        lease.runTransaction(({ db }) =>
          db
            .update(providerConnections)
            .set({ encryptedTokens })
            .where(eq(providerConnections.accountId, accountId)),
        ),
      );
      const writeError = await deliverWrites(lease, client);
      if (writeError?.retryAfterMs) throw writeError;
      const isPollDue = await lease.runTransaction((tx) => claimPoll(tx, accountId));
      if (isPollDue) await pollAccount(lease, client, getSyncWindow(clock.now()));
      // Thrown after the poll, so that one unanswered write does not stop the account's reads.
      if (writeError) throw writeError;
      await lease.runTransaction((tx) => recordSuccess(tx, accountId, isPollDue));
    } catch (err) {
      if (err instanceof LeaseLostError) return;
      logger[err instanceof ProviderError ? 'warn' : 'error'](
        { err, accountId },
        'Calendar sync failed',
      );
      await lease.runTransaction((tx) => recordFailure(tx, lease.connection, err));
    }
  });
}
