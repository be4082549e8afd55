import { DomainError, MINUTE_MS, toInstant } from '@daylark/core';
import { and, eq, gt, lt, type SQL } from 'drizzle-orm';

import type {
  CalendarProviderAdapter,
  OAuthProviderName,
} from '../../adapters/calendarProviders.ts';
import { runUserTransaction } from '../../db/runUserTransaction.ts';
import type { Dependencies } from '../../dependencies.ts';
import { createSecret, hashText } from '../../secrets.ts';
import { assertAccountLimit, getAccount } from '../calendars/accounts.ts';
import { decryptJson, encryptJson } from './encryption.ts';
import { calendarAuthorizations } from './tables.ts';

export const CALLBACK_PATH = '/v1/public/calendar-callback';

const AUTHORIZATION_LIFETIME_MS = 15 * MINUTE_MS;

export type Authorization = typeof calendarAuthorizations.$inferSelect;

export type CallbackParameters = { state?: string; code?: string; error?: string };

/** The query of the link that returns to the app. */
export type CallbackResult = { code: string } | { error: 'access_denied' | 'authorization_failed' };

export function getAdapter(
  { calendarProviders }: Dependencies,
  provider: OAuthProviderName,
): CalendarProviderAdapter {
  const adapter = calendarProviders[provider];
  if (!adapter)
    throw new DomainError(
      'provider_unavailable',
      `provider: ${provider} is not configured.`,
      'provider',
    );
  return adapter;
}

export function matchUnexpired({ clock }: Dependencies): SQL {
  return gt(calendarAuthorizations.expiresAt, toInstant(clock.now()));
}

/** Returns the provider's consent URL. `accountId` names an account to reconnect. */
export async function startAuthorization(
  dependencies: Dependencies,
  userId: string,
  { provider, accountId }: { provider: OAuthProviderName; accountId?: string | null },
): Promise<string> {
  const adapter = getAdapter(dependencies, provider);
  const state = createSecret();
  const exchange = {
    redirectUri: dependencies.config.publicUrl + CALLBACK_PATH,
    codeVerifier: createSecret(),
  };
  const encryptedSecrets = await encryptJson(dependencies.config, exchange);

  return runUserTransaction(dependencies, userId, async (tx) => {
    const account = accountId ? await getAccount(tx, accountId) : undefined;
    if (!account) await assertAccountLimit(tx);
    if (account && account.provider !== provider) {
      throw new DomainError(
        'invalid_input',
        `provider: must be ${account.provider} for this accountId.`,
        'provider',
      );
    }
    await tx.db.insert(calendarAuthorizations).values({
      stateHash: hashText(state),
      userId,
      provider,
      accountId,
      status: 'started',
      encryptedSecrets,
      expiresAt: toInstant(tx.now + AUTHORIZATION_LIFETIME_MS),
    });
    return adapter.createAuthorizationUrl({ ...exchange, state, loginHint: account?.name });
  });
}

/**
 * Stores the provider's code and returns a code of our own. The browser has no Daylark session,
 * so nothing is connected until the user who started the authorization redeems that code.
 */
export async function receiveCallback(
  dependencies: Dependencies,
  { state = '', code: providerCode, error }: CallbackParameters,
): Promise<CallbackResult> {
  const { config, database } = dependencies;
  const condition = and(
    eq(calendarAuthorizations.stateHash, hashText(state)),
    eq(calendarAuthorizations.status, 'started'),
    matchUnexpired(dependencies),
  );
  if (!providerCode) {
    await database.delete(calendarAuthorizations).where(condition);
    return { error: error === 'access_denied' ? error : 'authorization_failed' };
  }
  const [authorization] = await database.select().from(calendarAuthorizations).where(condition);
  if (!authorization) return { error: 'authorization_failed' };

  const exchange = await decryptJson<object>(config, authorization.encryptedSecrets);
  const encryptedSecrets = await encryptJson(config, { ...exchange, code: providerCode });
  const code = createSecret();
  const { rowCount } = await database
    .update(calendarAuthorizations)
    .set({ status: 'granted', codeHash: hashText(code), encryptedSecrets })
    .where(condition);
  return rowCount ? { code } : { error: 'authorization_failed' };
}

export async function deleteExpiredAuthorizations({
  clock,
  database,
}: Dependencies): Promise<void> {
  await database
    .delete(calendarAuthorizations)
    .where(lt(calendarAuthorizations.expiresAt, toInstant(clock.now())));
}
