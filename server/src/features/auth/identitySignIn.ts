import { DomainError, emailSchema, MINUTE_MS, toInstant } from '@daylark/core';
import { and, eq, gt, type SQL } from 'drizzle-orm';

import type { IdentityProviderName, VerifiedIdentity } from '../../adapters/identity.ts';
import type { Queryable } from '../../db/database.ts';
import type { TransactionDependencies } from '../../db/runUserTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createSecret, hashText } from '../../secrets.ts';
import { findOrCreateUser } from '../users/findOrCreateUser.ts';
import { requestEncryptedGrant } from './appleGrants.ts';
import { createSession, type SessionGrant } from './sessions.ts';
import { identities, nonces } from './tables.ts';

const NONCE_LIFETIME_MS = 15 * MINUTE_MS;

type IdentityCredentials = {
  provider: IdentityProviderName;
  identityToken: string;
  /** Required for Apple. */
  authorizationCode?: string;
  nonce: string;
  verifier: string;
};

export async function issueNonce(
  { clock, database }: Dependencies,
  verifier: string,
): Promise<string> {
  const nonce = createSecret();
  const expiresAt = toInstant(clock.now() + NONCE_LIFETIME_MS);
  await database
    .insert(nonces)
    .values({ nonceHash: hashText(nonce), verifierHash: hashText(verifier), expiresAt });
  return nonce;
}

async function consumeNonce(
  db: Queryable,
  { nonce, verifier }: IdentityCredentials,
  now: number,
): Promise<boolean> {
  const { rowCount } = await db
    .delete(nonces)
    .where(
      and(
        eq(nonces.nonceHash, hashText(nonce)),
        eq(nonces.verifierHash, hashText(verifier)),
        gt(nonces.expiresAt, toInstant(now)),
      ),
    );
  return rowCount === 1;
}

function matchIdentity(provider: IdentityProviderName, subject: string): SQL | undefined {
  return and(eq(identities.provider, provider), eq(identities.subject, subject));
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
    .where(matchIdentity(provider, subject));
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
  credentials: IdentityCredentials,
): Promise<SessionGrant> {
  const { provider, identityToken, authorizationCode, nonce } = credentials;
  const now = dependencies.clock.now();
  const identity = await dependencies.identityProviders[provider].verifyToken(identityToken, now);
  const encryptedGrant =
    provider === 'apple' &&
    (await requestEncryptedGrant(dependencies, identity, authorizationCode));
  return dependencies.database.transaction(async (database) => {
    if (identity.nonce !== nonce || !(await consumeNonce(database, credentials, now))) {
      const message = 'nonce: expired, used, not the token’s or not issued for this verifier.';
      throw new DomainError('invalid_identity_token', message, 'nonce');
    }
    const userId = await findOrLinkUser({ ...dependencies, database }, provider, identity);
    if (encryptedGrant) {
      await database
        .update(identities)
        .set({ encryptedGrant })
        .where(matchIdentity(provider, identity.subject));
    }
    return createSession(database, userId, now);
  });
}
