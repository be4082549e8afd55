import {
  type CalendarClient,
  ProviderError,
  type ProviderTokens,
} from '../../adapters/calendarProviders.ts';
import type { Dependencies } from '../../dependencies.ts';
import type { ProviderConnection } from './accountLease.ts';
import { decryptJson, encryptJson } from './encryption.ts';

export async function createClient(
  { calendarProviders, config }: Dependencies,
  { provider, encryptedTokens }: ProviderConnection,
  saveEncryptedTokens: (encryptedTokens: string) => Promise<unknown>,
): Promise<CalendarClient> {
  const adapter = calendarProviders[provider];
  if (!adapter) throw new ProviderError('accountError', `Provider ${provider} is not configured.`);
  const tokens = await decryptJson<ProviderTokens>(config, encryptedTokens).catch(() => {
    throw new ProviderError('needsReauth', 'TOKEN_ENCRYPTION_KEY does not decrypt the tokens.');
  });
  return adapter.createClient({
    tokens,
    async saveTokens(newTokens) {
      await saveEncryptedTokens(await encryptJson(config, newTokens));
    },
  });
}
