import { DAY_MS, toInstant } from '@daylark/core';
import { and, eq, lte } from 'drizzle-orm';
import type { TaskList } from 'graphile-worker';

import { runUserTransaction } from '../../db/runUserTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJobs } from '../../jobs/enqueueJob.ts';
import { updateEntitlement } from './entitlement.ts';
import { savePurchase } from './purchases.ts';
import { entitlements, subscriptions } from './tables.ts';

export const REFRESH_JOB = 'refreshEntitlement';

/** How long a subscription outlasts its period while the store cannot confirm a renewal. */
const GRACE_PERIOD_MS = 3 * DAY_MS;

/** Asks the store for renewals, then extends or expires the entitlement. */
async function refreshEntitlement(dependencies: Dependencies, userId: string): Promise<void> {
  const { clock, database, logger, purchaseVerifier } = dependencies;
  const rows = await database.select().from(subscriptions).where(eq(subscriptions.userId, userId));
  for (const { receipt, expiresAt } of rows) {
    if (!receipt || !expiresAt) continue;
    try {
      const purchase = await purchaseVerifier.verifyReceipt(receipt);
      if (!purchase) continue;
      await runUserTransaction(dependencies, userId, (tx) => savePurchase(tx, receipt, purchase));
    } catch (err) {
      logger.warn({ err }, 'Renewal check failed');
      if (clock.now() < Date.parse(expiresAt) + GRACE_PERIOD_MS) return;
    }
  }
  await runUserTransaction(dependencies, userId, updateEntitlement);
}

export async function enqueueEntitlementRefreshes({
  clock,
  database,
}: Dependencies): Promise<void> {
  const payloads = await database
    .select({ userId: entitlements.userId })
    .from(entitlements)
    .where(and(eq(entitlements.active, true), lte(entitlements.expiresAt, toInstant(clock.now()))));
  await enqueueJobs(
    database,
    payloads.map((payload) => ({
      name: REFRESH_JOB,
      payload,
      jobKey: `${REFRESH_JOB}:${payload.userId}`,
      // The next tick is the retry.
      maxAttempts: 1,
    })),
  );
}

export function createBillingJobs(dependencies: Dependencies): TaskList {
  return {
    [REFRESH_JOB]: (payload) =>
      refreshEntitlement(dependencies, (payload as { userId: string }).userId),
  };
}
