import { randomUUID } from 'node:crypto';

import {
  type CalendarAccount,
  DomainError,
  type ErrorCode,
  toInstant,
  toUpsert,
} from '@daylark/core';
import { and, eq } from 'drizzle-orm';

import {
  type CodeExchange,
  ProviderError,
  type ProviderErrorKind,
  type ProviderGrant,
} from '../../adapters/calendarProviders.ts';
import { selectRecords } from '../../db/records.ts';
import { runUserTransaction, type UserTransaction } from '../../db/runUserTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { hashText } from '../../secrets.ts';
import { assertAccountLimit } from '../calendars/accounts.ts';
import { type Authorization, getAdapter, matchUnexpired } from './authorizations.ts';
import { decryptJson, encryptJson } from './encryption.ts';
import { revokeUnsharedGrant, type StoredGrant } from './grants.ts';
import { enqueueSyncs } from './syncSchedule.ts';
import { calendarAuthorizations, providerConnections } from './tables.ts';

const EXCHANGE_ERROR_CODES: Partial<Record<ProviderErrorKind, ErrorCode>> = {
  missingScope: 'missing_scope',
  rateLimited: 'provider_unavailable',
  unavailable: 'provider_unavailable',
};

async function exchangeCode(
  dependencies: Dependencies,
  { provider, encryptedSecrets }: Authorization,
): Promise<ProviderGrant> {
  const exchange = await decryptJson<CodeExchange>(dependencies.config, encryptedSecrets);
  try {
    return await getAdapter(dependencies, provider).exchangeCode(exchange);
  } catch (err) {
    if (!(err instanceof ProviderError)) throw err;
    dependencies.logger.warn({ err, provider }, 'Calendar code exchange failed');
    const message = `code: the exchange with ${provider} failed (${err.kind}).`;
    throw new DomainError(
      EXCHANGE_ERROR_CODES[err.kind] ?? 'authorization_failed',
      message,
      'code',
    );
  }
}

/** An external account that is already connected keeps its record, calendars and events. */
async function saveConnection(
  tx: UserTransaction,
  authorization: Authorization,
  { provider, externalAccountId, name, encryptedTokens }: StoredGrant & { name: string },
): Promise<string> {
  const userId = tx.user.id;
  const accounts = await selectRecords(tx.db, 'calendarAccount', userId);
  const existing = accounts.find(
    (candidate) =>
      candidate.provider === provider && candidate.externalAccountId === externalAccountId,
  );
  if (authorization.accountId && authorization.accountId !== existing?.id) {
    const message = `code: the grant is not for calendarAccount ${authorization.accountId}.`;
    throw new DomainError('wrong_account', message, 'code');
  }
  if (!existing) await assertAccountLimit(tx);

  const account: CalendarAccount = {
    id: existing?.id ?? randomUUID(),
    userId,
    provider,
    externalAccountId,
    name,
    installationId: null,
    status: 'active',
    lastSyncAt: existing?.lastSyncAt ?? null,
  };
  await tx.saveChanges([toUpsert('calendarAccount', account)]);
  // Clearing the lease stops a run that still holds the old tokens from committing.
  const state = {
    encryptedTokens,
    syncStates: {},
    lastUsedAt: toInstant(tx.now),
    nextPollAt: null,
    failureCount: 0,
    retryAt: null,
    leaseId: null,
    leaseExpiresAt: null,
  };
  await tx.db
    .insert(providerConnections)
    .values({ accountId: account.id, userId, provider, ...state })
    .onConflictDoUpdate({ target: providerConnections.accountId, set: state });
  await tx.db
    .update(calendarAuthorizations)
    .set({ status: 'completed', accountId: account.id })
    .where(eq(calendarAuthorizations.stateHash, authorization.stateHash));
  await enqueueSyncs(tx.db, [account.id]);
  return account.id;
}

/** Redeems the callback's `code` and returns the account's id. Repeating it returns the same id. */
export async function connectAccount(
  dependencies: Dependencies,
  userId: string,
  code: string,
): Promise<string> {
  const { config, database } = dependencies;
  const condition = and(
    eq(calendarAuthorizations.codeHash, hashText(code)),
    eq(calendarAuthorizations.userId, userId),
    matchUnexpired(dependencies),
  );
  const [authorization] = await database
    .update(calendarAuthorizations)
    .set({ status: 'redeemed' })
    .where(and(condition, eq(calendarAuthorizations.status, 'granted')))
    .returning();
  if (!authorization) {
    const [previous] = await database.select().from(calendarAuthorizations).where(condition);
    if (previous?.status === 'completed' && previous.accountId) return previous.accountId;
    const message = 'code: is unknown, expired, used or was issued to another user.';
    throw new DomainError('authorization_failed', message, 'code');
  }

  const { tokens, ...identity } = await exchangeCode(dependencies, authorization);
  const grant = {
    ...identity,
    provider: authorization.provider,
    encryptedTokens: await encryptJson(config, tokens),
  };
  try {
    return await runUserTransaction(dependencies, userId, (tx) =>
      saveConnection(tx, authorization, grant),
    );
  } catch (error) {
    await revokeUnsharedGrant(dependencies, grant);
    throw error;
  }
}
