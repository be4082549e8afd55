import { toUpsert, type User } from '@daylark/core';
import { runUserTransaction } from '@daylark/server/src/db/runUserTransaction.ts';
import type { Dependencies } from '@daylark/server/src/dependencies.ts';
import { createSession, type SessionGrant } from '@daylark/server/src/features/auth/sessions.ts';
import { findOrCreateUser } from '@daylark/server/src/features/users/findOrCreateUser.ts';

/** A session issued at this time stays valid wherever the dev clock is set. */
const ISSUE_TIME = Date.parse('9000-01-01T00:00:00Z');

export type DevProfile = Pick<User, 'email'> & Partial<Omit<User, 'id'>>;

/** Signs in without proof of identity, creating an onboarded account if needed. */
export async function createDevSession(
  dependencies: Dependencies,
  profile: DevProfile,
): Promise<SessionGrant> {
  const userId = await findOrCreateUser(dependencies, profile.email);
  return runUserTransaction(dependencies, userId, async (tx) => {
    await tx.saveChanges([toUpsert('user', { ...tx.user, onboarded: true, ...profile })]);
    return createSession(tx.db, userId, ISSUE_TIME);
  });
}
