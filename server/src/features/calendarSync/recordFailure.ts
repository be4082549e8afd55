import { HOUR_MS, MINUTE_MS, toInstant } from '@daylark/core';

import { ProviderError } from '../../adapters/calendarProviders.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import { updateAccount } from '../calendars/accounts.ts';
import { listPendingWrites } from '../calendars/writeQueue.ts';
import { type ProviderConnection, releaseLease } from './accountLease.ts';
import { getNextPollTime } from './pollTimes.ts';
import { enqueueRetry } from './syncSchedule.ts';

const RETRY_DELAYS_MS = [1000, 2000, 4000, 8000, 16_000];
const MAX_JITTER_FRACTION = 0.25;
const MAX_RETRY_AFTER_MS = HOUR_MS;
/** Replaces the poll interval while writes wait for an outage to end. */
const WRITE_RETRY_INTERVAL_MS = MINUTE_MS;

/** Ends a failed run: schedules a retry, or sets the account's status until the next poll. */
export async function recordFailure(
  tx: UserTransaction,
  { accountId, failureCount }: ProviderConnection,
  error: unknown,
): Promise<void> {
  const providerError = error instanceof ProviderError ? error : undefined;
  const retryAfterMs = Math.min(providerError?.retryAfterMs ?? 0, MAX_RETRY_AFTER_MS);
  const backoffMs = RETRY_DELAYS_MS[failureCount];

  if (backoffMs !== undefined && (providerError?.isRetryable ?? true)) {
    const delayMs = Math.max(
      retryAfterMs,
      Math.round(backoffMs * (1 + Math.random() * MAX_JITTER_FRACTION)),
    );
    await releaseLease(tx.db, accountId, {
      failureCount: failureCount + 1,
      retryAt: toInstant(tx.now + delayMs),
    });
    return enqueueRetry(tx.db, accountId, delayMs);
  }

  await updateAccount(tx, accountId, {
    status: providerError?.kind === 'needsReauth' ? 'needsReauth' : 'error',
  });
  const hasWaitingWrites =
    providerError?.isRetryable &&
    (await listPendingWrites(tx.db, tx.user.id, accountId)).length > 0;
  await releaseLease(tx.db, accountId, {
    nextPollAt: toInstant(
      hasWaitingWrites
        ? tx.now + WRITE_RETRY_INTERVAL_MS
        : await getNextPollTime(tx, accountId, 'failed'),
    ),
    retryAt: retryAfterMs > 0 ? toInstant(tx.now + retryAfterMs) : null,
  });
}
