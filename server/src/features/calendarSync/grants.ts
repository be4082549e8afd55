import { and, eq, ne } from 'drizzle-orm';

import type { OAuthProviderName, ProviderTokens } from '../../adapters/calendarProviders.ts';
import type { Queryable } from '../../db/database.ts';
import { runUserTransaction } from '../../db/runUserTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { getAccount, removeAccount } from '../calendars/accounts.ts';
import { calendarAccounts } from '../calendars/tables.ts';
import { decryptJson } from './encryption.ts';
import { providerConnections } from './tables.ts';

export type StoredGrant = {
  provider: OAuthProviderName;
  externalAccountId: string;
  encryptedTokens: string;
  /** Absent for a grant that was never connected. */
  accountId?: string;
};

function selectGrants(db: Queryable, userId: string): Promise<StoredGrant[]> {
  const { provider, encryptedTokens, accountId } = providerConnections;
  const { externalAccountId } = calendarAccounts;
  return db
    .select({ provider, encryptedTokens, accountId, externalAccountId })
    .from(providerConnections)
    .innerJoin(calendarAccounts, eq(calendarAccounts.id, accountId))
    .where(eq(providerConnections.userId, userId));
}

/**
 * Google keeps one grant for all connections of an account, so a grant that another connection
 * shares stays. A failure is only logged, because the caller deletes the tokens either way.
 */
export async function revokeUnsharedGrant(
  dependencies: Dependencies,
  grant: StoredGrant,
): Promise<void> {
  const { calendarProviders, config, database, logger } = dependencies;
  const { provider, externalAccountId, accountId } = grant;
  const otherAccountCount = await database.$count(
    calendarAccounts,
    and(
      eq(calendarAccounts.provider, provider),
      eq(calendarAccounts.externalAccountId, externalAccountId),
      accountId ? ne(calendarAccounts.id, accountId) : undefined,
    ),
  );
  if (otherAccountCount > 0) return;
  try {
    const tokens = await decryptJson<ProviderTokens>(config, grant.encryptedTokens);
    await calendarProviders[provider]?.revokeGrant(tokens);
  } catch (err) {
    logger.warn({ err, provider }, 'Calendar grant revocation failed');
  }
}

/** Call before deleting the user, which deletes the tokens. */
export async function revokeProviderGrants(
  dependencies: Dependencies,
  userId: string,
): Promise<void> {
  const grants = await selectGrants(dependencies.database, userId);
  await Promise.all(grants.map((grant) => revokeUnsharedGrant(dependencies, grant)));
}

/** Revokes at once and not in a job, whose late retry would cancel the grant of a reconnection. */
export async function disconnectAccount(
  dependencies: Dependencies,
  userId: string,
  accountId: string,
): Promise<void> {
  const grant = await runUserTransaction(dependencies, userId, async (tx) => {
    const { id } = await getAccount(tx, accountId);
    const grants = await selectGrants(tx.db, userId);
    await removeAccount(tx, id);
    return grants.find((candidate) => candidate.accountId === id);
  });
  if (grant) await revokeUnsharedGrant(dependencies, grant);
}
