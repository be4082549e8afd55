import { DomainError } from '@daylark/core';
import { and, eq, isNotNull } from 'drizzle-orm';

import type { AppleGrant } from '../../adapters/appleTokenClient.ts';
import type { VerifiedIdentity } from '../../adapters/identity.ts';
import type { UserTransaction } from '../../db/runUserTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { enqueueJobs } from '../../jobs/enqueueJob.ts';
import { decryptJson, encryptJson } from '../calendarSync/encryption.ts';
import { identities } from './tables.ts';

export const REVOKE_APPLE_GRANT_JOB = 'revokeAppleGrant';

/** The retries end within a day. */
const MAX_ATTEMPTS = 12;

/** Runs at sign-in, because `authorizationCode` expires after five minutes. */
export async function requestEncryptedGrant(
  { appleTokenClient, config }: Dependencies,
  { clientId, subject }: VerifiedIdentity,
  authorizationCode: string | undefined,
): Promise<string> {
  const grant =
    authorizationCode && (await appleTokenClient.exchangeCode(clientId, authorizationCode));
  if (!grant || grant.subject !== subject) {
    const message = 'authorizationCode: missing, expired, used or issued for another subject.';
    throw new DomainError('invalid_identity_token', message, 'authorizationCode');
  }
  return encryptJson(config, grant);
}

/** For the transaction that deletes `user`. The jobs have no owner, so they outlive the user. */
export async function enqueueAppleRevocations({ db, user }: UserTransaction): Promise<void> {
  const payloads = await db
    .select({ encryptedGrant: identities.encryptedGrant })
    .from(identities)
    .where(and(eq(identities.userId, user.id), isNotNull(identities.encryptedGrant)));
  await enqueueJobs(
    db,
    payloads.map((payload) => ({
      name: REVOKE_APPLE_GRANT_JOB,
      payload,
      maxAttempts: MAX_ATTEMPTS,
    })),
  );
}

export async function revokeAppleGrant(
  { appleTokenClient, config }: Dependencies,
  encryptedGrant: string,
): Promise<void> {
  await appleTokenClient.revokeGrant(await decryptJson<AppleGrant>(config, encryptedGrant));
}
