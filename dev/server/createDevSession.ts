import { type Tier, toUpsert, type User } from '@daylark/core';
import {
  runUserTransaction,
  type UserTransaction,
} from '@daylark/server/src/db/runUserTransaction.ts';
import type { Dependencies } from '@daylark/server/src/dependencies.ts';
import { createSession, type SessionGrant } from '@daylark/server/src/features/auth/sessions.ts';
import { grantPro, updateEntitlement } from '@daylark/server/src/features/pro/entitlement.ts';
import { subscriptions } from '@daylark/server/src/features/pro/tables.ts';
import { findOrCreateUser } from '@daylark/server/src/features/users/findOrCreateUser.ts';
import { eq } from 'drizzle-orm';

/** A session issued at this time stays valid wherever the dev clock is set. */
const ISSUE_TIME = Date.parse('9000-01-01T00:00:00Z');

export type DevProfile = Pick<User, 'email'> & Partial<Omit<User, 'id'>>;

/** Pro is a grant with no expiry, so it too holds wherever the dev clock is set. */
async function setTier(tx: UserTransaction, tier: Tier): Promise<void> {
  await tx.db.delete(subscriptions).where(eq(subscriptions.userId, tx.user.id));
  await (tier === 'pro' ? grantPro(tx, null) : updateEntitlement(tx));
}

/** Signs in without proof of identity, creating an onboarded account if needed. */
export async function createDevSession(
  dependencies: Dependencies,
  profile: DevProfile,
): Promise<SessionGrant> {
  const userId = await findOrCreateUser(dependencies, profile.email);
  return runUserTransaction(dependencies, userId, async (tx) => {
    await tx.saveChanges([toUpsert('user', { ...tx.user, onboarded: true, ...profile })]);
    if (profile.tier) await setTier(tx, profile.tier);
    return createSession(tx.db, userId, ISSUE_TIME);
  });
}
