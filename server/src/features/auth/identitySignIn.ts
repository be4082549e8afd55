import { DomainError, emailSchema, MINUTE_MS, toInstant } from '@daylark/core';
import { and, eq, gt } from 'drizzle-orm';

import type { IdentityProviderName, VerifiedIdentity } from '../../adapters/identity.ts';
import type { Queryable } from '../../db/database.ts';
import type { TransactionDependencies } from '../../db/runUserTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createSecret, hashText } from '../../secrets.ts';
import { findOrCreateUser } from '../users/findOrCreateUser.ts';
import { createSession, type SessionGrant } from './sessions.ts';
import { identities, nonces } from './tables.ts';

const NONCE_LIFETIME_MS = 15 * MINUTE_MS;

type IdentityCredentials = { provider: IdentityProviderName; identityToken: string; nonce: string };

export async function issueNonce({ clock, database }: Dependencies): Promise<string> {
  const nonce = createSecret();
  const expiresAt = toInstant(clock.now() + NONCE_LIFETIME_MS);
  await database.insert(nonces).values({ nonceHash: hashText(nonce), expiresAt });
  return nonce;
}

async function consumeNonce(db: Queryable, nonce: string, now: number): Promise<boolean> {
  const { rowCount } = await db
    .delete(nonces)
    .where(and(eq(nonces.nonceHash, hashText(nonce)), gt(nonces.expiresAt, toInstant(now))));
  return rowCount === 1;
}

/** The subject identifies a returning user, whose address at the provider may have changed. */
async function findOrLinkUser(
  dependencies: TransactionDependencies,
  provider: IdentityProviderName,
  { subject, verifiedEmail }: VerifiedIdentity,
): Promise<string> {
  const { database } = dependencies;
  const [identity] = await database
    .select()
    .from(identities)
    .where(and(eq(identities.provider, provider), eq(identities.subject, subject)));
  if (identity) return identity.userId;

  // Creating an account is refused too: the address's real owner would later sign in to it.
  if (!emailSchema.isValidSync(verifiedEmail)) {
    const message = `email: ${provider} does not vouch for the address; use a magic link.`;
    throw new DomainError('invalid_identity_token', message, 'email');
  }
  const userId = await findOrCreateUser(dependencies, emailSchema.cast(verifiedEmail));
  await database.insert(identities).values({ provider, subject, userId }).onConflictDoNothing();
  return userId;
}

export async function signInWithIdentityToken(
  dependencies: Dependencies,
  { provider, identityToken, nonce }: IdentityCredentials,
): Promise<SessionGrant> {
  const now = dependencies.clock.now();
  const identity = await dependencies.identityProviders[provider].verifyToken(identityToken, now);
  return dependencies.database.transaction(async (database) => {
    if (identity.nonce !== nonce || !(await consumeNonce(database, nonce, now))) {
      const message = 'nonce: unknown, expired, used or different from the token’s.';
      throw new DomainError('invalid_identity_token', message, 'nonce');
    }
    const userId = await findOrLinkUser({ ...dependencies, database }, provider, identity);
    return createSession(database, userId, now);
  });
}
